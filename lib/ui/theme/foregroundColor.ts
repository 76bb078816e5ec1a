import type { Colors, Tone } from "./colors";

export type ForegroundColor = "primary" | "secondary" | "onAccent" | Tone;

export function getForegroundColor(colors: Colors, name: ForegroundColor): string {
  if (name === "primary") return colors.text;
  if (name === "secondary") return colors.secondaryText;
  if (name === "onAccent") return colors.onAccent;
  return colors.tones[name].text;
}
