import { getCalendars } from "expo-localization";

import { toLocalDate } from "@/lib/time/zonedTime";

import { createSystemClock } from "../createSystemClock";

jest.mock("expo-localization", () => ({ getCalendars: jest.fn() }));

function setDeviceTimeZone(timeZone: string) {
  (getCalendars as jest.Mock).mockReturnValue([{ timeZone }]);
}

test("the time zone follows the phone without a restart", () => {
  const clock = createSystemClock();
  setDeviceTimeZone("America/New_York");
  expect(clock.getTimeZone()).toBe("America/New_York");
  setDeviceTimeZone("Europe/Berlin");
  expect(clock.getTimeZone()).toBe("Europe/Berlin");
});

test("a Java zone id that Intl rejects still gives a usable time zone", () => {
  setDeviceTimeZone("GMT+01:00");
  const timeZone = createSystemClock().getTimeZone();
  expect(() => toLocalDate(0, timeZone)).not.toThrow();
});
