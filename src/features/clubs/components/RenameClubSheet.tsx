import { zodResolver } from '@hookform/resolvers/zod';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { apiRoutes, type Club } from '../../../../common/api';
import { BottomSheet } from '../../../shared/components/BottomSheet';
import { Button } from '../../../shared/components/Button';
import { ErrorNotice } from '../../../shared/components/ErrorNotice';
import {
  createFieldErrorHandler,
  useInlineApiAction,
} from '../../../shared/hooks/useApiAction';
import { useClubMutation } from '../hooks/clubQueries';
import { ClubNameField } from './ClubNameField';

interface RenameClubSheetProps {
  club: Club;
  isVisible: boolean;
  onClose(): void;
}

/** Keep it mounted while hidden, so that it retains an unsaved name. */
export function RenameClubSheet({
  club,
  isVisible,
  onClose,
}: RenameClubSheetProps) {
  const { t } = useTranslation(['clubs', 'common']);
  const mutation = useClubMutation('renameClub');
  const { control, handleSubmit, setError } = useForm({
    resolver: zodResolver(apiRoutes.renameClub.body),
    values: { name: club.name },
  });
  const submitForm = handleSubmit(body =>
    mutation
      .mutateAsync({ params: { clubId: club.id }, body })
      .then(
        onClose,
        createFieldErrorHandler(setError, 'name', [
          'club_name_taken',
          'name_not_allowed',
        ]),
      ),
  );
  const renameAction = useInlineApiAction(() => submitForm());

  return (
    <BottomSheet
      isVisible={isVisible}
      title={t('rename.action')}
      onClose={onClose}
    >
      <ClubNameField
        autoFocus
        control={control}
        name="name"
        onSubmitEditing={() => renameAction.run()}
      />
      <ErrorNotice message={renameAction.errorMessage} />
      <Button
        label={t('common:save')}
        isLoading={renameAction.isPending}
        onPress={renameAction.run}
      />
    </BottomSheet>
  );
}
