import { useTranslation } from 'react-i18next';

import { useObdState } from '../../hooks/useObdState';
import type { ObdFailure, ObdStatus } from '../../store/obdStore';
import type { ColorName } from '../../theme/themes';
import type { IconName } from '../Icon';

interface Appearance {
  icon: IconName;
  color: ColorName;
}

const APPEARANCES: Record<Exclude<ObdStatus, 'error'> | ObdFailure, Appearance> = {
  disconnected: { icon: 'engine-off', color: 'secondaryText' },
  connecting: { icon: 'engine', color: 'secondary' },
  initialising: { icon: 'engine', color: 'secondary' },
  live: { icon: 'engine', color: 'success' },
  bluetoothDenied: { icon: 'bluetooth-off', color: 'error' },
  bluetoothOff: { icon: 'bluetooth-off', color: 'warning' },
  bluetoothUnsupported: { icon: 'bluetooth-off', color: 'error' },
  unreachable: { icon: 'power-plug-off', color: 'warning' },
  noResponse: { icon: 'alert', color: 'error' },
  connectionLost: { icon: 'link-variant-off', color: 'error' },
  noVehicle: { icon: 'key-variant', color: 'warning' },
};

/** The connection's state in a few words. A failure is named until a retry succeeds. */
export function useConnectionSummary(): Appearance & { title: string } {
  const { t } = useTranslation();
  const failure = useObdState((state) => state.failure);
  const status = useObdState((state) => (state.status === 'error' ? 'disconnected' : state.status));
  return {
    ...APPEARANCES[failure ?? status],
    title: failure ? t(`adapter.failures.${failure}.title`) : t(`adapter.status.${status}`),
  };
}
