import { createMemoryStorage } from '../../../dev/standins/memoryStorage';
import { createSettingsStore } from '../settingsStore';

const LOCALE = { languageTag: 'en-IE', regionCode: 'IE', temperatureUnit: null, uses24HourClock: null };

it('restores the saved settings', async () => {
  const storage = createMemoryStorage();
  createSettingsStore(storage, LOCALE).setState({ theme: 'neon', unit: 'kn' });
  const store = createSettingsStore(storage, LOCALE);

  await store.loadSettings();

  expect(store.getState()).toMatchObject({ theme: 'neon', unit: 'kn' });
});

it('rejects and writes nothing when the storage cannot be read', async () => {
  const storage = { ...createMemoryStorage(), getItem: () => Promise.reject(new Error('locked')), setItem: jest.fn() };

  await expect(createSettingsStore(storage, LOCALE).loadSettings()).rejects.toThrow('locked');
  expect(storage.setItem).not.toHaveBeenCalled();
});

it('uses the defaults when the saved text is damaged', async () => {
  const store = createSettingsStore({ ...createMemoryStorage(), getItem: async () => '{"state":' }, LOCALE);

  await store.loadSettings();

  expect(store.getState()).toMatchObject({ theme: 'dark', unit: 'kmh', minAccuracyM: 30 });
});
