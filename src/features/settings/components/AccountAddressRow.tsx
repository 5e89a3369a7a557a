import { useTranslation } from 'react-i18next';
import { ListRow } from '../../../shared/components/ListRow';
import { useAccount } from '../../../shared/hooks/useSession';

/** An account has no address if its driver hid it during the Apple sign-in. */
export function AccountAddressRow() {
  const { t } = useTranslation('settings');
  const email = useAccount()?.email;

  return email ? (
    <ListRow icon="email" title={t('account.email')} subtitle={email} />
  ) : (
    <ListRow icon="apple" title={t('account.apple')} />
  );
}
