import { ReportBuilderScreen } from "@/app/screens/report/ReportBuilderScreen";

import { Stack } from "../Stack";

export type ReportParams = { ReportBuilder: { appointmentId: string } | undefined };

export const reportRoutes = <Stack.Screen name="ReportBuilder" component={ReportBuilderScreen} />;
