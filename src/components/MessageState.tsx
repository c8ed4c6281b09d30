import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { ActivityIndicator } from 'react-native-paper';

import { useIsCompactLandscape } from '../hooks/useIsCompactLandscape';
import type { ColorName } from '../theme/themes';
import { spacing } from '../theme/tokens';

import { AppText } from './AppText';
import { Button } from './Button';
import { IconDisc, type IconName } from './Icon';

interface MessageStateProps {
  icon: IconName;
  iconColor?: ColorName;
  title: string;
  message?: string;
  /** The buttons that resolve the state. */
  children?: ReactNode;
}

/** An empty, blocked or failed state, centered in the available space. */
export function MessageState({ icon, iconColor, title, message, children }: MessageStateProps): ReactElement {
  const isCompact = useIsCompactLandscape();
  return (
    <View style={[styles.container, isCompact && styles.compactContainer]}>
      <IconDisc name={icon} color={iconColor} size={isCompact ? 56 : 88} />
      <View style={styles.text}>
        <AppText role="heading" variant="heading" style={styles.centered}>
          {title}
        </AppText>
        {message !== undefined && (
          <AppText color="secondaryText" style={styles.centered}>
            {message}
          </AppText>
        )}
      </View>
      {children && <View style={styles.actions}>{children}</View>}
    </View>
  );
}

export function LoadFailedState({ onRetry }: { onRetry: () => void }): ReactElement {
  const { t } = useTranslation();
  return (
    <MessageState
      icon="alert-circle-outline"
      iconColor="error"
      title={t('common.loadFailed.title')}
      message={t('common.loadFailed.message')}
    >
      <Button label={t('common.retry')} onPress={onRetry} />
    </MessageState>
  );
}

export function LoadingState(): ReactElement {
  const { t } = useTranslation();
  return (
    <View style={styles.container}>
      <ActivityIndicator accessibilityLabel={t('common.loading')} />
    </View>
  );
}

const styles = StyleSheet.create({
  container: { flexGrow: 1, alignItems: 'center', justifyContent: 'center', gap: spacing.lg, padding: spacing.xl },
  compactContainer: { gap: spacing.md, paddingVertical: spacing.md },
  text: { gap: spacing.sm, maxWidth: 360 },
  centered: { textAlign: 'center' },
  actions: { gap: spacing.xs, minWidth: 176 },
});
