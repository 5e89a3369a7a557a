import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { DAY_MS, SECOND_MS } from '../../../../common/units';
import { Text } from '../../../shared/components/Text';
import {
  applyOpacity,
  colors,
  radii,
  spacing,
} from '../../../shared/constants/theme';
import { useFormatters } from '../../../shared/hooks/useFormatters';
import { BADGE_SIZE } from './TimelineRow';

interface TimelineBreakProps {
  durationMs: number;
  isActive: boolean;
}

const LINE_WIDTH = 2;

/** Joins the badges of two rows. */
export function TimelineBreak({ durationMs, isActive }: TimelineBreakProps) {
  const { t } = useTranslation(['trips', 'drives']);
  const { formatDuration } = useFormatters();
  const duration =
    durationMs < DAY_MS
      ? formatDuration(durationMs / SECOND_MS).text
      : t('drives:dayCount', { count: Math.round(durationMs / DAY_MS) });

  return (
    <View style={styles.row}>
      <View style={[styles.line, isActive && styles.activeLine]} />
      <Text
        variant="small"
        color="textMuted"
        maxFontSizeMultiplier={1.4}
        style={styles.text}
      >
        {t('parked', { duration })}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: spacing.md },
  line: {
    width: LINE_WIDTH,
    marginHorizontal: (BADGE_SIZE - LINE_WIDTH) / 2,
    backgroundColor: colors.border,
    borderRadius: radii.full,
  },
  activeLine: { backgroundColor: applyOpacity(colors.accent, 0.6) },
  text: { paddingVertical: spacing.xs },
});
