import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import {
  MessageState,
  type MessageStateProps,
} from '../components/MessageState';
import { useAccessAction } from '../hooks/useAccessAction';
import { useServerAccess } from '../hooks/useSession';

interface AccountGateProps extends Pick<
  MessageStateProps,
  'icon' | 'isCompact'
> {
  /** What the screen offers, as a headline. */
  title: string;
  /** What the screen offers, as a sentence. The gate appends how to get it. */
  message: string;
  children?: ReactNode;
}

/** Renders `children` only for a signed-in driver with a profile, outside device-only mode. */
export function AccountGate({
  message,
  children,
  ...stateProps
}: AccountGateProps) {
  const { t } = useTranslation('account');
  const access = useServerAccess();
  const action = useAccessAction(access);

  if (access === 'ready') {
    return children;
  }
  return (
    <MessageState
      {...stateProps}
      message={`${message} ${t(`access.${access}.remedy`)}`}
      action={action}
    />
  );
}
