import type { ReactElement } from "react";

import type { Medication, MedicationPhase } from "@/lib/contracts/medication";
import { addDose } from "@/lib/data/doses/addDose";
import { describeSchedule } from "@/lib/features/medications/describeSchedule";
import { useAppDispatch, useToday } from "@/lib/features/shell/storeHooks";
import { useAction } from "@/lib/features/shell/useAction";
import { useServices } from "@/lib/features/shell/useServices";
import { useTranslate } from "@/lib/i18n/useTranslate";
import type { LocalDate } from "@/lib/time/localDate";
import { toLocalDateTime } from "@/lib/time/zonedTime";
import { Button } from "@/lib/ui/Button";

import { ActionRow } from "./ActionRow";
import { useDoseFeedback } from "./useDoseActions";

type Props = {
  medication: Medication;
  phase: MedicationPhase;
  date: LocalDate;
  /** Opens the form for a dose with another time or amount. */
  onOpen: () => void;
};

/** Logs a dose as of now with one tap. On an earlier day, the time has to be entered. */
export function AsNeededRow({ medication, phase, date, onOpen }: Props): ReactElement {
  const t = useTranslate();
  const today = useToday();
  const dispatch = useAppDispatch();
  const { clock } = useServices();
  const confirmChanges = useDoseFeedback();
  const { id: medicationId, name } = medication;

  const logDose = useAction(async () => {
    const { dose, unit, scheduleType } = phase;
    const takenAt = toLocalDateTime(clock.getNow(), clock.getTimeZone());
    const changes = await dispatch(addDose({ medicationId, ...takenAt, dose, unit, scheduleType }));
    confirmChanges(changes, { text: t("medications.dose.takenMessage", { name }) });
  });

  return (
    <ActionRow
      icon="add"
      tone="neutral"
      title={name}
      lines={[describeSchedule(phase, t)]}
      onPress={onOpen}
    >
      <Button
        variant="secondary"
        label={t("medications.dose.logAsNeeded")}
        accessibilityLabel={t("medications.dose.logAsNeededLabel", { name })}
        onPress={date === today ? logDose.run : onOpen}
      />
    </ActionRow>
  );
}
