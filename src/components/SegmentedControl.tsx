import type { ReactElement } from 'react';
import { View, type StyleProp, type ViewStyle } from 'react-native';

import { MIN_TOUCH_SIZE, radius, spacing } from '../theme/tokens';
import { createThemedStyles } from '../theme/useAppTheme';

import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';
import { Touchable } from './Touchable';

interface Segment<Value> {
  value: Value;
  label: string;
  icon?: IconName;
  disabled?: boolean;
}

interface SegmentedControlProps<Value> {
  /** Names the group for screen readers. */
  label: string;
  segments: Segment<Value>[];
  value: Value;
  onValueChange: (value: Value) => void;
  style?: StyleProp<ViewStyle>;
}

export function SegmentedControl<Value>({
  label,
  segments,
  value,
  onValueChange,
  style,
}: SegmentedControlProps<Value>): ReactElement {
  const styles = useStyles();
  return (
    <View role="radiogroup" aria-label={label} style={[styles.group, style]}>
      {segments.map((segment) => {
        const isSelected = segment.value === value;
        const color = isSelected ? 'onPrimary' : 'secondaryText';
        return (
          <Touchable
            key={segment.label}
            role="radio"
            aria-checked={isSelected}
            label={segment.label}
            disabled={segment.disabled}
            onPress={() => onValueChange(segment.value)}
            style={styles.segment}
          >
            <View style={[styles.face, isSelected && styles.selectedFace]}>
              {segment.icon && <Icon name={segment.icon} color={color} size={18} />}
              <AppText variant="control" color={color} style={styles.label}>
                {segment.label}
              </AppText>
            </View>
          </Touchable>
        );
      })}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  group: {
    flexDirection: 'row',
    paddingHorizontal: spacing.xs,
    borderRadius: radius.button,
    borderWidth: 1,
    borderColor: colors.outline,
    backgroundColor: colors.surface,
  },
  segment: { flex: 1, minHeight: MIN_TOUCH_SIZE, paddingVertical: spacing.xs },
  face: {
    flexGrow: 1,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.xs,
    borderRadius: radius.small,
  },
  selectedFace: { backgroundColor: colors.primary },
  label: { flexShrink: 1, textAlign: 'center' },
}));
