import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { LoadFailedState, LoadingState, MessageState } from '../../components/MessageState';
import { Screen, ScreenScrollView } from '../../components/Screen';
import { StackHeader } from '../../components/ScreenHeader';
import type { Trip } from '../../database/entities';
import { useTrip } from '../../hooks/useTrip';

interface TripLoaderProps {
  tripId: string;
  /** The header's title while there is no trip to show. */
  fallbackTitle: string;
  renderTrip: (trip: Trip) => ReactElement;
}

/** The loading, failed and missing states of a screen that shows one trip. */
export function TripLoader({ tripId, fallbackTitle, renderTrip }: TripLoaderProps): ReactElement {
  const { t } = useTranslation();
  const query = useTrip(tripId);
  if (query.data) return <Screen>{renderTrip(query.data)}</Screen>;

  return (
    <Screen>
      <StackHeader title={fallbackTitle} />
      <ScreenScrollView>
        {query.isPending && <LoadingState />}
        {query.isError && <LoadFailedState onRetry={query.refetch} />}
        {query.isSuccess && <MessageState icon="map-marker-off" title={t('trips.missing')} />}
      </ScreenScrollView>
    </Screen>
  );
}
