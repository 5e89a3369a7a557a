import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../../shared/components/Button';
import { DiscardChangesSheet } from '../../../shared/components/DiscardChangesSheet';
import { ErrorNotice } from '../../../shared/components/ErrorNotice';
import { MessageState } from '../../../shared/components/MessageState';
import { GameScreen } from '../../../shared/game/GameScreen';
import type { ScreenProps } from '../../../shared/types/navigation';
import { CreateClubFields } from '../components/CreateClubFields';
import { useOwnClub } from '../hooks/clubQueries';
import { useCreateClubForm } from '../hooks/useCreateClubForm';

export function CreateClubScreen({ navigation }: ScreenProps<'CreateClub'>) {
  const { t } = useTranslation('clubs');
  const ownClub = useOwnClub();
  const { control, createAction, createdClubId, hasUnsavedChanges } =
    useCreateClubForm();

  // The club opens after the render in which DiscardChangesSheet stops blocking that.
  useEffect(() => {
    if (createdClubId) {
      navigation.replace('Club', { clubId: createdClubId });
    }
  }, [createdClubId, navigation]);

  return (
    <GameScreen
      title={t('newClub')}
      gate={{
        icon: 'shield-star',
        title: t('gate.title'),
        message: t('gate.message'),
      }}
      footer={
        !ownClub && (
          <>
            <ErrorNotice message={createAction.errorMessage} />
            <Button
              label={t('create.submit')}
              isLoading={createAction.isPending}
              onPress={createAction.run}
            />
          </>
        )
      }
    >
      {ownClub ? (
        <MessageState
          icon="shield-check"
          color="clubCellColor"
          title={t('alreadyInClub.title', { name: ownClub.name })}
          message={t('alreadyInClub.createMessage')}
          action={{
            label: t('alreadyInClub.action'),
            onPress: () => navigation.replace('Club', { clubId: ownClub.id }),
          }}
        />
      ) : (
        <>
          <CreateClubFields control={control} />
          <DiscardChangesSheet hasUnsavedChanges={hasUnsavedChanges} />
        </>
      )}
    </GameScreen>
  );
}
