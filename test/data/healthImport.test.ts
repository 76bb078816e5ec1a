import type { StorageSeed } from "@/dev/samples/seedStorage";
import type { HealthMetric } from "@/lib/contracts/health";
import { importHealthData } from "@/lib/data/health/importHealthData";
import { linkWearable, unlinkWearable } from "@/lib/data/health/wearableLinkThunks";
import { hydrateStorage } from "@/lib/data/storage/loadStorage";
import { getPartitionKey } from "@/lib/data/storage/registry";
import { listStoredMonths, readStoredPartition } from "@/lib/data/storage/storedValues";
import { addDays, DAY_MS, type DateRange } from "@/lib/time/localDate";

import { TODAY } from "../FakeClock";
import {
  buildHealthSample,
  buildHealthSeries,
  buildSleepSession,
  buildWearableLink,
} from "../healthBuilders";
import { createSeededServices, startStore } from "../startStore";

async function startLinkedStore(seed: StorageSeed = {}) {
  const services = await createSeededServices({ wearableLink: buildWearableLink(), ...seed });
  const { healthData, keyValueStore } = services;
  healthData.availability = "available";
  const store = await startStore(services);
  return {
    ...services,
    store,
    runImport: (options = {}) => store.dispatch(importHealthData(options)),
    getLink: () => store.getState().storage.documents.wearableLink,
    async listStoredSamples() {
      const months = await listStoredMonths(keyValueStore, "healthSamples");
      const partitions = await Promise.all(
        months.map((month) => readStoredPartition(keyValueStore, "healthSamples", month)),
      );
      return partitions.flat();
    },
  };
}

function buildDailyReadings(metric: HealthMetric, dayCount: number, endDate = TODAY) {
  return buildHealthSeries(metric, Array(dayCount).fill(60), { endDate });
}

function failRead(): never {
  throw new Error("Request rejected: quota has been exceeded");
}

describe("backfill", () => {
  test("the first import reads one year", async () => {
    const app = await startLinkedStore();
    app.healthData.readings = buildDailyReadings("rhr", 400);
    await app.runImport();
    expect(await app.listStoredSamples()).toHaveLength(365);
  });

  test("with history permission denied, linking imports 30 days without an error", async () => {
    const app = await startLinkedStore({ wearableLink: null });
    app.healthData.readings = buildDailyReadings("rhr", 100);
    app.healthData.earliestReadableDate = addDays(TODAY, -29);

    await app.store.dispatch(linkWearable(app.healthData.access));
    await app.runImport();

    expect(await app.listStoredSamples()).toHaveLength(30);
    expect(app.getLink()?.hasReadError).toBe(false);
    expect(app.crashReporter.errors).toEqual([]);
  });

  test("an interrupted backfill resumes with the next import", async () => {
    const app = await startLinkedStore();
    app.healthData.readings = buildDailyReadings("rhr", 200);
    app.healthData.beforeRead = (_metric, range) => {
      if (range.startDate < addDays(TODAY, -70)) failRead();
    };
    await app.runImport();
    app.healthData.beforeRead = () => undefined;
    await app.runImport();
    expect(await app.listStoredSamples()).toHaveLength(200);
  });

  test("a metric that is granted later gets its history", async () => {
    const app = await startLinkedStore();
    app.healthData.readings = buildDailyReadings("hrv", 60);
    app.healthData.denyMetrics("hrv");
    await app.runImport();
    app.healthData.denyMetrics();
    await app.runImport();
    expect(await app.listStoredSamples()).toHaveLength(60);
  });

  test("the days since the last import are read, however many", async () => {
    const app = await startLinkedStore();
    await app.runImport();
    app.clock.advance(100 * DAY_MS);
    app.healthData.readings = buildDailyReadings("rhr", 100, addDays(TODAY, 100));
    await app.runImport();
    expect(await app.listStoredSamples()).toHaveLength(100);
  });
});

