import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import {
  MIN_DRIVE_DISTANCE_M,
  MIN_DRIVE_DURATION_S,
} from '../../../domain/detection/thresholds';
import {
  SKIP_REASONS,
  type ImportResult,
  type SkipReason,
} from '../../../domain/gpx/transferTypes';
import { Card } from '../../../shared/components/Card';
import type { IconName } from '../../../shared/components/Icon';
import { ListRow } from '../../../shared/components/ListRow';
import { NumberText } from '../../../shared/components/NumberText';
import { Text } from '../../../shared/components/Text';
import { spacing } from '../../../shared/constants/theme';
import { useFormatters } from '../../../shared/hooks/useFormatters';

interface SkippedItemsCardProps {
  result: ImportResult;
}

const ICONS: Record<SkipReason | 'invalidPoints', IconName> = {
  duplicate: 'content-copy',
  untimed: 'clock-remove-outline',
  sparse: 'dots-horizontal',
  tooShort: 'ruler',
  inaccurate: 'crosshairs-question',
  implausibleDate: 'calendar-alert',
  invalidPoints: 'map-marker-question-outline',
};

export function SkippedItemsCard({ result }: SkippedItemsCardProps) {
  const { t } = useTranslation('transfer');
  const { formatDistance, formatDuration, formatNumber } = useFormatters();
  const rows = [
    ...SKIP_REASONS.map(reason => ({
      reason,
      itemCount: result.skipCounts[reason] ?? 0,
    })),
    { reason: 'invalidPoints' as const, itemCount: result.invalidPointCount },
  ].filter(row => row.itemCount > 0);
  const messageValues = {
    minDistance: formatDistance(MIN_DRIVE_DISTANCE_M).text,
    minDuration: formatDuration(MIN_DRIVE_DURATION_S).text,
    lineNumber: result.firstInvalidLineNumber,
  };

  return (
    <Card style={styles.card}>
      <Text role="heading" variant="label" color="textMuted">
        {t('skipped.title')}
      </Text>
      {rows.map(({ reason, itemCount }) => (
        <ListRow
          key={reason}
          icon={ICONS[reason]}
          title={t(`skipped.${reason}.title`)}
          subtitle={t(`skipped.${reason}.message`, messageValues)}
          trailing={<NumberText value={formatNumber(itemCount)} />}
        />
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({ card: { paddingBottom: spacing.sm } });
