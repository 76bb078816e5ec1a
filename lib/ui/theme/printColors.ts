/** The palette of the PDF. Its shades stay distinct on a black-and-white printer. */
export const PRINT_COLORS = {
  paper: "#FFFFFF",
  text: "#12161D",
  secondaryText: "#4A5463",
  accent: "#2F4CC4",
  accentLight: "#A9B7EA",
  critical: "#A31D27",
  rule: "#D5DBE5",
  axis: "#8A94A4",
  fill: "#E4E9F1",
  /** From remission to severe, each darker than the last. */
  bands: ["#FFFFFF", "#F4F6FA", "#E6EAF2", "#D5DBE7"],
} as const;
