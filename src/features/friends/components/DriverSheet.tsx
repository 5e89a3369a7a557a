import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { Driver, FriendRelation } from '../../../../common/api';
import { Button } from '../../../shared/components/Button';
import { ErrorNotice } from '../../../shared/components/ErrorNotice';
import { HexAvatar } from '../../../shared/components/HexAvatar';
import { ServerQueryView } from '../../../shared/components/ServerQueryView';
import { Skeleton, SkeletonBlock } from '../../../shared/components/Skeleton';
import { Text } from '../../../shared/components/Text';
import { radii, sizes, spacing } from '../../../shared/constants/theme';
import { useInlineApiAction } from '../../../shared/hooks/useApiAction';
import { formatCarName } from '../../../shared/utils/drivers';
import { DriverSafetySheet } from '../../safety';
import {
  useFriendRelation,
  useFriendRequestUpdate,
  type FriendRequestAction,
} from '../hooks/friendQueries';

interface DriverSheetProps {
  driver: Driver;
  onClose(): void;
}

const AVATAR_SIZE = 64;

const ACTIONS_BY_RELATION: Record<FriendRelation, FriendRequestAction[]> = {
  none: ['send'],
  incoming: ['accept', 'decline'],
  outgoing: ['cancel'],
  friend: [],
};

function RelationDetails({
  driver,
  relation,
  onClose,
}: DriverSheetProps & { relation: FriendRelation }) {
  const { t } = useTranslation('friends');
  const { updateRequest, isActionPending } = useFriendRequestUpdate(
    driver,
    onClose,
  );
  const { run, errorMessage } = useInlineApiAction(updateRequest);

  return (
    <>
      <View style={styles.summary}>
        <HexAvatar name={driver.displayName} size={AVATAR_SIZE} />
        <View style={styles.text}>
          {driver.car && <Text variant="row">{formatCarName(driver.car)}</Text>}
          <Text variant="caption" color="textSecondary">
            {t(`relations.${relation}`)}
          </Text>
        </View>
      </View>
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

/** Shows another driver, with the friend request actions that apply. It is visible while mounted. */
export function DriverSheet({ driver, onClose }: DriverSheetProps) {
  const relationQuery = useFriendRelation(driver.userId);
  return (
    <DriverSafetySheet driver={driver} onClose={onClose}>
      <ServerQueryView
        isCompact
        query={relationQuery}
        skeleton={
          <Skeleton style={styles.skeleton}>
            <SkeletonBlock height={AVATAR_SIZE} />
            <SkeletonBlock height={sizes.button} borderRadius={radii.full} />
          </Skeleton>
        }
      >
        {({ relation }) => (
          <RelationDetails
            driver={driver}
            relation={relation}
            onClose={onClose}
          />
        )}
      </ServerQueryView>
    </DriverSafetySheet>
  );
}

const styles = StyleSheet.create({
  summary: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    marginBottom: spacing.xs,
  },
  text: { flex: 1 },
  skeleton: { gap: spacing.lg },
});
