import { useTranslation } from 'react-i18next';
import { StyleSheet, View, type AccessibilityActionEvent } from 'react-native';
import { GestureDetector, usePanGesture } from 'react-native-gesture-handler';
import { sizes, spacing } from '../../../shared/constants/theme';
import { useLayoutSize } from '../../../shared/hooks/useLayoutSize';
import { formatElapsedTime } from '../../../shared/utils/quantityFormatters';
import { useKeyframeIndex } from '../hooks/useKeyframeIndex';
import type { Replay } from '../utils/buildReplay';
import type { PlaybackStore } from '../utils/playbackStore';
import { LAST_KEYFRAME_INDEX } from '../utils/replayTiming';
import { ScrubProgress } from './ScrubProgress';
import { PROFILE_HEIGHT } from './ScrubTrack';

interface ScrubBarProps {
  replay: Replay;
  playbackStore: PlaybackStore;
}

const ACCESSIBILITY_STEP_COUNT = 20;
const ACCESSIBILITY_ACTIONS = [{ name: 'increment' }, { name: 'decrement' }];

export function ScrubBar({ replay, playbackStore }: ScrubBarProps) {
  const { t } = useTranslation('replay');
  const { size, onLayout } = useLayoutSize();
  const index = useKeyframeIndex(
    playbackStore,
    LAST_KEYFRAME_INDEX / ACCESSIBILITY_STEP_COUNT,
  );
  const { pause, seekTo, setScrubbing } = playbackStore.getState();

  function seekToTouch({ x }: { x: number }) {
    if (size) {
      seekTo(x / size.width);
    }
  }

  const gesture = usePanGesture({
    testID: 'scrub-gesture',
    minDistance: 0,
    onBegin: event => {
      setScrubbing(true);
      seekToTouch(event);
    },
    onUpdate: seekToTouch,
    onFinalize: () => setScrubbing(false),
  });

  function handleAccessibilityAction({
    nativeEvent,
  }: AccessibilityActionEvent) {
    const stepIndex = Math.round(
      playbackStore.getState().position * ACCESSIBILITY_STEP_COUNT,
    );
    const direction = nativeEvent.actionName === 'increment' ? 1 : -1;
    pause();
    seekTo((stepIndex + direction) / ACCESSIBILITY_STEP_COUNT);
  }

  return (
    <GestureDetector gesture={gesture}>
      <View
        accessible
        // `role="slider"` does not set the adjustable trait on iOS.
        accessibilityRole="adjustable"
        aria-label={t('scrubBar.label')}
        aria-valuemin={0}
        aria-valuemax={100}
        aria-valuenow={Math.round((100 * index) / LAST_KEYFRAME_INDEX)}
        aria-valuetext={t('scrubBar.value', {
          elapsed: formatElapsedTime(replay.keyframes[index]!.elapsedS),
          total: formatElapsedTime(
            replay.keyframes[LAST_KEYFRAME_INDEX]!.elapsedS,
          ),
        })}
        accessibilityActions={ACCESSIBILITY_ACTIONS}
        onAccessibilityAction={handleAccessibilityAction}
        onLayout={onLayout}
        style={
          replay.altitudesM ? styles.barWithProfile : styles.barWithoutProfile
        }
      >
        {size && (
          <ScrubProgress
            altitudesM={replay.altitudesM}
            width={size.width}
            playbackStore={playbackStore}
          />
        )}
      </View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({
  barWithProfile: {
    height: PROFILE_HEIGHT + spacing.md,
    paddingBottom: spacing.sm,
  },
  barWithoutProfile: {
    height: sizes.touchTarget,
    paddingVertical: spacing.lg + spacing.xs,
  },
});
