import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet } from 'react-native';
import type { Driver } from '../../../../common/api';
import { Button } from '../../../shared/components/Button';
import { IconButton } from '../../../shared/components/IconButton';
import { colors, sizes, spacing } from '../../../shared/constants/theme';
import { useApiAction } from '../../../shared/hooks/useApiAction';
import { useFriendRequestUpdate } from '../hooks/friendQueries';

interface FriendRequestButtonsProps {
  driver: Driver;
  relation: 'none' | 'incoming';
}

/** Sends a request to `driver`, or answers the one from `driver`. */
export function FriendRequestButtons({
  driver,
  relation,
}: FriendRequestButtonsProps) {
  const { t } = useTranslation('friends');
  const { updateRequest, isActionPending } = useFriendRequestUpdate(driver);
  const { run } = useApiAction(updateRequest);
  const name = driver.displayName;
  const isIncoming = relation === 'incoming';
  const mainAction = isIncoming ? 'accept' : 'send';

  const declineButton = isActionPending('decline') ? (
    <ActivityIndicator color={colors.textSecondary} style={styles.spinner} />
  ) : (
    <IconButton
      isPlain
      icon="close"
      color="textSecondary"
      accessibilityLabel={t('actions.decline.labelWithName', { name })}
      onPress={() => run('decline')}
    />
  );
  return (
    <>
      {isIncoming && declineButton}
      <Button
        isCompact
        variant="text"
        label={t(isIncoming ? 'accept' : 'add')}
        icon={isIncoming ? undefined : 'account-plus'}
        accessibilityLabel={t(`actions.${mainAction}.labelWithName`, { name })}
        isLoading={isActionPending(mainAction)}
        onPress={() => run(mainAction)}
        style={styles.button}
      />
    </>
  );
}

const styles = StyleSheet.create({
  button: { marginRight: spacing.xs, backgroundColor: colors.surfaceAccent },
  spinner: { width: sizes.touchTarget },
});
