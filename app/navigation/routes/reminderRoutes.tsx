export type ReminderParams = { ReminderSettings: undefined };

export const reminderRoutes = <></>;
