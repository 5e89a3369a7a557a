import { useEffect } from 'react';
import { AccessibilityInfo, Animated, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useStore } from 'zustand';
import type { Toast } from '../../store/toastStore';
import {
  applyOpacity,
  colors,
  radii,
  sizes,
  spacing,
} from '../constants/theme';
import { useServices } from '../hooks/useServices';
import { useSpringValue } from '../hooks/useSpringValue';
import { Icon } from './Icon';
import { Text } from './Text';

const TOAST_DURATION_MS = 4500;

const TONE_ICONS = {
  success: { name: 'check-circle', color: 'success' },
  error: { name: 'alert-circle', color: 'error' },
  info: { name: 'information', color: 'accent' },
} as const;

/** Covers the screen's title, the one place that holds no control on most screens. */
function ToastView({ message, tone }: Toast) {
  const insets = useSafeAreaInsets();
  const opacity = useSpringValue(1, 0);
  const translateY = useSpringValue(0, -spacing.lg);

  return (
    <Animated.View
      accessible
      role="alert"
      aria-label={message}
      style={[
        styles.container,
        {
          top: insets.top + spacing.sm,
          opacity,
          transform: [{ translateY }],
        },
      ]}
    >
      <View style={styles.toast}>
        <Icon {...TONE_ICONS[tone]} size={20} />
        <Text variant="control" style={styles.message}>
          {message}
        </Text>
      </View>
    </Animated.View>
  );
}

export function ToastHost() {
  const { toastStore } = useServices();
  const toast = useStore(toastStore, state => state.toast);

  useEffect(() => {
    if (!toast) {
      return;
    }
    AccessibilityInfo.announceForAccessibility(toast.message);
    const timer = setTimeout(
      () => toastStore.setState({ toast: null }),
      TOAST_DURATION_MS,
    );
    return () => clearTimeout(timer);
  }, [toast, toastStore]);

  return toast && <ToastView key={toast.message} {...toast} />;
}

const styles = StyleSheet.create({
  container: {
    position: 'absolute',
    left: sizes.screenMargin,
    right: sizes.screenMargin,
    alignItems: 'center',
    pointerEvents: 'none',
  },
  toast: {
    maxWidth: '100%',
    minHeight: sizes.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.sm,
    backgroundColor: colors.surfaceRaised,
    borderRadius: radii.panel,
    borderWidth: 1,
    borderColor: colors.border,
    boxShadow: `0 8px 24px ${applyOpacity(colors.background, 0.7)}`,
  },
  message: { flexShrink: 1 },
});
