import { ClinicSyncScreen } from "@/app/screens/clinic/ClinicSyncScreen";
import { ReferralCodeScreen } from "@/app/screens/clinic/ReferralCodeScreen";
import { RestroomCardScreen } from "@/app/screens/clinic/RestroomCardScreen";

import { Stack } from "../Stack";

export type ClinicParams = {
  ClinicSync: undefined;
  ReferralCode: undefined;
  RestroomCard: undefined;
};

export const clinicRoutes = (
  <>
    <Stack.Screen name="ClinicSync" component={ClinicSyncScreen} />
    <Stack.Screen name="ReferralCode" component={ReferralCodeScreen} />
  </>
);

/** Also reachable before onboarding. */
export const publicClinicRoutes = (
  <Stack.Screen name="RestroomCard" component={RestroomCardScreen} />
);
