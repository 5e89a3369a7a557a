import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Button } from '../../../shared/components/Button';
import { MessageState } from '../../../shared/components/MessageState';
import { Skeleton, SkeletonBlock } from '../../../shared/components/Skeleton';
import { Text } from '../../../shared/components/Text';
import { radii, spacing } from '../../../shared/constants/theme';
import { useServices } from '../../../shared/hooks/useServices';
import type { ScreenProps } from '../../../shared/types/navigation';
import { logRejection } from '../../../shared/utils/logError';
import { ServerQueryView } from '../../account/components/ServerQueryView';
import { useApiQuery } from '../../account/hooks/useApiQuery';
import { useAccount } from '../../account/hooks/useSession';
import { GameScreen } from '../../game/components/GameScreen';
import { RecapHeadline } from '../components/RecapHeadline';
import { RecapResults } from '../components/RecapResults';
import { markRecapSeen } from '../services/seenRecaps';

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
  const { keyValueStore } = useServices();
  const accountId = useAccount()?.id;
  const query = useApiQuery('getSeasonRecap', {});
  const seasonId = query.data?.recap?.seasonId;

  useEffect(() => {
    if (accountId && seasonId) {
      logRejection(
        'Marking the season recap as seen',
        markRecapSeen(keyValueStore, accountId, seasonId),
      );
    }
  }, [accountId, keyValueStore, seasonId]);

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
            <>
              <RecapHeadline recap={recap} />
              <RecapResults recap={recap} />
              <Text variant="caption" color="textSecondary" align="center">
                {t('recap.nextSeason')}
              </Text>
            </>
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
  skeleton: { alignItems: 'center', gap: spacing.xl, paddingTop: spacing.xl },
});
