import { StyleSheet, View } from 'react-native';
import { colors } from '../../../shared/constants/theme';

export function RowSeparator() {
  return <View style={styles.separator} />;
}

const styles = StyleSheet.create({
  separator: { height: 1, backgroundColor: colors.surfaceRaised },
});
