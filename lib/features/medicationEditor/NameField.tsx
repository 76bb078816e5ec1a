import { useRef, useState, type ReactElement } from "react";
import { useController, useWatch } from "react-hook-form";

import type { CatalogEntry } from "@/lib/domain/medications/medicationCatalog";
import {
  findCatalogEntry,
  listSuggestions,
  type Suggestion,
} from "@/lib/domain/medications/searchCatalog";
import { CLASS_ICONS } from "@/lib/features/medications/classIcons";
import type { Translate } from "@/lib/i18n/translate";
import { useTranslate } from "@/lib/i18n/useTranslate";
import { Column } from "@/lib/ui/Layout";
import { ListRow } from "@/lib/ui/ListRow";
import { TextField } from "@/lib/ui/TextField";

import { applyUsualInterval } from "./applyUsualInterval";
import type { MedicationForm } from "./MedicationValues";

function describeSuggestion({ name, entry }: Suggestion, t: Translate): string {
  const isGenericName = name.toLowerCase() === entry.genericName.toLowerCase();
  const otherName = isGenericName ? entry.otherNames.slice(0, 2).join(", ") : entry.genericName;
  return [t(`medications.classes.${entry.class}`), otherName].filter(Boolean).join(" · ");
}

/** For a new medication, a known name sets the class and the usual interval, typed or chosen. */
export function NameField({ form, isNew }: { form: MedicationForm; isNew: boolean }): ReactElement {
  const t = useTranslate();
  const {
    field: { ref, value, onChange, onBlur },
    fieldState,
  } = useController({ control: form.control, name: "name" });
  // Suggestions stay until one is chosen, or until the user goes on to type the dose.
  const dose = useWatch({ control: form.control, name: "schedule.dose" });
  const [doseWhenTyped, setDoseWhenTyped] = useState<string>();
  const suggestions =
    dose === doseWhenTyped ? listSuggestions(value).filter(({ name }) => name !== value) : [];
  const appliedEntryRef = useRef<CatalogEntry>(undefined);

  function changeName(name: string, entry: CatalogEntry | undefined): void {
    onChange(name);
    // Applying an entry only once keeps an interval that the user has set since.
    if (!isNew || !entry || entry === appliedEntryRef.current) return;
    form.setValue("medicationClass", entry.class, { shouldDirty: true });
    if (entry.intervalDays || appliedEntryRef.current?.intervalDays) {
      applyUsualInterval(form, entry.intervalDays);
    }
    appliedEntryRef.current = entry;
  }

  function focusDose(): void {
    setDoseWhenTyped(undefined);
    form.setFocus("schedule.dose");
  }

  function chooseSuggestion({ name, entry }: Suggestion): void {
    changeName(name, entry);
    focusDose();
  }

  return (
    <Column gap={0}>
      <TextField
        ref={ref}
        label={t("medications.editor.name")}
        placeholder={t("medications.editor.namePlaceholder")}
        autoFocus={isNew}
        autoCorrect={false}
        returnKeyType="next"
        submitBehavior="submit"
        value={value}
        error={fieldState.error?.message}
        onChangeText={(name) => {
          changeName(name, findCatalogEntry(name));
          setDoseWhenTyped(dose);
        }}
        onSubmitEditing={focusDose}
        onBlur={onBlur}
      />
      {suggestions.map((suggestion) => (
        <ListRow
          key={`${suggestion.name} ${suggestion.entry.genericName}`}
          {...CLASS_ICONS[suggestion.entry.class]}
          title={suggestion.name}
          subtitle={describeSuggestion(suggestion, t)}
          onPress={() => chooseSuggestion(suggestion)}
        />
      ))}
    </Column>
  );
}
