import { MIN_TOUCH_SIZE, radius, spacing } from '../../theme/tokens';
import { createThemedStyles } from '../../theme/useAppTheme';

export const usePillStyles = createThemedStyles(({ colors }) => ({
  pill: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    minHeight: MIN_TOUCH_SIZE,
    paddingHorizontal: spacing.md,
    borderRadius: radius.round,
    borderWidth: 1,
    borderColor: colors.outline,
    backgroundColor: colors.surface,
  },
  shrinkable: { flexShrink: 1 },
}));