describe("repeated imports", () => {
  test("a later read replaces the morning's partial step count", async () => {
    const app = await startLinkedStore();
    app.healthData.readings = buildHealthSeries("steps", [1200]);
    await app.runImport();
    app.healthData.readings = buildHealthSeries("steps", [8400]);
    await app.runImport();
    expect(await app.listStoredSamples()).toMatchObject([{ date: TODAY, value: 8400 }]);
  });

  test("only the last seven days are read again", async () => {
    const app = await startLinkedStore();
    app.healthData.access = { grantedMetrics: ["rhr"], canReadInBackground: true };
    await app.runImport();
    const ranges: DateRange[] = [];
    app.healthData.beforeRead = (_metric, range) => void ranges.push(range);
    await app.runImport();
    expect(ranges).toEqual([{ startDate: addDays(TODAY, -6), endDate: TODAY }]);
  });

  test("an import that finds nothing changed rewrites no sample", async () => {
    const app = await startLinkedStore();
    app.healthData.readings = buildDailyReadings("rhr", 10);
    await app.runImport();
    const { collections } = app.store.getState().storage;
    await app.runImport();
    expect(app.store.getState().storage.collections).toBe(collections);
  });

  test("a date that Health Connect no longer has keeps its sample", async () => {
    const healthSamples = [buildHealthSample()];
    const app = await startLinkedStore({ healthSamples });
    await app.runImport();
    expect(await app.listStoredSamples()).toEqual(healthSamples);
  });
});

test("overlapping sleep from two apps is stored once, on the wake date", async () => {
  const app = await startLinkedStore();
  app.healthData.sleepSessions = [
    buildSleepSession("2027-01-09T23:00", "2027-01-10T03:40", { sourceDevice: "com.example.bed" }),
    buildSleepSession("2027-01-09T23:00", "2027-01-10T06:00"),
  ];
  await app.runImport();
  expect(await app.listStoredSamples()).toMatchObject([
    { metric: "sleepMin", date: TODAY, value: 420 },
  ]);
});

describe("failures", () => {
  test("a failed read erases nothing and is recorded on the link", async () => {
    const healthSamples = [buildHealthSample()];
    const app = await startLinkedStore({ healthSamples });
    app.healthData.beforeRead = failRead;
    await app.runImport();
    expect(await app.listStoredSamples()).toEqual(healthSamples);
    expect(app.getLink()?.hasReadError).toBe(true);
  });

  test("one failing metric does not block the others", async () => {
    const app = await startLinkedStore();
    app.healthData.readings = buildHealthSeries("steps", [8400]);
    app.healthData.beforeRead = (metric) => {
      if (metric === "hr") failRead();
    };
    await app.runImport();
    expect(await app.listStoredSamples()).toHaveLength(1);
  });

  test("a failed permission query is not a revocation", async () => {
    const app = await startLinkedStore();
    app.healthData.getAccess = failRead;
    await app.runImport();
    expect(app.getLink()?.grantedMetrics).toHaveLength(9);
  });

  test("an unreadable month is not overwritten", async () => {
    const app = await startLinkedStore();
    const key = getPartitionKey("healthSamples", "2027-01");
    app.keyValueStore.items.set(key, "{");
    app.healthData.readings = buildDailyReadings("rhr", 1);
    await expect(app.runImport()).rejects.toThrow("unreadable");
    expect(app.keyValueStore.items.get(key)).toBe("{");
  });
});

describe("in the background", () => {
  test("recent days are read, and history is left for the foreground", async () => {
    const app = await startLinkedStore();
    app.healthData.readings = buildDailyReadings("rhr", 100);
    await app.runImport({ isBackground: true });
    expect(await app.listStoredSamples()).toHaveLength(30);
  });

  test("nothing is read without the background permission", async () => {
    const app = await startLinkedStore();
    app.healthData.access.canReadInBackground = false;
    app.healthData.beforeRead = jest.fn();
    await app.runImport({ isBackground: true });
    expect(app.healthData.beforeRead).not.toHaveBeenCalled();
  });
});

describe("removing the link", () => {
  test("a read in flight during Unlink stores nothing", async () => {
    const app = await startLinkedStore();
    app.healthData.readings = buildDailyReadings("rhr", 10);
    app.healthData.beforeRead = () => app.store.dispatch(unlinkWearable({ deletesSamples: true }));
    await app.runImport();
    expect(await app.listStoredSamples()).toEqual([]);
    expect(app.getLink()).toBeNull();
  });

  test("a read in flight while all data is deleted stores nothing", async () => {
    const app = await startLinkedStore();
    app.healthData.readings = buildDailyReadings("rhr", 10);
    app.healthData.beforeRead = () => {
      app.keyValueStore.items.clear();
      return app.store.dispatch(hydrateStorage());
    };
    await app.runImport();
    expect(await app.keyValueStore.getAllKeys()).toEqual([]);
  });

  test.each([
    [false, 400],
    [true, 0],
  ])("deletesSamples=%s leaves %i of 400 samples", async (deletesSamples, expectedCount) => {
    const app = await startLinkedStore({ healthSamples: buildDailyReadings("rhr", 400) });
    await app.store.dispatch(unlinkWearable({ deletesSamples }));
    expect(await app.listStoredSamples()).toHaveLength(expectedCount);
  });
});
