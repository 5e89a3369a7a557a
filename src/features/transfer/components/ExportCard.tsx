import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { ExportTotals } from '../../../database/transferQueries';
import { Button } from '../../../shared/components/Button';
import { Card } from '../../../shared/components/Card';
import { Statistic } from '../../../shared/components/Statistic';
import { Text } from '../../../shared/components/Text';
import { spacing } from '../../../shared/constants/theme';
import { useFormatters } from '../../../shared/hooks/useFormatters';
import { useExportStatus } from '../hooks/exportStatusQueries';
import { estimateExportSizeBytes } from '../utils/estimateExportSizeBytes';

interface ExportCardProps {
  totals: ExportTotals;
  onExport(): void;
}

const BYTES_PER_MEGABYTE = 1e6;
const NUMBER_SIZE = 28;

export function ExportCard({ totals, onExport }: ExportCardProps) {
  const { t } = useTranslation('transfer');
  const { formatDate, formatNumber } = useFormatters();
  const exportedAtMs = useExportStatus().data?.exportedAtMs ?? null;
  const estimatedSizeMb = estimateExportSizeBytes(totals) / BYTES_PER_MEGABYTE;

  return (
    <Card style={styles.card}>
      <View style={styles.header}>
        <Text role="heading" variant="heading">
          {t('export.title')}
        </Text>
        {exportedAtMs !== null && (
          <Text variant="caption" color="textMuted">
            {t('lastExport.current', {
              date: formatDate(exportedAtMs, 'short'),
            })}
          </Text>
        )}
      </View>
      {totals.driveCount === 0 && totals.cellCount === 0 ? (
        <Text variant="caption" color="textSecondary">
          {t('export.empty')}
        </Text>
      ) : (
        <>
          <View style={styles.totals}>
            <Statistic
              size={NUMBER_SIZE}
              label={t('totals.drives')}
              value={formatNumber(totals.driveCount)}
              style={styles.total}
            />
            <Statistic
              size={NUMBER_SIZE}
              label={t('totals.cells')}
              value={formatNumber(totals.cellCount)}
              style={styles.total}
            />
            <Statistic
              size={NUMBER_SIZE}
              label={t('totals.fileSize')}
              value={
                estimatedSizeMb < 1 ? '<1' : `~${formatNumber(estimatedSizeMb)}`
              }
              unit="MB"
              style={styles.total}
            />
          </View>
          <Text variant="caption" color="textSecondary">
            {t('export.privacy')}
          </Text>
          <Button
            icon="tray-arrow-up"
            label={t('export.action')}
            onPress={onExport}
          />
        </>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.md },
  header: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'baseline',
    justifyContent: 'space-between',
    columnGap: spacing.md,
  },
  totals: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.md },
  total: { flexGrow: 1 },
});
