import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import type { Driver, FriendRelation } from '../../../../common/api';
import { Icon } from '../../../shared/components/Icon';
import { RowCard } from '../../../shared/components/RowCard';
import { Text } from '../../../shared/components/Text';
import { DriverIdentity } from '../../../shared/game/DriverIdentity';
import { FriendRequestButtons } from './FriendRequestButtons';

interface FriendRowProps {
  driver: Driver;
  relation: FriendRelation;
  onPress(driver: Driver): void;
}

export const FriendRow = memo(function FriendRowContent({
  driver,
  relation,
  onPress,
}: FriendRowProps) {
  const { t } = useTranslation('friends');
  const hasButtons = relation === 'none' || relation === 'incoming';

  return (
    <RowCard
      onPress={() => onPress(driver)}
      actions={
        // The key resets the pending state when the list recycles this row.
        hasButtons && (
          <FriendRequestButtons
            key={driver.userId}
            driver={driver}
            relation={relation}
          />
        )
      }
    >
      <DriverIdentity driver={driver} />
      {!hasButtons && (
        <>
          <Text
            variant="captionStrong"
            color="textMuted"
            maxFontSizeMultiplier={1.2}
          >
            {t(relation === 'friend' ? 'compare' : 'requested')}
          </Text>
          <Icon name="chevron-right" color="textMuted" />
        </>
      )}
    </RowCard>
  );
});
