import type { ReactElement } from "react";
import { StyleSheet } from "react-native";

import { Chip } from "@/lib/ui/Chip";
import { Row } from "@/lib/ui/Layout";

type Props = { suggestions: readonly string[]; onSelect: (suggestion: string) => void };

/** Sits under a text field, and saves typing a common answer. */
export function SuggestionChips({ suggestions, onSelect }: Props): ReactElement | null {
  if (suggestions.length === 0) return null;
  return (
    <Row isWrapping gap={0} style={styles.chips}>
      {suggestions.map((suggestion) => (
        <Chip key={suggestion} label={suggestion} onPress={() => onSelect(suggestion)} />
      ))}
    </Row>
  );
}

const styles = StyleSheet.create({ chips: { columnGap: 8, marginTop: -8, marginBottom: -4 } });
