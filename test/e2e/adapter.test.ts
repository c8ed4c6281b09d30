import { openPreview } from './openPreview';

test('a remembered adapter delivers readings after a reload, without a tap', async () => {
  const { runSimulation, page, pressControl, reloadPage, skipOnboarding } = await openPreview();
  await skipOnboarding();
  await pressControl(/^Connect adapter/);
  await pressControl(/^OBDII/);
  await runSimulation(3, { fixedSpeedKmh: 0 });
  await page.getByRole('button', { name: 'Forget this adapter' }).waitFor();

  await reloadPage();
  await runSimulation(3);

  expect(await page.getByLabel(/^RPM:/).getAttribute('aria-label')).toBe('RPM: 780 rpm');
});
