import { HealthPermissionError, type MeasuredMetric } from "@/lib/ports/HealthData";
import { TimeoutError } from "@/lib/time/withTimeout";
import { FakeHealthConnectModule } from "@/test/FakeHealthConnectModule";

import { createHealthConnect } from "../createHealthConnect";

let mockNative: FakeHealthConnectModule;

// The library's own JavaScript runs. Only the native module that it captures on import is a double.
jest.mock("react-native-health-connect", () => {
  const { NativeModules } = jest.requireActual("react-native");
  NativeModules.HealthConnect = new Proxy(
    {},
    { get: (_target, name) => Reflect.get(mockNative, name).bind(mockNative) },
  );
  return jest.requireActual("react-native-health-connect");
});

const RANGE = { startDate: "2027-01-09", endDate: "2027-01-10" };
const TIME_ZONE = "Europe/Berlin";
const WATCH = "com.example.watch";
const POINT = { time: "2027-01-10T03:00:00Z", zoneOffset: null, metadata: { dataOrigin: WATCH } };
const NIGHT = {
  startTime: "2027-01-08T22:00:00Z",
  endTime: "2027-01-09T05:00:00Z",
  endZoneOffset: null,
  metadata: { dataOrigin: WATCH },
};

beforeEach(() => {
  mockNative = new FakeHealthConnectModule();
});

afterEach(() => {
  jest.useRealTimers();
});

function provideRecords(recordType: string, records: FakeHealthConnectModule["records"][string]) {
  mockNative.grantedTypes.push(recordType);
  mockNative.records[recordType] = records;
}

function provideAggregate(key: string, result: object, dataOrigins = [WATCH]) {
  mockNative.grantedTypes.push(key);
  mockNative.buckets[key] = [{ startTime: "2027-01-10T00:00", result: { ...result, dataOrigins } }];
}

function readMetric(metric: MeasuredMetric) {
  return createHealthConnect().readMeasurements(metric, RANGE, TIME_ZONE);
}

test.each([
  [1, "unsupported"],
  [2, "notInstalled"],
  [3, "available"],
])("SDK status %i is %s", async (sdkStatus, expectedAvailability) => {
  mockNative.sdkStatus = sdkStatus;
  expect(await createHealthConnect().getAvailability()).toBe(expectedAvailability);
});

describe("permissions", () => {
  test("granted record types map to metrics, and unknown ones are ignored", async () => {
    mockNative.grantedTypes = ["Steps", "StepsCadence", "SkinTemperature"];
    expect(await createHealthConnect().getAccess()).toEqual({
      grantedMetrics: ["temp", "steps"],
      canReadInBackground: false,
    });
  });

  test("a request asks to read ten record types, history and the background", async () => {
    await createHealthConnect().requestAccess();
    const [permissions = []] = mockNative.permissionRequests;
    expect(permissions.filter(({ accessType }) => accessType === "read")).toHaveLength(12);
    expect(permissions.map(({ recordType }) => recordType).slice(-2)).toEqual([
      "ReadHealthDataHistory",
      "BackgroundAccessPermission",
    ]);
  });

  test("a canceled request keeps what was granted earlier", async () => {
    mockNative.grantedTypes = ["Steps"];
    expect((await createHealthConnect().requestAccess()).grantedMetrics).toEqual(["steps"]);
  });

  test("concurrent requests open one permission screen", async () => {
    const healthData = createHealthConnect();
    await Promise.all([healthData.requestAccess(), healthData.requestAccess()]);
    expect(mockNative.permissionRequests).toHaveLength(1);
  });

  test("a refused read rejects with HealthPermissionError", async () => {
    await expect(readMetric("rhr")).rejects.toBeInstanceOf(HealthPermissionError);
  });
});

describe("aggregates", () => {
  test.each([
    ["steps", "Steps", { COUNT_TOTAL: 8400 }, 8400],
    ["hr", "HeartRate", { BPM_AVG: 72 }, 72],
    ["exerciseMin", "ExerciseSession", { EXERCISE_DURATION_TOTAL: { inSeconds: 1800 } }, 30],
    [
      "activeKcal",
      "ActiveCaloriesBurned",
      { ACTIVE_CALORIES_TOTAL: { inCalories: 450_000, inKilocalories: 450 } },
      450,
    ],
  ] as const)("%s is read in its unit", async (metric, recordType, result, value) => {
    provideAggregate(recordType, result);
    expect(await readMetric(metric)).toMatchObject([{ date: "2027-01-10", value }]);
  });

  test("a missing aggregate, which arrives as 0, gives no reading", async () => {
    provideAggregate("Steps", { COUNT_TOTAL: 0 }, []);
    expect(await readMetric("steps")).toEqual([]);
  });

  test("the range runs between local midnights, as instants", async () => {
    provideAggregate("Steps", { COUNT_TOTAL: 1 });
    await readMetric("steps");
    expect(mockNative.aggregateRequests[0]?.timeRangeFilter).toEqual({
      operator: "between",
      startTime: "2027-01-08T23:00:00.000Z",
      endTime: "2027-01-10T23:00:00.000Z",
    });
  });

  test("the heart rates of two apps are not mixed", async () => {
    provideAggregate("HeartRate", { BPM_AVG: 100 }, ["watch", "strap"]);
    provideAggregate("HeartRate watch", { BPM_AVG: 70 });
    provideAggregate("HeartRate strap", { BPM_AVG: 140 });
    expect(await readMetric("hr")).toMatchObject([
      { sourceDevice: "watch", value: 70 },
      { sourceDevice: "strap", value: 140 },
    ]);
  });
});

