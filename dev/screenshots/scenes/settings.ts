import type { Page } from 'playwright-core';

import { DEFAULT_VEHICLE } from '../../node/defaultVehicle';
import type { Scene } from '../scene';

const LONG_VEHICLE_NAME = 'Mercedes-Benz Sprinter 519 CDI Long Roof';
/** Longer than the interval at which permissions are read. */
const PERMISSION_POLL_S = 5;
const ACCELERATION_S = 20;
const LONG_PRESS_MS = 1000;

async function scrollToText(page: Page, text: string): Promise<void> {
  await page
    .getByText(text, { exact: true })
    .last()
    .evaluate((element) => element.scrollIntoView({ block: 'start' }));
}

export const SETTINGS_SCENES: Scene[] = [
  {
    name: 'limiter',
    async run({ runSimulation, page, pressControl, skipOnboarding }, captureState) {
      await skipOnboarding();
      await runSimulation(ACCELERATION_S, { fixedSpeedKmh: 87 });
      await pressControl('Limiter off');
      await pressControl('Warn me over the limit', 'switch');
      await captureState('on');
      await page.getByRole('textbox').fill('450');
      await captureState('invalid');
      await pressControl('80 km/h', 'radio');
      await page.evaluate(() => {
        preview.simulation.permissionStore.setState({ backgroundLocation: 'requestable' });
        preview.services.settingsStore.setState({ unit: 'kn' });
      });
      await runSimulation(PERMISSION_POLL_S);
      await captureState('foreground-only');
      await page.evaluate(() => preview.services.limiter.updateConfig({ alertType: 'flash' }));
      // With the page's timers stopped, the flash stays lit. The Dashboard would not resize without them.
      await page.clock.install();
      await page.clock.pauseAt(Date.now() + 60_000);
      await page.evaluate(() => preview.services.limiter.testAlert());
      await captureState('flash');
    },
  },
  {
    name: 'hud',
    async run({ runSimulation, page, pressControl, skipOnboarding }, captureState) {
      await skipOnboarding();
      await runSimulation(ACCELERATION_S, { fixedSpeedKmh: 87 });
      await pressControl('HUD');
      await captureState('hint');
      await page.getByText('Tap to flip').waitFor({ state: 'hidden' });
      await captureState('mirrored');
      await page.getByRole('button', { name: /^Head-up display/ }).click({ delay: LONG_PRESS_MS });
      await pressControl(/^Connect adapter/);
      await pressControl(/^OBDII/);
      await runSimulation(ACCELERATION_S);
      await pressControl('Back');
      await pressControl('HUD');
      await page.getByText('Tap to flip').waitFor({ state: 'hidden' });
      await captureState('rpm');
      await pressControl(/^Head-up display/);
      await page.evaluate(() => preview.services.limiter.updateConfig({ enabled: true }));
      await runSimulation(ACCELERATION_S, { fixedSpeedKmh: 128 });
      await captureState('over-limit');
      await page.evaluate(() => void preview.services.settingsStore.setState({ unit: 'kn' }));
      await runSimulation(ACCELERATION_S, { fixedSpeedKmh: 45 });
      await captureState('knots');
      await runSimulation(10, { signal: 'weak' });
      await captureState('weak-signal');
    },
  },
  {
    name: 'settings',
    async run({ runSimulation, page, pressControl, skipOnboarding }, captureState) {
      await skipOnboarding();
      const motorcycle = { ...DEFAULT_VEHICLE, name: 'Ténéré', type: 'motorcycle' } as const;
      await page.evaluate((vehicle) => preview.services.vehicles.addVehicle(vehicle), motorcycle);
      await pressControl('Settings', 'tab');
      await captureState('top');
      await pressControl(/^Accuracy filter/);
      await captureState('accuracy-filter');
      await pressControl('Cancel');
      await scrollToText(page, 'Engine units');
      await captureState('middle');
      await page.evaluate(() =>
        preview.simulation.permissionStore.setState({
          isLocationPrecise: false,
          backgroundLocation: 'requestable',
          notifications: 'denied',
        }),
      );
      await runSimulation(PERMISSION_POLL_S);
      await scrollToText(page, 'Permissions');
      await captureState('permissions-missing');
      await pressControl(/^Start trips automatically/, 'switch');
      await scrollToText(page, 'Recording');
      await captureState('auto-start-foreground-only');
      await pressControl('About Waymeter');
      await captureState('about');
    },
  },
  {
    name: 'vehicle',
    async run({ page, pressControl, skipOnboarding }, captureState) {
      await skipOnboarding({ odometerReadingM: 48_213_600, fuelType: 'petrol', engineDisplacementL: 1.4 });
      await pressControl('Settings', 'tab');
      await pressControl(/^Golf, Car/);
      await captureState('edit');
      await scrollToText(page, 'Fuel');
      await captureState('only-vehicle');
      await pressControl('Back');
      await pressControl('Add vehicle');
      await captureState('add');
      await page.getByLabel('Odometer reading (optional)').fill('about 50k');
      await page.getByLabel('Engine size (optional)').fill('1600');
      await pressControl('Save');
      await captureState('invalid');
      await pressControl('Back');
      await captureState('unsaved-changes');
      await pressControl('Keep editing');
      await page.getByLabel('Name', { exact: true }).fill(LONG_VEHICLE_NAME);
      await page.getByLabel('Odometer reading (optional)').fill('1,234,567');
      await page.getByLabel('Engine size (optional)').fill('3');
      await pressControl('Truck', 'radio');
      await pressControl('Save');
      await pressControl(/^Mercedes-Benz/);
      await pressControl('Delete vehicle');
      await captureState('delete');
    },
  },
];
