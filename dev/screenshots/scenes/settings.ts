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
    async run({ drive, page, press, skipOnboarding }, capture) {
      await skipOnboarding();
      await drive(ACCELERATION_S, { fixedSpeedKmh: 87 });
      await press('Limiter off');
      await press('Warn me over the limit', 'switch');
      await capture('on');
      await page.getByRole('textbox').fill('450');
      await capture('invalid');
      await press('80 km/h', 'radio');
      await page.evaluate(() => {
        preview.simulation.permissionStore.setState({ backgroundLocation: 'requestable' });
        preview.services.settingsStore.setState({ unit: 'kn' });
      });
      await drive(PERMISSION_POLL_S);
      await capture('foreground-only');
      await page.evaluate(() => preview.services.limiter.updateConfig({ alertType: 'flash' }));
      // With the page's timers stopped, the flash stays lit. The Dashboard would not resize without them.
      await page.clock.install();
      await page.clock.pauseAt(Date.now() + 60_000);
      await page.evaluate(() => preview.services.limiter.testAlert());
      await capture('flash');
    },
  },
  {
    name: 'hud',
    async run({ drive, page, press, skipOnboarding }, capture) {
      await skipOnboarding();
      await drive(ACCELERATION_S, { fixedSpeedKmh: 87 });
      await press('HUD');
      await capture('hint');
      await page.getByText('Tap to flip').waitFor({ state: 'hidden' });
      await capture('mirrored');
      await page.getByRole('button', { name: /^Head-up display/ }).click({ delay: LONG_PRESS_MS });
      await press(/^Connect adapter/);
      await press(/^OBDII/);
      await drive(ACCELERATION_S);
      await press('Back');
      await press('HUD');
      await page.getByText('Tap to flip').waitFor({ state: 'hidden' });
      await capture('rpm');
      await press(/^Head-up display/);
      await page.evaluate(() => preview.services.limiter.updateConfig({ enabled: true }));
      await drive(ACCELERATION_S, { fixedSpeedKmh: 128 });
      await capture('over-limit');
      await page.evaluate(() => void preview.services.settingsStore.setState({ unit: 'kn' }));
      await drive(ACCELERATION_S, { fixedSpeedKmh: 45 });
      await capture('knots');
      await drive(10, { signal: 'weak' });
      await capture('weak-signal');
    },
  },
  {
    name: 'settings',
    async run({ drive, page, press, skipOnboarding }, capture) {
      await skipOnboarding();
      const motorcycle = { ...DEFAULT_VEHICLE, name: 'Ténéré', type: 'motorcycle' } as const;
      await page.evaluate((vehicle) => preview.services.vehicles.addVehicle(vehicle), motorcycle);
      await press('Settings', 'tab');
      await capture('top');
      await press(/^Accuracy filter/);
      await capture('accuracy-filter');
      await press('Cancel');
      await scrollToText(page, 'Engine units');
      await capture('middle');
      await page.evaluate(() =>
        preview.simulation.permissionStore.setState({
          isLocationPrecise: false,
          backgroundLocation: 'requestable',
          notifications: 'denied',
        }),
      );
      await drive(PERMISSION_POLL_S);
      await scrollToText(page, 'Permissions');
      await capture('permissions-missing');
      await press(/^Start trips automatically/, 'switch');
      await scrollToText(page, 'Recording');
      await capture('auto-start-foreground-only');
      await press('About Waymeter');
      await capture('about');
    },
  },
  {
    name: 'vehicle',
    async run({ page, press, skipOnboarding }, capture) {
      await skipOnboarding({ odometerReadingM: 48_213_600, fuelType: 'petrol', engineDisplacementL: 1.4 });
      await press('Settings', 'tab');
      await press(/^Golf, Car/);
      await capture('edit');
      await scrollToText(page, 'Fuel');
      await capture('only-vehicle');
      await press('Back');
      await press('Add vehicle');
      await capture('add');
      await page.getByLabel('Odometer reading (optional)').fill('about 50k');
      await page.getByLabel('Engine size (optional)').fill('1600');
      await press('Save');
      await capture('invalid');
      await press('Back');
      await capture('unsaved-changes');
      await press('Keep editing');
      await page.getByLabel('Name', { exact: true }).fill(LONG_VEHICLE_NAME);
      await page.getByLabel('Odometer reading (optional)').fill('1,234,567');
      await page.getByLabel('Engine size (optional)').fill('3');
      await press('Truck', 'radio');
      await press('Save');
      await press(/^Mercedes-Benz/);
      await press('Delete vehicle');
      await capture('delete');
    },
  },
];
