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

async function openSettings({ page, pressControl, skipOnboarding }: PreviewPage): Promise<void> {
  await skipOnboarding({ name: LONG_VEHICLE_NAME });
  await page.evaluate((plans) => preview.addSampleTrips(plans), TRIP_PLANS);
  await pressControl('Settings', 'tab');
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
    async run(previewPage, captureState) {
      const { page, pressControl } = previewPage;
      await openSettings(previewPage);
      await pressControl('Trips', 'tab');
      await pressControl(/drive/);
      await pressControl('Share trip');
      await captureState('format');
      await suspendAtStep(previewPage, 1);
      await pressControl(/^GPX/);
      await page.getByRole('progressbar').waitFor();
      await captureState('progress');
    },
  },
  {
    name: 'data-backup',
    async run(previewPage, captureState) {
      const { page, pressControl } = previewPage;
      await openSettings(previewPage);
      await captureState('section');
      await pressControl(/^Back up/);
      await captureState('contents');
      const resumeSteps = await suspendAtStep(previewPage, 2);
      await pressControl('Make backup');
      await captureState('progress');
      await pressControl('Cancel');
      await captureState('cancelling');
      await resumeSteps();
      await captureState('cancelled');
      await pressControl(/^Back up/);
      await page.getByText(/^Cancelled/).waitFor({ state: 'hidden' });
      await page.evaluate(() => {
        preview.dependencies.export.files.createFile = () => {
          throw new Error('ENOSPC (simulated)');
        };
      });
      await pressControl('Make backup');
      await page.getByRole('button', { name: 'Close' }).waitFor();
      await captureState('failed');
    },
  },
  {
    name: 'data-restore',
    async run(previewPage, captureState) {
      const { runSimulation, page, pressControl } = previewPage;
      await openSettings(previewPage);
      await pressControl(/^Back up/);
      const backup = await pressAndDownload(previewPage, 'Make backup');
      await page.evaluate(() => preview.services.database.write((transaction) => transaction.run('DELETE FROM trips')));
      const newerBytes = new Uint8Array(gzipSync('{"format":"waymeter-backup","version":99}\n'));

      for (const [stateName, file] of Object.entries({ foreign: GPX_FILE, newer: { ...backup, bytes: newerBytes } })) {
        await pickFiles(previewPage, /^Restore a backup/, [file]);
        await captureState(stateName);
        await pressControl('Close');
      }
      await pickFiles(previewPage, /^Restore a backup/, [{ ...backup, bytes: backup.bytes.slice(0, -100) }]);
      await pressControl('Restore');
      await page.getByText(/damaged/).waitFor();
      await captureState('damaged');
      await pressControl('Close');

      await pressControl('Start trip');
      await runSimulation(30, { fixedSpeedKmh: 60 });
      await pressControl('Settings', 'tab');
      await pickFiles(previewPage, /^Restore a backup/, [backup]);
      await captureState('stop-trip');
      await pressControl('Stop trip');
      await captureState('preview');
      const resumeSteps = await suspendAtStep(previewPage, 2);
      await pressControl('Restore');
      await captureState('progress');
      await resumeSteps();
      await page.getByRole('heading', { name: 'Backup restored' }).waitFor();
      await captureState('result');
    },
  },
  {
    name: 'data-import',
    async run(previewPage, captureState) {
      const { page, pressControl } = previewPage;
      const importFiles = async (files: MemoryFile[]): Promise<void> => {
        await pressControl(/^Import GPX/);
        await pickFiles(previewPage, 'Choose files', files);
      };
      const captureResult = async (stateName: string): Promise<void> => {
        await page.getByRole('button', { name: 'Done' }).waitFor();
        await captureState(stateName);
        await pressControl('Done');
      };

      await openSettings(previewPage);
      await pressControl(/^Import GPX/);
      await captureState('vehicle');
      const resumeSteps = await suspendAtStep(previewPage, 3);
      await pickFiles(previewPage, 'Choose files', [GPX_FILE]);
      await captureState('progress');
      await pressControl('Cancel');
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
