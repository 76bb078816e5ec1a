import type { ReactElement } from "react";

import { BASELINE_CHECK_IN_COUNT } from "@/lib/domain/scoring/calculateWellnessScore";
import { getScoreBand } from "@/lib/domain/scoring/scoreBands";
import { BandPill } from "@/lib/features/scores/BandPill";
import { useToday } from "@/lib/features/shell/storeHooks";
import { formatWeekdayDate } from "@/lib/i18n/format";
import { useTranslate } from "@/lib/i18n/useTranslate";
import { Column, Row } from "@/lib/ui/Layout";
import { ProgressBar } from "@/lib/ui/ProgressBar";
import { ProgressRing } from "@/lib/ui/ProgressRing";
import { Sheet } from "@/lib/ui/Sheet";
import { Text } from "@/lib/ui/Text";

import type { WellnessModel } from "./buildWellnessModel";

type Props = { model: WellnessModel; onClose: () => void };

export function WellnessSheet({ model, onClose }: Props): ReactElement {
  const t = useTranslate();
  const today = useToday();
  const { latest, checkInCount } = model;
  const progressValues = { count: checkInCount, required: BASELINE_CHECK_IN_COUNT };
  return (
    <Sheet title={t("wellness.title")} closeLabel={t("common.close")} onClose={onClose}>
      <Row gap={16}>
        <ProgressRing
          percent={latest?.value ?? null}
          size={76}
          tone={latest?.hasWarningSigns ? "critical" : "accent"}
        />
        <Column gap={4} align="flex-start" isFlexible>
          <Text variant="bodyStrong">
            {latest
              ? t("wellness.source", { date: formatWeekdayDate(latest.checkIn.date, today) })
              : t("wellness.noRecentCheckIn")}
          </Text>
          <Text variant="caption" color="secondary">
            {latest
              ? t("wellness.clinicalScore", {
                  scoreType: latest.checkIn.scoreType,
                  score: latest.checkIn.score,
                })
              : t("wellness.noRecentCheckInHint")}
          </Text>
          {latest && (
            <BandPill
              band={getScoreBand(latest.checkIn)}
              hasWarningSigns={latest.hasWarningSigns}
            />
          )}
        </Column>
      </Row>
      <Text color="secondary">{t("wellness.explanation")}</Text>
      {model.isProvisional && (
        <Column gap={6}>
          <Text variant="bodyStrong">{t("wellness.progressTitle", progressValues)}</Text>
          <ProgressBar
            fraction={checkInCount / BASELINE_CHECK_IN_COUNT}
            label={t("wellness.progress", progressValues)}
          />
          <Text variant="caption" color="secondary">
            {t("wellness.progress", progressValues)}
          </Text>
        </Column>
      )}
    </Sheet>
  );
}
