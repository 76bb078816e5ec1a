import type { StorageSeed } from "@/dev/samples/seedStorage";
import { getTrailingRange, listDates } from "@/lib/time/localDate";

import { buildCheckIn } from "./checkInBuilders";

/**
 * 20 days up to yesterday on which two tips hold: every other day has dairy with HBI 6 instead of
 * 2, and a stool at night with energy 3 instead of 8.
 */
export function buildTipSeed() {
  return {
    customSymptoms: [{ id: "dairy", name: "Ate dairy", type: "bool", archived: false, order: 0 }],
    checkIns: listDates(getTrailingRange("2027-01-09", 20)).map((date, index) => {
      const exposure = index % 2;
      return buildCheckIn({
        date,
        liquidStools: exposure ? 6 : 2,
        nightStools: exposure,
        energy: exposure ? 3 : 8,
        customValues: [{ symptomId: "dairy", value: exposure }],
      });
    }),
  } satisfies StorageSeed;
}
