import { getLocationProblem, type LocationProblem } from '../services/permissions/locationProblem';

import { useAction } from './useAction';
import { useServices } from './useServices';

/** Returns a press handler that shows the prompt, or opens the setting, for the current location problem. */
export function useFixLocationProblem(): () => void {
  const { liveStore, permissions } = useServices();
  const fixes: Record<LocationProblem, () => Promise<void>> = {
    requestable: () => permissions.requestPermission('location'),
    denied: permissions.openAppSettings,
    approximate: permissions.openAppSettings,
    disabled: permissions.openLocationSettings,
  };
  return useAction(async () => {
    const problem = getLocationProblem(liveStore.getState().permissions);
    if (problem) await fixes[problem]();
  });
}
