import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { hasFinalizationFailed } from '../../../domain/drives/finalizationAttempts';
import { Card } from '../../../shared/components/Card';
import { Icon } from '../../../shared/components/Icon';
import { NumberText } from '../../../shared/components/NumberText';
import { Text } from '../../../shared/components/Text';
import { Touchable } from '../../../shared/components/Touchable';
import { radii, sizes, spacing } from '../../../shared/constants/theme';
import { useAppNavigation } from '../../../shared/hooks/useAppNavigation';
import { useFormatters } from '../../../shared/hooks/useFormatters';
import type { Drive } from '../../../shared/types/drive';
import { DriveSyncLabel } from '../../sync';
import { getDriveTitle } from '../utils/getDriveTitle';
import { DriveConfirmationPrompt } from './DriveConfirmationPrompt';
import { FinalizationErrorNotice } from './FinalizationErrorNotice';
import { InterruptionNotice } from './InterruptionNotice';
import { RouteThumbnailView } from './RouteThumbnailView';

interface DriveRowProps {
  drive: Drive;
}

function CellCounts({ drive }: DriveRowProps) {
  const { t } = useTranslation();
  return (
    <View style={styles.cellCounts}>
      <Icon name="hexagon" size={14} color="accent" />
      <Text
        variant="captionStrong"
        color="accent"
        maxFontSizeMultiplier={1.4}
        style={styles.cellCount}
      >
        {t('cellCount', { count: drive.cellCount })}
      </Text>
      {drive.newCellCount > 0 && (
        <Text
          variant="captionStrong"
          color="success"
          maxFontSizeMultiplier={1.4}
        >
          {t('newCellCount', { count: drive.newCellCount })}
        </Text>
      )}
    </View>
  );
}

function DriveTimes({ drive }: DriveRowProps) {
  const { t } = useTranslation('drives');
  const { formatDuration, formatTime } = useFormatters();
  const startTime = formatTime(drive.startedAtMs, drive.utcOffsetMinutes);
  const duration =
    drive.status === 'done'
      ? formatDuration(drive.durationS).text
      : t('finalizing');
  return (
    <Text variant="caption" color="textSecondary" maxFontSizeMultiplier={1.4}>
      {hasFinalizationFailed(drive) ? startTime : `${startTime} · ${duration}`}
    </Text>
  );
}

function DriveDistance({ drive }: DriveRowProps) {
  const { formatDistance } = useFormatters();
  return <NumberText {...formatDistance(drive.distanceM)} size={25} />;
}

/** Only its children call `useFormatters`, so a change of units does not render whole rows. */
export const DriveRow = memo(function DriveRowContent({
  drive,
}: DriveRowProps) {
  const navigation = useAppNavigation();
  const isDone = drive.status === 'done';

  return (
    <Card style={styles.card}>
      <Touchable
        testID="drive-row"
        onPress={() =>
          navigation.navigate('DriveDetail', { driveId: drive.id })
        }
        style={styles.summary}
      >
        <RouteThumbnailView
          thumbnail={drive.thumbnail}
          isMuted={drive.needsConfirmation}
        />
        <View style={styles.description}>
          <Text variant="row" numberOfLines={1}>
            {getDriveTitle(drive)}
          </Text>
          <DriveTimes drive={drive} />
          {isDone && !drive.needsConfirmation && (
            <>
              <CellCounts drive={drive} />
              <DriveSyncLabel drive={drive} />
            </>
          )}
        </View>
        {isDone && <DriveDistance drive={drive} />}
      </Touchable>
      <InterruptionNotice drive={drive} style={styles.notice} />
      {/* The key resets the prompt's state when the list recycles this row. */}
      {drive.needsConfirmation && (
        <DriveConfirmationPrompt
          key={drive.id}
          drive={drive}
          style={styles.notice}
        />
      )}
      {hasFinalizationFailed(drive) && (
        <FinalizationErrorNotice
          key={drive.id}
          drive={drive}
          style={styles.notice}
        />
      )}
    </Card>
  );
});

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
  description: { flex: 1 },
  cellCounts: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: spacing.xs,
  },
  cellCount: { marginRight: spacing.xs },
  notice: { borderRadius: radii.input, paddingHorizontal: spacing.md },
});
