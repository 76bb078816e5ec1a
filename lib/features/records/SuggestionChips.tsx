import type { ReactElement } from "react";

import { Chip } from "@/lib/ui/Chip";
import { ChipGroup } from "@/lib/ui/ChipGroup";

type Props = { suggestions: readonly string[]; onSelect: (suggestion: string) => void };

/** Sits under a text field, and saves typing a common answer. */
export function SuggestionChips({ suggestions, onSelect }: Props): ReactElement | null {
  if (suggestions.length === 0) return null;
  return (
    <ChipGroup>
      {suggestions.map((suggestion) => (
        <Chip key={suggestion} label={suggestion} onPress={() => onSelect(suggestion)} />
      ))}
    </ChipGroup>
  );
}
