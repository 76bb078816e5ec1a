import type { ReactElement } from "react";
import { StyleSheet } from "react-native";

import { IconButton } from "./IconButton";
import { Row } from "./Layout";
import { Text } from "./Text";

type Props = {
  value: number;
  min?: number;
  max: number;
  onChange: (value: number) => void;
  decreaseLabel: string;
  increaseLabel: string;
};

export function Stepper({
  value,
  min = 0,
  max,
  onChange,
  decreaseLabel,
  increaseLabel,
}: Props): ReactElement {
  return (
    <Row gap={4}>
      <IconButton
        variant="control"
        icon="remove"
        label={decreaseLabel}
        isDisabled={value <= min}
        onPress={() => onChange(value - 1)}
      />
      <Text variant="value" isCentered aria-live="polite" style={styles.value}>
        {value}
      </Text>
      <IconButton
        variant="control"
        icon="add"
        label={increaseLabel}
        isDisabled={value >= max}
        onPress={() => onChange(value + 1)}
      />
    </Row>
  );
}

const styles = StyleSheet.create({ value: { minWidth: 34 } });
