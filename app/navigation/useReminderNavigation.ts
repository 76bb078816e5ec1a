/** Opens the screen that a tapped reminder points to. */
export function useReminderNavigation(): void {}
