import { max, min, range, sum, tickStep } from 'd3-array';

import type { SpeedUnit } from '../../constants/units';
import type { Trip } from '../../database/entities';
import type { SqlReader } from '../../database/sqlConnection';
import { listBandTotals, type BandTotals } from '../../database/tripSeriesRepository';
import {
  computeConsumptionL100,
  convertSpeedFromKmh,
  convertSpeedToKmh,
  getSpeedFractionDigits,
} from '../../utils/units';

import { getMaxIntervalMs, type TripExtent } from './tripSeries';

const TARGET_SPEED_BAND_COUNT = 4;
const RPM_BAND_WIDTH = 1000;
/** Over a shorter distance, a band's consumption describes one acceleration rather than that speed. */
const MIN_BAND_FUEL_DISTANCE_M = 200;

/** The bounds are in the unit that the user sees. The lower one is inclusive. */
export interface Band {
  lowerBound: number;
  upperBound: number;
  timeS: number;
  /** Null when too little of the band had a fuel rate. */
  consumptionL100: number | null;
}

export interface DrivingStyle {
  stoppedTimeS: number;
  speedBands: Band[];
  /** Empty without RPM readings. */
  rpmBands: Band[];
  /** Null without a fuel rate. */
  idleFuelL: number | null;
}

function sumFuelL(rows: BandTotals[]): number {
  return sum(rows, (row) => row.fuelUsedL);
}

/** Returns the bands from the lowest to the highest with a time above zero. */
function createBands(rows: BandTotals[], getBandIndex: (row: BandTotals) => number | null, width: number): Band[] {
  const bandIndexes = rows.flatMap((row) => getBandIndex(row) ?? []);
  return range(min(bandIndexes) ?? 0, (max(bandIndexes) ?? -1) + 1).map((bandIndex) => {
    const bandRows = rows.filter((row) => getBandIndex(row) === bandIndex);
    const fuelDistanceM = sum(bandRows, (row) => row.fuelDistanceM);
    return {
      lowerBound: bandIndex * width,
      upperBound: (bandIndex + 1) * width,
      timeS: sum(bandRows, (row) => row.timeS),
      consumptionL100:
        fuelDistanceM >= MIN_BAND_FUEL_DISTANCE_M ? computeConsumptionL100(sumFuelL(bandRows), fuelDistanceM) : null,
    };
  });
}

/** The speed bands have round bounds in `unit`, and a width that suits the trip's maximum speed. */
export async function loadDrivingStyle(
  reader: SqlReader,
  trip: TripExtent & Pick<Trip, 'maxSpeedKmh'>,
  unit: SpeedUnit,
): Promise<DrivingStyle> {
  const maxSpeed = Math.max(convertSpeedFromKmh(trip.maxSpeedKmh, unit), TARGET_SPEED_BAND_COUNT);
  const speedBandWidth = tickStep(0, maxSpeed, TARGET_SPEED_BAND_COUNT);
  const rows = await listBandTotals(reader, trip.id, getMaxIntervalMs(trip), {
    speedBandKmh: convertSpeedToKmh(speedBandWidth, unit),
    speedOffsetKmh: convertSpeedToKmh(0.5 / 10 ** getSpeedFractionDigits(unit), unit),
    rpmBand: RPM_BAND_WIDTH,
  });
  const stoppedRows = rows.filter((row) => row.speedBandIndex === null);
  return {
    stoppedTimeS: sum(stoppedRows, (row) => row.timeS),
    speedBands: createBands(rows, (row) => row.speedBandIndex, speedBandWidth),
    rpmBands: createBands(rows, (row) => row.rpmBandIndex, RPM_BAND_WIDTH),
    idleFuelL: rows.some((row) => row.fuelUsedL !== null) ? sumFuelL(stoppedRows) : null,
  };
}
