import { configureFonts, MD3DarkTheme, MD3LightTheme, type MD3Theme } from 'react-native-paper';

import { fonts } from './fonts';
import { applyOpacity, type AppTheme } from './themes';
import { DISABLED_OPACITY } from './tokens';

const BACKDROP_COLOR = applyOpacity('#000000', 0.6);

/** Sets every color role of Paper's theme, so that its default purple appears nowhere. */
export function createPaperTheme({ colors, isDark }: AppTheme): MD3Theme {
  const baseTheme = isDark ? MD3DarkTheme : MD3LightTheme;
  return {
    ...baseTheme,
    fonts: configureFonts({ config: { fontFamily: fonts.medium, fontWeight: 'normal', letterSpacing: 0 } }),
    colors: {
      primary: colors.primary,
      onPrimary: colors.onPrimary,
      primaryContainer: colors.surfaceVariant,
      onPrimaryContainer: colors.primary,
      secondary: colors.secondary,
      onSecondary: colors.onPrimary,
      secondaryContainer: colors.surfaceVariant,
      onSecondaryContainer: colors.text,
      tertiary: colors.tertiary,
      onTertiary: colors.onPrimary,
      tertiaryContainer: colors.surfaceVariant,
      onTertiaryContainer: colors.text,
      error: colors.error,
      onError: colors.onPrimary,
      errorContainer: applyOpacity(colors.error),
      onErrorContainer: colors.error,
      background: colors.background,
      onBackground: colors.text,
      surface: colors.surface,
      onSurface: colors.text,
      surfaceVariant: colors.surfaceVariant,
      onSurfaceVariant: colors.secondaryText,
      surfaceDisabled: applyOpacity(colors.text),
      onSurfaceDisabled: applyOpacity(colors.text, DISABLED_OPACITY),
      outline: colors.outline,
      outlineVariant: colors.outline,
      inverseSurface: colors.text,
      inverseOnSurface: colors.background,
      inversePrimary: colors.background,
      shadow: baseTheme.colors.shadow,
      scrim: baseTheme.colors.scrim,
      backdrop: BACKDROP_COLOR,
      elevation: {
        level0: 'transparent',
        level1: colors.surface,
        level2: isDark ? colors.surfaceVariant : colors.surface,
        level3: colors.surface,
        level4: colors.surface,
        level5: colors.surface,
      },
    },
  };
}
