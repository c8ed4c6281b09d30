import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Card } from '../../components/Card';
import { StatRow, StatTile } from '../../components/StatTile';
import { SECONDS_PER_HOUR } from '../../constants/units';
import type { Trip } from '../../database/entities';
import { useFormatter } from '../../hooks/useFormatter';
import { formatTileTime, formatTripDistance } from '../../services/history/historyLabels';
import { computeConsumptionL100 } from '../../utils/units';

/** From this duration on, the figures have too many digits for the large size. */
const LONG_TRIP_DURATION_S = 10 * SECONDS_PER_HOUR;

export function TripSummaryCard({ trip }: { trip: Trip }): ReactElement {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const consumptionL100 = trip.fuelUsedL === null ? null : computeConsumptionL100(trip.fuelUsedL, trip.fuelDistanceM);
  const variant = trip.durationS < LONG_TRIP_DURATION_S ? 'numberLarge' : 'numberMedium';

  return (
    <Card>
      <StatRow>
        <StatTile
          variant={variant}
          label={t('common.figures.distance')}
          quantity={formatTripDistance(formatter, trip.distanceM)}
        />
        <StatTile
          variant={variant}
          label={t('common.figures.duration')}
          quantity={formatter.formatStopwatch(trip.durationS)}
        />
        <StatTile
          variant={variant}
          label={t('tripDetail.moving')}
          quantity={formatter.formatStopwatch(trip.movingTimeS)}
        />
      </StatRow>
      <StatRow>
        <StatTile
          variant={variant}
          label={t('common.figures.average')}
          quantity={formatter.formatSpeed(trip.avgSpeedKmh)}
        />
        <StatTile
          variant={variant}
          label={t('common.figures.max')}
          quantity={formatter.formatSpeed(trip.maxSpeedKmh)}
        />
        {consumptionL100 === null ? (
          <StatTile
            variant={variant}
            label={t('tripDetail.start')}
            quantity={formatTileTime(formatter, trip.startedAtMs, trip.utcOffsetMinutes)}
          />
        ) : (
          <StatTile
            variant={variant}
            label={t('tripDetail.series.consumptionL100')}
            quantity={formatter.formatConsumption(consumptionL100)}
          />
        )}
      </StatRow>
    </Card>
  );
}
