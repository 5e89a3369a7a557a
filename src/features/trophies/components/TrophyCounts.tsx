import { useTranslation } from 'react-i18next';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { TROPHY_KINDS, type TrophyKind } from '../../../../common/api';
import { NumberText } from '../../../shared/components/NumberText';
import { Text } from '../../../shared/components/Text';
import { TROPHY_COLORS, TrophyArtwork } from './TrophyArtwork';

interface TrophyCountsProps {
  counts: Record<TrophyKind, number>;
  style?: StyleProp<ViewStyle>;
}

/** A row with the medal and the count of each trophy kind that a driver has won. */
export function TrophyCounts({ counts, style }: TrophyCountsProps) {
  const { t } = useTranslation('trophies');
  const wonKinds = TROPHY_KINDS.filter(kind => counts[kind] > 0);

  return (
    <View style={[styles.row, style]}>
      <Text variant="label" color="textMuted" style={styles.title}>
        {t('title')}
      </Text>
      {wonKinds.map(kind => (
        <View
          key={kind}
          accessible
          aria-label={`${t(`kinds.${kind}.name`)}, ${t('wonCount', { count: counts[kind] })}`}
          style={styles.row}
        >
          <TrophyArtwork kind={kind} size={38} />
          <NumberText
            value={`×${counts[kind]}`}
            size={17}
            color={TROPHY_COLORS[kind]}
          />
        </View>
      ))}
      {wonKinds.length === 0 && (
        <Text variant="caption" color="textSecondary">
          {t('none')}
        </Text>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: 2 },
  title: { flexGrow: 1 },
});
