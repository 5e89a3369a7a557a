import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';
import { Button } from '../../../shared/components/Button';
import { Card } from '../../../shared/components/Card';
import { SegmentedControl } from '../../../shared/components/SegmentedControl';
import { colors, radii, spacing } from '../../../shared/constants/theme';
import type { HistoryEntry } from '../../../shared/types/history';
import type { Replay } from '../utils/buildReplay';
import {
  selectHasEnded,
  type PlaybackState,
  type PlaybackStore,
} from '../utils/playbackStore';
import { PLAYBACK_SPEEDS } from '../utils/replayTiming';
import { ReplayStatistics } from './ReplayStatistics';
import { ScrubBar } from './ScrubBar';

interface ReplayPanelProps {
  entry: HistoryEntry;
  replay: Replay;
  playbackStore: PlaybackStore;
}

/** The result is both an icon name and a translation key. */
function selectMainAction(state: PlaybackState) {
  if (selectHasEnded(state)) {
    return 'replay';
  }
  return state.isPlaying ? 'pause' : 'play';
}

export function ReplayPanel({
  entry,
  replay,
  playbackStore,
}: ReplayPanelProps) {
  const { t } = useTranslation('replay');
  const mainAction = useStore(playbackStore, selectMainAction);
  const speed = useStore(playbackStore, state => state.speed);
  const { play, pause, setSpeed } = playbackStore.getState();
  return (
    <Card style={styles.panel}>
      <ReplayStatistics
        entry={entry}
        replay={replay}
        playbackStore={playbackStore}
      />
      <ScrubBar replay={replay} playbackStore={playbackStore} />
      <View style={styles.controls}>
        <Button
          isCompact
          icon={mainAction}
          label={t(`actions.${mainAction}`)}
          onPress={mainAction === 'pause' ? pause : play}
          style={styles.mainButton}
        />
        <SegmentedControl
          accessibilityLabel={t('playbackSpeed')}
          options={PLAYBACK_SPEEDS.map(value => ({
            value,
            label: t('speedOption', { value }),
          }))}
          value={speed}
          onChange={setSpeed}
          style={styles.speedControl}
        />
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  panel: {
    gap: spacing.md,
    borderRadius: radii.panel,
    borderColor: colors.border,
  },
  controls: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  mainButton: { flex: 1, alignSelf: 'stretch', paddingHorizontal: spacing.sm },
  speedControl: { flex: 1.25 },
});
