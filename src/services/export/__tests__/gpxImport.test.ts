import { DEFAULT_VEHICLE } from '../../../../dev/node/defaultVehicle';
import {
  createGpxDocument,
  createGpxSegment,
  createGpxTrack,
  createTextFile,
} from '../../../../dev/simulation/sampleGpx';
import { createMemoryInputFile } from '../../../../dev/standins/memoryFiles';
import { startTestServices } from '../../../../test/helpers/startTestServices';

import { cancelAtFraction, importFiles, importText, listTrips, readAllData } from './exportHelpers';

/** 2 km in 100 s. */
const SEGMENT = createGpxSegment({ pointCount: 101 });
const DOCUMENT = createGpxDocument(`<trk>${SEGMENT}</trk>`);
const NEXT_DAY = '2026-06-01T08:00:00Z';

async function importTrips(text: string) {
  const phone = await startTestServices();
  await importText(phone, text);
  return listTrips(phone);
}

test('a track without speed or accuracy becomes a trip with figures and a default title', async () => {
  expect(await importTrips(DOCUMENT)).toMatchObject([
    {
      title: 'Morning drive',
      localStartDate: '2026-05-31',
      distanceM: expect.closeTo(2000, -1),
      durationS: 100,
      movingTimeS: 100,
      maxSpeedKmh: expect.closeTo(72, 0),
      avgSpeedKmh: expect.closeTo(72, 0),
      hadObd: false,
      pointCount: 101,
    },
  ]);
});

test('the trip belongs to the chosen vehicle', async () => {
  const phone = await startTestServices();
  const vehicleId = await phone.services.vehicles.addVehicle({ ...DEFAULT_VEHICLE, type: 'bicycle' });
  const file = createMemoryInputFile(createTextFile('a.gpx', DOCUMENT));
  await phone.services.export.importGpxFiles([file], phone.services.liveStore.getState().vehicles[1]);
  expect(await listTrips(phone)).toMatchObject([{ vehicleId, title: 'Morning ride' }]);
});

test('points a minute apart give the whole distance', async () => {
  const [trip] = await importTrips(createGpxDocument(createGpxTrack({ pointCount: 11, intervalS: 60 })));
  expect(trip).toMatchObject({ distanceM: expect.closeTo(12_000, -1), movingTimeS: 600 });
});

test('the gap between two segments adds no distance', async () => {
  const secondSegment = createGpxSegment({ pointCount: 101, startTime: '2026-05-31T09:00:00Z', startOffsetM: 9000 });
  const trips = await importTrips(createGpxDocument(`<trk>${SEGMENT}<trkseg/>${secondSegment}</trk>`));
  expect(trips).toMatchObject([{ distanceM: expect.closeTo(4000, -1), durationS: 200 }]);
});

test('each track has its own outcome', async () => {
  const tracks = [
    createGpxTrack({ pointCount: 101 }),
    createGpxTrack({ pointCount: 101, startTime: NEXT_DAY }),
    createGpxTrack({ pointCount: 101 }),
    createGpxTrack({ pointCount: 5 }),
    createGpxTrack({ pointCount: 101 }).replace(/<time>.*?<\/time>/g, ''),
    '<trk><trkseg/></trk>',
  ];
  const phone = await startTestServices();
  const { counts } = await importText(phone, createGpxDocument(tracks.join('')));
  expect(counts).toEqual({ added: 2, existing: 1, short: 1, unusable: 1 });
  expect(await listTrips(phone)).toHaveLength(2);
});

test('the name and description become the title and note, within their limits', async () => {
  const details = `<name> Café &amp;\n bar </name><desc><![CDATA[<b>${'🚗'.repeat(300)}]]></desc>`;
  const trips = await importTrips(createGpxDocument(`<trk>${details}${SEGMENT}</trk>`));
  expect(trips).toMatchObject([{ title: 'Café & bar', note: `<b>${'🚗'.repeat(248)}` }]);
});

test("an offset in the file's times gives the local date", async () => {
  const trips = await importTrips(DOCUMENT.replaceAll('T08:', 'T00:').replaceAll('Z<', '+01:15<'));
  expect(trips).toMatchObject([
    { startedAtMs: Date.UTC(2026, 4, 30, 22, 45), localStartDate: '2026-05-31', utcOffsetMinutes: 75 },
  ]);
});

