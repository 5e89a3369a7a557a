import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { PERIODS, type Period } from '../../../../common/seasons';
import { MessageState } from '../../../shared/components/MessageState';
import { SegmentedControl } from '../../../shared/components/SegmentedControl';
import { ServerQueryView } from '../../../shared/components/ServerQueryView';
import { GameScreen } from '../../../shared/game/GameScreen';
import { useRefreshControl } from '../../../shared/game/useRefreshControl';
import { useCloseScreen } from '../../../shared/hooks/useCloseScreen';
import { useProfile } from '../../../shared/hooks/useSession';
import type { ScreenProps } from '../../../shared/types/navigation';
import {
  HeadToHeadCard,
  HeadToHeadSkeleton,
} from '../components/HeadToHeadCard';
import { RemoveFriendSheet } from '../components/RemoveFriendSheet';
import { Scoreboard } from '../components/Scoreboard';
import { useHeadToHead } from '../hooks/friendQueries';

export function HeadToHeadScreen({
  navigation,
  route,
}: ScreenProps<'HeadToHead'>) {
  const { t } = useTranslation(['friends', 'leaderboards']);
  const profile = useProfile();
  const refreshControl = useRefreshControl();
  const closeScreen = useCloseScreen();
  const [period, setPeriod] = useState<Period>('season');
  const [isRemovalVisible, setIsRemovalVisible] = useState(false);
  const { query, friend, score, hasFriendshipEnded } = useHeadToHead(
    route.params.userId,
    period,
  );

  return (
    <GameScreen
      title={t('headToHead.title')}
      refreshControl={refreshControl}
      gate={{
        icon: 'account-multiple',
        title: t('gate.title'),
        message: t('gate.message'),
      }}
      menuItems={
        friend && !hasFriendshipEnded
          ? [
              {
                title: t('removal.action'),
                icon: 'account-remove-outline',
                isDestructive: true,
                onPress: () => setIsRemovalVisible(true),
              },
            ]
          : []
      }
    >
      {hasFriendshipEnded ? (
        <MessageState
          icon="account-off"
          title={t('headToHead.notFriends.title')}
          message={t('headToHead.notFriends.message')}
          action={{
            label: t('headToHead.notFriends.action'),
            onPress: () => navigation.popTo('Friends'),
          }}
        />
      ) : (
        <>
          {profile && friend && (
            <Scoreboard own={profile} friend={friend} score={score} />
          )}
          <SegmentedControl<Period>
            isProportional
            options={PERIODS.map(value => ({
              value,
              label: t(`leaderboards:periods.${value}.short`),
            }))}
            value={period}
            onChange={setPeriod}
            accessibilityLabel={t('leaderboards:period')}
          />
          <ServerQueryView
            isCompact
            query={query}
            skeleton={<HeadToHeadSkeleton />}
          >
            {headToHead => <HeadToHeadCard {...headToHead} />}
          </ServerQueryView>
        </>
      )}
      {isRemovalVisible && friend && (
        <RemoveFriendSheet
          friend={friend}
          onRemoved={closeScreen}
          onClose={() => setIsRemovalVisible(false)}
        />
      )}
    </GameScreen>
  );
}
