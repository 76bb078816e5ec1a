import { StatusBar } from "expo-status-bar";
import { useState, type ReactElement } from "react";
import { ScrollView, StyleSheet, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import type { StackScreenProps } from "@/app/navigation/routeTypes";
import { CardMessage } from "@/lib/features/restroomCard/CardMessage";
import { CardToolbar } from "@/lib/features/restroomCard/CardToolbar";
import { LanguageSheet } from "@/lib/features/restroomCard/LanguageSheet";
import { useRestroomCard } from "@/lib/features/restroomCard/useRestroomCard";
import { WalletButton } from "@/lib/features/restroomCard/WalletButton";
import { GradientBackground } from "@/lib/ui/GradientBackground";
import { SCREEN_INSET } from "@/lib/ui/theme/metrics";
import { RESTROOM_CARD_COLORS } from "@/lib/ui/theme/restroomCardColors";

export function RestroomCardScreen({ navigation }: StackScreenProps<"RestroomCard">): ReactElement {
  const insets = useSafeAreaInsets();
  const { card, ownCard, languages, chooseLanguage } = useRestroomCard();
  const [isSheetOpen, setIsSheetOpen] = useState(false);

  return (
    <View style={[styles.screen, { paddingTop: insets.top, paddingBottom: insets.bottom }]}>
      <StatusBar style="light" />
      <GradientBackground
        startColor={RESTROOM_CARD_COLORS.gradientStart}
        endColor={RESTROOM_CARD_COLORS.gradientEnd}
      />
      <CardToolbar
        languageName={card.name}
        onClose={() => navigation.goBack()}
        onChangeLanguage={() => setIsSheetOpen(true)}
      />
      <ScrollView contentContainerStyle={styles.content}>
        <View style={styles.spaceAbove} />
        <CardMessage card={card} ownCard={ownCard} />
        <View style={styles.spaceBelow} />
        <WalletButton language={card.language} />
      </ScrollView>
      {isSheetOpen && (
        <LanguageSheet
          languages={languages}
          selectedLanguage={card.language}
          onSelect={(language) => {
            chooseLanguage(language);
            setIsSheetOpen(false);
          }}
          onClose={() => setIsSheetOpen(false)}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1, backgroundColor: RESTROOM_CARD_COLORS.gradientStart },
  content: { flexGrow: 1, paddingHorizontal: SCREEN_INSET, paddingBottom: SCREEN_INSET },
  spaceAbove: { flexGrow: 1, minHeight: 8 },
  spaceBelow: { flexGrow: 3, minHeight: 24 },
});
