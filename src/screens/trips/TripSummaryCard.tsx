import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Card } from '../../components/Card';
import { StatRow, StatTile } from '../../components/StatTile';
import type { Trip } from '../../database/entities';
import { useFormatter } from '../../hooks/useFormatter';
import { formatTripDistance } from '../../services/history/historyLabels';
import { computeConsumptionL100 } from '../../utils/units';

export function TripSummaryCard({ trip }: { trip: Trip }): ReactElement {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const consumptionL100 = trip.fuelUsedL === null ? null : computeConsumptionL100(trip.fuelUsedL, trip.fuelDistanceM);

  return (
    <Card>
      <StatRow>
        <StatTile label={t('common.figures.distance')} quantity={formatTripDistance(formatter, trip.distanceM)} />
        <StatTile label={t('common.figures.duration')} quantity={formatter.formatStopwatch(trip.durationS)} />
        <StatTile label={t('tripDetail.moving')} quantity={formatter.formatStopwatch(trip.movingTimeS)} />
      </StatRow>
      <StatRow>
        <StatTile label={t('common.figures.average')} quantity={formatter.formatSpeed(trip.avgSpeedKmh)} />
        <StatTile label={t('common.figures.max')} quantity={formatter.formatSpeed(trip.maxSpeedKmh)} />
        {consumptionL100 === null ? (
          <StatTile
            label={t('tripDetail.start')}
            quantity={formatter.formatTime(trip.startedAtMs, trip.utcOffsetMinutes)}
          />
        ) : (
          <StatTile
            label={t('tripDetail.series.consumptionL100')}
            quantity={formatter.formatConsumption(consumptionL100)}
          />
        )}
      </StatRow>
    </Card>
  );
}
