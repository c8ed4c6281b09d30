import { openPreview } from './openPreview';

it('loads the bundled sound when the limit is exceeded', async () => {
  const { runSimulation, page, pressControl, skipOnboarding } = await openPreview();
  await skipOnboarding();
  await pressControl('Limiter off');
  await pressControl('Warn me over the limit', 'switch');
  await pressControl('50 km/h', 'radio');
  await page.getByRole('radio', { name: '50 km/h', checked: true }).waitFor();

  const [soundResponse] = await Promise.all([
    page.waitForResponse(/speed_alert/),
    runSimulation(15, { fixedSpeedKmh: 60 }),
  ]);

  expect(soundResponse.ok()).toBe(true);
});
