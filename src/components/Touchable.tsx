import type { ReactElement } from 'react';
import { Pressable, StyleSheet, type PressableProps, type StyleProp, type ViewStyle } from 'react-native';

import { DISABLED_OPACITY, PRESSED_OPACITY } from '../theme/tokens';

interface TouchableProps extends Omit<PressableProps, 'style'> {
  /** Read by screen readers. */
  label: string;
  style?: StyleProp<ViewStyle>;
}

/** The base of every control: it has a role and a label, and dims while pressed or disabled. */
export function Touchable({
  label,
  role = 'button',
  disabled,
  style,
  ...pressableProps
}: TouchableProps): ReactElement {
  return (
    <Pressable
      {...pressableProps}
      role={role}
      aria-label={label}
      disabled={disabled}
      style={({ pressed }) => [style, pressed && styles.pressed, disabled && styles.disabled]}
    />
  );
}

const styles = StyleSheet.create({
  pressed: { opacity: PRESSED_OPACITY },
  disabled: { opacity: DISABLED_OPACITY },
});
