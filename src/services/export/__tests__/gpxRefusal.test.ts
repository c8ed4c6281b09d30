import { createGpxDocument, createGpxTrack } from '../../../../dev/simulation/sampleGpx';
import { startTestServices } from '../../../../test/helpers/startTestServices';
import type { InputFile } from '../files';

import { importFiles, importText, readAllData } from './exportHelpers';

const TRACK = createGpxTrack({ pointCount: 101 });
const DOCUMENT = createGpxDocument(TRACK);

async function getProblem(file: InputFile) {
  const { services } = await startTestServices();
  const result = await services.export.importGpxFiles([file], services.liveStore.getState().activeVehicle!);
  return result.refusedFiles[0].problem;
}

test.each([
  ['no content', '', { kind: 'emptyFile' }],
  ['plain text', 'lat,lon\n48,11\n', { kind: 'notGpx' }],
  ['another XML format', '<?xml version="1.0"?><kml></kml>', { kind: 'notGpx' }],
  ['no track', createGpxDocument(''), { kind: 'noTracks' }],
  ['only a route', createGpxDocument('<rte><rtept lat="1" lon="2"/></rte>'), { kind: 'routesOnly' }],
  ['only waypoints', createGpxDocument('<wpt lat="1" lon="2"/>'), { kind: 'waypointsOnly' }],
  ['only a short track', createGpxDocument(createGpxTrack({ pointCount: 5 })), { kind: 'shortTracks' }],
  ['times on few points', DOCUMENT.replace(/<time>[^<]*[1-9]\.000Z<\/time>/g, ''), { kind: 'untimedTracks' }],
  [
    'times in a local format',
    DOCUMENT.replace(/2026-05-31T[^<]+/g, '05/06/2026 08:00'),
    { kind: 'invalidTime', lineNumber: 3, value: '05/06/2026 08:00' },
  ],
  ['a date that does not exist', DOCUMENT.replaceAll('05-31', '02-30'), { kind: 'invalidTime' }],
  [
    'positions out of range',
    DOCUMENT.replaceAll('11.5', '211.5'),
    { kind: 'invalidCoordinate', lineNumber: 3, value: '48.0000000, 211.5' },
  ],
  [
    'its end cut off after a complete track',
    createGpxDocument(TRACK + createGpxTrack({ pointCount: 1000 })).slice(0, -40),
    { kind: 'malformedXml', lineNumber: 1104 },
  ],
  [
    'an entity of its own',
    '<!DOCTYPE gpx [<!ENTITY name "text">]><gpx><trk><name>&name;</name></trk></gpx>',
    { kind: 'malformedXml' },
  ],
  ['extreme nesting', createGpxDocument('<a>'.repeat(100) + '</a>'.repeat(100)), { kind: 'malformedXml' }],
])('a file with %s is refused with its cause, and changes nothing', async (_description, text, expectedProblem) => {
  const phone = await startTestServices();
  const expectedData = await readAllData(phone);
  expect((await importText(phone, text)).refusedFiles).toMatchObject([{ problem: expectedProblem }]);
  expect(await readAllData(phone)).toEqual(expectedData);
});

test('a file in UTF-16 is refused for its encoding', async () => {
  const file = { name: 'a.gpx', bytes: new Uint8Array(Buffer.from(`\uFEFF${DOCUMENT}`, 'utf16le')) };
  const { refusedFiles } = await importFiles(await startTestServices(), [file]);
  expect(refusedFiles).toMatchObject([{ problem: { kind: 'notUtf8' } }]);
});

test('a file over the size limit is refused without being opened', async () => {
  const open = jest.fn();
  expect(await getProblem({ name: 'a.gpx', sizeBytes: 200_000_001, open })).toEqual({ kind: 'oversizedGpx' });
  expect(open).not.toHaveBeenCalled();
});

test('an oversized file of unreported size is refused without being read', async () => {
  const reader = { sizeBytes: 200_000_001, read: jest.fn(), close: jest.fn() };
  expect(await getProblem({ name: 'a.gpx', sizeBytes: null, open: async () => reader })).toEqual({
    kind: 'oversizedGpx',
  });
  expect(reader.read).not.toHaveBeenCalled();
});

test('a file that cannot be opened is refused as unreadable', async () => {
  const open = () => Promise.reject(new Error('The provider is offline.'));
  expect(await getProblem({ name: 'a.gpx', sizeBytes: 10, open })).toEqual({ kind: 'unreadableFile' });
});
