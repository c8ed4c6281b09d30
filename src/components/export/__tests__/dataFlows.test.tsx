import { screen } from '@testing-library/react-native';

import { createNodeDependencies } from '../../../../dev/node/createNodeDependencies';
import { DEFAULT_VEHICLE } from '../../../../dev/node/defaultVehicle';
import { createGpxDocument, createGpxTrack, createTextFile } from '../../../../dev/simulation/sampleGpx';
import type { MemoryFile } from '../../../../dev/standins/memoryFiles';
import { pressControl, renderApp, runInApp } from '../../../../test/helpers/renderApp';
import { startTestServices } from '../../../../test/helpers/startTestServices';
import { insertTripWithPoints } from '../../../../test/helpers/tripFixtures';
import { createBackup, decodeText, listTrips } from '../../../services/export/__tests__/exportHelpers';

const GPX_FILE = createTextFile('ride.gpx', createGpxDocument(createGpxTrack({ pointCount: 101 })));

async function createSampleBackup() {
  const phone = await startTestServices();
  await insertTripWithPoints(phone.services, 61, undefined, { title: 'Coast road' });
  return createBackup(phone);
}

/** Every step of an operation waits until the test resumes it. */
function createSteppedDependencies() {
  const dependencies = createNodeDependencies();
  const pendingSteps: (() => void)[] = [];
  dependencies.export.yieldToEventLoop = () => new Promise((resolve) => pendingSteps.push(resolve));
  return { dependencies, resumeStep: () => runInApp(() => pendingSteps.shift()!()) };
}

async function renderWithTrip(dependencies = createNodeDependencies()) {
  return renderApp({ dependencies, prepare: (services) => insertTripWithPoints(services, 1000) });
}

describe('sharing', () => {
  test.each([
    [/^GPX/, '2027-01-04 Morning drive.gpx'],
    [/^CSV/, '2027-01-04 Morning drive.csv'],
  ])('the choice %s shares the trip as %s', async (choice, expectedName) => {
    const { dependencies } = await renderWithTrip();
    await pressControl('Trips', 'tab');
    await pressControl(/Morning drive/);
    await pressControl('Share trip');
    await pressControl(choice);
    expect(dependencies.export.sharedFiles).toMatchObject([{ name: expectedName }]);
  });

  test('the mileage report covers the period selected on the Odometer screen', async () => {
    const { dependencies } = await renderWithTrip();
    await pressControl('Odometer', 'tab');
    await pressControl(/Month/, 'radio');
    await pressControl('Share mileage report');
    const [file] = dependencies.export.sharedFiles;
    expect(file.name).toBe('Waymeter mileage 2027-01-01 to 2027-01-31.csv');
    expect(decodeText(file)).toContain('Morning drive');
  });
});

describe('backup', () => {
  async function startBackup() {
    await pressControl('Settings', 'tab');
    await pressControl(/^Back up/);
    await pressControl('Make backup');
  }

  test('shares one file named after the date', async () => {
    const { dependencies } = await renderWithTrip();
    await startBackup();
    expect(dependencies.export.sharedFiles).toMatchObject([{ name: 'Waymeter backup 2027-01-04.waymeter' }]);
  });

  test('shows its progress', async () => {
    await renderWithTrip(createSteppedDependencies().dependencies);
    await startBackup();
    expect(screen.getByRole('progressbar')).toHaveAccessibilityValue({ now: 50 });
  });

  test('shares nothing after Cancel', async () => {
    const { dependencies, resumeStep } = createSteppedDependencies();
    await renderWithTrip(dependencies);
    await startBackup();
    await pressControl('Cancel');
    await resumeStep();
    expect(screen.getByText('Cancelled. Nothing was changed.')).toBeOnTheScreen();
    expect(dependencies.export.sharedFiles).toEqual([]);
  });

  test('says so when the file cannot be written', async () => {
    const dependencies = { ...createNodeDependencies(), reportError: jest.fn() };
    dependencies.export.files.createFile = () => {
      throw new Error('ENOSPC');
    };
    await renderWithTrip(dependencies);
    await startBackup();
    expect(screen.getByRole('heading', { name: 'Couldn’t make the backup' })).toBeOnTheScreen();
    expect(dependencies.reportError).toHaveBeenCalledWith(new Error('ENOSPC'));
  });
});

