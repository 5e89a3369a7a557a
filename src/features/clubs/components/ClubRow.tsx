import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { ClubSummary } from '../../../../common/api';
import { NumberText } from '../../../shared/components/NumberText';
import { RowCard } from '../../../shared/components/RowCard';
import { Text } from '../../../shared/components/Text';
import { spacing } from '../../../shared/constants/theme';
import { ClubCrest } from '../../../shared/game/ClubCrest';
import { formatCellCount } from '../../../shared/game/scores';
import { selectCrest } from '../../../shared/game/selectCrest';
import { useFormatters } from '../../../shared/hooks/useFormatters';
import { RankNumber } from '../../leaderboards';

interface ClubRowProps {
  club: ClubSummary & { rank?: number };
  isOwn?: boolean;
  onPress(clubId: string): void;
}

export const ClubRow = memo(function ClubRowContent({
  club,
  isOwn = false,
  onPress,
}: ClubRowProps) {
  const { t } = useTranslation('clubs');
  const { value, unit } = formatCellCount(useFormatters(), club.cellCount);

  return (
    <RowCard onPress={() => onPress(club.id)}>
      {club.rank !== undefined && <RankNumber rank={club.rank} />}
      <ClubCrest crest={selectCrest(club.name, isOwn)} size={48} />
      <View style={styles.text}>
        <Text variant="row" numberOfLines={1}>
          {club.name}
        </Text>
        <Text
          variant="caption"
          color={isOwn ? 'clubCellColor' : 'textSecondary'}
          numberOfLines={1}
        >
          {`${t('memberCount', { count: club.memberCount })} · ${isOwn ? t('sections.ownClub') : club.city.name}`}
        </Text>
      </View>
      <NumberText
        value={value}
        // The heading of a ranking names the unit.
        unit={club.rank === undefined ? unit : undefined}
        size={21}
        style={styles.cellCount}
      />
    </RowCard>
  );
});

const styles = StyleSheet.create({
  text: { flex: 1, marginLeft: spacing.xs },
  cellCount: { marginHorizontal: spacing.xs },
});
