import type { ReactElement } from "react";

import { formatFullDate } from "@/lib/i18n/format";
import { useTranslate } from "@/lib/i18n/useTranslate";
import { countDaysBetween } from "@/lib/time/localDate";
import { toLocalDate } from "@/lib/time/zonedTime";
import { Button } from "@/lib/ui/Button";
import { Text } from "@/lib/ui/Text";

import { useDocument, useTimeZone, useToday } from "../shell/storeHooks";
import { SummaryCard } from "./SummaryCard";

const MAX_RECENT_AGE_DAYS = 30;

export function BackupStatusCard({ onBackUp }: { onBackUp: () => void }): ReactElement {
  const t = useTranslate();
  const today = useToday();
  const timeZone = useTimeZone();
  const { lastBackupAt } = useDocument("backupStatus");
  const date = lastBackupAt && toLocalDate(Date.parse(lastBackupAt), timeZone);
  const ageDays = date ? countDaysBetween(date, today) : Infinity;
  const isRecent = ageDays <= MAX_RECENT_AGE_DAYS;
  const ageText =
    ageDays > 0 ? t("backup.status.daysAgo", { count: ageDays }) : t("backup.status.today");

  return (
    <SummaryCard
      icon={isRecent ? "shield-checkmark" : "shield-half"}
      tone={isRecent ? "positive" : "caution"}
      title={date ? ageText : t("backup.status.none")}
      subtitle={
        date ? t("backup.status.date", { date: formatFullDate(date) }) : t("backup.status.onlyCopy")
      }
    >
      <Text color="secondary">{t("backup.status.explanation")}</Text>
      <Button icon="archive" label={t("backup.status.action")} onPress={onBackUp} />
    </SummaryCard>
  );
}
