import type { ObdState } from '../store/obdStore';

import { useStoreWhileVisible } from './useLiveState';
import { useServices } from './useServices';

export function useObdState<Slice>(selector: (state: ObdState) => Slice): Slice {
  return useStoreWhileVisible(useServices().obd.store, selector);
}
