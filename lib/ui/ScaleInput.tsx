import Slider from "@react-native-community/slider";
import type { ReactElement } from "react";
import { StyleSheet } from "react-native";

import { IconButton } from "./IconButton";
import { Row } from "./Layout";
import { MIN_TARGET_SIZE } from "./theme/metrics";
import { useColors } from "./theme/ThemeContext";

type Props = {
  label: string;
  /** Null while unanswered. */
  value: number | null;
  max: number;
  onChange: (value: number) => void;
  decreaseLabel: string;
  increaseLabel: string;
};

/** A slider from 0 to `max`, between two buttons that move it by one step. */
export function ScaleInput({
  label,
  value,
  max,
  onChange,
  decreaseLabel,
  increaseLabel,
}: Props): ReactElement {
  const colors = useColors();
  return (
    <Row gap={8}>
      <IconButton
        variant="control"
        icon="remove"
        label={decreaseLabel}
        isDisabled={value === 0}
        onPress={() => onChange((value ?? 1) - 1)}
      />
      <Slider
        accessibilityLabel={label}
        style={styles.slider}
        step={1}
        maximumValue={max}
        value={value ?? 0}
        onValueChange={onChange}
        minimumTrackTintColor={colors.tones.accent.fill}
        maximumTrackTintColor={colors.outline}
        thumbTintColor={value === null ? colors.outline : colors.tones.accent.fill}
      />
      <IconButton
        variant="control"
        icon="add"
        label={increaseLabel}
        isDisabled={value === max}
        onPress={() => onChange((value ?? 0) + 1)}
      />
    </Row>
  );
}

const styles = StyleSheet.create({ slider: { flex: 1, height: MIN_TARGET_SIZE } });
