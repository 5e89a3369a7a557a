import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { Driver } from '../../../../common/api';
import { HexAvatar } from '../../../shared/components/HexAvatar';
import { NumberText } from '../../../shared/components/NumberText';
import { Text } from '../../../shared/components/Text';
import { Touchable } from '../../../shared/components/Touchable';
import { spacing } from '../../../shared/constants/theme';
import {
  getLeadingSide,
  SIDE_COLORS,
  type ComparisonSide,
  type ComparisonValues,
} from '../../../shared/game/comparison';
import { useDriverLabels } from '../../../shared/game/useDriverLabels';

interface ScoreboardProps {
  own: Driver;
  friend: Driver;
  /** Undefined until the statistics have loaded. */
  score: ComparisonValues | undefined;
  onFriendPress(): void;
}

const AVATAR_SIZE = 76;

function DriverSummary({
  driver,
  side,
}: {
  driver: Driver;
  side: ComparisonSide;
}) {
  const { name, carName } = useDriverLabels(driver);
  return (
    <>
      <HexAvatar
        name={driver.displayName}
        size={AVATAR_SIZE}
        color={SIDE_COLORS[side]}
      />
      <Text variant="row" numberOfLines={1} style={styles.name}>
        {name}
      </Text>
      {carName ? (
        <Text variant="caption" color="textSecondary" numberOfLines={1}>
          {carName}
        </Text>
      ) : null}
    </>
  );
}

function Score({ score }: Pick<ScoreboardProps, 'score'>) {
  const { t } = useTranslation(['friends', 'leaderboards']);
  if (!score) {
    return (
      <NumberText
        value={t('leaderboards:versus')}
        size={28}
        color="textMuted"
      />
    );
  }
  const leader = t(`headToHead.leader.${getLeadingSide(score) ?? 'none'}`);
  return (
    <View
      accessible
      aria-label={t('headToHead.score', { leader, ...score })}
      style={styles.score}
    >
      <NumberText
        value={`${score.own}–${score.rival}`}
        size={46}
        allowFontScaling={false}
      />
      <Text variant="label" color="textMuted" allowFontScaling={false}>
        {leader}
      </Text>
    </View>
  );
}

export function Scoreboard({
  own,
  friend,
  score,
  onFriendPress,
}: ScoreboardProps) {
  const { t } = useTranslation('friends');
  return (
    <View style={styles.scoreboard}>
      <View style={styles.column}>
        <DriverSummary driver={own} side="own" />
      </View>
      <Touchable
        aria-label={t('driverDetails', { name: friend.displayName })}
        onPress={onFriendPress}
        style={styles.column}
      >
        <DriverSummary driver={friend} side="rival" />
      </Touchable>
      <View style={styles.scoreArea}>
        <Score score={score} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  scoreboard: {
    flexDirection: 'row',
    gap: 2 * spacing.xxl,
    marginTop: spacing.xs,
  },
  column: { flex: 1, alignItems: 'center' },
  name: { marginTop: spacing.sm },
  // The score overlaps the columns, so that the names below it can be wider than the avatars.
  scoreArea: {
    position: 'absolute',
    left: 0,
    right: 0,
    height: AVATAR_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    pointerEvents: 'box-none',
  },
  score: { alignItems: 'center' },
});
