import type { TFunction } from 'i18next';

import type { Database } from '../database/database';
import type { LiveStore } from '../store/liveStore';
import type { SettingsStore } from '../store/settingsStore';
import type { Emitter } from '../utils/emitter';
import type { Locale } from '../utils/locale';

import type { Clock } from './clock/clock';
import type { Notifier } from './notifications/notifier';

/** `trips` concerns finished trips only: the recorder's batches raise no change. */
export type DataChange = 'trips' | 'vehicles';

/** What every service shares. */
export interface ServiceContext {
  clock: Clock;
  database: Database;
  settingsStore: SettingsStore;
  liveStore: LiveStore;
  /** Emitted after a committed write, so that cached queries and dependent services reload. */
  dataChanges: Emitter<DataChange>;
  notifier: Notifier;
  locale: Locale;
  translate: TFunction;
  createId: () => string;
  /** Receives errors that no caller can handle. */
  reportError: (error: unknown) => void;
}

export interface Service {
  /** Runs after the settings and the database are loaded. It runs again when the user retries a failed start-up. */
  start: () => Promise<void>;
  /** Releases subscriptions and connections, and writes nothing. */
  dispose: () => void;
}
