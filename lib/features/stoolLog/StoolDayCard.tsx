import { useState, type ReactElement } from "react";

import type { StoolEntry } from "@/lib/contracts/checkIn";
import { describeLabeledLevel } from "@/lib/features/checkIn/answerLevels";
import type { ScoredDay } from "@/lib/features/scores/buildScoredDays";
import { useToday } from "@/lib/features/shell/storeHooks";
import { useTimeFormatter } from "@/lib/features/shell/useTimeFormatter";
import { formatRelativeDate } from "@/lib/i18n/format";
import type { Translate } from "@/lib/i18n/translate";
import { useTranslate } from "@/lib/i18n/useTranslate";
import { Column } from "@/lib/ui/Layout";
import { ListCard } from "@/lib/ui/ListCard";
import { ListRow } from "@/lib/ui/ListRow";
import { SectionHeader } from "@/lib/ui/SectionHeader";

import { StoolEntrySheet } from "./StoolEntrySheet";

function describeEntry(entry: StoolEntry, t: Translate): string {
  const details = [
    entry.isLiquid && t("checkIn.stoolLog.liquid"),
    entry.blood > 0 && describeLabeledLevel("blood", entry.blood, t),
    entry.urgency > 0 && describeLabeledLevel("urgency", entry.urgency, t),
    entry.isNocturnal && t("checkIn.stoolLog.nocturnal"),
  ];
  return details.filter(Boolean).join(" · ") || t("checkIn.stoolLog.noDetails");
}

/** One day's entries, newest first. */
export function StoolDayCard({ day }: { day: ScoredDay }): ReactElement {
  const t = useTranslate();
  const formatTime = useTimeFormatter();
  const [openedEntry, setOpenedEntry] = useState<StoolEntry | null>(null);
  const title = t("checkIn.stoolLog.dayTitle", {
    day: formatRelativeDate(day.date, useToday(), t),
    count: day.stoolEntries.length,
  });
  return (
    <Column>
      <SectionHeader title={title} />
      <ListCard>
        {[...day.stoolEntries].reverse().map((entry) => (
          <ListRow
            key={entry.id}
            icon={entry.isNocturnal ? "moon" : "time"}
            tone={entry.blood > 0 ? "critical" : "accent"}
            title={formatTime(entry.time)}
            subtitle={describeEntry(entry, t)}
            onPress={() => setOpenedEntry(entry)}
          />
        ))}
      </ListCard>
      {openedEntry && (
        <StoolEntrySheet openedEntry={openedEntry} onClose={() => setOpenedEntry(null)} />
      )}
    </Column>
  );
}
