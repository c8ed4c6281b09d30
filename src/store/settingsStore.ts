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
export type SettingsStore = Store<Settings> & { persist: { rehydrate: () => Promise<void> | void } };

const STORAGE_KEY = 'waymeter.settings';
const STORAGE_VERSION = 1;

/** Every `setState` is saved. The stored settings are loaded by `persist.rehydrate()`. */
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
  return createStore<Settings>()(
    subscribeWithSelector(
      persist(() => defaultSettings, {
        name: STORAGE_KEY,
        version: STORAGE_VERSION,
        storage: createJSONStorage(() => storage),
        skipHydration: true,
      }),
    ),
  );
}
