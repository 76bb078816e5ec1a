import { FlareRiskScreen } from "@/app/screens/wearables/FlareRiskScreen";
import { WearableSetupScreen } from "@/app/screens/wearables/WearableSetupScreen";

import { Stack } from "../Stack";

export type WearableParams = { WearableSetup: undefined; FlareRisk: undefined };

export const wearableRoutes = (
  <>
    <Stack.Screen name="WearableSetup" component={WearableSetupScreen} />
    <Stack.Screen name="FlareRisk" component={FlareRiskScreen} />
  </>
);
