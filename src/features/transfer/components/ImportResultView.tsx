import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import type { ImportResult } from '../../../domain/gpx/transferTypes';
import { Button } from '../../../shared/components/Button';
import { Card } from '../../../shared/components/Card';
import { Notice } from '../../../shared/components/Notice';
import { Statistic } from '../../../shared/components/Statistic';
import { spacing } from '../../../shared/constants/theme';
import { useAppNavigation } from '../../../shared/hooks/useAppNavigation';
import { useFormatters } from '../../../shared/hooks/useFormatters';
import { useIsCompactHeight } from '../hooks/useIsCompactHeight';
import { describeImport } from '../utils/describeImport';
import { OutcomeMessage } from './OutcomeMessage';
import { RefusedFilesCard } from './RefusedFilesCard';
import { hasSkippedItems, SkippedItemsCard } from './SkippedItemsCard';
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
  const {
    driveCount,
    distanceM,
    newCellCount,
    refusedFiles,
    unconfirmedDriveCount,
  } = result;
  const { hasUsableData, ...messageProps } = describeImport(result);
  const hasConfirmationNotice = driveCount > 0 && unconfirmedDriveCount > 0;
  const hasDetails =
    hasConfirmationNotice || hasSkippedItems(result) || refusedFiles.length > 0;

  return (
    <TransferLayout
      footer={
        <>
          {hasUsableData && (
            <Button
              label={t('result.action')}
              onPress={() => navigation.popToTop()}
            />
          )}
          <Button
            variant={hasUsableData ? 'text' : 'primary'}
            label={t('import.chooseAnother')}
            onPress={onImport}
          />
        </>
      }
    >
      <OutcomeMessage
        {...messageProps}
        isCompact={isCompactHeight || hasDetails}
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
      {hasConfirmationNotice && (
        <Notice
          icon="help-circle-outline"
          title={t('result.unconfirmed.moreTitle', {
            count: unconfirmedDriveCount,
          })}
          message={t('result.unconfirmed.message', {
            count: unconfirmedDriveCount,
          })}
        />
      )}
      {refusedFiles.length > 0 && <RefusedFilesCard files={refusedFiles} />}
      {hasSkippedItems(result) && <SkippedItemsCard result={result} />}
    </TransferLayout>
  );
}

const styles = StyleSheet.create({
  totals: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.md },
  total: { flexGrow: 1 },
});
