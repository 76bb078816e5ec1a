import { CheckInDateError, deleteCheckIn, saveCheckIn } from "@/lib/data/checkIns/checkInThunks";
import { logStool } from "@/lib/data/checkIns/stoolEntryThunks";
import { refreshClock } from "@/lib/data/clock/refreshClock";
import { loadRange, loadStartupMonths } from "@/lib/data/storage/loadStorage";
import { updateDocument } from "@/lib/data/storage/runTransaction";
import {
  UnreadableDataError,
  ValueTooLargeError,
  WriteRefusedError,
} from "@/lib/data/storage/storageErrors";
import {
  selectLoadedCheckInCount,
  selectRangeStatus,
  selectRecords,
} from "@/lib/data/storage/storageSelectors";
import { getRecentEntryRange } from "@/lib/domain/checkIns/checkInDates";
import { SYMPTOM_FREE_DRAFT } from "@/lib/domain/checkIns/checkInDraft";
import { addDays, getMonthRange } from "@/lib/time/localDate";

import { buildCheckIn } from "../checkInBuilders";
import { TODAY } from "../FakeClock";
import { createSeededServices, startStore } from "../startStore";

const JANUARY = getMonthRange("2027-01");
const JANUARY_KEY = "ebbline/checkIns/2027-01";

function saveDay(date = TODAY) {
  return saveCheckIn({ date, draft: SYMPTOM_FREE_DRAFT, condition: "crohns", source: "phone" });
}

function buildDailyCheckIns(dayCount: number) {
  return Array.from({ length: dayCount }, (_, index) =>
    buildCheckIn({ date: addDays(TODAY, -index) }),
  );
}

test("hydration waits only for the months that Home shows", async () => {
  const store = await startStore(await createSeededServices({ checkIns: buildDailyCheckIns(400) }));

  expect(Object.keys(store.getState().storage.collections.checkIns)).toEqual([
    "2026-12",
    "2027-01",
  ]);
});

test("on a month's last day, hydration includes tomorrow's month, which Home reads", async () => {
  const services = await createSeededServices();
  services.clock.setLocalTime("2027-01-31", "09:00");
  const store = await startStore(services);

  const range = getRecentEntryRange("2027-01-31");
  expect(selectRangeStatus(store.getState(), ["checkIns", "stoolEntries"], range)).toBe("ready");
});

test("startup then loads the current month and the three before it", async () => {
  const store = await startStore(await createSeededServices({ checkIns: buildDailyCheckIns(400) }));

  await store.dispatch(loadStartupMonths());

  expect(Object.keys(store.getState().storage.collections.checkIns).sort()).toEqual([
    "2026-10",
    "2026-11",
    "2026-12",
    "2027-01",
  ]);
});

test("an older month is loaded on request", async () => {
  const store = await startStore(await createSeededServices({ checkIns: buildDailyCheckIns(400) }));
  const range = getMonthRange("2026-02");

  await store.dispatch(loadRange(["checkIns"], range));

  expect(selectRecords(store.getState(), "checkIns", range)).toHaveLength(28);
});

test("a new month is loaded when it begins", async () => {
  const services = await createSeededServices();
  const store = await startStore(services);

  services.clock.setLocalTime("2027-02-01", "00:01");
  await store.dispatch(refreshClock());

  expect(selectRangeStatus(store.getState(), ["checkIns"], getMonthRange("2027-02"))).toBe("ready");
});

test("a save writes only its own month and the schema version", async () => {
  const services = await createSeededServices({ checkIns: buildDailyCheckIns(400) });
  const store = await startStore(services);
  const multiSet = jest.spyOn(services.keyValueStore, "multiSet");

  await store.dispatch(saveDay());

  expect(multiSet.mock.calls.flatMap(([entries]) => entries.map(([key]) => key))).toEqual([
    "ebbline/schemaVersion",
    JANUARY_KEY,
  ]);
});

test("concurrent writes to one month all survive a restart", async () => {
  const services = await createSeededServices();
  const store = await startStore(services);

  await Promise.all(Array.from({ length: 20 }, () => store.dispatch(logStool())));

  expect(
    selectRecords((await startStore(services)).getState(), "stoolEntries", JANUARY),
  ).toHaveLength(20);
});

test("a failed write leaves Redux as it was", async () => {
  const services = await createSeededServices();
  const store = await startStore(services);
  services.keyValueStore.failWrites();

  await expect(store.dispatch(saveDay())).rejects.toThrow("SQLITE_FULL");
  expect(selectRecords(store.getState(), "checkIns", JANUARY)).toEqual([]);
});

describe.each(["{", '[{"date":"2027-01-09"}]'])("with the partition %s", (storedJson) => {
  async function startCorruptStore() {
    const services = await createSeededServices();
    services.keyValueStore.items.set(JANUARY_KEY, storedJson);
    return { services, store: await startStore(services) };
  }

  test("the month is unreadable, not empty", async () => {
    const { store } = await startCorruptStore();

    expect(selectRangeStatus(store.getState(), ["checkIns"], JANUARY)).toBe("unreadable");
  });

  test("a save does not overwrite it", async () => {
    const { services, store } = await startCorruptStore();

    await expect(store.dispatch(saveDay())).rejects.toThrow(UnreadableDataError);
    expect(services.keyValueStore.items.get(JANUARY_KEY)).toBe(storedJson);
  });
});

test("data of a newer version is refused and untouched", async () => {
  const services = await createSeededServices();
  services.keyValueStore.items.set("ebbline/schemaVersion", "2");
  const itemsBefore = new Map(services.keyValueStore.items);
  const store = await startStore(services);

  await expect(store.dispatch(saveDay())).rejects.toThrow(WriteRefusedError);
  expect(store.getState().storage.status).toBe("newerVersion");
  expect(services.keyValueStore.items).toEqual(itemsBefore);
});

test("a value that Android could not read back is not written", async () => {
  const store = await startStore(await createSeededServices());
  const tips = [{ id: "x".repeat(2_000_000), ruleKey: "sleep", dismissed: false }];

  await expect(store.dispatch(updateDocument("tips", () => tips))).rejects.toThrow(
    ValueTooLargeError,
  );
});

test.each([1, -8])("a check-in %i days from today is rejected", async (dayOffset) => {
  const store = await startStore(await createSeededServices());

  await expect(store.dispatch(saveDay(addDays(TODAY, dayOffset)))).rejects.toThrow(
    CheckInDateError,
  );
});

test("a check-in seven days back is accepted", async () => {
  const store = await startStore(await createSeededServices());

  await expect(store.dispatch(saveDay("2027-01-03"))).resolves.toMatchObject({
    date: "2027-01-03",
  });
});

test("deleting the 14th recent check-in still counts an older one", async () => {
  const recentCheckIns = buildDailyCheckIns(14);
  const checkIns = [...recentCheckIns, buildCheckIn({ date: "2025-03-01" })];
  const store = await startStore(await createSeededServices({ checkIns }));

  await store.dispatch(deleteCheckIn(recentCheckIns[0]));

  expect(selectLoadedCheckInCount(store.getState())).toBe(14);
});
