import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { spacing } from '../../theme/tokens';
import { AppText } from '../AppText';
import { ListCard } from '../Card';
import { Icon, type IconName } from '../Icon';

export interface Fact {
  icon: IconName;
  label: string;
  value: string;
}

/** A table of labelled values, for a dialog. */
export function FactList({ facts }: { facts: Fact[] }): ReactElement {
  return (
    <ListCard>
      {facts.map(({ icon, label, value }) => (
        <View key={label} accessible aria-label={`${label}: ${value}`} style={styles.row}>
          <Icon name={icon} color="secondaryText" size={18} />
          <AppText variant="control" color="secondaryText" style={styles.label}>
            {label}
          </AppText>
          <AppText variant="control" numberOfLines={3} style={styles.value}>
            {value}
          </AppText>
        </View>
      ))}
    </ListCard>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    minHeight: 40,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.sm,
  },
  label: { maxWidth: '70%' },
  value: { flex: 1, textAlign: 'right' },
});
