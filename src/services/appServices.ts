import type { QueryClient } from '@tanstack/react-query';
import type { Database } from '../database/createDatabase';
import type {
  ApiClient,
  Session,
  SyncQueue,
} from '../shared/types/accountServices';
import type { PlatformServices } from '../shared/types/platformServices';
import type { Recorder } from '../shared/types/recorder';
import type { InvitationStore } from '../store/invitationStore';
import type { OnboardingStore } from '../store/onboardingStore';
import type { PermissionStore } from '../store/permissionStore';
import type { RecordingStore } from '../store/recordingStore';
import type { SessionStore } from '../store/sessionStore';
import type { SettingsStore } from '../store/settingsStore';
import type { ToastStore } from '../store/toastStore';

/** The platform services and the state that all features share. */
export interface CoreServices extends PlatformServices {
  database: Database;
  queryClient: QueryClient;
  recordingStore: RecordingStore;
  settingsStore: SettingsStore;
  toastStore: ToastStore;
}

export interface AccountServices {
  apiClient: ApiClient;
  session: Session;
  sessionStore: SessionStore;
  syncQueue: SyncQueue;
}

export interface ServiceLifecycle {
  /** Loads stored state and subscribes to events. It may be called again after a rejection. */
  start(): Promise<void>;
  /** Removes subscriptions and timers, and waits for pending work. */
  dispose(): Promise<void>;
}

export interface PermissionServices {
  onboardingStore: OnboardingStore;
  permissionStore: PermissionStore;
  /**
   * Updates `permissionStore` from the system and reconfigures the sensor. It never rejects: a
   * failure sets `hasRefreshError`.
   */
  refreshPermissions(): Promise<void>;
}

export type AccountDependencies = Pick<
  CoreServices,
  | 'appLifecycle'
  | 'clock'
  | 'configuration'
  | 'database'
  | 'httpAdapter'
  | 'keyValueStore'
  | 'networkStatus'
  | 'queryClient'
  | 'settingsStore'
  | 'tokenStore'
>;

export interface AppServices
  extends CoreServices, AccountServices, PermissionServices, ServiceLifecycle {
  invitationStore: InvitationStore;
  recorder: Recorder;
  /** Archives a corrupt database, and starts the services on an empty one. */
  resetDatabase(): Promise<void>;
}
