import type { ReactElement, ReactNode } from "react";

import { Column } from "./Layout";
import { Text } from "./Text";

export type FieldText = {
  label: string;
  hint?: string | undefined;
  error?: string | undefined;
};

/** A form control with its label above it, and its error or hint beneath it. */
export function Field({
  label,
  hint,
  error,
  children,
}: FieldText & { children: ReactNode }): ReactElement {
  return (
    <Column gap={6}>
      <Text variant="captionStrong" color="secondary">
        {label}
      </Text>
      {children}
      {error !== undefined && (
        <Text variant="caption" color="critical" role="alert" aria-live="polite">
          {error}
        </Text>
      )}
      {error === undefined && hint !== undefined && (
        <Text variant="caption" color="secondary">
          {hint}
        </Text>
      )}
    </Column>
  );
}
