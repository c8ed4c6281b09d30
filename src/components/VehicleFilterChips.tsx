import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet } from 'react-native';

import { ALL_VEHICLES, type VehicleFilter } from '../database/tripFilter';
import { useTripLogOverview } from '../hooks/useTripLog';
import { useVehicles } from '../hooks/useVehicles';
import { spacing } from '../theme/tokens';

import { Chip } from './Chip';
import { VEHICLE_ICONS } from './Icon';

interface VehicleFilterChipsProps {
  filter: VehicleFilter;
  onFilterChange: (filter: VehicleFilter) => void;
}

/** Renders nothing while there is no choice to make. Its parent must have the screen's horizontal padding. */
export function VehicleFilterChips({ filter, onFilterChange }: VehicleFilterChipsProps): ReactElement | null {
  const { t } = useTranslation();
  const vehicles = useVehicles();
  const hasUnassignedTrips = useTripLogOverview().data?.hasUnassignedTrips;
  if (vehicles.length < 2 && !hasUnassignedTrips) return null;

  return (
    <ScrollView
      horizontal
      role="radiogroup"
      aria-label={t('trips.filter.vehicle')}
      showsHorizontalScrollIndicator={false}
      style={styles.scroller}
      contentContainerStyle={styles.chips}
    >
      <Chip
        label={t('trips.filter.allVehicles')}
        isSelected={filter.kind === 'all'}
        onPress={() => onFilterChange(ALL_VEHICLES)}
      />
      {vehicles.map((vehicle) => (
        <Chip
          key={vehicle.id}
          label={vehicle.name}
          icon={VEHICLE_ICONS[vehicle.type]}
          isSelected={filter.kind === 'vehicle' && filter.vehicleId === vehicle.id}
          onPress={() => onFilterChange({ kind: 'vehicle', vehicleId: vehicle.id })}
        />
      ))}
      {hasUnassignedTrips && (
        <Chip
          label={t('common.unassigned')}
          isSelected={filter.kind === 'unassigned'}
          onPress={() => onFilterChange({ kind: 'unassigned' })}
        />
      )}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  // The chips scroll to the screen's edges, beyond the parent's padding.
  scroller: { flexGrow: 0, marginHorizontal: -spacing.lg },
  chips: { gap: spacing.sm, paddingHorizontal: spacing.lg },
});
