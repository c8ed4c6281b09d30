import { deleteTrip, updateTripDetails, type TripDetails } from '../../database/tripRepository';
import type { ServiceContext } from '../serviceContext';

type ChangeContext = Pick<ServiceContext, 'database' | 'dataChanges'>;

export async function saveTripDetails(context: ChangeContext, tripId: string, details: TripDetails): Promise<void> {
  await context.database.write((transaction) => updateTripDetails(transaction, tripId, details));
  context.dataChanges.emit('trips');
}

export async function deleteFinishedTrip(context: ChangeContext, tripId: string): Promise<void> {
  await context.database.write((transaction) => deleteTrip(transaction, tripId));
  context.dataChanges.emit('trips');
}
