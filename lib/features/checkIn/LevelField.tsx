import type { ReactElement } from "react";
import { useController, type Control } from "react-hook-form";

import type { CheckInDraft } from "@/lib/domain/checkIns/checkInDraft";
import { useTranslate } from "@/lib/i18n/useTranslate";
import { Column } from "@/lib/ui/Layout";
import { SegmentedControl } from "@/lib/ui/SegmentedControl";
import { Text } from "@/lib/ui/Text";

import { listLevelOptions, type LevelName } from "./answerLevels";

type Props = { control: Control<CheckInDraft>; name: LevelName; hint?: string };

export function LevelField({ control, name, hint }: Props): ReactElement {
  const t = useTranslate();
  const { field } = useController({ control, name });
  const label = t(`checkIn.questions.${name}`);
  const isOptional = name === "abdominalMass";
  return (
    <Column gap={10}>
      <Text variant="heading" role="heading">
        {label}
      </Text>
      <SegmentedControl
        label={label}
        options={listLevelOptions(name, t)}
        value={field.value}
        onChange={(level) => field.onChange(isOptional && level === field.value ? null : level)}
      />
      {hint !== undefined && (
        <Text variant="caption" color="secondary">
          {hint}
        </Text>
      )}
    </Column>
  );
}
