import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Screen } from '../../../shared/components/Screen';

interface TransferLayoutProps {
  footer?: ReactNode;
  children: ReactNode;
}

export function TransferLayout(props: TransferLayoutProps) {
  const { t } = useTranslation('transfer');
  return <Screen title={t('title')} {...props} />;
}
