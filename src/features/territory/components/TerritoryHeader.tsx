import { useTranslation } from 'react-i18next';
import { ScreenHeader } from '../../../shared/components/ScreenHeader';
import { SegmentedControl } from '../../../shared/components/SegmentedControl';
import type { TerritoryTab } from '../hooks/useTerritoryMap';

interface TerritoryHeaderProps {
  /** If false, a title replaces the tabs. */
  hasSeason: boolean;
  tab: TerritoryTab;
  onTabChange(tab: TerritoryTab): void;
}

const TABS: TerritoryTab[] = ['season', 'allTime'];

export function TerritoryHeader({
  hasSeason,
  tab,
  onTabChange,
}: TerritoryHeaderProps) {
  const { t } = useTranslation('territory');
  if (!hasSeason) {
    return <ScreenHeader isFloating title={t('allTime.title')} />;
  }
  return (
    <ScreenHeader
      isFloating
      content={
        <SegmentedControl
          accessibilityLabel={t('title')}
          options={TABS.map(value => ({ value, label: t(`tabs.${value}`) }))}
          value={tab}
          onChange={onTabChange}
        />
      }
    />
  );
}
