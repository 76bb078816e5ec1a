/** The same in both themes, because the card is read by a stranger at arm's length. */
export const RESTROOM_CARD_COLORS = {
  gradientStart: "#3554D1",
  gradientEnd: "#1A2670",
  text: "#FFFFFF",
  secondaryText: "#DDE4FF",
  control: "rgba(255,255,255,0.14)",
  divider: "rgba(255,255,255,0.28)",
  walletButton: "#111111",
} as const;
