import type { BottomTabScreenProps } from "@react-navigation/bottom-tabs";
import type { CompositeScreenProps, NavigatorScreenParams } from "@react-navigation/native";
import type { NativeStackScreenProps } from "@react-navigation/native-stack";

import type { Profile } from "@/lib/contracts/profile";

import type { CheckInParams } from "./routes/checkInRoutes";
import type { ClinicParams } from "./routes/clinicRoutes";
import type { MedicationParams } from "./routes/medicationRoutes";
import type { PrivacyParams } from "./routes/privacyRoutes";
import type { RecordParams, RecordsTabParams } from "./routes/recordRoutes";
import type { ReminderParams } from "./routes/reminderRoutes";
import type { ReportParams } from "./routes/reportRoutes";
import type { SettingsParams } from "./routes/settingsRoutes";
import type { TrendParams } from "./routes/trendRoutes";
import type { WearableParams } from "./routes/wearableRoutes";

export type TabParams = {
  Home: undefined;
  CheckIn: undefined;
  Meds: undefined;
  Trends: undefined;
  Records: RecordsTabParams;
};

export type StackParams = {
  Onboarding: undefined;
  OnboardingDetails: Pick<Profile, "condition" | "role">;
  StorageProblem: undefined;
  Tabs: NavigatorScreenParams<TabParams> | undefined;
} & CheckInParams &
  ClinicParams &
  MedicationParams &
  PrivacyParams &
  RecordParams &
  ReminderParams &
  ReportParams &
  SettingsParams &
  TrendParams &
  WearableParams;

export type StackScreenProps<Name extends keyof StackParams> = NativeStackScreenProps<
  StackParams,
  Name
>;

export type TabScreenProps<Name extends keyof TabParams> = CompositeScreenProps<
  BottomTabScreenProps<TabParams, Name>,
  NativeStackScreenProps<StackParams>
>;
