import { useEffect, useState } from 'react';

import { useIsScreenVisible } from '../../hooks/useBluetooth';
import { useServices } from '../../hooks/useServices';
import type { BluetoothDevice } from '../../services/obd/bluetoothSource';

/** Long enough for adapters that advertise rarely, and it keeps within Android's five scans in 30 s. */
const SCAN_DURATION_MS = 12_000;

interface NearbyDevices {
  /** In order of discovery, so that no row moves under a finger. */
  devices: BluetoothDevice[];
  scanStatus: 'scanning' | 'finished' | 'failed';
  restartScan: () => void;
}

export function useNearbyDevices(): NearbyDevices {
  const { clock, obd, reportError } = useServices();
  const [devices, setDevices] = useState<BluetoothDevice[]>([]);
  const [scanStatus, setScanStatus] = useState<NearbyDevices['scanStatus']>('scanning');
  const shouldScan = useIsScreenVisible() && scanStatus === 'scanning';

  useEffect(() => {
    if (!shouldScan) return undefined;
    function addDevice(device: BluetoothDevice): void {
      // A device advertises many times a second. Returning the same array renders nothing.
      setDevices((known) =>
        known.some(({ address }) => address.btAddress === device.address.btAddress) ? known : [...known, device],
      );
    }
    const stopScan = obd.bluetooth.scanDevices(addDevice, (error) => {
      reportError(error);
      setScanStatus('failed');
    });
    const cancelTimer = clock.setTimer(() => setScanStatus('finished'), SCAN_DURATION_MS);
    return () => {
      cancelTimer();
      stopScan();
    };
  }, [clock, obd, reportError, shouldScan]);

  function restartScan(): void {
    setDevices([]);
    setScanStatus('scanning');
  }

  return { devices, scanStatus, restartScan };
}
