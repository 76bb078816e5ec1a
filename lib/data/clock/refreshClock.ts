import { loadStartupMonths } from "../storage/loadStorage";
import type { AppThunk } from "../store";
import { clockRead, readClock } from "./clockSlice";

/** Updates the time, date and time zone in Redux, and loads the months that a new date needs. */
export function refreshClock(): AppThunk<Promise<void>> {
  return async (dispatch, getState, { clock }) => {
    const previousDate = getState().clock.today;
    dispatch(clockRead(readClock(clock)));
    const {
      storage,
      clock: { today },
    } = getState();
    if (today !== previousDate && storage.status === "ready") await dispatch(loadStartupMonths());
  };
}
