import { PaywallScreen } from "@/app/screens/billing/PaywallScreen";
import { AppointmentDetailScreen } from "@/app/screens/records/AppointmentDetailScreen";
import { AppointmentEditorScreen } from "@/app/screens/records/AppointmentEditorScreen";
import { LabReportDetailScreen } from "@/app/screens/records/LabReportDetailScreen";
import { LabReportEditorScreen } from "@/app/screens/records/LabReportEditorScreen";
import { LabSearchScreen } from "@/app/screens/records/LabSearchScreen";
import { LabTrendScreen } from "@/app/screens/records/LabTrendScreen";
import type { LabMeasure } from "@/lib/domain/labs/listLabResults";

import { Stack } from "../Stack";

export type RecordParams = {
  AppointmentDetail: { appointmentId: string };
  AppointmentEditor: { appointmentId: string } | undefined;
  LabReportDetail: { labReportId: string };
  LabReportEditor: { labReportId: string } | undefined;
  LabSearch: undefined;
  LabTrend: LabMeasure;
  Paywall: undefined;
};
export type RecordsTabParams = undefined;

export const recordRoutes = (
  <>
    <Stack.Screen name="AppointmentDetail" component={AppointmentDetailScreen} />
    <Stack.Screen name="AppointmentEditor" component={AppointmentEditorScreen} />
    <Stack.Screen name="LabReportDetail" component={LabReportDetailScreen} />
    <Stack.Screen name="LabReportEditor" component={LabReportEditorScreen} />
    <Stack.Screen name="LabSearch" component={LabSearchScreen} />
    <Stack.Screen name="LabTrend" component={LabTrendScreen} />
    <Stack.Screen name="Paywall" component={PaywallScreen} />
  </>
);
