import { useStore } from 'zustand';

import type { Settings } from '../store/settingsStore';

import { useFeedback } from './useFeedback';
import { useServices } from './useServices';

export function useSettings<Slice>(selector: (settings: Settings) => Slice): Slice {
  return useStore(useServices().settingsStore, selector);
}

export function useUpdateSettings(): (changes: Partial<Settings>) => void {
  const { reportError, settingsStore, translate } = useServices();
  const { showMessage } = useFeedback();
  return (changes) => {
    settingsStore.saveSettings(changes).catch((error: unknown) => {
      reportError(error);
      showMessage(translate('common.settingNotSaved'));
    });
  };
}
