import { DeleteDataScreen } from "@/app/screens/privacy/DeleteDataScreen";
import { ExportScreen } from "@/app/screens/privacy/ExportScreen";
import { PrivacyPolicyScreen } from "@/app/screens/privacy/PrivacyPolicyScreen";
import { PrivacyScreen } from "@/app/screens/privacy/PrivacyScreen";
import { RestoreScreen } from "@/app/screens/privacy/RestoreScreen";
import type { ExportKind } from "@/lib/data/backup/createExport";

import { Stack } from "../Stack";

export type PrivacyParams = {
  Privacy: undefined;
  PrivacyPolicy: undefined;
  Export: { kind: ExportKind };
  Restore: undefined;
  DeleteData: undefined;
};

export const privacyRoutes = (
  <>
    <Stack.Screen name="Privacy" component={PrivacyScreen} />
    <Stack.Screen name="Export" component={ExportScreen} />
  </>
);

/** Also reachable before onboarding, and when storage cannot be read. */
export const publicPrivacyRoutes = (
  <>
    <Stack.Screen name="PrivacyPolicy" component={PrivacyPolicyScreen} />
    <Stack.Screen name="Restore" component={RestoreScreen} />
    <Stack.Screen name="DeleteData" component={DeleteDataScreen} />
  </>
);
