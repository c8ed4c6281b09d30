import type { Mutate, StoreApi } from 'zustand/vanilla';

/** A zustand store whose `subscribe` also accepts a selector. */
export type Store<State> = Mutate<StoreApi<State>, [['zustand/subscribeWithSelector', never]]>;
