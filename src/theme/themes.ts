import type { ThemeName } from '../constants/themes';

import { fonts } from './fonts';

export interface ThemeColors {
  background: string;
  surface: string;
  surfaceVariant: string;
  outline: string;
  text: string;
  secondaryText: string;
  /** Speed, and the main action. */
  primary: string;
  /** Text on `primary` and on `error`. */
  onPrimary: string;
  /** Engine and RPM. */
  secondary: string;
  /** Consumption. */
  tertiary: string;
  success: string;
  warning: string;
  error: string;
}

export type ColorName = keyof ThemeColors;

export interface AppTheme {
  name: ThemeName;
  isDark: boolean;
  colors: ThemeColors;
  /** From top to bottom. */
  backgroundGradient: readonly [string, string, ...string[]];
  numberFont: string;
  /** Multiplies the size of numbers, so that a wider `numberFont` takes the same room. */
  numberScale: number;
}

export const THEMES: Record<ThemeName, AppTheme> = {
  dark: {
    name: 'dark',
    isDark: true,
    backgroundGradient: ['#0B1220', '#0B1220'],
    numberFont: fonts.number,
    numberScale: 1,
    colors: {
      background: '#0B1220',
      surface: '#151F35',
      surfaceVariant: '#1D2A47',
      outline: '#26355A',
      text: '#EDF1F7',
      secondaryText: '#94A3B8',
      primary: '#FF8A3D',
      onPrimary: '#1A0E04',
      secondary: '#34D5C4',
      tertiary: '#A78BFA',
      success: '#34D399',
      warning: '#FBBF24',
      error: '#FF6B6B',
    },
  },
  light: {
    name: 'light',
    isDark: false,
    backgroundGradient: ['#F3F1EC', '#F3F1EC'],
    numberFont: fonts.number,
    numberScale: 1,
    colors: {
      background: '#F3F1EC',
      surface: '#FFFFFF',
      surfaceVariant: '#EAE6DD',
      outline: '#DAD5C9',
      text: '#1C1A16',
      secondaryText: '#635D51',
      primary: '#B74D16',
      onPrimary: '#FFFFFF',
      secondary: '#0B776C',
      tertiary: '#6D4AD1',
      success: '#17754C',
      warning: '#A14A07',
      error: '#C81E1E',
    },
  },
  neon: {
    name: 'neon',
    isDark: true,
    backgroundGradient: ['#1B0A3F', '#07051A', '#021A2B'],
    numberFont: fonts.number,
    numberScale: 1,
    colors: {
      background: '#07051A',
      surface: '#150F33',
      surfaceVariant: '#221850',
      outline: '#35287A',
      text: '#F2F0FF',
      secondaryText: '#A79FD6',
      primary: '#22E4FF',
      onPrimary: '#02141A',
      secondary: '#FF5CD6',
      tertiary: '#C6FF4D',
      success: '#5CFFB0',
      warning: '#FFD54D',
      error: '#FF5C7A',
    },
  },
  classic: {
    name: 'classic',
    isDark: true,
    backgroundGradient: ['#3A2A1A', '#1A130C'],
    numberFont: fonts.classicNumber,
    numberScale: 0.86,
    colors: {
      background: '#1A130C',
      surface: '#2E2317',
      surfaceVariant: '#3D2F1F',
      outline: '#574327',
      text: '#F3E7C9',
      secondaryText: '#BFAC86',
      primary: '#D4AC62',
      onPrimary: '#241A0C',
      secondary: '#8FC7AE',
      tertiary: '#E39A78',
      success: '#9BD18B',
      warning: '#F0C05A',
      error: '#F58070',
    },
  },
};

export const CLASSIC_DIAL_COLORS = {
  face: '#F3E7C9',
  ink: '#2A2016',
  faintInk: '#5E4A2B',
  bezel: '#B08D4F',
  needle: '#B3261E',
} as const;
export const HUD_COLORS = { background: '#000000', foreground: '#5CFFB0', overLimit: '#FF5C5C' } as const;
export const SPEED_SIGN_COLORS = { ring: '#D92D20', face: '#FFFFFF', text: '#111111', unit: '#555555' } as const;

const TINT_OPACITY = 0.16;

/** Returns the "#RRGGBB" `color` with an alpha channel. The default is the tint behind icons and selected chips. */
export function applyOpacity(color: string, opacity = TINT_OPACITY): string {
  return (
    color +
    Math.round(opacity * 255)
      .toString(16)
      .padStart(2, '0')
  );
}
