import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { computePercentage } from '../../../domain/gpx/transferProgress';
import type { TransferProgress } from '../../../domain/gpx/transferTypes';
import { Button } from '../../../shared/components/Button';
import { NumberText } from '../../../shared/components/NumberText';
import { Text } from '../../../shared/components/Text';
import { spacing } from '../../../shared/constants/theme';
import { CellTrail } from './CellTrail';
import { TransferLayout } from './TransferLayout';

interface TransferProgressViewProps {
  progress: TransferProgress;
  onCancel(): void;
}

export function TransferProgressView({
  progress,
  onCancel,
}: TransferProgressViewProps) {
  const { t } = useTranslation(['transfer', 'common']);
  const { phase, completedCount, totalCount } = progress;
  const percentage = computePercentage(progress);
  const isExporting = phase === 'exporting';
  // The current step runs to its end, which takes a while for the copy of a cloud file.
  const [isCancelling, setIsCancelling] = useState(false);

  function cancelTransfer() {
    setIsCancelling(true);
    onCancel();
  }

  return (
    <TransferLayout
      footer={
        <>
          <Text variant="caption" color="textMuted" align="center">
            {t('progress.hint')}
          </Text>
          <Button
            variant="secondary"
            label={t('common:cancel')}
            isLoading={isCancelling}
            onPress={cancelTransfer}
          />
        </>
      }
    >
      <View
        accessible
        role="progressbar"
        aria-label={t(`progress.${phase}`)}
        aria-valuemin={0}
        aria-valuemax={100}
        aria-valuenow={percentage}
        style={styles.progress}
      >
        <CellTrail
          sourceIcon={isExporting ? 'cellphone' : 'file-marker-outline'}
          destinationIcon={isExporting ? 'file-marker-outline' : 'cellphone'}
          percentage={percentage}
        />
        <NumberText
          size={76}
          value={String(percentage)}
          unit="%"
          style={styles.percentage}
        />
        <Text variant="heading" align="center">
          {t(`progress.${phase}`)}
        </Text>
        <Text color="textSecondary" align="center">
          {phase === 'reading' || phase === 'mapping'
            ? t(`progress.${phase}Detail`)
            : t('progress.driveDetail', { completedCount, count: totalCount })}
        </Text>
      </View>
    </TransferLayout>
  );
}

const styles = StyleSheet.create({
  progress: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
  },
  percentage: { marginTop: spacing.sm },
});
