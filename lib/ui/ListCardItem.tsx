import type { ReactElement, ReactNode } from "react";
import { View } from "react-native";

import { Divider } from "./Divider";
import { CARD_PADDING, RADII } from "./theme/metrics";
import { createStyles } from "./theme/ThemeContext";

type Props = { index: number; itemCount: number; children: ReactNode };

/** One row of a virtualized list. With no gap between them, the rows look like a `ListCard`. */
export function ListCardItem({ index, itemCount, children }: Props): ReactElement {
  const styles = useStyles();
  return (
    <View
      style={[styles.item, index === 0 && styles.first, index === itemCount - 1 && styles.last]}
    >
      {index > 0 && <Divider />}
      {children}
    </View>
  );
}

const useStyles = createStyles((colors) => ({
  item: {
    paddingHorizontal: CARD_PADDING,
    borderLeftWidth: 1,
    borderRightWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  first: {
    paddingTop: 4,
    borderTopWidth: 1,
    borderTopLeftRadius: RADII.card,
    borderTopRightRadius: RADII.card,
  },
  last: {
    paddingBottom: 4,
    borderBottomWidth: 1,
    borderBottomLeftRadius: RADII.card,
    borderBottomRightRadius: RADII.card,
  },
}));
