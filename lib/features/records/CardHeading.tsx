import type { ReactElement } from "react";

import { Column } from "@/lib/ui/Layout";
import { Text } from "@/lib/ui/Text";

export function CardHeading({ title, hint }: { title: string; hint?: string }): ReactElement {
  return (
    <Column gap={2}>
      <Text variant="heading" role="heading">
        {title}
      </Text>
      {hint !== undefined && (
        <Text variant="caption" color="secondary">
          {hint}
        </Text>
      )}
    </Column>
  );
}
