export const wearables = {
  metrics: {
    rhr: {
      name: "Resting heart rate",
      unit: "bpm",
      purpose: "Can rise with inflammation, infection or dehydration.",
    },
    hrv: {
      name: "Heart rate variability",
      unit: "ms",
      purpose: "HRV tends to fall when the body is under strain.",
    },
    sleepMin: { name: "Sleep", purpose: "Time asleep. Symptoms at night often cut it short." },
    temp: {
      name: "Body temperature",
      unit: "°C",
      purpose: "Or skin temperature, if that is what the watch measures.",
    },
    skinTemp: { name: "Skin temperature", unit: "°C" },
    hr: { name: "Heart rate", unit: "bpm", purpose: "The average over the whole day." },
    spo2: { name: "Blood oxygen", unit: "%", purpose: "SpO₂, usually measured overnight." },
    steps: { name: "Steps", purpose: "Shows how symptoms affect an ordinary day." },
    exerciseMin: { name: "Exercise", unit: "min", purpose: "Minutes of recorded workouts." },
    activeKcal: { name: "Active calories", unit: "kcal", purpose: "Energy used by moving." },
  },
  duration: {
    minutes: "{{minutes}} min",
    hours: "{{hours}} h",
    hoursAndMinutes: "{{hours}} h {{minutes}}",
  },
  valueRange: "{{min}} to {{max}}",
  groups: { flareRisk: "For flare risk and Trends", other: "For Trends" },
  introduction: {
    title: "Notice changes from your usual",
    title_caregiver: "Notice changes from their usual",
    message:
      "Link any watch, ring or band that writes to Health Connect. You choose which readings to allow.",
    privacy:
      "Ebbline only reads. Readings stay on this phone unless you share them or turn on clinic sync.",
  },
  wearer: {
    question: "Whose watch sends data to this phone?",
    options: { patient: "The person I care for", caregiver: "My own" },
    refusal:
      "Your own readings would be mistaken for theirs, so Ebbline won’t import them. Everything else works without a watch.",
  },
  link: "Link Health Connect",
  linkFailed: "The link could not be made, and nothing was changed. Try again.",
  accessDenied: {
    title: "No reading was allowed",
    message:
      "If Android didn’t ask, allow Ebbline in Health Connect, then come back and try again.",
    openSettings: "Open Health Connect",
  },
  noSamples: {
    title: "No readings have arrived",
    message:
      "Open the watch’s own app and turn on sharing with Health Connect. It is often off at first.",
  },
  install: "Get Health Connect",
  installFailed: "Google Play could not be opened. Search for Health Connect there.",
  unavailable: {
    notInstalled: {
      title: "Install Health Connect first",
      message:
        "Watches share their readings through this free Google app. Install or update it, then come back here.",
    },
    unsupported: {
      title: "This phone can’t use Health Connect",
      message:
        "It needs Android 9 or later with Google Play, outside a work profile. Everything else in Ebbline works without it.",
    },
    failed: {
      title: "Health Connect didn’t answer",
      message: "It may be updating. Nothing saved in Ebbline is affected.",
    },
  },
  revoked: {
    title: "Access was turned off",
    message: "Earlier watch data is still saved. Allow access again to bring it back and continue.",
    allow: "Allow access again",
  },
  status: {
    title: "Linked · {{count}} of {{total}} allowed",
    lastRead: "Last read: {{date}}, {{time}}",
    neverRead: "Not read yet",
    schedule: "Read on opening, and about every 6 hours.",
    foregroundOnly: "Background access is off, so Ebbline reads only when you open it.",
    readError:
      "Health Connect didn’t return everything last time. Nothing was lost, and the next read catches up.",
    read: "Read now",
    reading: "Reading…",
    permissions: "Permissions",
  },
  access: {
    granted: "Allowed",
    denied: "Denied",
    hidden: "Left out everywhere",
    noData: "No data in {{count}} days",
  },
  unlink: {
    action: "Unlink",
    title: "Unlink Health Connect?",
    message:
      "Ebbline stops reading, and watch data leaves the charts, flare risk and new reports. If you keep it, it comes back when you link again.",
    keep: "Keep data",
    delete: "Delete data",
    deleteTitle: "Delete all watch data?",
    deleteMessage:
      "Every reading is removed from Ebbline, and this can’t be undone. Health Connect, earlier reports and backups keep their own copies.",
    done: { keep: "Unlinked. Watch data is kept.", delete: "Unlinked. Watch data is deleted." },
  },
} as const;
