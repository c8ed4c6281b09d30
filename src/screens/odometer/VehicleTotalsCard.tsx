import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ListCard } from '../../components/Card';
import { VEHICLE_ICONS } from '../../components/Icon';
import { ListRow } from '../../components/ListRow';
import { QuantityText } from '../../components/StatTile';
import type { Vehicle } from '../../database/entities';
import type { VehicleFilter } from '../../database/tripFilter';
import { useFormatter } from '../../hooks/useFormatter';
import { useRunningOdometer } from '../../hooks/useRunningOdometer';
import { useVehicles } from '../../hooks/useVehicles';
import { formatTripDistance } from '../../services/history/historyLabels';
import type { PeriodTotals } from '../../services/history/periodTotals';
import { joinQuantity } from '../../utils/formatter';

interface VehicleTotalsCardProps {
  totals: PeriodTotals;
  filter: VehicleFilter;
}

/** Each vehicle's running odometer, beside its share of the period. */
export function VehicleTotalsCard({ totals, filter }: VehicleTotalsCardProps): ReactElement {
  const { t } = useTranslation();
  const vehicles = useVehicles().filter(
    ({ id }) => filter.kind === 'all' || (filter.kind === 'vehicle' && filter.vehicleId === id),
  );
  const distancesM = new Map(totals.vehicleTotals.map(({ groupKey, distanceM }) => [groupKey, distanceM]));

  return (
    <ListCard>
      {vehicles.map((vehicle) => (
        <VehicleRow key={vehicle.id} vehicle={vehicle} periodDistanceM={distancesM.get(vehicle.id)} />
      ))}
      {(filter.kind === 'unassigned' || distancesM.has(null)) && (
        <ListRow
          icon="help"
          iconColor="secondaryText"
          title={t('common.unassigned')}
          subtitle={t('odometer.unassignedHint')}
          trailing={<PeriodDistance distanceM={distancesM.get(null)} />}
        />
      )}
    </ListCard>
  );
}

function VehicleRow({ vehicle, periodDistanceM }: { vehicle: Vehicle; periodDistanceM?: number }): ReactElement {
  const { t } = useTranslation();
  const odometer = useFormatter().formatDistance(useRunningOdometer(vehicle));
  return (
    <ListRow
      icon={VEHICLE_ICONS[vehicle.type]}
      title={vehicle.name}
      subtitle={t('odometer.reading', { distance: joinQuantity(odometer) })}
      trailing={<PeriodDistance distanceM={periodDistanceM} />}
    />
  );
}

function PeriodDistance({ distanceM = 0 }: { distanceM?: number }): ReactElement {
  return <QuantityText quantity={formatTripDistance(useFormatter(), distanceM)} variant="numberMedium" />;
}
