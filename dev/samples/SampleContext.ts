import type { ClockState } from "@/lib/data/clock/clockSlice";
import type { LocalDate } from "@/lib/time/localDate";

import type { Random } from "./createRandom";

export type SampleContext = ClockState & { random: Random };

export type SampleDay = {
  date: LocalDate;
  /** Disease activity, from 0 (well) to 1 (a severe flare). Symptoms and watch data follow it. */
  activity: number;
  hadShortSleep: boolean;
};
