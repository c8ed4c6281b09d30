export const THEME_NAMES = ['dark', 'light', 'neon', 'classic'] as const;
export type ThemeName = (typeof THEME_NAMES)[number];
