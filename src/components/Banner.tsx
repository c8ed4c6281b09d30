import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { applyOpacity } from '../theme/themes';
import { MIN_TOUCH_SIZE, radius, spacing } from '../theme/tokens';
import { createThemedStyles, useAppTheme } from '../theme/useAppTheme';

import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';
import { IconButton } from './IconButton';
import { Touchable } from './Touchable';

export interface BannerProps {
  tone: 'secondary' | 'warning' | 'error';
  icon: IconName;
  title: string;
  message: string;
  action?: { label: string; onPress: () => void };
  onDismiss?: () => void;
}

export function Banner({ tone, icon, title, message, action, onDismiss }: BannerProps): ReactElement {
  const { t } = useTranslation();
  const { colors } = useAppTheme();
  const styles = useStyles();
  return (
    <View role="alert" aria-live="polite" style={[styles.banner, { borderColor: applyOpacity(colors[tone], 0.6) }]}>
      <Icon name={icon} color={tone} />
      <View style={styles.text}>
        <AppText variant="bodyStrong">{title}</AppText>
        <AppText variant="label" color="secondaryText">
          {message}
        </AppText>
        {action && (
          <Touchable label={action.label} onPress={action.onPress} style={styles.action}>
            <AppText variant="control" color={tone}>
              {action.label}
            </AppText>
          </Touchable>
        )}
      </View>
      {onDismiss && (
        <IconButton
          icon="close"
          color="secondaryText"
          label={t('common.dismiss')}
          onPress={onDismiss}
          style={styles.dismissButton}
        />
      )}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  banner: {
    flexDirection: 'row',
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
    borderRadius: radius.card,
    borderWidth: 1,
    backgroundColor: colors.surface,
  },
  text: { flex: 1, gap: spacing.xs },
  // The negative margins keep full-size touch targets without enlarging the banner.
  action: {
    alignSelf: 'flex-start',
    justifyContent: 'center',
    minHeight: MIN_TOUCH_SIZE,
    minWidth: MIN_TOUCH_SIZE,
    marginTop: -spacing.sm,
    marginBottom: -spacing.md,
  },
  dismissButton: { margin: -spacing.md },
}));
