import type { ApiClient } from '../../shared/types/accountServices';
import type { SessionStore } from '../../store/sessionStore';
import type { AccountDependencies } from '../appServices';
import type { SessionStorage } from './SessionStorage';

export interface SessionContext extends AccountDependencies {
  apiClient: ApiClient;
  sessionStorage: SessionStorage;
  sessionStore: SessionStore;
}
