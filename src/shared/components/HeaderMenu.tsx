import { useEffect, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Animated, Pressable, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { SCREEN_HEADER_HEIGHT } from './ScreenHeader';
import {
  applyOpacity,
  colors,
  radii,
  sizes,
  spacing,
} from '../constants/theme';
import { useServices } from '../hooks/useServices';
import { useSpringValue } from '../hooks/useSpringValue';
import { ignoreSecondTap } from '../utils/doubleTap';

interface HeaderMenuProps {
  onClose(): void;
  children: ReactNode;
}

/**
 * A menu below the header's action. It is not a `Modal`, because iOS cannot present a sheet while
 * a modal is closing. Android has no modal views, so the caller sets `aria-hidden` on its content.
 */
export function HeaderMenu({ onClose, children }: HeaderMenuProps) {
  const { t } = useTranslation();
  const { backButton } = useServices();
  const top = useSafeAreaInsets().top + SCREEN_HEADER_HEIGHT;
  const opacity = useSpringValue(1, 0);
  const scale = useSpringValue(1, 0.9);

  useEffect(() => backButton.intercept(onClose), [backButton, onClose]);

  return (
    <View
      accessibilityViewIsModal
      onAccessibilityEscape={onClose}
      style={styles.overlay}
    >
      <Pressable
        role="button"
        aria-label={t('close')}
        onPress={ignoreSecondTap(onClose)}
        style={styles.backdrop}
      />
      <Animated.View
        style={[styles.menu, { top, opacity, transform: [{ scale }] }]}
      >
        {children}
      </Animated.View>
    </View>
  );
}

const styles = StyleSheet.create({
  overlay: { ...StyleSheet.absoluteFill, zIndex: 2 },
  backdrop: {
    ...StyleSheet.absoluteFill,
    backgroundColor: applyOpacity(colors.background, 0.4),
  },
  menu: {
    position: 'absolute',
    right: sizes.screenMargin,
    width: 250,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.xs,
    transformOrigin: 'right top',
    backgroundColor: colors.surfaceRaised,
    borderRadius: radii.card,
    borderWidth: 1,
    borderColor: colors.border,
    boxShadow: `0 8px 24px ${applyOpacity(colors.background, 0.7)}`,
  },
});
