import { randomLcg, randomNormal } from 'd3-random';

import { KMH_PER_MPS } from '../../src/constants/units';
import type { Coordinate } from '../../src/database/entities';
import type { LocationFix } from '../../src/services/gps/locationSource';
import { offsetCoordinate } from '../../src/utils/geo';

import type { Route, RouteLeg } from './routes';

const ACCELERATION_MPS2 = 2;
const BRAKING_MPS2 = 1.8;
const MAX_BRAKING_MPS2 = 4;
const TURN_DEGREES_PER_METER = 0.8;
const INITIAL_HEADING_DEGREES = 40;

/** A receiver's position error drifts: each second keeps this share of the previous error. */
const POSITION_ERROR_RETENTION = 0.95;
const POSITION_ERROR_STEP_M = 0.4;
const SPEED_ERROR_MPS = 0.04;

/** Plain data, so that the preview can save it and continue the drive after a reload. */
export interface DriveState {
  position: Coordinate;
  distanceM: number;
  speedMps: number;
  headingDegrees: number;
  remainingTurnDegrees: number;
  legIndex: number;
  legDistanceM: number;
  remainingStopS: number;
}

export function createDriveState(route: Route): DriveState {
  return {
    position: route.origin,
    distanceM: 0,
    speedMps: 0,
    headingDegrees: INITIAL_HEADING_DEGREES,
    remainingTurnDegrees: 0,
    legIndex: 0,
    legDistanceM: 0,
    remainingStopS: 0,
  };
}

function clampValue(value: number, min: number, max: number): number {
  return Math.min(max, Math.max(min, value));
}

function getLeg(route: Route, legIndex: number): RouteLeg {
  const leg = route.legs[legIndex % route.legs.length];
  if (!leg) throw new Error('route.legs is empty.');
  return leg;
}

function getRouteSpeedMps(leg: RouteLeg, state: DriveState): number {
  if (state.remainingStopS > 0) return 0;
  const trafficFactor = 1 + 0.06 * Math.sin(state.distanceM / 640) + 0.015 * Math.sin(state.distanceM / 170);
  const cruiseSpeedMps = (leg.speedKmh / KMH_PER_MPS) * trafficFactor;
  if (leg.stopS === 0) return cruiseSpeedMps;
  return Math.min(
    cruiseSpeedMps,
    Math.sqrt(2 * BRAKING_MPS2 * Math.max(1, leg.lengthM - state.legDistanceM - state.speedMps)),
  );
}

/** Returns the state one second later. A `fixedSpeedKmh` replaces the route's speeds and stops. */
export function advanceDrive(route: Route, state: DriveState, fixedSpeedKmh: number | null): DriveState {
  const leg = getLeg(route, state.legIndex);
  const targetSpeedMps = fixedSpeedKmh === null ? getRouteSpeedMps(leg, state) : fixedSpeedKmh / KMH_PER_MPS;
  const speedMps = clampValue(targetSpeedMps, state.speedMps - MAX_BRAKING_MPS2, state.speedMps + ACCELERATION_MPS2);
  const stepM = (state.speedMps + speedMps) / 2;
  const distanceM = state.distanceM + stepM;

  const turnDegrees = clampValue(
    state.remainingTurnDegrees,
    -stepM * TURN_DEGREES_PER_METER,
    stepM * TURN_DEGREES_PER_METER,
  );
  const headingDegrees = state.headingDegrees + turnDegrees;
  const bendDegrees = 24 * Math.sin(distanceM / 520) + 9 * Math.sin(distanceM / 140);
  const bearing = ((headingDegrees + bendDegrees) * Math.PI) / 180;

  const next: DriveState = {
    position: offsetCoordinate(state.position, stepM * Math.cos(bearing), stepM * Math.sin(bearing)),
    distanceM,
    speedMps,
    headingDegrees,
    remainingTurnDegrees: state.remainingTurnDegrees - turnDegrees,
    legIndex: state.legIndex,
    legDistanceM: state.legDistanceM + stepM,
    remainingStopS: Math.max(0, state.remainingStopS - 1),
  };
  if (next.legDistanceM < leg.lengthM) return next;
  const legIndex = state.legIndex + 1;
  return {
    ...next,
    legIndex,
    legDistanceM: 0,
    remainingStopS: leg.stopS,
    remainingTurnDegrees: getLeg(route, legIndex).turnDegrees,
  };
}

/** Returns a function that measures a drive state as a phone's receiver would, with repeatable noise. */
export function createSimulatedReceiver(
  seed: number,
): (route: Route, state: DriveState, timeMs: number) => LocationFix {
  const getNoise = randomNormal.source(randomLcg(seed))();
  let northErrorM = 0;
  let eastErrorM = 0;

  return (route, { position, distanceM, speedMps }, timeMs) => {
    northErrorM = northErrorM * POSITION_ERROR_RETENTION + getNoise() * POSITION_ERROR_STEP_M;
    eastErrorM = eastErrorM * POSITION_ERROR_RETENTION + getNoise() * POSITION_ERROR_STEP_M;
    const hillFactor = 1 + 0.36 * Math.sin(distanceM / 2300) + 0.14 * Math.sin(distanceM / 610);
    return {
      ...offsetCoordinate(position, northErrorM, eastErrorM),
      timeMs,
      altM: route.meanAltitudeM * hillFactor + northErrorM / 2,
      speedMps: Math.abs(speedMps + getNoise() * SPEED_ERROR_MPS),
      accuracyM: 3 + Math.hypot(northErrorM, eastErrorM) / 2,
    };
  };
}
