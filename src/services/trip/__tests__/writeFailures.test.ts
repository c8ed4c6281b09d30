import { DEFAULT_VEHICLE } from '../../../../dev/node/defaultVehicle';
import { startRecording } from '../../../../test/helpers/startRecording';

async function startFailingTrip() {
  const disk = { isFull: false };
  const app = await startRecording({ shouldWriteFail: () => disk.isFull });
  disk.isFull = true;
  await app.startTrip();
  await app.driveAtSpeed(36, 30);
  return { ...app, disk };
}

test('a failure raises the banner and is reported once', async () => {
  const app = await startFailingTrip();
  expect(app.getLiveState().hasWriteFailure).toBe(true);
  expect(app.reportedErrors).toHaveLength(1);
});

test('the kept points are written when writing works again', async () => {
  const app = await startFailingTrip();
  app.disk.isFull = false;
  await app.waitSeconds(5);
  expect(app.getLiveState().hasWriteFailure).toBe(false);
  expect(await app.listPoints(app.getLiveState().trip!.id)).toHaveLength(30);
});

test('a trip stopped during a failure stays in memory and is saved later', async () => {
  const app = await startFailingTrip();
  expect(await app.getServices().recording.stopTrip()).toEqual({ status: 'pending' });
  await app.waitSeconds(60);
  expect(app.getLiveState()).toMatchObject({ trip: null, hasWriteFailure: true });
  app.disk.isFull = false;
  await app.waitSeconds(5);
  expect(await app.listTrips()).toMatchObject([{ pointCount: 30, durationS: 30 }]);
});

test('a second trip can be recorded while the first is pending', async () => {
  const app = await startFailingTrip();
  await app.getServices().recording.stopTrip();
  await app.startTrip();
  await app.driveAtSpeed(36, 20);
  app.disk.isFull = false;
  await app.saveTrip();
  expect(await app.listTrips()).toMatchObject([{ pointCount: 30 }, { pointCount: 20 }]);
});

test('a pending trip whose vehicle is deleted is saved as unassigned', async () => {
  const app = await startFailingTrip();
  const { recording, vehicles } = app.getServices();
  const vehicleId = app.getLiveState().activeVehicle!.id;
  await recording.stopTrip();
  app.disk.isFull = false;
  await vehicles.addVehicle(DEFAULT_VEHICLE);
  await vehicles.deleteVehicle(vehicleId, 'keep');
  await app.waitSeconds(5);
  expect(await app.listTrips()).toMatchObject([{ vehicleId: null }]);
});
