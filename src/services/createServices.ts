import type { i18n as I18n } from 'i18next';
import { createStore, type StoreApi } from 'zustand/vanilla';

import { createDatabase } from '../database/database';
import type { SqlConnection } from '../database/sqlConnection';
import { createI18n } from '../i18n/createI18n';
import { createLiveStore } from '../store/liveStore';
import { createSettingsStore, type SettingsStorage } from '../store/settingsStore';
import { createEmitter } from '../utils/emitter';

import { createClock, type TimeSource } from './clock/clock';
import { createExportService, type ExportDependencies, type ExportService } from './export/exportService';
import { createLimiterService, type LimiterDependencies, type LimiterService } from './limiter/limiterService';
import { createObdService, type ObdDependencies, type ObdService } from './obd/obdService';
import { createPermissionService, type PermissionService } from './permissions/permissionService';
import type { PermissionSource } from './permissions/permissionSource';
import type { DataChange, ServiceContext } from './serviceContext';
import { createRecordingService, type RecordingDependencies, type RecordingService } from './trip/recordingService';
import { createVehicleService, type VehicleService } from './vehicles/vehicleService';
import type { AppVisibility } from './visibility/appVisibility';

export interface Dependencies extends Pick<ServiceContext, 'notifier' | 'locale' | 'createId' | 'reportError'> {
  timeSource: TimeSource;
  openConnection: () => Promise<SqlConnection>;
  settingsStorage: SettingsStorage;
  appVisibility: AppVisibility;
  permissionSource: PermissionSource;
  recording: RecordingDependencies;
  limiter: LimiterDependencies;
  obd: ObdDependencies;
  export: ExportDependencies;
}

export type StartupState = { status: 'loading' | 'ready' } | { status: 'failed'; error: unknown };

export interface Services extends ServiceContext {
  i18n: I18n;
  startupStore: StoreApi<StartupState>;
  permissions: PermissionService;
  vehicles: VehicleService;
  recording: RecordingService;
  limiter: LimiterService;
  obd: ObdService;
  export: ExportService;
  /**
   * Loads the settings, the database and the open trip, once. It never rejects: the outcome is in `startupStore`,
   * and a call after a failure tries again.
   */
  start: () => Promise<void>;
  /** Stops all activity without writing anything, as when the process is killed. */
  dispose: () => Promise<void>;
}

export function createServices(dependencies: Dependencies): Services {
  const { appVisibility, createId, locale, notifier, reportError } = dependencies;
  const i18n = createI18n();
  const context: ServiceContext = {
    clock: createClock(dependencies.timeSource),
    database: createDatabase(dependencies.openConnection),
    settingsStore: createSettingsStore(dependencies.settingsStorage, locale),
    liveStore: createLiveStore(appVisibility.isVisible()),
    dataChanges: createEmitter<DataChange>(),
    translate: i18n.t,
    notifier,
    locale,
    createId,
    reportError,
  };
  const unsubscribeVisibility = appVisibility.subscribe((isAppVisible) => context.liveStore.setState({ isAppVisible }));

  const obd = createObdService(context, dependencies.obd);
  // In start order: location updates depend on the permissions, the active vehicle and its limiter.
  const domainServices = {
    permissions: createPermissionService(context, dependencies.permissionSource),
    vehicles: createVehicleService(context),
    limiter: createLimiterService(context, dependencies.limiter),
    recording: createRecordingService(context, dependencies.recording, obd.getEngineSample),
    obd,
    export: createExportService(context, dependencies.export),
  };

  const startupStore = createStore<StartupState>(() => ({ status: 'loading' }));
  let startup: Promise<void> | null = null;

  async function runStartup(): Promise<void> {
    startupStore.setState({ status: 'loading' }, true);
    try {
      await context.settingsStore.loadSettings();
      await context.database.open();
      for (const service of Object.values(domainServices)) await service.start();
      startupStore.setState({ status: 'ready' }, true);
    } catch (error) {
      reportError(error);
      startup = null;
      startupStore.setState({ status: 'failed', error }, true);
    }
  }

  return {
    ...context,
    ...domainServices,
    i18n,
    startupStore,
    start: () => (startup ??= runStartup()),
    async dispose() {
      unsubscribeVisibility();
      for (const service of Object.values(domainServices)) service.dispose();
      context.clock.cancelAllTimers();
      await context.database.close();
    },
  };
}
