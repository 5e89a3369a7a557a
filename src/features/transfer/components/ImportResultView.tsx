import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import type { ImportResult } from '../../../domain/gpx/transferTypes';
import { Button } from '../../../shared/components/Button';
import { Card } from '../../../shared/components/Card';
import type { MessageStateProps } from '../../../shared/components/MessageState';
import { Statistic } from '../../../shared/components/Statistic';
import { spacing } from '../../../shared/constants/theme';
import { useAppNavigation } from '../../../shared/hooks/useAppNavigation';
import { useFormatters } from '../../../shared/hooks/useFormatters';
import { useIsCompactHeight } from '../hooks/useIsCompactHeight';
import { OutcomeMessage } from './OutcomeMessage';
import { SkippedItemsCard } from './SkippedItemsCard';
import { TransferLayout } from './TransferLayout';

interface ImportResultViewProps {
  result: ImportResult;
  onImport(): void;
}

export function ImportResultView({ result, onImport }: ImportResultViewProps) {
  const { t } = useTranslation('transfer');
  const isCompactHeight = useIsCompactHeight();
  const navigation = useAppNavigation();
  const { formatDistance, formatNumber } = useFormatters();
  const { driveCount, distanceM, newCellCount, skipCounts } = result;
  const hasUsableTracks = driveCount > 0 || Boolean(skipCounts.duplicate);
  const hasSkippedItems =
    Object.keys(skipCounts).length > 0 || result.invalidPointCount > 0;

  function getMessageProps(): MessageStateProps {
    if (driveCount > 0) {
      return {
        icon: 'check-bold',
        color: 'success',
        title: t('result.title', { count: driveCount }),
        message: t('result.message', { count: driveCount }),
      };
    }
    const message = t('result.unchanged');
    return hasUsableTracks
      ? { icon: 'check-all', title: t('result.upToDateTitle'), message }
      : {
          icon: 'map-marker-off-outline',
          color: 'warning',
          title: t('result.emptyTitle'),
          message,
        };
  }

  return (
    <TransferLayout
      footer={
        <>
          {hasUsableTracks && (
            <Button
              label={t('result.action')}
              onPress={() => navigation.popToTop()}
            />
          )}
          <Button
            variant={hasUsableTracks ? 'text' : 'primary'}
            label={t('import.chooseAnother')}
            onPress={onImport}
          />
        </>
      }
    >
      <OutcomeMessage
        {...getMessageProps()}
        isCompact={isCompactHeight || hasSkippedItems}
      />
      {driveCount > 0 && (
        <Card style={styles.totals}>
          <Statistic
            label={t('totals.distance')}
            {...formatDistance(distanceM)}
            style={styles.total}
          />
          <Statistic
            label={t('totals.newCells')}
            value={`${newCellCount > 0 ? '+' : ''}${formatNumber(newCellCount)}`}
            color={newCellCount > 0 ? 'success' : 'textPrimary'}
            style={styles.total}
          />
        </Card>
      )}
      {hasSkippedItems && <SkippedItemsCard result={result} />}
    </TransferLayout>
  );
}

const styles = StyleSheet.create({
  totals: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.md },
  total: { flexGrow: 1 },
});
