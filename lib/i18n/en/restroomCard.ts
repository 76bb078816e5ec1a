export const restroomCard = {} as const;
