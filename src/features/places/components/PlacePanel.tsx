import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Button } from '../../../shared/components/Button';
import { Chip } from '../../../shared/components/Chip';
import { IconButton } from '../../../shared/components/IconButton';
import { RenameSheet } from '../../../shared/components/RenameSheet';
import { Text } from '../../../shared/components/Text';
import { spacing } from '../../../shared/constants/theme';
import { useAppNavigation } from '../../../shared/hooks/useAppNavigation';
import { useAsyncAction } from '../../../shared/hooks/useAsyncAction';
import { useFormatters } from '../../../shared/hooks/useFormatters';
import type { ListedPlace } from '../../../shared/types/place';
import { usePlaceUpdate } from '../hooks/placeQueries';
import { getPlaceTitle, NAME_SUGGESTIONS } from '../utils/placeLabels';
import { PlaceBadge } from './PlaceBadge';
import { ZonePicker } from './ZonePicker';

interface PlacePanelProps {
  place: ListedPlace;
}

export function PlacePanel({ place }: PlacePanelProps) {
  const { t } = useTranslation('places');
  const navigation = useAppNavigation();
  const { formatDay } = useFormatters();
  const updatePlace = usePlaceUpdate(place.id);
  const updateAction = useAsyncAction(updatePlace);
  const [isRenaming, setIsRenaming] = useState(false);
  const captionParts = [
    t('visitCount', { count: place.visitCount }),
    place.lastVisitDay &&
      t('lastVisit', { day: formatDay(place.lastVisitDay, 'short') }),
  ];

  return (
    <View style={styles.panel}>
      <View style={styles.heading}>
        <PlaceBadge place={place} size={48} />
        <View style={styles.title}>
          <Text role="heading" variant="heading" maxFontSizeMultiplier={1.4}>
            {getPlaceTitle(place)}
          </Text>
          <Text variant="caption" color="textSecondary">
            {captionParts.filter(Boolean).join(' · ')}
          </Text>
        </View>
        <IconButton
          icon="pencil"
          accessibilityLabel={t('rename')}
          onPress={() => setIsRenaming(true)}
        />
      </View>
      {place.name === null && (
        <View style={styles.suggestions}>
          <Text variant="caption" color="textSecondary">
            {t('suggestions.label')}
          </Text>
          {NAME_SUGGESTIONS.map(({ key, icon }) => {
            const name = t(`suggestions.${key}`);
            return (
              <Chip
                key={key}
                icon={icon}
                iconColor="accent"
                label={name}
                onPress={() => updateAction.run({ name })}
              />
            );
          })}
        </View>
      )}
      {place.name !== null && place.visitCount === 0 && (
        <Text variant="caption" color="textSecondary">
          {t('keptByName')}
        </Text>
      )}
      <ZonePicker
        place={place}
        onChange={zoneSize => updateAction.run({ zoneSize })}
      />
      {place.visitCount > 0 && (
        <Button
          isCompact
          variant="secondary"
          icon="format-list-bulleted"
          label={t('showDrives')}
          onPress={() => navigation.navigate('Search', { placeId: place.id })}
        />
      )}
      <RenameSheet
        isVisible={isRenaming}
        title={t('rename')}
        name={place.name}
        defaultTitle={getPlaceTitle({ ...place, name: null })}
        onSave={name => updatePlace({ name })}
        onClose={() => setIsRenaming(false)}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  panel: { gap: spacing.md, padding: spacing.lg },
  heading: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  title: { flex: 1 },
  suggestions: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: spacing.sm,
    marginVertical: -spacing.xs,
  },
});
