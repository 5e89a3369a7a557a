import { useTranslation } from 'react-i18next';
import { useAppNavigation } from '../../../shared/hooks/useAppNavigation';
import { useFormatters } from '../../../shared/hooks/useFormatters';
import type { ChartBar } from '../../../shared/types/periodStatistics';
import { formatPeriodTitle } from '../utils/periodLabels';

/** Returns the props of a `Touchable` that announces `bar` and lists its drives. */
export function useDriveListLink(bar: ChartBar) {
  const { t } = useTranslation('statistics');
  const navigation = useAppNavigation();
  const formatters = useFormatters();
  const { firstDay, lastDay, distanceM } = bar;
  const label = formatPeriodTitle(bar, formatters);
  const hasDrives = distanceM !== null;

  return {
    'aria-label': `${label}, ${hasDrives ? formatters.formatDistance(distanceM).text : t('chart.noDrives')}`,
    accessibilityHint: hasDrives ? t('chart.hint') : undefined,
    disabled: !hasDrives,
    onPress: () =>
      navigation.navigate('Search', { dayRange: { firstDay, lastDay, label } }),
  };
}
