import type { ReactElement } from "react";
import { StyleSheet } from "react-native";

import { useTranslate } from "@/lib/i18n/useTranslate";
import { Icon } from "@/lib/ui/Icon";
import { Row } from "@/lib/ui/Layout";
import { Text } from "@/lib/ui/Text";
import { GAP, MIN_TARGET_SIZE, RADII, SCREEN_INSET } from "@/lib/ui/theme/metrics";
import { RESTROOM_CARD_COLORS } from "@/lib/ui/theme/restroomCardColors";
import { Touchable } from "@/lib/ui/Touchable";

type Props = { languageName: string; onClose: () => void; onChangeLanguage: () => void };

export function CardToolbar({ languageName, onClose, onChangeLanguage }: Props): ReactElement {
  const t = useTranslate();
  return (
    <Row justify="space-between" style={styles.toolbar}>
      <Touchable aria-label={t("common.close")} onPress={onClose} style={styles.control}>
        <Icon name="close" size={22} color="onAccent" />
      </Touchable>
      <Touchable
        aria-label={t("restroomCard.changeLanguage", { name: languageName })}
        onPress={onChangeLanguage}
        style={[styles.control, styles.language]}
      >
        <Icon name="language" color="onAccent" />
        <Text variant="bodyStrong" color="onAccent" maxFontSizeMultiplier={1.5}>
          {languageName}
        </Text>
        <Icon name="chevron-down" size={18} color="onAccent" />
      </Touchable>
    </Row>
  );
}

const styles = StyleSheet.create({
  toolbar: { paddingHorizontal: SCREEN_INSET, paddingVertical: GAP },
  control: {
    minWidth: MIN_TARGET_SIZE,
    minHeight: MIN_TARGET_SIZE,
    flexDirection: "row",
    alignItems: "center",
    justifyContent: "center",
    borderRadius: RADII.pill,
    backgroundColor: RESTROOM_CARD_COLORS.control,
  },
  language: { gap: 8, paddingHorizontal: 16 },
});
