import type { ReactElement } from "react";
import { Controller } from "react-hook-form";

import { MAX_NOTE_LENGTH } from "@/lib/contracts/checkIn";
import { useTranslate } from "@/lib/i18n/useTranslate";
import { Card } from "@/lib/ui/Card";
import { Chip } from "@/lib/ui/Chip";
import { Divider } from "@/lib/ui/Divider";
import { TextField } from "@/lib/ui/TextField";

import { CustomSymptomsCard } from "./CustomSymptomsCard";
import { DaySelector } from "./DaySelector";
import { FindingsCard } from "./FindingsCard";
import { LevelField } from "./LevelField";
import { ScaleQuestion } from "./ScaleQuestion";
import { StoolCountsCard } from "./StoolCountsCard";
import { UnavailableDay } from "./UnavailableDay";
import type { CheckInEditor } from "./useCheckInEditor";

type Props = { editor: CheckInEditor; onManageSymptoms: () => void; onOpenWatchMode: () => void };

export function CheckInForm({ editor, onManageSymptoms, onOpenWatchMode }: Props): ReactElement {
  const t = useTranslate();
  const { control } = editor.form;
  const validateNote = ({ length }: string): true | string =>
    length <= MAX_NOTE_LENGTH || t("checkIn.noteTooLong", { max: MAX_NOTE_LENGTH, length });

  if (editor.status !== "ready") {
    return (
      <>
        <DaySelector editor={editor} />
        <UnavailableDay status={editor.status} />
      </>
    );
  }
  return (
    <>
      {" "}
      <DaySelector
        editor={editor}
        trailing={
          <Chip icon="watch-outline" label={t("checkIn.watch.title")} onPress={onOpenWatchMode} />
        }
      />
      <Card style={{ gap: 16 }}>
        <LevelField control={control} name="wellbeing" />
        <Controller
          control={control}
          name="energy"
          render={({ field }) => (
            <ScaleQuestion
              label={t("checkIn.questions.energy")}
              value={field.value}
              onChange={field.onChange}
            />
          )}
        />
      </Card>
      <Card>
        <LevelField control={control} name="pain" />
      </Card>
      <StoolCountsCard editor={editor} />
      <Card style={{ gap: 16 }}>
        <LevelField control={control} name="urgency" />
        <Divider />
        <LevelField control={control} name="blood" hint={t("checkIn.hints.blood")} />
      </Card>
      <FindingsCard key={editor.condition} editor={editor} />
      <CustomSymptomsCard editor={editor} onManage={onManageSymptoms} />
      <Card>
        <Controller
          control={control}
          name="note"
          rules={{ validate: validateNote }}
          render={({ field, fieldState }) => (
            <TextField
              ref={field.ref}
              multiline
              label={t("checkIn.note")}
              placeholder={t("checkIn.notePlaceholder")}
              value={field.value}
              onChangeText={field.onChange}
              error={fieldState.error?.message}
            />
          )}
        />
      </Card>
    </>
  );
}
