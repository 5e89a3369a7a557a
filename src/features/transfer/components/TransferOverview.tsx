import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { ReadErrorState } from '../../../shared/components/ReadErrorState';
import { Skeleton, SkeletonBlock } from '../../../shared/components/Skeleton';
import { Text } from '../../../shared/components/Text';
import { radii, spacing } from '../../../shared/constants/theme';
import { useExportTotals } from '../hooks/transferQueries';
import { useIsCompactHeight } from '../hooks/useIsCompactHeight';
import { CellTrail } from './CellTrail';
import { ExportCard } from './ExportCard';
import { ImportCard } from './ImportCard';
import { TransferLayout } from './TransferLayout';

interface TransferOverviewProps {
  onExport(): void;
  onImport(): void;
}

function TransferCards({ onExport, onImport }: TransferOverviewProps) {
  const { data: totals, isError, refetch } = useExportTotals();

  if (!totals) {
    return isError ? (
      <ReadErrorState isCompact onRetry={refetch} />
    ) : (
      <Skeleton style={styles.skeleton}>
        <SkeletonBlock height={234} borderRadius={radii.card} />
        <SkeletonBlock height={191} borderRadius={radii.card} />
      </Skeleton>
    );
  }
  const hasDrives = totals.driveCount > 0;
  return (
    <>
      {!hasDrives && <ImportCard isPrimary onImport={onImport} />}
      <ExportCard totals={totals} onExport={onExport} />
      {hasDrives && <ImportCard isPrimary={false} onImport={onImport} />}
    </>
  );
}

function TransferIntro() {
  const { t } = useTranslation('transfer');
  return (
    <View style={styles.intro}>
      <CellTrail
        sourceIcon="cellphone"
        destinationIcon="file-marker-outline"
        percentage={100}
      />
      <Text role="heading" variant="title" align="center">
        {t('intro.title')}
      </Text>
      <Text color="textSecondary" align="center">
        {t('intro.message')}
      </Text>
    </View>
  );
}

export function TransferOverview(props: TransferOverviewProps) {
  const { t } = useTranslation('transfer');
  const isCompactHeight = useIsCompactHeight();
  return (
    <TransferLayout>
      {!isCompactHeight && <TransferIntro />}
      <TransferCards {...props} />
      {isCompactHeight && (
        <Text variant="caption" color="textMuted" align="center">
          {t('intro.message')}
        </Text>
      )}
    </TransferLayout>
  );
}

const styles = StyleSheet.create({
  intro: {
    gap: spacing.sm,
    paddingHorizontal: spacing.xs,
    paddingBottom: spacing.xs,
  },
  skeleton: { gap: spacing.lg },
});
