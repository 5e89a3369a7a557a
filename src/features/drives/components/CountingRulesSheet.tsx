import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { BottomSheet } from '../../../shared/components/BottomSheet';
import { Notice } from '../../../shared/components/Notice';
import { Text } from '../../../shared/components/Text';
import { colors, radii, spacing } from '../../../shared/constants/theme';
import { SECTION_RULES } from '../utils/countingRules';
import type { StatisticSectionName } from '../utils/statisticItems';
import { CountingRuleRow } from './CountingRuleRow';

interface CountingRulesSheetProps {
  sectionName: StatisticSectionName;
  onClose(): void;
}

const LEGEND_ENTRIES = ['counted', 'ignored'] as const;

/** Explains what the statistics of one section count and what they leave out. */
export function CountingRulesSheet({
  sectionName,
  onClose,
}: CountingRulesSheetProps) {
  const { t } = useTranslation(['countingRules', 'driveDetail']);
  return (
    <BottomSheet isVisible title={t('title')} onClose={onClose}>
      <View style={styles.header}>
        <Text variant="label" color="textMuted" style={styles.sectionName}>
          {t(`driveDetail:sections.${sectionName}`)}
        </Text>
        {LEGEND_ENTRIES.map(entry => (
          <View key={entry} aria-hidden style={styles.legendEntry}>
            <View
              style={[
                styles.swatch,
                entry === 'counted' && styles.countedSwatch,
              ]}
            />
            <Text variant="small" color="textSecondary">
              {t(`legend.${entry}`)}
            </Text>
          </View>
        ))}
      </View>
      {SECTION_RULES[sectionName].map(ruleName => (
        <CountingRuleRow key={ruleName} ruleName={ruleName} />
      ))}
      <Notice
        icon="information-outline"
        color="textSecondary"
        message={t(`notes.${sectionName}`)}
      />
    </BottomSheet>
  );
}

const styles = StyleSheet.create({
  header: { flexDirection: 'row', flexWrap: 'wrap', columnGap: spacing.md },
  sectionName: { flexGrow: 1 },
  legendEntry: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs },
  swatch: {
    width: 14,
    height: 2,
    borderRadius: radii.full,
    backgroundColor: colors.textMuted,
  },
  countedSwatch: { height: 4, backgroundColor: colors.accent },
});
