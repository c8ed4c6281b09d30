import { MS_PER_MINUTE } from '../../constants/units';
import type { ServiceContext } from '../serviceContext';

import { createFixFilter } from './fixFilter';
import { createLiveSpeed } from './liveSpeed';
import type { LocationFix } from './locationSource';
import { createReceiverClock } from './receiverClock';
import type { AcceptedFix } from './speedFilter';
import type { SteadyClock } from './steadyClock';

/** An older fix still belongs to the trip, but its speed must not reach the gauge or the limiter. */
const MAX_LIVE_FIX_AGE_MS = MS_PER_MINUTE;

/**
 * Returns the handler for location events. It publishes the speed of each accepted fix, and then passes the fix to
 * `onFix`, dated by `steadyClock`.
 */
export function createFixReceiver(
  context: ServiceContext,
  steadyClock: SteadyClock,
  onFix: (fix: AcceptedFix) => void,
): (fixes: LocationFix[]) => void {
  const receiverClock = createReceiverClock();
  const filter = createFixFilter();
  const liveSpeed = createLiveSpeed(context);

  return (fixes) => {
    const nowMs = steadyClock.getTimeMs();
    const { minAccuracyM } = context.settingsStore.getState();
    for (const fix of receiverClock.convertFixes(fixes, nowMs)) {
      if (fix.accuracyM !== null && fix.accuracyM > minAccuracyM) {
        liveSpeed.publishInaccurateFix(fix.accuracyM);
        continue;
      }
      for (const acceptedFix of filter.addFix(fix)) {
        if (nowMs - acceptedFix.timeMs <= MAX_LIVE_FIX_AGE_MS) liveSpeed.publishFix(acceptedFix);
        onFix(acceptedFix);
      }
    }
  };
}
