import { useStore } from 'zustand';

import type { Settings } from '../store/settingsStore';

import { useServices } from './useServices';

export function useSettings<Slice>(selector: (settings: Settings) => Slice): Slice {
  return useStore(useServices().settingsStore, selector);
}

export function useUpdateSettings(): (changes: Partial<Settings>) => void {
  return useServices().settingsStore.setState;
}
