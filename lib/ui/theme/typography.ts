import { Inter_400Regular } from "@expo-google-fonts/inter/400Regular";
import { Inter_600SemiBold } from "@expo-google-fonts/inter/600SemiBold";
import { Inter_700Bold } from "@expo-google-fonts/inter/700Bold";

export const FONT_SOURCES = { Inter_400Regular, Inter_600SemiBold, Inter_700Bold };

export const FONTS = {
  regular: "Inter_400Regular",
  semibold: "Inter_600SemiBold",
  bold: "Inter_700Bold",
} as const;

export const TYPOGRAPHY = {
  metric: { fontFamily: FONTS.bold, fontSize: 34, lineHeight: 38, letterSpacing: -0.6 },
  title: { fontFamily: FONTS.bold, fontSize: 28, lineHeight: 34, letterSpacing: -0.5 },
  value: { fontFamily: FONTS.bold, fontSize: 20, lineHeight: 26, letterSpacing: -0.2 },
  heading: { fontFamily: FONTS.semibold, fontSize: 17, lineHeight: 22, letterSpacing: -0.2 },
  bodyStrong: { fontFamily: FONTS.semibold, fontSize: 15, lineHeight: 21 },
  body: { fontFamily: FONTS.regular, fontSize: 15, lineHeight: 21 },
  captionStrong: { fontFamily: FONTS.semibold, fontSize: 13, lineHeight: 18 },
  caption: { fontFamily: FONTS.regular, fontSize: 13, lineHeight: 18 },
  labelStrong: { fontFamily: FONTS.semibold, fontSize: 11, lineHeight: 15 },
  label: { fontFamily: FONTS.regular, fontSize: 11, lineHeight: 15 },
} as const;

export type TextVariant = keyof typeof TYPOGRAPHY;
