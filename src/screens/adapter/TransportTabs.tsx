import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Banner } from '../../components/Banner';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { LoadFailedState, LoadingState, MessageState } from '../../components/MessageState';
import { SegmentedControl } from '../../components/SegmentedControl';
import { useBluetoothStatus, useChangeBluetoothStatus } from '../../hooks/useBluetooth';
import { useObdState } from '../../hooks/useObdState';

import { BluetoothDevices } from './BluetoothDevices';
import { WifiForm } from './WifiForm';

type Tab = 'bluetooth' | 'wifi';

export function TransportTabs(): ReactElement {
  const { t } = useTranslation();
  const hasWifiAdapter = useObdState((state) => state.adapter?.address.transport === 'wifi');
  const [selectedTab, setSelectedTab] = useState<Tab>(hasWifiAdapter ? 'wifi' : 'bluetooth');
  const status = useBluetoothStatus().data;
  const changeStatus = useChangeBluetoothStatus(status);
  const isBluetoothDisabled = status === 'denied' || status === 'unsupported';
  const failure = status === 'denied' ? 'bluetoothDenied' : 'bluetoothUnsupported';
  const tab = isBluetoothDisabled ? 'wifi' : selectedTab;

  return (
    <>
      <SegmentedControl<Tab>
        label={t('adapter.transports.label')}
        segments={[
          {
            value: 'bluetooth',
            label: t('adapter.transports.bluetooth'),
            icon: 'bluetooth',
            disabled: isBluetoothDisabled,
          },
          { value: 'wifi', label: t('adapter.transports.wifi'), icon: 'wifi' },
        ]}
        value={tab}
        onValueChange={setSelectedTab}
      />
      {isBluetoothDisabled && (
        <Banner
          tone="warning"
          icon="bluetooth-off"
          title={t(`adapter.failures.${failure}.title`)}
          message={t(`adapter.failures.${failure}.fix`)}
          action={status === 'denied' ? { label: t('common.openSettings'), onPress: changeStatus } : undefined}
        />
      )}
      {tab === 'wifi' ? <WifiForm /> : <BluetoothTab />}
    </>
  );
}

function BluetoothTab(): ReactElement {
  const { t } = useTranslation();
  const { data: status, isError, refetch } = useBluetoothStatus();
  const changeStatus = useChangeBluetoothStatus(status);

  if (status === undefined) return isError ? <LoadFailedState onRetry={refetch} /> : <LoadingState />;
  if (status === 'granted') return <BluetoothDevices />;
  return (
    <Card>
      {status === 'off' ? (
        <MessageState
          icon="bluetooth-off"
          iconColor="warning"
          title={t('adapter.failures.bluetoothOff.title')}
          message={t('adapter.failures.bluetoothOff.fix')}
        >
          <Button label={t('common.openSettings')} onPress={changeStatus} />
        </MessageState>
      ) : (
        <MessageState
          icon="bluetooth"
          title={t('adapter.bluetooth.requestTitle')}
          message={t('adapter.bluetooth.requestMessage')}
        >
          <Button label={t('adapter.bluetooth.allow')} onPress={changeStatus} />
        </MessageState>
      )}
    </Card>
  );
}
