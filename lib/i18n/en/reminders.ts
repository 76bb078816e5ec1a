export const reminders = {
  channels: { doses: "Doses", checkIns: "Daily check-in", appointments: "Appointments" },
  actions: { taken: "Taken", skipped: "Skip", snoozed: "Snooze 30 min" },
} as const;
