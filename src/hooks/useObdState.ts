import { useStoreWhileVisible } from './useLiveState';
import { useServices } from './useServices';
import type { ObdState } from '../store/obdStore';

export function useObdState<Slice>(selector: (state: ObdState) => Slice): Slice {
  return useStoreWhileVisible(useServices().obd.store, selector);
}
