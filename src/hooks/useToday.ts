import { useCallback, useSyncExternalStore } from 'react';

import { MS_PER_MINUTE } from '../constants/units';
import { getLocalDate, type LocalDate } from '../utils/localDate';

import { useServices } from './useServices';

/** Returns the phone's date. It is polled, because neither midnight nor a change of time zone raises an event. */
export function useToday(): LocalDate {
  const { clock, liveStore } = useServices();

  const subscribe = useCallback(
    (onChange: () => void) => {
      let cancelTimer = clock.setTimer(pollDate, MS_PER_MINUTE);
      function pollDate(): void {
        cancelTimer = clock.setTimer(pollDate, MS_PER_MINUTE);
        onChange();
      }
      const unsubscribe = liveStore.subscribe((state) => state.isAppVisible, onChange);
      return () => {
        cancelTimer();
        unsubscribe();
      };
    },
    [clock, liveStore],
  );

  return useSyncExternalStore(subscribe, () => {
    const timeMs = clock.getTimeMs();
    return getLocalDate(timeMs, clock.getUtcOffsetMinutes(timeMs));
  });
}
