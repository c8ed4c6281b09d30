/**
 * `within`: not over the limit.
 * `over`: over the limit, and the speed has stayed above the threshold since the last violation.
 * `recovering`: still over the limit by hysteresis, but the speed has been at the threshold or below.
 */
export type LimitState = 'within' | 'over' | 'recovering';

/** All in the user's unit, with `speed` and `threshold` rounded as they are displayed. */
export interface LimitComparison {
  speed: number;
  threshold: number;
  hysteresis: number;
}

/** A transition to `over` is a violation, which calls for an alert. */
export function getNextLimitState(state: LimitState, { speed, threshold, hysteresis }: LimitComparison): LimitState {
  // The standstill check covers a threshold that is not larger than the hysteresis.
  if (speed === 0 || speed < threshold - hysteresis) return 'within';
  switch (state) {
    case 'within':
      return speed > threshold ? 'over' : 'within';
    case 'over':
      return speed > threshold ? 'over' : 'recovering';
    case 'recovering':
      return speed > threshold + hysteresis ? 'over' : 'recovering';
  }
}
