import { trigger } from 'react-native-haptic-feedback';
import type { Haptics } from '../shared/types/device';

export const nativeHaptics: Haptics = {
  triggerButtonFeedback: () => trigger('impactLight'),
};
