import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Text } from '../../../shared/components/Text';
import { useFormatters } from '../../../shared/hooks/useFormatters';
import type { Drive } from '../../../shared/types/drive';
import { getDriveTitle } from '../utils/getDriveTitle';

interface DriveHeadingProps {
  drive: Drive;
}

export function DriveHeading({ drive }: DriveHeadingProps) {
  const { t } = useTranslation();
  const { formatDay, formatTime } = useFormatters();
  const timeRange = [drive.startedAtMs, drive.endedAtMs]
    .map(timestampMs => formatTime(timestampMs, drive.utcOffsetMinutes))
    // The word joiner and the no-break spaces keep the range on one line.
    .join('–\u2060')
    .replace(/\s/g, '\u00A0');

  return (
    <View>
      <Text role="heading" variant="title">
        {getDriveTitle(drive)}
      </Text>
      <Text variant="caption" color="textSecondary">
        {[
          drive.startPlace ?? t('unknownPlace'),
          formatDay(drive.day),
          timeRange,
        ].join(' · ')}
      </Text>
    </View>
  );
}
