import { TRIP_PURPOSES } from '../../../database/entities';
import { listMileageEntries, type MileageEntry } from '../../../database/mileageRepository';
import type { TripFilter } from '../../../database/tripFilter';
import { getLocalDate, shiftToLocalTime } from '../../../utils/localDate';
import { convertDistanceFromMeters } from '../../../utils/units';
import type { ServiceContext } from '../../serviceContext';
import type { CompleteStep } from '../operation';
import type { FileWriter } from '../outputFile';

import { BYTE_ORDER_MARK, createCsvFormat, escapeFormula } from './csvFormat';

const COLUMNS = ['date', 'start', 'end', 'title', 'vehicle', 'purpose', 'note', 'distance'] as const;
type Row = Partial<Record<(typeof COLUMNS)[number], string>>;

const DISTANCE_FRACTION_DIGITS = 2;
const ROWS_PER_STEP = 250;

/** Returns "HH:mm", preceded by the date when that is not the trip's start date. */
function formatLocalTime(timeMs: number, { localStartDate, utcOffsetMinutes }: MileageEntry): string {
  const date = getLocalDate(timeMs, utcOffsetMinutes);
  const time = shiftToLocalTime(timeMs, utcOffsetMinutes)
    .toISOString()
    .slice('YYYY-MM-DDT'.length, 'YYYY-MM-DDTHH:mm'.length);
  return date === localStartDate ? time : `${date} ${time}`;
}

export async function writeMileageReport(
  { database, locale, settingsStore, translate }: ServiceContext,
  filter: TripFilter,
  writer: FileWriter,
  completeStep: CompleteStep,
): Promise<void> {
  const { unit } = settingsStore.getState();
  const { formatNumber, formatRows } = createCsvFormat(locale);

  function writeRows(rows: Row[]): void {
    writer.writeText(formatRows(rows.map((row) => COLUMNS.map((column) => row[column] ?? ''))));
  }

  /** Each distance is rounded before it is added, so that a total equals the spreadsheet's sum of its rows. */
  function formatDistance(entries: MileageEntry[]): string {
    const total = entries
      .map(({ distanceM }) => Number(convertDistanceFromMeters(distanceM, unit).toFixed(DISTANCE_FRACTION_DIGITS)))
      .reduce((sum, distance) => sum + distance, 0);
    return formatNumber(total, DISTANCE_FRACTION_DIGITS);
  }

  function createTripRow(entry: MileageEntry): Row {
    return {
      date: entry.localStartDate,
      start: formatLocalTime(entry.startedAtMs, entry),
      end: entry.endedAtMs === null ? '' : formatLocalTime(entry.endedAtMs, entry),
      title: escapeFormula(entry.title),
      vehicle: escapeFormula(entry.vehicleName ?? translate('common.unassigned')),
      purpose: entry.purpose ? translate(`trips.purposes.${entry.purpose}`) : '',
      note: escapeFormula(entry.note),
      distance: formatDistance([entry]),
    };
  }

  const entries = await listMileageEntries(database, filter);
  const headers = COLUMNS.map((column) =>
    translate(`data.mileage.columns.${column}`, { unit: translate(`units.distance.${unit}`) }),
  );
  writer.writeText(BYTE_ORDER_MARK + formatRows([headers]));
  for (let startIndex = 0; startIndex < entries.length; startIndex += ROWS_PER_STEP) {
    const page = entries.slice(startIndex, startIndex + ROWS_PER_STEP);
    writeRows(page.map(createTripRow));
    await completeStep((startIndex + page.length) / entries.length);
  }
  const purposeTotals = [...TRIP_PURPOSES, null].map((purpose) => ({
    title: translate(`data.mileage.totals.${purpose ?? 'noPurpose'}`),
    distance: formatDistance(entries.filter((entry) => entry.purpose === purpose)),
  }));
  // The empty row keeps the totals out of a spreadsheet's automatic sort and filter range.
  writeRows([{}, ...purposeTotals, { title: translate('data.mileage.totals.all'), distance: formatDistance(entries) }]);
}