test("times in UTC take the phone's offset", async () => {
  const phone = await startTestServices();
  phone.dependencies.timeSource.setUtcOffsetMinutes(-600);
  await importText(phone, DOCUMENT);
  expect(await listTrips(phone)).toMatchObject([{ localStartDate: '2026-05-30', utcOffsetMinutes: -600 }]);
});

test.each([
  ['the GPX 1.0 element', '<speed>21</speed>'],
  [
    "Garmin's extension",
    '<extensions><g:TrackPointExtension><g:speed>21</g:speed></g:TrackPointExtension></extensions>',
  ],
])('speed is read from %s', async (_description, element) => {
  const [trip] = await importTrips(DOCUMENT.replaceAll('</trkpt>', `${element}</trkpt>`));
  expect(trip.maxSpeedKmh).toBeCloseTo(75.6);
});

test.each([
  ['a byte order mark', `\uFEFF${DOCUMENT}`],
  ['blank lines before the declaration', `\n\n  ${DOCUMENT}`],
  ['Windows line endings', DOCUMENT.replaceAll('\n', '\r\n')],
  ['no namespace', DOCUMENT.replace(/<gpx[^>]*>/, '<gpx>')],
  ['a namespace prefix', DOCUMENT.replace(/<(\/?)(?=[a-z])/g, '<$1g:')],
  ['decimal commas', DOCUMENT.replace(/(lat="48|lon="11|>520)\./g, '$1,')],
  ['spaces around values', DOCUMENT.replace(/<time>|lat="/g, '$& ')],
  ['times without a zone', DOCUMENT.replaceAll('T08', ' 08').replaceAll('.000Z', '')],
  ['times with seven decimals', DOCUMENT.replaceAll('.000Z', '.0000000+00:00')],
  ['foreign extensions', DOCUMENT.replaceAll('</trkpt>', '<extensions><time>0</time><speed>72</speed></extensions>$&')],
])('a file with %s gives the same trip', async (_description, text) => {
  const [{ id, vehicleId, ...expectedTrip }] = await importTrips(DOCUMENT);
  expect(await importTrips(text)).toMatchObject([expectedTrip]);
});

test('a single point without a position is left out', async () => {
  const [trip] = await importTrips(DOCUMENT.replace(/lat="48\.009\d+"/, 'lat=""'));
  expect(trip).toMatchObject({ pointCount: 100, distanceM: expect.closeTo(2000, -1) });
});

test('importing a file again adds nothing', async () => {
  const phone = await startTestServices();
  await importText(phone, DOCUMENT);
  const expectedData = await readAllData(phone);
  expect((await importText(phone, DOCUMENT)).counts).toMatchObject({ added: 0, existing: 1 });
  expect(await readAllData(phone)).toEqual(expectedData);
});

test('a track at the same time in another place is a new trip', async () => {
  const phone = await startTestServices();
  await importText(phone, DOCUMENT);
  expect((await importText(phone, DOCUMENT.replaceAll('11.5', '12.5'))).counts.added).toBe(1);
});

test('a refused file does not hold back the other files', async () => {
  const files = [createTextFile('notes.txt', 'Notes'), createTextFile('a.gpx', DOCUMENT)];
  expect(await importFiles(await startTestServices(), files)).toMatchObject({
    status: 'completed',
    counts: { added: 1 },
    refusedFiles: [{ fileName: 'notes.txt', problem: { kind: 'notGpx' } }],
  });
});

test('cancelling keeps the completed files and nothing of the current one', async () => {
  const phone = await startTestServices();
  const longDocument = createGpxDocument(createGpxTrack({ pointCount: 3000, startTime: NEXT_DAY }));
  const files = [createTextFile('a.gpx', DOCUMENT), createTextFile('b.gpx', longDocument)];
  expect(await importFiles(phone, files, cancelAtFraction(0.75))).toMatchObject({
    status: 'cancelled',
    counts: { added: 1 },
  });
  expect(await phone.services.database.getAll('SELECT COUNT(*) AS count FROM tripPoints')).toEqual([{ count: 101 }]);
});

test('an import announces the new trips', async () => {
  const phone = await startTestServices();
  const listener = jest.fn();
  phone.services.dataChanges.subscribe(listener);
  await importText(phone, DOCUMENT);
  expect(listener.mock.calls).toEqual([['trips']]);
});
