import { HOUR_S, MINUTE_S, startRecording } from '../../../../test/helpers/startRecording';

const IN_BATCHES = { batchSize: 30 };

async function startDrivenTrip() {
  const app = await startRecording();
  await app.startTrip();
  await app.driveAtSpeed(36, 61);
  return app;
}

async function startAutoStartedTrip() {
  const app = await startRecording();
  await app.enableAutoStart();
  await app.driveAtSpeed(36, 61);
  return app;
}

async function listSegmentIndexes(app: Awaited<ReturnType<typeof startRecording>>, tripId: string) {
  return [...new Set((await app.listPoints(tripId)).map((point) => point.segmentIndex))];
}

describe('Start and Stop', () => {
  test('a second Start keeps the open trip', async () => {
    const app = await startDrivenTrip();
    await app.startTrip();
    expect((await app.saveTrip()).distanceM).toBeCloseTo(600, 0);
  });

  test('Stop announces the finished trip', async () => {
    const app = await startDrivenTrip();
    const listener = jest.fn();
    app.getServices().dataChanges.subscribe(listener);
    await app.saveTrip();
    expect(listener.mock.calls).toEqual([['trips']]);
  });

  test('Stop discards a trip under 100 m', async () => {
    const app = await startRecording();
    await app.startTrip();
    await app.driveAtSpeed(36, 10);
    expect(await app.getServices().recording.stopTrip()).toEqual({ status: 'discarded' });
    expect(await app.getServices().database.getAll('SELECT id FROM trips')).toEqual([]);
  });

  test('discarding a short trip removes its stored points', async () => {
    const app = await startRecording();
    await app.startTrip();
    await app.driveAtSpeed(18, 15);
    expect(await app.getServices().database.getAll('SELECT tripKey FROM tripPoints')).not.toEqual([]);
    await app.getServices().recording.stopTrip();
    expect(await app.getServices().database.getAll('SELECT tripKey FROM tripPoints')).toEqual([]);
  });

  test('Stop without a trip rejects', async () => {
    const app = await startRecording();
    await expect(app.getServices().recording.stopTrip()).rejects.toThrow('no trip is open');
  });
});

describe('a manual pause', () => {
  test('does not end when the vehicle moves', async () => {
    const app = await startDrivenTrip();
    await app.pauseTrip();
    await app.driveAtSpeed(36, 60);
    expect(app.getLiveState().trip).toMatchObject({ pauseReason: 'manual', durationS: 61 });
  });

  test('adds no distance and no duration, and starts a segment', async () => {
    const app = await startDrivenTrip();
    await app.pauseTrip();
    await app.driveAtSpeed(36, 60);
    await app.resumeTrip();
    await app.driveAtSpeed(36, 61);
    const trip = await app.saveTrip();
    expect(trip).toMatchObject({ distanceM: expect.closeTo(1200, 0), durationS: 122 });
    expect(await listSegmentIndexes(app, trip.id)).toEqual([0, 1]);
  });

  test('is not followed by an automatic pause straight after Resume', async () => {
    const app = await startDrivenTrip();
    await app.pauseTrip();
    await app.waitSeconds(20 * MINUTE_S);
    await app.resumeTrip();
    await app.parkVehicle(5);
    expect(app.getLiveState().trip?.pauseReason).toBeNull();
  });

  test('keeps an auto-started trip open', async () => {
    const app = await startAutoStartedTrip();
    await app.pauseTrip();
    await app.waitSeconds(HOUR_S);
    expect(app.getLiveState()).toMatchObject({ trip: { pauseReason: 'manual' }, tripNotice: { kind: 'longPause' } });
  });
});

describe('an automatic pause', () => {
  test('begins after 10 min without movement', async () => {
    const app = await startDrivenTrip();
    await app.parkVehicle(10 * MINUTE_S - 1, IN_BATCHES);
    expect(app.getLiveState().trip?.pauseReason).toBeNull();
    await app.parkVehicle(1);
    expect(app.getLiveState().trip?.pauseReason).toBe('auto');
  });

  test('ends on movement, adds no duration and keeps the segment', async () => {
    const app = await startDrivenTrip();
    await app.parkVehicle(15 * MINUTE_S, IN_BATCHES);
    await app.driveAtSpeed(36, 60);
    const trip = await app.saveTrip();
    expect(trip.distanceM).toBeCloseTo(1200, 0);
    expect(Math.abs(trip.durationS - (61 + 10 * MINUTE_S + 60))).toBeLessThanOrEqual(1);
    expect(await listSegmentIndexes(app, trip.id)).toEqual([0]);
  });

  test('does not end on a speed without displacement', async () => {
    const app = await startDrivenTrip();
    await app.parkVehicle(11 * MINUTE_S, IN_BATCHES);
    await app.parkVehicle(5, { overrides: { speedMps: 3 } });
    expect(app.getLiveState().trip?.pauseReason).toBe('auto');
  });

  test('in a long tunnel is undone at its exit', async () => {
    const app = await startDrivenTrip();
    await app.driveWithoutSignal(36, 15 * MINUTE_S);
    await app.driveAtSpeed(36, 39);
    expect(await app.saveTrip()).toMatchObject({
      distanceM: expect.closeTo(9990, 0),
      durationS: 1000,
      movingTimeS: 999,
    });
  });
});

