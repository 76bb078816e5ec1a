import type { ReactElement } from "react";
import { useController } from "react-hook-form";

import type { CustomSymptom } from "@/lib/contracts/checkIn";
import { getCustomValue, setCustomValue } from "@/lib/domain/checkIns/checkInDraft";
import { useTranslate } from "@/lib/i18n/useTranslate";
import { Button } from "@/lib/ui/Button";
import { Column, Row } from "@/lib/ui/Layout";
import { ListCard } from "@/lib/ui/ListCard";
import { ListRow } from "@/lib/ui/ListRow";
import { SegmentedControl } from "@/lib/ui/SegmentedControl";
import { Text } from "@/lib/ui/Text";

import { ScaleQuestion } from "./ScaleQuestion";
import type { CheckInEditor } from "./useCheckInEditor";

type QuestionProps = {
  symptom: CustomSymptom;
  value: number | null;
  onChange: (value: number | null) => void;
};

function SymptomQuestion({
  symptom: { name, type },
  value,
  onChange,
}: QuestionProps): ReactElement {
  const t = useTranslate();
  if (type === "scale") {
    return (
      <ScaleQuestion label={name} value={value} onChange={onChange}>
        {value !== null && (
          <Column style={{ marginVertical: -13 }}>
            <Button
              variant="text"
              label={t("checkIn.clear")}
              accessibilityLabel={t("checkIn.clearAnswer", { label: name })}
              onPress={() => onChange(null)}
            />
          </Column>
        )}
      </ScaleQuestion>
    );
  }
  return (
    <Row>
      <Text variant="heading" role="heading" style={{ flex: 1 }}>
        {name}
      </Text>
      <Column style={{ width: 138 }}>
        <SegmentedControl
          label={name}
          options={[
            { value: 0, label: t("common.no") },
            { value: 1, label: t("common.yes") },
          ]}
          value={value}
          onChange={(answer) => onChange(answer === value ? null : answer)}
        />
      </Column>
    </Row>
  );
}

type Props = { editor: CheckInEditor; onManage: () => void };

export function CustomSymptomsCard({ editor, onManage }: Props): ReactElement {
  const t = useTranslate();
  const { field } = useController({ control: editor.form.control, name: "customValues" });
  return (
    <ListCard>
      {editor.activeSymptoms.map((symptom) => (
        <Column key={symptom.id} style={{ paddingVertical: 14 }}>
          <SymptomQuestion
            symptom={symptom}
            value={getCustomValue(field.value, symptom.id)}
            onChange={(value) => field.onChange(setCustomValue(field.value, symptom.id, value))}
          />
        </Column>
      ))}
      <ListRow
        icon="add"
        title={t("checkIn.symptoms.formTitle")}
        subtitle={t("checkIn.symptoms.formHint")}
        onPress={onManage}
      />
    </ListCard>
  );
}
