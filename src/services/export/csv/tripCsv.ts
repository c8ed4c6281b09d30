import type { Trip, TripPoint } from '../../../database/entities';
import type { ServiceContext } from '../../serviceContext';
import type { CompleteStep } from '../operation';
import type { FileWriter } from '../outputFile';
import { forEachPointPage } from '../pointPages';

import { BYTE_ORDER_MARK, createCsvFormat } from './csvFormat';

const NUMERIC_COLUMNS: { header: string; field: keyof TripPoint; fractionDigits: number }[] = [
  { header: 'segment', field: 'segmentIndex', fractionDigits: 0 },
  { header: 'latitude', field: 'lat', fractionDigits: 7 },
  { header: 'longitude', field: 'lon', fractionDigits: 7 },
  { header: 'altitude_m', field: 'altM', fractionDigits: 1 },
  { header: 'speed_kmh', field: 'speedKmh', fractionDigits: 2 },
  { header: 'accuracy_m', field: 'accuracyM', fractionDigits: 1 },
  { header: 'distance_m', field: 'distanceM', fractionDigits: 1 },
  { header: 'rpm', field: 'rpm', fractionDigits: 0 },
  { header: 'load_pct', field: 'loadPct', fractionDigits: 1 },
  { header: 'coolant_c', field: 'coolantC', fractionDigits: 0 },
  { header: 'oil_c', field: 'oilC', fractionDigits: 0 },
  { header: 'fuel_level_pct', field: 'fuelLevelPct', fractionDigits: 1 },
  { header: 'consumption_lph', field: 'consumptionLph', fractionDigits: 2 },
  { header: 'consumption_l100km', field: 'consumptionL100', fractionDigits: 2 },
];

export async function writeTripCsv(
  { database, locale }: ServiceContext,
  trip: Trip,
  writer: FileWriter,
  completeStep: CompleteStep,
): Promise<void> {
  const { formatNumber, formatRows } = createCsvFormat(locale);
  const createRow = (point: TripPoint): string[] => [
    new Date(point.timeMs).toISOString(),
    ...NUMERIC_COLUMNS.map(({ field, fractionDigits }) => formatNumber(point[field], fractionDigits)),
  ];
  writer.writeText(BYTE_ORDER_MARK + formatRows([['time_utc', ...NUMERIC_COLUMNS.map(({ header }) => header)]]));
  await forEachPointPage(database, trip, (points, fraction) => {
    writer.writeText(formatRows(points.map(createRow)));
    return completeStep(fraction);
  });
}
