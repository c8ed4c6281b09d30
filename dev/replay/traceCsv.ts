import Papa from 'papaparse';

import type { LocationFix } from '../../src/services/gps/locationSource';

const COLUMN_NAMES = ['timestamp_ms', 'latitude', 'longitude', 'altitude_m', 'speed_mps', 'accuracy_m'] as const;
type ColumnName = (typeof COLUMN_NAMES)[number];
type TraceRow = Partial<Record<ColumnName, string>>;

function parseRow(row: TraceRow, rowNumber: number): LocationFix {
  function parseOptionalCell(columnName: ColumnName): number | null {
    const text = row[columnName]?.trim() ?? '';
    if (text === '') return null;
    // A spreadsheet in a decimal-comma locale saves such numbers, with semicolons between the cells.
    const value = Number(text.replace(',', '.'));
    if (!Number.isFinite(value)) throw new Error(`Row ${rowNumber}: ${columnName}="${text}" is not a number.`);
    return value;
  }

  function parseCell(columnName: ColumnName): number {
    const value = parseOptionalCell(columnName);
    if (value === null) throw new Error(`Row ${rowNumber}: ${columnName} is empty.`);
    return value;
  }

  return {
    timeMs: parseCell('timestamp_ms'),
    lat: parseCell('latitude'),
    lon: parseCell('longitude'),
    altM: parseOptionalCell('altitude_m'),
    speedMps: parseOptionalCell('speed_mps'),
    accuracyM: parseOptionalCell('accuracy_m'),
  };
}

/** Returns the fixes in file order. Error messages count rows from 1, without the header. */
export function parseTraceCsv(text: string): LocationFix[] {
  const { data, meta } = Papa.parse<TraceRow>(text, {
    header: true,
    skipEmptyLines: 'greedy',
    transformHeader: (header) => header.trim(),
  });
  const missingNames = COLUMN_NAMES.filter((name) => !meta.fields?.includes(name));
  if (missingNames.length > 0) throw new Error(`The header lacks these columns: ${missingNames.join(', ')}.`);
  return data.map((row, index) => parseRow(row, index + 1));
}
