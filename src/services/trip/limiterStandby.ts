import { MS_PER_MINUTE } from '../../constants/units';
import type { AcceptedFix } from '../gps/speedFilter';
import type { SteadyClock } from '../gps/steadyClock';

import { measureStep, type DistanceMeter } from './distanceMeter';

const STANDBY_DURATION_MS = 10 * MS_PER_MINUTE;

/** The time for which an enabled limiter keeps location updates running in a hidden app. Movement renews it. */
export interface LimiterStandby {
  addFix: (fix: AcceptedFix) => void;
  renewStandby: () => void;
  isActive: () => boolean;
}

export function createLimiterStandby(steadyClock: SteadyClock): LimiterStandby {
  let meter: DistanceMeter | null = null;
  let renewedAtMs = steadyClock.getTimeMs();

  function renewStandby(): void {
    renewedAtMs = steadyClock.getTimeMs();
  }

  return {
    addFix(fix) {
      // Distance decides, because a parked receiver reports speeds now and then.
      const step = measureStep(meter, fix);
      meter = step.meter;
      if (step.distanceM > 0) renewStandby();
    },
    renewStandby,
    isActive: () => steadyClock.getTimeMs() - renewedAtMs < STANDBY_DURATION_MS,
  };
}
