import { KMH_PER_MPS } from '../../constants/units';
import { computeDistanceM } from '../../utils/geo';

import { computeImpliedSpeedKmh, computeTravelM, getAccuracyM, MAX_VEHICLE_SPEED_KMH } from './fixMath';
import type { LocationFix } from './locationSource';

/** How much faster than its known speed a vehicle may have been between two fixes. */
const SPEED_MARGIN_KMH = 50;
const MIN_POSITION_MARGIN_M = 20;

/** After a longer gap, almost any position is within reach, so the fix needs confirmation. */
const MAX_PREDICTION_MS = 30_000;

/** A jump that no speed explains is accepted once this many fixes have stayed with it for this long. */
const JUMP_CONFIRMATION_COUNT = 3;
const JUMP_CONFIRMATION_MS = 5000;

/** A fix that is back within this fraction of a jump shows that the jump was an outlier. */
const MAX_RETURN_RATIO = 0.25;

/** A first fix that precedes the second by this many of the following intervals is a cached one. */
const CACHED_FIX_INTERVAL_RATIO = 10;

export interface PositionFilter {
  /** Returns the fixes that `fix` makes trustworthy, oldest first. */
  addFix: (fix: LocationFix) => LocationFix[];
  /** Returns the unconfirmed fixes that are plausible, for a track that has no further fix. */
  flushFixes: () => LocationFix[];
}

function isReachable(from: LocationFix, to: LocationFix, speedKmh: number): boolean {
  const durationMs = to.timeMs - from.timeMs;
  const marginM = Math.max(MIN_POSITION_MARGIN_M, getAccuracyM(from) + getAccuracyM(to));
  return computeDistanceM(from, to) <= computeTravelM(speedKmh + SPEED_MARGIN_KMH, durationMs) + marginM;
}

/**
 * Passes a fix at once when the vehicle could have reached it. A first fix or a jump is held as a candidate, until the
 * following fixes either continue from it or return to the last accepted position.
 */
export function createPositionFilter(): PositionFilter {
  let lastFix: LocationFix | null = null;
  let lastSpeedKmh = 0;
  let candidates: LocationFix[] = [];

  function acceptFixes(fixes: LocationFix[]): LocationFix[] {
    for (const fix of fixes) {
      if (lastFix) lastSpeedKmh = Math.min(computeImpliedSpeedKmh(lastFix, fix), MAX_VEHICLE_SPEED_KMH);
      lastFix = fix;
    }
    candidates = [];
    return fixes;
  }

  /** `newest` has confirmed the earlier candidates, but can be an outlier itself. */
  function acceptCandidatesBefore(newest: LocationFix): LocationFix[] {
    return [...acceptFixes(candidates.slice(0, -1)), ...addFix(newest)];
  }

  function isExpected(origin: LocationFix, fix: LocationFix): boolean {
    // A timestamp far in the future needs confirmation too: accepting it would make every later fix out of order.
    return fix.timeMs - origin.timeMs <= MAX_PREDICTION_MS && isReachable(origin, fix, lastSpeedKmh);
  }

  function continuesCandidates(fix: LocationFix): boolean {
    const newest = candidates.at(-1);
    if (!newest) return true;
    const origin = lastFix ?? candidates[0] ?? newest;
    const hasReturned = computeDistanceM(origin, fix) < MAX_RETURN_RATIO * computeDistanceM(origin, newest);
    return !hasReturned && fix.timeMs > newest.timeMs && isReachable(newest, fix, MAX_VEHICLE_SPEED_KMH);
  }

  function confirmFirstFix(): LocationFix[] {
    const [first, second, third] = candidates;
    if (!first || !second) return [];
    const firstIntervalMs = second.timeMs - first.timeMs;
    if (!third) {
      const reportedSpeedKmh = Math.max(0, second.speedMps ?? 0) * KMH_PER_MPS;
      const isConfirmed = firstIntervalMs <= MAX_PREDICTION_MS && isReachable(first, second, reportedSpeedKmh);
      return isConfirmed ? acceptFixes(candidates) : [];
    }
    const isCached = firstIntervalMs > CACHED_FIX_INTERVAL_RATIO * (third.timeMs - second.timeMs);
    if (!isCached && isReachable(first, second, computeImpliedSpeedKmh(second, third)))
      return acceptCandidatesBefore(third);
    candidates.shift();
    return confirmFirstFix();
  }

  function confirmJump(origin: LocationFix, newest: LocationFix): LocationFix[] {
    const [first, second] = candidates;
    if (!first || !second) return [];
    const isExplainedBySpeed = isReachable(origin, first, computeImpliedSpeedKmh(first, second));
    const hasPersisted =
      candidates.length >= JUMP_CONFIRMATION_COUNT && newest.timeMs - first.timeMs >= JUMP_CONFIRMATION_MS;
    return isExplainedBySpeed || hasPersisted ? acceptCandidatesBefore(newest) : [];
  }

  function addFix(fix: LocationFix): LocationFix[] {
    if (lastFix && fix.timeMs <= lastFix.timeMs) return [];
    if (candidates.some((candidate) => candidate.timeMs === fix.timeMs)) return [];
    if (lastFix && isExpected(lastFix, fix)) return acceptFixes([fix]);
    if (!continuesCandidates(fix)) candidates = [];
    candidates.push(fix);
    return lastFix ? confirmJump(lastFix, fix) : confirmFirstFix();
  }

  return {
    addFix,
    flushFixes() {
      const [first] = candidates;
      if (!first) return [];
      const isPlausible = lastFix ? isReachable(lastFix, first, lastSpeedKmh) : candidates.length > 1;
      return isPlausible ? acceptFixes(candidates) : [];
    },
  };
}
