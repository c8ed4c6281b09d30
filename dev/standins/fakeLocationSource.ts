import type { FixListener, LocationFix, LocationSource } from '../../src/services/gps/locationSource';

export interface FakeLocationSource extends LocationSource {
  isForegroundRunning: boolean;
  isBackgroundRunning: boolean;
  /** Delivers `fixes` as one batch for each kind of updates that runs: twice, once or not at all, as on a phone. */
  emitFixes: (fixes: LocationFix[]) => Promise<void>;
}

export function createFakeLocationDependencies(): { locationSource: FakeLocationSource } {
  const listeners = new Set<FixListener>();

  async function deliverFixes(fixes: LocationFix[]): Promise<void> {
    for (const listener of listeners) await listener(fixes);
  }

  const locationSource: FakeLocationSource = {
    isForegroundRunning: false,
    isBackgroundRunning: false,
    subscribe(listener) {
      listeners.add(listener);
      return () => void listeners.delete(listener);
    },
    startForegroundUpdates: async () => void (locationSource.isForegroundRunning = true),
    stopForegroundUpdates: async () => void (locationSource.isForegroundRunning = false),
    startBackgroundUpdates: async () => void (locationSource.isBackgroundRunning = true),
    stopBackgroundUpdates: async () => void (locationSource.isBackgroundRunning = false),
    async emitFixes(fixes) {
      if (locationSource.isForegroundRunning) await deliverFixes(fixes);
      if (locationSource.isBackgroundRunning) await deliverFixes(fixes);
    },
  };
  return { locationSource };
}
