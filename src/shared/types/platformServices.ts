import type { AxiosAdapter } from 'axios';
import type { ComponentType, PropsWithChildren } from 'react';
import type {
  AppleSignIn,
  AppleSignInButtonProps,
  AppLinks,
  TokenStore,
} from './account';
import type {
  AnimationSupport,
  AppConfiguration,
  AppLifecycle,
  BackButton,
  Clock,
  DeviceLocale,
  ForegroundLocation,
  GradientViewProps,
  Haptics,
  NetworkStatus,
  WebBrowser,
} from './device';
import type { DriveSensor } from './driveSensor';
import type { FilePicker, FileSystem } from './files';
import type { MapViewProps } from './map';
import type { Notifications } from './notifications';
import type { Permissions } from './permissions';
import type { ImageCapture, PhotoLibrary, ShareSheet } from './sharing';
import type { KeyValueStore, SqlExecutor } from './storage';

/** Everything that touches the device. An entry point supplies it. */
export interface PlatformServices {
  animationSupport: AnimationSupport;
  appleSignIn: AppleSignIn;
  appLifecycle: AppLifecycle;
  appLinks: AppLinks;
  backButton: BackButton;
  clock: Clock;
  configuration: AppConfiguration;
  deviceLocale: DeviceLocale;
  driveSensor: DriveSensor;
  filePicker: FilePicker;
  fileSystem: FileSystem;
  foregroundLocation: ForegroundLocation;
  haptics: Haptics;
  httpAdapter: AxiosAdapter;
  imageCapture: ImageCapture;
  keyValueStore: KeyValueStore;
  networkStatus: NetworkStatus;
  notifications: Notifications;
  permissions: Permissions;
  photoLibrary: PhotoLibrary;
  shareSheet: ShareSheet;
  sqlExecutor: SqlExecutor;
  tokenStore: TokenStore;
  webBrowser: WebBrowser;
  /** Render it only if `appleSignIn.isSupported`. */
  AppleSignInButton: ComponentType<AppleSignInButtonProps>;
  GradientView: ComponentType<GradientViewProps>;
  MapView: ComponentType<MapViewProps>;
  SafeAreaProvider: ComponentType<PropsWithChildren>;
}
