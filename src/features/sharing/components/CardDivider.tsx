import { StyleSheet, View } from 'react-native';
import { applyOpacity, colors } from '../../../shared/constants/theme';
import { BLOCK_HEIGHTS_PX } from '../utils/cardLayout';
import { convertToPoints } from '../utils/cardUnits';

const MARGIN_PX = 12;

export function CardDivider() {
  return <View style={styles.divider} />;
}

const styles = StyleSheet.create({
  divider: {
    height: convertToPoints(BLOCK_HEIGHTS_PX.divider - MARGIN_PX),
    marginBottom: convertToPoints(MARGIN_PX),
    borderBottomWidth: convertToPoints(2),
    borderColor: applyOpacity(colors.textSecondary, 0.2),
  },
});
