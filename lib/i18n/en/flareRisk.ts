export const flareRisk = {
  title: "Flare risk",
  disclaimer: "For information only. Not a diagnosis.",
  fullDisclaimer:
    "For information only. Ebbline is not a medical device, and does not diagnose, treat or predict a flare. A cold, alcohol, travel, stress or a medicine can move the same readings.",
  statuses: {
    insufficientData: "Not enough data",
    low: "Low",
    watch: "Watch",
    elevated: "Elevated",
    mildScore: "Mild symptoms",
    warningSign: "Warning sign",
  },
  advice: {
    watch: "One change on its own is common. Daily check-ins will show whether symptoms follow.",
    mildScore: "If mild symptoms last or get worse, tell your care team.",
    mildScore_caregiver: "If mild symptoms last or get worse, tell their care team.",
    elevated: "If you feel unwell, or this lasts more than a few days, contact your care team.",
    elevated_caregiver:
      "If they feel unwell, or this lasts more than a few days, contact their care team.",
  },
  bands: {
    remission: "remission range",
    mild: "mild range",
    moderate: "moderate range",
    severe: "severe range",
    active: "active range",
  },
  metricNames: {
    rhr: "resting heart rate",
    hrv: "HRV",
    sleepMin: "sleep",
    temp: "temperature",
  },
  findings: {
    warningSign: "A recent entry has a {{emphasis}}. Contact your care team if you haven’t yet.",
    warningSign_caregiver:
      "A recent entry has a {{emphasis}}. Contact their care team if you haven’t yet.",
    warningSignEmphasis: "warning sign",
    risingScore:
      "{{scoreType}} is {{score}}, in the {{emphasis}}, up from {{previousScore}} on {{previousDate}}.",
    currentScore: "The latest {{scoreType}} is {{score}}, in the {{emphasis}}.",
    metricChange: "{{name}} is {{emphasis}} your usual.",
    metricChange_caregiver: "{{name}} is {{emphasis}} their usual.",
    above: "{{difference}} above",
    below: "{{difference}} below",
    noChange: "No unusual change.",
    typical_one: "{{names}} looks typical.",
    typical_other: "{{names}} look typical.",
    list: "{{leading}} and {{last}}",
    noCheckIn: "Symptoms aren’t counted, with no check-in in the last 7 days.",
    notLinked: "Link a watch to also compare heart rate, sleep and temperature.",
    notLinkedOrCheckedIn: "Check in, or link a watch, and changes will show here.",
    notGranted: "Allow resting heart rate, HRV, sleep or temperature to compare them too.",
    noSamples:
      "No resting heart rate, HRV, sleep or temperature has arrived from the watch lately.",
    collecting_one: "{{count}} more day of watch data will show what is usual.",
    collecting_other: "{{count}} more days of watch data will show what is usual.",
  },
  progress: "Progress toward enough watch data",
  symptoms: {
    title: "Symptoms, self-reported",
    title_caregiver: "Symptoms, as you reported them",
    checkIn: "Check in",
    checkInHint: "There is none from the last 7 days",
  },
  metrics: {
    title: "Last 7 days against your usual",
    title_caregiver: "Last 7 days against their usual",
    typical: "Typical",
    usualRange: "Usual: {{range}}",
    baselineProgress: "{{count}} of {{required}} earlier days",
    recentProgress: "Measured on {{count}} of the last 7 days, and {{required}} are needed",
    noData: "No data in the last 5 weeks",
    remaining_one: "{{count}} more day",
    remaining_other: "{{count}} more days",
  },
  wearable: {
    link: "Link a watch",
    linkHint: "Adds heart rate, sleep and temperature",
    manageHint: "Permissions and last read",
    deniedHint: "Not allowed: {{names}}",
  },
  method: {
    title: "How it works",
    baseline:
      "Each reading’s average over the last 7 days is compared with the 4 weeks before, which need 21 days of data.",
    level: "“{{level}}” means",
    low: "No unusual change. It does not rule out a flare.",
    watch:
      "One reading is outside its usual range: resting heart rate or temperature up, or HRV or sleep down.",
    elevated:
      "Two or more readings are outside it, or the symptom score has risen into a higher range, or it stays above mild.",
  },
} as const;
