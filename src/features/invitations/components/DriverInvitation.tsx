import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import type { DriverDetails } from '../../../../common/api';
import {
  hasErrorCode,
  isPermanentRejection,
} from '../../../services/api/ApiError';
import { Button } from '../../../shared/components/Button';
import { IconButton } from '../../../shared/components/IconButton';
import { MessageState } from '../../../shared/components/MessageState';
import { Screen } from '../../../shared/components/Screen';
import { ServerQueryView } from '../../../shared/components/ServerQueryView';
import { useInviteAction } from '../../../shared/game/useInviteAction';
import { useRefreshControl } from '../../../shared/game/useRefreshControl';
import { useAppNavigation } from '../../../shared/hooks/useAppNavigation';
import { useAccount } from '../../../shared/hooks/useSession';
import { RelationButtons, useDriver } from '../../friends';
import { DriverSafetySheet } from '../../safety';
import { InviterSkeleton, InviterSummary } from './InviterSummary';

function InviterActions({
  inviter,
  isOwn,
}: {
  inviter: DriverDetails;
  isOwn: boolean;
}) {
  const { t } = useTranslation('invitations');
  const navigation = useAppNavigation();
  const inviteAction = useInviteAction();
  const { userId, relation } = inviter;

  if (isOwn) {
    return <Button {...inviteAction} />;
  }
  return relation === 'friend' ? (
    <Button
      label={t('driver.headToHead')}
      onPress={() => navigation.navigate('HeadToHead', { userId })}
    />
  ) : (
    <RelationButtons driver={inviter} relation={relation} />
  );
}

function UnavailableState({ reason }: { reason: 'blocked' | 'notFound' }) {
  const { t } = useTranslation('invitations');
  const navigation = useAppNavigation();
  return (
    <MessageState
      icon={reason === 'blocked' ? 'cancel' : 'link-variant-off'}
      title={t(`${reason}.title`)}
      message={t(`${reason}.message`)}
      action={{
        label: t(`${reason}.action`),
        onPress: () =>
          reason === 'blocked'
            ? navigation.navigate('BlockedDrivers')
            : navigation.popTo('Friends'),
      }}
    />
  );
}

/** Shows the driver of an invitation link. It changes nothing until a button is pressed. */
export function DriverInvitation({ userId }: { userId: string }) {
  const { t } = useTranslation(['invitations', 'common']);
  const refreshControl = useRefreshControl();
  const isOwn = useAccount()?.id === userId;
  const [isSheetVisible, setIsSheetVisible] = useState(false);
  const query = useDriver(userId);
  const { data, error } = query;
  const inviter =
    isPermanentRejection(error) || data?.isBlocked ? undefined : data;

  return (
    <Screen
      title={t('title')}
      refreshControl={refreshControl}
      action={
        inviter && !isOwn ? (
          <IconButton
            icon="dots-horizontal"
            accessibilityLabel={t('common:moreActions')}
            onPress={() => setIsSheetVisible(true)}
          />
        ) : null
      }
      footer={inviter && <InviterActions inviter={inviter} isOwn={isOwn} />}
    >
      {hasErrorCode(error, 'not_found') ? (
        <UnavailableState reason="notFound" />
      ) : (
        <ServerQueryView query={query} skeleton={<InviterSkeleton />}>
          {driver =>
            driver.isBlocked ? (
              <UnavailableState reason="blocked" />
            ) : (
              <InviterSummary inviter={driver} isOwn={isOwn} />
            )
          }
        </ServerQueryView>
      )}
      {inviter && isSheetVisible && (
        <DriverSafetySheet
          driver={inviter}
          onClose={() => setIsSheetVisible(false)}
        />
      )}
    </Screen>
  );
}
