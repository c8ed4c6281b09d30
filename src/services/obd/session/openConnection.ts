import type { AdapterAddress } from '../../../database/adapterRepository';
import type { ObdFailure } from '../../../store/obdStore';
import type { BluetoothSource, BluetoothStatus } from '../bluetoothSource';
import type { ObdTransport } from '../transport/obdTransport';

import { createCommandChannel } from './commandChannel';
import { ObdError } from './obdError';
import { runSession, type SessionOptions } from './runSession';

/** Android takes about 12 s to time out on an absent Bluetooth Classic device. */
const OPEN_TIMEOUT_MS = 15_000;

const BLUETOOTH_FAILURES: Record<Exclude<BluetoothStatus, 'granted'>, ObdFailure> = {
  requestable: 'bluetoothDenied',
  denied: 'bluetoothDenied',
  off: 'bluetoothOff',
  unsupported: 'bluetoothUnsupported',
};

export interface ObdDependencies {
  createTransport: (address: AdapterAddress) => ObdTransport;
  bluetooth: BluetoothSource;
}

export interface ConnectionOptions extends Omit<SessionOptions, 'channel'> {
  address: AdapterAddress;
  dependencies: ObdDependencies;
  /** Called at most once, after the connection has closed itself. */
  onFailure: (failure: ObdFailure) => void;
  reportError: (error: unknown) => void;
}

/** Opens one transport and runs the session on it. Returns the function that closes it; no event follows that call. */
export function openConnection(options: ConnectionOptions): () => void {
  const { address, clock, dependencies, onEvent, onFailure, reportError } = options;
  const transport = dependencies.createTransport(address);
  const channel = createCommandChannel(transport, clock);
  const cancelOpenTimeout = clock.setTimer(() => failConnection('unreachable'), OPEN_TIMEOUT_MS);
  let phase: 'opening' | 'open' | 'closed' = 'opening';
  const isClosed = (): boolean => phase === 'closed';

  function closeConnection(): void {
    if (isClosed()) return;
    phase = 'closed';
    cancelOpenTimeout();
    channel.close();
    transport.close().catch(reportError);
  }

  function failConnection(failure: ObdFailure): void {
    if (isClosed()) return;
    closeConnection();
    onFailure(failure);
  }

  async function runConnection(): Promise<void> {
    const bluetoothStatus = address.transport === 'wifi' ? 'granted' : await dependencies.bluetooth.getStatus();
    if (isClosed()) return;
    if (bluetoothStatus !== 'granted') {
      throw new ObdError(BLUETOOTH_FAILURES[bluetoothStatus], `Bluetooth has status=${bluetoothStatus}.`);
    }
    await transport.open().catch((cause: unknown) => {
      throw new ObdError('unreachable', `Opening transport=${address.transport} failed.`, { cause });
    });
    if (isClosed()) return;
    phase = 'open';
    cancelOpenTimeout();
    await runSession({
      ...options,
      channel,
      onEvent(event) {
        if (!isClosed()) onEvent(event);
      },
    });
  }

  transport.onClose(() => failConnection(phase === 'open' ? 'connectionLost' : 'unreachable'));
  runConnection().catch((error: unknown) => {
    if (!(error instanceof ObdError)) reportError(error);
    failConnection(error instanceof ObdError ? error.failure : 'connectionLost');
  });
  return closeConnection;
}
