import { useTranslation } from 'react-i18next';
import { Screen } from '../../../shared/components/Screen';
import { AccountGate } from '../../../shared/game/AccountGate';
import { useServerAccess } from '../../../shared/hooks/useSession';
import type { ScreenProps } from '../../../shared/types/navigation';
import { ClubPage } from '../../clubs';
import { DriverInvitation } from '../components/DriverInvitation';

const GATE_ICONS = {
  driver: 'account-multiple-plus',
  club: 'shield-star',
} as const;

export function InvitationScreen({ route }: ScreenProps<'Invitation'>) {
  const { t } = useTranslation('invitations');
  const { kind, id } = route.params;

  if (useServerAccess() !== 'ready') {
    return (
      <Screen title={t('title')}>
        <AccountGate
          icon={GATE_ICONS[kind]}
          title={t(`gate.${kind}.title`)}
          message={t(`gate.${kind}.message`)}
        />
      </Screen>
    );
  }
  // The key resets the page when another link replaces this one.
  return kind === 'club' ? (
    <ClubPage key={id} clubId={id} title={t('clubTitle')} />
  ) : (
    <DriverInvitation key={id} userId={id} />
  );
}
