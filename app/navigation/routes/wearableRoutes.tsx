export type WearableParams = { WearableSetup: undefined; FlareRisk: undefined };

export const wearableRoutes = <></>;
