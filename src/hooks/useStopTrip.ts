import { useTranslation } from 'react-i18next';

import { MIN_TRIP_DISTANCE_M } from '../constants/trips';
import { joinQuantity } from '../utils/formatter';

import { useFeedback } from './useFeedback';
import { useFormatter } from './useFormatter';
import { useServices } from './useServices';

export interface StopTripActions {
  /** Stops the open trip, after a prompt when it is too short to save. Resolves with the saved trip's id, or null. */
  stopTrip: () => Promise<string | null>;
  /** Asks to stop the open trip, giving `reason`. Resolves true when no trip is open afterwards. */
  confirmStopOpenTrip: (reason: string) => Promise<boolean>;
}

export function useStopTrip(): StopTripActions {
  const { t } = useTranslation();
  const { liveStore, recording } = useServices();
  const { showDialog } = useFeedback();
  const { formatLength } = useFormatter();

  async function confirmDiscard(): Promise<boolean> {
    const choice = await showDialog({
      title: t('dashboard.shortTrip.title'),
      message: t('dashboard.shortTrip.message', { distance: joinQuantity(formatLength(MIN_TRIP_DISTANCE_M)) }),
      actions: [{ choice: 'discard', label: t('dashboard.shortTrip.discard'), variant: 'danger' }],
      dismissLabel: t('dashboard.keepRecording'),
    });
    return choice === 'discard';
  }

  async function stopTrip(): Promise<string | null> {
    const { trip } = liveStore.getState();
    if (!trip) return null;
    if (trip.distanceM < MIN_TRIP_DISTANCE_M && !(await confirmDiscard())) return null;
    // The vehicle may have passed the minimum distance while the prompt was open; the recorder then saves the trip.
    const result = await recording.stopTrip();
    return result.status === 'saved' ? result.tripId : null;
  }

  async function confirmStopOpenTrip(reason: string): Promise<boolean> {
    if (!liveStore.getState().trip) return true;
    const choice = await showDialog({
      title: t('dashboard.stopFirst.title'),
      message: reason,
      actions: [{ choice: 'stop', label: t('dashboard.stopTrip'), variant: 'primary' }],
      dismissLabel: t('dashboard.keepRecording'),
    });
    if (choice === 'stop') await stopTrip();
    return !liveStore.getState().trip;
  }

  return { stopTrip, confirmStopOpenTrip };
}
