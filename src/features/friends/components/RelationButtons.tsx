import { useTranslation } from 'react-i18next';
import type { FriendRelation, ListedDriver } from '../../../../common/api';
import { Button } from '../../../shared/components/Button';
import { ErrorNotice } from '../../../shared/components/ErrorNotice';
import { useInlineApiAction } from '../../../shared/hooks/useApiAction';
import {
  useFriendRequestUpdate,
  type FriendRequestAction,
} from '../hooks/friendQueries';

interface RelationButtonsProps {
  driver: ListedDriver;
  relation: FriendRelation;
  onSuccess?(): void;
}

const ACTIONS_BY_RELATION: Record<FriendRelation, FriendRequestAction[]> = {
  none: ['send'],
  incoming: ['accept', 'decline'],
  outgoing: ['cancel'],
  friend: [],
};

/** The friend request actions that `relation` allows, under the error of the last attempt. */
export function RelationButtons({
  driver,
  relation,
  onSuccess,
}: RelationButtonsProps) {
  const { t } = useTranslation('friends');
  const { updateRequest, isActionPending } = useFriendRequestUpdate(
    driver,
    onSuccess,
  );
  const { run, errorMessage } = useInlineApiAction(updateRequest);

  return (
    <>
      <ErrorNotice message={errorMessage} />
      {ACTIONS_BY_RELATION[relation].map(action => (
        <Button
          key={action}
          label={t(`actions.${action}.label`)}
          variant={
            action === 'send' || action === 'accept' ? 'primary' : 'secondary'
          }
          isLoading={isActionPending(action)}
          onPress={() => run(action)}
        />
      ))}
    </>
  );
}
