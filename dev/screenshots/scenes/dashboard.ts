import type { PermissionState } from '../../../src/services/permissions/permissionSource';
import type { PreviewPage } from '../../browser/previewPage';
import { GRANTED_PERMISSIONS } from '../../standins/fakePermissionSource';
import type { Scene } from '../scene';

const PERMISSION_POLL_S = 4;

async function setPermissions({ page, runSimulation }: PreviewPage, changes: Partial<PermissionState>): Promise<void> {
  await page.evaluate((state) => void preview.simulation.permissionStore.setState(state), {
    ...GRANTED_PERMISSIONS,
    ...changes,
  });
  await runSimulation(PERMISSION_POLL_S);
}

export const DASHBOARD_SCENES: Scene[] = [
  {
    name: 'onboarding',
    async run({ page, pressControl }, captureState) {
      await captureState('location');
      await pressControl('Allow location');
      await captureState('background');
      await pressControl('Allow in background');
      await captureState('unit');
      await pressControl('Continue');
      await captureState('vehicle');
      await pressControl('Go to dashboard');
      await page.getByRole('alert').waitFor();
      await captureState('vehicle-invalid');
    },
  },
  {
    name: 'dashboard',
    async run({ runSimulation, pressControl, skipOnboarding }, captureState) {
      await skipOnboarding({ odometerReadingM: 48_189_800 });
      await captureState('searching');
      await runSimulation(5, { fixedSpeedKmh: 0 });
      await captureState('ready');
      await pressControl('Start trip');
      await pressControl('Stop trip');
      await captureState('short-trip');
      await pressControl('Keep recording');
      await runSimulation(600, { fixedSpeedKmh: null });
      await runSimulation(20, { fixedSpeedKmh: 87 });
      await captureState('recording');
      await pressControl('Pause trip');
      await captureState('paused');
      await pressControl('Resume trip');
      await runSimulation(8, { signal: 'weak' });
      await captureState('weak-signal');
      await runSimulation(610, { signal: 'good', fixedSpeedKmh: 0 });
      await captureState('auto-paused');
      await runSimulation(1810);
      await captureState('long-pause');
      await pressControl('Vehicle: Golf');
      await captureState('vehicle-switcher');
    },
  },
  {
    name: 'dashboard-full',
    async run({ runSimulation, page, pressControl, skipOnboarding }, captureState) {
      await skipOnboarding({ odometerReadingM: 48_189_800 });
      await page.evaluate(() =>
        preview.services.obd.connectAdapter({
          label: 'OBDII',
          address: { transport: 'bluetooth', btAddress: '02:00:00:00:00:01' },
        }),
      );
      await pressControl('Limiter off');
      await pressControl('Warn me over the limit', 'switch');
      await pressControl(/^100/, 'radio');
      await pressControl('Back');
      await runSimulation(10);
      await pressControl('Start trip');
      await runSimulation(1456);
      await runSimulation(20, { fixedSpeedKmh: 87 });
      await captureState('recording');
      await runSimulation(8, { fixedSpeedKmh: 112 });
      await captureState('over-limit');
    },
  },
  {
    name: 'dashboard-boat',
    async run({ runSimulation, page, pressControl, skipOnboarding }, captureState) {
      await skipOnboarding({ name: 'Marguerite', type: 'boat', showsEnginePanel: false, odometerReadingM: 2_226_000 });
      await page.evaluate(() => void preview.services.settingsStore.setState({ unit: 'kn' }));
      await runSimulation(5, { routeName: 'sailing' });
      await pressControl('Start trip');
      await runSimulation(1476);
      await captureState('recording');
    },
  },
  {
    name: 'dashboard-large-values',
    async run({ runSimulation, page, pressControl, skipOnboarding }, captureState) {
      await skipOnboarding({
        name: 'Mercedes-Benz Sprinter 519 CDI Long Roof',
        type: 'truck',
        odometerReadingM: 1_234_567_800,
      });
      await runSimulation(40, { fixedSpeedKmh: 248 });
      await pressControl('Start trip');
      await runSimulation(20);
      await page.evaluate(() => {
        const { liveStore } = preview.services;
        liveStore.setState(({ trip }) => ({ trip: trip && { ...trip, distanceM: 1_284_600, durationS: 45_296 } }));
      });
      await captureState('recording');
    },
  },
  {
    name: 'dashboard-problems',
    async run(previewPage, captureState) {
      const { runSimulation, page, pressControl, reloadPage, skipOnboarding } = previewPage;
      await skipOnboarding();
      await setPermissions(previewPage, { location: 'denied' });
      await captureState('location-denied');
      await setPermissions(previewPage, { location: 'requestable' });
      await captureState('location-not-asked');
      await setPermissions(previewPage, { isLocationPrecise: false });
      await captureState('location-approximate');
      await setPermissions(previewPage, { isLocationEnabled: false });
      await captureState('location-off');
      await setPermissions(previewPage, { backgroundLocation: 'requestable' });
      await pressControl('Start trip');
      await runSimulation(40);
      await captureState('foreground-only');
      await page.evaluate(() => preview.dependencies.appVisibility.setVisible(false));
      await runSimulation(30);
      await page.evaluate(() => preview.dependencies.appVisibility.setVisible(true));
      await runSimulation(5);
      await captureState('not-recorded');
      await pressControl('Allow in background');
      await captureState('background-explanation');
      await pressControl('Allow in background');
      await page.evaluate(() => preview.services.recording.dismissNotice());
      await runSimulation(10, { storage: 'writesFail' });
      await captureState('write-failure');
      await runSimulation(0, { storage: 'openFails' });
      await reloadPage();
      await captureState('database-failure');
      await runSimulation(0, { storage: 'working' });
      await pressControl('Retry');
      await page.getByText('Your trip continues').waitFor();
      await runSimulation(5);
      await captureState('recovered');
      await page.evaluate(() => {
        const { liveStore } = preview.services;
        // A start time that is not a number makes the trip card throw while it renders.
        liveStore.setState(({ trip }) => ({ trip: trip && { ...trip, startedAtMs: NaN } }));
      });
      // In a browser, the unmounted stack navigator leaves the page at a fixed height.
      await page.addStyleTag({ content: 'body { height: 100% !important }' });
      await captureState('render-failure');
    },
  },
];
