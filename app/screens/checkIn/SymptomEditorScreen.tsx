import type { ReactElement } from "react";

import type { StackScreenProps } from "@/app/navigation/routeTypes";
import { StackScreen } from "@/app/navigation/StackScreen";
import { useDiscardGuard } from "@/app/navigation/useDiscardGuard";
import { addCustomSymptom, updateCustomSymptom } from "@/lib/data/checkIns/customSymptomThunks";
import type { AppThunk } from "@/lib/data/store";
import { NewSymptomFields } from "@/lib/features/customSymptoms/NewSymptomFields";
import { useSymptomForm } from "@/lib/features/customSymptoms/useSymptomForm";
import { FormTextField } from "@/lib/features/shell/FormTextField";
import { SaveButton } from "@/lib/features/shell/SaveButton";
import { useAppDispatch, useDocument } from "@/lib/features/shell/storeHooks";
import { useAction } from "@/lib/features/shell/useAction";
import { useSaveFeedback } from "@/lib/features/shell/useSaveFeedback";
import { useTranslate } from "@/lib/i18n/useTranslate";
import { Button } from "@/lib/ui/Button";
import { Card } from "@/lib/ui/Card";
import { Text } from "@/lib/ui/Text";

export function SymptomEditorScreen({
  navigation,
  route,
}: StackScreenProps<"SymptomEditor">): ReactElement {
  const t = useTranslate();
  const dispatch = useAppDispatch();
  const confirmSave = useSaveFeedback();
  const symptom = useDocument("customSymptoms").find(({ id }) => id === route.params.symptomId);
  const form = useSymptomForm(symptom);
  const releaseGuard = useDiscardGuard(form.formState.isDirty);

  async function saveAndClose(change: AppThunk<Promise<void>>): Promise<void> {
    await dispatch(change);
    confirmSave();
    releaseGuard();
    navigation.goBack();
  }

  const save = useAction(
    form.handleSubmit((values) =>
      saveAndClose(
        symptom ? updateCustomSymptom(symptom.id, { name: values.name }) : addCustomSymptom(values),
      ),
    ),
    { showsErrorInline: true },
  );
  const archive = useAction((id: string) =>
    saveAndClose(updateCustomSymptom(id, { archived: true })),
  );

  return (
    <StackScreen
      title={t(symptom ? "checkIn.symptoms.editTitle" : "checkIn.symptoms.add")}
      footer={<SaveButton action={save} />}
    >
      <Card>
        <FormTextField control={form.control} name="name" label={t("checkIn.symptoms.name")} />
        {!symptom && <NewSymptomFields form={form} />}
      </Card>
      {symptom && (
        <Card>
          <Text color="secondary">{t("checkIn.symptoms.archiveHint")}</Text>
          <Button
            variant="secondary"
            icon="archive-outline"
            label={t("checkIn.symptoms.archive")}
            onPress={() => archive.run(symptom.id)}
          />
        </Card>
      )}
    </StackScreen>
  );
}
