import type { AppVisibility } from '../../src/services/visibility/appVisibility';
import { createEmitter } from '../../src/utils/emitter';

export interface FakeAppVisibility extends AppVisibility {
  setVisible: (isVisible: boolean) => void;
}

export function createFakeAppVisibility(): FakeAppVisibility {
  const changes = createEmitter<boolean>();
  let isAppVisible = true;
  return {
    isVisible: () => isAppVisible,
    subscribe: changes.subscribe,
    setVisible(isVisible) {
      isAppVisible = isVisible;
      changes.emit(isVisible);
    },
  };
}
