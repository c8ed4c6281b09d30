import { range, sum } from 'd3-array';

import type { SqlReader } from '../../database/sqlConnection';
import type { TripFilter, VehicleFilter } from '../../database/tripFilter';
import {
  listTotalsByDate,
  listTotalsByHour,
  listTotalsByVehicle,
  type GroupTotals,
  type TripTotals,
} from '../../database/tripTotalsRepository';

import { containsDate, splitDateRange, type Period } from './periods';

export const HOURS_PER_BAR = 4;
const HOURS_PER_DAY = 24;
const SUBPERIOD_KINDS = { week: 'day', month: 'week', year: 'month' } as const;

/** A day is divided into blocks of hours; a longer period into shorter periods. */
export type PeriodBar = { distanceM: number } & ({ firstHour: number } | { subperiod: Period });

export interface PeriodTotals extends TripTotals {
  period: Period;
  bars: PeriodBar[];
  vehicleTotals: GroupTotals<string | null>[];
}

function sumDistances<Key>(groups: GroupTotals<Key>[], includesKey: (key: Key) => boolean): number {
  return sum(groups, (group) => (includesKey(group.groupKey) ? group.distanceM : 0));
}

async function loadBars(reader: SqlReader, period: Period, filter: TripFilter): Promise<PeriodBar[]> {
  if (period.kind === 'day') {
    const hourTotals = await listTotalsByHour(reader, filter);
    return range(0, HOURS_PER_DAY, HOURS_PER_BAR).map((firstHour) => ({
      firstHour,
      distanceM: sumDistances(hourTotals, (hour) => hour >= firstHour && hour < firstHour + HOURS_PER_BAR),
    }));
  }
  const dateTotals = await listTotalsByDate(reader, filter);
  return splitDateRange(period, SUBPERIOD_KINDS[period.kind]).map((subperiod) => ({
    subperiod,
    distanceM: sumDistances(dateTotals, (date) => containsDate(subperiod, date)),
  }));
}

/** Sums the finished trips whose local start date lies in `period`. */
export async function loadPeriodTotals(
  reader: SqlReader,
  period: Period,
  vehicle: VehicleFilter,
): Promise<PeriodTotals> {
  const filter = { vehicle, dateRange: period };
  const [bars, vehicleTotals] = await Promise.all([
    loadBars(reader, period, filter),
    listTotalsByVehicle(reader, filter),
  ]);
  return {
    period,
    bars,
    vehicleTotals,
    distanceM: sum(vehicleTotals, (totals) => totals.distanceM),
    movingTimeS: sum(vehicleTotals, (totals) => totals.movingTimeS),
    tripCount: sum(vehicleTotals, (totals) => totals.tripCount),
  };
}
