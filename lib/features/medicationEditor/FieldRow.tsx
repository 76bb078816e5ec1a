import { Children, type ReactElement, type ReactNode } from "react";
import { StyleSheet, useWindowDimensions, View } from "react-native";

import { IconButton } from "@/lib/ui/IconButton";
import { Row } from "@/lib/ui/Layout";
import { TYPOGRAPHY } from "@/lib/ui/theme/typography";

const LABEL_GAP = 6;
const MAX_SIDE_BY_SIDE_FONT_SCALE = 1.4;

type Props = {
  children: ReactNode;
  removal?: { label: string; onPress: () => void } | undefined;
};

/** Fields side by side, or stacked at large text sizes, with an optional button that removes the row. */
export function FieldRow({ children, removal }: Props): ReactElement {
  const { fontScale } = useWindowDimensions();
  const flexBasis = fontScale > MAX_SIDE_BY_SIDE_FONT_SCALE ? "100%" : 0;
  const labelHeight = TYPOGRAPHY.captionStrong.lineHeight * fontScale + LABEL_GAP;
  return (
    <Row gap={8} align="flex-start">
      <Row gap={8} align="flex-start" isWrapping style={styles.fields}>
        {Children.toArray(children).map((field) => (
          <View key={(field as ReactElement).key} style={[styles.field, { flexBasis }]}>
            {field}
          </View>
        ))}
      </Row>
      {removal && (
        <View style={[styles.removal, { paddingTop: labelHeight }]}>
          <IconButton icon="close" color="secondary" {...removal} />
        </View>
      )}
    </Row>
  );
}

const styles = StyleSheet.create({
  fields: { flex: 1 },
  field: { flexGrow: 1 },
  removal: { marginHorizontal: -8 },
});