describe('after 30 min paused', () => {
  test('an auto-started trip is finished at its last movement', async () => {
    const app = await startAutoStartedTrip();
    const lastMovementMs = app.timeSource.getTimeMs();
    await app.parkVehicle(40 * MINUTE_S - 1, IN_BATCHES);
    expect(await app.listTrips()).toEqual([]);
    await app.parkVehicle(1);
    const [trip] = await app.listTrips();
    expect(trip).toMatchObject({ endedAtMs: lastMovementMs, durationS: 60, pointCount: 61 });
    expect(await app.listPoints(trip!.id)).toHaveLength(61);
    expect(app.getLiveState()).toMatchObject({ trip: null, tripNotice: { kind: 'finishedAutomatically' } });
  });

  test('a trip started by hand stays open, with one reminder', async () => {
    const app = await startDrivenTrip();
    await app.hideApp();
    await app.waitSeconds(2 * HOUR_S);
    expect(app.getLiveState()).toMatchObject({ trip: { pauseReason: 'auto' }, tripNotice: { kind: 'longPause' } });
    expect(app.dependencies.notifier.notifications).toMatchObject([{ title: 'Your trip is still open' }]);
  });

  test('the reminder disappears when the trip resumes', async () => {
    const app = await startDrivenTrip();
    await app.waitSeconds(HOUR_S);
    await app.driveAtSpeed(36, 5);
    expect(app.getLiveState().tripNotice).toBeNull();
  });
});

describe('auto-start', () => {
  test('is off by default', async () => {
    const app = await startRecording();
    await app.driveAtSpeed(36, 30);
    expect(app.getLiveState().trip).toBeNull();
  });

  test('triggers after 10 s above 5 km/h, and those 10 s belong to the trip', async () => {
    const app = await startRecording();
    await app.enableAutoStart();
    await app.driveAtSpeed(18, 10);
    expect(app.getLiveState().trip).toBeNull();
    await app.driveAtSpeed(18, 1);
    expect(app.getLiveState().trip).toMatchObject({
      isAutoStarted: true,
      startedAtMs: app.timeSource.getTimeMs() - 10_000,
      distanceM: expect.closeTo(50, 0),
    });
  });

  test('does not trigger at 5 km/h', async () => {
    const app = await startRecording();
    await app.enableAutoStart();
    await app.driveAtSpeed(5, 60);
    expect(app.getLiveState().trip).toBeNull();
  });

  test('does not trigger on a speed without displacement', async () => {
    const app = await startRecording();
    await app.enableAutoStart();
    await app.parkVehicle(60, { overrides: { speedMps: 3 } });
    expect(app.getLiveState().trip).toBeNull();
  });

  test('waits for a standstill after a manual Stop', async () => {
    const app = await startAutoStartedTrip();
    await app.saveTrip();
    await app.driveAtSpeed(36, 60);
    expect(app.getLiveState().trip).toBeNull();
    await app.parkVehicle(2);
    await app.driveAtSpeed(36, 12);
    expect(app.getLiveState().trip).not.toBeNull();
  });

  test('takes a long gap after a Stop in a garage as the standstill', async () => {
    const app = await startAutoStartedTrip();
    await app.waitSeconds(30);
    await app.saveTrip();
    await app.waitSeconds(HOUR_S);
    await app.driveAtSpeed(36, 12);
    expect(app.getLiveState().trip).not.toBeNull();
  });

  test('discards a trip under 100 m silently', async () => {
    const app = await startRecording();
    await app.enableAutoStart();
    await app.driveAtSpeed(18, 12);
    expect(app.getLiveState().trip).not.toBeNull();
    await app.waitSeconds(HOUR_S);
    expect(app.getLiveState()).toMatchObject({ trip: null, tripNotice: null });
    expect(await app.listTrips()).toEqual([]);
  });
});
