import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { ClubSummary } from '../../../../common/api';
import { Statistic } from '../../../shared/components/Statistic';
import { colors, spacing } from '../../../shared/constants/theme';
import { useFormatters } from '../../../shared/hooks/useFormatters';

interface ClubTotalsProps {
  club: ClubSummary;
}

export function ClubTotals({ club }: ClubTotalsProps) {
  const { t } = useTranslation('clubs');
  const { formatArea, formatNumber } = useFormatters();
  const totals = [
    {
      label: t('totals.cells', { count: club.cellCount }),
      value: formatNumber(club.cellCount),
    },
    { label: t('totals.area'), ...formatArea(club.areaM2) },
    {
      label: t('totals.members', { count: club.memberCount }),
      value: formatNumber(club.memberCount),
    },
  ];

  return (
    <View style={styles.totals}>
      {totals.map(total => (
        <Statistic
          key={total.label}
          {...total}
          size={28}
          style={styles.total}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  totals: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    gap: spacing.md,
    paddingTop: spacing.md,
    paddingHorizontal: spacing.xs,
    borderTopWidth: 1,
    borderTopColor: colors.border,
  },
  total: { flexGrow: 1 },
});
