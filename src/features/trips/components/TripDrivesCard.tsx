import { Fragment } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { isInterruption } from '../../../domain/drives/driveEnd';
import { getBreakMs } from '../../../domain/trips/historyEntries';
import { Card } from '../../../shared/components/Card';
import { NumberText } from '../../../shared/components/NumberText';
import { Text } from '../../../shared/components/Text';
import { spacing } from '../../../shared/constants/theme';
import { useAppNavigation } from '../../../shared/hooks/useAppNavigation';
import type { DriveEntry } from '../../../shared/types/history';
import { DriveSyncLabel } from '../../sync';
import { TimelineBreak } from './TimelineBreak';
import { TimelineRow } from './TimelineRow';

interface TripDrivesCardProps {
  drives: DriveEntry[];
}

/** The drives of a trip and the breaks between them. A row opens its drive. */
export function TripDrivesCard({ drives }: TripDrivesCardProps) {
  const { t } = useTranslation('drives');
  const navigation = useAppNavigation();

  return (
    <Card>
      <Text
        role="heading"
        variant="label"
        color="textMuted"
        style={styles.heading}
      >
        {t('driveCount', { count: drives.length })}
      </Text>
      {drives.map((drive, index) => (
        <Fragment key={drive.id}>
          {index > 0 && (
            <TimelineBreak
              isActive
              durationMs={getBreakMs(drives[index - 1]!, drive)}
            />
          )}
          <TimelineRow
            isActive
            entry={drive}
            badge={
              <NumberText
                value={String(index + 1)}
                size={15}
                color="accent"
                allowFontScaling={false}
              />
            }
            onPress={() =>
              navigation.navigate('DriveDetail', { driveId: drive.id })
            }
          >
            <DriveSyncLabel drive={drive} />
            {isInterruption(drive.endReason) && (
              <Text variant="caption" color="warning">
                {t(`interruption.${drive.endReason}.title`)}
              </Text>
            )}
          </TimelineRow>
        </Fragment>
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({ heading: { marginBottom: spacing.sm } });
