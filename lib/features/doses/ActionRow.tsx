import type { ReactElement, ReactNode } from "react";
import { StyleSheet } from "react-native";

import { Icon, type IconName } from "@/lib/ui/Icon";
import { IconTile } from "@/lib/ui/IconTile";
import { Column, Row } from "@/lib/ui/Layout";
import { Text } from "@/lib/ui/Text";
import type { Tone } from "@/lib/ui/theme/colors";
import { MIN_TARGET_SIZE } from "@/lib/ui/theme/metrics";
import { Touchable } from "@/lib/ui/Touchable";

type Props = {
  icon: IconName;
  tone: Tone;
  title: string;
  lines: string[];
  /** Shown beneath the row, at its full width. */
  warning?: string | undefined;
  onPress: (() => void) | undefined;
  /** The buttons. They move beneath the text when both do not fit on one line. */
  children?: ReactNode;
};

export function ActionRow({
  icon,
  tone,
  title,
  lines,
  warning,
  onPress,
  children,
}: Props): ReactElement {
  return (
    <Row gap={2} isWrapping justify="flex-end" style={styles.row}>
      <Touchable disabled={!onPress} onPress={() => onPress?.()} style={styles.content}>
        <IconTile icon={icon} tone={tone} size={36} />
        <Column gap={0} style={styles.text}>
          <Text variant="bodyStrong">{title}</Text>
          {lines.map((line) => (
            <Text key={line} variant="caption" color="secondary">
              {line}
            </Text>
          ))}
        </Column>
        {onPress && !children && <Icon name="chevron-forward" size={18} color="secondary" />}
      </Touchable>
      <Row gap={2}>{children}</Row>
      {warning !== undefined && (
        <Text variant="caption" color="caution" style={styles.warning}>
          {warning}
        </Text>
      )}
    </Row>
  );
}

const styles = StyleSheet.create({
  row: { paddingVertical: 10 },
  content: {
    flexGrow: 1,
    maxWidth: "100%",
    minHeight: MIN_TARGET_SIZE,
    flexDirection: "row",
    alignItems: "center",
    gap: 10,
  },
  text: { flexGrow: 1, flexShrink: 1 },
  warning: { width: "100%", paddingTop: 4 },
});
