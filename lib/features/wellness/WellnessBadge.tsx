import { useState, type ReactElement } from "react";
import { View } from "react-native";

import { MISSING_VALUE } from "@/lib/i18n/format";
import { useTranslate } from "@/lib/i18n/useTranslate";
import { ProgressRing } from "@/lib/ui/ProgressRing";
import { Text } from "@/lib/ui/Text";
import { MIN_TARGET_SIZE, RADII } from "@/lib/ui/theme/metrics";
import { createStyles } from "@/lib/ui/theme/ThemeContext";
import { Touchable } from "@/lib/ui/Touchable";

import { useWellness } from "./useWellness";
import { WellnessSheet } from "./WellnessSheet";

/** The badge shares one line with the title. Its sheet has the same facts at any font size. */
const MAX_FONT_SCALE = 1.1;

export function WellnessBadge(): ReactElement {
  const t = useTranslate();
  const styles = useStyles();
  const model = useWellness();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const { latest, isProvisional } = model;
  return (
    <>
      <Touchable
        aria-label={t(isProvisional ? "wellness.badgeProvisional" : "wellness.badge", {
          value: latest?.value ?? MISSING_VALUE,
        })}
        onPress={() => setIsSheetOpen(true)}
        style={styles.badge}
      >
        <ProgressRing
          percent={latest?.value ?? null}
          size={36}
          tone={latest?.hasWarningSigns ? "critical" : "accent"}
        />
        <View>
          <Text variant="captionStrong" maxFontSizeMultiplier={MAX_FONT_SCALE}>
            {t("wellness.label")}
          </Text>
          {isProvisional && (
            <Text variant="label" color="secondary" maxFontSizeMultiplier={MAX_FONT_SCALE}>
              {t("wellness.provisional")}
            </Text>
          )}
        </View>
      </Touchable>
      {isSheetOpen && <WellnessSheet model={model} onClose={() => setIsSheetOpen(false)} />}
    </>
  );
}

const useStyles = createStyles((colors) => ({
  badge: {
    minHeight: MIN_TARGET_SIZE,
    paddingLeft: 5,
    paddingRight: 12,
    flexDirection: "row",
    alignItems: "center",
    gap: 7,
    borderRadius: RADII.pill,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
}));
