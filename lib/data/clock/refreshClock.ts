import { loadStartupMonths } from "../storage/loadStorage";
import type { AppThunk } from "../store";
import { clockRead, readClock } from "./clockSlice";

/** Updates the time, date and time zone in Redux, and loads the recent months that it lacks. */
export function refreshClock(): AppThunk<Promise<void>> {
  return async (dispatch, getState, { clock }) => {
    dispatch(clockRead(readClock(clock)));
    if (getState().storage.status === "ready") await dispatch(loadStartupMonths());
  };
}
