import { createJSONStorage, persist, subscribeWithSelector, type StateStorage } from 'zustand/middleware';
import { createStore } from 'zustand/vanilla';

import type { ThemeName } from '../constants/themes';
import type { UnitSettings } from '../constants/units';
import { getDefaultUnits, type Locale } from '../utils/locale';

import type { Store } from './store';

export interface Settings extends UnitSettings {
  theme: ThemeName;
  autoStart: boolean;
  /** Fixes whose accuracy radius is larger are dropped. */
  minAccuracyM: number;
  activeVehicleId: string | null;
  isHudMirrored: boolean;
  showsHudRpm: boolean;
}

export type SettingsStorage = StateStorage;

export type SettingsStore = Store<Settings> & {
  /** Rejects when the storage cannot be read: saving the defaults would then overwrite the user's settings. */
  loadSettings: () => Promise<void>;
  /** Applies `changes` at once. Rejects when they could not be saved. */
  saveSettings: (changes: Partial<Settings>) => Promise<void>;
};

const STORAGE_KEY = 'waymeter.settings';
const STORAGE_VERSION = 1;

export function createSettingsStore(storage: SettingsStorage, locale: Locale): SettingsStore {
  const defaultSettings: Settings = {
    ...getDefaultUnits(locale),
    theme: 'dark',
    autoStart: false,
    minAccuracyM: 30,
    activeVehicleId: null,
    isHudMirrored: true,
    showsHudRpm: true,
  };
  let loadError: unknown;
  const store = createStore<Settings>()(
    subscribeWithSelector(
      persist(() => defaultSettings, {
        name: STORAGE_KEY,
        version: STORAGE_VERSION,
        storage: createJSONStorage(() => storage),
        skipHydration: true,
        onRehydrateStorage: () => (_settings, error) => {
          loadError = error;
        },
      }),
    ),
  );

  async function loadSettings(): Promise<void> {
    await store.persist.rehydrate();
    // Text that is not JSON never becomes readable, so the defaults replace it.
    if (loadError && !(loadError instanceof SyntaxError)) throw loadError;
  }

  return { ...store, loadSettings, saveSettings: async (changes) => void (await store.setState(changes)) };
}
