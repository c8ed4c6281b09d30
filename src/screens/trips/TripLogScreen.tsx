import { useNavigation } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Button } from '../../components/Button';
import { IconButton } from '../../components/IconButton';
import { LoadFailedState, LoadingState, MessageState } from '../../components/MessageState';
import { CONTENT_COLUMN, Screen, ScreenScrollView } from '../../components/Screen';
import { TabHeader } from '../../components/ScreenHeader';
import { VehicleFilterChips } from '../../components/VehicleFilterChips';
import type { TripPurpose } from '../../database/entities';
import { ALL_VEHICLES } from '../../database/tripFilter';
import { useTripLogOverview } from '../../hooks/useTripLog';
import { useVehicleFilter } from '../../hooks/useVehicleFilter';
import { spacing } from '../../theme/tokens';

import { PurposeControl } from './PurposeControl';
import { TripList } from './TripList';

export function TripLogScreen(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const overview = useTripLogOverview();
  if (overview.data?.latestDate) return <FilteredTripLog />;

  return (
    <Screen>
      <TabHeader title={t('common.tabs.Trips')} />
      <ScreenScrollView>
        {overview.isPending && <LoadingState />}
        {overview.isError && <LoadFailedState onRetry={overview.refetch} />}
        {overview.isSuccess && (
          <MessageState icon="map-marker-path" title={t('trips.empty.title')}>
            <Button
              label={t('trips.empty.action')}
              onPress={() => navigation.navigate('Tabs', { screen: 'Dashboard' })}
            />
          </MessageState>
        )}
      </ScreenScrollView>
    </Screen>
  );
}

function FilteredTripLog(): ReactElement {
  const { t } = useTranslation();
  const [vehicleFilter, setVehicleFilter] = useVehicleFilter();
  const [showsPurposeControl, setShowsPurposeControl] = useState(false);
  const [purpose, setPurpose] = useState<TripPurpose | null>(null);

  // Hiding the control also clears it, so that no invisible filter hides trips.
  function togglePurposeControl(): void {
    setShowsPurposeControl(!showsPurposeControl);
    setPurpose(null);
  }

  function resetFilter(): void {
    setVehicleFilter(ALL_VEHICLES);
    setPurpose(null);
  }

  return (
    <Screen>
      <TabHeader
        title={t('common.tabs.Trips')}
        actions={
          <IconButton
            icon={showsPurposeControl ? 'filter-variant-remove' : 'filter-variant'}
            color={showsPurposeControl ? 'primary' : 'secondaryText'}
            label={t(showsPurposeControl ? 'trips.filter.clearPurpose' : 'trips.filter.showPurpose')}
            onPress={togglePurposeControl}
          />
        }
      />
      {showsPurposeControl && (
        <View style={styles.purposeControl}>
          <PurposeControl nullLabel={t('trips.filter.allPurposes')} purpose={purpose} onPurposeChange={setPurpose} />
        </View>
      )}
      <TripList
        filter={{ vehicle: vehicleFilter, purpose: purpose ?? undefined }}
        filterControls={<VehicleFilterChips filter={vehicleFilter} onFilterChange={setVehicleFilter} />}
        onFilterReset={resetFilter}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  purposeControl: { ...CONTENT_COLUMN, paddingBottom: spacing.md },
});
