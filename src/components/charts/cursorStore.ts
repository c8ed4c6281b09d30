import { createStore, type StoreApi } from 'zustand/vanilla';

import type { TripSample } from '../../database/tripSeriesRepository';

/** The sample under the scrubbing cursor. It is not React state, so that moving it renders only its subscribers. */
export type CursorStore = StoreApi<{ sample: TripSample | null }>;

export function createCursorStore(): CursorStore {
  return createStore(() => ({ sample: null }));
}
