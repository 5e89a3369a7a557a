import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';
import { HOUR_MS, SECOND_MS } from '../../../../common/units';
import { Statistic } from '../../../shared/components/Statistic';
import { spacing } from '../../../shared/constants/theme';
import { useFormatters } from '../../../shared/hooks/useFormatters';
import type { HistoryEntry } from '../../../shared/types/history';
import { formatElapsedTime } from '../../../shared/utils/quantityFormatters';
import { useKeyframeIndex } from '../hooks/useKeyframeIndex';
import type { Replay } from '../utils/buildReplay';
import { selectHasEnded, type PlaybackStore } from '../utils/playbackStore';
import { KEYFRAMES_PER_SECOND } from '../utils/replayTiming';

interface ReplayStatisticsProps {
  entry: HistoryEntry;
  replay: Replay;
  playbackStore: PlaybackStore;
}

/** Numbers that change faster cannot be read. */
const UPDATES_PER_SECOND = 5;
const NOT_MEASURED = { value: '–' };

/** Shows the values at the playback position, and a summary of the drive once it has ended. */
export function ReplayStatistics({
  entry,
  replay,
  playbackStore,
}: ReplayStatisticsProps) {
  const { t } = useTranslation('replay');
  const { formatDistance, formatDuration, formatSpeed, formatAltitude } =
    useFormatters();
  const hasEnded = useStore(playbackStore, selectHasEnded);
  const index = useKeyframeIndex(
    playbackStore,
    KEYFRAMES_PER_SECOND / UPDATES_PER_SECOND,
  );
  const keyframe = replay.keyframes[index]!;
  const speedMps = hasEnded ? entry.avgSpeedMps : keyframe.speedMps;
  const altitudeM = hasEnded
    ? entry.maxAltM
    : (replay.altitudesM?.[index] ?? null);
  const statistics = [
    { label: t('statistics.distance'), ...formatDistance(keyframe.distanceM) },
    {
      label: t('statistics.time'),
      ...(keyframe.elapsedS < HOUR_MS / SECOND_MS
        ? { value: formatElapsedTime(keyframe.elapsedS) }
        : formatDuration(keyframe.elapsedS)),
    },
    {
      label: t(hasEnded ? 'statistics.averageSpeed' : 'statistics.speed'),
      // A single fix can report a spike above the sustained top speed.
      ...(speedMps === null
        ? NOT_MEASURED
        : formatSpeed(Math.min(speedMps, entry.topSpeedMps ?? Infinity))),
    },
    {
      label: t(hasEnded ? 'statistics.highestPoint' : 'statistics.altitude'),
      ...(altitudeM === null ? NOT_MEASURED : formatAltitude(altitudeM)),
    },
  ];
  return (
    <View style={styles.row}>
      {statistics.map(statistic => (
        <Statistic
          key={statistic.label}
          {...statistic}
          size={22}
          allowFontScaling={false}
          style={styles.column}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', marginRight: -spacing.sm },
  column: { flex: 1 },
});
