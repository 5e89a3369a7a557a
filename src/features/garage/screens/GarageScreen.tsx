import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';
import { MAX_SEARCH_QUERY_LENGTH } from '../../../../common/api';
import { Button } from '../../../shared/components/Button';
import { SearchField } from '../../../shared/components/SearchField';
import { ServerQueryView } from '../../../shared/components/ServerQueryView';
import { Skeleton, SkeletonBlock } from '../../../shared/components/Skeleton';
import { sizes, spacing } from '../../../shared/constants/theme';
import { GameScreen } from '../../../shared/game/GameScreen';
import { CarCatalog } from '../components/CarCatalog';
import { CarShowcase } from '../components/CarShowcase';
import { useCarCatalog } from '../hooks/carQueries';
import { useGarage } from '../hooks/useGarage';

export function GarageScreen() {
  const { t } = useTranslation('garage');
  const garage = useGarage();
  const catalog = useCarCatalog();
  const { openMake, ownCar } = garage;

  const showcase = garage.query === '' && openMake === null && (
    <CarShowcase
      car={ownCar}
      action={
        ownCar && (
          <Button
            isCompact
            variant="secondary"
            label={t('remove')}
            isLoading={garage.isRemovingCar}
            onPress={() => garage.saveCar(null)}
          />
        )
      }
    />
  );
  const catalogView = (
    <ServerQueryView
      query={catalog}
      noticeStyle={styles.section}
      skeleton={
        <View style={styles.section}>
          {showcase}
          <Skeleton style={styles.skeleton}>
            {[0, 1, 2, 3].map(index => (
              <SkeletonBlock key={index} height={48} />
            ))}
          </Skeleton>
        </View>
      }
    >
      {({ carModels }) => (
        <CarCatalog cars={carModels} garage={garage} header={showcase} />
      )}
    </ServerQueryView>
  );

  return (
    <GameScreen
      isScrollable={false}
      title={openMake ?? t('title')}
      onBack={openMake === null ? undefined : () => garage.setOpenMake(null)}
      gate={{
        icon: 'garage-variant',
        title: t('gate.title'),
        message: t('gate.message'),
      }}
    >
      <View style={styles.section}>
        <SearchField
          maxLength={MAX_SEARCH_QUERY_LENGTH}
          placeholder={t('search')}
          value={garage.searchText}
          onChangeText={garage.changeSearchText}
        />
      </View>
      {catalog.data ? (
        catalogView
      ) : (
        <ScrollView contentContainerStyle={styles.status}>
          {catalogView}
        </ScrollView>
      )}
    </GameScreen>
  );
}

const styles = StyleSheet.create({
  section: {
    gap: spacing.xl,
    marginHorizontal: sizes.screenMargin,
    marginTop: spacing.xs,
    marginBottom: spacing.md,
  },
  status: { flexGrow: 1 },
  skeleton: { gap: spacing.sm },
});