describe('restore', () => {
  async function chooseBackup(app: Awaited<ReturnType<typeof renderApp>>, file?: MemoryFile) {
    app.dependencies.export.filesToPick.push(file ?? (await createSampleBackup()));
    await pressControl('Settings', 'tab');
    await pressControl(/^Restore a backup/);
  }

  test('shows what the file holds before it changes anything', async () => {
    const app = await renderApp();
    await chooseBackup(app);
    expect(screen.getByLabelText('Vehicles: Golf')).toBeOnTheScreen();
    expect(screen.getByLabelText('Trips: 1')).toBeOnTheScreen();
    expect(await listTrips(app)).toEqual([]);
  });

  test('puts the trips in a log that was already on screen', async () => {
    const app = await renderApp();
    await pressControl('Trips', 'tab');
    await chooseBackup(app);
    await pressControl('Restore');
    await pressControl('Done');
    await pressControl('Trips', 'tab');
    expect(screen.getByRole('button', { name: /Coast road/ })).toBeOnTheScreen();
  });

  test('names the cause for a foreign file', async () => {
    await chooseBackup(await renderApp(), GPX_FILE);
    expect(screen.getByText(/not a Waymeter backup/)).toBeOnTheScreen();
  });

  describe('during a trip', () => {
    async function chooseBackupWhileDriving() {
      const backup = await createSampleBackup();
      const app = await renderApp();
      await pressControl('Start trip');
      await app.driveAtSpeed(60, 20);
      await chooseBackup(app, backup);
      return app;
    }

    test('saves the trip first when the user agrees to stop it', async () => {
      const app = await chooseBackupWhileDriving();
      await pressControl('Stop trip');
      await pressControl('Restore');
      expect(await listTrips(app)).toHaveLength(2);
    });

    test('ends when the user keeps recording', async () => {
      const { services } = await chooseBackupWhileDriving();
      await pressControl('Keep recording');
      expect(screen.queryByRole('button', { name: 'Restore' })).toBeNull();
      expect(services.liveStore.getState().trip).not.toBeNull();
    });
  });

  test('ends onboarding and shows its result', async () => {
    const backup = await createSampleBackup();
    const { dependencies } = await renderApp({ isOnboarded: false });
    dependencies.export.filesToPick.push(backup);
    await pressControl('Allow location');
    await pressControl('Continue');
    await pressControl('Restore a backup');
    await pressControl('Restore');
    expect(screen.getByText('1 trip added. 1 vehicle added. Settings restored.')).toBeOnTheScreen();
    await pressControl('Done');
    expect(screen.getByRole('button', { name: 'Start trip' })).toBeOnTheScreen();
  });
});

describe('GPX import', () => {
  async function openImportDialog(files: MemoryFile[]) {
    const app = await renderApp({
      prepare: (services) => services.vehicles.addVehicle({ ...DEFAULT_VEHICLE, name: 'Van' }),
    });
    app.dependencies.export.filesToPick.push(...files);
    await pressControl('Settings', 'tab');
    await pressControl(/^Import GPX files/);
    return app;
  }

  test('adds the trips to the chosen vehicle', async () => {
    const app = await openImportDialog([GPX_FILE]);
    await pressControl('Van', 'radio');
    await pressControl('Choose files');
    expect(screen.getByLabelText('Trips added: 1')).toBeOnTheScreen();
    expect(await listTrips(app)).toMatchObject([{ vehicleId: app.services.liveStore.getState().vehicles[1].id }]);
  });

  test('names each refused file and its cause', async () => {
    await openImportDialog([createTextFile('plan.gpx', createGpxDocument('<rte/>'))]);
    await pressControl('Choose files');
    expect(screen.getByText('plan.gpx')).toBeOnTheScreen();
    expect(screen.getByText('The file has a planned route, but no recorded track.')).toBeOnTheScreen();
  });

  test('shows no result when the picker is cancelled', async () => {
    await openImportDialog([]);
    await pressControl('Choose files');
    expect(screen.queryByRole('button', { name: 'Done' })).toBeNull();
  });
});
