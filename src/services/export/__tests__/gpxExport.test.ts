import * as fc from 'fast-check';
import { SaxesParser } from 'saxes';

import { createDriver } from '../../../../test/helpers/driver';
import { startTestServices } from '../../../../test/helpers/startTestServices';
import { insertTripWithPoints } from '../../../../test/helpers/tripFixtures';
import { listTripPoints } from '../../../database/tripPointRepository';
import { OperationCancelledError } from '../operation';

import { cancelAtFraction, decodeText, importFiles, listTrips, shareFile, type Phone } from './exportHelpers';

const ENGINE_SAMPLE = {
  rpm: 1726,
  loadPct: 35.5,
  coolantC: 83,
  oilC: 91,
  fuelLevelPct: 62,
  consumptionLph: 4.5,
  consumptionL100: 7.5,
};

function shareGpx(phone: Phone, tripId: string) {
  return shareFile(phone, phone.services.export.exportTrip(tripId, 'gpx'));
}

async function copyToNewPhone(phone: Phone, tripId: string) {
  const newPhone = await startTestServices();
  await importFiles(newPhone, [await shareGpx(phone, tripId)]);
  const [trip] = await listTrips(newPhone);
  return { trip, points: await listTripPoints(newPhone.services.database, trip.id, 0, trip.pointCount) };
}

/** Parses strictly, with namespaces, and returns the names of the GPX elements in document order. */
function listGpxElements(text: string) {
  const names: string[] = [];
  const parser = new SaxesParser({ xmlns: true });
  parser.on('opentag', (tag) => tag.uri === 'http://www.topografix.com/GPX/1/1' && names.push(tag.local));
  parser.write(text).close();
  return names;
}

test('the elements are in the order of the GPX 1.1 schema, with a segment after each gap', async () => {
  const phone = await startTestServices();
  const getOverrides = (pointIndex: number) => ({ ...ENGINE_SAMPLE, segmentIndex: pointIndex });
  const { id } = await insertTripWithPoints(phone.services, 2, getOverrides, { note: 'Note', purpose: 'private' });
  const segment = ['trkseg', 'trkpt', 'ele', 'time', 'extensions'];
  expect(listGpxElements(decodeText(await shareGpx(phone, id)))).toEqual([
    ...['gpx', 'metadata', 'time', 'trk', 'name', 'desc', 'extensions'],
    ...segment,
    ...segment,
  ]);
});

test('the file is named after the date and title', async () => {
  const phone = await startTestServices();
  const { id } = await insertTripWithPoints(phone.services, 2);
  expect((await shareGpx(phone, id)).name).toBe('2027-01-04 Morning drive.gpx');
});

test('any title and note give well-formed XML', async () => {
  const phone = await startTestServices();
  const property = fc.asyncProperty(fc.string({ unit: 'binary' }), async (suffix) => {
    const text = `</name><wpt/>]]>&\u0000\uFFFF${suffix}`;
    const { id } = await insertTripWithPoints(phone.services, 1, undefined, { title: text, note: text });
    expect(listGpxElements(decodeText(await shareGpx(phone, id)))).not.toContain('wpt');
  });
  await fc.assert(property, { seed: 6, numRuns: 20 });
});

test('longitude 180 is written as -180, which the schema allows', async () => {
  const phone = await startTestServices();
  const { id } = await insertTripWithPoints(phone.services, 1, () => ({ lon: 179.99999999 }));
  expect(decodeText(await shareGpx(phone, id))).toContain('lon="-180.0000000"');
});

test('export then import keeps the title, note, purpose and local time', async () => {
  const phone = await startTestServices();
  const details = {
    title: 'Café <A&B> 🚗',
    note: '"One"\r\ntwo',
    purpose: 'business',
    utcOffsetMinutes: -480,
  } as const;
  const { id } = await insertTripWithPoints(phone.services, 30, undefined, details);
  expect((await copyToNewPhone(phone, id)).trip).toMatchObject({ ...details, localStartDate: '2027-01-03' });
});

test('export then import keeps the altitude, accuracy and engine values of every point', async () => {
  const phone = await startTestServices();
  const { id } = await insertTripWithPoints(phone.services, 30, () => ENGINE_SAMPLE);
  const { points } = await copyToNewPhone(phone, id);
  expect(points).toEqual(Array(30).fill(expect.objectContaining({ ...ENGINE_SAMPLE, altM: 100, accuracyM: 5 })));
});

test('export then import of a recorded trip keeps its distance within 0.5%', async () => {
  const leg = fc.record({
    speedKmh: fc.integer({ min: 10, max: 130 }),
    durationS: fc.integer({ min: 40, max: 90 }),
    interruption: fc.constantFrom('none', 'standstill', 'signalGap', 'pause'),
  });
  const property = fc.asyncProperty(fc.array(leg, { minLength: 1, maxLength: 4 }), async (legs) => {
    const phone = await startTestServices();
    const { recording } = phone.services;
    const driver = createDriver(phone.dependencies);
    await recording.startTrip();
    for (const { speedKmh, durationS, interruption } of legs) {
      await driver.driveAtSpeed(speedKmh, durationS);
      if (interruption === 'standstill') await driver.parkVehicle(20);
      if (interruption === 'signalGap') await driver.driveWithoutSignal(speedKmh, 60);
      if (interruption === 'pause') {
        await recording.pauseTrip();
        await driver.driveAtSpeed(speedKmh, 20);
        await recording.resumeTrip();
      }
    }
    await recording.stopTrip();
    const [recordedTrip] = await listTrips(phone);

    const { trip } = await copyToNewPhone(phone, recordedTrip.id);

    expect(Math.abs(trip.distanceM / recordedTrip.distanceM - 1)).toBeLessThan(0.005);
  });
  await fc.assert(property, { seed: 6, numRuns: 15 });
});

test('importing a trip that was exported from the same log adds nothing', async () => {
  const phone = await startTestServices();
  const { id } = await insertTripWithPoints(phone.services, 30);
  expect((await importFiles(phone, [await shareGpx(phone, id)])).counts).toMatchObject({ added: 0, existing: 1 });
});

test('an export can be cancelled', async () => {
  const { services } = await startTestServices();
  const { id } = await insertTripWithPoints(services, 2000);
  await expect(services.export.exportTrip(id, 'gpx', cancelAtFraction(0.5))).rejects.toThrow(OperationCancelledError);
});
