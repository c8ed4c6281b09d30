import { randomUUID } from 'node:crypto';
import { setImmediate } from 'node:timers/promises';

import type { Dependencies } from '../../src/services/createServices';
import { createFakeAlertDependencies } from '../standins/fakeAlertPlayer';
import { createFakeAppVisibility } from '../standins/fakeAppVisibility';
import { createFakeLocationDependencies } from '../standins/fakeLocationSource';
import { createFakeNotifier } from '../standins/fakeNotifier';
import { createFakeObdDependencies } from '../standins/fakeObdDependencies';
import { createFakePermissionSource } from '../standins/fakePermissionSource';
import { createMemoryStorage } from '../standins/memoryStorage';
import { createSimulatedTime } from '../standins/simulatedTime';

import { createNodeExportDependencies } from './nodeExportDependencies';
import { openNodeConnection } from './openNodeConnection';

/** Monday 4 January 2027, 08:00 UTC. */
const DEFAULT_START_TIME_MS = Date.UTC(2027, 0, 4, 8);

export interface NodeDependencyOptions {
  databasePath?: string;
  startTimeMs?: number;
}

/** The dependencies with the stand-ins' own types, so that callers can control and inspect them. */
export interface NodeDependencies extends Dependencies {
  timeSource: ReturnType<typeof createSimulatedTime>;
  appVisibility: ReturnType<typeof createFakeAppVisibility>;
  permissionSource: ReturnType<typeof createFakePermissionSource>;
  notifier: ReturnType<typeof createFakeNotifier>;
  recording: ReturnType<typeof createFakeLocationDependencies>;
  limiter: ReturnType<typeof createFakeAlertDependencies>;
  obd: ReturnType<typeof createFakeObdDependencies>;
  export: ReturnType<typeof createNodeExportDependencies>;
}

/** Builds real SQLite and stand-ins for the rest of a phone, for tests and developer commands. */
export function createNodeDependencies(options: NodeDependencyOptions = {}): NodeDependencies {
  const { databasePath = ':memory:', startTimeMs = DEFAULT_START_TIME_MS } = options;
  const timeSource = createSimulatedTime({ startTimeMs, utcOffsetMinutes: 0, flushPromises: () => setImmediate() });
  return {
    timeSource,
    openConnection: () => openNodeConnection(databasePath),
    settingsStorage: createMemoryStorage(),
    appVisibility: createFakeAppVisibility(),
    permissionSource: createFakePermissionSource(),
    notifier: createFakeNotifier(),
    locale: { languageTag: 'en-IE', regionCode: 'IE', temperatureUnit: 'celsius', uses24HourClock: true },
    createId: randomUUID,
    reportError: (error) => console.error(error),
    recording: createFakeLocationDependencies(),
    limiter: createFakeAlertDependencies(),
    obd: createFakeObdDependencies(timeSource),
    export: createNodeExportDependencies(),
  };
}
