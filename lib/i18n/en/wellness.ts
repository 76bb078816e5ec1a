export const wellness = {
  label: "Wellness",
  provisional: "provisional",
  badge: "Wellness score {{value}}",
  badgeProvisional: "Wellness score {{value}}, provisional",
  title: "Wellness score",
  source: "From the check-in of {{date}}",
  clinicalScore: "{{scoreType}} {{score}}, self-reported",
  clinicalScore_caregiver: "{{scoreType}} {{score}}, from your answers",
  noRecentCheckIn: "No check-in in the last 7 days",
  noRecentCheckInHint: "The score appears with the next check-in.",
  explanation:
    "A number from 0 to 100, where higher is better. The clinical score makes up 60 points of it, belly pain 20 and energy 20. It is Ebbline’s own summary, not a medical measure.",
  progressTitle: "Provisional until {{required}} check-ins",
  progress: "{{count}} of {{required}} so far",
} as const;
