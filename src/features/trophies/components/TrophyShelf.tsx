import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { TROPHY_KINDS } from '../../../../common/api';
import { Card } from '../../../shared/components/Card';
import { ListRow } from '../../../shared/components/ListRow';
import { ServerQueryView } from '../../../shared/components/ServerQueryView';
import { Skeleton, SkeletonBlock } from '../../../shared/components/Skeleton';
import { Text } from '../../../shared/components/Text';
import { colors, radii, spacing } from '../../../shared/constants/theme';
import { useAppNavigation } from '../../../shared/hooks/useAppNavigation';
import { useFormatters } from '../../../shared/hooks/useFormatters';
import { useSeasonRecap, useTrophies } from '../hooks/trophyQueries';
import { TrophyKindButton } from './TrophyKindButton';

function RecapLink() {
  const { t } = useTranslation('trophies');
  const navigation = useAppNavigation();
  const { formatMonth } = useFormatters();
  const recap = useSeasonRecap().data?.recap;

  return (
    recap && (
      <View style={styles.recapLink}>
        <ListRow
          icon="flag-checkered"
          title={t('recap.title')}
          subtitle={t('season', { month: formatMonth(recap.seasonId) })}
          onPress={() => navigation.navigate('SeasonRecap')}
        />
      </View>
    )
  );
}

/** Shows every trophy kind, won or not, and a link to the last season's recap. */
export function TrophyShelf() {
  const { t } = useTranslation('trophies');
  const query = useTrophies();

  return (
    <ServerQueryView
      isCompact
      query={query}
      skeleton={
        <Skeleton>
          <SkeletonBlock height={184} borderRadius={radii.card} />
        </Skeleton>
      }
    >
      {({ trophies }) => (
        <Card style={styles.card}>
          <Text role="heading" variant="label" color="textMuted">
            {t('title')}
          </Text>
          <View style={styles.kinds}>
            {TROPHY_KINDS.map(kind => (
              <TrophyKindButton
                key={kind}
                kind={kind}
                trophies={trophies.filter(trophy => trophy.kind === kind)}
              />
            ))}
          </View>
          <RecapLink />
        </Card>
      )}
    </ServerQueryView>
  );
}

const styles = StyleSheet.create({
  card: { paddingBottom: 0 },
  kinds: {
    flexDirection: 'row',
    marginTop: spacing.md,
    marginBottom: spacing.lg,
    marginHorizontal: -spacing.sm,
  },
  recapLink: {
    paddingVertical: spacing.xs,
    borderTopWidth: 1,
    borderTopColor: colors.border,
  },
});
