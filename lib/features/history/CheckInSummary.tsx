import type { ReactElement } from "react";

import type { CheckIn } from "@/lib/contracts/checkIn";
import type { WarningSign } from "@/lib/domain/scoring/detectWarningSigns";
import { getScoreBand } from "@/lib/domain/scoring/scoreBands";
import { BandPill } from "@/lib/features/scores/BandPill";
import { useDocument } from "@/lib/features/shell/storeHooks";
import { WarningLine } from "@/lib/features/warningSigns/WarningLine";
import { useTranslate } from "@/lib/i18n/useTranslate";
import { Card } from "@/lib/ui/Card";
import { Row } from "@/lib/ui/Layout";
import { ListCard } from "@/lib/ui/ListCard";
import { Text } from "@/lib/ui/Text";

import { buildAnswerRows } from "./buildAnswerRows";

type Props = { checkIn: CheckIn; warningSigns: WarningSign[] };

export function CheckInSummary({ checkIn, warningSigns }: Props): ReactElement {
  const t = useTranslate();
  const rows = buildAnswerRows(checkIn, useDocument("customSymptoms"), t);
  const { scoreType, score, source, note } = checkIn;
  const hasWarningSigns = warningSigns.length > 0;
  return (
    <>
      <Card isHero style={{ gap: 4 }}>
        <Row justify="space-between" isWrapping>
          <Text variant="metric">{t("checkIn.score", { scoreType, score })}</Text>
          <BandPill band={getScoreBand(checkIn)} hasWarningSigns={hasWarningSigns} />
        </Row>
        <Text variant="caption" color="secondary">
          {t(source === "watch" ? "checkIn.history.fromWatch" : "checkIn.history.selfReported")}
        </Text>
        <WarningLine signs={warningSigns} />
      </Card>
      <ListCard>
        {rows.map(({ label, value }, index) => (
          <Row key={index} accessible style={{ paddingVertical: 12 }}>
            <Text color="secondary" style={{ flex: 1 }}>
              {label}
            </Text>
            <Text variant="bodyStrong">{value}</Text>
          </Row>
        ))}
      </ListCard>
      {note !== undefined && (
        <Card style={{ gap: 4 }}>
          <Text variant="captionStrong" color="secondary">
            {t("checkIn.note")}
          </Text>
          <Text selectable>{note}</Text>
        </Card>
      )}
    </>
  );
}
