import type { Vehicle, VehicleType } from '../../database/entities';
import { deleteVehicleTrips } from '../../database/tripRepository';
import { deleteVehicle, listVehicles, saveVehicle } from '../../database/vehicleRepository';
import type { Service, ServiceContext } from '../serviceContext';

export interface VehicleInput extends Pick<
  Vehicle,
  'name' | 'type' | 'showsEnginePanel' | 'fuelType' | 'engineDisplacementL'
> {
  /** A newly entered reading. Null keeps the previous one. */
  odometerReadingM: number | null;
}

export interface VehicleService extends Service {
  addVehicle: (input: VehicleInput) => Promise<string>;
  updateVehicle: (vehicle: Vehicle, input: VehicleInput) => Promise<void>;
  /** Rejects for the last vehicle and for the vehicle of the open trip. */
  deleteVehicle: (vehicleId: string, tripAction: 'delete' | 'keep') => Promise<void>;
  /** Throws while a trip is open. */
  activateVehicle: (vehicleId: string) => void;
}

export function showsEnginePanelByDefault(type: VehicleType): boolean {
  return type !== 'boat' && type !== 'bicycle';
}

/** Keeps `vehicles` and `activeVehicle` of the live store equal to the database and the settings. */
export function createVehicleService(context: ServiceContext): VehicleService {
  const { clock, createId, database, dataChanges, liveStore, reportError, settingsStore } = context;

  function publishVehicles(vehicles: Vehicle[]): void {
    const { activeVehicleId } = settingsStore.getState();
    const activeVehicle = vehicles.find((vehicle) => vehicle.id === activeVehicleId) ?? vehicles[0] ?? null;
    if (activeVehicle && activeVehicle.id !== activeVehicleId) {
      settingsStore.saveSettings({ activeVehicleId: activeVehicle.id }).catch(reportError);
    }
    liveStore.setState({ vehicles, activeVehicle });
  }

  async function loadVehicles(): Promise<void> {
    publishVehicles(await listVehicles(database));
  }

  async function announceChange(): Promise<void> {
    await loadVehicles();
    dataChanges.emit('vehicles');
  }

  async function writeVehicle(
    previous: Pick<Vehicle, 'id' | 'createdAtMs' | 'odometerReadingM' | 'odometerReadAtMs'>,
    input: VehicleInput,
  ): Promise<void> {
    const vehicle = {
      ...previous,
      ...input,
      odometerReadingM: input.odometerReadingM ?? previous.odometerReadingM,
      odometerReadAtMs: input.odometerReadingM === null ? previous.odometerReadAtMs : clock.getTimeMs(),
    };
    await database.write((transaction) => saveVehicle(transaction, vehicle));
    await announceChange();
  }

  const unsubscribe = dataChanges.subscribe((change) => {
    if (change === 'vehicles') loadVehicles().catch(reportError);
  });

  return {
    start: loadVehicles,
    dispose: unsubscribe,
    async addVehicle(input) {
      const id = createId();
      await writeVehicle({ id, createdAtMs: clock.getTimeMs(), odometerReadingM: null, odometerReadAtMs: null }, input);
      return id;
    },
    updateVehicle: writeVehicle,
    async deleteVehicle(vehicleId, tripAction) {
      const { trip, vehicles } = liveStore.getState();
      if (vehicles.length <= 1) throw new Error(`Cannot delete vehicleId=${vehicleId}: it is the last vehicle.`);
      if (trip?.vehicleId === vehicleId) throw new Error(`Cannot delete vehicleId=${vehicleId}: it has an open trip.`);
      await database.write(async (transaction) => {
        if (tripAction === 'delete') await deleteVehicleTrips(transaction, vehicleId);
        await deleteVehicle(transaction, vehicleId);
      });
      await announceChange();
      dataChanges.emit('trips');
    },
    activateVehicle(vehicleId) {
      const { trip, vehicles } = liveStore.getState();
      if (trip) throw new Error(`Cannot activate vehicleId=${vehicleId}: tripId=${trip.id} is open.`);
      settingsStore.saveSettings({ activeVehicleId: vehicleId }).catch(reportError);
      publishVehicles(vehicles);
    },
  };
}
