import { FlashList } from '@shopify/flash-list';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaFrame } from 'react-native-safe-area-context';
import { ListCell } from '../../../shared/components/ListCell';
import { NumberText } from '../../../shared/components/NumberText';
import { RowsSkeleton } from '../../../shared/components/RowsSkeleton';
import { Text } from '../../../shared/components/Text';
import { colors, spacing } from '../../../shared/constants/theme';
import { useFormatters } from '../../../shared/hooks/useFormatters';
import type { ListedPlace } from '../../../shared/types/place';
import { usePlaceTotals } from '../hooks/placeQueries';
import { formatRelativePosition } from '../utils/placeLabels';
import { PlaceRow } from './PlaceRow';
import { ZonesOffNotice } from './ZonesOffNotice';

interface PlaceListProps {
  /** A skeleton is shown without them. */
  places: ListedPlace[] | undefined;
  onEndReached(): void;
}

interface ListedPlaceRowProps {
  place: ListedPlace;
  topPlace: ListedPlace;
}

const SCREEN_HEIGHT_FRACTION = 0.42;

function ListedPlaceRow({ place, topPlace }: ListedPlaceRowProps) {
  const { t } = useTranslation('places');
  const { formatDistance, formatNumber } = useFormatters();
  const { visitCount } = place;
  return (
    <PlaceRow
      place={place}
      caption={
        place.id === topPlace.id
          ? t('list.mostVisited')
          : formatRelativePosition(place, topPlace, formatDistance)
      }
      trailing={
        <View style={styles.visits}>
          <NumberText size={22} value={formatNumber(visitCount)} />
          <Text variant="small" color="textMuted" maxFontSizeMultiplier={1.2}>
            {t('list.visitUnit', { count: visitCount })}
          </Text>
        </View>
      }
    />
  );
}

function PlaceListHeader() {
  const { t } = useTranslation('places');
  const totals = usePlaceTotals().data;
  return (
    <View style={styles.header}>
      <Text role="heading" variant="heading" maxFontSizeMultiplier={1.3}>
        {totals ? t('list.count', { count: totals.placeCount }) : t('title')}
      </Text>
      <Text variant="caption" color="textSecondary" maxFontSizeMultiplier={1.3}>
        {t(totals?.isBackfillPending ? 'list.backfill' : 'list.caption')}
      </Text>
    </View>
  );
}

export function PlaceList({ places, onEndReached }: PlaceListProps) {
  const height = Math.round(useSafeAreaFrame().height * SCREEN_HEIGHT_FRACTION);
  return (
    <View style={{ height }}>
      <PlaceListHeader />
      {places ? (
        <FlashList
          data={places}
          renderItem={({ item }) => (
            <ListedPlaceRow place={item} topPlace={places[0]!} />
          )}
          CellRendererComponent={ListCell}
          keyExtractor={place => place.id}
          onEndReached={onEndReached}
          ListHeaderComponent={<ZonesOffNotice style={styles.notice} />}
          contentContainerStyle={styles.rows}
        />
      ) : (
        <RowsSkeleton />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    marginHorizontal: spacing.lg,
    paddingTop: spacing.lg,
    paddingBottom: spacing.md,
    borderBottomWidth: 1,
    borderBottomColor: colors.border,
  },
  rows: { paddingHorizontal: spacing.lg, paddingVertical: spacing.xs },
  notice: { marginVertical: spacing.sm },
  visits: { alignItems: 'flex-end' },
});
