import { KMH_PER_MPS, MS_PER_SECOND, SECONDS_PER_HOUR } from '../../../src/constants/units';

import type { PidData } from './elm327';

const IDLE_RPM = 780;
const UPSHIFT_RPM = 2700;
/** Engine speed per km/h in each gear. */
const GEAR_RPM_PER_KMH = [120, 68, 46, 35, 28, 23];
const AMBIENT_C = 18;
const OPERATING_COOLANT_C = 90;
const OPERATING_OIL_C = 97;
const COOLANT_TIME_CONSTANT_S = 60;
const OIL_TIME_CONSTANT_S = 110;
/** Smooths the drive's speed, which changes once a second, as a vehicle's mass does. */
const SPEED_TIME_CONSTANT_S = 0.8;
const TANK_CAPACITY_L = 50;
const INITIAL_FUEL_L = 31;
const IDLE_LOAD_PCT = 18;
const LOAD_PCT_PER_KMH = 0.24;
const LOAD_PCT_PER_MPS2 = 22;
const FULL_LOAD_LPH_PER_RPM = 0.0056;

function encodeValue(value: number, byteCount: number): string {
  const rawValue = Math.min(Math.max(Math.round(value), 0), 256 ** byteCount - 1);
  return rawValue
    .toString(16)
    .toUpperCase()
    .padStart(2 * byteCount, '0');
}

function approachTarget(value: number, target: number, elapsedS: number, timeConstantS: number): number {
  return target + (value - target) * Math.exp(-elapsedS / timeConstantS);
}

function computeRpm(speedKmh: number): number {
  const rpmPerKmh = GEAR_RPM_PER_KMH.find((ratio) => speedKmh * ratio <= UPSHIFT_RPM) ?? Math.min(...GEAR_RPM_PER_KMH);
  return Math.max(IDLE_RPM, speedKmh * rpmPerKmh);
}

/** Returns a function that advances a petrol engine to `timeMs` at `targetSpeedKmh`, and returns what its ECU reports. */
export function createEngineModel(): (timeMs: number, targetSpeedKmh: number) => PidData {
  let previousTimeMs: number | null = null;
  let speedKmh = 0;
  let coolantC = AMBIENT_C;
  let oilC = AMBIENT_C;
  let fuelL = INITIAL_FUEL_L;

  return (timeMs, targetSpeedKmh) => {
    const elapsedS = (timeMs - (previousTimeMs ?? timeMs)) / MS_PER_SECOND;
    previousTimeMs = timeMs;
    speedKmh = approachTarget(speedKmh, targetSpeedKmh, elapsedS, SPEED_TIME_CONSTANT_S);
    coolantC = approachTarget(coolantC, OPERATING_COOLANT_C, elapsedS, COOLANT_TIME_CONSTANT_S);
    oilC = approachTarget(oilC, OPERATING_OIL_C, elapsedS, OIL_TIME_CONSTANT_S);

    const accelerationMps2 = (targetSpeedKmh - speedKmh) / KMH_PER_MPS / SPEED_TIME_CONSTANT_S;
    const demandPct = IDLE_LOAD_PCT + speedKmh * LOAD_PCT_PER_KMH + accelerationMps2 * LOAD_PCT_PER_MPS2;
    const loadPct = Math.min(Math.max(demandPct, 0), 100);
    const rpm = computeRpm(speedKmh);
    const fuelRateLph = (rpm * FULL_LOAD_LPH_PER_RPM * loadPct) / 100;
    fuelL -= (fuelRateLph * elapsedS) / SECONDS_PER_HOUR;

    return {
      '04': encodeValue((loadPct * 255) / 100, 1),
      '05': encodeValue(coolantC + 40, 1),
      '0C': encodeValue(rpm * 4, 2),
      '2F': encodeValue((fuelL / TANK_CAPACITY_L) * 255, 1),
      '51': '01',
      '5C': encodeValue(oilC + 40, 1),
      '5E': encodeValue(fuelRateLph * 20, 2),
    };
  };
}
