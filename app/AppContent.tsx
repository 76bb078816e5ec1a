import { useFonts } from "expo-font";
import { StatusBar } from "expo-status-bar";
import { useEffect, type ReactElement, type ReactNode } from "react";
import { useColorScheme, View } from "react-native";

import type { AppRuntime } from "@/lib/features/shell/FeatureTasks";
import { ProfileContext, useAppSelector, useDocument } from "@/lib/features/shell/storeHooks";
import { RoleContext } from "@/lib/i18n/useTranslate";
import type { SystemUi } from "@/lib/ports/SystemUi";
import { ICON_FONT_SOURCE } from "@/lib/ui/Icon";
import { SnackbarProvider } from "@/lib/ui/Snackbar";
import { COLORS, type ColorScheme } from "@/lib/ui/theme/colors";
import { ThemeContext } from "@/lib/ui/theme/ThemeContext";
import { FONT_SOURCES } from "@/lib/ui/theme/typography";

import { ErrorBoundary } from "./ErrorBoundary";
import { RootNavigator } from "./navigation/RootNavigator";
import { useForegroundTasks } from "./runtime/useForegroundTasks";

type Props = { runtime: AppRuntime; children?: ReactNode };

function useAppColorScheme(systemUi: SystemUi): ColorScheme {
  const { theme } = useDocument("appearance");
  const isLoaded = useAppSelector((state) => state.storage.status !== "loading");
  useEffect(() => {
    if (isLoaded) systemUi.setTheme(theme);
  }, [isLoaded, systemUi, theme]);

  const systemScheme = useColorScheme() === "light" ? "light" : "dark";
  return theme === "system" ? systemScheme : theme;
}

/** Provides what depends on stored data, and holds the splash screen until that is loaded. */
export function AppContent({ runtime, children }: Props): ReactElement {
  const { lifecycle, crashReporter, systemUi } = runtime.services;
  const scheme = useAppColorScheme(systemUi);
  const profile = useDocument("profile");
  const storageStatus = useAppSelector((state) => state.storage.status);
  const [areFontsLoaded, fontError] = useFonts({ ...FONT_SOURCES, ...ICON_FONT_SOURCE });
  const isReady = storageStatus !== "loading" && (areFontsLoaded || fontError !== null);

  useForegroundTasks(runtime);
  useEffect(() => {
    if (isReady) lifecycle.hideSplashScreen();
  }, [isReady, lifecycle]);

  return (
    <ThemeContext value={scheme}>
      <ProfileContext value={profile}>
        <RoleContext value={profile?.role ?? "patient"}>
          <StatusBar style={scheme === "dark" ? "light" : "dark"} />
          <View style={{ flex: 1, backgroundColor: COLORS[scheme].background }}>
            <SnackbarProvider getTimeoutMs={systemUi.getMessageTimeoutMs}>
              <ErrorBoundary crashReporter={crashReporter}>
                {isReady && <RootNavigator isStorageReady={storageStatus === "ready"} />}
              </ErrorBoundary>
            </SnackbarProvider>
            {children}
          </View>
        </RoleContext>
      </ProfileContext>
    </ThemeContext>
  );
}
