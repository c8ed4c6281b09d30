import { startTestServices } from '../../../../test/helpers/startTestServices';
import { insertFinishedTrip } from '../../../../test/helpers/tripFixtures';
import { ALL_VEHICLES, type TripFilter } from '../../../database/tripFilter';
import { groupPagesByDay, loadTripLogPage, TRIP_LOG_PAGE_SIZE } from '../tripLog';

const ALL_TRIPS: TripFilter = { vehicle: ALL_VEHICLES };

async function startLog(tripCount = 0) {
  const { services } = await startTestServices();
  for (let tripIndex = 0; tripIndex < tripCount; tripIndex++) await insertFinishedTrip(services, { distanceM: 1000 });
  return {
    services,
    loadPage: (filter = ALL_TRIPS, cursor = null) => loadTripLogPage(services.database, filter, cursor),
  };
}

test('groups trips by day, newest first', async () => {
  const { services, loadPage } = await startLog();
  await insertFinishedTrip(services, { title: 'Monday early', startedAtMs: Date.UTC(2027, 0, 4, 7) });
  await insertFinishedTrip(services, { title: 'Tuesday', startedAtMs: Date.UTC(2027, 0, 5, 7) });
  await insertFinishedTrip(services, { title: 'Monday late', startedAtMs: Date.UTC(2027, 0, 4, 19) });

  const days = groupPagesByDay([await loadPage()]);

  expect(days.map((day) => day.trips.map((trip) => trip.title))).toEqual([
    ['Tuesday'],
    ['Monday late', 'Monday early'],
  ]);
});

test('pages list each trip once, even when start times are equal', async () => {
  const { loadPage } = await startLog(TRIP_LOG_PAGE_SIZE + 5);

  const firstPage = await loadPage();
  const secondPage = await loadPage(ALL_TRIPS, firstPage.nextCursor);

  expect([firstPage.trips.length, secondPage.trips.length]).toEqual([TRIP_LOG_PAGE_SIZE, 5]);
  expect(new Set([...firstPage.trips, ...secondPage.trips].map((trip) => trip.id)).size).toBe(TRIP_LOG_PAGE_SIZE + 5);
});

test('a log of exactly one page has no next page', async () => {
  const { loadPage } = await startLog(TRIP_LOG_PAGE_SIZE);

  expect((await loadPage()).nextCursor).toBeNull();
});

test("a day's totals include its trips on later pages", async () => {
  const { loadPage } = await startLog(TRIP_LOG_PAGE_SIZE + 5);

  expect(groupPagesByDay([await loadPage()])).toMatchObject([{ tripCount: 35, distanceM: 35_000 }]);
});

test('the purpose filter applies to the rows and to the day totals', async () => {
  const { services, loadPage } = await startLog(1);
  await insertFinishedTrip(services, { purpose: 'private' });
  await insertFinishedTrip(services, { purpose: 'business', title: 'Client', distanceM: 7000 });

  const days = groupPagesByDay([await loadPage({ ...ALL_TRIPS, purpose: 'business' })]);

  expect(days).toMatchObject([{ tripCount: 1, distanceM: 7000, trips: [{ title: 'Client' }] }]);
});

test('the log reads no trip points', async () => {
  const { services, loadPage } = await startLog(1);
  await services.database.write((transaction) => transaction.execute('DROP TABLE tripPoints'));

  expect((await loadPage()).trips).toHaveLength(1);
});
