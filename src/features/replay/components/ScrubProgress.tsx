import { StyleSheet, View } from 'react-native';
import { colors, radii } from '../../../shared/constants/theme';
import { useKeyframeIndex } from '../hooks/useKeyframeIndex';
import type { PlaybackStore } from '../utils/playbackStore';
import { LAST_KEYFRAME_INDEX } from '../utils/replayTiming';
import { RAIL_HEIGHT, ScrubTrack } from './ScrubTrack';

interface ScrubProgressProps {
  altitudesM: readonly number[] | null;
  width: number;
  playbackStore: PlaybackStore;
}

const THUMB_SIZE = 18;

/** Draws a bright copy of the track, clipped at the playback position, over a faint one. */
export function ScrubProgress({
  playbackStore,
  ...trackProps
}: ScrubProgressProps) {
  const playedWidth =
    (trackProps.width * useKeyframeIndex(playbackStore, 1)) /
    LAST_KEYFRAME_INDEX;
  return (
    <View style={styles.container}>
      <View style={styles.remaining}>
        <ScrubTrack {...trackProps} color={colors.textMuted} />
      </View>
      <View style={[styles.played, { width: playedWidth }]}>
        <ScrubTrack {...trackProps} color={colors.accent} />
      </View>
      <View
        style={[styles.thumb, { transform: [{ translateX: playedWidth }] }]}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  container: { flex: 1, pointerEvents: 'none' },
  remaining: { flex: 1, opacity: 0.5 },
  played: {
    position: 'absolute',
    top: 0,
    bottom: 0,
    left: 0,
    overflow: 'hidden',
    backgroundColor: colors.surface,
  },
  thumb: {
    position: 'absolute',
    left: -THUMB_SIZE / 2,
    bottom: (RAIL_HEIGHT - THUMB_SIZE) / 2,
    width: THUMB_SIZE,
    height: THUMB_SIZE,
    borderRadius: radii.full,
    borderWidth: 2,
    borderColor: colors.surface,
    backgroundColor: colors.textPrimary,
  },
});
