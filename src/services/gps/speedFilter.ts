import { MIN_MOVING_SPEED_KMH } from '../../constants/trips';
import { KMH_PER_MPS, MS_PER_SECOND } from '../../constants/units';
import { roundTo } from '../../utils/round';

import { appendToHistory, deriveSpeedKmh } from './derivedSpeed';
import { computeImpliedSpeedKmh, MAX_VEHICLE_SPEED_KMH, type TimedPosition } from './fixMath';
import type { LocationFix } from './locationSource';

/** Changes of speed per second: up to the first is ordinary, and above the second is always a spike. */
const ORDINARY_CHANGE_KMH = 20;
const MAX_CHANGE_KMH = 50;

/** The permitted change stops growing here; otherwise any spike would pass after a gap. */
const MAX_CHANGE_INTERVAL_S = 2;

/** A reported speed agrees with the positions when it is this close to the implied speed. */
const MAX_DISAGREEMENT_KMH = 20;

const SPEED_FRACTION_DIGITS = 2;

/** A fix that passed every filter. */
export interface AcceptedFix extends Omit<LocationFix, 'speedMps'> {
  /** 0 at a standstill. */
  speedKmh: number;
}

export interface SpeedFilter {
  /** Returns `fix` with its speed. The first fixes are held until a speed is known, and then returned with it. */
  addFix: (fix: LocationFix) => AcceptedFix[];
  /** Returns the held fixes, for a track that has no further fix. */
  flushFixes: () => AcceptedFix[];
}

/** Android reports an unknown speed as 0, so the positions decide whether a reported standstill is one. */
function getReportedSpeedKmh({ speedMps }: LocationFix): number | null {
  const speedKmh = (speedMps ?? 0) * KMH_PER_MPS;
  return speedKmh >= MIN_MOVING_SPEED_KMH ? speedKmh : null;
}

function normalizeSpeedKmh(speedKmh: number): number {
  return speedKmh < MIN_MOVING_SPEED_KMH ? 0 : roundTo(speedKmh, SPEED_FRACTION_DIGITS);
}

/** Uses the reported speed unsmoothed, and the speed derived from positions when it is unknown or a spike. */
export function createSpeedFilter(): SpeedFilter {
  let history: TimedPosition[] = [];
  let lastFix: LocationFix | null = null;
  let lastSpeedKmh: number | null = null;
  let heldFixes: LocationFix[] = [];

  function isCredible(speedKmh: number, fix: LocationFix): boolean {
    if (!lastFix) return false;
    const agreesWithPositions = Math.abs(speedKmh - computeImpliedSpeedKmh(lastFix, fix)) <= MAX_DISAGREEMENT_KMH;
    if (lastSpeedKmh === null) return agreesWithPositions;
    const intervalS = Math.min(Math.max(1, (fix.timeMs - lastFix.timeMs) / MS_PER_SECOND), MAX_CHANGE_INTERVAL_S);
    const changeKmh = Math.abs(speedKmh - lastSpeedKmh) / intervalS;
    return changeKmh <= (agreesWithPositions ? MAX_CHANGE_KMH : ORDINARY_CHANGE_KMH);
  }

  function selectSpeedKmh(fix: LocationFix): number | null {
    const reportedSpeedKmh = getReportedSpeedKmh(fix);
    if (reportedSpeedKmh !== null && isCredible(reportedSpeedKmh, fix)) return reportedSpeedKmh;
    const derivedSpeedKmh = deriveSpeedKmh(history);
    return derivedSpeedKmh !== null && derivedSpeedKmh <= MAX_VEHICLE_SPEED_KMH ? derivedSpeedKmh : lastSpeedKmh;
  }

  function releaseFixes(speedKmh: number): AcceptedFix[] {
    const fixes = heldFixes;
    heldFixes = [];
    return fixes.map(({ timeMs, lat, lon, altM, accuracyM }) => ({
      timeMs,
      lat,
      lon,
      altM,
      accuracyM,
      speedKmh: normalizeSpeedKmh(speedKmh),
    }));
  }

  return {
    addFix(fix) {
      history = appendToHistory(history, fix);
      lastSpeedKmh = selectSpeedKmh(fix);
      lastFix = fix;
      heldFixes.push(fix);
      return lastSpeedKmh === null ? [] : releaseFixes(lastSpeedKmh);
    },
    flushFixes() {
      const [first, second] = heldFixes;
      return first && second ? releaseFixes(computeImpliedSpeedKmh(first, second)) : [];
    },
  };
}
