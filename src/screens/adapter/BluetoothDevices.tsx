import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator } from 'react-native';

import { ListCard } from '../../components/Card';
import { ListRow } from '../../components/ListRow';
import { Section } from '../../components/Section';
import { useAction } from '../../hooks/useAction';
import { usePairedDevices } from '../../hooks/useBluetooth';
import { useServices } from '../../hooks/useServices';
import { useAppTheme } from '../../theme/useAppTheme';

import { DeviceRow } from './DeviceRow';
import { useNearbyDevices } from './useNearbyDevices';

/** Mount it only while Bluetooth is permitted and on: Android throws when devices are listed without the permission. */
export function BluetoothDevices(): ReactElement {
  const { supportsPairedDevices } = useServices().obd.bluetooth;
  return (
    <>
      {supportsPairedDevices && <PairedSection />}
      <NearbySection />
    </>
  );
}

function PairedSection(): ReactElement {
  const { t } = useTranslation();
  const { data: devices = [], isError, refetch } = usePairedDevices();
  const openBluetoothSettings = useAction(useServices().obd.bluetooth.openBluetoothSettings);
  return (
    <Section title={t('adapter.bluetooth.paired')}>
      <ListCard>
        {devices.map((device) => (
          <DeviceRow key={device.address.btAddress} device={device} />
        ))}
        {isError && (
          <ListRow
            icon="alert-circle-outline"
            iconColor="error"
            title={t('adapter.bluetooth.pairedFailed')}
            subtitle={t('common.retry')}
            onPress={refetch}
          />
        )}
        <ListRow
          icon="plus"
          iconColor="secondary"
          title={t('adapter.bluetooth.pairNew')}
          subtitle={t('adapter.bluetooth.pairNewHint')}
          onPress={openBluetoothSettings}
        />
      </ListCard>
    </Section>
  );
}

function NearbySection(): ReactElement {
  const { t } = useTranslation();
  const { colors } = useAppTheme();
  const { devices, scanStatus, restartScan } = useNearbyDevices();
  const emptyMessage = devices.length === 0 ? t('adapter.bluetooth.nothingNearby') : undefined;
  return (
    <Section title={t('adapter.bluetooth.nearby')}>
      <ListCard>
        {devices.map((device) => (
          <DeviceRow key={device.address.btAddress} device={device} />
        ))}
        {scanStatus === 'scanning' ? (
          <ListRow
            icon="magnify"
            iconColor="secondaryText"
            title={t('adapter.bluetooth.searching')}
            trailing={<ActivityIndicator aria-hidden color={colors.secondaryText} />}
          />
        ) : (
          <ListRow
            icon="refresh"
            iconColor={scanStatus === 'failed' ? 'error' : 'secondary'}
            title={t('adapter.bluetooth.searchAgain')}
            subtitle={scanStatus === 'failed' ? t('adapter.bluetooth.searchFailed') : emptyMessage}
            onPress={restartScan}
          />
        )}
      </ListCard>
    </Section>
  );
}
