import { useTranslation } from 'react-i18next';
import { Notice } from '../../../shared/components/Notice';
import { useAccessAction } from '../../../shared/hooks/useAccessAction';
import { useServerAccess } from '../../../shared/hooks/useSession';
import { useDeletionNotice } from '../hooks/accountQueries';

/** Tells a driver who has or had an account why drives are not syncing. */
export function AccountNotice() {
  const { t } = useTranslation('account');
  const access = useServerAccess();
  const action = useAccessAction(access);
  const deletionNotice = useDeletionNotice();

  if (deletionNotice.isVisible) {
    return (
      <Notice
        icon="account-remove"
        title={t('notice.deleted.title')}
        message={t('notice.deleted.message')}
        action={{
          label: t('notice.deleted.dismiss'),
          onPress: deletionNotice.dismissNotice,
        }}
      />
    );
  }
  if (access !== 'expired' && access !== 'profileMissing') {
    return null;
  }
  return (
    <Notice
      icon="account-alert"
      title={t(`notice.${access}.title`)}
      message={t(`notice.${access}.message`)}
      action={action}
    />
  );
}
