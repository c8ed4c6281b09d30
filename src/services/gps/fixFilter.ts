import { isValidCoordinate } from '../../utils/geo';

import type { LocationFix } from './locationSource';
import { createPositionFilter } from './positionFilter';
import { createSpeedFilter, type AcceptedFix } from './speedFilter';

export interface FixFilter {
  /** Returns the fixes that are now accepted, oldest first: usually `fix` alone, with its speed. */
  addFix: (fix: LocationFix) => AcceptedFix[];
  /** Returns the held fixes that are plausible, for a track that has no further fix. */
  flushFixes: () => AcceptedFix[];
}

function isValidFix(fix: LocationFix): boolean {
  // Receivers and file writers use (0, 0) for "no position".
  const isPlaceholder = fix.lat === 0 && fix.lon === 0;
  return isValidCoordinate(fix) && !isPlaceholder && Number.isFinite(fix.timeMs) && (fix.accuracyM ?? 0) >= 0;
}

/** Drops invalid, duplicate and out-of-order fixes and outliers, and gives each remaining fix a speed. */
export function createFixFilter(): FixFilter {
  const positionFilter = createPositionFilter();
  const speedFilter = createSpeedFilter();
  return {
    addFix: (fix) => (isValidFix(fix) ? positionFilter.addFix(fix).flatMap(speedFilter.addFix) : []),
    flushFixes: () => [...positionFilter.flushFixes().flatMap(speedFilter.addFix), ...speedFilter.flushFixes()],
  };
}
