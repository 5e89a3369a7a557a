import { useEffect, useRef, useState } from 'react';
import { Animated } from 'react-native';
import { useServices } from './useServices';

const SPRING_CONFIGURATION = { stiffness: 420, damping: 38, mass: 1 };

/** Returns a value that springs to `targetValue`. Use it for transforms and opacity only. */
export function useSpringValue(
  targetValue: number,
  initialValue = targetValue,
): Animated.Value {
  const { animationSupport } = useServices();
  const [value] = useState(() => new Animated.Value(initialValue));
  const previousTargetRef = useRef(initialValue);

  useEffect(() => {
    if (previousTargetRef.current === targetValue) {
      return;
    }
    previousTargetRef.current = targetValue;
    if (animationSupport.isMotionReduced()) {
      value.setValue(targetValue);
      return;
    }
    Animated.spring(value, {
      ...SPRING_CONFIGURATION,
      toValue: targetValue,
      useNativeDriver: animationSupport.hasNativeDriver,
    }).start();
  }, [animationSupport, targetValue, value]);

  return value;
}
