export const home = {
  first: { title: "Start with today", subtitle: "The first check-in takes about half a minute." },
  question: "How is your gut today?",
  question_caregiver: "How is their gut today?",
  checkedIn: "Checked in today",
  noRecentCheckIn: "No check-in in the last week.",
  scoreSummary: "{{day}}: {{scoreType}} {{score}}, {{band}} range",
  warningSummary: "{{day}}: {{scoreType}} {{score}}, with a warning sign",
  dayWithoutCheckIn: "{{day}}: no check-in",
  warningWithoutCheckIn: "{{day}}: no check-in, with a warning sign",
  checkIn: "Check in",
  sameAsYesterday: "Same as yesterday",
  edit: "Edit today’s check-in",
  update: { today: "Update from the stool log", yesterday: "Update yesterday from the log" },
  restroom: "Restroom",
  restroomHint: "Show card",

  coach: {
    progress: "{{step}} of {{count}}",
    skip: "Skip",
    next: "Next",
    today: {
      title: "One check-in a day",
      text: "Each day gets a score here, so you can see the week at a glance.",
    },
    quickActions: {
      title: "For when there is no time",
      text: "One tap logs a stool for today’s check-in. The restroom card works offline, in many languages.",
    },
    flareRisk: {
      title: "Changes worth noticing",
      text: "This compares the last week with the weeks before it, from check-ins and an optional watch.",
    },
    nextDose: {
      title: "The next dose",
      text: "Add medicines to get reminders, and mark a dose as taken right here.",
    },
  },
} as const;
