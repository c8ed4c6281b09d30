import { startRecording } from '../../../../test/helpers/startRecording';
import { NO_ENGINE_SAMPLE } from '../../../database/entities';
import { createRecordingService } from '../recordingService';

/** Replaces the recording service with one whose engine runs steadily. */
async function startTripWithEngine() {
  const app = await startRecording();
  const services = app.getServices();
  const engineSample = { ...NO_ENGINE_SAMPLE, rpm: 1726, consumptionLph: 3.6 };
  services.recording.dispose();
  services.recording = createRecordingService(services, app.dependencies.recording, () => engineSample);
  await services.recording.start();
  await app.startTrip();
  return app;
}

test('the engine readings give the trip its fuel figures', async () => {
  const app = await startTripWithEngine();
  await app.driveAtSpeed(36, 101);
  expect(await app.saveTrip()).toMatchObject({
    hadObd: true,
    fuelUsedL: expect.closeTo(0.1, 5),
    fuelDistanceM: expect.closeTo(1000, 0),
  });
});

test('a fix that is delivered more than 5 s late gets no engine readings', async () => {
  const app = await startTripWithEngine();
  await app.driveAtSpeed(36, 12, { batchSize: 12 });
  const points = await app.listPoints((await app.saveTrip()).id);
  expect(points.map((point) => point.rpm)).toEqual([...Array(6).fill(null), ...Array(6).fill(1726)]);
});
