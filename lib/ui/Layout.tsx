import type { ReactElement } from "react";
import { View, type ViewProps, type ViewStyle } from "react-native";

import { GAP } from "./theme/metrics";

type ColumnProps = ViewProps & {
  gap?: number;
  align?: ViewStyle["alignItems"];
  /** Takes the remaining space of its parent. */
  isFlexible?: boolean;
};

export function Column({
  gap = GAP,
  align = "stretch",
  isFlexible = false,
  style,
  ...props
}: ColumnProps): ReactElement {
  return (
    <View
      // Android flattens a layout-only view, and a live region without children announces nothing.
      collapsable={props["aria-live"] === undefined}
      {...props}
      style={[{ rowGap: gap, columnGap: gap, alignItems: align }, isFlexible && { flex: 1 }, style]}
    />
  );
}

type RowProps = ColumnProps & {
  justify?: ViewStyle["justifyContent"];
  /** Moves children to a new line when they do not fit, as with a large font. */
  isWrapping?: boolean;
};

export function Row({
  align = "center",
  justify = "flex-start",
  isWrapping = false,
  style,
  ...props
}: RowProps): ReactElement {
  const flexWrap = isWrapping ? "wrap" : "nowrap";
  return (
    <Column
      {...props}
      align={align}
      style={[{ flexDirection: "row", justifyContent: justify, flexWrap }, style]}
    />
  );
}
