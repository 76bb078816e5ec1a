import { useEffect, useState } from "react";

import type { Reminder } from "@/lib/contracts/reminder";
import type { AppThunk } from "@/lib/data/store";
import { useAppDispatch, useDocument, useNow } from "@/lib/features/shell/storeHooks";
import { useServices } from "@/lib/features/shell/useServices";
import { compareChronologically } from "@/lib/time/localDate";

import { reconcileReminders } from "./reconcileReminders";

const UPCOMING_COUNT = 3;

export type UpcomingReminders =
  { status: "loading" | "failed" } | { status: "ready"; reminders: Reminder[] };

function readUpcomingReminders(): AppThunk<Promise<Reminder[]>> {
  return async (dispatch, _getState, { notifications }) => {
    await dispatch(reconcileReminders());
    return (await notifications.listScheduled())
      .filter(({ target }) => target.kind !== "test")
      .sort((first, second) => compareChronologically(first.triggerAt, second.triggerAt))
      .slice(0, UPCOMING_COUNT);
  };
}

/** The next reminders as Android holds them, so that the screen shows what will really arrive. */
export function useUpcomingReminders(): UpcomingReminders {
  const dispatch = useAppDispatch();
  const { crashReporter } = useServices();
  const settings = useDocument("reminderSettings");
  const medications = useDocument("medications");
  const now = useNow();
  const [upcoming, setUpcoming] = useState<UpcomingReminders>({ status: "loading" });

  useEffect(() => {
    let isCurrent = true;
    dispatch(readUpcomingReminders()).then(
      (reminders) => isCurrent && setUpcoming({ status: "ready", reminders }),
      (error: unknown) => {
        crashReporter.reportError(error);
        if (isCurrent) setUpcoming({ status: "failed" });
      },
    );
    return () => {
      isCurrent = false;
    };
  }, [dispatch, crashReporter, settings, medications, now]);

  return upcoming;
}
