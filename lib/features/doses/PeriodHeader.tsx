import type { ReactElement } from "react";
import { StyleSheet } from "react-native";

import { IconButton } from "@/lib/ui/IconButton";
import { Row } from "@/lib/ui/Layout";
import { Text } from "@/lib/ui/Text";

type Props = {
  title: string;
  previousLabel: string;
  nextLabel: string;
  onMove: (offset: -1 | 1) => void;
};

/** The name of a day or a month, between the buttons that lead to its neighbors. */
export function PeriodHeader({ title, previousLabel, nextLabel, onMove }: Props): ReactElement {
  return (
    <Row>
      <IconButton icon="chevron-back" label={previousLabel} onPress={() => onMove(-1)} />
      <Text variant="heading" role="heading" aria-live="polite" isCentered style={styles.title}>
        {title}
      </Text>
      <IconButton icon="chevron-forward" label={nextLabel} onPress={() => onMove(1)} />
    </Row>
  );
}

const styles = StyleSheet.create({ title: { flex: 1 } });
