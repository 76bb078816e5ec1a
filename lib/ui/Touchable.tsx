import type { ReactElement } from "react";
import { Pressable, type PressableProps, type StyleProp, type ViewStyle } from "react-native";

import { PRESSED_OPACITY } from "./theme/metrics";

type Props = Omit<PressableProps, "style"> & { style?: StyleProp<ViewStyle> };

/** A `Pressable` that shows its press, with the button role unless `role` says otherwise. */
export function Touchable({ style, ...props }: Props): ReactElement {
  return (
    <Pressable
      role="button"
      {...props}
      style={({ pressed }) => [style, pressed && { opacity: PRESSED_OPACITY }]}
    />
  );
}
