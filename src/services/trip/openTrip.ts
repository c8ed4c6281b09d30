import { MS_PER_MINUTE } from '../../constants/units';
import type { PauseReason, Trip, TripPoint } from '../../database/entities';

import type { SampledFix } from './autoStart';
import { measureStep, type DistanceMeter } from './distanceMeter';
import { EMPTY_TRACK, extendTrack, getTrackFigures, getTrackPreview, type Track } from './track';

const AUTO_PAUSE_DELAY_MS = 10 * MS_PER_MINUTE;
const LONG_PAUSE_MS = 30 * MS_PER_MINUTE;

/** The trip as it was at `timeMs`: a moment at which it can be finished later. */
export interface TripSnapshot {
  timeMs: number;
  track: Track;
  /** The paused time up to `timeMs`. */
  pausedMs: number;
}

/** The state of a trip that is not finished: plain immutable data, with all times on the trip's own timeline. */
export interface OpenTrip {
  /** The trip as it was created. Its figures are not kept current. */
  trip: Trip;
  /** Null until the first fix of a segment. */
  meter: DistanceMeter | null;
  atLastPoint: TripSnapshot;
  atLastMovement: TripSnapshot;
  /** The total of the pauses that have ended. */
  pausedMs: number;
  pause: { reason: PauseReason; startedAtMs: number; wasReminded: boolean } | null;
  /** When recording last began: at Start, at Resume, or on return to the app. Earlier fixes are not recorded. */
  activatedAtMs: number;
}

export function createOpenTrip(trip: Trip): OpenTrip {
  const snapshot = { timeMs: trip.startedAtMs, track: EMPTY_TRACK, pausedMs: 0 };
  return {
    trip,
    meter: null,
    atLastPoint: snapshot,
    atLastMovement: snapshot,
    pausedMs: 0,
    pause: null,
    activatedAtMs: trip.startedAtMs,
  };
}

function endPause(openTrip: OpenTrip, timeMs: number): OpenTrip {
  if (!openTrip.pause) return openTrip;
  return { ...openTrip, pause: null, pausedMs: openTrip.pausedMs + Math.max(0, timeMs - openTrip.pause.startedAtMs) };
}

/** The gap to the next fix will add no distance. */
export function endSegment(openTrip: OpenTrip): OpenTrip {
  return { ...openTrip, meter: null };
}

/** After `endSegment`, rejects fixes from before `timeMs`: a cached one would put the gap into the new segment. */
export function prepareSegment(openTrip: OpenTrip, timeMs: number): OpenTrip {
  return openTrip.meter ? openTrip : { ...openTrip, activatedAtMs: timeMs };
}

export function pauseByHand(openTrip: OpenTrip, timeMs: number): OpenTrip {
  if (openTrip.pause?.reason === 'manual') return openTrip;
  const startedAtMs = Math.max(timeMs, openTrip.atLastPoint.timeMs);
  return { ...endSegment(endPause(openTrip, timeMs)), pause: { reason: 'manual', startedAtMs, wasReminded: false } };
}

export function resumeByHand(openTrip: OpenTrip, timeMs: number): OpenTrip {
  return openTrip.pause ? { ...endPause(openTrip, timeMs), activatedAtMs: timeMs } : openTrip;
}

/** The pause is dated when it was due, however late this runs. */
export function applyAutoPause(openTrip: OpenTrip, timeMs: number): OpenTrip {
  const dueTimeMs = Math.max(openTrip.atLastMovement.timeMs, openTrip.activatedAtMs) + AUTO_PAUSE_DELAY_MS;
  if (openTrip.pause || timeMs < dueTimeMs) return openTrip;
  return { ...openTrip, pause: { reason: 'auto', startedAtMs: dueTimeMs, wasReminded: false } };
}

export function getLongPauseAction({ pause, trip }: OpenTrip, timeMs: number): 'finish' | 'remind' | null {
  if (!pause || pause.wasReminded || timeMs - pause.startedAtMs < LONG_PAUSE_MS) return null;
  return trip.isAutoStarted && pause.reason === 'auto' ? 'finish' : 'remind';
}

export function markReminded(openTrip: OpenTrip): OpenTrip {
  return { ...openTrip, pause: openTrip.pause && { ...openTrip.pause, wasReminded: true } };
}

/** `point` is null when the fix is not recorded. */
export function recordFix(
  openTrip: OpenTrip,
  { fix, engineSample }: SampledFix,
): { openTrip: OpenTrip; point: TripPoint | null } {
  const lastFix = openTrip.meter?.lastFix ?? openTrip.atLastPoint.track.lastPoint;
  const isOutdated = fix.timeMs < openTrip.activatedAtMs || (lastFix !== null && fix.timeMs <= lastFix.timeMs);
  if (isOutdated || openTrip.pause?.reason === 'manual') return { openTrip, point: null };

  const step = measureStep(openTrip.meter, fix);
  const hasMoved = step.distanceM > 0;
  // An automatic pause records no points, except the first of a segment, which marks the gap before it.
  if (openTrip.pause && !hasMoved && !step.startsSegment)
    return { openTrip: { ...openTrip, meter: step.meter }, point: null };

  // After a long tunnel, the step shows that the vehicle was moving during what looked like a pause.
  const resumedTrip = hasMoved ? endPause(openTrip, fix.timeMs - step.movingTimeMs) : openTrip;
  const track = extendTrack(openTrip.atLastPoint.track, step, engineSample);
  const atLastPoint = { timeMs: fix.timeMs, track, pausedMs: endPause(resumedTrip, fix.timeMs).pausedMs };
  const atLastMovement = hasMoved ? atLastPoint : openTrip.atLastMovement;
  return { openTrip: { ...resumedTrip, meter: step.meter, atLastPoint, atLastMovement }, point: track.lastPoint };
}

export function takeSnapshot(openTrip: OpenTrip, timeMs: number): TripSnapshot {
  // A fix can be dated slightly later than its arrival.
  const snapshotTimeMs = Math.max(timeMs, openTrip.atLastPoint.timeMs);
  const { pausedMs } = endPause(openTrip, snapshotTimeMs);
  return { timeMs: snapshotTimeMs, track: openTrip.atLastPoint.track, pausedMs };
}

function applyFigures(trip: Trip, { timeMs, track, pausedMs }: TripSnapshot): Trip {
  return { ...trip, ...getTrackFigures(track, timeMs - trip.startedAtMs - pausedMs) };
}

export function getCurrentTrip(openTrip: OpenTrip, timeMs: number): Trip {
  const { trip, pause } = openTrip;
  const state = pause ? 'paused' : 'recording';
  return { ...applyFigures(trip, takeSnapshot(openTrip, timeMs)), state, pauseReason: pause?.reason ?? null };
}

export function getFinishedTrip({ trip }: OpenTrip, end: TripSnapshot): Trip {
  return {
    ...applyFigures(trip, end),
    state: 'finished',
    endedAtMs: end.timeMs,
    routePreview: getTrackPreview(end.track),
  };
}
