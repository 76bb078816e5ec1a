import {
  AndroidConfig,
  CodeGenerator,
  withAndroidColors,
  withAndroidColorsNight,
  withAndroidStyles,
  withMainActivity,
  type ConfigPlugin,
} from "expo/config-plugins";

import { COLORS } from "../lib/ui/theme/colors";

const ACCENT_NAME = "colorAccent";

/** Below Android 10, React Native gives the bar a fixed color, which its buttons must keep to. */
const NAVIGATION_BAR_OVERRIDE = `  override fun onConfigurationChanged(newConfig: android.content.res.Configuration) {
    super.onConfigurationChanged(newConfig)
    if (android.os.Build.VERSION.SDK_INT < android.os.Build.VERSION_CODES.Q) return
    val nightMode = newConfig.uiMode and android.content.res.Configuration.UI_MODE_NIGHT_MASK
    val controller = androidx.core.view.WindowCompat.getInsetsController(window, window.decorView)
    controller.isAppearanceLightNavigationBars =
      nightMode != android.content.res.Configuration.UI_MODE_NIGHT_YES
  }
`;

/** Dialog buttons, pickers and text selection handles are otherwise AppCompat's teal. */
const withAccentColor: ConfigPlugin = (config) => {
  const colorMods = [
    [withAndroidColors, COLORS.light],
    [withAndroidColorsNight, COLORS.dark],
  ] as const;
  for (const [withColors, colors] of colorMods) {
    config = withColors(config, (modConfig) => {
      modConfig.modResults = AndroidConfig.Colors.assignColorValue(modConfig.modResults, {
        name: ACCENT_NAME,
        value: colors.tones.accent.text,
      });
      return modConfig;
    });
  }
  return withAndroidStyles(config, (modConfig) => {
    modConfig.modResults = AndroidConfig.Styles.assignStylesValue(modConfig.modResults, {
      add: true,
      parent: AndroidConfig.Styles.getAppThemeGroup(),
      name: ACCENT_NAME,
      value: `@color/${ACCENT_NAME}`,
    });
    return modConfig;
  });
};

/** React Native themes the navigation bar once, before the app has read its appearance setting. */
const withNavigationBarTheme: ConfigPlugin = (config) =>
  withMainActivity(config, (modConfig) => {
    modConfig.modResults.contents = CodeGenerator.mergeContents({
      src: modConfig.modResults.contents,
      newSrc: NAVIGATION_BAR_OVERRIDE,
      tag: "navigation-bar-theme",
      anchor: /^class MainActivity .*\{$/,
      offset: 1,
      comment: "  //",
    }).contents;
    return modConfig;
  });

/** Matches what Android draws for the app to the app's own theme. */
export const withSystemTheme: ConfigPlugin = (config) =>
  withNavigationBarTheme(withAccentColor(config));
