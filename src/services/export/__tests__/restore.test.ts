import { createNodeDependencies } from '../../../../dev/node/createNodeDependencies';
import { DEFAULT_VEHICLE } from '../../../../dev/node/defaultVehicle';
import { createMemoryInputFile } from '../../../../dev/standins/memoryFiles';
import { startTestServices } from '../../../../test/helpers/startTestServices';
import { createTemporaryPath } from '../../../../test/helpers/temporaryDirectory';
import { insertFinishedTrip, insertTripWithPoints } from '../../../../test/helpers/tripFixtures';
import { getLimiterConfig, saveLimiterConfig } from '../../../database/limiterRepository';
import { deleteTrip, updateTripDetails } from '../../../database/tripRepository';
import { OperationCancelledError } from '../operation';

import {
  cancelAtFraction,
  createBackup,
  listTrips,
  readAllData,
  restoreBackup,
  startEmptyPhone,
  type Phone,
} from './exportHelpers';

async function startPhoneWithTrips() {
  const phone = await startTestServices();
  for (const day of [1, 2, 3]) {
    await insertTripWithPoints(phone.services, 1201, undefined, { startedAtMs: Date.UTC(2027, 0, day, 9) });
  }
  return phone;
}

function getVehicles({ services }: Phone) {
  return services.liveStore.getState().vehicles;
}

function setSpeedLimit(phone: Phone, thresholdKmh: number) {
  const config = { enabled: true, thresholdKmh, alertType: 'sound', hysteresisKmh: 3 } as const;
  return phone.services.database.write((transaction) =>
    saveLimiterConfig(transaction, { ...config, vehicleId: getVehicles(phone)[0].id }),
  );
}

test('the header tells what the file holds', async () => {
  const phone = await startPhoneWithTrips();
  const header = await phone.services.export.readBackupHeader(createMemoryInputFile(await createBackup(phone)));
  expect(header).toMatchObject({
    createdAtMs: phone.services.clock.getTimeMs(),
    vehicles: [{ name: 'Golf' }],
    log: { tripCount: 3, distanceM: expect.closeTo(60_000), firstDate: '2027-01-01', lastDate: '2027-01-03' },
  });
});

test('a backup leaves out the trip that is being recorded', async () => {
  const phone = await startPhoneWithTrips();
  await phone.services.recording.startTrip();
  const result = await restoreBackup(await startEmptyPhone(), await createBackup(phone));
  expect(result.addedTripCount).toBe(3);
});

test('restoring adds only the missing trips', async () => {
  const phone = await startPhoneWithTrips();
  const backup = await createBackup(phone);
  const trips = await listTrips(phone);
  await phone.services.database.write((transaction) => deleteTrip(transaction, trips[2].id));

  expect(await restoreBackup(phone, backup)).toMatchObject({ addedTripCount: 1, existingTripCount: 2 });
  expect(await listTrips(phone)).toEqual(trips);
});

test('restoring keeps the trips, vehicles, limits and settings that were edited after the backup', async () => {
  const phone = await startPhoneWithTrips();
  const { database, settingsStore, vehicles } = phone.services;
  await setSpeedLimit(phone, 50);
  const backup = await createBackup(phone);
  const [trip] = await listTrips(phone);
  await database.write((transaction) => updateTripDetails(transaction, trip.id, { ...trip, title: 'Renamed' }));
  await vehicles.updateVehicle(getVehicles(phone)[0], { ...DEFAULT_VEHICLE, name: 'Polo' });
  await setSpeedLimit(phone, 80);
  settingsStore.setState({ theme: 'neon' });
  const expectedData = await readAllData(phone);

  await restoreBackup(phone, backup);

  expect(await readAllData(phone)).toEqual(expectedData);
});

test('a trip that both phones have under different ids is not duplicated', async () => {
  const backup = await createBackup(await startPhoneWithTrips());
  expect(await restoreBackup(await startPhoneWithTrips(), backup)).toMatchObject({ addedTripCount: 0 });
});

test('a vehicle entered again under the same name receives the trips, odometer reading and limit', async () => {
  const oldPhone = await startPhoneWithTrips();
  await oldPhone.services.vehicles.updateVehicle(getVehicles(oldPhone)[0], {
    ...DEFAULT_VEHICLE,
    odometerReadingM: 9e7,
  });
  await setSpeedLimit(oldPhone, 50);
  const newPhone = await startTestServices();
  const [{ id }] = getVehicles(newPhone);

  await restoreBackup(newPhone, await createBackup(oldPhone));

  expect((await listTrips(newPhone)).map((trip) => trip.vehicleId)).toEqual([id, id, id]);
  expect(getVehicles(newPhone)).toMatchObject([{ id, odometerReadingM: 9e7 }]);
  expect(await getLimiterConfig(newPhone.services.database, id)).toMatchObject({ thresholdKmh: 50 });
});

test('two vehicles of one name in a backup stay two vehicles', async () => {
  const oldPhone = await startTestServices();
  await oldPhone.services.vehicles.addVehicle(DEFAULT_VEHICLE);
  const result = await restoreBackup(await startTestServices(), await createBackup(oldPhone));
  expect(result.addedVehicleCount).toBe(1);
});

test('restoring announces the new vehicles and trips', async () => {
  const backup = await createBackup(await startPhoneWithTrips());
  const phone = await startEmptyPhone();
  const listener = jest.fn();
  phone.services.dataChanges.subscribe(listener);
  await restoreBackup(phone, backup);
  expect(listener.mock.calls).toEqual([['vehicles'], ['trips']]);
});

test('restoring is refused while a trip is open', async () => {
  const phone = await startTestServices();
  const backup = await createBackup(phone);
  await phone.services.recording.startTrip();
  await expect(restoreBackup(phone, backup)).rejects.toThrow('is open');
});

describe('an interrupted restore changes nothing', () => {
  test.each([0, 0.6, 1])('cancelled at fraction %d', async (fraction) => {
    const backup = await createBackup(await startPhoneWithTrips());
    const phone = await startEmptyPhone();
    const expectedData = await readAllData(phone);
    await expect(restoreBackup(phone, backup, cancelAtFraction(fraction))).rejects.toThrow(OperationCancelledError);
    expect(await readAllData(phone)).toEqual(expectedData);
  });

  test('by a full disk', async () => {
    const backup = await createBackup(await startPhoneWithTrips());
    const phone = await startTestServices();
    await insertFinishedTrip(phone.services);
    const expectedData = await readAllData(phone);
    await phone.services.database.getAll('PRAGMA max_page_count = 40');
    await expect(restoreBackup(phone, backup)).rejects.toMatchObject({ code: 'SQLITE_FULL' });
    expect(await readAllData(phone)).toEqual(expectedData);
  });

  test('by the end of the process', async () => {
    const backup = await createBackup(await startPhoneWithTrips());
    const dependencies = createNodeDependencies({ databasePath: createTemporaryPath('trips.db') });
    const lastStep = new Promise<void>((resolve) => {
      let stepCount = 0;
      // The fifth step never resumes, so no clean-up runs.
      dependencies.export.yieldToEventLoop = () => (++stepCount < 5 ? Promise.resolve() : new Promise(() => resolve()));
    });
    const phone = await startTestServices(dependencies);
    const expectedData = await readAllData(phone);
    void restoreBackup(phone, backup);
    await lastStep;
    expect(await readAllData(phone)).not.toEqual(expectedData);
    await phone.services.dispose();

    const restartedPhone = await startTestServices(dependencies);

    expect(await readAllData(restartedPhone)).toEqual(expectedData);
  });
});
