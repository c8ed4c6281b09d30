import { fireEvent, screen } from '@testing-library/react-native';

import { DEFAULT_VEHICLE } from '../../../../dev/node/defaultVehicle';
import { pressControl, renderApp, runInApp } from '../../../../test/helpers/renderApp';
import { insertFinishedTrip } from '../../../../test/helpers/tripFixtures';
import { getTrip } from '../../../database/tripRepository';

const typeText = (label: string, text: string) =>
  runInApp(() => fireEvent.changeText(screen.getByLabelText(label), text));

async function openForm(rowName: string | RegExp, options?: Parameters<typeof renderApp>[0]) {
  const app = await renderApp(options);
  await pressControl('Settings', 'tab');
  await pressControl(rowName);
  return { ...app, getVehicles: () => app.services.liveStore.getState().vehicles };
}

describe('adding a vehicle', () => {
  it('saves every field and lists the vehicle', async () => {
    const { getVehicles } = await openForm('Add vehicle');
    await typeText('Name', 'Sprinter');
    await pressControl('Truck', 'radio');
    await typeText('Odometer reading (optional)', '120 500');
    await pressControl('Diesel', 'radio');
    await typeText('Engine size (optional)', '2,1');
    await pressControl('Save');

    expect(screen.getByRole('button', { name: 'Sprinter, Truck' })).toBeOnTheScreen();
    expect(getVehicles()[1]).toMatchObject({
      fuelType: 'diesel',
      engineDisplacementL: 2.1,
      odometerReadingM: 120_500_000,
      showsEnginePanel: true,
    });
  });

  it('asks for a missing name and saves nothing', async () => {
    const { getVehicles } = await openForm('Add vehicle');
    await pressControl('Save');

    expect(screen.getByText('Enter a name for this vehicle.')).toBeOnTheScreen();
    expect(getVehicles()).toHaveLength(1);
  });

  it('turns the engine panel off for a boat', async () => {
    await openForm('Add vehicle');
    await pressControl('Boat', 'radio');

    expect(screen.getByRole('switch', { name: /^Show engine panel/ })).not.toBeChecked();
  });

  it('keeps an engine panel choice when the type changes', async () => {
    await openForm('Add vehicle');
    await pressControl(/^Show engine panel/, 'switch');
    await pressControl('Truck', 'radio');

    expect(screen.getByRole('switch', { name: /^Show engine panel/ })).not.toBeChecked();
  });

  it('asks before typed text is lost', async () => {
    await openForm('Add vehicle');
    await typeText('Name', 'Sprinter');
    await pressControl('Back');
    await pressControl('Keep editing');

    expect(screen.getByLabelText('Name')).toHaveDisplayValue('Sprinter');
  });
});

describe('editing a vehicle', () => {
  it('keeps the odometer when the reading is left blank', async () => {
    await openForm(/^Van/, {
      prepare: ({ vehicles }) => vehicles.addVehicle({ ...DEFAULT_VEHICLE, name: 'Van', odometerReadingM: 5_000_000 }),
    });
    await typeText('Name', 'Camper');
    await pressControl('Save');
    await pressControl(/^Camper/);

    expect(screen.getByText(/^Now 5,000\.0 km/)).toBeOnTheScreen();
  });

  it('shows a corrected reading on the dashboard', async () => {
    await openForm(/^Golf/);
    await typeText('Odometer reading (optional)', '48213.6');
    await pressControl('Save');
    await pressControl('Dashboard', 'tab');

    expect(screen.getByLabelText('Odometer: 48,213.6 km')).toBeOnTheScreen();
  });
});

describe('deleting a vehicle', () => {
  async function openGolfWithTrip() {
    const app = await openForm(/^Golf/, {
      async prepare(services) {
        await insertFinishedTrip(services, { id: 'golf-trip' });
        await services.vehicles.addVehicle({ ...DEFAULT_VEHICLE, name: 'Van' });
      },
    });
    return { ...app, getGolfTrip: () => getTrip(app.services.database, 'golf-trip') };
  }

  it('can keep its trips unassigned, and activates another vehicle', async () => {
    const { getGolfTrip } = await openGolfWithTrip();
    await pressControl('Delete vehicle');
    await pressControl('Delete, keep its trips');

    expect(await getGolfTrip()).toMatchObject({ vehicleId: null });
    expect(screen.getByRole('button', { name: 'Van, Car · Active' })).toBeOnTheScreen();
  });

  it('can delete its trips', async () => {
    const { getGolfTrip } = await openGolfWithTrip();
    await pressControl('Delete vehicle');
    await pressControl('Delete with its trips');

    expect(await getGolfTrip()).toBeNull();
  });

  it('changes nothing when cancelled', async () => {
    const { getVehicles } = await openGolfWithTrip();
    await pressControl('Delete vehicle');
    await pressControl('Cancel');

    expect(getVehicles()).toHaveLength(2);
  });

  it('asks to stop an open trip first', async () => {
    const { getVehicles, services } = await openGolfWithTrip();
    await runInApp(services.recording.startTrip);
    await pressControl('Delete vehicle');
    expect(screen.getByText('A vehicle can’t be deleted during a trip.')).toBeOnTheScreen();

    await pressControl('Keep recording');
    expect(screen.queryByText('Delete Golf?')).toBeNull();
    expect(getVehicles()).toHaveLength(2);
  });

  it('is not possible for the last vehicle', async () => {
    await openForm(/^Golf/);

    expect(screen.getByRole('button', { name: 'Delete vehicle' })).toBeDisabled();
    expect(screen.getByText(/^This is your only vehicle/)).toBeOnTheScreen();
  });
});
