import type { CancelTimer } from '../clock/clock';
import type { ServiceContext } from '../serviceContext';

import { MAX_FIX_INTERVAL_MS } from './fixMath';
import type { AcceptedFix } from './speedFilter';

export interface LiveSpeed {
  publishFix: (fix: AcceptedFix) => void;
  /** Reports a fix that the accuracy filter dropped. */
  publishInaccurateFix: (accuracyM: number) => void;
}

/** Keeps `speedKmh`, `gpsFix` and `accuracyM` of the live store current, and clears them when fixes stop. */
export function createLiveSpeed({ clock, liveStore }: ServiceContext): LiveSpeed {
  let cancelSpeedExpiry: CancelTimer | undefined;
  let cancelWeakSignalExpiry: CancelTimer | undefined;
  let weakAccuracyM: number | null = null;

  function publishNoSpeed(): void {
    liveStore.setState({ speedKmh: null, gpsFix: weakAccuracyM === null ? 'none' : 'weak', accuracyM: weakAccuracyM });
  }

  function setWeakAccuracy(accuracyM: number | null): void {
    weakAccuracyM = accuracyM;
    if (liveStore.getState().speedKmh === null) publishNoSpeed();
  }

  return {
    publishFix({ speedKmh, accuracyM }) {
      cancelSpeedExpiry?.();
      cancelSpeedExpiry = clock.setTimer(publishNoSpeed, MAX_FIX_INTERVAL_MS);
      weakAccuracyM = null;
      liveStore.setState({ speedKmh, gpsFix: 'good', accuracyM });
    },
    publishInaccurateFix(accuracyM) {
      cancelWeakSignalExpiry?.();
      cancelWeakSignalExpiry = clock.setTimer(() => setWeakAccuracy(null), MAX_FIX_INTERVAL_MS);
      setWeakAccuracy(accuracyM);
    },
  };
}
