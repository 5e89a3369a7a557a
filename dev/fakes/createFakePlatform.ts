import { AxiosError, type AxiosAdapter } from 'axios';
import type {
  AnimationSupport,
  AppConfiguration,
  Clock,
  DeviceLocale,
} from '../../src/shared/types/device';
import type { PlatformServices } from '../../src/shared/types/platformServices';
import type { SqlExecutor } from '../../src/shared/types/storage';
import {
  FakeAppleSignIn,
  FakeAppLinks,
  InMemoryTokenStore,
} from './accountFakes';
import {
  FakeAppLifecycle,
  FakeBackButton,
  FakeForegroundLocation,
  FakeHaptics,
  FakeNetworkStatus,
  FakeWebBrowser,
} from './deviceFakes';
import { FakeDriveSensor } from './FakeDriveSensor';
import { FakeNotifications } from './FakeNotifications';
import { FakePermissions } from './FakePermissions';
import { FakeFilePicker, InMemoryFileSystem } from './fileFakes';
import { InMemoryKeyValueStore } from './InMemoryKeyValueStore';
import {
  FakeImageCapture,
  FakePhotoLibrary,
  FakeShareSheet,
} from './sharingFakes';

interface FakePlatformOptions<PlatformClock, Executor> {
  clock: PlatformClock;
  sqlExecutor: Executor;
  /** Receives the requests that are made while `networkStatus` is online. */
  httpAdapter: AxiosAdapter;
}

/** Returns the fakes of a fresh install. The caller adds the views, which depend on its renderer. */
export function createFakePlatform<
  PlatformClock extends Clock,
  Executor extends SqlExecutor,
>({
  clock,
  sqlExecutor,
  httpAdapter,
}: FakePlatformOptions<PlatformClock, Executor>) {
  const fileSystem = new InMemoryFileSystem();
  const networkStatus = new FakeNetworkStatus();
  const animationSupport: AnimationSupport = {
    hasNativeDriver: false,
    isMotionReduced: () => true,
  };
  const configuration: AppConfiguration = {
    apiBaseUrl: '/api',
    mapboxAccessToken: 'fake-access-token',
  };
  const deviceLocale: DeviceLocale = {
    languageTag: 'en',
    countryCode: 'IE',
    uses24HourClock: true,
  };

  return {
    animationSupport,
    appleSignIn: new FakeAppleSignIn(),
    appLifecycle: new FakeAppLifecycle(),
    appLinks: new FakeAppLinks(),
    backButton: new FakeBackButton(),
    clock,
    configuration,
    deviceLocale,
    driveSensor: new FakeDriveSensor(clock),
    filePicker: new FakeFilePicker(fileSystem),
    fileSystem,
    foregroundLocation: new FakeForegroundLocation(),
    haptics: new FakeHaptics(),
    httpAdapter: request =>
      networkStatus.isOnline()
        ? httpAdapter(request)
        : Promise.reject(
            new AxiosError('Network Error', AxiosError.ERR_NETWORK, request),
          ),
    imageCapture: new FakeImageCapture(fileSystem),
    keyValueStore: new InMemoryKeyValueStore(),
    networkStatus,
    notifications: new FakeNotifications(),
    permissions: new FakePermissions(),
    photoLibrary: new FakePhotoLibrary(fileSystem),
    shareSheet: new FakeShareSheet(fileSystem),
    sqlExecutor,
    tokenStore: new InMemoryTokenStore(),
    webBrowser: new FakeWebBrowser(),
  } satisfies Omit<
    PlatformServices,
    'AppleSignInButton' | 'GradientView' | 'MapView' | 'SafeAreaProvider'
  >;
}
