import { useState, type ReactElement } from "react";

import { BandPill } from "@/lib/features/scores/BandPill";
import { ScoreHelpSheet } from "@/lib/features/scores/ScoreHelpSheet";
import { WarningBar } from "@/lib/features/warningSigns/WarningBar";
import { useTranslate } from "@/lib/i18n/useTranslate";
import { Button } from "@/lib/ui/Button";
import { Column, Row } from "@/lib/ui/Layout";
import { Notice } from "@/lib/ui/Notice";
import { Text } from "@/lib/ui/Text";
import { MIN_TARGET_SIZE } from "@/lib/ui/theme/metrics";
import { createStyles } from "@/lib/ui/theme/ThemeContext";
import { Touchable } from "@/lib/ui/Touchable";

import type { CheckInEditor } from "./useCheckInEditor";
import { useLiveScore } from "./useLiveScore";
import { useSaveCheckIn } from "./useSaveCheckIn";

type Props = { editor: CheckInEditor; onSaved: () => void };

/** The live score and Save, beneath a warning or the error of a failed save. */
export function CheckInFooter({ editor, onSaved }: Props): ReactElement {
  const t = useTranslate();
  const styles = useStyles();
  const save = useSaveCheckIn(editor, "phone", onSaved);
  const { scoreType, score, band, warningSigns } = useLiveScore(editor);
  const [isHelpOpen, setIsHelpOpen] = useState(false);
  return (
    <Column gap={8}>
      <WarningBar date={editor.day.date} signs={warningSigns} />
      {save.errorMessage !== undefined && <Notice tone="critical" message={save.errorMessage} />}
      <Row gap={8}>
        <Touchable
          aria-label={t("checkIn.help.open", { scoreType, score, band: t(`common.bands.${band}`) })}
          aria-live="polite"
          onPress={() => setIsHelpOpen(true)}
          style={styles.score}
        >
          <Text variant="value">{t("checkIn.score", { scoreType, score })}</Text>
          <BandPill band={band} hasWarningSigns={warningSigns.length > 0} />
        </Touchable>
        <Column style={styles.save}>
          <Button label={t("common.save")} isPending={save.isPending} onPress={save.run} />
        </Column>
      </Row>
      {isHelpOpen && <ScoreHelpSheet scoreType={scoreType} onClose={() => setIsHelpOpen(false)} />}
    </Column>
  );
}

const useStyles = createStyles(() => ({
  score: {
    flex: 1,
    minHeight: MIN_TARGET_SIZE,
    paddingLeft: 6,
    flexDirection: "row",
    flexWrap: "wrap",
    alignItems: "center",
    alignContent: "center",
    columnGap: 10,
  },
  save: { minWidth: 96 },
}));
