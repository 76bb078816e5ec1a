export const SCREEN_INSET = 16;
export const CARD_PADDING = 16;
export const GAP = 12;
export const MIN_TARGET_SIZE = 48;
export const TAB_BAR_HEIGHT = 64;
export const PRESSED_OPACITY = 0.7;

export const RADII = { card: 20, control: 14, tabBar: 26, pill: 999 } as const;
