import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { IconName } from '../../../shared/components/Icon';
import { RadioRow } from '../../../shared/components/RadioRow';
import { sizes, spacing } from '../../../shared/constants/theme';
import {
  SORT_ORDERS,
  type LabeledDayRange,
  type SortOrder,
} from '../../../shared/types/history';
import { getPlaceTitle, usePlace } from '../../places';
import { FilterMenu } from './FilterMenu';
import { MonthOptions } from './MonthOptions';
import { PlaceOptions } from './PlaceOptions';

export interface FilterValues {
  dayRange?: LabeledDayRange;
  placeId?: string;
  sortOrder: SortOrder;
}

interface SearchFiltersProps {
  values: FilterValues;
  onChange(values: FilterValues): void;
}

const SORT_ICONS: Record<SortOrder, IconName> = {
  newest: 'clock-outline',
  longest: 'map-marker-distance',
  mostClimb: 'image-filter-hdr',
};

export function SearchFilters({ values, onChange }: SearchFiltersProps) {
  const { t } = useTranslation('search');
  const place = usePlace(values.placeId).data;

  function applyChanges(changes: Partial<FilterValues>, closeMenu: () => void) {
    closeMenu();
    onChange({ ...values, ...changes });
  }

  return (
    <View style={styles.row}>
      <FilterMenu
        title={t('month.title')}
        valueLabel={values.dayRange?.label}
        isActive={values.dayRange !== undefined}
        renderOptions={closeMenu => (
          <MonthOptions
            value={values.dayRange}
            onChange={dayRange => applyChanges({ dayRange }, closeMenu)}
          />
        )}
      />
      <FilterMenu
        title={t('place.title')}
        valueLabel={place ? getPlaceTitle(place) : undefined}
        isActive={values.placeId !== undefined}
        renderOptions={closeMenu => (
          <PlaceOptions
            value={values.placeId}
            onChange={placeId => applyChanges({ placeId }, closeMenu)}
          />
        )}
      />
      <FilterMenu
        title={t('sort.title')}
        valueLabel={t(`sort.${values.sortOrder}`)}
        isActive={values.sortOrder !== 'newest'}
        renderOptions={closeMenu => (
          <View role="radiogroup" aria-label={t('sort.title')}>
            {SORT_ORDERS.map(sortOrder => (
              <RadioRow
                key={sortOrder}
                icon={SORT_ICONS[sortOrder]}
                title={t(`sort.${sortOrder}`)}
                isSelected={sortOrder === values.sortOrder}
                onPress={() => applyChanges({ sortOrder }, closeMenu)}
              />
            ))}
          </View>
        )}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    columnGap: spacing.sm,
    paddingHorizontal: sizes.screenMargin,
    paddingVertical: spacing.xs,
  },
});
