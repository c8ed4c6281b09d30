import type { Unsubscribe } from '../../utils/emitter';
import { convertSpeedFromKmh, getDisplayedSpeed } from '../../utils/units';
import type { ServiceContext } from '../serviceContext';

import { getNextLimitState, type LimitComparison, type LimitState } from './limitState';

const ALERT_COOLDOWN_MS = 10_000;

/** After a shorter loss of signal the same violation continues, so that every bridge does not repeat the alert. */
const MAX_SIGNAL_GAP_MS = 60_000;

/** Publishes `overLimit`, and calls `onAlert` for each violation, at most once per `ALERT_COOLDOWN_MS`. */
export function startLimitMonitor(context: ServiceContext, onAlert: () => void): Unsubscribe {
  const { clock, liveStore, settingsStore } = context;
  let limitState: LimitState = 'within';
  let isAlertPending = false;
  let isInCooldown = false;
  let speedLostAtMs = 0;

  /** Returns null while the limiter is off or the speed is unknown. */
  function getComparison(): LimitComparison | null {
    const { limiterConfig, speedKmh } = liveStore.getState();
    if (!limiterConfig?.enabled || speedKmh === null) return null;
    const { unit } = settingsStore.getState();
    return {
      speed: getDisplayedSpeed(speedKmh, unit),
      threshold: getDisplayedSpeed(limiterConfig.thresholdKmh, unit),
      hysteresis: convertSpeedFromKmh(limiterConfig.hysteresisKmh, unit),
    };
  }

  function resetState(): void {
    limitState = 'within';
    isAlertPending = false;
  }

  function endCooldown(): void {
    isInCooldown = false;
    evaluateSpeed();
  }

  function applyComparison(comparison: LimitComparison): void {
    const previousState = limitState;
    limitState = getNextLimitState(previousState, comparison);
    if (limitState === 'over' && previousState !== 'over') isAlertPending = true;
    if (!isAlertPending || isInCooldown) return;
    isAlertPending = false;
    if (comparison.speed <= comparison.threshold) return;
    isInCooldown = true;
    clock.setTimer(endCooldown, ALERT_COOLDOWN_MS);
    onAlert();
  }

  function evaluateSpeed(): void {
    const comparison = getComparison();
    if (comparison) applyComparison(comparison);
    const overLimit = comparison !== null && limitState !== 'within';
    if (overLimit !== liveStore.getState().overLimit) liveStore.setState({ overLimit });
  }

  function handleSpeedChange(speedKmh: number | null, previousSpeedKmh: number | null): void {
    const nowMs = clock.getMonotonicTimeMs();
    if (speedKmh === null) speedLostAtMs = nowMs;
    else if (previousSpeedKmh === null && nowMs - speedLostAtMs > MAX_SIGNAL_GAP_MS) resetState();
    evaluateSpeed();
  }

  /** Hysteresis does not carry over to a new threshold that the speed does not exceed. */
  function handleLimitChange(): void {
    const comparison = getComparison();
    if (!comparison || comparison.speed <= comparison.threshold) resetState();
    evaluateSpeed();
  }

  const subscriptions = [
    liveStore.subscribe((state) => state.speedKmh, handleSpeedChange),
    liveStore.subscribe((state) => state.limiterConfig, handleLimitChange),
    settingsStore.subscribe((settings) => settings.unit, handleLimitChange),
  ];
  return () => subscriptions.forEach((unsubscribe) => unsubscribe());
}
