import type { ReactElement } from 'react';
import type { StyleProp, ViewStyle } from 'react-native';

import { applyOpacity } from '../theme/themes';
import { MIN_TOUCH_SIZE, radius, spacing } from '../theme/tokens';
import { createThemedStyles } from '../theme/useAppTheme';

import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';
import { Touchable } from './Touchable';

const MAX_CHIP_WIDTH = 220;

interface ChipProps {
  label: string;
  icon?: IconName;
  isSelected: boolean;
  onPress: () => void;
  style?: StyleProp<ViewStyle>;
}

/** One choice of a group. */
export function Chip({ label, icon, isSelected, onPress, style }: ChipProps): ReactElement {
  const styles = useStyles();
  const color = isSelected ? 'primary' : 'text';
  return (
    <Touchable
      role="radio"
      aria-checked={isSelected}
      label={label}
      onPress={onPress}
      style={[styles.chip, isSelected && styles.selected, style]}
    >
      {icon && <Icon name={icon} color={color} size={18} />}
      <AppText variant="control" color={color} numberOfLines={1} style={styles.label}>
        {label}
      </AppText>
    </Touchable>
  );
}

const useStyles = createThemedStyles(({ colors, isDark }) => ({
  chip: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    minHeight: MIN_TOUCH_SIZE,
    maxWidth: MAX_CHIP_WIDTH,
    paddingHorizontal: spacing.lg,
    borderRadius: radius.round,
    borderWidth: 1,
    borderColor: colors.outline,
    backgroundColor: colors.surface,
  },
  // A tint would lower the label's contrast below 4.5 on a light background.
  selected: { borderColor: colors.primary, backgroundColor: isDark ? applyOpacity(colors.primary) : colors.surface },
  label: { flexShrink: 1 },
}));
