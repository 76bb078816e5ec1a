export type ColorScheme = "dark" | "light";

/** A status color. Screens always pair it with a word or an icon. */
export type Tone = "neutral" | "accent" | "positive" | "caution" | "critical" | "biologic";

type ToneColors = {
  /** Text and icons, on `tint` or on any surface. */
  text: string;
  /** Bars, lines and other solid shapes. */
  fill: string;
  /** The background of a pill, an icon tile or a notice. */
  tint: string;
};

export type Colors = {
  scheme: ColorScheme;
  background: string;
  surface: string;
  control: string;
  tabBar: string;
  tabSelected: string;
  border: string;
  /** The outline of an unselected control. */
  outline: string;
  heroGradientStart: string;
  text: string;
  secondaryText: string;
  accentFill: string;
  onAccent: string;
  scrim: string;
  floatingShadow: string;
  tones: Record<Tone, ToneColors>;
};

const DARK_COLORS: Colors = {
  scheme: "dark",
  background: "#0B0E13",
  surface: "#161B23",
  control: "#222A35",
  tabBar: "#252D39",
  tabSelected: "#39414D",
  border: "rgba(255,255,255,0.08)",
  outline: "#7C8696",
  heroGradientStart: "#16204A",
  text: "#F5F7FA",
  secondaryText: "#A9B2C0",
  accentFill: "#4262E0",
  onAccent: "#FFFFFF",
  scrim: "rgba(0,0,0,0.62)",
  floatingShadow: "0 6px 20px rgba(0,0,0,0.45)",
  tones: {
    neutral: { text: "#A9B2C0", fill: "#7C8696", tint: "#2A323E" },
    accent: { text: "#8FAEFF", fill: "#8FAEFF", tint: "#273046" },
    positive: { text: "#5BD6A0", fill: "#5BD6A0", tint: "#203735" },
    caution: { text: "#F5C451", fill: "#F5C451", tint: "#37342A" },
    critical: { text: "#FF8A8F", fill: "#FF8A8F", tint: "#392B33" },
    biologic: { text: "#B79CFF", fill: "#B79CFF", tint: "#2E2E44" },
  },
};

const LIGHT_COLORS: Colors = {
  scheme: "light",
  background: "#F1F4F9",
  surface: "#FFFFFF",
  control: "#E9EEF6",
  tabBar: "#FFFFFF",
  tabSelected: "#E6EAF1",
  border: "rgba(20,30,50,0.09)",
  outline: "#747E8F",
  heroGradientStart: "#E2E9FF",
  text: "#12161D",
  secondaryText: "#515B6B",
  accentFill: "#3554D1",
  onAccent: "#FFFFFF",
  scrim: "rgba(18,22,29,0.45)",
  floatingShadow: "0 6px 20px rgba(20,30,50,0.16)",
  tones: {
    neutral: { text: "#515B6B", fill: "#747E8F", tint: "#E4E9F1" },
    accent: { text: "#2F4CC4", fill: "#3554D1", tint: "#E1E6F8" },
    positive: { text: "#0F6E46", fill: "#0F6E46", tint: "#DAEDE4" },
    caution: { text: "#805300", fill: "#F0A81C", tint: "#FCEFD4" },
    critical: { text: "#B52530", fill: "#B52530", tint: "#F9E4E5" },
    biologic: { text: "#6340C0", fill: "#6340C0", tint: "#E9E4F7" },
  },
};

export const COLORS: Record<ColorScheme, Colors> = { dark: DARK_COLORS, light: LIGHT_COLORS };
