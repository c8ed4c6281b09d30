import { bisector } from 'd3-array';
import { useCallback, useMemo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';
import { useShallow } from 'zustand/react/shallow';

import type { Trip } from '../../database/entities';
import type { SeriesName, TripSample } from '../../database/tripSeriesRepository';
import { useFormatter } from '../../hooks/useFormatter';
import { useSettings } from '../../hooks/useSettings';
import type { TripSeries } from '../../services/history/tripSeries';
import { spacing } from '../../theme/tokens';
import { joinQuantity, MISSING_VALUE } from '../../utils/formatter';
import { Card } from '../Card';

import type { CursorStore } from './cursorStore';
import { PositionAxisLabels, VALUE_AXIS_WIDTH, ValueAxisLabels } from './GraphAxes';
import { GraphCursor } from './GraphCursor';
import type { GraphAxis } from './graphGeometry';
import { createPositionFormat, formatSampleValue, formatSeriesRange, getQuantityText } from './graphLabels';
import { GraphLines } from './GraphLines';
import { createGraphModel } from './graphModel';
import { ComparisonReadout, GraphTitle } from './GraphReadout';
import { ScrubArea } from './ScrubArea';

/** The card's padding and border, on both sides. */
const CARD_INSET = 2 * (spacing.lg + 1);
/** A screen reader crosses the graph in this many steps. */
const ACCESSIBILITY_STEP_COUNT = 20;

interface TripGraphProps {
  trip: Trip;
  series: TripSeries;
  /** Several names make a comparison. A new array rebuilds the paths. */
  names: SeriesName[];
  axis: GraphAxis;
  cardWidth: number;
  cursorStore: CursorStore;
}

export function TripGraph({ trip, series, names, axis, cardWidth, cursorStore }: TripGraphProps): ReactElement {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const units = useSettings(useShallow(({ unit, consumptionUnit }) => ({ unit, consumptionUnit })));
  const sample = useStore(cursorStore, (cursor) => cursor.sample);
  const { samples, lines } = series;

  const model = useMemo(
    () => createGraphModel({ series, names, axis, units, width: cardWidth - CARD_INSET - VALUE_AXIS_WIDTH }),
    [series, names, axis, units, cardWidth],
  );
  const formatPosition = useMemo(
    () => createPositionFormat(formatter, trip, axis, model.domain),
    [formatter, trip, axis, model],
  );
  const summaries = useMemo(
    () =>
      names.map((name) => ({
        name: t(`tripDetail.series.${name}`),
        range: formatSeriesRange(formatter, t, name, lines[name]),
      })),
    [formatter, t, names, lines],
  );

  const moveCursorToX = useCallback(
    (x: number) => {
      const sampleIndex = bisector((candidate: TripSample) => candidate[axis]).center(samples, model.getPosition(x));
      cursorStore.setState({ sample: samples[sampleIndex] });
    },
    [axis, cursorStore, model, samples],
  );

  function stepCursor(direction: 1 | -1): void {
    const stepSize = Math.ceil(samples.length / ACCESSIBILITY_STEP_COUNT);
    const sampleIndex = sample ? samples.indexOf(sample) + direction * stepSize : 0;
    cursorStore.setState({ sample: samples[Math.min(Math.max(sampleIndex, 0), samples.length - 1)] });
  }

  const readings = names.map((name) => ({ name, quantity: formatSampleValue(formatter, name, sample) }));
  const position = sample ? formatPosition(sample[axis]) : MISSING_VALUE;
  const cursorText =
    sample &&
    t('tripDetail.graph.valueAt', {
      value: readings.map(({ quantity }) => joinQuantity(quantity)).join(', '),
      position: getQuantityText(position),
    });
  const singleSummary = summaries.length === 1 ? summaries[0] : undefined;

  return (
    <Card>
      {singleSummary ? (
        <GraphTitle title={singleSummary.name} detail={cursorText ?? singleSummary.range} />
      ) : (
        <ComparisonReadout readings={readings} position={position} cardWidth={cardWidth} />
      )}
      <View>
        <View style={styles.plotRow}>
          <ValueAxisLabels model={model} />
          <View>
            <GraphLines model={model} />
            {sample && <GraphCursor model={model} sample={sample} />}
            <ScrubArea
              label={summaries.map((summary) => t('tripDetail.graph.summary', summary)).join('. ')}
              valueText={cursorText ?? ''}
              onScrub={moveCursorToX}
              onStep={stepCursor}
            />
          </View>
        </View>
        <PositionAxisLabels model={model} formatPosition={formatPosition} />
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  plotRow: { flexDirection: 'row' },
});
