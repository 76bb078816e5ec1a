import type { ReactElement } from "react";

import type { ScoreType } from "@/lib/contracts/checkIn";
import { SCORE_BANDS } from "@/lib/domain/scoring/scoreBands";
import { useTranslate } from "@/lib/i18n/useTranslate";
import { Row } from "@/lib/ui/Layout";
import { Sheet } from "@/lib/ui/Sheet";
import { Text } from "@/lib/ui/Text";

import { BandPill } from "./BandPill";

type Props = { scoreType: ScoreType; onClose: () => void };

export function ScoreHelpSheet({ scoreType, onClose }: Props): ReactElement {
  const t = useTranslate();
  const bands = SCORE_BANDS[scoreType];
  return (
    <Sheet
      title={t(`common.scoreNames.${scoreType}`)}
      closeLabel={t("common.close")}
      onClose={onClose}
    >
      <Text color="secondary">{t(`checkIn.help.parts.${scoreType}`)}</Text>
      {bands.map(({ band, minScore }, index) => {
        const nextBand = bands[index + 1];
        return (
          <Row key={band} justify="space-between">
            <BandPill band={band} hasWarningSigns={false} />
            <Text variant="bodyStrong">
              {nextBand
                ? t("checkIn.help.bandRange", { min: minScore, max: nextBand.minScore - 1 })
                : t("checkIn.help.lastBandRange", { min: minScore })}
            </Text>
          </Row>
        );
      })}
      <Text variant="caption" color="secondary">
        {t("checkIn.help.limits")}
      </Text>
    </Sheet>
  );
}
