import { DarkTheme, NavigationContainer, type Theme } from "@react-navigation/native";
import { useMemo, type ReactElement } from "react";
import { useReducedMotion } from "react-native-reanimated";

import { useDocument } from "@/lib/features/shell/storeHooks";
import type { Colors } from "@/lib/ui/theme/colors";
import { useColors } from "@/lib/ui/theme/ThemeContext";

import { OnboardingDetailsScreen } from "../screens/onboarding/OnboardingDetailsScreen";
import { OnboardingScreen } from "../screens/onboarding/OnboardingScreen";
import { StorageProblemScreen } from "../screens/privacy/StorageProblemScreen";
import { checkInRoutes } from "./routes/checkInRoutes";
import { clinicRoutes, publicClinicRoutes } from "./routes/clinicRoutes";
import { medicationRoutes } from "./routes/medicationRoutes";
import { privacyRoutes, publicPrivacyRoutes } from "./routes/privacyRoutes";
import { recordRoutes } from "./routes/recordRoutes";
import { reminderRoutes } from "./routes/reminderRoutes";
import { reportRoutes } from "./routes/reportRoutes";
import { settingsRoutes } from "./routes/settingsRoutes";
import { trendRoutes } from "./routes/trendRoutes";
import { wearableRoutes } from "./routes/wearableRoutes";
import { Stack } from "./Stack";
import { TabNavigator } from "./TabNavigator";
import { useLinking } from "./useLinking";

const ROUTES_BY_FIRST_ROUTE = {
  StorageProblem: <Stack.Screen name="StorageProblem" component={StorageProblemScreen} />,
  Onboarding: (
    <>
      <Stack.Screen name="Onboarding" component={OnboardingScreen} />
      <Stack.Screen name="OnboardingDetails" component={OnboardingDetailsScreen} />
    </>
  ),
  Tabs: (
    <>
      <Stack.Screen name="Tabs" component={TabNavigator} />
      {checkInRoutes}
      {clinicRoutes}
      {medicationRoutes}
      {privacyRoutes}
      {recordRoutes}
      {reminderRoutes}
      {reportRoutes}
      {settingsRoutes}
      {trendRoutes}
      {wearableRoutes}
    </>
  ),
};

function buildNavigationTheme({ scheme, background }: Colors): Theme {
  return { ...DarkTheme, dark: scheme === "dark", colors: { ...DarkTheme.colors, background } };
}

export function RootNavigator({ isStorageReady }: { isStorageReady: boolean }): ReactElement {
  const colors = useColors();
  const isMotionReduced = useReducedMotion();
  const readyRouteName = useDocument("profile") ? "Tabs" : "Onboarding";
  const firstRouteName = isStorageReady ? readyRouteName : "StorageProblem";
  const theme = useMemo(() => buildNavigationTheme(colors), [colors]);
  const linking = useLinking(firstRouteName);

  return (
    <NavigationContainer theme={theme} linking={linking}>
      <Stack.Navigator
        screenOptions={{ headerShown: false, animation: isMotionReduced ? "none" : "default" }}
      >
        {ROUTES_BY_FIRST_ROUTE[firstRouteName]}
        <Stack.Group navigationKey={firstRouteName}>
          {publicClinicRoutes}
          {publicPrivacyRoutes}
        </Stack.Group>
      </Stack.Navigator>
    </NavigationContainer>
  );
}
