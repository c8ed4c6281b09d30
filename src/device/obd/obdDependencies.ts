import { BleManager } from 'react-native-ble-plx';

import type { AdapterAddress } from '../../database/adapterRepository';
import type { ObdDependencies } from '../../services/obd/obdService';
import { createTransport, type SerialLink } from '../../services/obd/transport/obdTransport';

import { createBleLink } from './bleLink';
import { createBluetoothSource } from './bluetoothSource';
import { createClassicLink } from './classicLink';
import { createTcpLink } from './tcpLink';

export function createDeviceObdDependencies(): ObdDependencies {
  let manager: BleManager | undefined;
  // Created on first use, because iOS shows the permission prompt at that moment.
  const getManager = (): BleManager => (manager ??= new BleManager());

  function createLink(address: AdapterAddress): SerialLink {
    if (address.transport === 'wifi') return createTcpLink(address.host, address.port);
    return address.transport === 'ble'
      ? createBleLink(getManager, address.btAddress)
      : createClassicLink(address.btAddress);
  }

  return {
    bluetooth: createBluetoothSource(getManager),
    createTransport: (address) => createTransport(createLink(address)),
  };
}
