import { useMemo, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AppText } from '../../components/AppText';
import type { CursorStore } from '../../components/charts/cursorStore';
import { GRAPH_AXES, type GraphAxis } from '../../components/charts/graphGeometry';
import { TripGraph } from '../../components/charts/TripGraph';
import { Icon } from '../../components/Icon';
import { SegmentedControl } from '../../components/SegmentedControl';
import { Touchable } from '../../components/Touchable';
import type { Trip } from '../../database/entities';
import { SERIES_NAMES, type SeriesName } from '../../database/tripSeriesRepository';
import { useLayoutSize } from '../../hooks/useLayoutSize';
import type { TripSeries } from '../../services/history/tripSeries';
import { applyOpacity } from '../../theme/themes';
import { radius, spacing } from '../../theme/tokens';
import { createThemedStyles } from '../../theme/useAppTheme';

const COMPARED_NAMES: SeriesName[] = ['speedKmh', 'rpm', 'consumptionL100'];

interface TripGraphsProps {
  trip: Trip;
  series: TripSeries;
  cursorStore: CursorStore;
}

/** Returns the recorded series, grouped by the graph that shows them. */
function groupSeriesNames({ lines }: TripSeries, isComparing: boolean): SeriesName[][] {
  const names = SERIES_NAMES.filter((name) => lines[name].length > 0);
  const comparedNames = isComparing ? names.filter((name) => COMPARED_NAMES.includes(name)) : [];
  const singleGroups = names.filter((name) => !comparedNames.includes(name)).map((name) => [name]);
  return isComparing ? [comparedNames, ...singleGroups] : singleGroups;
}

export function TripGraphs({ trip, series, cursorStore }: TripGraphsProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const [size, measureLayout] = useLayoutSize();
  const [axis, setAxis] = useState<GraphAxis>('timeMs');
  const [isComparing, setIsComparing] = useState(false);
  const nameGroups = useMemo(() => groupSeriesNames(series, isComparing), [series, isComparing]);
  const hasEngineData = series.lines.rpm.length > 0 || series.lines.consumptionL100.length > 0;

  function toggleComparison(): void {
    setIsComparing(!isComparing);
    // The comparison opens with a cursor, which shows that it can be moved.
    const { samples } = series;
    if (!cursorStore.getState().sample) cursorStore.setState({ sample: samples[Math.floor(samples.length / 2)] });
  }

  return (
    <View testID="trip-graphs" style={styles.graphs} onLayout={measureLayout}>
      <View style={styles.controls}>
        <SegmentedControl
          label={t('tripDetail.axis.label')}
          segments={GRAPH_AXES.map((value) => ({ value, label: t(`tripDetail.axis.${value}`) }))}
          value={axis}
          onValueChange={setAxis}
          style={styles.axisControl}
        />
        {hasEngineData && (
          <Touchable
            role="switch"
            aria-checked={isComparing}
            label={t('tripDetail.compare')}
            onPress={toggleComparison}
            style={[styles.toggle, isComparing && styles.checkedToggle]}
          >
            <Icon name="chart-multiple" color={isComparing ? 'primary' : 'secondaryText'} size={18} />
            <AppText variant="control" color={isComparing ? 'primary' : 'secondaryText'} style={styles.toggleLabel}>
              {t('tripDetail.compare')}
            </AppText>
          </Touchable>
        )}
      </View>
      {size &&
        nameGroups.map((names) => (
          <TripGraph
            key={names.join()}
            trip={trip}
            series={series}
            names={names}
            axis={axis}
            cardWidth={size.width}
            cursorStore={cursorStore}
          />
        ))}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors, isDark }) => ({
  graphs: { gap: spacing.md },
  controls: { flexDirection: 'row', gap: spacing.sm },
  axisControl: { flex: 3 },
  toggle: {
    flex: 2,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    borderRadius: radius.button,
    borderWidth: 1,
    borderColor: colors.outline,
    backgroundColor: colors.surface,
  },
  checkedToggle: {
    borderColor: colors.primary,
    backgroundColor: isDark ? applyOpacity(colors.primary) : colors.surface,
  },
  toggleLabel: { flexShrink: 1 },
}));
