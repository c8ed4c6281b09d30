import { max } from 'd3-array';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { applyOpacity } from '../../theme/themes';
import { spacing } from '../../theme/tokens';
import { createThemedStyles } from '../../theme/useAppTheme';
import { AppText, getNumberStyle } from '../AppText';
import { Touchable } from '../Touchable';

const MAX_BAR_HEIGHT = 120;
const MIN_BAR_HEIGHT = 3;
const MAX_BAR_WIDTH = 32;
/** Two lines of text: the value above the bar and the label below it. */
const LABELS_HEIGHT = 44;
/** Columns are narrow, so their text does not follow the system font scale far. */
const MAX_LABEL_FONT_SCALE = 1.1;

export interface Bar {
  value: number;
  valueLabel: string;
  axisLabel: string;
  /** Read by screen readers, and unique within the chart. */
  description: string;
  isHighlighted: boolean;
  onPress?: () => void;
}

interface BarChartProps {
  bars: Bar[];
  /** Shown when every value is zero. */
  emptyMessage: string;
}

export function BarChart({ bars, emptyMessage }: BarChartProps): ReactElement {
  const styles = useStyles();
  const maxValue = max(bars, (bar) => bar.value) ?? 0;
  const hasHighlight = bars.some((bar) => bar.isHighlighted);

  return (
    <View style={styles.chart}>
      {maxValue === 0 && (
        <AppText color="secondaryText" style={styles.emptyMessage}>
          {emptyMessage}
        </AppText>
      )}
      {bars.map((bar) => {
        const content = (
          <BarColumn
            bar={bar}
            fraction={bar.value > 0 ? bar.value / maxValue : 0}
            isDimmed={hasHighlight && !bar.isHighlighted}
          />
        );
        return bar.onPress ? (
          <Touchable key={bar.description} label={bar.description} onPress={bar.onPress} style={styles.column}>
            {content}
          </Touchable>
        ) : (
          <View key={bar.description} accessible role="img" aria-label={bar.description} style={styles.column}>
            {content}
          </View>
        );
      })}
    </View>
  );
}

function BarColumn({ bar, fraction, isDimmed }: { bar: Bar; fraction: number; isDimmed: boolean }): ReactElement {
  const styles = useStyles();
  const height = Math.max(fraction * MAX_BAR_HEIGHT, MIN_BAR_HEIGHT);
  return (
    <>
      {fraction > 0 && (
        <AppText numberOfLines={1} maxFontSizeMultiplier={MAX_LABEL_FONT_SCALE} style={styles.value}>
          {bar.valueLabel}
        </AppText>
      )}
      <View style={[styles.bar, isDimmed && styles.dimmedBar, fraction === 0 && styles.emptyBar, { height }]} />
      <AppText
        variant={bar.isHighlighted ? 'labelStrong' : 'label'}
        color={bar.isHighlighted ? 'text' : 'secondaryText'}
        numberOfLines={1}
        maxFontSizeMultiplier={MAX_LABEL_FONT_SCALE}
      >
        {bar.axisLabel}
      </AppText>
    </>
  );
}

const useStyles = createThemedStyles((theme) => ({
  chart: { flexDirection: 'row', minHeight: MAX_BAR_HEIGHT + LABELS_HEIGHT },
  column: { flex: 1, minWidth: 0, alignItems: 'center', justifyContent: 'flex-end', gap: spacing.xs },
  value: getNumberStyle(theme, 13),
  bar: {
    width: '70%',
    maxWidth: MAX_BAR_WIDTH,
    borderRadius: 7,
    backgroundColor: theme.colors.primary,
  },
  dimmedBar: { backgroundColor: applyOpacity(theme.colors.primary, 0.62) },
  emptyMessage: { position: 'absolute', top: MAX_BAR_HEIGHT / 2, width: '100%', textAlign: 'center' },
  emptyBar: { backgroundColor: theme.colors.outline },
}));
