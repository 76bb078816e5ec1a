import type { ReactElement, ReactNode } from "react";
import { StyleSheet, useWindowDimensions, View } from "react-native";

import { Icon, type IconName } from "./Icon";
import { IconTile } from "./IconTile";
import { Column, Row } from "./Layout";
import { Text } from "./Text";
import type { Tone } from "./theme/colors";
import { GAP } from "./theme/metrics";
import { Touchable } from "./Touchable";

type Props = {
  title: string;
  subtitle?: string | undefined;
  icon?: IconName | undefined;
  tone?: Tone | undefined;
  /** Shown in place of the icon tile. */
  leading?: ReactNode;
  /** Shown in place of the chevron, outside the pressable area, so it can hold a button. */
  trailing?: ReactNode;
  onPress?: (() => void) | undefined;
};

/** Above this, a long word needs the width of the icon tile on a small phone. */
const MAX_ICON_FONT_SCALE = 1.5;

export function ListRow({
  title,
  subtitle,
  icon,
  tone,
  leading,
  trailing,
  onPress,
}: Props): ReactElement {
  const hasRoomForIcon = useWindowDimensions().fontScale <= MAX_ICON_FONT_SCALE;
  const content = (
    <>
      {leading ?? (icon && hasRoomForIcon && <IconTile icon={icon} tone={tone} />)}
      <Column gap={0} isFlexible>
        <Text variant="bodyStrong">{title}</Text>
        {subtitle !== undefined && (
          <Text variant="caption" color="secondary">
            {subtitle}
          </Text>
        )}
      </Column>
      {onPress && !trailing && <Icon name="chevron-forward" size={18} color="secondary" />}
    </>
  );
  return (
    <Row gap={8}>
      {onPress ? (
        <Touchable onPress={() => onPress()} style={styles.content}>
          {content}
        </Touchable>
      ) : (
        <View style={styles.content}>{content}</View>
      )}
      {trailing}
    </Row>
  );
}

const styles = StyleSheet.create({
  content: {
    flex: 1,
    minHeight: 56,
    paddingVertical: 12,
    flexDirection: "row",
    alignItems: "center",
    gap: GAP,
  },
});
