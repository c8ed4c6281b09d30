import type { PreviewPage } from '../../browser/previewPage';
import type { SimulatedAdapterState } from '../../simulation/vehicle/simulatedAdapter';
import type { FakeBluetoothState } from '../../standins/fakeBluetoothSource';
import type { Scene } from '../scene';

/** Longer than a retry interval and an attempt. */
const RECOVERY_DURATION_S = 15;
const LONG_DEVICE_LABEL = 'Super Mini ELM327 Bluetooth OBD2 V2.1 Diagnostic Scanner';

async function changeAdapter(
  { page, drive }: PreviewPage,
  changes: Partial<SimulatedAdapterState>,
  durationS = RECOVERY_DURATION_S,
): Promise<void> {
  await page.evaluate((state) => preview.adapter.store.setState(state), changes);
  await drive(durationS);
}

async function changeBluetooth({ page }: PreviewPage, changes: Partial<FakeBluetoothState>): Promise<void> {
  await page.evaluate((state) => preview.adapter.dependencies.bluetooth.store.setState(state), changes);
}

export const OBD_SCENES: Scene[] = [
  {
    name: 'adapter',
    async run(previewPage, capture) {
      const { drive, page, press } = previewPage;
      await changeBluetooth(previewPage, { status: 'requestable' });
      await previewPage.skipOnboarding();
      await press(/^Connect adapter/);
      await capture('permission');
      await press('Allow Bluetooth');
      await capture('devices');
      await press(/^OBDII/);
      await capture('connecting');
      await drive(RECOVERY_DURATION_S);
      await capture('live');
      await changeAdapter(previewPage, { isIgnitionOn: false }, 4);
      await capture('ignitionOff');
      await changeAdapter(previewPage, { isIgnitionOn: true, isDiesel: true });
      await capture('diesel');
      await press(/^How to connect/);
      await capture('guide');
      await press('Done');
      await press(/^Adapter not showing/);
      await capture('fixes');
      await press('Done');
      await press('Forget this adapter');
      await capture('forget');
      await press('Cancel');
      await press('Disconnect');
      await changeBluetooth(previewPage, { status: 'off' });
      await page.getByText('Bluetooth is off').waitFor();
      await capture('bluetoothOff');
      await changeBluetooth(previewPage, { status: 'denied' });
      await page.getByText('Bluetooth not allowed').waitFor();
      await capture('bluetoothDenied');
    },
  },
  {
    name: 'adapterProblems',
    async run(previewPage, capture) {
      const { page, press } = previewPage;
      const address = { transport: 'bluetooth', btAddress: '02:00:00:00:00:04' } as const;
      await changeBluetooth(previewPage, { devices: [{ address, label: LONG_DEVICE_LABEL, signalDbm: null }] });
      await previewPage.skipOnboarding({ name: 'Mercedes-Benz Sprinter 319 CDI long base' });
      await press(/^Connect adapter/);
      await press(/^Super Mini/);
      await previewPage.drive(RECOVERY_DURATION_S);
      await capture('longNames');
      await press('Wi-Fi', 'radio');
      await page.getByLabel('Host').fill('127.0.0');
      await page.getByLabel('Port').fill('70000');
      await press('Connect over Wi-Fi');
      await capture('wifiInvalid');
      await page.getByLabel('Host').fill('127.0.0.1');
      await page.getByLabel('Port').fill('35000');
      await changeAdapter(previewPage, { condition: 'unplugged' }, 1);
      await press('Connect over Wi-Fi');
      await capture('wifiUnreachable');
    },
  },
  {
    name: 'engine',
    async run(previewPage, capture) {
      const { drive, press } = previewPage;
      await previewPage.skipOnboarding();
      await press(/^Connect adapter/);
      await press(/^OBDII/);
      await press('Back');
      await drive(5, { fixedSpeedKmh: 87 });
      await press(/^Start/);
      await drive(240);
      await capture('live');
      await changeAdapter(previewPage, { isDiesel: true });
      await capture('diesel');
      await changeAdapter(previewPage, { condition: 'silent' });
      await capture('silent');
      await changeAdapter(previewPage, { condition: 'working' });
      await press('HUD');
      await capture('hud');
    },
  },
];
