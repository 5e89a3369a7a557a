import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import type { Club } from '../../../../common/api';
import { isPermanentRejection } from '../../../services/api/ApiError';
import { GameScreen } from '../../../shared/game/GameScreen';
import type { ScreenProps } from '../../../shared/types/navigation';
import { ReportClubSheet } from '../../safety';
import { ClubContent } from '../components/ClubContent';
import { ClubStatus } from '../components/ClubStatus';
import { EndMembershipSheet } from '../components/EndMembershipSheet';
import { JoinClubFooter } from '../components/JoinClubFooter';
import { RenameClubSheet } from '../components/RenameClubSheet';
import { useClub } from '../hooks/clubQueries';

const ACTION_ICONS = {
  rename: 'pencil-outline',
  report: 'flag-outline',
  leave: 'logout',
  delete: 'trash-can-outline',
} as const;
type ClubAction = keyof typeof ACTION_ICONS;

const ACTIONS_BY_ROLE: Record<Club['viewerRole'], ClubAction[]> = {
  owner: ['rename', 'leave', 'delete'],
  member: ['report', 'leave'],
  none: ['report'],
};

interface ClubPageProps {
  clubId: string;
  title: string;
}

export function ClubPage({ clubId, title }: ClubPageProps) {
  const { t } = useTranslation(['clubs', 'safety']);
  const query = useClub(clubId);
  const club = isPermanentRejection(query.error) ? undefined : query.data;
  const [selectedAction, setSelectedAction] = useState<ClubAction | null>(null);
  const actions = club ? ACTIONS_BY_ROLE[club.viewerRole] : [];
  const closeSheet = () => setSelectedAction(null);
  // The driver's role has changed in the meantime.
  if (selectedAction && !actions.includes(selectedAction)) {
    closeSheet();
  }

  return (
    <GameScreen
      title={title}
      isScrollable={false}
      gate={{
        icon: 'shield-star',
        title: t('gate.title'),
        message: t('gate.message'),
      }}
      menuItems={actions.map(action => ({
        title: t(
          action === 'report' ? 'safety:report.clubAction' : `${action}.action`,
        ),
        icon: ACTION_ICONS[action],
        isDestructive: action === 'leave' || action === 'delete',
        onPress: () => setSelectedAction(action),
      }))}
      footer={club?.viewerRole === 'none' && <JoinClubFooter club={club} />}
    >
      {club ? (
        <>
          <ClubContent club={club} query={query} />
          <RenameClubSheet
            club={club}
            isVisible={selectedAction === 'rename'}
            onClose={closeSheet}
          />
          {selectedAction === 'report' && (
            <ReportClubSheet club={club} onClose={closeSheet} />
          )}
          {(selectedAction === 'leave' || selectedAction === 'delete') && (
            <EndMembershipSheet
              club={club}
              query={query}
              action={selectedAction}
              onClose={closeSheet}
            />
          )}
        </>
      ) : (
        <ClubStatus query={query} />
      )}
    </GameScreen>
  );
}

export function ClubScreen({ route }: ScreenProps<'Club'>) {
  const { t } = useTranslation('clubs');
  return <ClubPage clubId={route.params.clubId} title={t('club.title')} />;
}
