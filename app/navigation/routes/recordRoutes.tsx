import { PaywallScreen } from "@/app/screens/billing/PaywallScreen";

import { Stack } from "../Stack";

export type RecordParams = { AppointmentDetail: { appointmentId: string } };
export type RecordsTabParams = undefined;

export const recordRoutes = <Stack.Screen name="Paywall" component={PaywallScreen} />;
