import * as fc from 'fast-check';
import { gunzipSync, gzipSync } from 'node:zlib';

import { startTestServices } from '../../../../test/helpers/startTestServices';
import { insertTripWithPoints } from '../../../../test/helpers/tripFixtures';

import { createBackup, readAllData, restoreBackup, startEmptyPhone } from './exportHelpers';

const GZIP_HEADER_SIZE_BYTES = 10;

async function createSampleBackup(pointCount = 600) {
  const phone = await startTestServices();
  await insertTripWithPoints(phone.services, pointCount);
  return (await createBackup(phone)).bytes;
}

async function editSampleBackup(edit: (text: string) => string) {
  return gzipSync(edit(gunzipSync(await createSampleBackup()).toString()));
}

/** Returns the kind of problem for which a restore of `bytes` is refused, and asserts that it changed nothing. */
async function getRefusal(bytes: Uint8Array) {
  const phone = await startEmptyPhone();
  const expectedData = await readAllData(phone);
  const error = await restoreBackup(phone, { name: 'backup', bytes: new Uint8Array(bytes) }).catch((reason) => reason);
  expect(await readAllData(phone)).toEqual(expectedData);
  return error.problem?.kind;
}

test('a backup is standard gzip of JSON Lines, and names its format and version first', async () => {
  const [header, trip, ...pages] = gunzipSync(await createSampleBackup())
    .toString()
    .trimEnd()
    .split('\n')
    .map((line) => JSON.parse(line));
  expect(header).toMatchObject({ format: 'waymeter-backup', version: 1 });
  expect(trip).toMatchObject({ title: 'Morning drive', pointCount: 600 });
  expect(pages.map((page) => page.length)).toEqual([500, 100]);
});

test('version 1 stores the values of a point in this order', async () => {
  const phone = await startTestServices();
  const engineSample = {
    rpm: 1,
    loadPct: 2,
    coolantC: 3,
    oilC: 4,
    fuelLevelPct: 5,
    consumptionLph: 6,
    consumptionL100: 7,
  };
  await insertTripWithPoints(phone.services, 1, () => ({ ...engineSample, segmentIndex: 9 }), { startedAtMs: 1000 });
  const lines = gunzipSync((await createBackup(phone)).bytes)
    .toString()
    .split('\n');
  expect(lines[2]).toBe('[[0,9,1000,10,8,100,60,5,0,1,2,3,4,5,6,7]]');
});

test('a backup that spans many chunks is restored whole', async () => {
  const phone = await startEmptyPhone();
  await restoreBackup(phone, { name: 'backup', bytes: await createSampleBackup(20_000) });
  expect(await phone.services.database.getAll('SELECT COUNT(*) AS count FROM tripPoints')).toEqual([{ count: 20_000 }]);
});

test.each([
  ['an empty file', Buffer.from(''), 'emptyFile'],
  ['a GPX file', Buffer.from('<gpx></gpx>'), 'foreignBackup'],
  ['compressed text', gzipSync('first line\nsecond line\n'), 'foreignBackup'],
  ["another app's compressed JSON", gzipSync('{"format":"other","version":1}\n'), 'foreignBackup'],
  ['a compressed file without line breaks', gzipSync(Buffer.alloc(20_000_000)), 'foreignBackup'],
])('%s is refused', async (_description, bytes, expectedKind) => {
  expect(await getRefusal(bytes)).toBe(expectedKind);
});

test('a newer version is named as the cause, whatever else its header holds', async () => {
  expect(await getRefusal(gzipSync('{"format":"waymeter-backup","version":2,"garages":[]}\n'))).toBe('newerBackup');
});

test.each([
  ['a missing page of points', (text: string) => text.replace(/[^\n]+\n$/, '')],
  ['a repeated page of points', (text: string) => text.replace(/\[\[0,[^\n]+\n/, '$&$&')],
  ['a record after the last trip', (text: string) => `${text}{}\n`],
  ['an unknown vehicle type', (text: string) => text.replace('"car"', '"rocket"')],
])('a backup with %s is damaged', async (_description, edit) => {
  expect(await getRefusal(await editSampleBackup(edit))).toBe('damagedBackup');
});

test('a backup cut off at any length is damaged', async () => {
  const bytes = await createSampleBackup();
  const property = fc.asyncProperty(fc.integer({ min: 2, max: bytes.length - 1 }), async (length) => {
    expect(await getRefusal(bytes.subarray(0, length))).toBe('damagedBackup');
  });
  await fc.assert(property, { seed: 6, numRuns: 30, examples: [[2], [bytes.length - 1], [bytes.length - 8]] });
});

test('one changed byte in the content is detected', async () => {
  const bytes = await createSampleBackup();
  const byteIndex = fc.integer({ min: GZIP_HEADER_SIZE_BYTES, max: bytes.length - 5 });
  const property = fc.asyncProperty(byteIndex, async (index) => {
    const changedBytes = bytes.map((byte, currentIndex) => (currentIndex === index ? byte ^ 0x01 : byte));
    expect(await getRefusal(changedBytes)).toMatch(/^(damaged|foreign)Backup$/);
  });
  await fc.assert(property, { seed: 6, numRuns: 40 });
});
