import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Card } from '../../../shared/components/Card';
import { Icon } from '../../../shared/components/Icon';
import { Text } from '../../../shared/components/Text';
import { Touchable } from '../../../shared/components/Touchable';
import { sizes, spacing } from '../../../shared/constants/theme';
import type { DriveEventType } from '../../../shared/types/driveStatistics';
import type {
  StatisticItem,
  StatisticSectionName,
} from '../utils/statisticItems';
import { CountingRulesSheet } from './CountingRulesSheet';
import { StatisticTile } from './StatisticTile';

interface StatisticSectionProps {
  sectionName: StatisticSectionName;
  items: StatisticItem[];
  /** Says why some items were not measured. */
  footnote?: string;
  onShowEvents(eventType: DriveEventType): void;
  /** Shown between the title and the items. */
  children?: ReactNode;
}

export function StatisticSection({
  sectionName,
  items,
  footnote,
  onShowEvents,
  children,
}: StatisticSectionProps) {
  const { t } = useTranslation(['driveDetail', 'countingRules']);
  const [areRulesVisible, setAreRulesVisible] = useState(false);
  const title = t(`sections.${sectionName}`);

  return (
    <Card style={styles.card}>
      <View style={styles.header}>
        <Text
          role="heading"
          variant="label"
          color="textMuted"
          maxFontSizeMultiplier={1.4}
        >
          {title}
        </Text>
        <Touchable
          aria-label={t('countingRules:openLabel', { section: title })}
          onPress={() => setAreRulesVisible(true)}
          style={styles.rulesButton}
        >
          <Text
            variant="small"
            color="textSecondary"
            maxFontSizeMultiplier={1.4}
          >
            {t('countingRules:title')}
          </Text>
          <Icon name="information-outline" size={18} color="accent" />
        </Touchable>
      </View>
      {children}
      <View style={styles.grid}>
        {items.map(item => (
          <StatisticTile
            key={item.label}
            {...item}
            onShowEvents={onShowEvents}
          />
        ))}
      </View>
      {footnote ? (
        <Text variant="caption" color="textMuted" style={styles.footnote}>
          {footnote}
        </Text>
      ) : null}
      {areRulesVisible && (
        <CountingRulesSheet
          sectionName={sectionName}
          onClose={() => setAreRulesVisible(false)}
        />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { paddingTop: 0, paddingBottom: spacing.sm },
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
  },
  rulesButton: {
    minHeight: sizes.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
  },
  grid: { flexDirection: 'row', flexWrap: 'wrap' },
  footnote: { marginTop: spacing.xs, marginBottom: spacing.sm },
});
