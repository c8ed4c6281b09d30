import { pickFiles, pressAndDownload } from '../../dev/browser/fileTransfer';
import { createGpxDocument, createGpxTrack, createTextFile } from '../../dev/simulation/sampleGpx';

import { openPreview } from './openPreview';

const TRACK = createGpxTrack({ pointCount: 1001 }).replace('<trk>', '<trk><name>Café 🚗</name>');

it('carries an imported trip to a new installation through a backup', async () => {
  const oldPhone = await openPreview();
  await oldPhone.skipOnboarding({ name: 'Ténéré' });
  await oldPhone.pressControl('Settings', 'tab');
  await oldPhone.pressControl(/^Import GPX/);
  await pickFiles(oldPhone, 'Choose files', [createTextFile('ride.gpx', createGpxDocument(TRACK))]);
  await oldPhone.pressControl('Done');
  await oldPhone.pressControl(/^Back up/);
  const backup = await pressAndDownload(oldPhone, 'Make backup');

  const newPhone = await openPreview();
  await newPhone.pressControl('Not now');
  await newPhone.pressControl('Continue');
  await pickFiles(newPhone, 'Restore a backup', [backup]);
  await newPhone.pressControl('Restore');
  await newPhone.pressControl('Done');
  await newPhone.pressControl('Trips', 'tab');

  const label = await newPhone.page.getByRole('button', { name: /Café 🚗/ }).getAttribute('aria-label');
  expect(label).toMatch(/Ténéré.*20\.0 km/);
});
