import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { shallow } from 'zustand/vanilla/shallow';

import { useConnectionSummary } from '../../components/engine/useConnectionSummary';
import { Icon } from '../../components/Icon';
import { ListRow } from '../../components/ListRow';
import { useObdState } from '../../hooks/useObdState';
import { useServices } from '../../hooks/useServices';
import type { BluetoothDevice } from '../../services/obd/bluetoothSource';

const STRONG_SIGNAL_DBM = -65;
const FAIR_SIGNAL_DBM = -80;

function getSignalLevel(signalDbm: number): 'strong' | 'fair' | 'weak' {
  if (signalDbm >= STRONG_SIGNAL_DBM) return 'strong';
  return signalDbm >= FAIR_SIGNAL_DBM ? 'fair' : 'weak';
}

export function DeviceRow({ device }: { device: BluetoothDevice }): ReactElement {
  const { t } = useTranslation();
  const { obd } = useServices();
  const { address, label, signalDbm } = device;
  const status = useObdState((state) => (shallow(state.adapter?.address, address) ? state.status : 'disconnected'));
  const summary = useConnectionSummary();
  const connectDevice = (): void => obd.connectAdapter({ address, label });

  if (status === 'live') {
    return (
      <ListRow
        icon="bluetooth-connect"
        iconColor="success"
        title={label}
        subtitle={t('adapter.bluetooth.connected')}
        trailing={<Icon name="check" color="success" size={24} />}
      />
    );
  }
  if (status !== 'disconnected') {
    return (
      <ListRow
        icon="bluetooth"
        iconColor={summary.color}
        title={label}
        subtitle={summary.title}
        onPress={connectDevice}
      />
    );
  }
  return (
    <ListRow
      icon="bluetooth"
      iconColor={signalDbm === null ? 'secondaryText' : 'primary'}
      title={label}
      subtitle={
        signalDbm === null
          ? t('adapter.bluetooth.pairedDevice')
          : t(`adapter.bluetooth.signal.${getSignalLevel(signalDbm)}`)
      }
      onPress={connectDevice}
    />
  );
}
