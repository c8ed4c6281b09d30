import { openPreview } from './openPreview';

async function startFirstTrip() {
  const previewPage = await openPreview();
  const { drive, page, press } = previewPage;
  await press('Allow location');
  await press('Allow in background');
  await press('Continue');
  await page.getByLabel('Name').fill('Golf');
  await press('Go to dashboard');
  await page.getByRole('button', { name: 'Start trip' }).waitFor();
  await drive(15, { fixedSpeedKmh: 60 });
  await press('Start trip');
  await page.getByText('Recording', { exact: true }).waitFor();
  return previewPage;
}

it('records a first drive and still lists it after a reload', async () => {
  const { drive, page, press, reload } = await startFirstTrip();
  await drive(120);
  await press('Stop trip');
  await page.getByRole('heading', { name: /drive$/ }).waitFor();
  await reload();
  await press('Trips', 'tab');

  expect(await page.getByRole('button', { name: /drive/ }).getAttribute('aria-label')).toMatch(/Golf.*2\.0 km/);
});

it('continues the open trip after a reload', async () => {
  const { drive, page, reload } = await startFirstTrip();
  await drive(60);
  await reload();
  await page.getByText('Your trip continues').waitFor();
  await drive(60);

  expect(await page.getByLabel(/^Distance:/).getAttribute('aria-label')).toBe('Distance: 2.0 km');
});

it('follows real time at the speed set in the developer panel', async () => {
  const { drive, page, press, skipOnboarding } = await openPreview();
  await skipOnboarding();
  await drive(0, { isPanelHidden: false });
  await press('Developer panel');
  await press('Speed, km/h: 30', 'radio');
  await press('Time scale: 5×', 'radio');

  await expect(page.getByLabel('Speed: 30 km/h').waitFor()).resolves.toBeUndefined();
});
