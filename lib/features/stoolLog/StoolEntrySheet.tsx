import type { ReactElement } from "react";

import type { StoolEntry } from "@/lib/contracts/checkIn";
import { deleteStoolEntry, saveStoolEntry } from "@/lib/data/checkIns/stoolEntryThunks";
import { listLevelOptions } from "@/lib/features/checkIn/answerLevels";
import { useScoredDay } from "@/lib/features/scores/useScoredDays";
import { useAppDispatch } from "@/lib/features/shell/storeHooks";
import { useAction } from "@/lib/features/shell/useAction";
import { useSaveFeedback } from "@/lib/features/shell/useSaveFeedback";
import { useTimeFormatter } from "@/lib/features/shell/useTimeFormatter";
import { WarningNotice } from "@/lib/features/warningSigns/WarningNotice";
import { useTranslate } from "@/lib/i18n/useTranslate";
import { Button } from "@/lib/ui/Button";
import { Field } from "@/lib/ui/Field";
import { Column, Row } from "@/lib/ui/Layout";
import { Notice } from "@/lib/ui/Notice";
import { SegmentedControl } from "@/lib/ui/SegmentedControl";
import { Sheet } from "@/lib/ui/Sheet";
import { SwitchRow } from "@/lib/ui/SwitchRow";

type Props = { openedEntry: StoolEntry; onClose: () => void };

/** The optional details of an entry. Each one is stored as it is chosen. */
export function StoolEntrySheet({ openedEntry, onClose }: Props): ReactElement {
  const t = useTranslate();
  const dispatch = useAppDispatch();
  const formatTime = useTimeFormatter();
  const confirmSave = useSaveFeedback();
  const { day } = useScoredDay(openedEntry.date);
  const entry = day.stoolEntries.find(({ id }) => id === openedEntry.id) ?? openedEntry;

  const update = useAction(
    (changes: Partial<StoolEntry>) => dispatch(saveStoolEntry({ ...entry, ...changes })),
    { showsErrorInline: true },
  );
  const undoDelete = useAction(() => dispatch(saveStoolEntry(entry)));
  const remove = useAction(async () => {
    onClose();
    await dispatch(deleteStoolEntry(entry));
    const actions = [{ label: t("common.undo"), onPress: undoDelete.run }];
    confirmSave({ text: t("checkIn.stoolLog.deleted"), actions });
  });

  return (
    <Sheet
      title={t("checkIn.stoolLog.entryTitle", { time: formatTime(entry.time) })}
      closeLabel={t("common.close")}
      onClose={onClose}
    >
      <WarningNotice date={day.date} signs={day.warningSigns} />
      <Column gap={0}>
        <SwitchRow
          title={t("checkIn.stoolLog.liquid")}
          value={entry.isLiquid}
          onChange={(isLiquid) => update.run({ isLiquid })}
        />
        <SwitchRow
          title={t("checkIn.stoolLog.nocturnal")}
          value={entry.isNocturnal}
          onChange={(isNocturnal) => update.run({ isNocturnal })}
        />
      </Column>
      {(["blood", "urgency"] as const).map((name) => (
        <Field key={name} label={t(`checkIn.questions.${name}`)}>
          <SegmentedControl
            label={t(`checkIn.questions.${name}`)}
            options={listLevelOptions(name, t)}
            value={entry[name]}
            onChange={(level) => update.run({ [name]: level })}
          />
        </Field>
      ))}
      {update.errorMessage !== undefined && (
        <Notice tone="critical" message={update.errorMessage} />
      )}
      <Row style={{ marginTop: 8 }}>
        <Button variant="destructive" label={t("common.delete")} onPress={remove.run} />
        <Button isFlexible label={t("common.done")} onPress={onClose} />
      </Row>
    </Sheet>
  );
}
