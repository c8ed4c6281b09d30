import type { LiveState } from '../../store/liveStore';

/** Returns null while the limiter is off. */
export function selectLimitKmh({ limiterConfig }: LiveState): number | null {
  return limiterConfig?.enabled ? limiterConfig.thresholdKmh : null;
}
