import { createSlice, type PayloadAction } from "@reduxjs/toolkit";

import type { Clock } from "@/lib/ports/Clock";
import type { LocalDate } from "@/lib/time/localDate";
import { toLocalDate } from "@/lib/time/zonedTime";

/** The last reading of the clock, for rendering. A write takes its own with `readClock`. */
export type ClockState = { now: number; timeZone: string; today: LocalDate };

export function readClock(clock: Clock): ClockState {
  const now = clock.getNow();
  const timeZone = clock.getTimeZone();
  return { now, timeZone, today: toLocalDate(now, timeZone) };
}

const initialState: ClockState = { now: 0, timeZone: "UTC", today: "1970-01-01" };

const clockSlice = createSlice({
  name: "clock",
  initialState,
  reducers: { clockRead: (_state, action: PayloadAction<ClockState>) => action.payload },
});

export const clockReducer = clockSlice.reducer;
export const { clockRead } = clockSlice.actions;
