import { useState, type ReactElement } from "react";

import { setDraftValues } from "@/lib/features/checkIn/setDraftValues";
import type { CheckInEditor } from "@/lib/features/checkIn/useCheckInEditor";
import { useDraft, useLiveScore } from "@/lib/features/checkIn/useLiveScore";
import { useSaveCheckIn } from "@/lib/features/checkIn/useSaveCheckIn";
import { getBandTone } from "@/lib/features/scores/getBandTone";
import { getStepLabels } from "@/lib/features/shell/getStepLabels";
import { useToday } from "@/lib/features/shell/storeHooks";
import { formatRelativeDate } from "@/lib/i18n/format";
import { useTranslate } from "@/lib/i18n/useTranslate";
import { IconButton } from "@/lib/ui/IconButton";
import { Column } from "@/lib/ui/Layout";
import { Text } from "@/lib/ui/Text";

import {
  buildDailyPages,
  buildFindingPages,
  buildFindingsGatePage,
  type WatchPage,
} from "./buildWatchPages";
import { WatchFace } from "./WatchFace";

type AnswerProps = { page: WatchPage; onChange: (value: number | null) => void };

function WatchAnswer({ page, onChange }: AnswerProps): ReactElement {
  const t = useTranslate();
  const { value, max, isOptional, valueText } = page;
  const { decreaseLabel, increaseLabel } = getStepLabels(page.question, t);
  return (
    <>
      <IconButton
        variant="control"
        icon="remove"
        label={decreaseLabel}
        isDisabled={value === (isOptional ? null : 0)}
        onPress={() => onChange(value ? value - 1 : null)}
      />
      <Text
        variant="bodyStrong"
        color="accent"
        isCentered
        aria-live="polite"
        allowFontScaling={false}
        style={{ flex: 1 }}
      >
        {valueText}
      </Text>
      <IconButton
        variant="control"
        icon="add"
        label={increaseLabel}
        isDisabled={value === max}
        onPress={() => onChange(value === null ? 0 : value + 1)}
      />
    </>
  );
}

type Props = { editor: CheckInEditor; onSaved: () => void; onClose: () => void };

export function WatchCheckIn({ editor, onSaved, onClose }: Props): ReactElement {
  const t = useTranslate();
  const today = useToday();
  const draft = useDraft(editor);
  const { scoreType, score, band, warningSigns } = useLiveScore(editor);
  const save = useSaveCheckIn(editor, "watch", onSaved);
  const findingPages = buildFindingPages(draft, editor.condition, t);
  const [hasFindings, setHasFindings] = useState(findingPages.some(({ value }) => value));
  const [pageIndex, setPageIndex] = useState(0);

  const gatePage = buildFindingsGatePage(hasFindings, t);
  const dailyPages = buildDailyPages(draft, editor.activeSymptoms, t);
  const page = [...dailyPages, gatePage, ...(hasFindings ? findingPages : [])][pageIndex];
  const hasWarningSigns = warningSigns.length > 0;

  const buttons = (
    <>
      <IconButton
        icon="arrow-back"
        color="secondary"
        label={t("common.back")}
        onPress={() => (pageIndex === 0 ? onClose() : setPageIndex(pageIndex - 1))}
      />
      <IconButton
        variant="primary"
        color="onAccent"
        icon={page ? "arrow-forward" : "checkmark"}
        label={t(page ? "checkIn.watch.next" : "common.save")}
        onPress={page ? () => setPageIndex(pageIndex + 1) : save.run}
      />
    </>
  );

  if (page) {
    const changeAnswer = (value: number | null): void => {
      if (page === gatePage) setHasFindings(value === 1);
      setDraftValues(editor.form, page.getChanges(value));
    };
    return (
      <WatchFace title={page.question} buttons={buttons}>
        <WatchAnswer page={page} onChange={changeAnswer} />
      </WatchFace>
    );
  }
  return (
    <WatchFace
      title={
        hasWarningSigns ? t("checkIn.warning.title") : formatRelativeDate(editor.day.date, today, t)
      }
      isCritical={hasWarningSigns}
      buttons={buttons}
    >
      <Column gap={0} align="center">
        <Text variant="value" allowFontScaling={false}>
          {t("checkIn.score", { scoreType, score })}
        </Text>
        <Text
          variant="captionStrong"
          color={getBandTone(band, hasWarningSigns)}
          allowFontScaling={false}
        >
          {t(`common.bands.${band}`)}
        </Text>
      </Column>
    </WatchFace>
  );
}
