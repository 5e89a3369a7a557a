import { FlashList } from '@shopify/flash-list';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import {
  getBreakMs,
  listEntryDrives,
} from '../../../domain/trips/historyEntries';
import {
  isValidTripSize,
  MAX_TRIP_DRIVE_COUNT,
} from '../../../domain/trips/tripLimits';
import { Button } from '../../../shared/components/Button';
import { Icon } from '../../../shared/components/Icon';
import { Screen } from '../../../shared/components/Screen';
import { Text } from '../../../shared/components/Text';
import { colors, sizes, spacing } from '../../../shared/constants/theme';
import { useAsyncAction } from '../../../shared/hooks/useAsyncAction';
import { useFormatters } from '../../../shared/hooks/useFormatters';
import type { DriveEntry, HistoryEntry } from '../../../shared/types/history';
import { sumNumbers } from '../../../shared/utils/numbers';
import { useTripMutations } from '../hooks/tripQueries';
import { isInRange, toggleIndex, type IndexRange } from '../utils/indexRange';
import { TimelineBreak } from './TimelineBreak';
import { TimelineRow } from './TimelineRow';

interface DrivePickerProps {
  /** Its drives are selected at first. */
  entry: HistoryEntry;
  /** Oldest first. */
  candidates: HistoryEntry[];
  onCombined(tripId: string): void;
}

const ROW_COUNT_ABOVE_SELECTION = 2;

function SelectionSummary({ drives }: { drives: DriveEntry[] }) {
  const { t } = useTranslation(['trips', 'drives']);
  const { formatDistance } = useFormatters();
  const distanceM = sumNumbers(drives.map(drive => drive.distanceM));
  const isTooLarge = drives.length > MAX_TRIP_DRIVE_COUNT;
  return (
    <Text
      aria-live="polite"
      variant="captionStrong"
      color={isTooLarge ? 'warning' : 'textSecondary'}
      align="center"
    >
      {isValidTripSize(drives.length)
        ? `${t('drives:driveCount', { count: drives.length })} · ${formatDistance(distanceM).text}`
        : t(isTooLarge ? 'picker.tooMany' : 'picker.tooFew', {
            maxCount: MAX_TRIP_DRIVE_COUNT,
          })}
    </Text>
  );
}

/** Selects a run of consecutive `candidates`, and combines it. */
export function DrivePicker({
  entry,
  candidates,
  onCombined,
}: DrivePickerProps) {
  const { t } = useTranslation('trips');
  const { combineDrives } = useTripMutations();
  const entryDrives = listEntryDrives(entry);
  const firstIndex = candidates.findIndex(
    ({ id }) => id === entryDrives[0]!.id,
  );
  const [range, setRange] = useState<IndexRange | null>({
    firstIndex,
    lastIndex: firstIndex + entryDrives.length - 1,
  });
  const drives = candidates
    .filter((_, index) => isInRange(range, index))
    .flatMap(listEntryDrives);
  const combineAction = useAsyncAction(() =>
    combineDrives(
      drives.map(drive => drive.id),
      onCombined,
    ),
  );

  function renderCandidate({
    item,
    index,
  }: {
    item: HistoryEntry;
    index: number;
  }) {
    const isSelected = isInRange(range, index);
    return (
      <>
        {index > 0 && (
          <TimelineBreak
            durationMs={getBreakMs(candidates[index - 1]!, item)}
            isActive={isSelected && isInRange(range, index - 1)}
          />
        )}
        <TimelineRow
          role="checkbox"
          aria-checked={isSelected}
          entry={item}
          isActive={isSelected}
          badge={
            isSelected && <Icon name="check-bold" size={18} color="accent" />
          }
          onPress={() => setRange(toggleIndex(range, index))}
        >
          {item.type === 'trip' && (
            <Text variant="captionStrong" color="accent">
              {t('tripSize', { driveCount: item.drives.length })}
            </Text>
          )}
        </TimelineRow>
      </>
    );
  }

  return (
    <Screen
      title={t('picker.title')}
      isScrollable={false}
      footer={
        <>
          <SelectionSummary drives={drives} />
          <Button
            label={t(`picker.submit.${entry.type}`)}
            isDisabled={!isValidTripSize(drives.length)}
            isLoading={combineAction.isPending}
            onPress={combineAction.run}
          />
        </>
      }
    >
      <Text
        variant="caption"
        color="textSecondary"
        align="center"
        maxFontSizeMultiplier={1.3}
        style={styles.hint}
      >
        {t('picker.hint')}
      </Text>
      <View style={styles.list}>
        <FlashList
          data={candidates}
          renderItem={renderCandidate}
          keyExtractor={item => item.id}
          initialScrollIndex={Math.max(
            0,
            firstIndex - ROW_COUNT_ABOVE_SELECTION,
          )}
          contentContainerStyle={styles.listContent}
        />
      </View>
    </Screen>
  );
}

const styles = StyleSheet.create({
  hint: { paddingHorizontal: spacing.xl, paddingBottom: spacing.md },
  list: {
    flex: 1,
    borderTopWidth: 1,
    borderBottomWidth: 1,
    borderColor: colors.surfaceRaised,
  },
  listContent: {
    paddingHorizontal: sizes.screenMargin,
    paddingVertical: spacing.sm,
  },
});
