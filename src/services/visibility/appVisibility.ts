import type { Unsubscribe } from '../../utils/emitter';

export interface AppVisibility {
  /** False in the background and after a headless start. */
  isVisible: () => boolean;
  subscribe: (listener: (isVisible: boolean) => void) => Unsubscribe;
}
