import { useTranslation } from 'react-i18next';
import { ReadErrorState } from '../../../shared/components/ReadErrorState';
import { Screen } from '../../../shared/components/Screen';
import type { ScreenProps } from '../../../shared/types/navigation';
import { usePeriodStatistics } from '../../statistics';
import { PeriodCard } from '../components/PeriodCard';
import { ShareScreenLayout } from '../components/ShareScreenLayout';

export function SharePeriodScreen({ route }: ScreenProps<'SharePeriod'>) {
  const { t } = useTranslation('sharing');
  const {
    data: statistics,
    isError,
    refetch,
  } = usePeriodStatistics(route.params.period);

  if (isError) {
    return (
      <Screen title={t('title')}>
        <ReadErrorState onRetry={refetch} />
      </Screen>
    );
  }
  return (
    <ShareScreenLayout privacyNote="period">
      {statistics && <PeriodCard statistics={statistics} />}
    </ShareScreenLayout>
  );
}
