import { createNodeDependencies } from '../../dev/node/createNodeDependencies';
import { listFinishedTrips } from '../../dev/node/listFinishedTrips';
import { createFaultyConnection } from '../../dev/standins/faultyConnection';
import { listTripPoints } from '../../src/database/tripPointRepository';
import { getTrip } from '../../src/database/tripRepository';
import type { Coordinate } from '../../src/utils/geo';

import { createDriver } from './driver';
import { startTestServices } from './startTestServices';

export const MINUTE_S = 60;
export const HOUR_S = 3600;

interface RecordingOptions {
  /** A file, for tests that restart the services. */
  databasePath?: string;
  origin?: Coordinate;
  shouldWriteFail?: () => boolean;
}

/** Starts the services with a driver, and with accessors that follow them across `restartServices`. */
export async function startRecording({ databasePath, origin, shouldWriteFail }: RecordingOptions = {}) {
  const dependencies = createNodeDependencies({ databasePath });
  const reportedErrors: unknown[] = [];
  if (shouldWriteFail) {
    const { openConnection } = dependencies;
    dependencies.openConnection = async () => createFaultyConnection(await openConnection(), shouldWriteFail);
    dependencies.reportError = (error) => reportedErrors.push(error);
  }
  let { services } = await startTestServices(dependencies);
  const { appVisibility, permissionSource, timeSource } = dependencies;

  async function setVisible(isVisible: boolean) {
    appVisibility.setVisible(isVisible);
    await timeSource.advanceTime(0);
  }

  return {
    ...createDriver(dependencies, origin),
    dependencies,
    timeSource,
    reportedErrors,
    locationSource: dependencies.recording.locationSource,
    getServices: () => services,
    getLiveState: () => services.liveStore.getState(),
    waitSeconds: (durationS: number) => timeSource.advanceTime(durationS * 1000),
    listTrips: () => listFinishedTrips(services.database),
    listPoints: (tripId: string) => listTripPoints(services.database, tripId, 0, 1_000_000),
    startTrip: () => services.recording.startTrip(),
    pauseTrip: () => services.recording.pauseTrip(),
    resumeTrip: () => services.recording.resumeTrip(),
    hideApp: () => setVisible(false),
    showApp: () => setVisible(true),
    /** Stops the trip, and returns it as stored. */
    async saveTrip() {
      const result = await services.recording.stopTrip();
      const trip = result.status === 'saved' ? await getTrip(services.database, result.tripId) : null;
      if (!trip) throw new Error(`stopTrip saved no trip: status=${result.status}.`);
      return trip;
    },
    async enableAutoStart() {
      services.settingsStore.setState({ autoStart: true });
      await timeSource.advanceTime(0);
    },
    /** Changes the permissions, as a visit to the system settings does. */
    async setPermissions(changes: Partial<ReturnType<typeof permissionSource.store.getState>>) {
      await setVisible(false);
      permissionSource.store.setState(changes);
      await setVisible(true);
    },
    async killServices() {
      await services.dispose();
      dependencies.recording.locationSource.isForegroundRunning = false;
    },
    async restartServices() {
      ({ services } = await startTestServices(dependencies));
    },
  };
}
