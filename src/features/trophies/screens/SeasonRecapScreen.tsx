import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Button } from '../../../shared/components/Button';
import { MessageState } from '../../../shared/components/MessageState';
import { ServerQueryView } from '../../../shared/components/ServerQueryView';
import { Skeleton, SkeletonBlock } from '../../../shared/components/Skeleton';
import { Text } from '../../../shared/components/Text';
import { radii, spacing } from '../../../shared/constants/theme';
import { GameScreen } from '../../../shared/game/GameScreen';
import type { ScreenProps } from '../../../shared/types/navigation';
import { RecapHeadline } from '../components/RecapHeadline';
import { RecapResults } from '../components/RecapResults';
import { useLastSeenRecap, useSeasonRecap } from '../hooks/trophyQueries';

function RecapSkeleton() {
  return (
    <Skeleton style={styles.skeleton}>
      <SkeletonBlock width={136} height={136} borderRadius={radii.full} />
      <SkeletonBlock width="64%" height={28} />
      <SkeletonBlock width="48%" height={16} />
      <SkeletonBlock width="100%" height={150} borderRadius={radii.card} />
    </Skeleton>
  );
}

export function SeasonRecapScreen({ navigation }: ScreenProps<'SeasonRecap'>) {
  const { t } = useTranslation('trophies');
  const { markSeasonSeen } = useLastSeenRecap();
  const query = useSeasonRecap();
  const seasonId = query.data?.recap?.seasonId;

  useEffect(() => {
    if (seasonId) {
      markSeasonSeen(seasonId);
    }
  }, [markSeasonSeen, seasonId]);

  return (
    <GameScreen
      title={t('recap.title')}
      gate={{
        icon: 'flag-checkered',
        title: t('recap.gate.title'),
        message: t('recap.gate.message'),
      }}
      footer={
        seasonId !== undefined && (
          <Button label={t('recap.continue')} onPress={navigation.goBack} />
        )
      }
    >
      <ServerQueryView query={query} skeleton={<RecapSkeleton />}>
        {({ recap }) =>
          recap ? (
            <View style={styles.recap}>
              <RecapHeadline recap={recap} />
              <RecapResults recap={recap} />
              <Text variant="caption" color="textSecondary" align="center">
                {t('recap.nextSeason')}
              </Text>
            </View>
          ) : (
            <MessageState
              icon="flag-checkered"
              title={t('recap.empty.title')}
              message={t('recap.empty.message')}
            />
          )
        }
      </ServerQueryView>
    </GameScreen>
  );
}

const styles = StyleSheet.create({
  recap: {
    flexGrow: 1,
    justifyContent: 'center',
    gap: spacing.lg,
    paddingBottom: spacing.lg,
  },
  skeleton: { alignItems: 'center', gap: spacing.xl, paddingTop: spacing.xl },
});
