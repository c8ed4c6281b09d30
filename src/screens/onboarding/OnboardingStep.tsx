import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { AppText } from '../../components/AppText';
import { ScreenFooter, ScreenScrollView } from '../../components/Screen';
import { useIsCompactLandscape } from '../../hooks/useIsCompactLandscape';
import { spacing } from '../../theme/tokens';

/** The height that a step needs without its illustration. */
const TEXT_AND_ACTIONS_HEIGHT = 560;
const MIN_ILLUSTRATION_HEIGHT = 120;
const MAX_ILLUSTRATION_HEIGHT = 264;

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
  const illustrationHeight = Math.min(MAX_ILLUSTRATION_HEIGHT, useWindowDimensions().height - TEXT_AND_ACTIONS_HEIGHT);
  // Sideways, a fixed footer and the keyboard would leave no room for the form.
  const areActionsInline = useIsCompactLandscape();
  return (
    <>
      <ScreenScrollView contentContainerStyle={!areActionsInline && styles.aboveFooter}>
        {renderIllustration && illustrationHeight >= MIN_ILLUSTRATION_HEIGHT && (
          <View aria-hidden style={[styles.illustration, { height: illustrationHeight }]}>
            {renderIllustration(illustrationHeight)}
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
  illustration: { alignItems: 'center', justifyContent: 'center' },
  text: { gap: spacing.sm, paddingHorizontal: spacing.xs, paddingVertical: spacing.xs },
});
