import { useEffect, type PropsWithChildren } from 'react';
import { Animated, Keyboard, StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';
import { applyOpacity, colors, sizes } from '../../../shared/constants/theme';
import { useBottomPadding } from '../../../shared/hooks/useBottomPadding';
import { useServices } from '../../../shared/hooks/useServices';
import { useSpringValue } from '../../../shared/hooks/useSpringValue';
import type { ActiveDrive } from '../../../store/recordingStore';
import { useDiscardToast } from '../hooks/useDiscardToast';
import { RecordingBanner } from './RecordingBanner';

function RecordingOverlay({ drive }: { drive: ActiveDrive }) {
  const { backButton } = useServices();
  const paddingBottom = useBottomPadding();
  const opacity = useSpringValue(1, 0);

  useEffect(() => {
    Keyboard.dismiss();
    return backButton.intercept(() => {});
  }, [backButton]);

  return (
    <Animated.View style={[styles.overlay, { paddingBottom, opacity }]}>
      <RecordingBanner drive={drive} />
    </Animated.View>
  );
}

/** While a drive is recording, makes `children` passive and shows the Stop banner above them. */
export function RecordingGuard({ children }: PropsWithChildren) {
  const { recordingStore } = useServices();
  const activeDrive = useStore(recordingStore, state => state.activeDrive);
  useDiscardToast();

  return (
    <>
      {/* View flattening would otherwise re-parent the native screens when these props change. */}
      <View
        collapsable={false}
        aria-hidden={activeDrive !== null}
        style={[styles.content, activeDrive && styles.passiveContent]}
      >
        {children}
      </View>
      {activeDrive && <RecordingOverlay drive={activeDrive} />}
    </>
  );
}

const styles = StyleSheet.create({
  content: { flex: 1 },
  passiveContent: { pointerEvents: 'none' },
  overlay: {
    ...StyleSheet.absoluteFill,
    justifyContent: 'flex-end',
    paddingHorizontal: sizes.screenMargin,
    backgroundColor: applyOpacity(colors.background, 0.72),
  },
});
