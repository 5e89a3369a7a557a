import { useStore } from 'zustand';
import { useServices } from '../../../shared/hooks/useServices';
import type { Drive } from '../../../shared/types/drive';
import { getSyncStatus, type SyncStatus } from '../utils/getSyncStatus';

export function useSyncStatus(drive: Drive): SyncStatus {
  const { clock, sessionStore } = useServices();
  return useStore(sessionStore, session =>
    getSyncStatus(drive, session, clock.getTimeMs()),
  );
}
