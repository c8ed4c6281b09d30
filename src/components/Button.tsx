import type { ReactElement } from 'react';
import { ActivityIndicator, type StyleProp, type ViewStyle } from 'react-native';

import type { ColorName } from '../theme/themes';
import { MIN_TOUCH_SIZE, radius, spacing } from '../theme/tokens';
import { createThemedStyles, useAppTheme } from '../theme/useAppTheme';

import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';
import { Touchable } from './Touchable';

const LABEL_COLORS = {
  primary: 'onPrimary',
  danger: 'onPrimary',
  secondary: 'text',
  outline: 'primary',
  dangerOutline: 'error',
  text: 'secondaryText',
} as const satisfies Record<string, ColorName>;

interface ButtonProps {
  label: string;
  onPress: () => void;
  variant?: keyof typeof LABEL_COLORS;
  icon?: IconName;
  disabled?: boolean;
  /** Shows a spinner and ignores presses. */
  isBusy?: boolean;
  style?: StyleProp<ViewStyle>;
}

export function Button({
  label,
  onPress,
  variant = 'primary',
  icon,
  disabled,
  isBusy,
  style,
}: ButtonProps): ReactElement {
  const { colors } = useAppTheme();
  const styles = useStyles();
  const color = LABEL_COLORS[variant];
  return (
    <Touchable
      label={label}
      onPress={onPress}
      disabled={disabled || isBusy}
      aria-busy={isBusy}
      style={[styles.button, styles[variant], style]}
    >
      {isBusy ? <ActivityIndicator color={colors[color]} /> : icon && <Icon name={icon} color={color} />}
      <AppText variant="bodyStrong" color={color} style={styles.label}>
        {label}
      </AppText>
    </Touchable>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    minWidth: 2 * MIN_TOUCH_SIZE,
    minHeight: MIN_TOUCH_SIZE + spacing.xs,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.sm,
    borderRadius: radius.button,
    borderWidth: 1,
    borderColor: 'transparent',
  },
  label: { flexShrink: 1, textAlign: 'center' },
  primary: { backgroundColor: colors.primary },
  danger: { backgroundColor: colors.error },
  secondary: { backgroundColor: colors.surfaceVariant },
  outline: { borderColor: colors.outline },
  dangerOutline: { borderColor: colors.outline },
  text: {},
}));
