import { useStore } from 'zustand';
import { useServices } from '../../../shared/hooks/useServices';
import { useSettings } from '../../../shared/hooks/useSettings';
import {
  getDetectionStatus,
  type DetectionStatus,
} from '../utils/getDetectionStatus';

export function useDetectionStatus(): DetectionStatus {
  const autoDetect = useSettings(settings => settings.autoDetect);
  return useStore(useServices().permissionStore, state =>
    getDetectionStatus(state, autoDetect),
  );
}
