import { DateTimePickerAndroid } from "@react-native-community/datetimepicker";
import { getCalendars } from "expo-localization";
import { Alert } from "react-native";

import { toEpochMs, toLocalDateTime, type LocalDateTime } from "@/lib/time/zonedTime";

import { createAndroidDialogs } from "../createAndroidDialogs";

jest.mock("@react-native-community/datetimepicker", () => ({
  DateTimePickerAndroid: { open: jest.fn() },
}));
jest.mock("expo-localization", () => ({ getCalendars: jest.fn() }));

const TIME_ZONES = ["America/New_York", "Europe/Berlin", "Pacific/Kiritimati"];

function setDeviceTimeZone(timeZone: string) {
  (getCalendars as jest.Mock).mockReturnValue([{ timeZone, uses24hourClock: false }]);
}

function getPickerOptions() {
  return (DateTimePickerAndroid.open as jest.Mock).mock.lastCall[0];
}

/** What the open picker shows. Like the native code, it reads `value` in `timeZoneName`. */
function readPicker() {
  const { value, timeZoneName } = getPickerOptions();
  return toLocalDateTime(value.getTime(), timeZoneName);
}

function confirmPicker(selection: Partial<LocalDateTime>) {
  const { timeZoneName, onValueChange } = getPickerOptions();
  onValueChange({}, new Date(toEpochMs({ ...readPicker(), ...selection }, timeZoneName)));
}

describe.each(TIME_ZONES)("on a phone in %s", (timeZone) => {
  beforeEach(() => setDeviceTimeZone(timeZone));

  test("the date picker opens on the given date and returns the selected one", async () => {
    const result = createAndroidDialogs().pickDate({ value: "2027-01-10" });
    expect(readPicker().date).toBe("2027-01-10");
    confirmPicker({ date: "2027-03-28" });
    expect(await result).toBe("2027-03-28");
  });

  test("the time picker opens on the given time and returns the selected one", async () => {
    const result = createAndroidDialogs().pickTime("23:30");
    expect(readPicker().time).toBe("23:30");
    confirmPicker({ time: "02:30" });
    expect(await result).toBe("02:30");
  });

  test("the calendar starts on minDate and ends on maxDate", () => {
    const limits = { minDate: "2027-01-03", maxDate: "2027-01-10" };
    void createAndroidDialogs().pickDate({ value: "2027-01-10", ...limits });
    const { minimumDate, maximumDate, timeZoneName } = getPickerOptions();
    // The library extends a limit to a whole day of `timeZoneName`. Android reads it in its own zone.
    const readLimit = (limit: Date, time: string) => {
      const { date } = toLocalDateTime(limit.getTime(), timeZoneName);
      return toLocalDateTime(toEpochMs({ date, time }, timeZoneName), timeZone).date;
    };
    expect({
      minDate: readLimit(minimumDate, "00:00"),
      maxDate: readLimit(maximumDate, "23:59"),
    }).toEqual(limits);
  });
});

test("the time picker follows the phone's 12-hour clock", () => {
  setDeviceTimeZone("UTC");
  void createAndroidDialogs().pickTime("08:00");
  expect(getPickerOptions().is24Hour).toBe(false);
});

test("a dismissed picker resolves to null", async () => {
  setDeviceTimeZone("UTC");
  const result = createAndroidDialogs().pickDate({ value: "2027-01-10" });
  getPickerOptions().onDismiss();
  expect(await result).toBeNull();
});

describe("chooseAction", () => {
  function openDialog() {
    const alert = jest.spyOn(Alert, "alert").mockImplementation();
    const result = createAndroidDialogs().chooseAction({
      title: "Title",
      message: "Message",
      cancelLabel: "Cancel",
      actions: [
        { id: "stop", label: "Stop" },
        { id: "delete", label: "Delete" },
      ],
    });
    const [, , buttons, options] = alert.mock.lastCall ?? [];
    return { result, buttons, options };
  }

  test.each([
    ["Cancel", null],
    ["Stop", "stop"],
    ["Delete", "delete"],
  ])("the button %s resolves to %s", async (label, expectedId) => {
    const { result, buttons } = openDialog();
    buttons?.find(({ text }) => text === label)?.onPress?.();
    expect(await result).toBe(expectedId);
  });

  test("Back resolves to null", async () => {
    const { result, options } = openDialog();
    expect(options?.cancelable).toBe(true);
    options?.onDismiss?.();
    expect(await result).toBeNull();
  });
});
