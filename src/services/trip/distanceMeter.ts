import { MIN_MOVING_SPEED_KMH } from '../../constants/trips';
import { MS_PER_MINUTE } from '../../constants/units';
import { computeDistanceM } from '../../utils/geo';
import {
  computeImpliedSpeedKmh,
  computeTravelM,
  getAccuracyM,
  isSignalGap,
  MAX_VEHICLE_SPEED_KMH,
} from '../gps/fixMath';
import type { AcceptedFix } from '../gps/speedFilter';

/** Distance is summed over chords of at least this length, because shorter ones mostly measure receiver noise. */
const MIN_CHORD_M = 10;
const MIN_CHORD_PER_ACCURACY = 2;

/** A departure counts once it is a full chord long and the speeds account for this much of it. */
const MIN_EXPLAINED_FRACTION = 0.5;

/** A displacement that no speed explains counts from this length, if it is accurate and lasts. */
const MIN_UNEXPLAINED_DISPLACEMENT_M = 50;
const MIN_UNEXPLAINED_PER_ACCURACY = 4;
const MIN_UNEXPLAINED_DURATION_MS = MS_PER_MINUTE;

/** Well beyond the drift of a parked receiver, so it counts at once. */
const CERTAIN_DISPLACEMENT_M = 150;

/** The position filter drops the first seconds of a jump, so the step can be longer than a signal gap's minimum. */
const MAX_JUMP_INTERVAL_MS = 7000;

/** A receiver can repeat an old position for this long, and then catch up in one jump. */
const MAX_POSITION_LAG_MS = MS_PER_MINUTE;

export interface DistanceMeter {
  lastFix: AcceptedFix;
  /** The start of the current chord. It stays in place while the vehicle is parked. */
  referenceFix: AcceptedFix;
  /** The part of the current chord that earlier steps have already reported. */
  reportedChordM: number;
  isMoving: boolean;
  /** The distance that the speeds imply since the last standstill. */
  speedTravelM: number;
  /** Since when every fix has shown an unexplained displacement. */
  displacedSinceMs: number | null;
  /** True while the position stays away after jumping at a standstill. */
  hasJumped: boolean;
}

/** What lies between two consecutive fixes. */
export interface Step {
  /** The state after the step. */
  meter: DistanceMeter;
  /** True for the first fix, which has no predecessor. */
  startsSegment: boolean;
  intervalMs: number;
  distanceM: number;
  movingTimeMs: number;
}

function createDistanceMeter(fix: AcceptedFix): DistanceMeter {
  return {
    lastFix: fix,
    referenceFix: fix,
    reportedChordM: 0,
    isMoving: false,
    speedTravelM: 0,
    displacedSinceMs: null,
    hasJumped: false,
  };
}

function isMovingStep(from: AcceptedFix, to: AcceptedFix): boolean {
  return isSignalGap(from, to) ? computeImpliedSpeedKmh(from, to) > MIN_MOVING_SPEED_KMH : to.speedKmh > 0;
}

function computeExplainedTravelM(from: AcceptedFix, to: AcceptedFix): number {
  // A vehicle that lost the signal while moving can have had any speed during the gap.
  if (isSignalGap(from, to) && from.speedKmh > 0) return computeDistanceM(from, to);
  return computeTravelM((from.speedKmh + to.speedKmh) / 2, to.timeMs - from.timeMs);
}

function continuesMoving({ isMoving, lastFix }: DistanceMeter, fix: AcceptedFix): boolean {
  if (!isMoving) return false;
  if (isSignalGap(lastFix, fix) && computeDistanceM(lastFix, fix) >= MIN_UNEXPLAINED_DISPLACEMENT_M) return true;
  return fix.speedKmh > 0 && isMovingStep(lastFix, fix);
}

function isDisplaced(referenceFix: AcceptedFix, fix: AcceptedFix, chordM: number): boolean {
  const noiseM = MIN_UNEXPLAINED_PER_ACCURACY * (getAccuracyM(referenceFix) + getAccuracyM(fix));
  return chordM >= Math.max(MIN_UNEXPLAINED_DISPLACEMENT_M, noiseM);
}

/** A receiver that switches to Wi-Fi positioning does this, and can stay at the wrong position for minutes. */
function isStandstillJump(from: AcceptedFix, to: AcceptedFix): boolean {
  const isStanding = from.speedKmh === 0 && to.speedKmh === 0;
  return (
    isStanding &&
    to.timeMs - from.timeMs <= MAX_JUMP_INTERVAL_MS &&
    computeDistanceM(from, to) >= MIN_UNEXPLAINED_DISPLACEMENT_M
  );
}

/** Measures the step from `meter.lastFix` to `fix`, which must be later. A null `meter` starts a segment. */
export function measureStep(meter: DistanceMeter | null, fix: AcceptedFix): Step {
  const emptyStep = { meter: createDistanceMeter(fix), intervalMs: 0, distanceM: 0, movingTimeMs: 0 };
  if (!meter) return { ...emptyStep, startsSegment: true };
  const { lastFix, referenceFix } = meter;
  const intervalMs = fix.timeMs - lastFix.timeMs;
  const chordM = computeDistanceM(referenceFix, fix);
  // No vehicle made this jump, so one of its ends was a wrong position.
  if (chordM > computeTravelM(MAX_VEHICLE_SPEED_KMH, intervalMs + MAX_POSITION_LAG_MS)) {
    return { ...emptyStep, startsSegment: false, intervalMs };
  }

  const movingTimeMs = isMovingStep(lastFix, fix) ? intervalMs : 0;
  const speedTravelM = movingTimeMs > 0 ? meter.speedTravelM + computeExplainedTravelM(lastFix, fix) : 0;
  const displacedSinceMs = isDisplaced(referenceFix, fix, chordM) ? (meter.displacedSinceMs ?? fix.timeMs) : null;
  const displacedDurationMs = fix.timeMs - (displacedSinceMs ?? fix.timeMs);
  const isFullChord = chordM >= Math.max(MIN_CHORD_M, MIN_CHORD_PER_ACCURACY * getAccuracyM(fix));
  const isDeparture = isFullChord && speedTravelM >= MIN_EXPLAINED_FRACTION * chordM;
  const isMoving = isDeparture || continuesMoving(meter, fix);
  const hasJumped =
    displacedSinceMs !== null && fix.speedKmh === 0 && (meter.hasJumped || isStandstillJump(lastFix, fix));
  const hasRelocated =
    !hasJumped && (chordM >= CERTAIN_DISPLACEMENT_M || displacedDurationMs >= MIN_UNEXPLAINED_DURATION_MS);

  const reportedChordM = isMoving || hasRelocated ? Math.max(meter.reportedChordM, chordM) : meter.reportedChordM;
  const isChordComplete = hasRelocated || (isMoving && isFullChord);
  return {
    meter: isChordComplete
      ? { ...createDistanceMeter(fix), isMoving }
      : { lastFix: fix, referenceFix, reportedChordM, isMoving, speedTravelM, displacedSinceMs, hasJumped },
    startsSegment: false,
    intervalMs,
    distanceM: reportedChordM - meter.reportedChordM,
    movingTimeMs,
  };
}
