export const records = {
  tests: {
    calprotectin: "Fecal calprotectin",
    crp: "CRP",
    hemoglobin: "Hemoglobin",
    ferritin: "Ferritin",
    albumin: "Albumin",
    drugLevel: "Drug level",
    weight: "Weight",
  },
} as const;
