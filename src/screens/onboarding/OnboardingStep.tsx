import { useState, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../../components/AppText';
import { ScreenFooter, ScreenScrollView } from '../../components/Screen';
import { useIsCompactLandscape } from '../../hooks/useIsCompactLandscape';
import { spacing } from '../../theme/tokens';

const MIN_ILLUSTRATION_HEIGHT = 120;
const MAX_ILLUSTRATION_HEIGHT = 280;

interface OnboardingStepProps {
  /** Receives the available height. It is left out where there is no room. */
  renderIllustration?: (height: number) => ReactNode;
  title: string;
  message: string;
  actions: ReactNode;
  children: ReactNode;
}

export function OnboardingStep({
  renderIllustration,
  title,
  message,
  actions,
  children,
}: OnboardingStepProps): ReactElement {
  const [illustrationHeight, setIllustrationHeight] = useState(0);
  // Sideways, a fixed footer and the keyboard would leave no room for the form.
  const areActionsInline = useIsCompactLandscape();
  return (
    <>
      <ScreenScrollView contentContainerStyle={!areActionsInline && styles.aboveFooter}>
        {renderIllustration && (
          <View
            aria-hidden
            style={styles.freeSpace}
            onLayout={(event) => setIllustrationHeight(event.nativeEvent.layout.height)}
          >
            <View style={styles.illustration}>
              {illustrationHeight >= MIN_ILLUSTRATION_HEIGHT && renderIllustration(illustrationHeight)}
            </View>
          </View>
        )}
        <View style={styles.text}>
          <AppText role="heading" variant="title">
            {title}
          </AppText>
          <AppText color="secondaryText">{message}</AppText>
        </View>
        {children}
        {areActionsInline && actions}
      </ScreenScrollView>
      {!areActionsInline && <ScreenFooter>{actions}</ScreenFooter>}
    </>
  );
}

const styles = StyleSheet.create({
  aboveFooter: { paddingBottom: spacing.sm },
  freeSpace: { flexGrow: 1, maxHeight: MAX_ILLUSTRATION_HEIGHT },
  illustration: { ...StyleSheet.absoluteFill, alignItems: 'center', justifyContent: 'center' },
  text: { gap: spacing.sm, paddingHorizontal: spacing.xs, paddingVertical: spacing.xs },
});
