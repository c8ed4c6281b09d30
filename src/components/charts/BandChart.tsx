import { max } from 'd3-array';
import type { ReactElement } from 'react';
import { useWindowDimensions, View } from 'react-native';

import type { ColorName } from '../../theme/themes';
import { radius, spacing } from '../../theme/tokens';
import { createThemedStyles, useAppTheme } from '../../theme/useAppTheme';
import { AppText, MAX_FONT_SCALE } from '../AppText';

const LABEL_WIDTH = 84;
const VALUE_WIDTH = 70;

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
  const fontScale = Math.min(useWindowDimensions().fontScale, MAX_FONT_SCALE);
  const maxValue = max(rows, (row) => row.value);
  if (!maxValue) return null;

  return (
    <View style={styles.chart}>
      <AppText role="heading" variant="label" color="secondaryText">
        {title}
      </AppText>
      {rows.map(({ label, value, valueLabel, color }) => (
        <View key={label} accessible aria-label={`${label}: ${valueLabel}`} style={styles.row}>
          <AppText variant="label" style={{ width: LABEL_WIDTH * fontScale }}>
            {label}
          </AppText>
          <View style={styles.track}>
            <View style={[styles.bar, { width: `${(value / maxValue) * 100}%`, backgroundColor: colors[color] }]} />
          </View>
          <AppText variant="labelStrong" style={[styles.value, { width: VALUE_WIDTH * fontScale }]}>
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
  track: { flex: 1, overflow: 'hidden', borderRadius: radius.round, backgroundColor: colors.surfaceVariant },
  bar: { height: 10, borderRadius: radius.round },
  value: { textAlign: 'right' },
}));
