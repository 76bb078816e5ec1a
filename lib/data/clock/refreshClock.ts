import { loadStartupMonths } from "../storage/loadStorage";
import type { AppThunk } from "../store";
import { clockRead, readClock } from "./clockSlice";

/** Updates the time, date and time zone in Redux, and loads the new month when one has begun. */
export function refreshClock(): AppThunk<Promise<void>> {
  return async (dispatch, getState, { clock }) => {
    const previousDate = getState().clock.today;
    dispatch(clockRead(readClock(clock)));
    if (getState().clock.today !== previousDate) await dispatch(loadStartupMonths());
  };
}
