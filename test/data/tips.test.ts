import { getDocumentKey, getPartitionKey } from "@/lib/data/storage/registry";
import { chooseDailyTip, setTipDismissed } from "@/lib/data/tips/tipThunks";
import { findShownTip } from "@/lib/domain/tips/chooseTip";
import { getTrailingRange, listDates } from "@/lib/time/localDate";

import { buildCheckIn } from "../checkInBuilders";
import type { FakeServices } from "../createFakeServices";
import { TODAY } from "../FakeClock";
import { buildHealthSample, buildWearableLink } from "../healthBuilders";
import { createSeededServices, startStore } from "../startStore";
import { buildTipSeed } from "../tipBuilders";

async function chooseTipOn(services: FakeServices, date: string) {
  services.clock.setLocalTime(date, "09:00");
  const store = await startStore(services);
  await store.dispatch(chooseDailyTip());
  return { store, tipId: findShownTip(store.getState().storage.documents.tips, date)?.id };
}

test("a dismissed tip never returns", async () => {
  const services = await createSeededServices(buildTipSeed());
  const { store } = await chooseTipOn(services, TODAY);
  await store.dispatch(setTipDismissed("yesNoSymptomScore:dairy", true));

  const laterTipIds = [];
  for (const date of ["2027-01-11", "2027-01-12", "2027-02-20"]) {
    laterTipIds.push((await chooseTipOn(services, date)).tipId);
  }

  expect(laterTipIds).toEqual(Array(3).fill("nightStoolsEnergy"));
});

test("two concurrent evaluations store one tip", async () => {
  const store = await startStore(await createSeededServices(buildTipSeed()));

  await Promise.all([store.dispatch(chooseDailyTip()), store.dispatch(chooseDailyTip())]);

  expect(store.getState().storage.documents.tips).toHaveLength(1);
});

test.each([getPartitionKey("checkIns", "2026-11"), getDocumentKey("tips")])(
  "no tip is chosen while %s is unreadable",
  async (key) => {
    const services = await createSeededServices(buildTipSeed());
    await services.keyValueStore.multiSet([[key, "{"]]);

    expect((await chooseTipOn(services, TODAY)).tipId).toBeUndefined();
  },
);

test.each([
  ["sleepMin", "shortSleepStools"],
  ["steps", undefined],
] as const)("with only %s granted, stored sleep gives the tip %s", async (metric, expectedId) => {
  const dates = listDates(getTrailingRange("2027-01-09", 14));
  const services = await createSeededServices({
    wearableLink: buildWearableLink({ grantedMetrics: [metric] }),
    checkIns: dates.map((date, index) => buildCheckIn({ date, stools: index % 2 ? 5 : 2 })),
    healthSamples: dates.map((date, index) =>
      buildHealthSample({ date, metric: "sleepMin", value: index % 2 ? 359 : 360 }),
    ),
  });

  expect((await chooseTipOn(services, TODAY)).tipId).toBe(expectedId);
});
