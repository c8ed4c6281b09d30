import { MS_PER_SECOND, SECONDS_PER_HOUR } from '../../constants/units';
import type { EngineSample, Trip, TripFigures, TripPoint } from '../../database/entities';
import { computeSpeedKmh, MAX_FIX_INTERVAL_MS } from '../gps/fixMath';

import type { Step } from './distanceMeter';
import { roundPoint } from './roundPoint';
import { addToRouteSample, EMPTY_ROUTE_SAMPLE, getRoutePreview, type RouteSample } from './routeSample';

/** The running totals of a trip's points. Live and imported trips both get their figures from it. */
export interface Track extends Pick<TripFigures, 'maxSpeedKmh' | 'hadObd' | 'fuelUsedL' | 'fuelDistanceM'> {
  lastPoint: TripPoint | null;
  movingTimeMs: number;
  routeSample: RouteSample;
}

export const EMPTY_TRACK: Track = {
  lastPoint: null,
  movingTimeMs: 0,
  maxSpeedKmh: 0,
  hadObd: false,
  fuelUsedL: null,
  fuelDistanceM: 0,
  routeSample: EMPTY_ROUTE_SAMPLE,
};

/** The fuel rate is unknown during a signal gap, so such a step counts towards neither fuel nor its distance. */
function addFuel(track: Track, point: TripPoint, step: Step): Pick<Track, 'fuelUsedL' | 'fuelDistanceM'> {
  const { fuelUsedL, fuelDistanceM } = track;
  if (point.consumptionLph === null || step.intervalMs > MAX_FIX_INTERVAL_MS) return { fuelUsedL, fuelDistanceM };
  return {
    fuelUsedL: (fuelUsedL ?? 0) + (point.consumptionLph * step.intervalMs) / MS_PER_SECOND / SECONDS_PER_HOUR,
    fuelDistanceM: fuelDistanceM + step.distanceM,
  };
}

/** Adds the point at which `step` ends. */
export function extendTrack(track: Track, step: Step, engineSample: EngineSample): Track & { lastPoint: TripPoint } {
  const { lastPoint } = track;
  const fix = step.meter.lastFix;
  const point = roundPoint({
    ...fix,
    ...engineSample,
    pointIndex: lastPoint ? lastPoint.pointIndex + 1 : 0,
    segmentIndex: lastPoint ? lastPoint.segmentIndex + Number(step.startsSegment) : 0,
    distanceM: (lastPoint?.distanceM ?? 0) + step.distanceM,
  });
  return {
    ...addFuel(track, point, step),
    lastPoint: point,
    movingTimeMs: track.movingTimeMs + step.movingTimeMs,
    // A parked receiver reports speeds too, but they come with no distance.
    maxSpeedKmh: step.distanceM > 0 ? Math.max(track.maxSpeedKmh, fix.speedKmh) : track.maxSpeedKmh,
    hadObd: track.hadObd || Object.values(engineSample).some((value) => value !== null),
    routeSample: addToRouteSample(track.routeSample, fix, point.distanceM),
  };
}

export function getTrackFigures(track: Track, durationMs: number): TripFigures & Pick<Trip, 'pointCount'> {
  const { lastPoint, movingTimeMs, maxSpeedKmh, hadObd, fuelUsedL, fuelDistanceM } = track;
  const distanceM = lastPoint?.distanceM ?? 0;
  return {
    distanceM,
    movingTimeS: Math.floor(movingTimeMs / MS_PER_SECOND),
    durationS: Math.floor(durationMs / MS_PER_SECOND),
    maxSpeedKmh,
    // Distance comes from positions and the maximum from reported speeds, so the quotient can exceed the maximum.
    avgSpeedKmh: movingTimeMs > 0 ? Math.min(computeSpeedKmh(distanceM, movingTimeMs), maxSpeedKmh) : 0,
    hadObd,
    fuelUsedL,
    fuelDistanceM,
    pointCount: lastPoint ? lastPoint.pointIndex + 1 : 0,
  };
}

export function getTrackPreview({ lastPoint, routeSample }: Track): Trip['routePreview'] {
  return lastPoint ? getRoutePreview(routeSample, lastPoint) : [];
}
