import { TurboModuleRegistry, type TurboModule } from 'react-native';

export interface Spec extends TurboModule {
  /** Returns the absolute path of a private directory that backups and device transfers exclude. */
  getNoBackupDirectory(): Promise<string>;
  /**
   * Returns, once, the URL that an iOS scene received before JavaScript was ready. After the
   * first call, URLs arrive as `Linking` events. Always returns null on Android.
   */
  consumeLaunchUrl(): Promise<string | null>;
}

export default TurboModuleRegistry.getEnforcing<Spec>('AppEnvironment');
