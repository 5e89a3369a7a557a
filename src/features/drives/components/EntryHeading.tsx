import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Text } from '../../../shared/components/Text';
import { useFormatters } from '../../../shared/hooks/useFormatters';
import type { HistoryEntry } from '../../../shared/types/history';
import { formatEntryPeriod } from '../utils/entryTimes';
import { getEntryTitle } from '../utils/entryTitles';

interface EntryHeadingProps {
  entry: HistoryEntry;
}

export function EntryHeading({ entry }: EntryHeadingProps) {
  const { t } = useTranslation(['common', 'trips']);
  const period = formatEntryPeriod(entry, useFormatters());
  const description =
    entry.type === 'trip'
      ? t('trips:tripSize', { driveCount: entry.drives.length })
      : (entry.startPlace ?? t('unknownPlace'));

  return (
    <View>
      <Text role="heading" variant="title">
        {getEntryTitle(entry)}
      </Text>
      <Text variant="caption" color="textSecondary">
        {`${description} · ${period}`}
      </Text>
    </View>
  );
}
