import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../../components/AppText';
import { Card, Divider } from '../../components/Card';
import { BarChart, type Bar } from '../../components/charts/BarChart';
import { IconButton } from '../../components/IconButton';
import { QuantityText, StatRow, StatTile } from '../../components/StatTile';
import { KMH_PER_MPS, MINUTES_PER_HOUR, SECONDS_PER_MINUTE } from '../../constants/units';
import { useLabelContext } from '../../hooks/useLabelContext';
import { useSettings } from '../../hooks/useSettings';
import { formatPeriodLabel, formatTripDistance, type LabelContext } from '../../services/history/historyLabels';
import { getNextPeriod, getPreviousPeriod, type Period } from '../../services/history/periods';
import type { PeriodBar, PeriodTotals } from '../../services/history/periodTotals';
import { spacing } from '../../theme/tokens';
import { joinQuantity, type Quantity } from '../../utils/formatter';
import type { LocalDate } from '../../utils/localDate';

import { describeBar } from './periodBars';

interface PeriodCardProps {
  totals: PeriodTotals;
  /** No period that begins after this date can be opened. */
  lastDate: LocalDate;
  onPeriodChange: (period: Period) => void;
}

export function PeriodCard({ totals, lastDate, onPeriodChange }: PeriodCardProps): ReactElement {
  const labelContext = useLabelContext();
  const { formatter, translate } = labelContext;
  const unit = useSettings((settings) => settings.unit);
  const { period, distanceM, movingTimeS, tripCount } = totals;
  const distance = formatTripDistance(formatter, distanceM);
  const avgSpeedKmh = movingTimeS > 0 ? (distanceM / movingTimeS) * KMH_PER_MPS : null;

  function createBar(bar: PeriodBar): Bar {
    const canOpen = 'subperiod' in bar && bar.subperiod.firstDate <= lastDate;
    return {
      ...describeBar(labelContext, unit, bar),
      onPress: canOpen ? () => onPeriodChange(bar.subperiod) : undefined,
    };
  }

  return (
    <Card style={styles.card}>
      <View style={styles.periodRow}>
        <IconButton
          icon="chevron-left"
          label={translate(`odometer.previous.${period.kind}`)}
          onPress={() => onPeriodChange(getPreviousPeriod(period))}
        />
        <AppText role="heading" aria-live="polite" variant="bodyStrong" style={styles.periodLabel}>
          {formatPeriodLabel(labelContext, period)}
        </AppText>
        <IconButton
          icon="chevron-right"
          label={translate(`odometer.next.${period.kind}`)}
          disabled={period.lastDate >= lastDate}
          onPress={() => onPeriodChange(getNextPeriod(period))}
        />
      </View>
      <View
        accessible
        aria-label={translate('odometer.total', { distance: joinQuantity(distance) })}
        style={styles.total}
      >
        <QuantityText quantity={distance} variant="numberHero" />
      </View>
      <BarChart bars={totals.bars.map(createBar)} emptyMessage={translate('odometer.noTrips')} />
      <Divider />
      <StatRow>
        <StatTile label={translate('odometer.drivingTime')} quantity={formatDrivingTime(labelContext, movingTimeS)} />
        <StatTile label={translate('odometer.trips')} quantity={formatter.formatNumber(tripCount)} />
        <StatTile label={translate('common.figures.average')} quantity={formatter.formatSpeed(avgSpeedKmh)} />
      </StatRow>
    </Card>
  );
}

/** "7:52 h". */
function formatDrivingTime({ formatter, translate }: LabelContext, movingTimeS: number): Quantity {
  const totalMinutes = Math.round(movingTimeS / SECONDS_PER_MINUTE);
  const minutes = String(totalMinutes % MINUTES_PER_HOUR).padStart(2, '0');
  const hours = formatter.formatNumber(Math.floor(totalMinutes / MINUTES_PER_HOUR));
  return { value: `${hours}:${minutes}`, unit: translate('odometer.hours') };
}

const styles = StyleSheet.create({
  card: { paddingTop: spacing.xs, gap: spacing.md },
  periodRow: { flexDirection: 'row', alignItems: 'center', marginHorizontal: -spacing.md },
  periodLabel: { flex: 1, textAlign: 'center' },
  total: { alignItems: 'center', marginTop: -spacing.lg, marginBottom: -spacing.md },
});
