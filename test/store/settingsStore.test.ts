import { InMemoryKeyValueStore } from '../../dev/fakes/InMemoryKeyValueStore';
import {
  createSettingsStore,
  SETTINGS_STORAGE_KEY,
} from '../../src/store/settingsStore';

async function loadSettings(storedJson: string) {
  const store = createSettingsStore(
    new InMemoryKeyValueStore(new Map([[SETTINGS_STORAGE_KEY, storedJson]])),
    'UY',
  );
  await store.loadState();
  return store.getState();
}

it.each([
  ['US', 'mi'],
  ['GB', 'mi'],
  ['UY', 'km'],
])('defaults units in %s to %s', (countryCode, expectedUnits) => {
  expect(
    createSettingsStore(new InMemoryKeyValueStore(), countryCode).getState()
      .units,
  ).toBe(expectedUnits);
});

it('loads the saved settings in a new store', async () => {
  const keyValueStore = new InMemoryKeyValueStore();
  await createSettingsStore(keyValueStore, 'UY').saveState({
    autoDetect: false,
    units: 'mi',
  });
  const store = createSettingsStore(keyValueStore, 'UY');

  await store.loadState();

  expect(store.getState()).toEqual({
    deviceOnly: false,
    hidePublic: false,
    hideParking: true,
    autoDetect: false,
    notifyAfterDrive: true,
    units: 'mi',
  });
});

it('keeps the valid fields beside a corrupt one', async () => {
  const settings = await loadSettings(
    '{"deviceOnly":false,"autoDetect":false,"units":7}',
  );

  expect(settings).toMatchObject({
    deviceOnly: false,
    autoDetect: false,
    units: 'km',
  });
});

it('enables deviceOnly when the stored JSON is truncated', async () => {
  jest.spyOn(console, 'error').mockImplementationOnce(() => {});

  expect(await loadSettings('{"deviceOnly":tr')).toMatchObject({
    deviceOnly: true,
    autoDetect: true,
  });
});

it.each(['{}', '{"hideParking":0}', '{"hideParking":null}'])(
  'enables hideParking when the stored JSON is %s',
  async storedJson => {
    expect((await loadSettings(storedJson)).hideParking).toBe(true);
  },
);

it('leaves the state unchanged when the write fails', async () => {
  const keyValueStore = new InMemoryKeyValueStore();
  keyValueStore.writeError = new Error('disk full');
  const store = createSettingsStore(keyValueStore, 'UY');

  await expect(store.saveState({ deviceOnly: true })).rejects.toThrow(
    'disk full',
  );

  expect(store.getState().deviceOnly).toBe(false);
});

it('applies both of two concurrent changes', async () => {
  const store = createSettingsStore(new InMemoryKeyValueStore(), 'UY');

  await Promise.all([
    store.saveState({ deviceOnly: true }),
    store.saveState({ units: 'mi' }),
  ]);

  expect(store.getState()).toMatchObject({ deviceOnly: true, units: 'mi' });
});
