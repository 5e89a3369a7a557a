import { FlashList, type FlashListRef } from '@shopify/flash-list';
import { useEffect, useMemo, useRef, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { CarModel } from '../../../../common/api';
import { HexAvatar } from '../../../shared/components/HexAvatar';
import { ListCell } from '../../../shared/components/ListCell';
import { ListRow } from '../../../shared/components/ListRow';
import { MessageState } from '../../../shared/components/MessageState';
import { Text } from '../../../shared/components/Text';
import { colors, sizes, spacing } from '../../../shared/constants/theme';
import { useBottomPadding } from '../../../shared/hooks/useBottomPadding';
import type { Garage } from '../hooks/useGarage';
import { createCarSearch } from '../utils/createCarSearch';
import { listMakes, type CarMake } from '../utils/listMakes';
import { CarRow } from './CarRow';

interface CarCatalogProps {
  cars: CarModel[];
  garage: Garage;
  /** Scrolls with the list, above it. */
  header: ReactNode;
}

type CatalogItem = CarModel | CarMake;

function RowSeparator() {
  return <View style={styles.separator} />;
}

/** Lists the search results, the models of the open make, or all makes. */
export function CarCatalog({ cars, garage, header }: CarCatalogProps) {
  const { t } = useTranslation('garage');
  const paddingBottom = useBottomPadding();
  const { query, openMake, ownCar } = garage;
  const searchCars = useMemo(() => createCarSearch(cars), [cars]);

  const { title, items } = useMemo((): {
    title: string;
    items: CatalogItem[];
  } => {
    if (query !== '') {
      return { title: t('matches'), items: searchCars(query) };
    }
    return openMake === null
      ? { title: t('allMakes'), items: listMakes(cars) }
      : {
          title: t('models'),
          items: cars.filter(car => car.make === openMake),
        };
  }, [cars, openMake, query, searchCars, t]);

  const listRef = useRef<FlashListRef<CatalogItem>>(null);
  useEffect(() => {
    listRef.current?.scrollToOffset({ offset: 0, animated: false });
  }, [openMake, query]);

  function renderItem({ item }: { item: CatalogItem }) {
    return 'id' in item ? (
      <CarRow
        car={item}
        isSelected={item.id === ownCar?.id}
        isSaving={item.id === garage.savingCarId}
        onPress={() => garage.saveCar(item.id)}
      />
    ) : (
      <ListRow
        leading={
          <HexAvatar
            name={item.make}
            color={item.make === ownCar?.make ? 'accent' : 'textSecondary'}
          />
        }
        title={item.make}
        subtitle={t('modelCount', { count: item.modelCount })}
        onPress={() => garage.setOpenMake(item.make)}
      />
    );
  }

  return (
    <FlashList
      ref={listRef}
      maintainVisibleContentPosition={{ disabled: true }}
      data={items}
      renderItem={renderItem}
      CellRendererComponent={ListCell}
      keyExtractor={item => ('id' in item ? String(item.id) : item.make)}
      getItemType={item => ('id' in item ? 'model' : 'make')}
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="on-drag"
      contentContainerStyle={[styles.content, { paddingBottom }]}
      ItemSeparatorComponent={RowSeparator}
      ListHeaderComponent={
        <View style={styles.header}>
          {header}
          {items.length > 0 && (
            <Text role="heading" variant="label" color="textMuted">
              {title}
            </Text>
          )}
        </View>
      }
      ListEmptyComponent={
        <MessageState
          isCompact
          icon="car-search"
          title={t('empty.title')}
          message={t('empty.message')}
        />
      }
    />
  );
}

const styles = StyleSheet.create({
  content: { paddingHorizontal: sizes.screenMargin },
  header: { gap: spacing.xl, paddingVertical: spacing.xs },
  separator: { height: 1, backgroundColor: colors.surface },
});
