import type { ReactElement, ReactNode } from "react";
import { StyleSheet } from "react-native";

import { Row } from "./Layout";
import { Text } from "./Text";

type Props = { title: string; trailing?: ReactNode };

export function SectionHeader({ title, trailing }: Props): ReactElement {
  return (
    <Row style={trailing ? styles.withTrailing : styles.titleOnly}>
      <Text variant="captionStrong" color="secondary" role="heading" style={styles.title}>
        {title}
      </Text>
      {trailing}
    </Row>
  );
}

const styles = StyleSheet.create({
  titleOnly: { paddingTop: 8 },
  // A 48 dp button already brings the space that the header needs.
  withTrailing: { marginTop: -4, marginBottom: -10 },
  title: { flex: 1, paddingLeft: 4 },
});
