import { StyleSheet, View } from 'react-native';
import { EdgeFade } from '../../../shared/components/EdgeFade';
import { colors, sizes, spacing } from '../../../shared/constants/theme';
import { useBottomPadding } from '../../../shared/hooks/useBottomPadding';
import { RankedDriverRow, type RankedDriverRowProps } from './RankedDriverRow';

/** The signed-in driver's row, below the list. The rows above it fade out. */
export function PinnedOwnRow(rowProps: Omit<RankedDriverRowProps, 'style'>) {
  const paddingBottom = useBottomPadding();
  return (
    <View testID="own-row" style={{ paddingBottom }}>
      <View>
        <EdgeFade edge="bottom" height={spacing.xl} />
      </View>
      <RankedDriverRow {...rowProps} style={styles.row} />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { marginHorizontal: sizes.screenMargin, borderColor: colors.accent },
});
