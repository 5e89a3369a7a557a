import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { getEffectiveZoneSize } from '../../../domain/places/privacyZones';
import { Text } from '../../../shared/components/Text';
import { Touchable } from '../../../shared/components/Touchable';
import { spacing } from '../../../shared/constants/theme';
import { useAppNavigation } from '../../../shared/hooks/useAppNavigation';
import { useSettings } from '../../../shared/hooks/useSettings';
import type { Place } from '../../../shared/types/place';
import { getPlaceTitle, ZONE_COLORS } from '../utils/placeLabels';
import { PlaceBadge } from './PlaceBadge';

interface PlaceRowProps {
  place: Place;
  caption: string;
  trailing: ReactNode;
}

/** Opens the place's screen. */
export function PlaceRow({ place, caption, trailing }: PlaceRowProps) {
  const { t } = useTranslation('places');
  const navigation = useAppNavigation();
  const zoneSize = useSettings(settings =>
    getEffectiveZoneSize(place, settings),
  );

  return (
    <Touchable
      testID="place-row"
      onPress={() => navigation.navigate('Place', { placeId: place.id })}
      style={styles.row}
    >
      <PlaceBadge place={place} />
      <View style={styles.text}>
        <Text variant="row" numberOfLines={1} maxFontSizeMultiplier={1.7}>
          {getPlaceTitle(place)}
        </Text>
        <View style={styles.captionRow}>
          <Text
            variant="caption"
            color="textSecondary"
            numberOfLines={1}
            maxFontSizeMultiplier={1.4}
            style={styles.caption}
          >
            {caption}
          </Text>
          {zoneSize !== 'standard' && (
            <Text
              variant="captionStrong"
              color={ZONE_COLORS[zoneSize]}
              maxFontSizeMultiplier={1.4}
            >
              {t(`zone.status.${zoneSize}`)}
            </Text>
          )}
        </View>
      </View>
      {trailing}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingVertical: spacing.sm,
  },
  text: { flex: 1 },
  captionRow: { flexDirection: 'row', flexWrap: 'wrap', columnGap: spacing.sm },
  caption: { flexShrink: 1 },
});
