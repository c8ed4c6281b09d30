import { openPreview } from './openPreview';

test('a remembered adapter delivers readings after a reload, without a tap', async () => {
  const { drive, page, press, reload, skipOnboarding } = await openPreview();
  await skipOnboarding();
  await press(/^Connect adapter/);
  await press(/^OBDII/);
  await drive(3, { fixedSpeedKmh: 0 });
  await page.getByRole('button', { name: 'Forget this adapter' }).waitFor();

  await reload();
  await drive(3);

  expect(await page.getByLabel(/^RPM:/).getAttribute('aria-label')).toBe('RPM: 780 rpm');
});
