import { useKeepAwake } from 'expo-keep-awake';
import type { ReactElement } from 'react';

import { useLiveState } from '../hooks/useLiveState';

export function KeepAwakeWhileRecording(): ReactElement | null {
  // Without background permission a locked screen stops location updates, so an automatic pause would never end.
  const needsScreen = useLiveState(
    ({ trip, permissions }) =>
      trip !== null &&
      (trip.pauseReason === null || (trip.pauseReason === 'auto' && permissions.backgroundLocation !== 'granted')),
  );
  return needsScreen ? <KeepAwake /> : null;
}

function KeepAwake(): null {
  useKeepAwake('recording', { suppressDeactivateWarnings: true });
  return null;
}
