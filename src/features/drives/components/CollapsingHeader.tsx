import type { ReactNode } from 'react';
import { Animated, StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import {
  SCREEN_HEADER_HEIGHT,
  ScreenHeader,
} from '../../../shared/components/ScreenHeader';
import { Text } from '../../../shared/components/Text';
import { colors } from '../../../shared/constants/theme';

interface CollapsingHeaderProps {
  title: string | undefined;
  action: ReactNode;
  mapHeight: number;
  scrollOffset: Animated.Value;
}

const FADE_DISTANCE = 48;

/** Floats over the map. Its background and then its title fade in as the map scrolls away. */
export function CollapsingHeader({
  title,
  action,
  mapHeight,
  scrollOffset,
}: CollapsingHeaderProps) {
  const height = useSafeAreaInsets().top + SCREEN_HEADER_HEIGHT;
  const collapsedOffset = mapHeight - height;
  const createOpacityStyle = (startOffset: number) => ({
    opacity: scrollOffset.interpolate({
      inputRange: [startOffset, startOffset + FADE_DISTANCE],
      outputRange: [0, 1],
      extrapolate: 'clamp',
    }),
  });

  return (
    <>
      <Animated.View
        style={[
          styles.background,
          { height },
          createOpacityStyle(collapsedOffset - FADE_DISTANCE),
        ]}
      />
      <ScreenHeader
        isFloating
        action={action}
        content={
          <Animated.View
            aria-hidden
            style={[styles.title, createOpacityStyle(collapsedOffset)]}
          >
            <Text
              variant="heading"
              align="center"
              numberOfLines={1}
              maxFontSizeMultiplier={1.3}
            >
              {title}
            </Text>
          </Animated.View>
        }
      />
    </>
  );
}

const styles = StyleSheet.create({
  background: {
    position: 'absolute',
    top: 0,
    left: 0,
    right: 0,
    backgroundColor: colors.background,
    pointerEvents: 'none',
  },
  title: { pointerEvents: 'none' },
});
