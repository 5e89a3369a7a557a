import { StyleSheet } from 'react-native';
import { NumberText } from '../../../shared/components/NumberText';
import { getMedalColor } from '../../../shared/game/scores';
import { useFormatters } from '../../../shared/hooks/useFormatters';

interface RankNumberProps {
  rank: number | null;
}

export function RankNumber({ rank }: RankNumberProps) {
  const { formatNumber } = useFormatters();
  return (
    <NumberText
      value={rank === null ? '–' : formatNumber(rank)}
      size={18}
      color={getMedalColor(rank) ?? 'textSecondary'}
      style={styles.rank}
    />
  );
}

const styles = StyleSheet.create({ rank: { minWidth: 28, flexShrink: 0 } });
