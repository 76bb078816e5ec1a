import { getCalendars } from "expo-localization";

import { createExpoDeviceInfo } from "../createExpoDeviceInfo";

jest.mock("expo-localization", () => ({ getCalendars: jest.fn() }));

test.each([
  [1, 0],
  [2, 1],
  [null, 0],
])("firstWeekday=%s is weekday index %d", (firstWeekday, expectedIndex) => {
  jest
    .mocked(getCalendars)
    .mockReturnValue([{ calendar: null, timeZone: null, uses24hourClock: null, firstWeekday }]);
  expect(createExpoDeviceInfo().getFirstWeekdayIndex()).toBe(expectedIndex);
});
