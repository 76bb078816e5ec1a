import type { ReactElement, ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { UnreadableDataNotice } from "@/lib/features/shell/UnreadableDataNotice";
import { WellnessBadge } from "@/lib/features/wellness/WellnessBadge";
import { useTranslate } from "@/lib/i18n/useTranslate";
import { IconButton } from "@/lib/ui/IconButton";
import { Row } from "@/lib/ui/Layout";
import { Text } from "@/lib/ui/Text";
import { GAP, SCREEN_INSET, TAB_BAR_HEIGHT } from "@/lib/ui/theme/metrics";

import { buildContentStyle, ScreenBody, type BodyProps, type ContentStyle } from "./ScreenBody";
import { useStackNavigation } from "./Stack";

type FrameProps = { title: string; subtitle: string; children: ReactNode };

function useTabBarInset(): number {
  return useSafeAreaInsets().bottom + GAP + TAB_BAR_HEIGHT;
}

/** The `contentContainerStyle` of a list inside a `TabFrame`. */
export function useTabListStyle(): ContentStyle {
  return buildContentStyle(useTabBarInset());
}

/** The header of a tab over a virtualized list, whose own header holds `UnreadableDataNotice`. */
export function TabFrame({ title, subtitle, children }: FrameProps): ReactElement {
  const t = useTranslate();
  const navigation = useStackNavigation();
  const insets = useSafeAreaInsets();
  return (
    <View style={[styles.screen, { paddingTop: insets.top }]}>
      <Row gap={8} style={styles.header}>
        <View style={styles.titles}>
          <Text variant="caption" color="secondary" numberOfLines={2} maxFontSizeMultiplier={1.3}>
            {subtitle}
          </Text>
          <Text variant="title" role="heading" numberOfLines={1} maxFontSizeMultiplier={1.1}>
            {title}
          </Text>
        </View>
        <WellnessBadge />
        <IconButton
          variant="circle"
          icon="settings-outline"
          label={t("common.settings")}
          onPress={() => navigation.navigate("Settings")}
        />
      </Row>
      {children}
    </View>
  );
}

/** A tab whose content scrolls. */
export function TabScreen({
  children,
  footer,
  scrollRef,
  ...frameProps
}: FrameProps & BodyProps): ReactElement {
  return (
    <TabFrame {...frameProps}>
      <ScreenBody bottomInset={useTabBarInset()} footer={footer} scrollRef={scrollRef}>
        <UnreadableDataNotice />
        {children}
      </ScreenBody>
    </TabFrame>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1 },
  header: { paddingHorizontal: SCREEN_INSET, paddingVertical: GAP },
  titles: { flex: 1, paddingLeft: 4 },
});
