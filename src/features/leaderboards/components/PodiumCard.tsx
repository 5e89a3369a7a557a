import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type {
  Driver,
  LeaderboardMetric,
  LeaderboardRow,
} from '../../../../common/api';
import { HexBadge } from '../../../shared/components/HexBadge';
import { Icon } from '../../../shared/components/Icon';
import { NumberText } from '../../../shared/components/NumberText';
import { Text } from '../../../shared/components/Text';
import { TintedCard } from '../../../shared/components/TintedCard';
import { Touchable } from '../../../shared/components/Touchable';
import { colors, fonts, radii, spacing } from '../../../shared/constants/theme';
import { DriverAvatar } from '../../../shared/game/DriverAvatar';
import { getMedalColor } from '../../../shared/game/scores';
import { useRowLabels } from '../hooks/useRowLabels';

interface PodiumCardProps {
  row: LeaderboardRow;
  metric: LeaderboardMetric;
  onPress(driver: Driver): void;
}

const AVATAR_SIZE = 50;
const WINNER_AVATAR_SIZE = 68;

export function PodiumCard({ row, metric, onPress }: PodiumCardProps) {
  const { t } = useTranslation('leaderboards');
  const { isOwn, name, carName, score, accessibilityLabel } = useRowLabels(
    row,
    metric,
  );
  const color = getMedalColor(row.rank) ?? 'textSecondary';

  return (
    <Touchable
      aria-label={accessibilityLabel}
      disabled={row.isHidden}
      onPress={() => onPress(row)}
    >
      <TintedCard color={color} style={[styles.card, isOwn && styles.ownCard]}>
        <NumberText value={String(row.rank)} size={18} color={color} />
        <View style={styles.avatar}>
          <DriverAvatar
            driver={row}
            size={row.rank === 1 ? WINNER_AVATAR_SIZE : AVATAR_SIZE}
            color={color}
          />
        </View>
        <Text variant="control" numberOfLines={1} maxFontSizeMultiplier={1.2}>
          {row.isHidden ? t('hiddenOnPodium') : name}
        </Text>
        {/* The no-break space keeps the cards aligned if a driver has no car. */}
        <Text
          variant="small"
          color="textSecondary"
          numberOfLines={1}
          maxFontSizeMultiplier={1.2}
          style={styles.carName}
        >
          {carName ?? '\u00A0'}
        </Text>
        {/* Six digits fill the card's width on a small phone. */}
        <NumberText {...score} size={21} allowFontScaling={false} />
      </TintedCard>
    </Touchable>
  );
}

/** Fills the podium of a board with fewer than three drivers. */
export function VacantPodiumCard() {
  const { t } = useTranslation('leaderboards');
  return (
    <View style={[styles.card, styles.vacantCard]}>
      <HexBadge size={AVATAR_SIZE} color="border">
        <Icon name="steering" color="textMuted" />
      </HexBadge>
      <Text
        variant="caption"
        color="textMuted"
        align="center"
        maxFontSizeMultiplier={1.2}
      >
        {t('vacantRank')}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  card: {
    alignItems: 'center',
    paddingHorizontal: spacing.xs + 2,
    paddingTop: spacing.md,
    paddingBottom: spacing.sm + 2,
  },
  ownCard: { borderColor: colors.accent },
  vacantCard: {
    minHeight: 148,
    justifyContent: 'center',
    gap: spacing.sm,
    borderRadius: radii.card,
    borderWidth: 1,
    borderStyle: 'dashed',
    borderColor: colors.border,
  },
  avatar: { marginVertical: spacing.xs },
  carName: { marginBottom: 2, fontFamily: fonts.regular },
});
