import type { Locator, Page } from 'playwright-core';

import { ROUTES } from '../../dev/simulation/routes';
import type { SampleTripPlan } from '../../dev/simulation/sampleTripPlans';

import { openPreview } from './openPreview';

const DRAG_STEP_COUNT = 12;
const TRIP_PLAN: SampleTripPlan = {
  daysAgo: 1,
  startTime: '08:00',
  durationS: 20,
  route: ROUTES.commute,
  vehicle: 'active',
};

async function openLog(plans: SampleTripPlan[]) {
  const previewPage = await openPreview();
  await previewPage.skipOnboarding();
  await previewPage.page.evaluate((tripPlans) => preview.addSampleTrips(tripPlans), plans);
  await previewPage.pressControl('Trips', 'tab');
  return previewPage;
}

async function openComparison() {
  const { page, pressControl } = await openLog([{ ...TRIP_PLAN, durationS: 120, hasAdapter: true }]);
  await pressControl(/^Morning drive/);
  await pressControl('Compare', 'switch');
  return { page, graph: page.getByRole('slider', { name: /^Speed graph.*Engine graph.*Consumption graph/ }) };
}

/** Drags a finger from the center of `target`, with real touch events, so that Chromium decides whether to scroll. */
async function dragFinger(page: Page, target: Locator, offsetX: number, offsetY: number) {
  await target.hover();
  const box = await target.boundingBox();
  const getTouchPoints = (fraction: number) => [
    { x: box.x + box.width / 2 + offsetX * fraction, y: box.y + box.height / 2 + offsetY * fraction },
  ];
  const session = await page.context().newCDPSession(page);
  await session.send('Input.dispatchTouchEvent', { type: 'touchStart', touchPoints: getTouchPoints(0) });
  for (let step = 1; step <= DRAG_STEP_COUNT; step++) {
    await session.send('Input.dispatchTouchEvent', {
      type: 'touchMove',
      touchPoints: getTouchPoints(step / DRAG_STEP_COUNT),
    });
  }
  await session.send('Input.dispatchTouchEvent', { type: 'touchEnd', touchPoints: [] });
  await page.evaluate(() => new Promise((resolve) => requestAnimationFrame(() => requestAnimationFrame(resolve))));
}

test('a sideways drag moves the cursor, the readout and the map marker, and does not scroll', async () => {
  const { page, graph } = await openComparison();
  await dragFinger(page, graph, -100, 0);
  const graphBox = await graph.boundingBox();
  const markerBox = await page.getByTestId('cursor-marker').boundingBox();
  const readout = await graph.getAttribute('aria-valuetext');

  await dragFinger(page, graph, 100, -20);

  const cursorBox = await page.getByTestId('graph-cursor').first().boundingBox();
  expect(Math.abs(cursorBox.x - (graphBox.x + graphBox.width / 2 + 100))).toBeLessThan(4);
  expect(await graph.getAttribute('aria-valuetext')).not.toBe(readout);
  expect(await page.getByTestId('cursor-marker').boundingBox()).not.toEqual(markerBox);
  expect(await graph.boundingBox()).toEqual(graphBox);
});

test('a vertical drag on a graph scrolls the page and leaves the cursor', async () => {
  const { page, graph } = await openComparison();
  await dragFinger(page, graph, -100, 0);
  const { y } = await graph.boundingBox();
  const readout = await graph.getAttribute('aria-valuetext');

  await dragFinger(page, graph, 10, -200);

  expect((await graph.boundingBox()).y).toBeLessThan(y - 100);
  expect(await graph.getAttribute('aria-valuetext')).toBe(readout);
});

test('a confirmed swipe deletes the trip without opening it', async () => {
  const { page, pressControl } = await openLog([
    TRIP_PLAN,
    { ...TRIP_PLAN, startTime: '12:00', details: { title: 'Errand' } },
  ]);
  const row = page.getByRole('button', { name: /^Errand/ });
  await page.getByText(/^2 trips/).waitFor();

  await dragFinger(page, row, -140, 0);
  await pressControl('Delete');

  await page.getByText(/^1 trip ·/).waitFor();
  expect(await row.count()).toBe(0);
  expect(await page.getByRole('button', { name: 'More actions' }).count()).toBe(0);
});

test('a cancelled mouse swipe leaves the row in the log, where a click opens it', async () => {
  const { page, pressControl } = await openLog([TRIP_PLAN]);
  const row = page.getByRole('button', { name: /^Morning drive/ });
  const box = await row.boundingBox();

  await page.mouse.move(box.x + 250, box.y + 30);
  await page.mouse.down();
  await page.mouse.move(box.x + 100, box.y + 30, { steps: DRAG_STEP_COUNT });
  await page.mouse.up();
  await pressControl('Cancel');
  await row.click();

  expect(await page.getByRole('slider', { name: /^Speed graph/ }).boundingBox()).not.toBeNull();
});

test('a vertical drag on a row scrolls the log', async () => {
  const { page } = await openLog([1, 2, 3, 4, 5, 6, 7, 8].map((daysAgo) => ({ ...TRIP_PLAN, daysAgo })));
  const row = page.getByRole('button', { name: /^Morning drive/ }).nth(3);
  const { y } = await row.boundingBox();

  await dragFinger(page, row, -10, -200);

  expect((await row.boundingBox()).y).toBeLessThan(y - 100);
  expect(await page.getByText('Delete this trip?').count()).toBe(0);
});
