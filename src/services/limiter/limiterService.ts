import { shallow } from 'zustand/vanilla/shallow';

import type { LimiterConfig, Vehicle } from '../../database/entities';
import { getLimiterConfig, saveLimiterConfig } from '../../database/limiterRepository';
import type { SqlReader } from '../../database/sqlConnection';
import type { Service, ServiceContext } from '../serviceContext';

import { createAlertDispatcher, type AlertDispatcher } from './alertDispatcher';
import type { AlertPlayer } from './alertPlayer';
import { startLimitMonitor } from './limitMonitor';
import { createDefaultConfig } from './limitPresets';

export interface LimiterDependencies {
  alertPlayer: AlertPlayer;
}

export type LimiterChanges = Partial<Pick<LimiterConfig, 'enabled' | 'thresholdKmh' | 'alertType'>>;

export interface LimiterService extends Service, Pick<AlertDispatcher, 'subscribeToFlashes'> {
  /** Saves `changes` for the active vehicle. */
  updateConfig: (changes: LimiterChanges) => Promise<void>;
  /** Plays the configured alert once. It neither waits for the cooldown nor starts it. */
  testAlert: () => Promise<void>;
}

/** Keeps `limiterConfig` and `overLimit` of the live store current, and raises the alerts. */
export function createLimiterService(context: ServiceContext, dependencies: LimiterDependencies): LimiterService {
  const { database, liveStore, reportError, settingsStore } = context;
  const { dispatchAlert, subscribeToFlashes } = createAlertDispatcher(context, dependencies.alertPlayer);

  async function readConfig(reader: SqlReader, vehicle: Vehicle): Promise<LimiterConfig> {
    return (await getLimiterConfig(reader, vehicle.id)) ?? createDefaultConfig(vehicle, settingsStore.getState().unit);
  }

  function publishConfig(config: LimiterConfig): void {
    const { activeVehicle, limiterConfig } = liveStore.getState();
    if (config.vehicleId === activeVehicle?.id && !shallow(config, limiterConfig)) {
      liveStore.setState({ limiterConfig: config });
    }
  }

  async function loadConfig(): Promise<void> {
    const { activeVehicle } = liveStore.getState();
    if (activeVehicle) publishConfig(await readConfig(database, activeVehicle));
  }

  function reloadConfig(): void {
    loadConfig().catch(reportError);
  }

  const subscriptions = [
    startLimitMonitor(context, () => void dispatchAlert().catch(reportError)),
    liveStore.subscribe((state) => state.activeVehicle, reloadConfig),
    // A vehicle without a saved configuration has a default threshold that is round in the current unit.
    settingsStore.subscribe((settings) => settings.unit, reloadConfig),
  ];

  return {
    start: loadConfig,
    dispose: () => subscriptions.forEach((unsubscribe) => unsubscribe()),
    async updateConfig(changes) {
      const { activeVehicle } = liveStore.getState();
      if (!activeVehicle) throw new Error('Cannot update the limiter configuration: activeVehicle is null.');
      const savedConfig = await database.write(async (transaction) => {
        const config = { ...(await readConfig(transaction, activeVehicle)), ...changes };
        await saveLimiterConfig(transaction, config);
        return config;
      });
      publishConfig(savedConfig);
    },
    testAlert: dispatchAlert,
    subscribeToFlashes,
  };
}
