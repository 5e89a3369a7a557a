import { FlashList } from '@shopify/flash-list';
import { useTranslation } from 'react-i18next';
import { ListCell } from '../../../shared/components/ListCell';
import { ReadErrorState } from '../../../shared/components/ReadErrorState';
import { RowsSkeleton } from '../../../shared/components/RowsSkeleton';
import { Screen } from '../../../shared/components/Screen';
import { SectionHeading } from '../../../shared/components/SectionHeading';
import { sizes } from '../../../shared/constants/theme';
import { useBottomPadding } from '../../../shared/hooks/useBottomPadding';
import { useFormatters } from '../../../shared/hooks/useFormatters';
import type { ScreenProps } from '../../../shared/types/navigation';
import { TownRow } from '../components/TownRow';
import { useVisitedTowns } from '../hooks/statisticsQueries';
import { formatPeriodTitle } from '../utils/periodLabels';

export function TownsScreen({ route }: ScreenProps<'Towns'>) {
  const { t } = useTranslation('statistics');
  const formatters = useFormatters();
  const paddingBottom = useBottomPadding();
  const { period } = route.params;
  const { data: towns, status, refetch } = useVisitedTowns(period);

  return (
    <Screen title={t('towns.title')} isScrollable={status !== 'success'}>
      {status === 'pending' && <RowsSkeleton />}
      {status === 'error' && <ReadErrorState onRetry={refetch} />}
      {status === 'success' && (
        <FlashList
          data={towns}
          renderItem={({ item }) => <TownRow town={item} period={period} />}
          keyExtractor={town => town.cityId}
          CellRendererComponent={ListCell}
          ListHeaderComponent={
            <SectionHeading
              title={formatPeriodTitle(period, formatters)}
              detail={t('towns.count', { count: towns.length })}
            />
          }
          contentContainerStyle={{
            paddingHorizontal: sizes.screenMargin,
            paddingBottom,
          }}
        />
      )}
    </Screen>
  );
}
