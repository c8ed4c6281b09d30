export const spacing = { xs: 4, sm: 8, md: 12, lg: 16, xl: 24 } as const;

export const radius = { small: 10, button: 14, card: 16, round: 999 } as const;

export const MIN_TOUCH_SIZE = 48;

/** Lists and forms stop growing at this width, on tablets and in landscape. */
export const MAX_CONTENT_WIDTH = 640;

/** How far the Start button rises above the tab bar. Content that scrolls behind it needs this much extra padding. */
export const TAB_BUTTON_OVERHANG = 24;

export const PRESSED_OPACITY = 0.65;
export const DISABLED_OPACITY = 0.4;
