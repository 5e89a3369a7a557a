// Defines crypto.getRandomValues, which uuid requires.
import 'react-native-get-random-values';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { getAdapter } from 'axios';
import { AppRegistry } from 'react-native';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { App } from './App';
import { name as appName } from './app.json';
import { createAppServices } from './src/app/createAppServices';
import { runBackgroundTask } from './src/app/runBackgroundTask';
import { createAppleSignIn } from './src/platform/appleSignIn';
import { createCameraRollPhotoLibrary } from './src/platform/cameraRollPhotoLibrary';
import { readAppConfiguration } from './src/platform/configuration';
import { readDeviceLocale } from './src/platform/deviceLocale';
import { createDocumentFilePicker } from './src/platform/documentFilePicker';
import { createForegroundLocation } from './src/platform/geolocationForegroundLocation';
import { createKeychainTokenStore } from './src/platform/keychainTokenStore';
import { LinearGradientView } from './src/platform/LinearGradientView';
import { LazyMapboxMapView } from './src/platform/mapbox/LazyMapboxMapView';
import { NativeAppleSignInButton } from './src/platform/NativeAppleSignInButton';
import { createNativeAppLinks } from './src/platform/nativeAppLinks';
import { createNativeDriveSensor } from './src/platform/nativeDriveSensor';
import { createNativeFileSystem } from './src/platform/nativeFileSystem';
import { nativeHaptics } from './src/platform/nativeHaptics';
import { createNativePermissions } from './src/platform/nativePermissions';
import { createNativeShareSheet } from './src/platform/nativeShareSheet';
import { createNetInfoNetworkStatus } from './src/platform/netInfoNetworkStatus';
import { createNotifeeNotifications } from './src/platform/notifeeNotifications';
import { createOpSqliteExecutor } from './src/platform/opSqliteExecutor';
import {
  createAnimationSupport,
  nativeAppLifecycle,
  nativeBackButton,
  nativeWebBrowser,
} from './src/platform/reactNativeCore';
import { systemClock } from './src/platform/systemClock';
import { createViewShotImageCapture } from './src/platform/viewShotImageCapture';
import { logRejection } from './src/shared/utils/logError';

const services = createAppServices({
  animationSupport: createAnimationSupport(),
  appleSignIn: createAppleSignIn(),
  appLifecycle: nativeAppLifecycle,
  appLinks: createNativeAppLinks(),
  backButton: nativeBackButton,
  clock: systemClock,
  configuration: readAppConfiguration(),
  deviceLocale: readDeviceLocale(),
  driveSensor: createNativeDriveSensor(),
  filePicker: createDocumentFilePicker(),
  fileSystem: createNativeFileSystem(),
  foregroundLocation: createForegroundLocation(),
  haptics: nativeHaptics,
  httpAdapter: getAdapter('xhr'),
  imageCapture: createViewShotImageCapture(),
  keyValueStore: AsyncStorage,
  networkStatus: createNetInfoNetworkStatus(),
  notifications: createNotifeeNotifications(),
  permissions: createNativePermissions(AsyncStorage),
  photoLibrary: createCameraRollPhotoLibrary(),
  shareSheet: createNativeShareSheet(),
  sqlExecutor: createOpSqliteExecutor(),
  tokenStore: createKeychainTokenStore(),
  webBrowser: nativeWebBrowser,
  AppleSignInButton: NativeAppleSignInButton,
  GradientView: LinearGradientView,
  MapView: LazyMapboxMapView,
  SafeAreaProvider,
});

// A background launch renders no screen, so the services start here.
logRejection('Starting the app services', services.start());

function Root() {
  return <App services={services} />;
}

AppRegistry.registerComponent(appName, () => Root);
AppRegistry.registerHeadlessTask(
  'DriveRecorder',
  () => () => runBackgroundTask(services),
);
