import { useNavigationState } from "@react-navigation/native";
import type { ReactElement } from "react";
import { useFormState } from "react-hook-form";

import type { StackScreenProps } from "@/app/navigation/routeTypes";
import { useStackNavigation } from "@/app/navigation/Stack";
import { StackScreen } from "@/app/navigation/StackScreen";
import { useDiscardGuard } from "@/app/navigation/useDiscardGuard";
import { CheckInFooter } from "@/lib/features/checkIn/CheckInFooter";
import { useCheckInEditor, type CheckInEditor } from "@/lib/features/checkIn/useCheckInEditor";
import { useTranslate } from "@/lib/i18n/useTranslate";

import { CheckInFormContent } from "./CheckInFormContent";

/** The guard is in the footer, so that the first edit does not render the whole form again. */
function GuardedFooter({ editor }: { editor: CheckInEditor }): ReactElement {
  const navigation = useStackNavigation();
  const { isDirty } = useFormState({ control: editor.form.control });
  // Watch mode holds these answers while it is open, and its Save closes both screens.
  const isWatchModeOpen = useNavigationState(
    ({ routes }) => routes.at(-1)?.name === "WatchCheckIn",
  );
  const releaseGuard = useDiscardGuard(isDirty && !isWatchModeOpen);
  return (
    <CheckInFooter
      editor={editor}
      onSaved={() => {
        releaseGuard();
        navigation.goBack();
      }}
    />
  );
}

export function CheckInEditorScreen({ route }: StackScreenProps<"CheckInEditor">): ReactElement {
  const t = useTranslate();
  const editor = useCheckInEditor(route.params);
  return (
    <StackScreen
      title={t("checkIn.title")}
      footer={editor.status === "ready" && <GuardedFooter editor={editor} />}
    >
      <CheckInFormContent editor={editor} />
    </StackScreen>
  );
}
