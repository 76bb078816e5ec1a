import { AccessibilityInfo, Appearance } from "react-native";

import { createAndroidSystemUi } from "../createAndroidSystemUi";

test.each([
  ["dark", "dark"],
  ["light", "light"],
  ["system", "unspecified"],
] as const)("the %s theme sets the %s color scheme", (theme, expectedScheme) => {
  const setColorScheme = jest.spyOn(Appearance, "setColorScheme");
  createAndroidSystemUi().setTheme(theme);
  expect(setColorScheme).toHaveBeenLastCalledWith(expectedScheme);
});

test.each([
  [30_000, 30_000],
  [0, 7000],
])("a recommended timeout of %d ms gives %d ms", async (recommendedMs, expectedMs) => {
  jest.spyOn(AccessibilityInfo, "getRecommendedTimeoutMillis").mockResolvedValue(recommendedMs);
  expect(await createAndroidSystemUi().getMessageTimeoutMs(7000)).toBe(expectedMs);
});
