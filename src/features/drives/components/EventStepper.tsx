import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { IconButton } from '../../../shared/components/IconButton';
import { Text } from '../../../shared/components/Text';
import { spacing } from '../../../shared/constants/theme';
import { useAnnouncement } from '../../../shared/hooks/useAnnouncement';
import { useFormatters } from '../../../shared/hooks/useFormatters';
import type {
  DriveEvent,
  DriveEventType,
} from '../../../shared/types/driveStatistics';

interface EventStepperProps {
  eventType: DriveEventType;
  /** At least one event, in chronological order. */
  events: readonly DriveEvent[];
  utcOffsetMinutes: number;
  onSelectEvent(event: DriveEvent): void;
}

/** Steps through `events`, wrapping around at both ends. */
export function EventStepper({
  eventType,
  events,
  utcOffsetMinutes,
  onSelectEvent,
}: EventStepperProps) {
  const { t } = useTranslation('driveDetail');
  const { formatTime } = useFormatters();
  const [selectedIndex, setSelectedIndex] = useState<number | null>(null);
  const positionText =
    selectedIndex === null
      ? null
      : t('stepper.position', {
          position: selectedIndex + 1,
          total: events.length,
          time: formatTime(
            events[selectedIndex]!.timestampMs,
            utcOffsetMinutes,
          ),
        });
  useAnnouncement(positionText);

  function selectIndex(index: number) {
    const wrappedIndex = (index + events.length) % events.length;
    setSelectedIndex(wrappedIndex);
    onSelectEvent(events[wrappedIndex]!);
  }

  return (
    <View style={styles.stepper}>
      <View style={styles.text}>
        <Text variant="heading">
          {t(`eventCount.${eventType}`, { count: events.length })}
        </Text>
        <Text variant="caption" color="textSecondary">
          {positionText ?? t('stepper.hint')}
        </Text>
      </View>
      <IconButton
        isRepeatable
        icon="chevron-left"
        accessibilityLabel={t('stepper.previous')}
        onPress={() => selectIndex((selectedIndex ?? 0) - 1)}
      />
      <IconButton
        isRepeatable
        icon="chevron-right"
        accessibilityLabel={t('stepper.next')}
        onPress={() => selectIndex((selectedIndex ?? -1) + 1)}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  stepper: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  text: { flex: 1 },
});
