import { AboutScreen } from "@/app/screens/settings/AboutScreen";
import { ProfileScreen } from "@/app/screens/settings/ProfileScreen";
import { SettingsScreen } from "@/app/screens/settings/SettingsScreen";

import { Stack } from "../Stack";

export type SettingsParams = { Settings: undefined; Profile: undefined; About: undefined };

export const settingsRoutes = (
  <>
    <Stack.Screen name="Settings" component={SettingsScreen} />
    <Stack.Screen name="Profile" component={ProfileScreen} />
    <Stack.Screen name="About" component={AboutScreen} />
  </>
);
