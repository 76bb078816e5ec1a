import type { StorageSeed } from "@/dev/samples/seedStorage";
import { labTestSchema } from "@/lib/contracts/records";
import { getTrailingRange, listDates } from "@/lib/time/localDate";

import { buildCheckIn, buildProfile } from "../checkInBuilders";
import { TODAY } from "../FakeClock";
import {
  buildBiologic,
  buildDailyPhase,
  buildDoseEvent,
  buildIntervalPhase,
  buildMedication,
} from "../medicationBuilders";
import { buildAppointment, buildLabReport } from "../recordBuilders";

export const CROWDED_QUESTION_COUNT = 12;

/** More medicines, lab results, warning signs and questions than one page holds, all with `text`. */
export function buildCrowdedSeed(text = "A long entry that has to wrap "): StorageSeed {
  const fillText = (length: number) => text.repeat(length).slice(0, length).trim();
  const dates = listDates(getTrailingRange(TODAY, 90));
  const biologic = buildBiologic({
    name: fillText(80),
    phases: [buildIntervalPhase({ startDate: "2026-10-15" })],
  });
  const steroids = Array.from({ length: 9 }, (_, index) =>
    buildMedication({
      id: `steroid-${index}`,
      name: fillText(8 * (index + 1)),
      class: "steroid",
      phases: [buildDailyPhase({ startDate: `2026-12-0${index + 1}`, unit: fillText(20) })],
    }),
  );
  return {
    profile: buildProfile({
      condition: "crohns",
      role: "caregiver",
      careeName: fillText(60),
      diagnosisYear: 2019,
    }),
    checkIns: dates.map((date, index) =>
      buildCheckIn({
        date,
        pain: index % 4 === 0 ? 3 : 1,
        liquidStools: index % 30 === 0 ? 50 : 7,
        blood: index % 5 === 0 ? 3 : 0,
        abdominalMass: 2,
        scoreType: index < 3 ? "SCCAI" : "HBI",
      }),
    ),
    medications: [biologic, ...steroids],
    doseEvents: dates
      .filter((_, index) => index % 14 === 2)
      .map((date) => buildDoseEvent(biologic, date)),
    labReports: ["2025-11-28", "2026-11-28"].map((date) =>
      buildLabReport({
        date,
        values: labTestSchema.options.map((test) => ({ test, value: 1800.125, comparator: ">" })),
      }),
    ),
    appointments: [
      buildAppointment({
        questions: Array.from({ length: CROWDED_QUESTION_COUNT }, (_, index) =>
          fillText(300 - 24 * index),
        ),
      }),
    ],
  };
}
