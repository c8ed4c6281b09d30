import type { ReactElement } from 'react';
import { Text, type TextProps, type TextStyle } from 'react-native';

import { fonts } from '../theme/fonts';
import type { AppTheme, ColorName } from '../theme/themes';
import { createThemedStyles, useAppTheme } from '../theme/useAppTheme';

/** Beyond this system font scale, two-line rows and tiles no longer fit a phone's width. */
export const MAX_FONT_SCALE = 1.6;

export const NUMBER_SIZES = { numberHero: 60, numberLarge: 26, numberMedium: 21, numberSmall: 16 } as const;

type TextVariant = keyof ReturnType<typeof useStyles>;

interface AppTextProps extends TextProps {
  variant?: TextVariant;
  color?: ColorName;
}

export function AppText({ variant = 'body', color = 'text', style, ...textProps }: AppTextProps): ReactElement {
  const { colors } = useAppTheme();
  const styles = useStyles();
  return (
    <Text
      maxFontSizeMultiplier={MAX_FONT_SCALE}
      {...textProps}
      style={[styles[variant], { color: colors[color] }, style]}
    />
  );
}

export function getNumberStyle(theme: AppTheme, size: number): TextStyle {
  return {
    fontFamily: theme.numberFont,
    fontSize: size * theme.numberScale,
    lineHeight: Math.round(size * 1.2),
    fontVariant: ['tabular-nums', 'lining-nums'],
    includeFontPadding: false,
  };
}

const useStyles = createThemedStyles((theme) => ({
  title: { fontFamily: fonts.bold, fontSize: 28, lineHeight: 34, letterSpacing: -0.5 },
  heading: { fontFamily: fonts.semiBold, fontSize: 18, lineHeight: 24 },
  body: { fontFamily: fonts.regular, fontSize: 15, lineHeight: 22 },
  bodyStrong: { fontFamily: fonts.semiBold, fontSize: 15, lineHeight: 20 },
  control: { fontFamily: fonts.semiBold, fontSize: 14, lineHeight: 18 },
  label: { fontFamily: fonts.medium, fontSize: 12, lineHeight: 16 },
  labelStrong: { fontFamily: fonts.semiBold, fontSize: 12, lineHeight: 16 },
  numberHero: getNumberStyle(theme, NUMBER_SIZES.numberHero),
  numberLarge: getNumberStyle(theme, NUMBER_SIZES.numberLarge),
  numberMedium: getNumberStyle(theme, NUMBER_SIZES.numberMedium),
  numberSmall: getNumberStyle(theme, NUMBER_SIZES.numberSmall),
}));
