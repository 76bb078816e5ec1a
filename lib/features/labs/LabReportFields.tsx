import type { ReactElement } from "react";
import { useController, useWatch } from "react-hook-form";

import { listTags, parseTags, toSearchKey } from "@/lib/domain/labs/searchLabReports";
import { useTranslate } from "@/lib/i18n/useTranslate";
import { Card } from "@/lib/ui/Card";

import { SuggestionChips } from "../records/SuggestionChips";
import { DateField } from "../shell/DateField";
import { FormTextField } from "../shell/FormTextField";
import { useDocument, useToday } from "../shell/storeHooks";
import type { LabReportForm } from "./useLabReportForm";

const COMMON_TITLES = ["blood", "stool", "colonoscopy"] as const;
const MAX_SUGGESTED_TAG_COUNT = 6;
const USER_EDIT = { shouldDirty: true, shouldValidate: true };

type Props = { form: LabReportForm };

export function TitleAndDateFields({ form: { control, setValue } }: Props): ReactElement {
  const t = useTranslate();
  const today = useToday();
  const title = useWatch({ control, name: "title" });
  const date = useController({ control, name: "date" }).field;
  return (
    <Card>
      <FormTextField control={control} name="title" label={t("records.labs.title")} />
      {title === "" && (
        <SuggestionChips
          suggestions={COMMON_TITLES.map((name) => t(`records.labs.titles.${name}`))}
          onSelect={(text) => setValue("title", text, USER_EDIT)}
        />
      )}
      <DateField
        label={t("records.labs.date")}
        value={date.value}
        maxDate={today}
        onChange={date.onChange}
      />
    </Card>
  );
}

export function TagAndNoteFields({ form: { control, setValue } }: Props): ReactElement {
  const t = useTranslate();
  const tags = parseTags(useWatch({ control, name: "tags" }));
  const tagKeys = tags.map(toSearchKey);
  const suggestions = listTags(useDocument("labReports"))
    .filter((tag) => !tagKeys.includes(toSearchKey(tag)))
    .slice(0, MAX_SUGGESTED_TAG_COUNT);
  return (
    <Card>
      <FormTextField
        control={control}
        name="tags"
        label={t("records.labs.tags")}
        placeholder={t("records.labs.tagsPlaceholder")}
        autoCapitalize="none"
      />
      <SuggestionChips
        suggestions={suggestions}
        onSelect={(tag) => setValue("tags", [...tags, tag].join(", "), USER_EDIT)}
      />
      <FormTextField control={control} name="notes" label={t("records.notes")} multiline />
    </Card>
  );
}
