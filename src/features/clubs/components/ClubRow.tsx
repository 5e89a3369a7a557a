import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { ClubSummary } from '../../../../common/api';
import { NumberText } from '../../../shared/components/NumberText';
import { RowCard } from '../../../shared/components/RowCard';
import { Text } from '../../../shared/components/Text';
import { spacing } from '../../../shared/constants/theme';
import { useFormatters } from '../../../shared/hooks/useFormatters';
import { selectCrest } from '../utils/selectCrest';
import { ClubCrest } from './ClubCrest';

interface ClubRowProps {
  club: ClubSummary;
  onPress(clubId: string): void;
}

export const ClubRow = memo(function ClubRowContent({
  club,
  onPress,
}: ClubRowProps) {
  const { t } = useTranslation('clubs');
  const { formatNumber } = useFormatters();

  return (
    <RowCard onPress={() => onPress(club.id)}>
      <ClubCrest crest={selectCrest(club.name, false)} size={48} />
      <View style={styles.text}>
        <Text variant="row" numberOfLines={1}>
          {club.name}
        </Text>
        <Text variant="caption" color="textSecondary" numberOfLines={1}>
          {`${t('memberCount', { count: club.memberCount })} · ${club.city.name}`}
        </Text>
      </View>
      <NumberText
        value={formatNumber(club.cellCount)}
        unit={t('cellUnit', { count: club.cellCount })}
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
