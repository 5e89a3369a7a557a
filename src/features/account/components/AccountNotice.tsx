import { useTranslation } from 'react-i18next';
import { Notice } from '../../../shared/components/Notice';
import { useAccessAction } from '../../../shared/hooks/useAccessAction';
import { useServerAccess } from '../../../shared/hooks/useSession';

/** Tells a driver with an account why drives are not syncing. */
export function AccountNotice() {
  const { t } = useTranslation('account');
  const access = useServerAccess();
  const action = useAccessAction(access);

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
