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
} as const;
