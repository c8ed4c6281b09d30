import { createI18n } from '../../../i18n/createI18n';
import { createNewTrip } from '../newTrip';

test.each([
  ['car', 5, 'Morning drive'],
  ['truck', 12, 'Afternoon drive'],
  ['motorcycle', 17, 'Evening ride'],
  ['bicycle', 22, 'Night ride'],
  ['boat', 11, 'Morning cruise'],
  ['other', 4, 'Night trip'],
] as const)('a trip by %s at %d:00 local time is titled "%s"', (type, localHour, title) => {
  const start = { startedAtMs: Date.UTC(2027, 0, 4, localHour - 2), utcOffsetMinutes: 120 };
  expect(createNewTrip({ id: 'trip', vehicle: { id: 'vehicle', type }, ...start }, createI18n().t).title).toBe(title);
});
