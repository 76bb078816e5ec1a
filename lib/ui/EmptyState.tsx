import type { ReactElement, ReactNode } from "react";
import { StyleSheet } from "react-native";

import type { IconName } from "./Icon";
import { IconTile } from "./IconTile";
import { Column } from "./Layout";
import { Text } from "./Text";
import type { Tone } from "./theme/colors";

type Props = {
  icon: IconName;
  tone?: Tone;
  title: string;
  message: string;
  /** The buttons that help. */
  children?: ReactNode;
};

/** An empty, error, offline or permission-denied state. */
export function EmptyState({ icon, tone, title, message, children }: Props): ReactElement {
  return (
    <Column gap={16} align="center" style={styles.container}>
      <IconTile icon={icon} tone={tone} size={56} />
      <Column gap={6}>
        <Text variant="heading" role="heading" isCentered>
          {title}
        </Text>
        <Text color="secondary" isCentered>
          {message}
        </Text>
      </Column>
      {children !== undefined && (
        <Column gap={8} style={styles.actions}>
          {children}
        </Column>
      )}
    </Column>
  );
}

const styles = StyleSheet.create({
  container: { paddingVertical: 20, paddingHorizontal: 8 },
  actions: { alignSelf: "stretch" },
});
