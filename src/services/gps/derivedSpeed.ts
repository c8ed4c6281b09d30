import { MIN_MOVING_SPEED_KMH } from '../../constants/trips';
import { computeDistanceM } from '../../utils/geo';

import { computeImpliedSpeedKmh, getAccuracyM, isSignalGap, type TimedPosition } from './fixMath';

const HISTORY_DURATION_MS = 10_000;
const MIN_HISTORY_LENGTH = 3;

/** Over a shorter interval, position noise dominates the implied speed. */
const MIN_STEP_MS = 900;

/** The position clearly advances when it leaves its accuracy circle along a mostly straight path. */
const MIN_DISPLACEMENT_PER_ACCURACY = 1.5;
const MIN_STRAIGHTNESS = 0.6;

/** A step of this length is a jump, rather than an advance, when the other steps add almost no displacement. */
const MIN_JUMP_M = 30;

/** How far the speed may exceed the slower of the last two steps. One displaced position lengthens only one. */
const MAX_STEP_SPEED_RATIO = 1.15;

/** The speed is limited to that over a baseline long enough for the accuracy, so that a position correction is no spike. */
const BASELINE_PER_ACCURACY = 6;
const MAX_BASELINE_DURATION_MS = 5000;

/** Returns `history` with `position` appended and expired positions removed. */
export function appendToHistory(history: TimedPosition[], position: TimedPosition): TimedPosition[] {
  const newest = history.at(-1);
  if (newest && position.timeMs - newest.timeMs < MIN_STEP_MS) return history;
  return [...history, position].filter(
    ({ timeMs }, index) =>
      position.timeMs - timeMs <= HISTORY_DURATION_MS || index > history.length - MIN_HISTORY_LENGTH,
  );
}

function isClearlyAdvancing(history: TimedPosition[], newest: TimedPosition): boolean {
  let pathM = 0;
  let longestStepM = 0;
  let worstAccuracyM = getAccuracyM(newest);
  let later = newest;
  for (const position of history.slice(0, -1).reverse()) {
    const stepM = computeDistanceM(position, later);
    pathM += stepM;
    longestStepM = Math.max(longestStepM, stepM);
    worstAccuracyM = Math.max(worstAccuracyM, getAccuracyM(position));
    later = position;
    const displacementM = computeDistanceM(position, newest);
    if (displacementM < MIN_STRAIGHTNESS * pathM) return false;
    const minDisplacementM = MIN_DISPLACEMENT_PER_ACCURACY * worstAccuracyM;
    const spansTwoSteps = position !== history.at(-2) || history.length < MIN_HISTORY_LENGTH;
    const isLoneJump =
      history.length >= MIN_HISTORY_LENGTH &&
      longestStepM >= MIN_JUMP_M &&
      displacementM - longestStepM < minDisplacementM / 2;
    if (spansTwoSteps && !isLoneJump && displacementM >= minDisplacementM) return true;
  }
  return false;
}

function computeBaselineSpeedKmh(history: TimedPosition[], newest: TimedPosition): number {
  const minBaselineM = BASELINE_PER_ACCURACY * getAccuracyM(newest);
  let speedKmh = Infinity;
  for (const position of history.slice(0, -2).reverse()) {
    speedKmh = computeImpliedSpeedKmh(position, newest);
    const isLongEnough = newest.timeMs - position.timeMs >= MAX_BASELINE_DURATION_MS;
    if (isLongEnough || computeDistanceM(position, newest) >= minBaselineM) break;
  }
  return speedKmh;
}

/**
 * Returns the speed at the newest position of `history`, from positions alone. It takes two steps that agree, so that
 * one noisy position creates no speed; null means that there are too few.
 */
export function deriveSpeedKmh(history: TimedPosition[]): number | null {
  const [newest, middle, oldest] = history.slice(-MIN_HISTORY_LENGTH).reverse();
  if (!newest || !middle) return null;
  if (!isClearlyAdvancing(history, newest)) return 0;
  if (!oldest) return null;
  const earlierSpeedKmh = computeImpliedSpeedKmh(oldest, middle);
  const laterSpeedKmh = computeImpliedSpeedKmh(middle, newest);
  // The speed can really change over a long step, and noise matters little there.
  if (isSignalGap(middle, newest) && earlierSpeedKmh >= MIN_MOVING_SPEED_KMH) return laterSpeedKmh;
  const maxSpeedKmh = MAX_STEP_SPEED_RATIO * Math.min(earlierSpeedKmh, laterSpeedKmh);
  return Math.min(computeBaselineSpeedKmh(history, newest), maxSpeedKmh);
}
