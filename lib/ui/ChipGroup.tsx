import type { ReactElement, ReactNode } from "react";
import { StyleSheet, View } from "react-native";

type Props = { role?: "radiogroup"; children: ReactNode };

/** Wraps chips. Each chip's 48 dp target already brings the space between two lines. */
export function ChipGroup({ role, children }: Props): ReactElement {
  return (
    <View role={role} style={styles.group}>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  group: { flexDirection: "row", flexWrap: "wrap", columnGap: 8, marginVertical: -5 },
});
