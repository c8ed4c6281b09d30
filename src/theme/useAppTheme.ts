import { createContext, useContext } from 'react';
import { StyleSheet } from 'react-native';

import type { ThemeName } from '../constants/themes';

import { THEMES, type AppTheme } from './themes';

export const AppThemeContext = createContext(THEMES.dark);

export function useAppTheme(): AppTheme {
  return useContext(AppThemeContext);
}

/** Returns a hook that gives the style sheet for the current theme. Each theme's sheet is built once. */
export function createThemedStyles<Styles extends StyleSheet.NamedStyles<Styles>>(
  createStyles: (theme: AppTheme) => Styles,
): () => Styles {
  const sheets: Partial<Record<ThemeName, Styles>> = {};
  const getSheet = (theme: AppTheme): Styles => (sheets[theme.name] ??= StyleSheet.create(createStyles(theme)));
  return function useStyles(): Styles {
    return getSheet(useAppTheme());
  };
}
