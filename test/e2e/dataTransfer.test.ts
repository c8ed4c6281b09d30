import { pickFiles, pressAndDownload } from '../../dev/browser/fileTransfer';
import { createGpxDocument, createGpxTrack, createTextFile } from '../../dev/simulation/sampleGpx';

import { openPreview } from './openPreview';

const TRACK = createGpxTrack({ pointCount: 1001 }).replace('<trk>', '<trk><name>Café 🚗</name>');

it('carries an imported trip to a new installation through a backup', async () => {
  const oldPhone = await openPreview();
  await oldPhone.skipOnboarding({ name: 'Ténéré' });
  await oldPhone.press('Settings', 'tab');
  await oldPhone.press(/^Import GPX/);
  await pickFiles(oldPhone, 'Choose files', [createTextFile('ride.gpx', createGpxDocument(TRACK))]);
  await oldPhone.press('Done');
  await oldPhone.press(/^Back up/);
  const backup = await pressAndDownload(oldPhone, 'Make backup');

  const newPhone = await openPreview();
  await newPhone.press('Not now');
  await newPhone.press('Continue');
  await pickFiles(newPhone, 'Restore a backup', [backup]);
  await newPhone.press('Restore');
  await newPhone.press('Done');
  await newPhone.press('Trips', 'tab');

  const label = await newPhone.page.getByRole('button', { name: /Café 🚗/ }).getAttribute('aria-label');
  expect(label).toMatch(/Ténéré.*20\.0 km/);
});
