import { Linking, Platform } from 'react-native';
import * as permissionsLibrary from 'react-native-permissions';
import { InMemoryKeyValueStore } from '../../dev/fakes/InMemoryKeyValueStore';
import { createNativePermissions } from '../../src/platform/nativePermissions';

jest.mock('react-native-permissions', () =>
  require('react-native-permissions/mock'),
);

type Statuses = Record<string, permissionsLibrary.PermissionStatus>;

const library = jest.mocked(permissionsLibrary);
const { ANDROID, IOS } = permissionsLibrary.PERMISSIONS;
const COARSE = ANDROID.ACCESS_COARSE_LOCATION;
const FINE = ANDROID.ACCESS_FINE_LOCATION;

let keyValueStore: InMemoryKeyValueStore;
// What the library returns for each system permission. The default is `denied`.
let checkResults: Statuses;
let requestResults: Statuses;

beforeEach(() => {
  keyValueStore = new InMemoryKeyValueStore();
  checkResults = {};
  requestResults = {};
  jest.clearAllMocks();
  library.check.mockImplementation(
    async name => checkResults[name] ?? 'denied',
  );
  library.request.mockImplementation(
    async name => requestResults[name] ?? 'denied',
  );
  library.requestMultiple.mockImplementation(
    async () =>
      requestResults as Record<
        permissionsLibrary.Permission,
        permissionsLibrary.PermissionStatus
      >,
  );
  library.checkNotifications.mockResolvedValue({
    status: 'denied',
    settings: {},
  });
  library.requestNotifications.mockResolvedValue({
    status: 'granted',
    settings: {},
  });
});

afterEach(() => jest.restoreAllMocks());

describe('on Android', () => {
  function createPermissions(apiLevel = 36) {
    jest.replaceProperty(Platform, 'OS', 'android');
    jest.spyOn(Platform, 'Version', 'get').mockReturnValue(apiLevel);
    return createNativePermissions(keyValueStore);
  }

  it('reports operatingSystem android', () => {
    expect(createPermissions().operatingSystem).toBe('android');
  });

  it('requests coarse and fine location together', async () => {
    requestResults = { [COARSE]: 'granted', [FINE]: 'denied' };
    expect(
      await createPermissions().requestPermission('locationWhenInUse'),
    ).toBe('granted');
    expect(library.requestMultiple).toHaveBeenCalledWith([COARSE, FINE]);
  });

  it('reports approximate location as a denied preciseLocation', async () => {
    checkResults = { [COARSE]: 'granted' };
    expect(await createPermissions().checkPermission('preciseLocation')).toBe(
      'denied',
    );
  });

  it('upgrades approximate location with one prompt', async () => {
    checkResults = { [COARSE]: 'granted' };
    requestResults = { [COARSE]: 'granted', [FINE]: 'granted' };
    expect(await createPermissions().requestPermission('preciseLocation')).toBe(
      'granted',
    );
    expect(library.requestMultiple).toHaveBeenCalledTimes(1);
  });

  it.each([
    ['locationAlways', 29, ANDROID.ACCESS_BACKGROUND_LOCATION],
    ['motion', 29, ANDROID.ACTIVITY_RECOGNITION],
    ['photoLibraryAdd', 28, ANDROID.WRITE_EXTERNAL_STORAGE],
  ] as const)(
    'requests %s at API level %d as %s',
    async (name, apiLevel, expected) => {
      checkResults = { [COARSE]: 'granted' };
      expect(await createPermissions(apiLevel).requestPermission(name)).toBe(
        'denied',
      );
      expect(library.request.mock.calls).toEqual([[expected]]);
    },
  );

  it.each([
    ['locationAlways', 28],
    ['motion', 28],
    ['photoLibraryAdd', 29],
  ] as const)(
    'grants %s at API level %d without a prompt',
    async (name, apiLevel) => {
      checkResults = { [COARSE]: 'granted' };
      expect(await createPermissions(apiLevel).requestPermission(name)).toBe(
        'granted',
      );
      expect(library.request).not.toHaveBeenCalled();
    },
  );

  it.each([
    [32, 'blocked'],
    [33, 'denied'],
  ])(
    'reports disabled notifications at API level %d as %s',
    async (apiLevel, expected) => {
      expect(
        await createPermissions(apiLevel).checkPermission('notifications'),
      ).toBe(expected);
    },
  );

  it('requests notifications', async () => {
    expect(await createPermissions().requestPermission('notifications')).toBe(
      'granted',
    );
  });

  it.each([
    ['locationServices', 'android.settings.LOCATION_SOURCE_SETTINGS'],
    ['battery', 'android.settings.BATTERY_SAVER_SETTINGS'],
    [
      'batteryOptimization',
      'android.settings.IGNORE_BATTERY_OPTIMIZATION_SETTINGS',
    ],
  ] as const)('opens the %s page with %s', async (page, action) => {
    await createPermissions().openSystemSettings(page);
    expect(Linking.sendIntent).toHaveBeenCalledWith(action);
  });

  it('opens the app page', async () => {
    await createPermissions().openSystemSettings('app');
    expect(library.openSettings).toHaveBeenCalledWith('application');
  });
});

describe('on iOS', () => {
  const permissions = createNativePermissions(new InMemoryKeyValueStore());

  it('requests When In Use before Always', async () => {
    requestResults = {
      [IOS.LOCATION_WHEN_IN_USE]: 'granted',
      [IOS.LOCATION_ALWAYS]: 'blocked',
    };
    expect(await permissions.requestPermission('locationAlways')).toBe(
      'blocked',
    );
    expect(library.request.mock.calls).toEqual([
      [IOS.LOCATION_WHEN_IN_USE],
      [IOS.LOCATION_ALWAYS],
    ]);
  });

  it('does not request Always when When In Use is refused', async () => {
    requestResults = { [IOS.LOCATION_WHEN_IN_USE]: 'blocked' };
    expect(await permissions.requestPermission('locationAlways')).toBe(
      'blocked',
    );
    expect(library.request).not.toHaveBeenCalledWith(IOS.LOCATION_ALWAYS);
  });

  it('does not check the accuracy without the location permission', async () => {
    expect(await permissions.checkPermission('preciseLocation')).toBe('denied');
    expect(library.checkLocationAccuracy).not.toHaveBeenCalled();
  });

  it.each([
    ['full', 'granted'],
    ['reduced', 'blocked'],
  ] as const)('reports %s accuracy as %s', async (accuracy, expected) => {
    checkResults = { [IOS.LOCATION_WHEN_IN_USE]: 'granted' };
    library.checkLocationAccuracy.mockResolvedValue(accuracy);
    expect(await permissions.checkPermission('preciseLocation')).toBe(expected);
    expect(await permissions.requestPermission('preciseLocation')).toBe(
      expected,
    );
  });

  it('reports motion as unavailable without activity recognition', async () => {
    checkResults = { [IOS.MOTION]: 'unavailable' };
    expect(await permissions.checkPermission('motion')).toBe('unavailable');
  });

  it('reports limited photo access as granted', async () => {
    checkResults = { [IOS.PHOTO_LIBRARY_ADD_ONLY]: 'limited' };
    expect(await permissions.checkPermission('photoLibraryAdd')).toBe(
      'granted',
    );
  });

  it('requests notifications without sound', async () => {
    expect(await permissions.requestPermission('notifications')).toBe(
      'granted',
    );
    expect(library.requestNotifications).toHaveBeenCalledWith(['alert']);
  });

  it('opens the app page for locationServices', async () => {
    await permissions.openSystemSettings('locationServices');
    expect(library.openSettings).toHaveBeenCalledWith('application');
  });
});
