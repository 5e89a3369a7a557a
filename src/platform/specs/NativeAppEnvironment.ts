import { TurboModuleRegistry, type TurboModule } from 'react-native';

export interface Spec extends TurboModule {
  /** Returns the absolute path of a private directory that backups and device transfers exclude. */
  getNoBackupDirectory(): Promise<string>;
  /**
   * Returns, once, the URL that an iOS scene received before JavaScript was ready. After the
   * first call, URLs arrive as `Linking` events. Always returns null on Android.
   */
  consumeLaunchUrl(): Promise<string | null>;
  /** Returns the offset of the phone's current time zone at `timestampMs`, positive to the east. */
  getUtcOffsetMinutes(timestampMs: number): number;
  /** Copies the file at `path` to the iOS photo library with add-only access. Rejects on Android. */
  addImageToPhotos(path: string): Promise<void>;
}

export default TurboModuleRegistry.getEnforcing<Spec>('AppEnvironment');
