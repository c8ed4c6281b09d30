import { MS_PER_MINUTE } from '../../constants/units';

import type { LocationFix } from './locationSource';

/** The newest fix of a location event is normally this close to its arrival. */
const MAX_LATENCY_MS = 2000;

/** No event is delivered this late, so at first a larger difference is taken as the offset at once. */
const MAX_DELIVERY_DELAY_MS = 10 * MS_PER_MINUTE;

/** Any other difference is adopted once it has stayed the same for a while; a backlog of events catches up instead. */
const OFFSET_CONFIRMATION_MS = 2000;
const OFFSET_TOLERANCE_MS = 1000;

export interface ReceiverClock {
  /** Returns the fixes of an event that arrived at `nowMs`, dated by that clock, without those from its future. */
  convertFixes: (fixes: LocationFix[], nowMs: number) => LocationFix[];
}

/**
 * Tracks the offset of the receiver's timestamps. Their intervals are exact, but their date can be wrong (week-number
 * rollover), and on most phones they jump with the phone's clock.
 */
export function createReceiverClock(): ReceiverClock {
  let offsetMs = 0;
  let isOffsetConfirmed = false;
  let candidate: { offsetMs: number; sinceMs: number } | null = null;

  function updateOffset(observedOffsetMs: number, nowMs: number): void {
    const errorMs = Math.abs(observedOffsetMs - offsetMs);
    if (errorMs <= MAX_LATENCY_MS) {
      isOffsetConfirmed = true;
      candidate = null;
      return;
    }
    if (!candidate || Math.abs(observedOffsetMs - candidate.offsetMs) > OFFSET_TOLERANCE_MS) {
      candidate = { offsetMs: observedOffsetMs, sinceMs: nowMs };
    }
    const isInitialOffset = !isOffsetConfirmed && errorMs > MAX_DELIVERY_DELAY_MS;
    if (isInitialOffset || nowMs - candidate.sinceMs >= OFFSET_CONFIRMATION_MS) {
      offsetMs = observedOffsetMs;
      candidate = null;
    }
  }

  return {
    convertFixes(fixes, nowMs) {
      const newestTimeMs = fixes.reduce((timeMs, fix) => Math.max(timeMs, fix.timeMs), -Infinity);
      if (Number.isFinite(newestTimeMs)) updateOffset(nowMs - newestTimeMs, nowMs);
      return fixes
        .map((fix) => ({ ...fix, timeMs: Math.round(fix.timeMs + offsetMs) }))
        .filter((fix) => fix.timeMs <= nowMs + MAX_LATENCY_MS);
    },
  };
}
