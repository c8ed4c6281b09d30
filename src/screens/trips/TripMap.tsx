import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { StyleProp, ViewStyle } from 'react-native';
import { useStore } from 'zustand';

import { Card } from '../../components/Card';
import type { CursorStore } from '../../components/charts/cursorStore';
import { RouteMap } from '../../components/map/RouteMap';
import { LoadFailedState, LoadingState, MessageState } from '../../components/MessageState';
import type { Trip } from '../../database/entities';
import { useTripSeries } from '../../hooks/useTrip';

interface TripMapProps {
  trip: Trip;
  cursorStore: CursorStore;
  style: StyleProp<ViewStyle>;
}

/** The map, or in its place the reason why the trip's points cannot be shown. */
export function TripMap({ trip, cursorStore, style }: TripMapProps): ReactElement {
  const { t } = useTranslation();
  const query = useTripSeries(trip);
  const cursor = useStore(cursorStore, ({ sample }) => sample);
  if (query.data?.samples.length) {
    return <RouteMap points={query.data.samples} maxSpeedKmh={trip.maxSpeedKmh} cursor={cursor} style={style} />;
  }
  return (
    <Card style={style}>
      {query.isPending && <LoadingState />}
      {query.isError && <LoadFailedState onRetry={query.refetch} />}
      {query.isSuccess && <MessageState icon="map-marker-off" title={t('tripDetail.noPoints')} />}
    </Card>
  );
}
