import { createNodeDependencies } from '../../../../dev/node/createNodeDependencies';
import { createGpxDocument, createGpxTrack } from '../../../../dev/simulation/sampleGpx';
import { createDriver } from '../../../../test/helpers/driver';
import { startTestServices } from '../../../../test/helpers/startTestServices';
import { insertTripWithPoints } from '../../../../test/helpers/tripFixtures';
import { listTripPoints } from '../../../database/tripPointRepository';
import type { OperationOptions } from '../operation';

import { createBackup, importText, listTrips, restoreBackup, startEmptyPhone, type Phone } from './exportHelpers';

const POINT_COUNT = 6000;

type Operation = (phone: Phone, tripId: string, options?: OperationOptions) => Promise<unknown>;

const OPERATIONS: [string, Operation][] = [
  ['a GPX export', ({ services }, tripId, options) => services.export.exportTrip(tripId, 'gpx', options)],
  ['a CSV export', ({ services }, tripId, options) => services.export.exportTrip(tripId, 'csv', options)],
  ['a backup', ({ services }, _tripId, options) => services.export.exportBackup(options)],
  [
    'an import',
    (phone, _tripId, options) =>
      importText(phone, createGpxDocument(createGpxTrack({ pointCount: POINT_COUNT })), options),
  ],
];

test.each(OPERATIONS)('%s reports progress that rises to 1', async (_description, runOperation) => {
  const phone = await startTestServices();
  const { id } = await insertTripWithPoints(phone.services, POINT_COUNT);
  const fractions: number[] = [];
  await runOperation(phone, id, { onProgress: (fraction) => fractions.push(fraction) });
  expect(new Set(fractions).size).toBeGreaterThan(10);
  expect(fractions).toEqual([...fractions].sort((first, second) => first - second));
  expect(fractions.at(-1)).toBe(1);
});

test.each(OPERATIONS)('a recording trip is written to the database during %s', async (_description, runOperation) => {
  const dependencies = createNodeDependencies();
  const driver = createDriver(dependencies);
  const storedPointCounts: number[] = [];
  dependencies.export.yieldToEventLoop = async () => {
    await driver.driveAtSpeed(60, 10);
    const { database, liveStore } = phone.services;
    storedPointCounts.push((await listTripPoints(database, liveStore.getState().trip!.id, 0, 1000)).length);
  };
  const phone = await startTestServices(dependencies);
  const { id } = await insertTripWithPoints(phone.services, POINT_COUNT);
  await phone.services.recording.startTrip();

  await runOperation(phone, id);

  expect(storedPointCounts.length).toBeGreaterThan(10);
  storedPointCounts.forEach((count, stepIndex) => expect(count).toBeGreaterThan(stepIndex * 10));
});

test('the log shows no trip of a restore until it is complete', async () => {
  const oldPhone = await startTestServices();
  await insertTripWithPoints(oldPhone.services, 600);
  await insertTripWithPoints(oldPhone.services, 700);
  const dependencies = createNodeDependencies();
  const visibleTripCounts = new Set<number>();
  dependencies.export.yieldToEventLoop = async () => void visibleTripCounts.add((await listTrips(phone)).length);
  const phone = await startEmptyPhone(dependencies);

  await restoreBackup(phone, await createBackup(oldPhone));

  expect([...visibleTripCounts]).toEqual([0]);
  expect(await listTrips(phone)).toHaveLength(2);
});

test('two imports of one file that start together add it once', async () => {
  const phone = await startTestServices();
  const text = createGpxDocument(createGpxTrack({ pointCount: 1000 }));
  await Promise.all([importText(phone, text), importText(phone, text)]);
  expect(await listTrips(phone)).toHaveLength(1);
});
