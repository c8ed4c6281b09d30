import { getCalendars, getLocales } from 'expo-localization';
import { openDatabaseAsync } from 'expo-sqlite';
import { AppState } from 'react-native';

import { appVisibility } from '../appVisibility';
import { getDeviceLocale } from '../locale';
import { openSqliteConnection } from '../sqliteConnection';
import { timeSource } from '../timeSource';

jest.mock('expo-localization', () => ({ getLocales: jest.fn(), getCalendars: jest.fn() }));
jest.mock('expo-sqlite', () => ({ openDatabaseAsync: jest.fn() }));

afterEach(() => {
  jest.clearAllMocks();
  jest.useRealTimers();
});

it('takes the locale from the first language and calendar', () => {
  const primaryLocale = { languageTag: 'en-GB', regionCode: 'GB', temperatureUnit: 'celsius' };
  (getLocales as jest.Mock).mockReturnValue([primaryLocale, { languageTag: 'en-US' }]);
  (getCalendars as jest.Mock).mockReturnValue([{ uses24hourClock: true }]);
  expect(getDeviceLocale()).toEqual({ ...primaryLocale, uses24HourClock: true });
});

it.each([
  ['active', true],
  ['inactive', true],
  ['background', false],
  ['unknown', false],
] as const)('maps the app state %s to isVisible=%s', (state, expected) => {
  const listener = jest.fn();
  appVisibility.subscribe(listener);
  jest.mocked(AppState.addEventListener).mock.calls[0][1](state);
  expect(listener).toHaveBeenCalledWith(expected);
});

it('passes SQL parameters as bindings, and an empty list when there are none', async () => {
  const database = { getAllAsync: jest.fn().mockResolvedValue([{ id: 1 }]), runAsync: jest.fn() };
  (openDatabaseAsync as jest.Mock).mockResolvedValue(database);
  const connection = await openSqliteConnection();

  await connection.run('DELETE FROM trips WHERE id = ?', ['a']);
  expect(database.runAsync).toHaveBeenCalledWith('DELETE FROM trips WHERE id = ?', ['a']);
  expect(await connection.getAll('SELECT 1 AS id')).toEqual([{ id: 1 }]);
  expect(database.getAllAsync).toHaveBeenCalledWith('SELECT 1 AS id', []);
});

it('reports the UTC offset as positive to the east', () => {
  jest.spyOn(Date.prototype, 'getTimezoneOffset').mockReturnValueOnce(-330);
  expect(timeSource.getUtcOffsetMinutes(0)).toBe(330);
});

it('fires a timer unless it is cancelled', () => {
  jest.useFakeTimers();
  const firedTimers: string[] = [];
  timeSource.setTimer(() => firedTimers.push('kept'), 100);
  timeSource.setTimer(() => firedTimers.push('cancelled'), 100)();
  jest.advanceTimersByTime(100);
  expect(firedTimers).toEqual(['kept']);
});
