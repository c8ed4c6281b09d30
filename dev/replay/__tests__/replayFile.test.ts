import { writeFileSync } from 'node:fs';

import { createTemporaryPath } from '../../../test/helpers/temporaryDirectory';
import { replayFile } from '../replayFile';

const HEADER = 'timestamp_ms,latitude,longitude,altitude_m,speed_mps,accuracy_m';
const START_TIME_MS = Date.UTC(2024, 4, 1);
const METERS_PER_DEGREE = 111_195.08;

/** Two minutes due north at 60 km/h. */
function createRows(startTimeMs = START_TIME_MS) {
  return Array.from({ length: 121 }, (_, index) => {
    const lat = 50 + (index * (60 / 3.6)) / METERS_PER_DEGREE;
    return `${startTimeMs + index * 1000},${lat.toFixed(8)},8,,16.667,5`;
  });
}

function replayText(text: string, autoStart = false) {
  const path = createTemporaryPath('trace.csv');
  writeFileSync(path, text);
  return replayFile(path, { autoStart });
}

const EXPECTED_TRIP = { distanceM: expect.closeTo(2000, 0), movingTimeS: 120, durationS: 120, pointCount: 121 };

test('a trace becomes one trip from its first row to its last', async () => {
  expect(await replayText([HEADER, ...createRows()].join('\n'))).toMatchObject([EXPECTED_TRIP]);
});

test('a trace saved by a spreadsheet with decimal commas gives the same trip', async () => {
  const text = [HEADER, ...createRows(), ''].join('\r\n').replaceAll(',', ';').replaceAll('.', ',');
  expect(await replayText(`\uFEFF${text}`)).toMatchObject([EXPECTED_TRIP]);
});

test('with auto-start, two drives a day apart become two trips', async () => {
  const rows = [...createRows(), ...createRows(START_TIME_MS + 86_400_000)];
  expect(await replayText([HEADER, ...rows].join('\n'), true)).toMatchObject([EXPECTED_TRIP, EXPECTED_TRIP]);
});

test('one timestamp years ahead does not move the clock', async () => {
  const rows = createRows().map((row, index) => (index === 60 ? row.replace(/^1/, '2') : row));
  expect(await replayText([HEADER, ...rows].join('\n'))).toMatchObject([{ durationS: 120, movingTimeS: 120 }]);
});

test('a missing column is named', async () => {
  await expect(replayText('timestamp_ms,latitude,longitude\n1,2,3')).rejects.toThrow(
    'altitude_m, speed_mps, accuracy_m',
  );
});

test('a cell that is not a number is named with its row', async () => {
  await expect(replayText(`${HEADER}\n1000,north,8,,,`)).rejects.toThrow('Row 1: latitude="north" is not a number.');
});
