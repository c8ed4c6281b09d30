import { useNavigation } from '@react-navigation/native';

import { getLocationProblem } from '../services/permissions/locationProblem';

import { useAction } from './useAction';
import { useLiveState } from './useLiveState';
import { useServices } from './useServices';
import { useStopTrip } from './useStopTrip';

/** Start opens the Dashboard, which also explains a missing permission. Stop opens the saved trip. */
export function useTripButton(): { isTripOpen: boolean; onPress: () => void } {
  const navigation = useNavigation();
  const { liveStore, recording } = useServices();
  const { stopTrip } = useStopTrip();
  const isTripOpen = useLiveState((state) => state.trip !== null);

  const startTrip = useAction(async () => {
    navigation.navigate('Tabs', { screen: 'Dashboard' });
    if (getLocationProblem(liveStore.getState().permissions) === null) await recording.startTrip();
  });

  const stopAndOpenTrip = useAction(async () => {
    const tripId = await stopTrip();
    if (tripId !== null) navigation.navigate('TripDetail', { tripId });
  });

  return { isTripOpen, onPress: isTripOpen ? stopAndOpenTrip : startTrip };
}
