import type { ReactElement } from "react";

import { useStackNavigation } from "@/app/navigation/Stack";
import { useSnapshots } from "@/lib/features/backup/useSnapshots";
import { PendingDeletionNotice } from "@/lib/features/privacy/PendingDeletionNotice";
import { formatFullDate } from "@/lib/i18n/format";
import { useTranslate } from "@/lib/i18n/useTranslate";
import { getLaterDate } from "@/lib/time/localDate";
import { Button } from "@/lib/ui/Button";
import { Notice } from "@/lib/ui/Notice";

export function OnboardingNotices(): ReactElement {
  const t = useTranslate();
  const navigation = useStackNavigation();
  const dates = useSnapshots().map(({ date }) => date);
  return (
    <>
      <PendingDeletionNotice />
      {dates.length > 0 && (
        <Notice
          tone="accent"
          icon="time"
          title={t("privacy.notices.snapshot.title")}
          message={t("privacy.notices.snapshot.message", {
            date: formatFullDate(dates.reduce(getLaterDate)),
          })}
        >
          <Button
            label={t("privacy.notices.snapshot.action")}
            onPress={() => navigation.navigate("Restore")}
          />
        </Notice>
      )}
    </>
  );
}
