export type ClinicParams = { ClinicSync: undefined; RestroomCard: undefined };

export const clinicRoutes = <></>;
/** Also reachable before onboarding. */
export const publicClinicRoutes = <></>;
