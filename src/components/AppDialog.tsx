import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';
import { Modal, Portal } from 'react-native-paper';

import { useIsCompactLandscape } from '../hooks/useIsCompactLandscape';
import { MAX_CONTENT_WIDTH, radius, spacing } from '../theme/tokens';
import { createThemedStyles } from '../theme/useAppTheme';

import { AppText } from './AppText';

const MAX_DIALOG_WIDTH = 400;

interface AppDialogProps {
  title: string;
  message?: string;
  /** Called for a tap outside and for Android's back button. Without it, neither closes the dialog. */
  onDismiss?: () => void;
  /** Buttons, the main one first. They stay visible while the content scrolls. */
  actions?: ReactNode;
  children?: ReactNode;
}

/** A modal card, open while it is mounted. Its content renders outside the screen: `useNavigation` is not available in it. */
export function AppDialog({ title, message, onDismiss, actions, children }: AppDialogProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const isWide = useIsCompactLandscape();
  return (
    <Portal>
      <Modal
        visible
        dismissable={onDismiss !== undefined}
        onDismiss={onDismiss}
        overlayAccessibilityLabel={t('common.dismiss')}
        style={styles.overlay}
        contentContainerStyle={[styles.dialog, isWide && styles.wideDialog]}
      >
        <ScrollView
          role="dialog"
          aria-label={title}
          keyboardShouldPersistTaps="handled"
          contentContainerStyle={styles.content}
        >
          <AppText role="heading" variant="heading">
            {title}
          </AppText>
          {message !== undefined && (
            <AppText color="secondaryText" style={styles.message}>
              {message}
            </AppText>
          )}
          {children}
        </ScrollView>
        <View style={[styles.actions, isWide && styles.actionRow]}>{actions}</View>
      </Modal>
    </Portal>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  overlay: { alignItems: 'center', padding: spacing.xl },
  dialog: {
    width: '100%',
    maxWidth: MAX_DIALOG_WIDTH,
    maxHeight: '100%',
    borderRadius: radius.card + spacing.xs,
    borderWidth: 1,
    borderColor: colors.outline,
    backgroundColor: colors.surface,
  },
  wideDialog: { maxWidth: MAX_CONTENT_WIDTH },
  content: { gap: spacing.sm, padding: spacing.xl, paddingBottom: 0 },
  actions: {
    gap: spacing.sm,
    paddingHorizontal: spacing.xl,
    paddingTop: spacing.md,
    paddingBottom: spacing.xl - spacing.xs,
  },
  actionRow: { flexDirection: 'row-reverse', flexWrap: 'wrap' },
  message: { marginBottom: spacing.xs },
}));
