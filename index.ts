import AsyncStorage from '@react-native-async-storage/async-storage';
import { registerRootComponent } from 'expo';
import { randomUUID } from 'expo-crypto';
import { preventAutoHideAsync } from 'expo-splash-screen';
import { createElement } from 'react';

import { App } from './src/App';
import { createDeviceAlertPlayer } from './src/device/alertPlayer';
import { appVisibility } from './src/device/appVisibility';
import { createDeviceExportDependencies } from './src/device/files';
import { getDeviceLocale } from './src/device/locale';
import { createDeviceLocationSource } from './src/device/locationSource';
import { defineLocationTask } from './src/device/locationTask';
import { createDeviceMapProvider } from './src/device/mapProvider';
import { createDeviceNotifier } from './src/device/notifier';
import { createDeviceObdDependencies } from './src/device/obd/obdDependencies';
import { permissionSource } from './src/device/permissionSource';
import { openSqliteConnection } from './src/device/sqliteConnection';
import { timeSource } from './src/device/timeSource';
import { createI18n } from './src/i18n/createI18n';
import { createServices } from './src/services/createServices';

/** Errors go to the system log only: the app sends no reports. */
function reportError(error: unknown): void {
  console.error(error);
}

const translate = createI18n().t;
const locationSource = createDeviceLocationSource(translate, reportError);
const map = createDeviceMapProvider(reportError);

const services = createServices({
  timeSource,
  appVisibility,
  permissionSource,
  reportError,
  openConnection: openSqliteConnection,
  settingsStorage: AsyncStorage,
  notifier: createDeviceNotifier(translate),
  locale: getDeviceLocale(),
  createId: randomUUID,
  recording: { locationSource },
  limiter: { alertPlayer: createDeviceAlertPlayer() },
  obd: createDeviceObdDependencies(),
  export: createDeviceExportDependencies(),
});

// The system can start the process for this task alone, with no screen mounted.
defineLocationTask(async (fixes) => {
  await services.start();
  if (services.startupStore.getState().status === 'ready') await locationSource.deliverFixes(fixes);
}, reportError);

// App hides the splash screen when the fonts and the services are ready.
preventAutoHideAsync().catch(reportError);
void services.start();
registerRootComponent(() => createElement(App, { services, map }));
