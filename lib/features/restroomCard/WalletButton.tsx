import type { ReactElement } from "react";
import { ActivityIndicator, StyleSheet } from "react-native";

import type { CardLanguage } from "@/lib/contracts/restroomCard";
import { useTranslate } from "@/lib/i18n/useTranslate";
import { Icon } from "@/lib/ui/Icon";
import { Column } from "@/lib/ui/Layout";
import { Text } from "@/lib/ui/Text";
import { RADII } from "@/lib/ui/theme/metrics";
import { RESTROOM_CARD_COLORS } from "@/lib/ui/theme/restroomCardColors";
import { Touchable } from "@/lib/ui/Touchable";

import { useWalletPass } from "./useWalletPass";

export function WalletButton({ language }: { language: CardLanguage }): ReactElement {
  const t = useTranslate();
  const { addPass, isPending, isAvailable, problem } = useWalletPass(language);
  return (
    <Column aria-live="polite">
      {problem && (
        <Text variant="caption" isCentered style={styles.problem}>
          {t(`restroomCard.wallet.${problem}`)}
        </Text>
      )}
      <Touchable
        aria-busy={isPending}
        disabled={!isAvailable || isPending}
        onPress={addPass}
        style={[styles.button, !isAvailable && styles.unavailable]}
      >
        {isPending ? (
          <ActivityIndicator size="small" color={RESTROOM_CARD_COLORS.text} />
        ) : (
          <Icon name="wallet" color="onAccent" />
        )}
        <Text variant="bodyStrong" color="onAccent" isCentered style={styles.label}>
          {t("restroomCard.wallet.add")}
        </Text>
      </Touchable>
    </Column>
  );
}

const styles = StyleSheet.create({
  button: {
    minHeight: 52,
    paddingHorizontal: 20,
    paddingVertical: 8,
    flexDirection: "row",
    alignItems: "center",
    justifyContent: "center",
    gap: 10,
    borderRadius: RADII.pill,
    backgroundColor: RESTROOM_CARD_COLORS.walletButton,
  },
  unavailable: { opacity: 0.45 },
  label: { flexShrink: 1 },
  problem: { color: RESTROOM_CARD_COLORS.secondaryText, paddingHorizontal: 12 },
});
