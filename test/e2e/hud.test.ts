import { openPreview } from './openPreview';

async function openHud(speedKmh: number) {
  const previewPage = await openPreview();
  await previewPage.skipOnboarding();
  await previewPage.runSimulation(30, { fixedSpeedKmh: speedKmh });
  await previewPage.pressControl('HUD');
  return { page: previewPage.page, display: previewPage.page.getByRole('button', { name: /^Head-up display/ }) };
}

it('exits on a held press without flipping the mirror', async () => {
  const { page, display } = await openHud(87);
  await display.click({ delay: 1000 });
  await display.waitFor({ state: 'detached' });

  expect(await page.evaluate(() => preview.services.settingsStore.getState().isHudMirrored)).toBe(true);
});

it.each([
  [87, 360],
  [128, 390],
])('sets %d km/h nearly as wide as a screen of %d points', async (speedKmh, width) => {
  const { page, display } = await openHud(speedKmh);
  await page.setViewportSize({ width, height: 800 });
  await display.hover();
  const textWidth = await display.getByText(String(speedKmh)).evaluate((element) => {
    const range = document.createRange();
    range.selectNodeContents(element);
    return range.getBoundingClientRect().width;
  });

  expect(textWidth).toBeGreaterThan(width * 0.85);
  expect(textWidth).toBeLessThan(width);
});
