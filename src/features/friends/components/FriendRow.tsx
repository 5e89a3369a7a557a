import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { Driver, Friend, FriendRelation } from '../../../../common/api';
import { Icon } from '../../../shared/components/Icon';
import { NumberText } from '../../../shared/components/NumberText';
import { RowCard } from '../../../shared/components/RowCard';
import { Text } from '../../../shared/components/Text';
import { DriverIdentity } from '../../../shared/game/DriverIdentity';
import { formatCellCount } from '../../../shared/game/scores';
import { useFormatters } from '../../../shared/hooks/useFormatters';
import { FriendRequestButtons } from './FriendRequestButtons';

interface FriendRowProps {
  driver: Friend;
  relation: FriendRelation;
  onPress(driver: Driver): void;
}

function SeasonTotals({ cellCount, distanceM }: NonNullable<Friend['season']>) {
  const formatters = useFormatters();
  return (
    <View style={styles.totals}>
      <NumberText {...formatCellCount(formatters, cellCount)} size={21} />
      <Text variant="caption" color="textSecondary" maxFontSizeMultiplier={1.2}>
        {formatters.formatDistance(distanceM).text}
      </Text>
    </View>
  );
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
          {driver.season ? (
            <SeasonTotals {...driver.season} />
          ) : (
            <Text
              variant="captionStrong"
              color="textMuted"
              maxFontSizeMultiplier={1.2}
            >
              {t(relation === 'friend' ? 'compare' : 'requested')}
            </Text>
          )}
          <Icon name="chevron-right" color="textMuted" />
        </>
      )}
    </RowCard>
  );
});

const styles = StyleSheet.create({ totals: { alignItems: 'flex-end' } });
