import { useState, type ReactElement } from "react";
import { useController, useWatch } from "react-hook-form";

import { useTranslate } from "@/lib/i18n/useTranslate";
import { ChoiceRow } from "@/lib/ui/ChoiceRow";
import { Icon } from "@/lib/ui/Icon";
import { Column } from "@/lib/ui/Layout";
import { ListCard } from "@/lib/ui/ListCard";
import { ListRow } from "@/lib/ui/ListRow";
import { Touchable } from "@/lib/ui/Touchable";

import { describeLabeledLevel } from "./answerLevels";
import { FINDING_FIELDS, setFinding, type Finding } from "./findings";
import { LevelField } from "./LevelField";
import type { CheckInEditor } from "./useCheckInEditor";

/** The rare items. While it is collapsed it names the selected ones, because they add points. */
export function FindingsCard({ editor }: { editor: CheckInEditor }): ReactElement {
  const t = useTranslate();
  const { condition } = editor;
  const { control } = editor.form;
  const { name, findings } = FINDING_FIELDS[condition];
  const { field } = useController({ control, name });
  const mass = useWatch({ control, name: "abdominalMass" });
  const [isExpanded, setIsExpanded] = useState(false);

  const selected: Finding[] = field.value;
  const asksMass = condition === "crohns";
  const selectedNames = selected.map((finding) => t(`checkIn.findings.names.${finding}`));
  if (asksMass && mass) selectedNames.push(describeLabeledLevel("abdominalMass", mass, t));

  return (
    <ListCard>
      <Touchable aria-expanded={isExpanded} onPress={() => setIsExpanded(!isExpanded)}>
        <ListRow
          title={t("checkIn.findings.title")}
          subtitle={
            selectedNames.length > 0 && !isExpanded
              ? selectedNames.join(" · ")
              : t(`checkIn.findings.summary.${condition}`)
          }
          trailing={<Icon name={isExpanded ? "chevron-up" : "chevron-down"} color="secondary" />}
        />
      </Touchable>
      {isExpanded &&
        findings.map((finding) => (
          <ChoiceRow
            key={finding}
            role="checkbox"
            title={t(`checkIn.findings.names.${finding}`)}
            isSelected={selected.includes(finding)}
            onPress={() =>
              field.onChange(setFinding(selected, finding, !selected.includes(finding)))
            }
          />
        ))}
      {isExpanded && asksMass && (
        <Column style={{ paddingVertical: 14 }}>
          <LevelField
            control={control}
            name="abdominalMass"
            hint={t("checkIn.hints.abdominalMass")}
          />
        </Column>
      )}
    </ListCard>
  );
}
