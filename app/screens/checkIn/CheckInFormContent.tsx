import type { ReactElement } from "react";

import { useStackNavigation } from "@/app/navigation/Stack";
import { CheckInForm } from "@/lib/features/checkIn/CheckInForm";
import type { CheckInEditor } from "@/lib/features/checkIn/useCheckInEditor";

/** The form with its links, for the tab and for the pushed editor. */
export function CheckInFormContent({ editor }: { editor: CheckInEditor }): ReactElement {
  const navigation = useStackNavigation();
  const openWatchMode = editor.form.handleSubmit((draft) =>
    navigation.navigate("WatchCheckIn", { date: editor.day.date, draft }),
  );
  return (
    <CheckInForm
      editor={editor}
      onManageSymptoms={() => navigation.navigate("CustomSymptoms")}
      onOpenWatchMode={() => void openWatchMode()}
    />
  );
}
