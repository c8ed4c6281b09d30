import { createNodeDependencies } from '../../../../dev/node/createNodeDependencies';
import { DEFAULT_VEHICLE } from '../../../../dev/node/defaultVehicle';
import { PAIRED_ADAPTER } from '../../../../dev/standins/fakeBluetoothSource';
import { startTestServices } from '../../../../test/helpers/startTestServices';
import { getVehicleAdapter, saveAdapter } from '../../../database/adapterRepository';
import type { Services } from '../../createServices';

import { startLiveSession } from './startSession';

const CAR_AUDIO = { address: { transport: 'bluetooth', btAddress: '02:00:00:00:00:02' }, label: 'Car audio' } as const;

function getStoredAdapter({ database, liveStore }: Services) {
  return getVehicleAdapter(database, liveStore.getState().activeVehicle!.id);
}

describe('remembering', () => {
  test('an adapter that answers is stored for the active vehicle', async () => {
    const { services } = await startLiveSession({ pids: { '05': '7B', '0C': '1AF8' } });

    expect(await getStoredAdapter(services)).toMatchObject({
      ...PAIRED_ADAPTER.address,
      label: 'OBDII',
      supportedPids: ['05', '0C'],
      lastConnectedAtMs: expect.any(Number),
    });
    expect(services.liveStore.getState().activeVehicle?.hasAdapter).toBe(true);
  });

  test('an adapter is stored although the ignition is off', async () => {
    const { services } = await startLiveSession({
      script: (command) => (command === '0100' ? 'UNABLE TO CONNECT\r\r>' : undefined),
    });
    expect(await getStoredAdapter(services)).toMatchObject({ label: 'OBDII' });
  });

  test('a device that never answers does not replace the stored adapter', async () => {
    const { adapter, advanceTime, obd, services } = await startLiveSession();
    adapter.script = () => [];
    obd.connectAdapter(CAR_AUDIO);
    await advanceTime(30_000);

    expect(await getStoredAdapter(services)).toMatchObject({ label: 'OBDII' });
  });

  test('the stored adapter connects by itself at the next start', async () => {
    const dependencies = createNodeDependencies();
    const connection = await dependencies.openConnection();
    dependencies.openConnection = async () => ({ ...connection, close: async () => {} });
    const firstRun = await startTestServices(dependencies);
    firstRun.services.obd.connectAdapter(PAIRED_ADAPTER);
    await firstRun.advanceTime(2000);
    await firstRun.services.dispose();

    const { services, advanceTime } = await startTestServices(dependencies);
    await advanceTime(2000);

    expect(services.obd.store.getState().status).toBe('live');
  });

  test('forgetting deletes the adapter and closes its link', async () => {
    const { adapter, advanceTime, getState, obd, services } = await startLiveSession();
    await obd.forgetAdapter();
    await advanceTime(30_000);

    expect(getState()).toMatchObject({ status: 'disconnected', adapter: null });
    expect(services.liveStore.getState().activeVehicle?.hasAdapter).toBe(false);
    expect(adapter.links.map((link) => link.isOpen())).toEqual([false]);
  });

  test('an adapter that a restore adds is connected', async () => {
    const { advanceTime, getState, obd, services } = await startLiveSession();
    const storedAdapter = await getStoredAdapter(services);
    await obd.forgetAdapter();
    await services.database.write((transaction) => saveAdapter(transaction, storedAdapter!));
    services.dataChanges.emit('vehicles');
    await advanceTime(2000);

    expect(getState().status).toBe('live');
  });

  test('each vehicle has its own adapter', async () => {
    const { advanceTime, getState, services } = await startLiveSession();
    const firstVehicleId = services.liveStore.getState().activeVehicle!.id;

    services.vehicles.activateVehicle(await services.vehicles.addVehicle({ ...DEFAULT_VEHICLE, name: 'Van' }));
    expect(getState()).toMatchObject({ status: 'disconnected', adapter: null, readings: { rpm: null } });

    services.vehicles.activateVehicle(firstVehicleId);
    await advanceTime(2000);
    expect(getState()).toMatchObject({ status: 'live', adapter: { label: 'OBDII' } });
  });
});

describe('automatic connection', () => {
  test('stops after the user disconnects', async () => {
    const { adapter, advanceTime, dependencies, getState, obd } = await startLiveSession();
    obd.disconnectAdapter();
    dependencies.appVisibility.setVisible(false);
    dependencies.appVisibility.setVisible(true);
    await advanceTime(60_000);

    expect(getState()).toMatchObject({ status: 'disconnected', isAdapterRemembered: true });
    expect(adapter.links).toHaveLength(1);
  });

  test('is suspended while the app is hidden without a trip', async () => {
    const { adapter, advanceTime, dependencies } = await startLiveSession();
    dependencies.appVisibility.setVisible(false);
    await advanceTime(60_000);

    expect(adapter.links.map((link) => link.isOpen())).toEqual([false]);
  });

  test('resumes when the app is shown again', async () => {
    const { advanceTime, dependencies, getState } = await startLiveSession();
    dependencies.appVisibility.setVisible(false);
    dependencies.appVisibility.setVisible(true);
    await advanceTime(2000);

    expect(getState().status).toBe('live');
  });

  test('continues while the app is hidden during a trip', async () => {
    const { adapter, advanceTime, dependencies, getState, services } = await startLiveSession();
    await services.recording.startTrip();
    dependencies.appVisibility.setVisible(false);
    adapter.links[0]!.dropLink();
    await advanceTime(12_000);

    expect(getState().status).toBe('live');
  });

  test('keeps its link when the vehicle is edited', async () => {
    const { adapter, advanceTime, services } = await startLiveSession();
    await services.vehicles.updateVehicle(services.liveStore.getState().activeVehicle!, {
      ...DEFAULT_VEHICLE,
      name: 'Polo',
    });
    await advanceTime(1000);

    expect(adapter.links.map((link) => link.isOpen())).toEqual([true]);
  });
});
