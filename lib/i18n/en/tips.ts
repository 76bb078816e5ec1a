export const tips = {
  title: "Did you know?",
  dismiss: "Dismiss this tip",
  dismissed: "This tip won’t be shown again.",
  evidence: "{{exposedDays}} compared with {{controlDays}}. A pattern, not proof of a cause.",
  rules: {
    doseCycleEnd:
      "In the last {{thresholdDays}} before a dose of {{name}} was due, your {{scoreType}} averaged {{exposed}}. Earlier in the cycle it was {{control}}.",
    doseCycleEnd_caregiver:
      "In the last {{thresholdDays}} before a dose of {{name}} was due, their {{scoreType}} averaged {{exposed}}. Earlier in the cycle it was {{control}}.",
    missedDoseScore:
      "The day after a missed or skipped dose, your {{scoreType}} averaged {{exposed}}. After days with every dose taken it was {{control}}.",
    missedDoseScore_caregiver:
      "The day after a missed or skipped dose, their {{scoreType}} averaged {{exposed}}. After days with every dose taken it was {{control}}.",
    shortSleepStools:
      "After nights under 6 hours, your bowel movements averaged {{exposed}} a day. After longer nights it was {{control}}.",
    shortSleepStools_caregiver:
      "After nights under 6 hours, their bowel movements averaged {{exposed}} a day. After longer nights it was {{control}}.",
    yesNoSymptomScore:
      "On days with “{{name}}”, your {{scoreType}} averaged {{exposed}}. On days without, it was {{control}}.",
    yesNoSymptomScore_caregiver:
      "On days with “{{name}}”, their {{scoreType}} averaged {{exposed}}. On days without, it was {{control}}.",
    scaleSymptomScore:
      "On days when “{{name}}” was {{threshold}} or more, your {{scoreType}} averaged {{exposed}}. On other days it was {{control}}.",
    scaleSymptomScore_caregiver:
      "On days when “{{name}}” was {{threshold}} or more, their {{scoreType}} averaged {{exposed}}. On other days it was {{control}}.",
    shortSleepEnergy:
      "After nights under 6 hours, your energy averaged {{exposed}} out of 10. After longer nights it was {{control}}.",
    shortSleepEnergy_caregiver:
      "After nights under 6 hours, their energy averaged {{exposed}} out of 10. After longer nights it was {{control}}.",
    nightStoolsEnergy:
      "After nights with a bowel movement, your energy averaged {{exposed}} out of 10. After other nights it was {{control}}.",
    nightStoolsEnergy_caregiver:
      "After nights with a bowel movement, their energy averaged {{exposed}} out of 10. After other nights it was {{control}}.",
    restingHeartRateScore:
      "On days with a resting heart rate of {{threshold}} bpm or more, your {{scoreType}} averaged {{exposed}}. On other days it was {{control}}.",
    restingHeartRateScore_caregiver:
      "On days with a resting heart rate of {{threshold}} bpm or more, their {{scoreType}} averaged {{exposed}}. On other days it was {{control}}.",
    activeDayEnergy:
      "The day after {{threshold}} steps or more, your energy averaged {{exposed}} out of 10. After quieter days it was {{control}}.",
    activeDayEnergy_caregiver:
      "The day after {{threshold}} steps or more, their energy averaged {{exposed}} out of 10. After quieter days it was {{control}}.",
    weekdayScore:
      "From Monday to Friday, your {{scoreType}} averaged {{exposed}}. On weekends it was {{control}}.",
    weekdayScore_caregiver:
      "From Monday to Friday, their {{scoreType}} averaged {{exposed}}. On weekends it was {{control}}.",
  },
} as const;
