import { useEffect, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import {
  Animated,
  StyleSheet,
  View,
  type DimensionValue,
  type StyleProp,
  type ViewStyle,
} from 'react-native';
import { colors, radii } from '../constants/theme';
import { useServices } from '../hooks/useServices';

interface SkeletonProps {
  style?: StyleProp<ViewStyle>;
  children: ReactNode;
}

interface SkeletonBlockProps {
  width?: DimensionValue;
  height: number;
  borderRadius?: number;
}

const PULSE_DURATION_MS = 700;

/** Pulses the `SkeletonBlock`s inside it, and announces them as one loading element. */
export function Skeleton({ style, children }: SkeletonProps) {
  const { t } = useTranslation();
  const { animationSupport } = useServices();
  const [opacity] = useState(() => new Animated.Value(1));

  useEffect(() => {
    if (animationSupport.isMotionReduced()) {
      return;
    }
    const steps = [0.45, 1].map(toValue =>
      Animated.timing(opacity, {
        toValue,
        duration: PULSE_DURATION_MS,
        useNativeDriver: animationSupport.hasNativeDriver,
      }),
    );
    const pulse = Animated.loop(Animated.sequence(steps));
    pulse.start();
    return () => pulse.stop();
  }, [animationSupport, opacity]);

  return (
    <Animated.View
      accessible
      role="progressbar"
      aria-label={t('loading')}
      style={[style, { opacity }]}
    >
      {children}
    </Animated.View>
  );
}

export function SkeletonBlock({
  width,
  height,
  borderRadius = radii.input,
}: SkeletonBlockProps) {
  return <View style={[styles.block, { width, height, borderRadius }]} />;
}

const styles = StyleSheet.create({
  block: { backgroundColor: colors.surfaceRaised },
});
