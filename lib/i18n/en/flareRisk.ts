export const flareRisk = {} as const;
