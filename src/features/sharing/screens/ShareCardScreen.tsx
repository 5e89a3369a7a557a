import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { SegmentedControl } from '../../../shared/components/SegmentedControl';
import type { HistoryEntry } from '../../../shared/types/history';
import type { ScreenProps } from '../../../shared/types/navigation';
import { DriveUnavailable } from '../../drives';
import type { PrivacyNoteName } from '../components/CardPrivacyNote';
import { ShareCard } from '../components/ShareCard';
import { ShareScreenLayout } from '../components/ShareScreenLayout';
import { useDriveCard, type DriveCard } from '../hooks/cardQueries';
import type { CardVariant } from '../utils/cardLayout';

const VARIANTS: CardVariant[] = ['simple', 'detailed'];

function selectPrivacyNote(
  entry: HistoryEntry,
  card: DriveCard,
): PrivacyNoteName {
  if (card.route.isMiddleThird) {
    return entry.type === 'trip' ? 'tripMiddleThirds' : 'middleThird';
  }
  if (card.hasUnprotectedPlace) {
    return 'shown';
  }
  return entry.type === 'trip' ? 'tripHidden' : 'hidden';
}

export function ShareCardScreen({ route }: ScreenProps<'ShareCard'>) {
  const { t } = useTranslation('sharing');
  const { entry, card, isError, retryLoad } = useDriveCard(
    route.params.entryId,
  );
  const [variant, setVariant] = useState<CardVariant>('simple');

  if (isError || entry === null) {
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
      privacyNote={entry && card && selectPrivacyNote(entry, card)}
    >
      {entry && card && (
        <ShareCard entry={entry} card={card} variant={variant} />
      )}
    </ShareScreenLayout>
  );
}
