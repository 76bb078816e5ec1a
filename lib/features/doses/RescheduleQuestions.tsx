import type { ReactElement } from "react";

import { answerRescheduleProposal } from "@/lib/data/medications/medicationThunks";
import type { MedicationState } from "@/lib/domain/doses/buildMedicationStates";
import type { RescheduleProposal } from "@/lib/domain/doses/intervalDoses";
import { METHOTREXATE_INTERVAL_DAYS } from "@/lib/domain/medications/methotrexateRules";
import { isMethotrexate } from "@/lib/domain/medications/searchCatalog";
import { useAppDispatch, useToday } from "@/lib/features/shell/storeHooks";
import { useAction } from "@/lib/features/shell/useAction";
import { useSaveFeedback } from "@/lib/features/shell/useSaveFeedback";
import { formatDate, formatWeekdayDate } from "@/lib/i18n/format";
import { useTranslate } from "@/lib/i18n/useTranslate";
import { Button } from "@/lib/ui/Button";
import { Row } from "@/lib/ui/Layout";
import { Notice } from "@/lib/ui/Notice";

type QuestionProps = { name: string; proposal: RescheduleProposal };

function RescheduleQuestion({ name, proposal }: QuestionProps): ReactElement {
  const t = useTranslate();
  const today = useToday();
  const dispatch = useAppDispatch();
  const confirmSave = useSaveFeedback();
  const { lateDayCount, keptGapDayCount, scheduledNextDate, movedNextDate } = proposal;
  const keptDate = formatDate(scheduledNextDate, today);
  const isKeptGapShort = isMethotrexate(name) && keptGapDayCount < METHOTREXATE_INTERVAL_DAYS;
  const answer = useAction(async (movesLaterDoses: boolean) => {
    await dispatch(answerRescheduleProposal(proposal, movesLaterDoses));
    const date = formatWeekdayDate(movesLaterDoses ? movedNextDate : scheduledNextDate, today);
    confirmSave({ text: t("medications.reschedule.saved", { date }) });
  });

  return (
    <Notice
      tone={isKeptGapShort ? "caution" : "biologic"}
      icon="calendar"
      title={t(`medications.reschedule.${lateDayCount > 0 ? "late" : "early"}`, {
        name,
        count: Math.abs(lateDayCount),
      })}
      message={
        isKeptGapShort
          ? t("medications.methotrexate.keptGap", { count: keptGapDayCount, date: keptDate })
          : t("medications.reschedule.question")
      }
    >
      <Row gap={8} isWrapping>
        <Button
          isFlexible
          variant="secondary"
          label={t("medications.reschedule.keep", { date: keptDate })}
          onPress={() => answer.run(false)}
        />
        <Button
          isFlexible
          variant="secondary"
          label={t("medications.reschedule.move", { date: formatDate(movedNextDate, today) })}
          onPress={() => answer.run(true)}
        />
      </Row>
    </Notice>
  );
}

/** Asks, for each late or early interval dose, whether the later doses move. */
export function RescheduleQuestions({
  states,
}: {
  states: readonly MedicationState[];
}): ReactElement {
  return (
    <>
      {states.map(
        ({ medication, proposal }) =>
          proposal && (
            <RescheduleQuestion key={medication.id} name={medication.name} proposal={proposal} />
          ),
      )}
    </>
  );
}
