import type { ReactElement } from "react";
import { I18nManager, StyleSheet, View, type TextStyle } from "react-native";

import type { TranslatedCard } from "@/lib/i18n/restroomCard/translateCard";
import { Icon } from "@/lib/ui/Icon";
import { Column, Row } from "@/lib/ui/Layout";
import { Text } from "@/lib/ui/Text";
import { RESTROOM_CARD_COLORS } from "@/lib/ui/theme/restroomCardColors";

type Props = { card: TranslatedCard; ownCard: TranslatedCard | null };

/** React Native swaps left and right on a right-to-left phone, so alignment is relative to it. */
function isMirrored({ direction }: TranslatedCard): boolean {
  return (direction === "rtl") !== Boolean(I18nManager.isRTL);
}

function getDirectionStyle(card: TranslatedCard): TextStyle {
  return { writingDirection: card.direction, textAlign: isMirrored(card) ? "right" : "left" };
}

export function CardMessage({ card, ownCard }: Props): ReactElement {
  const directionStyle = getDirectionStyle(card);
  return (
    <Column gap={18} style={styles.message}>
      <Row gap={8} style={isMirrored(card) && styles.mirrored}>
        <Icon name="medkit" size={22} color="onAccent" />
        <Text variant="heading" color="onAccent" style={[styles.label, directionStyle]}>
          {card.label}
        </Text>
      </Row>
      <Text
        variant="metric"
        color="onAccent"
        role="heading"
        maxFontSizeMultiplier={1.15}
        style={[styles.headline, directionStyle]}
      >
        {card.headline}
      </Text>
      <Text color="onAccent" maxFontSizeMultiplier={1.6} style={[styles.body, directionStyle]}>
        {card.body}
      </Text>
      {ownCard && (
        <>
          <View style={styles.divider} />
          <Text style={[styles.ownText, getDirectionStyle(ownCard)]}>
            {`${ownCard.headline} ${ownCard.body}`}
          </Text>
        </>
      )}
    </Column>
  );
}

// Letter spacing would break joined scripts, and the line heights leave room for stacked marks.
const styles = StyleSheet.create({
  message: { paddingHorizontal: 8 },
  mirrored: { flexDirection: "row-reverse" },
  label: { flex: 1, lineHeight: 26, letterSpacing: 0 },
  headline: { fontSize: 38, lineHeight: 48, letterSpacing: 0 },
  body: { fontSize: 20, lineHeight: 30 },
  divider: { height: 1, backgroundColor: RESTROOM_CARD_COLORS.divider },
  ownText: { color: RESTROOM_CARD_COLORS.secondaryText, lineHeight: 23 },
});
