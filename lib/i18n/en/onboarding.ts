export const onboarding = {
  headline: "Know your pattern.\nShow your doctor.",
  introduction: "Ebbline turns a short daily check-in into the scores your care team uses.",
  privacy: "No account. Your data stays on this phone.",
  restore: "Restore from a backup",
  detailsTitle: "Two details for reports",
  detailsIntroduction: "Both are optional, and you can change them later in Settings.",
  trial: "Everything is included for 21 days, with no card. After that, only reports have a limit.",
  start: "Get started",
} as const;
