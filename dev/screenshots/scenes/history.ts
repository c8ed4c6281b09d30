import type { Page } from 'playwright-core';

import type { PreviewPage } from '../../browser/previewPage';
import { ROUTES, type Route } from '../../simulation/routes';
import type { SampleTripPlan } from '../../simulation/sampleTripPlans';
import type { Scene } from '../scene';

/** Sunday 10 January 2027, 19:00 UTC: after the sample trips of that day. */
const EVENING_TIME_MS = Date.UTC(2027, 0, 10, 19);
const LONG_VEHICLE_NAME = 'Mercedes-Benz Sprinter 519 CDI Long Roof';

const LONG_HAUL_ROUTE: Route = {
  origin: { lat: 51.9, lon: 4.4 },
  meanAltitudeM: 420,
  legs: [
    { lengthM: 14_000, speedKmh: 45, turnDegrees: 0, stopS: 60 },
    { lengthM: 190_000, speedKmh: 108, turnDegrees: 60, stopS: 480 },
    { lengthM: 60_000, speedKmh: 66, turnDegrees: 55, stopS: 0 },
    { lengthM: 240_000, speedKmh: 118, turnDegrees: -70, stopS: 540 },
    { lengthM: 25_000, speedKmh: 30, turnDegrees: 75, stopS: 0 },
    { lengthM: 400_000, speedKmh: 96, turnDegrees: -40, stopS: 0 },
  ],
};

const SHORT_PLAN: SampleTripPlan = {
  daysAgo: 0,
  startTime: '09:00',
  durationS: 19,
  route: ROUTES.town,
  vehicle: 'active',
  details: { title: 'Around the block' },
};

const EXTREME_PLANS: SampleTripPlan[] = [
  {
    daysAgo: 1,
    startTime: '06:00',
    durationS: 36_000,
    route: LONG_HAUL_ROUTE,
    vehicle: 'active',
    hasAdapter: true,
    details: {
      title: 'Rotterdam harbour to the Milan distribution centre',
      purpose: 'business',
      note: 'Two pallets of machine parts.\nTolls paid by company card; the receipts are in the glove box.',
    },
  },
  SHORT_PLAN,
];

async function addTrips({ page }: PreviewPage, plans?: SampleTripPlan[]): Promise<void> {
  await page.evaluate((timeMs) => preview.simulation.time.setTimeMs(timeMs), EVENING_TIME_MS);
  await page.evaluate((tripPlans) => preview.addSampleTrips(tripPlans), plans);
}

/** Makes the queries on a table fail, or work again. */
async function renameTable(page: Page, name: string, newName: string): Promise<void> {
  await page.evaluate(
    (sql) => preview.services.database.write((transaction) => transaction.execute(sql)),
    `ALTER TABLE ${name} RENAME TO ${newName}`,
  );
}

async function scrollToText(page: Page, text: string): Promise<void> {
  await page
    .getByText(text, { exact: true })
    .last()
    .evaluate((element) => element.scrollIntoView({ block: 'center' }));
}

export const HISTORY_SCENES: Scene[] = [
  {
    name: 'history-empty',
    async run({ pressControl, skipOnboarding }, captureState) {
      await skipOnboarding();
      await pressControl('Trips', 'tab');
      await captureState('log');
      await pressControl('Odometer', 'tab');
      await captureState('odometer');
    },
  },
  {
    name: 'history-samples',
    async run(previewPage, captureState) {
      const { page, pressControl, skipOnboarding } = previewPage;
      await skipOnboarding();
      await addTrips(previewPage);
      await pressControl('Trips', 'tab');
      await captureState('log');
      await pressControl('Filter by purpose');
      await pressControl('Business', 'radio');
      await captureState('log-business');
      await pressControl('Ténéré', 'radio');
      await captureState('log-no-matches');
      await pressControl('Show all trips');
      await pressControl('Remove the purpose filter');

      await pressControl(/^Morning drive, 0?8:12/);
      await captureState('detail');
      await pressControl('Compare', 'switch');
      await captureState('detail-compare');
      await scrollToText(page, 'Time by engine speed (rpm)');
      await captureState('detail-style');
      await pressControl('More actions');
      await captureState('detail-menu');
      await pressControl('Delete trip');
      await captureState('detail-delete');
      await pressControl('Cancel');
      await pressControl(/^Business, Site visit/);
      await captureState('edit');
      await pressControl('Back');
      await pressControl('Back');

      await pressControl(/^Evening drive, 17:48/);
      await pressControl('Compare', 'switch');
      await captureState('detail-gaps');
      await pressControl('Back');

      await pressControl('Odometer', 'tab');
      await captureState('odometer-week');
      for (const period of ['Day', 'Month', 'Year']) {
        await pressControl(period, 'radio');
        await captureState(`odometer-${period.toLowerCase()}`);
      }
    },
  },
  {
    name: 'history-problems',
    async run(previewPage, captureState) {
      const { page, pressControl, skipOnboarding } = previewPage;
      await skipOnboarding();
      await addTrips(previewPage, [SHORT_PLAN]);
      await renameTable(page, 'trips', 'unreadableTrips');
      await pressControl('Trips', 'tab');
      await captureState('log-failed');
      await renameTable(page, 'unreadableTrips', 'trips');
      await renameTable(page, 'tripPoints', 'unreadablePoints');
      await pressControl('Retry');
      await pressControl(/^Around the block/);
      await captureState('detail-failed');
      await pressControl(/^Purpose and note/);
      await page.getByRole('textbox', { name: 'Title' }).fill('');
      await pressControl('Save');
      await captureState('edit-invalid');
    },
  },
  {
    name: 'history-extremes',
    async run(previewPage, captureState) {
      const { page, pressControl, skipOnboarding } = previewPage;
      await skipOnboarding({ name: LONG_VEHICLE_NAME, type: 'truck', odometerReadingM: 1_234_567_800 });
      await addTrips(previewPage, EXTREME_PLANS);
      await pressControl('Trips', 'tab');
      await captureState('log');
      await pressControl(/^Around the block/);
      await captureState('detail-150-m');
      await pressControl('Back');
      await pressControl(/^Rotterdam/);
      await pressControl('Compare', 'switch');
      await captureState('detail-10-hours');
      await page.evaluate(
        () => void preview.services.settingsStore.setState({ unit: 'mph', consumptionUnit: 'mpgUs' }),
      );
      await captureState('detail-10-hours-mph');
      await scrollToText(page, 'Fuel used');
      await captureState('detail-10-hours-style');
      await pressControl('Back');
      await pressControl('Odometer', 'tab');
      await captureState('odometer');
    },
  },
];
