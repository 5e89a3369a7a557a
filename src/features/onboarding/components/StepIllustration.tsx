import { memo, type ComponentType } from 'react';
import { StyleSheet, View } from 'react-native';
import { useLayoutSize } from '../../../shared/hooks/useLayoutSize';
import { CANVAS_HEIGHT, CANVAS_WIDTH } from '../utils/canvas';
import type { OnboardingStep } from '../utils/onboardingSteps';
import { LocationIllustration } from './illustrations/LocationIllustration';
import { LockedPhoneIllustration } from './illustrations/LockedPhoneIllustration';
import { MotionIllustration } from './illustrations/MotionIllustration';
import { NotificationIllustration } from './illustrations/NotificationIllustration';
import { PrivacyIllustration } from './illustrations/PrivacyIllustration';
import { RouteIllustration } from './illustrations/RouteIllustration';
import { SafetyIllustration } from './illustrations/SafetyIllustration';
import { TerritoryIllustration } from './illustrations/TerritoryIllustration';

interface StepIllustrationProps {
  step: OnboardingStep;
}

const ILLUSTRATIONS: Record<OnboardingStep, ComponentType> = {
  automaticRecording: RouteIllustration,
  safety: SafetyIllustration,
  privacy: PrivacyIllustration,
  locationWhenInUse: LocationIllustration,
  locationAlways: LockedPhoneIllustration,
  motion: MotionIllustration,
  notifications: NotificationIllustration,
  account: TerritoryIllustration,
};

/** The central part of the canvas that has to fit. The rest is faint and may overflow. */
const SUBJECT_HEIGHT = 340;
const MIN_VISIBLE_SCALE = 0.25;

/** Scales the illustration of `step` to the space that the page leaves, or omits it. */
export const StepIllustration = memo(function StepIllustrationContent({
  step,
}: StepIllustrationProps) {
  const { size, onLayout } = useLayoutSize();
  const Illustration = ILLUSTRATIONS[step];
  const scale =
    size && Math.min(size.width / CANVAS_WIDTH, size.height / SUBJECT_HEIGHT);

  return (
    <View
      aria-hidden
      testID="step-illustration"
      onLayout={onLayout}
      style={styles.container}
    >
      {scale !== null && scale >= MIN_VISIBLE_SCALE && (
        <View style={[styles.canvas, { transform: [{ scale }] }]}>
          <Illustration />
        </View>
      )}
    </View>
  );
});

const styles = StyleSheet.create({
  // `useLayoutSize` ignores a height of 0.
  container: { flexGrow: 1, minHeight: 1, pointerEvents: 'none' },
  canvas: {
    position: 'absolute',
    top: '50%',
    left: '50%',
    width: CANVAS_WIDTH,
    height: CANVAS_HEIGHT,
    marginTop: -CANVAS_HEIGHT / 2,
    marginLeft: -CANVAS_WIDTH / 2,
  },
});
