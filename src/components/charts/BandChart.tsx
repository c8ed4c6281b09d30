import { max } from 'd3-array';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import type { ColorName } from '../../theme/themes';
import { radius, spacing } from '../../theme/tokens';
import { createThemedStyles, useAppTheme } from '../../theme/useAppTheme';
import { AppText } from '../AppText';

export interface BandRow {
  label: string;
  value: number;
  valueLabel: string;
  color: ColorName;
}

/** Horizontal bars, scaled to the largest value. */
export function BandChart({ title, rows }: { title: string; rows: BandRow[] }): ReactElement | null {
  const { colors } = useAppTheme();
  const styles = useStyles();
  const maxValue = max(rows, (row) => row.value);
  if (!maxValue) return null;

  return (
    <View style={styles.chart}>
      <AppText role="heading" variant="label" color="secondaryText">
        {title}
      </AppText>
      {rows.map(({ label, value, valueLabel, color }) => (
        <View key={label} accessible aria-label={`${label}: ${valueLabel}`} style={styles.row}>
          <AppText variant="label" style={styles.label}>
            {label}
          </AppText>
          <View style={styles.track}>
            <View style={[styles.bar, { width: `${(value / maxValue) * 100}%`, backgroundColor: colors[color] }]} />
          </View>
          <AppText variant="labelStrong" style={styles.value}>
            {valueLabel}
          </AppText>
        </View>
      ))}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  chart: { gap: spacing.sm, marginVertical: spacing.xs },
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  label: { flex: 3 },
  track: { flex: 5.5, overflow: 'hidden', borderRadius: radius.round, backgroundColor: colors.surfaceVariant },
  bar: { height: 10, borderRadius: radius.round },
  value: { flex: 2.5, textAlign: 'right' },
}));
