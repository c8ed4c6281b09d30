import type { StackScreenProps } from '@react-navigation/stack';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { createCursorStore } from '../../components/charts/cursorStore';
import { ScreenScrollView } from '../../components/Screen';
import type { Trip } from '../../database/entities';
import { useTripSeries } from '../../hooks/useTrip';
import type { StackRoutes } from '../../navigation/routes';
import { spacing } from '../../theme/tokens';

import { DrivingStyleCard } from './DrivingStyleCard';
import { TripGraphs } from './TripGraphs';
import { TripHeader } from './TripHeader';
import { TripLoader } from './TripLoader';
import { TripMap } from './TripMap';
import { TripNoteCard } from './TripNoteCard';
import { TripSummaryCard } from './TripSummaryCard';

const MAP_HEIGHT_FRACTION = 0.24;
const MIN_MAP_HEIGHT = 170;

export function TripDetailScreen({ route }: StackScreenProps<StackRoutes, 'TripDetail'>): ReactElement {
  const { t } = useTranslation();
  return (
    <TripLoader
      tripId={route.params.tripId}
      fallbackTitle={t('tripDetail.heading')}
      renderTrip={(trip) => <TripDetail key={trip.id} trip={trip} />}
    />
  );
}

/** In landscape the map stands beside the graphs, so that its marker stays in view while scrubbing. */
function TripDetail({ trip }: { trip: Trip }): ReactElement {
  const { width, height } = useWindowDimensions();
  const insets = useSafeAreaInsets();
  const [cursorStore] = useState(createCursorStore);
  const series = useTripSeries(trip).data;
  const isLandscape = width > height;
  const mapStyle = isLandscape
    ? [styles.sideMap, { marginBottom: insets.bottom + spacing.lg }]
    : { minHeight: Math.max(height * MAP_HEIGHT_FRACTION, MIN_MAP_HEIGHT) };
  const map = <TripMap trip={trip} cursorStore={cursorStore} style={mapStyle} />;

  return (
    <>
      <TripHeader trip={trip} isFullWidth={isLandscape} />
      <View style={styles.columns}>
        {isLandscape && map}
        <View style={styles.scrollColumn}>
          <ScreenScrollView>
            {!isLandscape && map}
            <TripSummaryCard trip={trip} />
            {series && series.samples.length > 0 && (
              <>
                <TripGraphs trip={trip} series={series} cursorStore={cursorStore} />
                <DrivingStyleCard trip={trip} />
              </>
            )}
            <TripNoteCard trip={trip} />
          </ScreenScrollView>
        </View>
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  columns: { flex: 1, flexDirection: 'row' },
  sideMap: { flex: 4, marginLeft: spacing.lg },
  scrollColumn: { flex: 5 },
});
