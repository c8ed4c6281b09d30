import { openPreview } from './openPreview';

it('loads the bundled sound when the limit is exceeded', async () => {
  const { drive, page, press, skipOnboarding } = await openPreview();
  await skipOnboarding();
  await press('Limiter off');
  await press('Warn me over the limit', 'switch');
  await press('50 km/h', 'radio');
  await page.getByRole('radio', { name: '50 km/h', checked: true }).waitFor();

  const [soundResponse] = await Promise.all([page.waitForResponse(/speed_alert/), drive(15, { fixedSpeedKmh: 60 })]);

  expect(soundResponse.ok()).toBe(true);
});
