import { Children, type ReactElement, type ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { IconButton } from "@/lib/ui/IconButton";
import { Row } from "@/lib/ui/Layout";

type Props = {
  children: ReactNode;
  removal?: { label: string; onPress: () => void } | undefined;
};

/** Fields side by side in equal widths, with an optional button that removes the row. */
export function FieldRow({ children, removal }: Props): ReactElement {
  return (
    <Row gap={8} align="flex-start">
      {Children.toArray(children).map((field) => (
        <View key={(field as ReactElement).key} style={styles.field}>
          {field}
        </View>
      ))}
      {removal && (
        <View style={styles.removal}>
          <IconButton icon="close" color="secondary" {...removal} />
        </View>
      )}
    </Row>
  );
}

const styles = StyleSheet.create({
  field: { flex: 1 },
  // The top padding is the height of a field's label.
  removal: { paddingTop: 24, marginHorizontal: -8 },
});
