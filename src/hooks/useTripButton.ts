import { useNavigation } from '@react-navigation/native';

import { getLocationProblem } from '../services/permissions/locationProblem';

import { useAction } from './useAction';
import { useLiveState } from './useLiveState';
import { useServices } from './useServices';
import { useStopTrip } from './useStopTrip';

/** Stop opens the saved trip. The Dashboard opens otherwise, because it explains a missing permission or a failed write. */
export function useTripButton(): { isTripOpen: boolean; onPress: () => void } {
  const navigation = useNavigation();
  const { liveStore, recording } = useServices();
  const { stopTrip } = useStopTrip();
  const isTripOpen = useLiveState((state) => state.trip !== null);

  const openDashboard = (): void => navigation.navigate('Tabs', { screen: 'Dashboard' });

  const startTrip = useAction(async () => {
    openDashboard();
    if (getLocationProblem(liveStore.getState().permissions) === null) await recording.startTrip();
  });

  const stopAndOpenTrip = useAction(async () => {
    const tripId = await stopTrip();
    if (tripId !== null) navigation.navigate('TripDetail', { tripId });
    else if (liveStore.getState().hasWriteFailure) openDashboard();
  });

  return { isTripOpen, onPress: isTripOpen ? stopAndOpenTrip : startTrip };
}
