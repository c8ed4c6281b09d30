import { openPreview } from './openPreview';

async function startFirstTrip() {
  const previewPage = await openPreview();
  const { runSimulation, page, pressControl } = previewPage;
  await pressControl('Allow location');
  await pressControl('Allow in background');
  await pressControl('Continue');
  await page.getByLabel('Name').fill('Golf');
  await pressControl('Go to dashboard');
  await page.getByRole('button', { name: 'Start trip' }).waitFor();
  await runSimulation(15, { fixedSpeedKmh: 60 });
  await pressControl('Start trip');
  await page.getByText('Recording', { exact: true }).waitFor();
  return previewPage;
}

it('records a first drive and still lists it after a reload', async () => {
  const { runSimulation, page, pressControl, reloadPage } = await startFirstTrip();
  await runSimulation(120);
  await pressControl('Stop trip');
  await page.getByRole('heading', { name: /drive$/ }).waitFor();
  await reloadPage();
  await pressControl('Trips', 'tab');

  expect(await page.getByRole('button', { name: /drive/ }).getAttribute('aria-label')).toMatch(/Golf.*2\.0 km/);
});

it('continues the open trip after a reload', async () => {
  const { runSimulation, page, reloadPage } = await startFirstTrip();
  await runSimulation(60);
  await reloadPage();
  await page.getByText('Your trip continues').waitFor();
  await runSimulation(60);

  expect(await page.getByLabel(/^Distance:/).getAttribute('aria-label')).toBe('Distance: 2.0 km');
});

it('follows real time at the speed set in the developer panel', async () => {
  const { runSimulation, page, pressControl, skipOnboarding } = await openPreview();
  await skipOnboarding();
  await runSimulation(0, { isPanelHidden: false });
  await pressControl('Developer panel');
  await pressControl('Speed, km/h: 30', 'radio');
  await pressControl('Time scale: 5×', 'radio');

  await expect(page.getByLabel('Speed: 30 km/h').waitFor()).resolves.toBeUndefined();
});
