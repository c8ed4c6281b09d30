import type { AdapterAddress } from '../../database/adapterRepository';
import type { Unsubscribe } from '../../utils/emitter';
import type { PermissionStatus } from '../permissions/permissionSource';

/** `granted`: permitted and switched on. `off`: permitted, but switched off. */
export type BluetoothStatus = PermissionStatus | 'off' | 'unsupported';

export interface BluetoothDevice {
  address: Extract<AdapterAddress, { btAddress: string }>;
  label: string;
  /** Null for a paired device, which is listed whether or not it is in range. */
  signalDbm: number | null;
}

export interface BluetoothSource {
  /** Never shows a system prompt. */
  getStatus: () => Promise<BluetoothStatus>;
  /** Shows the system prompt and resolves when it is answered. */
  requestPermission: () => Promise<void>;
  openBluetoothSettings: () => Promise<void>;
  /** False on iOS, which has no Bluetooth Classic serial profile. */
  supportsPairedDevices: boolean;
  listPairedDevices: () => Promise<BluetoothDevice[]>;
  /** Reports named Bluetooth LE devices, repeatedly, until the returned function is called. */
  scanDevices: (onDevice: (device: BluetoothDevice) => void, onError: (error: unknown) => void) => Unsubscribe;
}
