import type { ReactElement } from "react";
import { useFieldArray } from "react-hook-form";

import { useTranslate } from "@/lib/i18n/useTranslate";
import { Button } from "@/lib/ui/Button";
import { Card } from "@/lib/ui/Card";

import { CardHeading } from "../records/CardHeading";
import { RemovableField } from "../records/RemovableField";
import { FormTextField } from "../shell/FormTextField";
import type { AppointmentForm } from "./useAppointmentForm";

export function QuestionFields({ form: { control } }: { form: AppointmentForm }): ReactElement {
  const t = useTranslate();
  const { fields, append, remove } = useFieldArray({ control, name: "questions" });
  return (
    <Card>
      <CardHeading
        title={t("records.appointments.questions")}
        hint={t("records.appointments.questionsHint")}
      />
      {fields.map(({ id }, index) => {
        const label = t("records.appointments.question", { number: index + 1 });
        return (
          <RemovableField key={id} name={label} onRemove={() => remove(index)}>
            <FormTextField
              control={control}
              name={`questions.${index}.text`}
              label={label}
              multiline
              submitBehavior="blurAndSubmit"
            />
          </RemovableField>
        );
      })}
      <Button
        variant="secondary"
        icon="add"
        label={t("records.appointments.addQuestion")}
        onPress={() => append({ text: "" })}
      />
    </Card>
  );
}
