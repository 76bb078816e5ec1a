import {
  getGrantedPermissions,
  getSdkStatus,
  initialize,
  openHealthConnectSettings,
  requestPermission,
  SdkAvailabilityStatus,
  type RecordType,
} from "react-native-health-connect";

import { HEALTH_METRICS, type HealthMetric, type HealthReading } from "@/lib/contracts/health";
import type {
  HealthAccess,
  HealthAvailability,
  HealthData,
  MeasuredMetric,
} from "@/lib/ports/HealthData";
import type { DateRange } from "@/lib/time/localDate";

import { callHealthConnect } from "./callHealthConnect";
import {
  readActiveCalories,
  readExerciseMinutes,
  readHeartRate,
  readSteps,
} from "./readAggregates";
import {
  readBodyTemperature,
  readHeartRateVariability,
  readOxygenSaturation,
  readRestingHeartRate,
  readSkinTemperature,
  readSleepSessions,
} from "./readRawRecords";

type MetricReader = (range: DateRange, timeZone: string) => Promise<HealthReading[]>;

/** A metric is granted when any of its record types is. */
const RECORD_TYPES: Record<HealthMetric, RecordType[]> = {
  hr: ["HeartRate"],
  hrv: ["HeartRateVariabilityRmssd"],
  rhr: ["RestingHeartRate"],
  spo2: ["OxygenSaturation"],
  temp: ["BodyTemperature", "SkinTemperature"],
  sleepMin: ["SleepSession"],
  steps: ["Steps"],
  exerciseMin: ["ExerciseSession"],
  activeKcal: ["ActiveCaloriesBurned"],
};

const METRIC_READERS: Record<MeasuredMetric, MetricReader> = {
  hr: readHeartRate,
  hrv: readHeartRateVariability,
  rhr: readRestingHeartRate,
  spo2: readOxygenSaturation,
  temp: readTemperature,
  steps: readSteps,
  exerciseMin: readExerciseMinutes,
  activeKcal: readActiveCalories,
};

async function getAvailability(): Promise<HealthAvailability> {
  const status = await callHealthConnect(getSdkStatus());
  if (status === SdkAvailabilityStatus.SDK_AVAILABLE) return "available";
  return status === SdkAvailabilityStatus.SDK_UNAVAILABLE ? "unsupported" : "notInstalled";
}

async function listReadableTypes(): Promise<string[]> {
  const permissions = await callHealthConnect(getGrantedPermissions());
  return permissions
    .filter(({ accessType }) => accessType === "read")
    .map(({ recordType }) => recordType);
}

/** The two temperature types have separate permissions, and older phones lack skin temperature. */
async function readTemperature(range: DateRange, timeZone: string): Promise<HealthReading[]> {
  const types = await listReadableTypes();
  return [
    ...(types.includes("BodyTemperature") ? await readBodyTemperature(range, timeZone) : []),
    ...(types.includes("SkinTemperature") ? await readSkinTemperature(range, timeZone) : []),
  ];
}

/** The library never reports the history permission, so only a read can reveal it. */
async function getAccess(): Promise<HealthAccess> {
  const types = await listReadableTypes();
  return {
    grantedMetrics: HEALTH_METRICS.filter((metric) =>
      RECORD_TYPES[metric].some((recordType) => types.includes(recordType)),
    ),
    canReadInBackground: types.includes("BackgroundAccessPermission"),
  };
}

/** Has no timeout, because it waits for the user. */
async function requestAccess(): Promise<HealthAccess> {
  await requestPermission([
    ...Object.values(RECORD_TYPES)
      .flat()
      .map((recordType) => ({ accessType: "read" as const, recordType })),
    { accessType: "read", recordType: "ReadHealthDataHistory" },
    { accessType: "read", recordType: "BackgroundAccessPermission" },
  ]);
  // A canceled request resolves to no permissions, even when some were granted earlier.
  return getAccess();
}

export function createHealthConnect(): HealthData {
  let isInitialized = false;
  let pendingRequest: Promise<HealthAccess> | null = null;

  /** Each runtime, a headless one too, must create the native client before its first call. */
  async function runWithClient<Result>(operation: () => Promise<Result>): Promise<Result> {
    isInitialized ||= await callHealthConnect(initialize());
    return operation();
  }

  return {
    getAvailability,
    getAccess: () => runWithClient(getAccess),
    requestAccess() {
      // The native module has one result channel, so concurrent callers share a request.
      pendingRequest ??= runWithClient(requestAccess).finally(() => {
        pendingRequest = null;
      });
      return pendingRequest;
    },
    openSettings: openHealthConnectSettings,
    readMeasurements: (metric, range, timeZone) =>
      runWithClient(() => METRIC_READERS[metric](range, timeZone)),
    readSleepSessions: (range, timeZone) => runWithClient(() => readSleepSessions(range, timeZone)),
  };
}
