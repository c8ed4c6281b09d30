import { gzipSync } from 'node:zlib';

import { pickFiles, pressAndDownload } from '../../browser/fileTransfer';
import type { PreviewPage } from '../../browser/previewPage';
import { ROUTES } from '../../simulation/routes';
import { createGpxDocument, createGpxTrack, createTextFile } from '../../simulation/sampleGpx';
import type { SampleTripPlan } from '../../simulation/sampleTripPlans';
import type { MemoryFile } from '../../standins/memoryFiles';
import type { Scene } from '../scene';

const LONG_VEHICLE_NAME = 'Mercedes-Benz Sprinter 519 CDI Long Roof';

const TRIP_PLANS: SampleTripPlan[] = [
  { daysAgo: 400, startTime: '10:05', durationS: 600, route: ROUTES.commute, vehicle: 'motorcycle' },
  { daysAgo: 1, startTime: '08:12', durationS: 600, route: ROUTES.commute, vehicle: 'active' },
];

const GPX_FILE = createTextFile(
  'Holiday 2026.gpx',
  createGpxDocument(createGpxTrack({ pointCount: 1200 }) + createGpxTrack({ pointCount: 4 })),
);
const ROUTE_FILE = createTextFile('Planned route from Rotterdam harbour to Milan.gpx', createGpxDocument('<rte/>'));

async function openSettings({ page, press, skipOnboarding }: PreviewPage): Promise<void> {
  await skipOnboarding({ name: LONG_VEHICLE_NAME });
  await page.evaluate((plans) => preview.addSampleTrips(plans), TRIP_PLANS);
  await press('Settings', 'tab');
  await page.getByRole('button', { name: /^Import GPX/ }).scrollIntoViewIfNeeded();
}

/** Suspends the next operation at its step number `stepNumber`, and returns the function that resumes it. */
async function suspendAtStep({ page }: PreviewPage, stepNumber: number): Promise<() => Promise<void>> {
  await page.evaluate((count) => preview.dependencies.export.suspendAtStep(count), stepNumber);
  return () => page.evaluate(() => preview.dependencies.export.resumeSteps());
}

export const EXPORT_SCENES: Scene[] = [
  {
    name: 'data-share',
    async run(previewPage, capture) {
      const { page, press } = previewPage;
      await openSettings(previewPage);
      await press('Trips', 'tab');
      await press(/drive/);
      await press('Share trip');
      await capture('format');
      await suspendAtStep(previewPage, 1);
      await press(/^GPX/);
      await page.getByRole('progressbar').waitFor();
      await capture('progress');
    },
  },
  {
    name: 'data-backup',
    async run(previewPage, capture) {
      const { page, press } = previewPage;
      await openSettings(previewPage);
      await capture('section');
      await press(/^Back up/);
      await capture('contents');
      const resumeSteps = await suspendAtStep(previewPage, 2);
      await press('Make backup');
      await capture('progress');
      await press('Cancel');
      await capture('cancelling');
      await resumeSteps();
      await capture('cancelled');
      await press(/^Back up/);
      await page.getByText(/^Cancelled/).waitFor({ state: 'hidden' });
      await page.evaluate(() => {
        preview.dependencies.export.files.createFile = () => {
          throw new Error('ENOSPC (simulated)');
        };
      });
      await press('Make backup');
      await page.getByRole('button', { name: 'Close' }).waitFor();
      await capture('failed');
    },
  },
  {
    name: 'data-restore',
    async run(previewPage, capture) {
      const { drive, page, press } = previewPage;
      await openSettings(previewPage);
      await press(/^Back up/);
      const backup = await pressAndDownload(previewPage, 'Make backup');
      await page.evaluate(() => preview.services.database.write((transaction) => transaction.run('DELETE FROM trips')));
      const newerBytes = new Uint8Array(gzipSync('{"format":"waymeter-backup","version":99}\n'));

      for (const [stateName, file] of Object.entries({ foreign: GPX_FILE, newer: { ...backup, bytes: newerBytes } })) {
        await pickFiles(previewPage, /^Restore a backup/, [file]);
        await capture(stateName);
        await press('Close');
      }
      await pickFiles(previewPage, /^Restore a backup/, [{ ...backup, bytes: backup.bytes.slice(0, -100) }]);
      await press('Restore');
      await page.getByText(/damaged/).waitFor();
      await capture('damaged');
      await press('Close');

      await press('Start trip');
      await drive(30, { fixedSpeedKmh: 60 });
      await press('Settings', 'tab');
      await pickFiles(previewPage, /^Restore a backup/, [backup]);
      await capture('stop-trip');
      await press('Stop trip');
      await capture('preview');
      const resumeSteps = await suspendAtStep(previewPage, 2);
      await press('Restore');
      await capture('progress');
      await resumeSteps();
      await page.getByRole('heading', { name: 'Backup restored' }).waitFor();
      await capture('result');
    },
  },
  {
    name: 'data-import',
    async run(previewPage, capture) {
      const { page, press } = previewPage;
      const importFiles = async (files: MemoryFile[]): Promise<void> => {
        await press(/^Import GPX/);
        await pickFiles(previewPage, 'Choose files', files);
      };
      const captureResult = async (stateName: string): Promise<void> => {
        await page.getByRole('button', { name: 'Done' }).waitFor();
        await capture(stateName);
        await press('Done');
      };

      await openSettings(previewPage);
      await press(/^Import GPX/);
      await capture('vehicle');
      const resumeSteps = await suspendAtStep(previewPage, 3);
      await pickFiles(previewPage, 'Choose files', [GPX_FILE]);
      await capture('progress');
      await press('Cancel');
      await resumeSteps();
      await captureResult('cancelled');
      await importFiles([GPX_FILE, ROUTE_FILE]);
      await captureResult('finished');
      await importFiles([GPX_FILE]);
      await captureResult('nothing-new');
      await importFiles([ROUTE_FILE]);
      await captureResult('refused');
      await page.evaluate(() => preview.simulation.store.setState({ storage: 'writesFail' }));
      await importFiles([GPX_FILE]);
      await captureResult('failed');
    },
  },
];
