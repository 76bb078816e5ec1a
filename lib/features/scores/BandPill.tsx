import type { ReactElement } from "react";

import type { ScoreBand } from "@/lib/domain/scoring/scoreBands";
import { useTranslate } from "@/lib/i18n/useTranslate";
import { Pill } from "@/lib/ui/Pill";

import { getBandTone } from "./getBandTone";

type Props = { band: ScoreBand; hasWarningSigns: boolean };

export function BandPill({ band, hasWarningSigns }: Props): ReactElement {
  const t = useTranslate();
  return <Pill label={t(`common.bands.${band}`)} tone={getBandTone(band, hasWarningSigns)} />;
}
