import type { ReactElement, ReactNode } from "react";
import { StyleSheet } from "react-native";

import { Icon, type IconName } from "./Icon";
import { Column, Row } from "./Layout";
import { Text } from "./Text";
import type { Tone } from "./theme/colors";
import { RADII } from "./theme/metrics";
import { useColors } from "./theme/ThemeContext";

type Props = {
  tone: Tone;
  icon?: IconName;
  title?: string;
  message: string;
  /** Buttons, or more text. */
  children?: ReactNode;
};

/** A tinted message inside a screen. A critical one is announced by a screen reader. */
export function Notice({ tone, icon, title, message, children }: Props): ReactElement {
  const colors = useColors();
  const isCritical = tone === "critical";
  const defaultIcon = isCritical || tone === "caution" ? "alert-circle" : "information-circle";
  return (
    <Column
      aria-live={isCritical ? "assertive" : undefined}
      style={[styles.notice, { backgroundColor: colors.tones[tone].tint }]}
    >
      <Row gap={10} align="flex-start">
        <Icon name={icon ?? defaultIcon} color={tone} />
        <Column gap={2} isFlexible>
          {title !== undefined && (
            <Text variant="bodyStrong" role="heading">
              {title}
            </Text>
          )}
          <Text variant="caption" style={styles.message}>
            {message}
          </Text>
        </Column>
      </Row>
      {children}
    </Column>
  );
}

const styles = StyleSheet.create({
  notice: { padding: 14, borderRadius: RADII.card },
  message: { paddingTop: 1 },
});
