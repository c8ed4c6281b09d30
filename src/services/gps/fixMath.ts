import { KMH_PER_MPS, MS_PER_SECOND } from '../../constants/units';
import { computeDistanceM } from '../../utils/geo';

import type { LocationFix } from './locationSource';

/** A longer interval between two fixes is a signal gap. */
export const MAX_FIX_INTERVAL_MS = 5000;

/** Above any vehicle that the app is for. */
export const MAX_VEHICLE_SPEED_KMH = 500;

/** Typical of a receiver under open sky. Imported tracks and external receivers report no accuracy. */
const ASSUMED_ACCURACY_M = 5;

export type TimedPosition = Pick<LocationFix, 'lat' | 'lon' | 'timeMs' | 'accuracyM'>;

export function getAccuracyM(position: TimedPosition): number {
  return position.accuracyM ?? ASSUMED_ACCURACY_M;
}

export function isSignalGap(from: TimedPosition, to: TimedPosition): boolean {
  return to.timeMs - from.timeMs > MAX_FIX_INTERVAL_MS;
}

export function computeSpeedKmh(distanceM: number, durationMs: number): number {
  return (distanceM / (durationMs / MS_PER_SECOND)) * KMH_PER_MPS;
}

export function computeTravelM(speedKmh: number, durationMs: number): number {
  return (speedKmh / KMH_PER_MPS) * (durationMs / MS_PER_SECOND);
}

/** Returns the speed that the straight line between two positions implies. */
export function computeImpliedSpeedKmh(from: TimedPosition, to: TimedPosition): number {
  return computeSpeedKmh(computeDistanceM(from, to), to.timeMs - from.timeMs);
}
