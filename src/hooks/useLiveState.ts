import { NavigationContext } from '@react-navigation/native';
import { useCallback, useContext, useSyncExternalStore } from 'react';
import type { StoreApi } from 'zustand/vanilla';

import type { LiveState } from '../store/liveStore';

import { useServices } from './useServices';

/**
 * Like zustand's `useStore`, except that a change renders nothing while the component's screen or the app is hidden.
 * `selector` must return a primitive or a stable reference; wrap it in `useShallow` otherwise.
 */
export function useStoreWhileVisible<State, Slice>(
  store: Pick<StoreApi<State>, 'getState' | 'subscribe'>,
  selector: (state: State) => Slice,
): Slice {
  const { liveStore } = useServices();
  const navigation = useContext(NavigationContext);

  const subscribe = useCallback(
    (onChange: () => void) => {
      function notifyIfVisible(): void {
        const isScreenFocused = navigation?.isFocused() ?? true;
        if (isScreenFocused && liveStore.getState().isAppVisible) onChange();
      }
      const subscriptions = [
        store.subscribe(notifyIfVisible),
        liveStore.subscribe((state) => state.isAppVisible, notifyIfVisible),
        navigation?.addListener('focus', onChange),
      ];
      return () => subscriptions.forEach((unsubscribe) => unsubscribe?.());
    },
    [liveStore, navigation, store],
  );

  return useSyncExternalStore(subscribe, () => selector(store.getState()));
}

export function useLiveState<Slice>(selector: (state: LiveState) => Slice): Slice {
  return useStoreWhileVisible(useServices().liveStore, selector);
}
