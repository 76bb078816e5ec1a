import type { ReactElement, ReactNode } from "react";

import { Card } from "@/lib/ui/Card";
import type { IconName } from "@/lib/ui/Icon";
import { IconTile } from "@/lib/ui/IconTile";
import { Column, Row } from "@/lib/ui/Layout";
import { Text } from "@/lib/ui/Text";
import type { Tone } from "@/lib/ui/theme/colors";

type Props = { icon: IconName; tone?: Tone; title: string; subtitle: string; children?: ReactNode };

/** The leading card of a screen about a file. */
export function SummaryCard({ icon, tone, title, subtitle, children }: Props): ReactElement {
  return (
    <Card isHero>
      <Row>
        <IconTile icon={icon} tone={tone} size={44} />
        <Column gap={2} isFlexible>
          <Text variant="heading" role="heading">
            {title}
          </Text>
          <Text variant="caption" color="secondary">
            {subtitle}
          </Text>
        </Column>
      </Row>
      {children}
    </Card>
  );
}
