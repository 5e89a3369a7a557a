import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { hasFinalizationFailed } from '../../../domain/drives/finalizationAttempts';
import {
  isCountedEntry,
  isFinalizingEntry,
} from '../../../domain/trips/historyEntries';
import { Card } from '../../../shared/components/Card';
import { Icon } from '../../../shared/components/Icon';
import { NumberText } from '../../../shared/components/NumberText';
import { Text } from '../../../shared/components/Text';
import { Touchable } from '../../../shared/components/Touchable';
import { sizes, spacing } from '../../../shared/constants/theme';
import { useFormatters } from '../../../shared/hooks/useFormatters';
import type { HistoryEntry } from '../../../shared/types/history';
import { formatNewCells } from '../../../shared/utils/cellFormatters';
import { DriveSyncLabel } from '../../sync';
import { countEntryDays } from '../utils/entryTimes';
import { getEntryTitle } from '../utils/entryTitles';
import { RouteThumbnailView } from './RouteThumbnailView';

/** `time` is for a row under a day header. `climb` shows the date and features the elevation gain. */
export type RowVariant = 'time' | 'date' | 'climb';

interface RowContentProps {
  entry: HistoryEntry;
  variant: RowVariant;
}

interface EntryRowProps extends RowContentProps {
  onPress(): void;
  /** Notices below the summary. */
  children?: ReactNode;
}

function CellCounts({ entry }: Pick<RowContentProps, 'entry'>) {
  const { t } = useTranslation();
  const newCells = formatNewCells(entry);
  return (
    <View style={styles.cellCounts}>
      <Icon name="hexagon" size={14} color="accent" />
      <Text variant="captionStrong" color="accent" maxFontSizeMultiplier={1.4}>
        {t('cellCount', { count: entry.cellCount })}
        {newCells && ','}
      </Text>
      {newCells && (
        <Text
          variant="captionStrong"
          color="success"
          maxFontSizeMultiplier={1.4}
        >
          {newCells}
        </Text>
      )}
    </View>
  );
}

function RowCaption({ entry, variant }: RowContentProps) {
  const { t } = useTranslation('drives');
  const { formatDistance, formatDuration, formatRelativeDay, formatTime } =
    useFormatters();

  function formatStart(): string {
    if (variant !== 'time') {
      return formatRelativeDay(entry.day, 'short');
    }
    return entry.type === 'trip'
      ? t('driveCount', { count: entry.drives.length })
      : formatTime(entry.startedAtMs, entry.utcOffsetMinutes);
  }

  function formatExtent(): string | null {
    if (isFinalizingEntry(entry)) {
      return hasFinalizationFailed(entry) ? null : t('finalizing');
    }
    if (variant === 'climb') {
      return formatDistance(entry.distanceM).text;
    }
    const dayCount = countEntryDays(entry);
    return dayCount > 1
      ? t('dayCount', { count: dayCount })
      : formatDuration(entry.durationS).text;
  }

  return (
    <Text variant="caption" color="textSecondary" maxFontSizeMultiplier={1.4}>
      {[formatStart(), formatExtent()].filter(Boolean).join(' · ')}
    </Text>
  );
}

function RowFigure({ entry, variant }: RowContentProps) {
  const { formatAltitude, formatDistance } = useFormatters();
  if (variant !== 'climb') {
    return <NumberText {...formatDistance(entry.distanceM)} size={25} />;
  }
  return (
    entry.elevGainM !== null && (
      <View style={styles.climb}>
        <Icon name="arrow-top-right" size={16} color="textSecondary" />
        <NumberText {...formatAltitude(entry.elevGainM)} size={25} />
      </View>
    )
  );
}

/** Only its parts call `useFormatters`, so a change of units does not render whole rows. */
export function EntryRow({ entry, variant, onPress, children }: EntryRowProps) {
  const isCounted = isCountedEntry(entry);

  return (
    <Card style={styles.card}>
      <Touchable
        testID={`${entry.type}-row`}
        onPress={onPress}
        style={styles.summary}
      >
        <RouteThumbnailView thumbnail={entry.thumbnail} isMuted={!isCounted} />
        <View style={styles.fill}>
          <Text variant="row" numberOfLines={1}>
            {getEntryTitle(entry)}
          </Text>
          <View style={styles.details}>
            <View style={styles.fill}>
              <RowCaption entry={entry} variant={variant} />
              {isCounted && <CellCounts entry={entry} />}
            </View>
            {!isFinalizingEntry(entry) && (
              <RowFigure entry={entry} variant={variant} />
            )}
          </View>
          {isCounted && entry.type === 'drive' && (
            <DriveSyncLabel drive={entry} />
          )}
        </View>
      </Touchable>
      {children}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: {
    gap: spacing.sm,
    marginHorizontal: sizes.screenMargin,
    marginBottom: spacing.sm,
    padding: spacing.sm + 2,
  },
  summary: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingRight: spacing.xs,
  },
  fill: { flex: 1 },
  details: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs },
  climb: { flexDirection: 'row', alignItems: 'center' },
  cellCounts: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: spacing.xs,
  },
});
