import type { CoreServices } from '../../../shared/types/services';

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