describe("records", () => {
  test.each([
    ["rhr", "RestingHeartRate", { beatsPerMinute: 58 }, 58],
    ["hrv", "HeartRateVariabilityRmssd", { heartRateVariabilityMillis: 44 }, 44],
    ["spo2", "OxygenSaturation", { percentage: 97 }, 97],
    ["temp", "BodyTemperature", { temperature: { inCelsius: 37, inFahrenheit: 98.6 } }, 37],
  ] as const)("%s is read in its unit", async (metric, recordType, fields, value) => {
    provideRecords(recordType, [{ ...POINT, ...fields }]);
    expect(await readMetric(metric)).toEqual([{ date: "2027-01-10", value, sourceDevice: WATCH }]);
  });

  test("every page is read, and an empty token ends the paging", async () => {
    provideRecords("OxygenSaturation", Array(2500).fill({ ...POINT, percentage: 97 }));
    expect(await readMetric("spo2")).toHaveLength(2500);
  });

  test("a failed measurement of 0 gives no reading", async () => {
    provideRecords("OxygenSaturation", [{ ...POINT, percentage: 0 }]);
    expect(await readMetric("spo2")).toEqual([]);
  });

  test("a record is dated in the zone where it was made", async () => {
    const zoneOffset = { id: "-08:00", totalSeconds: -8 * 3600 };
    provideRecords("RestingHeartRate", [{ ...POINT, zoneOffset, beatsPerMinute: 58 }]);
    expect(await readMetric("rhr")).toMatchObject([{ date: "2027-01-09" }]);
  });

  test("a range that starts on the first readable day is read", async () => {
    mockNative.earliestReadableTime = "2027-01-08T09:00:00Z";
    provideRecords("RestingHeartRate", [{ ...POINT, beatsPerMinute: 58 }]);
    expect(await readMetric("rhr")).toHaveLength(1);
  });

  test("skin temperature is read as signed changes in a series of its own", async () => {
    const deltas = [{ time: NIGHT.startTime, delta: { inCelsius: -0.3, inFahrenheit: -0.54 } }];
    provideRecords("SkinTemperature", [{ ...NIGHT, baseline: null, deltas }]);
    expect(await readMetric("temp")).toEqual([
      { date: "2027-01-09", value: -0.3, sourceDevice: `${WATCH}#skin` },
    ]);
  });
});

describe("sleep", () => {
  test("a night that starts before the range is read, without its free text", async () => {
    provideRecords("SleepSession", [{ ...NIGHT, title: "Hospital", notes: "Pain", stages: [] }]);
    expect(await createHealthConnect().readSleepSessions(RANGE, TIME_ZONE)).toEqual([
      {
        startMs: Date.parse(NIGHT.startTime),
        endMs: Date.parse(NIGHT.endTime),
        endDate: "2027-01-09",
        awakeIntervals: [],
        sourceDevice: WATCH,
      },
    ]);
  });

  test("stages 1, 3 and 7 are awake", async () => {
    const stages = [0, 1, 2, 3, 4, 5, 6, 7].map((stage) => ({
      stage,
      startTime: `2027-01-09T01:0${stage}:00Z`,
      endTime: `2027-01-09T01:0${stage + 1}:00Z`,
    }));
    provideRecords("SleepSession", [{ ...NIGHT, stages }]);
    const [session] = await createHealthConnect().readSleepSessions(RANGE, TIME_ZONE);
    const minutes = session?.awakeIntervals.map(({ startMs }) => new Date(startMs).getUTCMinutes());
    expect(minutes).toEqual([1, 3, 7]);
  });
});

test("a native call that never settles rejects with a timeout", async () => {
  jest.useFakeTimers();
  mockNative.getSdkStatus = () => new Promise(() => undefined);
  const outcome = createHealthConnect()
    .getAvailability()
    .catch((error: unknown) => error);
  await jest.runAllTimersAsync();
  expect(await outcome).toBeInstanceOf(TimeoutError);
});
