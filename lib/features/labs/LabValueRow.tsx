import type { ReactElement } from "react";
import { StyleSheet } from "react-native";

import type { LabValue } from "@/lib/contracts/records";
import { useTranslate } from "@/lib/i18n/useTranslate";
import { Icon } from "@/lib/ui/Icon";
import { Column, Row } from "@/lib/ui/Layout";
import { Text } from "@/lib/ui/Text";
import { Touchable } from "@/lib/ui/Touchable";

import { formatLabValue } from "../records/formatLabValue";
import { describeEnteredValue } from "./describeLabReport";

type Props = { title: string; labValue: LabValue; onPress: () => void };

/** With a long title or large text, the value moves to a line of its own. */
export function LabValueRow({ title, labValue, onPress }: Props): ReactElement {
  const enteredValue = describeEnteredValue(labValue, useTranslate());
  return (
    <Touchable onPress={() => onPress()} style={styles.row}>
      <Column gap={2} isFlexible>
        <Row isWrapping gap={4} justify="space-between">
          <Text variant="bodyStrong" style={styles.title}>
            {title}
          </Text>
          <Text>{formatLabValue(labValue)}</Text>
        </Row>
        {enteredValue !== undefined && (
          <Text variant="caption" color="secondary">
            {enteredValue}
          </Text>
        )}
      </Column>
      <Icon name="chevron-forward" size={18} color="secondary" />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: "row", alignItems: "center", gap: 8, minHeight: 56, paddingVertical: 12 },
  title: { flexShrink: 1 },
});
