import type { ReactElement } from "react";
import { View } from "react-native";

import { Icon, type IconName } from "./Icon";
import type { Tone } from "./theme/colors";
import { useColors } from "./theme/ThemeContext";

type Props = { icon: IconName; tone?: Tone | undefined; size?: number };

export function IconTile({ icon, tone = "accent", size = 40 }: Props): ReactElement {
  const colors = useColors();
  return (
    <View
      style={{
        width: size,
        height: size,
        borderRadius: size * 0.3,
        alignItems: "center",
        justifyContent: "center",
        backgroundColor: colors.tones[tone].tint,
      }}
    >
      <Icon name={icon} size={size / 2} color={tone} />
    </View>
  );
}
