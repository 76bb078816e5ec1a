import { CheckInDetailScreen } from "@/app/screens/checkIn/CheckInDetailScreen";
import { CheckInEditorScreen } from "@/app/screens/checkIn/CheckInEditorScreen";
import { CheckInHistoryScreen } from "@/app/screens/checkIn/CheckInHistoryScreen";
import { CustomSymptomsScreen } from "@/app/screens/checkIn/CustomSymptomsScreen";
import { StoolLogScreen } from "@/app/screens/checkIn/StoolLogScreen";
import { SymptomEditorScreen } from "@/app/screens/checkIn/SymptomEditorScreen";
import { WatchCheckInScreen } from "@/app/screens/checkIn/WatchCheckInScreen";
import type { CheckInRequest } from "@/lib/features/checkIn/useCheckInEditor";
import type { LocalDate } from "@/lib/time/localDate";

import { Stack } from "../Stack";

export type CheckInParams = {
  CheckInDetail: { date: LocalDate };
  CheckInEditor: CheckInRequest;
  CheckInHistory: undefined;
  CustomSymptoms: undefined;
  StoolLog: undefined;
  SymptomEditor: { symptomId?: string };
  WatchCheckIn: CheckInRequest | undefined;
};

export const checkInRoutes = (
  <>
    <Stack.Screen name="CheckInDetail" component={CheckInDetailScreen} />
    <Stack.Screen name="CheckInEditor" component={CheckInEditorScreen} />
    <Stack.Screen name="CheckInHistory" component={CheckInHistoryScreen} />
    <Stack.Screen name="CustomSymptoms" component={CustomSymptomsScreen} />
    <Stack.Screen name="StoolLog" component={StoolLogScreen} />
    <Stack.Screen name="SymptomEditor" component={SymptomEditorScreen} />
    <Stack.Screen name="WatchCheckIn" component={WatchCheckInScreen} />
  </>
);
