import { useState, type ReactNode } from 'react';
import {
  Animated,
  Pressable,
  StyleSheet,
  type PressableProps,
  type StyleProp,
  type ViewStyle,
} from 'react-native';
import { useServices } from '../hooks/useServices';
import { useSpringValue } from '../hooks/useSpringValue';
import { ignoreSecondTap } from '../utils/doubleTap';

export interface TouchableProps extends Omit<
  PressableProps,
  'style' | 'children' | 'onPress'
> {
  onPress(): void;
  /** Accepts taps in quick succession, as a stepper does. */
  isRepeatable?: boolean;
  style?: StyleProp<ViewStyle>;
  children: ReactNode;
}

const AnimatedPressable = Animated.createAnimatedComponent(Pressable);

/** The base of every control: press feedback, one press per double tap, and haptics unless a drive is recording. */
export function Touchable({
  onPress,
  isRepeatable,
  style,
  ...pressableProps
}: TouchableProps) {
  const { haptics, recordingStore } = useServices();
  const [isPressed, setIsPressed] = useState(false);
  const scale = useSpringValue(isPressed ? 0.97 : 1);

  function handlePress() {
    if (!recordingStore.getState().activeDrive) {
      haptics.triggerButtonFeedback();
    }
    onPress();
  }

  return (
    <AnimatedPressable
      role="button"
      {...pressableProps}
      onPress={ignoreSecondTap(handlePress, isRepeatable)}
      onPressIn={() => setIsPressed(true)}
      onPressOut={() => setIsPressed(false)}
      style={[style, isPressed && styles.pressed, { transform: [{ scale }] }]}
    />
  );
}

const styles = StyleSheet.create({ pressed: { opacity: 0.8 } });
