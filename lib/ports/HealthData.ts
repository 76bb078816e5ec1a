export type HealthData = object;
