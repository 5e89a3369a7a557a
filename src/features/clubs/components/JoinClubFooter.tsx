import { useTranslation } from 'react-i18next';
import { MAX_CLUB_MEMBERS, type Club } from '../../../../common/api';
import { Button } from '../../../shared/components/Button';
import { Notice } from '../../../shared/components/Notice';
import { Text } from '../../../shared/components/Text';
import { useApiAction } from '../../../shared/hooks/useApiAction';
import { useAppNavigation } from '../../../shared/hooks/useAppNavigation';
import { useToast } from '../../../shared/hooks/useToast';
import { useClubMutation, useOwnClub } from '../hooks/clubQueries';

interface JoinClubFooterProps {
  club: Club;
}

const REFUSAL_ICONS = {
  club_full: 'account-group',
  removed_from_club: 'calendar-clock',
} as const;

export function JoinClubFooter({ club }: JoinClubFooterProps) {
  const { t } = useTranslation('clubs');
  const navigation = useAppNavigation();
  const showToast = useToast();
  const ownClub = useOwnClub();
  const mutation = useClubMutation('joinClub', {
    onSuccess: ({ name }) => showToast(t('join.done', { name })),
  });
  const joinAction = useApiAction(() =>
    mutation.mutateAsync({ params: { clubId: club.id } }),
  );

  if (club.joinRefusal) {
    return (
      <Notice
        icon={REFUSAL_ICONS[club.joinRefusal]}
        title={t(`joinRefusals.${club.joinRefusal}.title`)}
        message={t(`joinRefusals.${club.joinRefusal}.message`, {
          max: MAX_CLUB_MEMBERS,
        })}
      />
    );
  }
  // The cached `ownClub` is still this club just after its owner has removed the driver.
  if (!ownClub || ownClub.id === club.id) {
    return (
      <Button
        label={t('join.action')}
        isLoading={joinAction.isPending}
        onPress={joinAction.run}
      />
    );
  }
  return (
    <>
      <Text variant="caption" color="textSecondary" align="center">
        {t('alreadyInClub.joinMessage', { name: ownClub.name })}
      </Text>
      <Button
        variant="secondary"
        label={t('alreadyInClub.action')}
        onPress={() => navigation.push('Club', { clubId: ownClub.id })}
      />
    </>
  );
}
