import { listAdapters } from '../../../src/database/adapterRepository';
import { ALL_VEHICLES } from '../../../src/database/tripFilter';
import { loadTripLogPage } from '../../../src/services/history/tripLog';
import { loadTripSeries } from '../../../src/services/history/tripSeries';
import { startTestServices } from '../../../test/helpers/startTestServices';
import { ROUTES } from '../routes';
import { SAMPLE_TRIP_PLANS, type SampleTripPlan } from '../sampleTripPlans';
import { addSampleTrips } from '../sampleTrips';

const SHORT_PLAN: SampleTripPlan = {
  daysAgo: 1,
  startTime: '09:00',
  durationS: 60,
  route: ROUTES.town,
  vehicle: 'active',
  hasAdapter: true,
};

async function recordPlans(plans: SampleTripPlan[]) {
  const { services } = await startTestServices();
  await addSampleTrips(services, plans);
  const { trips } = await loadTripLogPage(services.database, { vehicle: ALL_VEHICLES }, null);
  return { services, trips };
}

test('every sample becomes a trip in the past', async () => {
  const { services, trips } = await recordPlans(SAMPLE_TRIP_PLANS);

  expect(trips.filter((trip) => trip.endedAtMs < services.clock.getTimeMs())).toHaveLength(SAMPLE_TRIP_PLANS.length);
});

test('a tunnel, a pause and a silent adapter each leave a gap', async () => {
  const { services, trips } = await recordPlans(SAMPLE_TRIP_PLANS.filter((plan) => plan.interruptions));

  const { lines } = await loadTripSeries(services.database, trips[0]);

  expect([lines.speedKmh.length, lines.rpm.length]).toEqual([3, 4]);
});

test('a sample with engine data pairs no adapter with the vehicle', async () => {
  const { services, trips } = await recordPlans([SHORT_PLAN]);

  expect(trips[0].hadObd).toBe(true);
  expect(await listAdapters(services.database)).toEqual([]);
});

test('is refused while a trip is open', async () => {
  const { services } = await startTestServices();
  await services.recording.startTrip();

  await expect(addSampleTrips(services, [SHORT_PLAN])).rejects.toThrow('while a trip is open');
});
