import type { ReactElement } from "react";
import { View } from "react-native";

import { Text } from "./Text";
import { MIN_TARGET_SIZE, RADII } from "./theme/metrics";
import { createStyles } from "./theme/ThemeContext";
import { Touchable } from "./Touchable";

export type SegmentOption<Value> = { value: Value; label: string };

type Props<Value> = {
  /** Not drawn. A screen reader hears "label: option" for each segment. */
  label: string;
  options: readonly SegmentOption<Value>[];
  value: Value | undefined;
  onChange: (value: Value) => void;
};

/** Segments wrap to more lines when their labels do not fit. */
export function SegmentedControl<Value>({
  label,
  options,
  value,
  onChange,
}: Props<Value>): ReactElement {
  const styles = useStyles();
  return (
    <View role="radiogroup" style={styles.track}>
      {options.map((option) => {
        const isSelected = option.value === value;
        return (
          <Touchable
            key={option.label}
            role="radio"
            aria-label={`${label}: ${option.label}`}
            aria-checked={isSelected}
            onPress={() => onChange(option.value)}
            style={styles.target}
          >
            <View style={[styles.segment, isSelected && styles.selected]}>
              <Text
                variant="captionStrong"
                color={isSelected ? "onAccent" : "secondary"}
                isCentered
                style={options.length > 4 ? styles.compactLabel : styles.label}
              >
                {option.label}
              </Text>
            </View>
          </Touchable>
        );
      })}
    </View>
  );
}

const useStyles = createStyles((colors) => ({
  track: {
    flexDirection: "row",
    flexWrap: "wrap",
    paddingHorizontal: 3,
    borderRadius: RADII.control,
    backgroundColor: colors.control,
  },
  target: {
    flexGrow: 1,
    minHeight: MIN_TARGET_SIZE,
    minWidth: MIN_TARGET_SIZE,
    maxWidth: "100%",
    paddingVertical: 3,
  },
  segment: {
    flexGrow: 1,
    justifyContent: "center",
    paddingHorizontal: 3,
    borderRadius: RADII.control - 3,
  },
  selected: { backgroundColor: colors.accentFill },
  label: { paddingHorizontal: 4 },
  compactLabel: { fontSize: 12, letterSpacing: -0.2 },
}));
