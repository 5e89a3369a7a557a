import { useTranslation } from 'react-i18next';
import { Button } from '../../../shared/components/Button';
import { useAppNavigation } from '../../../shared/hooks/useAppNavigation';
import { useFormatters } from '../../../shared/hooks/useFormatters';
import type { PeriodStatistics } from '../../../shared/types/periodStatistics';
import { SectionCard } from './SectionCard';
import { TownRow } from './TownRow';

interface TownSectionProps {
  statistics: PeriodStatistics;
}

const PREVIEW_TOWN_COUNT = 5;

export function TownSection({
  statistics: { period, towns },
}: TownSectionProps) {
  const { t } = useTranslation('statistics');
  const navigation = useAppNavigation();
  const { formatNumber } = useFormatters();

  return (
    <SectionCard title={t('towns.title')} detail={formatNumber(towns.length)}>
      {towns.slice(0, PREVIEW_TOWN_COUNT).map(town => (
        <TownRow key={town.cityId} town={town} period={period} />
      ))}
      {towns.length > PREVIEW_TOWN_COUNT && (
        <Button
          isCompact
          variant="text"
          label={t('towns.showAll')}
          onPress={() => navigation.navigate('Towns', { period })}
        />
      )}
    </SectionCard>
  );
}
