import type { PermissionState } from '../../../src/services/permissions/permissionSource';
import type { PreviewPage } from '../../browser/previewPage';
import { GRANTED_PERMISSIONS } from '../../standins/fakePermissionSource';
import type { Scene } from '../scene';

const PERMISSION_POLL_S = 4;

async function setPermissions({ page, drive }: PreviewPage, changes: Partial<PermissionState>): Promise<void> {
  await page.evaluate((state) => void preview.simulation.permissionStore.setState(state), {
    ...GRANTED_PERMISSIONS,
    ...changes,
  });
  await drive(PERMISSION_POLL_S);
}

export const DASHBOARD_SCENES: Scene[] = [
  {
    name: 'onboarding',
    async run({ page, press }, capture) {
      await capture('location');
      await press('Allow location');
      await capture('background');
      await press('Allow in background');
      await capture('unit');
      await press('Continue');
      await capture('vehicle');
      await press('Go to dashboard');
      await page.getByRole('alert').waitFor();
      await capture('vehicle-invalid');
    },
  },
  {
    name: 'dashboard',
    async run({ drive, press, skipOnboarding }, capture) {
      await skipOnboarding({ odometerReadingM: 48_189_800 });
      await capture('searching');
      await drive(5, { fixedSpeedKmh: 0 });
      await capture('ready');
      await press('Start trip');
      await press('Stop trip');
      await capture('short-trip');
      await press('Keep recording');
      await drive(600, { fixedSpeedKmh: null });
      await drive(20, { fixedSpeedKmh: 87 });
      await capture('recording');
      await press('Pause trip');
      await capture('paused');
      await press('Resume trip');
      await drive(8, { signal: 'weak' });
      await capture('weak-signal');
      await drive(610, { signal: 'good', fixedSpeedKmh: 0 });
      await capture('auto-paused');
      await drive(1810);
      await capture('long-pause');
      await press('Vehicle: Golf');
      await capture('vehicle-switcher');
    },
  },
  {
    name: 'dashboard-full',
    async run({ drive, page, press, skipOnboarding }, capture) {
      await skipOnboarding({ odometerReadingM: 48_189_800 });
      await page.evaluate(() =>
        preview.services.obd.connectAdapter({
          label: 'OBDII',
          address: { transport: 'bluetooth', btAddress: '02:00:00:00:00:01' },
        }),
      );
      await press('Limiter off');
      await press('Warn me over the limit', 'switch');
      await press(/^100/, 'radio');
      await press('Back');
      await drive(10);
      await press('Start trip');
      await drive(1456);
      await drive(20, { fixedSpeedKmh: 87 });
      await capture('recording');
      await drive(8, { fixedSpeedKmh: 112 });
      await capture('over-limit');
    },
  },
  {
    name: 'dashboard-boat',
    async run({ drive, page, press, skipOnboarding }, capture) {
      await skipOnboarding({ name: 'Marguerite', type: 'boat', showsEnginePanel: false, odometerReadingM: 2_226_000 });
      await page.evaluate(() => void preview.services.settingsStore.setState({ unit: 'kn' }));
      await drive(5, { routeName: 'sailing' });
      await press('Start trip');
      await drive(1476);
      await capture('recording');
    },
  },
  {
    name: 'dashboard-large-values',
    async run({ drive, page, press, skipOnboarding }, capture) {
      await skipOnboarding({
        name: 'Mercedes-Benz Sprinter 519 CDI Long Roof',
        type: 'truck',
        odometerReadingM: 1_234_567_800,
      });
      await drive(40, { fixedSpeedKmh: 248 });
      await press('Start trip');
      await drive(20);
      await page.evaluate(() => {
        const { liveStore } = preview.services;
        liveStore.setState(({ trip }) => ({ trip: trip && { ...trip, distanceM: 1_284_600, durationS: 45_296 } }));
      });
      await capture('recording');
    },
  },
  {
    name: 'dashboard-problems',
    async run(previewPage, capture) {
      const { drive, page, press, reload, skipOnboarding } = previewPage;
      await skipOnboarding();
      await setPermissions(previewPage, { location: 'denied' });
      await capture('location-denied');
      await setPermissions(previewPage, { location: 'requestable' });
      await capture('location-not-asked');
      await setPermissions(previewPage, { isLocationPrecise: false });
      await capture('location-approximate');
      await setPermissions(previewPage, { isLocationEnabled: false });
      await capture('location-off');
      await setPermissions(previewPage, { backgroundLocation: 'requestable' });
      await press('Start trip');
      await drive(40);
      await capture('foreground-only');
      await page.evaluate(() => preview.dependencies.appVisibility.setVisible(false));
      await drive(30);
      await page.evaluate(() => preview.dependencies.appVisibility.setVisible(true));
      await drive(5);
      await capture('not-recorded');
      await press('Allow in background');
      await capture('background-explanation');
      await press('Allow in background');
      await page.evaluate(() => preview.services.recording.dismissNotice());
      await drive(10, { storage: 'writesFail' });
      await capture('write-failure');
      await drive(0, { storage: 'openFails' });
      await reload();
      await capture('database-failure');
      await drive(0, { storage: 'working' });
      await press('Retry');
      await page.getByText('Your trip continues').waitFor();
      await drive(5);
      await capture('recovered');
      await page.evaluate(() => {
        const { liveStore } = preview.services;
        // A start time that is not a number makes the trip card throw while it renders.
        liveStore.setState(({ trip }) => ({ trip: trip && { ...trip, startedAtMs: NaN } }));
      });
      // In a browser, the unmounted stack navigator leaves the page at a fixed height.
      await page.addStyleTag({ content: 'body { height: 100% !important }' });
      await capture('render-failure');
    },
  },
];
