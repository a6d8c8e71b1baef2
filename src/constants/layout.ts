export const SCREEN_PADDING = 20;
export const CARD_PADDING = 16;
export const GAP = 12;
export const BUTTON_HEIGHT = 54;
export const MIN_TOUCH_TARGET = 44;
export const RADIUS = { input: 16, card: 24, statusCard: 28, sheet: 32, pill: 999 } as const;
