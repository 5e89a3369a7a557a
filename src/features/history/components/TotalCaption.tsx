import { useTranslation } from 'react-i18next';
import type { PeriodTotal } from '../../../database/totalsRepository';
import { Text } from '../../../shared/components/Text';
import { useFormatters } from '../../../shared/hooks/useFormatters';

interface TotalCaptionProps {
  total: Pick<PeriodTotal, 'driveCount' | 'distanceM'>;
}

export function TotalCaption({ total }: TotalCaptionProps) {
  const { t } = useTranslation('drives');
  const { formatDistance } = useFormatters();
  return (
    <Text variant="caption" color="textSecondary" maxFontSizeMultiplier={1.4}>
      {`${t('driveCount', { count: total.driveCount })} · `}
      <Text variant="captionStrong" maxFontSizeMultiplier={1.4}>
        {formatDistance(total.distanceM).text}
      </Text>
    </Text>
  );
}
