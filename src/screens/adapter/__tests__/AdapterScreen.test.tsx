import { fireEvent, screen } from '@testing-library/react-native';

import type { FakeBluetoothState } from '../../../../dev/standins/fakeBluetoothSource';
import { pressControl, renderApp, runInApp } from '../../../../test/helpers/renderApp';
import { createScriptedDependencies, type ScriptedAdapterOptions } from '../../../../test/helpers/scriptedAdapter';

async function openAdapterScreen(options: ScriptedAdapterOptions & { bluetooth?: Partial<FakeBluetoothState> } = {}) {
  const { adapter, dependencies } = createScriptedDependencies(options);
  const bluetoothStore = dependencies.obd.bluetooth.store;
  bluetoothStore.setState(options.bluetooth ?? {});
  const app = await renderApp({ dependencies });
  await pressControl(/^Connect adapter/);
  return { ...app, adapter, bluetoothStore };
}

async function connectPairedAdapter(options: ScriptedAdapterOptions = {}) {
  const app = await openAdapterScreen(options);
  await pressControl(/^OBDII/);
  await app.advanceTime(3000);
  return app;
}

describe('Bluetooth tab', () => {
  test('lists paired and nearby devices', async () => {
    await openAdapterScreen();

    expect(screen.getByRole('button', { name: 'OBDII, Paired' })).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'IOS-Vlink, Strong signal' })).toBeOnTheScreen();
  });

  test('the scan ends by itself and can be repeated', async () => {
    const { advanceTime, bluetoothStore } = await openAdapterScreen();
    await advanceTime(12_000);
    expect(bluetoothStore.getState().isScanning).toBe(false);

    await pressControl('Search again');
    expect(bluetoothStore.getState().isScanning).toBe(true);
  });

  test('leaving the screen stops the scan', async () => {
    const { bluetoothStore } = await openAdapterScreen();
    await pressControl('Back');

    expect(bluetoothStore.getState().isScanning).toBe(false);
  });

  test('devices are listed only after the permission is granted', async () => {
    await openAdapterScreen({ bluetooth: { status: 'requestable' } });
    expect(screen.queryByText('OBDII')).toBeNull();

    await pressControl('Allow Bluetooth');
    expect(screen.getByText('OBDII')).toBeOnTheScreen();
  });

  test('a denied permission disables the tab and says why', async () => {
    await openAdapterScreen({ bluetooth: { status: 'requestable', promptAnswer: 'denied' } });
    await pressControl('Allow Bluetooth');

    expect(screen.getByRole('radio', { name: 'Bluetooth' })).toBeDisabled();
    expect(screen.getByText('Bluetooth not allowed')).toBeOnTheScreen();
  });

  test('a denied permission leads to the app’s settings', async () => {
    const { dependencies } = await openAdapterScreen({ bluetooth: { status: 'denied' } });
    await pressControl('Open settings');

    expect(dependencies.permissionSource.openedSettings).toEqual(['app']);
  });

  test('devices appear when Bluetooth is switched on outside the app', async () => {
    const { bluetoothStore } = await openAdapterScreen({ bluetooth: { status: 'off' } });
    expect(screen.getByText('Bluetooth is off')).toBeOnTheScreen();

    await runInApp(() => bluetoothStore.setState({ status: 'granted' }));
    await runInApp(() => jest.advanceTimersByTimeAsync(2000));
    expect(screen.getByText('OBDII')).toBeOnTheScreen();
  });
});

describe('Wi-Fi tab', () => {
  async function submitAddress(host: string, port: string) {
    await pressControl('Wi-Fi', 'radio');
    fireEvent.changeText(screen.getByLabelText('Host'), host);
    fireEvent.changeText(screen.getByLabelText('Port'), port);
    await pressControl('Connect over Wi-Fi');
  }

  test('starts with the usual address', async () => {
    await openAdapterScreen();
    await pressControl('Wi-Fi', 'radio');

    expect(screen.getByLabelText('Host')).toHaveDisplayValue('192.168.0.10');
    expect(screen.getByLabelText('Port')).toHaveDisplayValue('35000');
  });

  test('connects to the entered address', async () => {
    const { advanceTime, services } = await openAdapterScreen();
    await submitAddress('127.0.0.1', '23');
    await advanceTime(3000);

    expect(services.obd.store.getState()).toMatchObject({
      status: 'live',
      adapter: { address: { transport: 'wifi', host: '127.0.0.1', port: 23 } },
    });
  });

  test('an invalid port is shown, and nothing is opened', async () => {
    const { adapter } = await openAdapterScreen();
    await submitAddress('127.0.0.1', '70000');

    expect(screen.getByText('Use 1 to 65535.')).toBeOnTheScreen();
    expect(adapter.links).toEqual([]);
  });

  test('an unreachable adapter gets the Wi-Fi fix', async () => {
    await openAdapterScreen({ openResult: 'rejects' });
    await submitAddress('127.0.0.1', '35000');

    expect(screen.getByText(/^Join the adapter’s Wi-Fi network/)).toBeOnTheScreen();
  });
});

describe('connection', () => {
  test('shows which readings the vehicle has', async () => {
    await connectPairedAdapter({ pids: { '0C': '1AF8', '10': '01F4' } });

    expect(screen.getByLabelText('Consumption: available')).toBeOnTheScreen();
    expect(screen.getByLabelText('Oil: not available')).toBeOnTheScreen();
  });

  test('says to switch the ignition on', async () => {
    await connectPairedAdapter({ script: (command) => (command === '0100' ? 'UNABLE TO CONNECT\r\r>' : undefined) });
    expect(screen.getByText(/Switch the ignition on or start the engine/)).toBeOnTheScreen();
  });

  test('"Try now" does not wait for the next automatic attempt', async () => {
    const { adapter, advanceTime } = await connectPairedAdapter({ openResult: 'rejects' });
    adapter.openResult = undefined;
    await pressControl('Try now');
    await advanceTime(2000);

    expect(screen.getByText('Live')).toBeOnTheScreen();
  });

  test('a disconnected adapter can be connected again', async () => {
    const { advanceTime } = await connectPairedAdapter();
    await pressControl('Disconnect');
    expect(screen.getByText('Disconnected')).toBeOnTheScreen();

    await pressControl('Connect');
    await advanceTime(2000);
    expect(screen.getByText('Live')).toBeOnTheScreen();
  });

  test.each([
    ['Forget', 'No adapter yet'],
    ['Cancel', 'Live'],
  ])('answering %j to the forget prompt shows %j', async (answer, expectedTitle) => {
    await connectPairedAdapter();
    await pressControl('Forget this adapter');
    await pressControl(answer);

    expect(screen.getByText(expectedTitle)).toBeOnTheScreen();
  });
});

test('the guide opens from Help', async () => {
  await openAdapterScreen();
  await pressControl(/^How to connect/);

  expect(screen.getByText('1. Plug in the adapter')).toBeOnTheScreen();
});
