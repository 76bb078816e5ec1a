import { useState, type ReactElement } from "react";

import { StackScreen } from "@/app/navigation/StackScreen";
import type { StoolEntry } from "@/lib/contracts/checkIn";
import { getRecentEntryRange } from "@/lib/domain/checkIns/checkInDates";
import { useScoredDays } from "@/lib/features/scores/useScoredDays";
import { useToday } from "@/lib/features/shell/storeHooks";
import { UnreadableDataNotice } from "@/lib/features/shell/UnreadableDataNotice";
import { useRecords } from "@/lib/features/shell/useRecords";
import { StoolDayCard } from "@/lib/features/stoolLog/StoolDayCard";
import { StoolEntrySheet } from "@/lib/features/stoolLog/StoolEntrySheet";
import { useLogStool } from "@/lib/features/stoolLog/useLogStool";
import { useWarningDay } from "@/lib/features/warningSigns/useWarningDay";
import { WarningNotice } from "@/lib/features/warningSigns/WarningNotice";
import { useTranslate } from "@/lib/i18n/useTranslate";
import { Button } from "@/lib/ui/Button";
import { EmptyState } from "@/lib/ui/EmptyState";

import { useHideSnackbarOnBlur } from "./useHideSnackbarOnBlur";

export function StoolLogScreen(): ReactElement {
  const t = useTranslate();
  const today = useToday();
  const warningDay = useWarningDay();
  const range = getRecentEntryRange(today);
  const { status } = useRecords("stoolEntries", range);
  const { days } = useScoredDays(range);
  const loggedDays = days.filter(({ stoolEntries }) => stoolEntries.length > 0).reverse();
  const [openedEntry, setOpenedEntry] = useState<StoolEntry | null>(null);
  const logStool = useLogStool(setOpenedEntry);
  useHideSnackbarOnBlur();

  return (
    <StackScreen
      title={t("checkIn.stoolLog.title")}
      footer={<Button icon="add" label={t("checkIn.stoolLog.log")} onPress={logStool.run} />}
    >
      <UnreadableDataNotice />
      {warningDay && <WarningNotice {...warningDay} />}
      {loggedDays.map((day) => (
        <StoolDayCard key={day.date} day={day} />
      ))}
      {status === "ready" && loggedDays.length === 0 && (
        <EmptyState
          icon="time"
          title={t("checkIn.stoolLog.emptyTitle")}
          message={t("checkIn.stoolLog.emptyMessage")}
        />
      )}
      {openedEntry && (
        <StoolEntrySheet openedEntry={openedEntry} onClose={() => setOpenedEntry(null)} />
      )}
    </StackScreen>
  );
}
