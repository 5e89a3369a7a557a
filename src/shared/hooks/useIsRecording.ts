import { useStore } from 'zustand';
import { useServices } from './useServices';

export function useIsRecording(): boolean {
  return useStore(
    useServices().recordingStore,
    state => state.activeDrive !== null,
  );
}
