import { useState, type ReactElement } from "react";

import type { WarningSign } from "@/lib/domain/scoring/detectWarningSigns";
import { useTranslate } from "@/lib/i18n/useTranslate";
import type { LocalDate } from "@/lib/time/localDate";
import { Icon } from "@/lib/ui/Icon";
import { Sheet } from "@/lib/ui/Sheet";
import { Text } from "@/lib/ui/Text";
import { MIN_TARGET_SIZE, RADII } from "@/lib/ui/theme/metrics";
import { createStyles } from "@/lib/ui/theme/ThemeContext";
import { Touchable } from "@/lib/ui/Touchable";

import { WarningNotice } from "./WarningNotice";

type Props = { date: LocalDate; signs: WarningSign[] };

/** One line beside Save, which moves no field when it appears. It opens the whole notice. */
export function WarningBar({ date, signs }: Props): ReactElement | null {
  const t = useTranslate();
  const styles = useStyles();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  if (signs.length === 0) return null;
  return (
    <>
      <Touchable aria-live="assertive" onPress={() => setIsSheetOpen(true)} style={styles.bar}>
        <Icon name="alert-circle" color="critical" />
        <Text variant="bodyStrong" style={styles.title}>
          {t("checkIn.warning.title")}
        </Text>
        <Icon name="chevron-forward" size={18} color="critical" />
      </Touchable>
      {isSheetOpen && (
        <Sheet
          title={t("checkIn.warning.label")}
          closeLabel={t("common.close")}
          onClose={() => setIsSheetOpen(false)}
        >
          <WarningNotice date={date} signs={signs} />
        </Sheet>
      )}
    </>
  );
}

const useStyles = createStyles((colors) => ({
  bar: {
    minHeight: MIN_TARGET_SIZE,
    paddingHorizontal: 10,
    flexDirection: "row",
    alignItems: "center",
    gap: 8,
    borderRadius: RADII.control,
    backgroundColor: colors.tones.critical.tint,
  },
  title: { flex: 1 },
}));
