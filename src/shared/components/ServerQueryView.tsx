import type { UseQueryResult } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { StyleProp, ViewStyle } from 'react-native';
import {
  hasErrorCode,
  isConnectionError,
  isPermanentRejection,
} from '../../services/api/ApiError';
import { getApiErrorMessage } from '../../services/api/apiMessages';
import { useAppNavigation } from '../hooks/useAppNavigation';
import { useIsOnline } from '../hooks/useIsOnline';
import { useStaleDataAge } from '../hooks/useStaleDataAge';
import { MessageState } from './MessageState';
import { Notice, type NoticeProps } from './Notice';

interface ServerQuery<Data> extends Pick<
  UseQueryResult<Data>,
  'data' | 'dataUpdatedAt' | 'error'
> {
  refetch(): unknown;
}

interface StaleDataNoticeProps extends Pick<
  NoticeProps,
  'maxFontSizeMultiplier' | 'style'
> {
  query: ServerQuery<unknown>;
}

interface ServerQueryViewProps<Data> {
  query: ServerQuery<Data>;
  skeleton: ReactNode;
  /** For an error state that shares the screen with other content. */
  isCompact?: boolean;
  noticeStyle?: StyleProp<ViewStyle>;
  children(data: Data): ReactNode;
}

/** States the age of cached data that cannot be refreshed. Renders nothing otherwise. */
export function StaleDataNotice({
  query,
  ...noticeProps
}: StaleDataNoticeProps) {
  const { t } = useTranslation(['account', 'common']);
  const age = useStaleDataAge(query);
  const isOnline = useIsOnline();

  if (age === null) {
    return null;
  }
  return isOnline ? (
    <Notice
      icon="cloud-alert"
      message={t('query.refreshFailed', { age })}
      action={{ label: t('common:retry'), onPress: () => query.refetch() }}
      {...noticeProps}
    />
  ) : (
    <Notice
      icon="cloud-off-outline"
      message={t('query.offline', { age })}
      {...noticeProps}
    />
  );
}

function SuspensionState({ isCompact }: { isCompact?: boolean }) {
  const { t } = useTranslation('safety');
  const navigation = useAppNavigation();
  return (
    <MessageState
      icon="account-lock"
      color="warning"
      title={t('suspension.title')}
      message={t('suspension.message')}
      action={{
        label: t('support.contact'),
        variant: 'secondary',
        onPress: () => navigation.navigate('About'),
      }}
      isCompact={isCompact}
    />
  );
}

/** Selects the loading, error, stale or content state of a server query. It adds no container. */
export function ServerQueryView<Data>({
  query,
  skeleton,
  isCompact,
  noticeStyle,
  children,
}: ServerQueryViewProps<Data>) {
  const { t } = useTranslation(['account', 'common']);
  const { data, error } = query;

  // A permanent rejection, such as for a deleted club, makes the cached data wrong.
  if (data !== undefined && !isPermanentRejection(error)) {
    return (
      <>
        <StaleDataNotice query={query} style={noticeStyle} />
        {children(data)}
      </>
    );
  }
  if (!error) {
    return skeleton;
  }
  if (hasErrorCode(error, 'account_suspended')) {
    return <SuspensionState isCompact={isCompact} />;
  }
  const isOffline = isConnectionError(error);
  return (
    <MessageState
      icon={isOffline ? 'cloud-off-outline' : 'cloud-alert'}
      color={isOffline ? 'warning' : 'error'}
      title={t(isOffline ? 'query.offlineTitle' : 'query.errorTitle')}
      message={getApiErrorMessage(error)}
      action={{
        label: t('common:retry'),
        variant: 'secondary',
        onPress: () => query.refetch(),
      }}
      isCompact={isCompact}
    />
  );
}
