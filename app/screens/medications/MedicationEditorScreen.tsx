import { useState, type ReactElement } from "react";

import type { StackScreenProps } from "@/app/navigation/routeTypes";
import { useStackNavigation } from "@/app/navigation/Stack";
import { StackScreen } from "@/app/navigation/StackScreen";
import { useDiscardGuard } from "@/app/navigation/useDiscardGuard";
import type { MedicationState } from "@/lib/domain/doses/buildMedicationStates";
import { useMedicationState } from "@/lib/features/doses/useMedicationStates";
import { MedicationFields } from "@/lib/features/medicationEditor/MedicationFields";
import { useMedicationEditor } from "@/lib/features/medicationEditor/useMedicationEditor";
import { SaveButton } from "@/lib/features/shell/SaveButton";
import { useAction } from "@/lib/features/shell/useAction";
import { useTranslate } from "@/lib/i18n/useTranslate";
import { Text } from "@/lib/ui/Text";

import { UnavailableScreen } from "./UnavailableScreen";

type EditorProps = { state: MedicationState | undefined; isRestart: boolean };

function MedicationEditor({ state, isRestart }: EditorProps): ReactElement {
  const t = useTranslate();
  const navigation = useStackNavigation();
  const { form, setup, saveDraft } = useMedicationEditor(state, isRestart);
  const { isDirty, errors } = form.formState;
  const releaseGuard = useDiscardGuard(isDirty);
  const save = useAction(
    form.handleSubmit(async (draft) => {
      if (!(await saveDraft(draft))) return;
      releaseGuard();
      navigation.goBack();
    }),
    { showsErrorInline: true },
  );

  const editTitle = t(isRestart ? "medications.detail.restart" : "medications.editor.editTitle");
  // A text field with an error takes the focus. A picker cannot, and may be scrolled out of view.
  const hasPickerError = Boolean(errors.schedule?.times ?? errors.schedule?.endDate);
  return (
    <StackScreen
      title={state ? editTitle : t("medications.list.add")}
      footer={
        <>
          {hasPickerError && (
            <Text variant="caption" color="critical" isCentered>
              {t("medications.errors.checkFields")}
            </Text>
          )}
          <SaveButton action={save} />
        </>
      }
    >
      <MedicationFields form={form} setup={setup} state={state} />
    </StackScreen>
  );
}

export function MedicationEditorScreen({
  route,
}: StackScreenProps<"MedicationEditor">): ReactElement {
  const { medicationId, isRestart = false } = route.params ?? {};
  const { status, state } = useMedicationState(medicationId);
  // The status is only a gate for opening, so that a month that loads at midnight loses no input.
  const [hasOpened, setHasOpened] = useState(false);
  if (!hasOpened && status === "ready") setHasOpened(true);

  if (medicationId !== undefined && (!hasOpened || !state))
    return <UnavailableScreen status={status} />;
  return <MedicationEditor state={state} isRestart={isRestart} />;
}
