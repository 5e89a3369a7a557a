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
import { DriverSheet } from '../components/DriverSheet';
import {
  HeadToHeadCard,
  HeadToHeadSkeleton,
} from '../components/HeadToHeadCard';
import { RemoveFriendSheet } from '../components/RemoveFriendSheet';
import { Scoreboard } from '../components/Scoreboard';
import { useHeadToHead } from '../hooks/friendQueries';

const MENU_ITEMS = [
  { action: 'report', titleKey: 'safety:report.action', icon: 'flag-outline' },
  {
    action: 'remove',
    titleKey: 'removal.action',
    icon: 'account-remove-outline',
  },
  { action: 'block', titleKey: 'safety:block.action', icon: 'cancel' },
] as const;
type FriendAction = (typeof MENU_ITEMS)[number]['action'] | 'details';

export function HeadToHeadScreen({
  navigation,
  route,
}: ScreenProps<'HeadToHead'>) {
  const { t } = useTranslation(['friends', 'leaderboards', 'safety']);
  const profile = useProfile();
  const refreshControl = useRefreshControl();
  const closeScreen = useCloseScreen();
  const [period, setPeriod] = useState<Period>('season');
  const [selectedAction, setSelectedAction] = useState<FriendAction | null>(
    null,
  );
  const closeSheet = () => setSelectedAction(null);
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
          ? MENU_ITEMS.map(({ action, titleKey, icon }) => ({
              title: t(titleKey),
              icon,
              isDestructive: action !== 'report',
              onPress: () => setSelectedAction(action),
            }))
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
            <Scoreboard
              own={profile}
              friend={friend}
              score={score}
              onFriendPress={() => setSelectedAction('details')}
            />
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
      {friend && !hasFriendshipEnded && selectedAction === 'remove' && (
        <RemoveFriendSheet
          friend={friend}
          query={query}
          onRemoved={closeScreen}
          onClose={closeSheet}
        />
      )}
      {friend && selectedAction && selectedAction !== 'remove' && (
        <DriverSheet
          driver={friend}
          initialStep={selectedAction}
          onBlocked={closeScreen}
          onClose={closeSheet}
        />
      )}
    </GameScreen>
  );
}
