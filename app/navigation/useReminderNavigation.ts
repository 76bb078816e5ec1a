import { useEffect } from "react";

import type { ReminderTarget } from "@/lib/contracts/reminder";
import { refreshClock } from "@/lib/data/clock/refreshClock";
import { useAppDispatch } from "@/lib/features/shell/storeHooks";
import { useServices } from "@/lib/features/shell/useServices";

import { useStackNavigation } from "./Stack";

type Navigation = ReturnType<typeof useStackNavigation>;

function openTarget(navigation: Navigation, target: ReminderTarget): void {
  switch (target.kind) {
    case "dose": {
      const [medicationId, ...otherIds] = target.medicationIds;
      const isSingleDose = medicationId !== undefined && otherIds.length === 0;
      const params = { date: target.date, ...(isSingleDose && { medicationId }) };
      return navigation.navigate("DoseDay", params);
    }
    case "saveFailure":
      return navigation.navigate("DoseDay", { date: target.date });
    case "appointment":
      return navigation.navigate("AppointmentDetail", { appointmentId: target.appointmentId });
    case "checkIn":
      // Watch mode is a check-in already, and closing it would discard the answers it was given.
      if (navigation.getState().routes.at(-1)?.name === "WatchCheckIn") return;
      return navigation.popTo("Tabs", { screen: "CheckIn" });
    case "windowEnd":
      return navigation.popTo("Tabs", { screen: "Meds" });
    case "test":
      return navigation.navigate("ReminderSettings");
  }
}

/** Opens the screen that a tapped reminder points to. */
export function useReminderNavigation(): void {
  const navigation = useStackNavigation();
  const dispatch = useAppDispatch();
  const { notifications } = useServices();
  useEffect(
    () =>
      notifications.addOpenListener((target) => {
        // Android delivers the tap before the foreground event, so `today` may be out of date.
        void dispatch(refreshClock());
        openTarget(navigation, target);
      }),
    [dispatch, notifications, navigation],
  );
}
