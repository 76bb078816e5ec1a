import type { BottomTabBarProps } from "@react-navigation/bottom-tabs";
import type { ReactElement } from "react";
import { View } from "react-native";

import { useTranslate } from "@/lib/i18n/useTranslate";
import { Icon } from "@/lib/ui/Icon";
import { useSnackbar } from "@/lib/ui/Snackbar";
import { Text } from "@/lib/ui/Text";
import { GAP, RADII, SCREEN_INSET, TAB_BAR_HEIGHT } from "@/lib/ui/theme/metrics";
import { createStyles } from "@/lib/ui/theme/ThemeContext";
import { Touchable } from "@/lib/ui/Touchable";

import type { TabParams } from "./routeTypes";

const TAB_ICONS = {
  Home: "home",
  CheckIn: "add-circle",
  Meds: "medical",
  Trends: "stats-chart",
  Records: "folder",
} as const;

/** Five labels share 328 dp on a small phone, so they cannot grow as far as other text. */
const MAX_LABEL_FONT_SCALE = 1.2;

export function FloatingTabBar({ state, navigation, insets }: BottomTabBarProps): ReactElement {
  const t = useTranslate();
  const styles = useStyles();
  const showSnackbar = useSnackbar();
  return (
    <>
      <View style={[styles.backdrop, { height: insets.bottom + GAP + TAB_BAR_HEIGHT / 2 }]} />
      <View role="tablist" style={[styles.bar, { bottom: insets.bottom + GAP }]}>
        {state.routes.map((route, index) => {
          const name = route.name as keyof TabParams;
          const isSelected = index === state.index;
          const color = isSelected ? "primary" : "secondary";
          const label = t(`common.tabs.${name}`);
          return (
            <Touchable
              key={route.key}
              role="tab"
              aria-label={label}
              aria-selected={isSelected}
              style={[styles.tab, isSelected && styles.selectedTab]}
              onPress={() => {
                showSnackbar(null);
                navigation.navigate(name);
              }}
            >
              <Icon
                name={isSelected ? TAB_ICONS[name] : `${TAB_ICONS[name]}-outline`}
                size={22}
                color={color}
              />
              <Text
                variant="labelStrong"
                color={color}
                numberOfLines={1}
                maxFontSizeMultiplier={MAX_LABEL_FONT_SCALE}
              >
                {label}
              </Text>
            </Touchable>
          );
        })}
      </View>
    </>
  );
}

const useStyles = createStyles((colors) => ({
  // Content scrolls out of view behind the bar, and does not reappear under the system buttons.
  backdrop: {
    position: "absolute",
    left: 0,
    right: 0,
    bottom: 0,
    backgroundColor: colors.background,
  },
  bar: {
    position: "absolute",
    left: SCREEN_INSET,
    right: SCREEN_INSET,
    height: TAB_BAR_HEIGHT,
    padding: 5,
    flexDirection: "row",
    borderRadius: RADII.tabBar,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.tabBar,
    boxShadow: colors.floatingShadow,
  },
  tab: {
    flex: 1,
    gap: 1,
    alignItems: "center",
    justifyContent: "center",
    borderRadius: RADII.tabBar - 6,
  },
  selectedTab: { backgroundColor: colors.tabSelected },
}));
