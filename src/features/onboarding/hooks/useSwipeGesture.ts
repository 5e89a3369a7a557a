import { usePanGesture } from 'react-native-gesture-handler';
import type { StepDirection } from './useOnboardingSteps';

const ACTIVATION_OFFSET = 16;
const MIN_SWIPE_DISTANCE = 40;

/** Recognizes a horizontal swipe. A vertical drag is left to the scroll view. */
export function useSwipeGesture(onSwipe: (direction: StepDirection) => void) {
  return usePanGesture({
    testID: 'onboarding-swipe',
    activeOffsetX: [-ACTIVATION_OFFSET, ACTIVATION_OFFSET],
    failOffsetY: [-ACTIVATION_OFFSET, ACTIVATION_OFFSET],
    onDeactivate({ translationX, canceled }) {
      if (!canceled && Math.abs(translationX) >= MIN_SWIPE_DISTANCE) {
        onSwipe(translationX < 0 ? 'forward' : 'backward');
      }
    },
  });
}
