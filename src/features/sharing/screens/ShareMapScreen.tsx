import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { MessageState } from '../../../shared/components/MessageState';
import { ReadErrorState } from '../../../shared/components/ReadErrorState';
import { Screen } from '../../../shared/components/Screen';
import { SegmentedControl } from '../../../shared/components/SegmentedControl';
import type { ScreenProps } from '../../../shared/types/navigation';
import type { PrivacyNoteName } from '../components/CardPrivacyNote';
import { MapCard, type MapExtent } from '../components/MapCard';
import { ShareScreenLayout } from '../components/ShareScreenLayout';
import { useMapCard, type MapCardContent } from '../hooks/mapCardQueries';

const EXTENTS: MapExtent[] = ['everywhere', 'closeUp'];

function selectPrivacyNote(content: MapCardContent): PrivacyNoteName {
  if (content.hasUnprotectedPlace) {
    return 'mapShown';
  }
  return content.hasRestoredCells ? 'mapRestored' : 'mapHidden';
}

export function ShareMapScreen({ navigation }: ScreenProps<'ShareMap'>) {
  const { t } = useTranslation('sharing');
  const { data: content, isError, refetch } = useMapCard();
  const [extent, setExtent] = useState<MapExtent>('everywhere');

  if (isError || content === null) {
    return (
      <Screen title={t('title')}>
        {isError ? (
          <ReadErrorState onRetry={refetch} />
        ) : (
          <MessageState
            icon="shield-check"
            title={t('map.empty.title')}
            message={t('map.empty.message')}
            action={{
              label: t('map.empty.action'),
              onPress: () => navigation.navigate('Transfer'),
            }}
          />
        )}
      </Screen>
    );
  }
  return (
    <ShareScreenLayout
      variantControl={
        content?.drawings.closeUp && (
          <SegmentedControl<MapExtent>
            accessibilityLabel={t('map.extent.label')}
            options={EXTENTS.map(value => ({
              value,
              label: t(`map.extent.${value}`),
            }))}
            value={extent}
            onChange={setExtent}
          />
        )
      }
      privacyNote={content && selectPrivacyNote(content)}
    >
      {content && <MapCard content={content} extent={extent} />}
    </ShareScreenLayout>
  );
}
