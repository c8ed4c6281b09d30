import type { Browser, BrowserContextOptions, Page } from 'playwright-core';

import type { VehicleInput } from '../../src/services/vehicles/vehicleService';
import { DEFAULT_VEHICLE } from '../node/defaultVehicle';
import type {} from '../preview';
import type { SimulationState } from '../simulation/simulation';
import { GRANTED_PERMISSIONS } from '../standins/fakePermissionSource';

const ACTION_TIMEOUT_MS = 30_000;

/** A fresh installation of the preview, with the developer panel hidden and simulated time stopped. */
export interface PreviewPage {
  page: Page;
  /** The uncaught errors and console errors so far. */
  errors: string[];
  /** Grants every permission and adds a vehicle, which opens the Dashboard. */
  skipOnboarding: (vehicle?: Partial<VehicleInput>) => Promise<void>;
  /** Clicks the visible control that has this role and exactly this label, or a label that matches the pattern. */
  pressControl: (label: string | RegExp, role?: 'button' | 'tab' | 'radio' | 'switch' | 'menuitem') => Promise<void>;
  /** Runs the simulation for `durationS`, after applying `changes` such as `{ fixedSpeedKmh: 60 }`. */
  runSimulation: (durationS: number, changes?: Partial<SimulationState>) => Promise<void>;
  reloadPage: () => Promise<void>;
}

async function waitForStartup(page: Page): Promise<void> {
  await page.waitForFunction(
    () => 'preview' in globalThis && preview.services.startupStore.getState().status !== 'loading',
  );
}

export async function openPreviewPage(
  browser: Browser,
  url: string,
  options: BrowserContextOptions = {},
): Promise<PreviewPage> {
  const page = await browser.newPage({
    viewport: { width: 390, height: 844 },
    locale: 'en-IE',
    timezoneId: 'Europe/Dublin',
    hasTouch: true,
    ...options,
  });
  page.setDefaultTimeout(ACTION_TIMEOUT_MS);
  const errors: string[] = [];
  page.on('pageerror', (error) => errors.push(error.stack ?? error.message));
  page.on('console', (message) => {
    if (message.type() === 'error') errors.push(message.text());
  });
  await page.goto(url);
  await waitForStartup(page).catch((cause: unknown) => {
    throw new Error(`The preview did not start. Page errors: ${errors.join('\n')}`, { cause });
  });
  await page.evaluate(() => preview.simulation.store.setState({ timeScale: 0, isPanelHidden: true }));

  return {
    page,
    errors,
    async skipOnboarding(vehicle = {}) {
      await page.evaluate(
        async ({ input, permissions }) => {
          preview.simulation.permissionStore.setState(permissions);
          await preview.services.permissions.requestPermission('location');
          await preview.services.vehicles.addVehicle(input);
        },
        { input: { ...DEFAULT_VEHICLE, ...vehicle }, permissions: GRANTED_PERMISSIONS },
      );
    },
    pressControl: (label, role = 'button') => page.getByRole(role, { name: label, exact: true }).last().click(),
    async runSimulation(durationS, changes = {}) {
      await page.evaluate((state) => preview.simulation.store.setState(state), changes);
      await page.evaluate((durationMs) => preview.simulation.advanceSimulation(durationMs), durationS * 1000);
    },
    async reloadPage() {
      await page.reload();
      await waitForStartup(page);
    },
  };
}
