export const medications = {
  classes: {
    biologic: "Biologic",
    immunomodulator: "Immunomodulator",
    steroid: "Steroid",
    supportive: "Supportive",
    other: "Other",
  },
  schedule: {
    summary: "{{amount}} {{frequency}}",
    asNeeded: "as needed",
    daily_one: "daily",
    daily_other: "{{count}} times a day",
    twiceDaily: "twice a day",
    everyDays_one: "daily",
    everyDays_other: "every {{count}} days",
    everyWeeks_one: "every week",
    everyWeeks_other: "every {{count}} weeks",
  },
} as const;
