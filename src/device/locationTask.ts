import type { LocationObject } from 'expo-location';
import { defineTask } from 'expo-task-manager';

import type { FixListener } from '../services/gps/locationSource';

import { convertToFix } from './locationFix';

/** The system stores this name with the registration, so a new name would end a running trip's updates. */
export const LOCATION_TASK_NAME = 'waymeter-location';

/** `kCLErrorLocationUnknown`: iOS has no position at the moment, and keeps trying. */
const LOCATION_UNKNOWN_ERROR_CODE = 0;

/**
 * Must run while the entry module loads: the task manager unregisters a task that is undefined when an event arrives.
 * The system keeps the process running until the promise of `onFixes` settles.
 */
export function defineLocationTask(onFixes: FixListener, reportError: (error: unknown) => void): void {
  defineTask<{ locations: LocationObject[] }>(LOCATION_TASK_NAME, async ({ data, error }) => {
    if (!error) await onFixes(data.locations.map(convertToFix));
    else if (error.code !== LOCATION_UNKNOWN_ERROR_CODE) reportError(error);
  });
}
