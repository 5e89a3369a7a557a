import { useMemo, type PropsWithChildren } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import {
  SafeAreaFrameContext,
  SafeAreaInsetsContext,
} from 'react-native-safe-area-context';
import { Icon } from '../../src/shared/components/Icon';
import { Text } from '../../src/shared/components/Text';
import { colors, radii, spacing } from '../../src/shared/constants/theme';
import { useCurrentTimeMs } from '../../src/shared/hooks/useCurrentTimeMs';
import { useFormatters } from '../../src/shared/hooks/useFormatters';
import { useIsOnline } from '../../src/shared/hooks/useIsOnline';

const SYSTEM_BAR_INSETS = { top: 47, right: 0, bottom: 28, left: 0 };
const NO_INSETS = { top: 0, right: 0, bottom: 0, left: 0 };

function SystemBars() {
  const { formatTime } = useFormatters();
  const timeMs = useCurrentTimeMs(1000);
  const isOnline = useIsOnline();
  return (
    <View aria-hidden style={styles.systemBars}>
      <View style={styles.statusBar}>
        <Text variant="row" style={styles.time}>
          {formatTime(timeMs)}
        </Text>
        <Icon name={isOnline ? 'wifi' : 'airplane'} size={17} />
        <Icon name="battery-80" size={17} />
      </View>
      <View style={styles.homeIndicator} />
    </View>
  );
}

/** Reports the body as the screen. It has system bars in the phone frame and with `?systemBars`. */
export function PreviewSafeAreaProvider({ children }: PropsWithChildren) {
  const windowSize = useWindowDimensions();
  const { clientWidth: width, clientHeight: height } = document.body;
  const frame = useMemo(() => ({ x: 0, y: 0, width, height }), [width, height]);
  const hasSystemBars =
    width < windowSize.width - 1 ||
    new URLSearchParams(window.location.search).has('systemBars');

  return (
    <SafeAreaFrameContext value={frame}>
      <SafeAreaInsetsContext
        value={hasSystemBars ? SYSTEM_BAR_INSETS : NO_INSETS}
      >
        {children}
        {hasSystemBars && <SystemBars />}
      </SafeAreaInsetsContext>
    </SafeAreaFrameContext>
  );
}

const styles = StyleSheet.create({
  systemBars: {
    ...StyleSheet.absoluteFill,
    justifyContent: 'space-between',
    pointerEvents: 'none',
  },
  statusBar: {
    height: SYSTEM_BAR_INSETS.top,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    paddingTop: spacing.xs,
    paddingHorizontal: spacing.xxl,
  },
  time: { flex: 1 },
  homeIndicator: {
    alignSelf: 'center',
    width: 134,
    height: 5,
    marginBottom: spacing.sm,
    backgroundColor: colors.textSecondary,
    borderRadius: radii.full,
  },
});
