import type { ReactElement, ReactNode } from "react";
import { StyleSheet } from "react-native";

import type { IconName } from "@/lib/ui/Icon";
import { IconTile } from "@/lib/ui/IconTile";
import { Column, Row } from "@/lib/ui/Layout";
import { Text } from "@/lib/ui/Text";
import type { Tone } from "@/lib/ui/theme/colors";

type Props = {
  icon: IconName;
  tone?: Tone;
  title: string;
  subtitle: string | undefined;
  pill: ReactNode;
};

/** A list row whose pill moves beneath the text when a large font leaves no room beside it. */
export function StatusRow({ icon, tone, title, subtitle, pill }: Props): ReactElement {
  return (
    <Row accessible style={styles.row}>
      <IconTile icon={icon} tone={tone} />
      <Row gap={4} justify="space-between" isFlexible isWrapping>
        <Column gap={0} style={styles.labels}>
          <Text variant="bodyStrong">{title}</Text>
          {subtitle !== undefined && (
            <Text variant="caption" color="secondary">
              {subtitle}
            </Text>
          )}
        </Column>
        {pill}
      </Row>
    </Row>
  );
}

const styles = StyleSheet.create({
  row: { paddingVertical: 12 },
  labels: { flexGrow: 1, flexBasis: 150 },
});
