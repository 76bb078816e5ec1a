import { useState, type ReactElement, type ReactNode } from "react";
import { useFormState } from "react-hook-form";

import { getEditableRange } from "@/lib/domain/checkIns/checkInDates";
import type { ScoredDay } from "@/lib/features/scores/buildScoredDays";
import { useScoredDays } from "@/lib/features/scores/useScoredDays";
import { useToday } from "@/lib/features/shell/storeHooks";
import { useDiscardConfirmation } from "@/lib/features/shell/useConfirmation";
import { formatRelativeDate, formatWeekdayDate } from "@/lib/i18n/format";
import { useTranslate } from "@/lib/i18n/useTranslate";
import type { LocalDate } from "@/lib/time/localDate";
import { Button } from "@/lib/ui/Button";
import { Chip } from "@/lib/ui/Chip";
import { ChoiceRow } from "@/lib/ui/ChoiceRow";
import { Column, Row } from "@/lib/ui/Layout";
import { Notice } from "@/lib/ui/Notice";
import { Sheet } from "@/lib/ui/Sheet";

import type { CheckInEditor } from "./useCheckInEditor";
import { useLateNightDate } from "./useLateNightDate";

type SheetProps = {
  days: ScoredDay[];
  selectedDate: LocalDate;
  onSelect: (date: LocalDate) => void;
  onClose: () => void;
};

function DaySheet({ days, selectedDate, onSelect, onClose }: SheetProps): ReactElement {
  const t = useTranslate();
  const today = useToday();
  return (
    <Sheet title={t("checkIn.day.title")} closeLabel={t("common.close")} onClose={onClose}>
      <Column gap={0} role="radiogroup">
        {[...days].reverse().map(({ date, checkIn }) => (
          <ChoiceRow
            key={date}
            role="radio"
            title={formatRelativeDate(date, today, t)}
            subtitle={
              checkIn
                ? t("checkIn.score", { scoreType: checkIn.scoreType, score: checkIn.score })
                : t("checkIn.day.notLogged")
            }
            isSelected={date === selectedDate}
            onPress={() => onSelect(date)}
          />
        ))}
      </Column>
    </Sheet>
  );
}

type Props = { editor: CheckInEditor; trailing?: ReactNode };

export function DaySelector({ editor, trailing }: Props): ReactElement {
  const t = useTranslate();
  const today = useToday();
  const confirmDiscard = useDiscardConfirmation();
  const lateNightDate = useLateNightDate();
  const { days } = useScoredDays(getEditableRange(today));
  const { form, day, openedDate } = editor;
  const { isDirty } = useFormState({ control: form.control });
  const [isSheetOpen, setIsSheetOpen] = useState(false);

  /** New answers move to the other day. They are never merged with a saved check-in. */
  async function changeDate(date: LocalDate): Promise<void> {
    setIsSheetOpen(false);
    if (date === day.date) return;
    const targetCheckIn = days.find((candidate) => candidate.date === date)?.checkIn;
    if (isDirty && (day.checkIn || targetCheckIn)) {
      if (!(await confirmDiscard())) return;
      form.reset(undefined, { keepDirtyValues: false });
    }
    editor.setDate(date);
  }

  const dayText = formatRelativeDate(day.date, today, t);
  const renderSuggestion = (message: string, label: string, date: LocalDate): ReactElement => (
    <Notice tone="accent" icon="moon" message={message}>
      <Button variant="secondary" label={label} onPress={() => void changeDate(date)} />
    </Notice>
  );

  return (
    <>
      <Row justify="space-between" isWrapping gap={0} style={{ marginVertical: -5 }}>
        <Chip
          icon="chevron-down"
          label={dayText}
          accessibilityLabel={t("checkIn.day.change", { day: dayText })}
          isSelected={day.date !== today}
          onPress={() => setIsSheetOpen(true)}
        />
        {trailing}
      </Row>
      {lateNightDate !== null &&
        day.date === today &&
        renderSuggestion(t("checkIn.day.lateNight"), t("checkIn.day.useYesterday"), lateNightDate)}
      {day.date === openedDate &&
        openedDate !== today &&
        renderSuggestion(
          t("checkIn.day.dayEnded", { day: formatWeekdayDate(day.date, today) }),
          t("checkIn.day.useToday"),
          today,
        )}
      {isSheetOpen && (
        <DaySheet
          days={days}
          selectedDate={day.date}
          onSelect={(date) => void changeDate(date)}
          onClose={() => setIsSheetOpen(false)}
        />
      )}
    </>
  );
}
