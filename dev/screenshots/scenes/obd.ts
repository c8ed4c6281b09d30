import type { PreviewPage } from '../../browser/previewPage';
import type { SimulatedAdapterState } from '../../simulation/vehicle/simulatedAdapter';
import type { FakeBluetoothState } from '../../standins/fakeBluetoothSource';
import type { Scene } from '../scene';

/** Longer than a retry interval and an attempt. */
const RECOVERY_DURATION_S = 15;
const LONG_DEVICE_LABEL = 'Super Mini ELM327 Bluetooth OBD2 V2.1 Diagnostic Scanner';

async function changeAdapter(
  { page, runSimulation }: PreviewPage,
  changes: Partial<SimulatedAdapterState>,
  durationS = RECOVERY_DURATION_S,
): Promise<void> {
  await page.evaluate((state) => preview.adapter.store.setState(state), changes);
  await runSimulation(durationS);
}

async function changeBluetooth({ page }: PreviewPage, changes: Partial<FakeBluetoothState>): Promise<void> {
  await page.evaluate((state) => preview.adapter.dependencies.bluetooth.store.setState(state), changes);
}

export const OBD_SCENES: Scene[] = [
  {
    name: 'adapter',
    async run(previewPage, captureState) {
      const { runSimulation, page, pressControl } = previewPage;
      await changeBluetooth(previewPage, { status: 'requestable' });
      await previewPage.skipOnboarding();
      await pressControl(/^Connect adapter/);
      await captureState('permission');
      await pressControl('Allow Bluetooth');
      await captureState('devices');
      await pressControl(/^OBDII/);
      await captureState('connecting');
      await runSimulation(RECOVERY_DURATION_S);
      await captureState('live');
      await changeAdapter(previewPage, { isIgnitionOn: false }, 4);
      await captureState('ignitionOff');
      await changeAdapter(previewPage, { isIgnitionOn: true, isDiesel: true });
      await captureState('diesel');
      await pressControl(/^How to connect/);
      await captureState('guide');
      await pressControl('Done');
      await pressControl(/^Adapter not showing/);
      await captureState('fixes');
      await pressControl('Done');
      await pressControl('Forget this adapter');
      await captureState('forget');
      await pressControl('Cancel');
      await pressControl('Disconnect');
      await changeBluetooth(previewPage, { status: 'off' });
      await page.getByText('Bluetooth is off').waitFor();
      await captureState('bluetoothOff');
      await changeBluetooth(previewPage, { status: 'denied' });
      await page.getByText('Bluetooth not allowed').waitFor();
      await captureState('bluetoothDenied');
    },
  },
  {
    name: 'adapterProblems',
    async run(previewPage, captureState) {
      const { page, pressControl } = previewPage;
      const address = { transport: 'bluetooth', btAddress: '02:00:00:00:00:04' } as const;
      await changeBluetooth(previewPage, { devices: [{ address, label: LONG_DEVICE_LABEL, signalDbm: null }] });
      await previewPage.skipOnboarding({ name: 'Mercedes-Benz Sprinter 319 CDI long base' });
      await pressControl(/^Connect adapter/);
      await pressControl(/^Super Mini/);
      await previewPage.runSimulation(RECOVERY_DURATION_S);
      await captureState('longNames');
      await pressControl('Wi-Fi', 'radio');
      await page.getByLabel('Host').fill('127.0.0');
      await page.getByLabel('Port').fill('70000');
      await pressControl('Connect over Wi-Fi');
      await captureState('wifiInvalid');
      await page.getByLabel('Host').fill('127.0.0.1');
      await page.getByLabel('Port').fill('35000');
      await changeAdapter(previewPage, { condition: 'unplugged' }, 1);
      await pressControl('Connect over Wi-Fi');
      await captureState('wifiUnreachable');
    },
  },
  {
    name: 'engine',
    async run(previewPage, captureState) {
      const { runSimulation, pressControl } = previewPage;
      await previewPage.skipOnboarding();
      await pressControl(/^Connect adapter/);
      await pressControl(/^OBDII/);
      await pressControl('Back');
      await runSimulation(5, { fixedSpeedKmh: 87 });
      await pressControl(/^Start/);
      await runSimulation(240);
      await captureState('live');
      await changeAdapter(previewPage, { isDiesel: true });
      await captureState('diesel');
      await changeAdapter(previewPage, { condition: 'silent' });
      await captureState('silent');
      await changeAdapter(previewPage, { condition: 'working' });
      await pressControl('HUD');
      await captureState('hud');
    },
  },
];
