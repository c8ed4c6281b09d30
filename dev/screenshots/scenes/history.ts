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
    async run({ press, skipOnboarding }, capture) {
      await skipOnboarding();
      await press('Trips', 'tab');
      await capture('log');
      await press('Odometer', 'tab');
      await capture('odometer');
    },
  },
  {
    name: 'history-samples',
    async run(previewPage, capture) {
      const { page, press, skipOnboarding } = previewPage;
      await skipOnboarding();
      await addTrips(previewPage);
      await press('Trips', 'tab');
      await capture('log');
      await press('Filter by purpose');
      await press('Business', 'radio');
      await capture('log-business');
      await press('Ténéré', 'radio');
      await capture('log-no-matches');
      await press('Show all trips');
      await press('Remove the purpose filter');

      await press(/^Morning drive, 0?8:12/);
      await capture('detail');
      await press('Compare', 'switch');
      await capture('detail-compare');
      await scrollToText(page, 'Time by engine speed (rpm)');
      await capture('detail-style');
      await press('More actions');
      await capture('detail-menu');
      await press('Delete trip');
      await capture('detail-delete');
      await press('Cancel');
      await press(/^Business, Site visit/);
      await capture('edit');
      await press('Back');
      await press('Back');

      await press(/^Evening drive, 17:48/);
      await press('Compare', 'switch');
      await capture('detail-gaps');
      await press('Back');

      await press('Odometer', 'tab');
      await capture('odometer-week');
      for (const period of ['Day', 'Month', 'Year']) {
        await press(period, 'radio');
        await capture(`odometer-${period.toLowerCase()}`);
      }
    },
  },
  {
    name: 'history-problems',
    async run(previewPage, capture) {
      const { page, press, skipOnboarding } = previewPage;
      await skipOnboarding();
      await addTrips(previewPage, [SHORT_PLAN]);
      await renameTable(page, 'trips', 'unreadableTrips');
      await press('Trips', 'tab');
      await capture('log-failed');
      await renameTable(page, 'unreadableTrips', 'trips');
      await renameTable(page, 'tripPoints', 'unreadablePoints');
      await press('Retry');
      await press(/^Around the block/);
      await capture('detail-failed');
      await press(/^Purpose and note/);
      await page.getByRole('textbox', { name: 'Title' }).fill('');
      await press('Save');
      await capture('edit-invalid');
    },
  },
  {
    name: 'history-extremes',
    async run(previewPage, capture) {
      const { page, press, skipOnboarding } = previewPage;
      await skipOnboarding({ name: LONG_VEHICLE_NAME, type: 'truck', odometerReadingM: 1_234_567_800 });
      await addTrips(previewPage, EXTREME_PLANS);
      await press('Trips', 'tab');
      await capture('log');
      await press(/^Around the block/);
      await capture('detail-150-m');
      await press('Back');
      await press(/^Rotterdam/);
      await press('Compare', 'switch');
      await capture('detail-10-hours');
      await page.evaluate(
        () => void preview.services.settingsStore.setState({ unit: 'mph', consumptionUnit: 'mpgUs' }),
      );
      await capture('detail-10-hours-mph');
      await scrollToText(page, 'Fuel used');
      await capture('detail-10-hours-style');
      await press('Back');
      await press('Odometer', 'tab');
      await capture('odometer');
    },
  },
];
