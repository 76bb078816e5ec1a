import { ReminderSettingsScreen } from "@/app/screens/reminders/ReminderSettingsScreen";

import { Stack } from "../Stack";

export type ReminderParams = { ReminderSettings: undefined };

export const reminderRoutes = (
  <Stack.Screen name="ReminderSettings" component={ReminderSettingsScreen} />
);
