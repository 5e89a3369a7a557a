import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { SegmentedControl } from '../../../shared/components/SegmentedControl';
import type { ScreenProps } from '../../../shared/types/navigation';
import { DriveUnavailable } from '../../drives';
import type { PrivacyNoteName } from '../components/CardPrivacyNote';
import { ShareCard } from '../components/ShareCard';
import { ShareScreenLayout } from '../components/ShareScreenLayout';
import { useDriveCard, type DriveCard } from '../hooks/cardQueries';
import type { CardVariant } from '../utils/cardLayout';

const VARIANTS: CardVariant[] = ['simple', 'detailed'];

function selectPrivacyNote(card: DriveCard): PrivacyNoteName {
  if (card.route.isMiddleThird) {
    return 'middleThird';
  }
  return card.hasUnprotectedPlace ? 'shown' : 'hidden';
}

export function ShareCardScreen({ route }: ScreenProps<'ShareCard'>) {
  const { t } = useTranslation('sharing');
  const { drive, card, isError, retryLoad } = useDriveCard(
    route.params.driveId,
  );
  const [variant, setVariant] = useState<CardVariant>('simple');

  if (isError || drive === null) {
    return <DriveUnavailable isError={isError} onRetry={retryLoad} />;
  }
  return (
    <ShareScreenLayout
      variantControl={
        <SegmentedControl<CardVariant>
          accessibilityLabel={t('variant.label')}
          options={VARIANTS.map(value => ({
            value,
            label: t(`variant.${value}`),
          }))}
          value={variant}
          onChange={setVariant}
        />
      }
      privacyNote={card && selectPrivacyNote(card)}
    >
      {drive && card && (
        <ShareCard drive={drive} route={card.route} variant={variant} />
      )}
    </ShareScreenLayout>
  );
}
