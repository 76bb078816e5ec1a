export const onboarding = {
  headline: "Know the pattern.\nShow the doctor.",
  introduction: "Ebbline turns a short daily check-in into the scores that care teams use.",
  privacy: "No account. The data stays on this phone.",
  restore: "Restore from a backup",
  detailsTitle: "Two details for reports",
  detailsIntroduction: "Both are optional, and you can change them later in Settings.",
  trial: "Everything is included for 21 days, with no card. After that, only reports have a limit.",
  start: "Get started",
} as const;
