import type { ReactElement, ReactNode } from "react";
import { StyleSheet } from "react-native";

import { Card } from "@/lib/ui/Card";
import { Column } from "@/lib/ui/Layout";
import { SwitchRow } from "@/lib/ui/SwitchRow";
import { GAP } from "@/lib/ui/theme/metrics";

type Props = {
  title: string;
  subtitle: string;
  isEnabled: boolean;
  onChange: (isEnabled: boolean) => void;
  /** Defaults to `isEnabled`. */
  isExpanded?: boolean;
  children: ReactNode;
};

/** A switch over the fields that depend on it. */
export function OptionCard({
  isEnabled,
  isExpanded = isEnabled,
  children,
  ...switchProps
}: Props): ReactElement {
  return (
    <Card style={styles.card}>
      <SwitchRow {...switchProps} value={isEnabled} />
      {isExpanded && <Column style={styles.fields}>{children}</Column>}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: 0, paddingVertical: 4 },
  fields: { paddingBottom: GAP },
});
