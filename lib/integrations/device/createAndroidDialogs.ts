import { DateTimePickerAndroid } from "@react-native-community/datetimepicker";
import { getCalendars } from "expo-localization";
import { Alert } from "react-native";

import type { Dialogs } from "@/lib/ports/Dialogs";
import type { LocalDate } from "@/lib/time/localDate";
import { toEpochMs, toLocalDateTime, type LocalDateTime } from "@/lib/time/zonedTime";

import { readDeviceTimeZone } from "./createSystemClock";

type PickerOptions = Parameters<typeof DateTimePickerAndroid.open>[0];

/** The pickers exchange instants. Both sides read them in `timeZone`, not in Hermes's cached zone. */
function openPicker(options: PickerOptions, timeZone: string): Promise<LocalDateTime | null> {
  return new Promise((resolve, reject) => {
    DateTimePickerAndroid.open({
      ...options,
      timeZoneName: timeZone,
      onValueChange: (_event, date) => resolve(toLocalDateTime(date.getTime(), timeZone)),
      onDismiss: () => resolve(null),
      onError: reject,
    });
  });
}

export function createAndroidDialogs(): Dialogs {
  return {
    chooseAction: ({ title, message, cancelLabel, actions }) =>
      new Promise((resolve) => {
        const buttons = actions.map(({ id, label }) => ({
          text: label,
          onPress: () => resolve(id),
        }));
        const cancel = (): void => resolve(null);
        Alert.alert(title, message, [{ text: cancelLabel, onPress: cancel }, ...buttons], {
          cancelable: true,
          onDismiss: cancel,
        });
      }),

    async pickDate({ value, minDate, maxDate }) {
      // Android's calendar reads its limits in the device's zone, whatever zone is passed.
      const timeZone = readDeviceTimeZone();
      const toNoon = (date: LocalDate): Date =>
        new Date(toEpochMs({ date, time: "12:00" }, timeZone));
      const picked = await openPicker(
        {
          mode: "date",
          value: toNoon(value),
          ...(minDate && { minimumDate: toNoon(minDate) }),
          ...(maxDate && { maximumDate: toNoon(maxDate) }),
        },
        timeZone,
      );
      return picked?.date ?? null;
    },

    async pickTime(value) {
      // In UTC, daylight saving skips no time.
      const picked = await openPicker(
        {
          mode: "time",
          value: new Date(`2000-01-01T${value}:00Z`),
          is24Hour: getCalendars()[0].uses24hourClock ?? true,
        },
        "UTC",
      );
      return picked?.time ?? null;
    },
  };
}
