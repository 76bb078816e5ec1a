import { DateTimePickerAndroid } from "@react-native-community/datetimepicker";
import { getCalendars } from "expo-localization";
import { Alert } from "react-native";

import type { Dialogs } from "@/lib/ports/Dialogs";
import type { LocalDate } from "@/lib/time/localDate";
import { toLocalDateTime, type LocalDateTime } from "@/lib/time/zonedTime";

/**
 * The pickers exchange instants. Both sides read them in UTC, which has no daylight saving and does
 * not depend on the zone that Hermes cached at startup.
 */
const PICKER_TIME_ZONE = "UTC";

type PickerOptions = Parameters<typeof DateTimePickerAndroid.open>[0];

function toPickerDate(date: LocalDate, time = "12:00"): Date {
  return new Date(`${date}T${time}:00Z`);
}

function openPicker(options: PickerOptions): Promise<LocalDateTime | null> {
  return new Promise((resolve, reject) => {
    DateTimePickerAndroid.open({
      ...options,
      timeZoneName: PICKER_TIME_ZONE,
      onValueChange: (_event, date) => resolve(toLocalDateTime(date.getTime(), PICKER_TIME_ZONE)),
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
      const picked = await openPicker({
        mode: "date",
        value: toPickerDate(value),
        ...(minDate && { minimumDate: toPickerDate(minDate) }),
        ...(maxDate && { maximumDate: toPickerDate(maxDate) }),
      });
      return picked?.date ?? null;
    },

    async pickTime(value) {
      const picked = await openPicker({
        mode: "time",
        value: toPickerDate("2000-01-01", value),
        is24Hour: getCalendars()[0].uses24hourClock ?? true,
      });
      return picked?.time ?? null;
    },
  };
}
