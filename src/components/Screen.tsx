import { LinearGradient } from 'expo-linear-gradient';
import type { ReactElement, ReactNode } from 'react';
import { KeyboardAvoidingView, ScrollView, StyleSheet, View, type ScrollViewProps, type ViewStyle } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useIsCompactLandscape } from '../hooks/useIsCompactLandscape';
import { useIsKeyboardVisible } from '../hooks/useIsKeyboardVisible';
import { MAX_CONTENT_WIDTH, spacing, TAB_BUTTON_OVERHANG } from '../theme/tokens';
import { useAppTheme } from '../theme/useAppTheme';

/** The centered column that headers, lists and forms share. */
export const CONTENT_COLUMN: ViewStyle = {
  width: '100%',
  maxWidth: MAX_CONTENT_WIDTH,
  alignSelf: 'center',
  paddingHorizontal: spacing.lg,
};

/** The themed background, inside the top and side safe areas and above the keyboard. */
export function Screen({ children }: { children: ReactNode }): ReactElement {
  const { backgroundGradient } = useAppTheme();
  const insets = useSafeAreaInsets();
  return (
    <LinearGradient
      colors={backgroundGradient}
      style={[styles.fill, { paddingTop: insets.top, paddingLeft: insets.left, paddingRight: insets.right }]}
    >
      <KeyboardAvoidingView behavior="padding" style={styles.fill}>
        {children}
      </KeyboardAvoidingView>
    </LinearGradient>
  );
}

/** The scrolling body of a screen. Its end clears the home bar and the raised Start button. */
export function ScreenScrollView({ contentContainerStyle, ...scrollProps }: ScrollViewProps): ReactElement {
  const paddingBottom = useSafeAreaInsets().bottom + TAB_BUTTON_OVERHANG + spacing.sm;
  return (
    <ScrollView
      keyboardShouldPersistTaps="handled"
      {...scrollProps}
      contentContainerStyle={[styles.content, { paddingBottom }, contentContainerStyle]}
    />
  );
}

/** Actions that stay at the bottom of a screen, below its ScreenScrollView. */
export function ScreenFooter({ children }: { children: ReactNode }): ReactElement | null {
  const paddingBottom = useSafeAreaInsets().bottom + spacing.md;
  const isCompactLandscape = useIsCompactLandscape();
  const isKeyboardVisible = useIsKeyboardVisible();
  // Sideways, the footer and the keyboard together would cover the field being edited.
  if (isCompactLandscape && isKeyboardVisible) return null;
  return <View style={[styles.footer, { paddingBottom }]}>{children}</View>;
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  content: { ...CONTENT_COLUMN, flexGrow: 1, gap: spacing.md },
  footer: { ...CONTENT_COLUMN, gap: spacing.xs, paddingTop: spacing.sm },
});
