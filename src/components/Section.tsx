import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { spacing } from '../theme/tokens';

import { AppText } from './AppText';

interface SectionProps {
  title: string;
  children: ReactNode;
}

/** A small heading above a group of cards or controls. */
export function Section({ title, children }: SectionProps): ReactElement {
  return (
    <View style={styles.section}>
      <AppText role="heading" variant="labelStrong" color="secondaryText" style={styles.title}>
        {title}
      </AppText>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  section: { gap: spacing.sm, marginTop: spacing.xs },
  title: { paddingHorizontal: spacing.xs },
});
