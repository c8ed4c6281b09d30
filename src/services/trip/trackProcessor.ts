import {
  NO_ENGINE_SAMPLE,
  type EngineSample,
  type Trip,
  type TripFigures,
  type TripPoint,
} from '../../database/entities';
import { createFixFilter } from '../gps/fixFilter';
import type { LocationFix } from '../gps/locationSource';
import type { AcceptedFix } from '../gps/speedFilter';

import { measureStep, type DistanceMeter } from './distanceMeter';
import { EMPTY_TRACK, extendTrack, getTrackFigures, getTrackPreview } from './track';

interface TrackSummary extends TripFigures, Pick<Trip, 'startedAtMs' | 'pointCount' | 'routePreview'> {
  endedAtMs: number;
}

export interface TrackProcessor {
  /** Returns the points that are now complete. A fix can be held until later ones confirm it, or be dropped. */
  addFix: (fix: LocationFix, engineSample?: EngineSample) => TripPoint[];
  /** Returns the segment's remaining points. The gap to the next segment adds no distance and no duration. */
  endSegment: () => TripPoint[];
  /** Null while there is no point. */
  getSummary: () => TrackSummary | null;
}

/** Turns a recorded track into points and figures, with the filter and the rules of a live trip. */
export function createTrackProcessor(): TrackProcessor {
  const heldEngineSamples = new Map<number, EngineSample>();
  let filter = createFixFilter();
  let meter: DistanceMeter | null = null;
  let track = EMPTY_TRACK;
  let startedAtMs: number | null = null;
  let durationMs = 0;
  let timeShiftMs = 0;

  function createPoint(fix: AcceptedFix): TripPoint {
    // Tracks of one file can overlap or be out of order, but a trip's timeline never runs backwards.
    if (!meter && track.lastPoint) timeShiftMs = Math.max(0, track.lastPoint.timeMs + 1 - fix.timeMs);
    const step = measureStep(meter, { ...fix, timeMs: fix.timeMs + timeShiftMs });
    const extendedTrack = extendTrack(track, step, heldEngineSamples.get(fix.timeMs) ?? NO_ENGINE_SAMPLE);
    meter = step.meter;
    track = extendedTrack;
    startedAtMs ??= fix.timeMs;
    durationMs += step.intervalMs;
    return extendedTrack.lastPoint;
  }

  function createPoints(fixes: AcceptedFix[]): TripPoint[] {
    const points = fixes.map(createPoint);
    if (points.length > 0) heldEngineSamples.clear();
    return points;
  }

  return {
    addFix(fix, engineSample) {
      if (engineSample) heldEngineSamples.set(fix.timeMs, engineSample);
      return createPoints(filter.addFix(fix));
    },
    endSegment() {
      const points = createPoints(filter.flushFixes());
      filter = createFixFilter();
      meter = null;
      return points;
    },
    getSummary() {
      if (!track.lastPoint || startedAtMs === null) return null;
      const routePreview = getTrackPreview(track);
      return { ...getTrackFigures(track, durationMs), startedAtMs, endedAtMs: track.lastPoint.timeMs, routePreview };
    },
  };
}
