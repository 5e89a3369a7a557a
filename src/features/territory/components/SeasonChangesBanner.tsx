import { StyleSheet, View } from 'react-native';
import type { SeasonChanges } from '../../../domain/season/seasonChanges';
import { Icon } from '../../../shared/components/Icon';
import { Text } from '../../../shared/components/Text';
import { applyOpacity, colors, spacing } from '../../../shared/constants/theme';
import { formatChanges } from '../utils/seasonText';
import { MAX_PANEL_FONT_SCALE } from './PanelCaption';

/** The top row of the season strip. */
export function SeasonChangesBanner({ changes }: { changes: SeasonChanges }) {
  const { lostCellCount, rankChange } = changes;
  const hasLoss =
    lostCellCount > 0 ||
    (rankChange !== null && rankChange.rank > rankChange.previousRank);
  const color = hasLoss ? 'otherCellColor' : 'success';

  return (
    <View
      style={[
        styles.banner,
        { backgroundColor: applyOpacity(colors[color], 0.1) },
      ]}
    >
      <Icon
        name={hasLoss ? 'flag-variant' : 'trending-up'}
        size={18}
        color={color}
      />
      <Text
        variant="control"
        color={color}
        maxFontSizeMultiplier={MAX_PANEL_FONT_SCALE}
        style={styles.text}
      >
        {formatChanges(changes)}
      </Text>
      <Icon name="chevron-right" size={18} color={color} />
    </View>
  );
}

const styles = StyleSheet.create({
  banner: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingVertical: spacing.sm,
    paddingHorizontal: spacing.md,
  },
  text: { flex: 1 },
});
