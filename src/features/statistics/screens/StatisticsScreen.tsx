import { useTranslation } from 'react-i18next';
import { MessageState } from '../../../shared/components/MessageState';
import { ReadErrorState } from '../../../shared/components/ReadErrorState';
import { Screen } from '../../../shared/components/Screen';
import type { ScreenProps } from '../../../shared/types/navigation';
import { PeriodBrowser } from '../components/PeriodBrowser';
import { StatisticsSkeleton } from '../components/StatisticsSkeleton';
import { useDrivenDayRange } from '../hooks/statisticsQueries';

export function StatisticsScreen({ navigation }: ScreenProps<'Statistics'>) {
  const { t } = useTranslation('statistics');
  const { data: drivenRange, status, refetch } = useDrivenDayRange();

  if (drivenRange) {
    return <PeriodBrowser drivenRange={drivenRange} />;
  }
  return (
    <Screen title={t('title')}>
      {status === 'pending' && <StatisticsSkeleton />}
      {status === 'error' && <ReadErrorState onRetry={refetch} />}
      {status === 'success' && (
        <MessageState
          icon="chart-bar"
          title={t('empty.title')}
          message={t('empty.message')}
          action={{ label: t('empty.action'), onPress: navigation.goBack }}
        />
      )}
    </Screen>
  );
}
