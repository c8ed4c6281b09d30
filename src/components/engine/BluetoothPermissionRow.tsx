import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useBluetoothStatus, useChangeBluetoothStatus } from '../../hooks/useBluetooth';
import { ListRow } from '../ListRow';
import { PermissionRow } from '../PermissionRow';

const ACTION_LABELS = {
  requestable: 'settings.permissions.allow',
  denied: 'settings.permissions.allow',
  off: 'settings.permissions.turnOn',
} as const;

export function BluetoothPermissionRow(): ReactElement {
  const { t } = useTranslation();
  const status = useBluetoothStatus().data;
  const changeStatus = useChangeBluetoothStatus(status);
  const title = t('adapter.transports.bluetooth');

  if (status === undefined || status === 'unsupported') {
    return (
      <ListRow
        icon="bluetooth"
        iconColor="secondaryText"
        title={title}
        subtitle={status && t('adapter.failures.bluetoothUnsupported.fix')}
      />
    );
  }
  const problem =
    status === 'granted'
      ? null
      : { message: t(`adapter.permission.${status}`), actionLabel: t(ACTION_LABELS[status]), onFix: changeStatus };
  return <PermissionRow icon="bluetooth" title={title} problem={problem} />;
}
