import { useIsFocused } from '@react-navigation/native';
import { useIsForeground } from './useIsForeground';
import { useIsRecording } from './useIsRecording';

/** Returns false in the background, under another screen and under the recording banner. */
export function useIsScreenVisible(): boolean {
  const isForeground = useIsForeground();
  const isFocused = useIsFocused();
  const isRecording = useIsRecording();
  return isForeground && isFocused && !isRecording;
}
