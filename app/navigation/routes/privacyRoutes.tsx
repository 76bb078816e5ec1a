export type PrivacyParams = { Privacy: undefined; PrivacyPolicy: undefined; Restore: undefined };

export const privacyRoutes = <></>;
/** Also reachable before onboarding, and when storage cannot be read. */
export const publicPrivacyRoutes = <></>;
