import { StyleSheet, View, type ViewProps } from 'react-native';
import { colors, radii, spacing } from '../../../shared/constants/theme';

/** A passive, fully rounded row over the map. Screen readers announce it as one element. */
export function MapBadge(viewProps: Omit<ViewProps, 'style'>) {
  return <View accessible {...viewProps} style={styles.badge} />;
}

const styles = StyleSheet.create({
  badge: {
    minHeight: 34,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: spacing.md,
    backgroundColor: colors.surface,
    borderRadius: radii.full,
    borderWidth: 1,
    borderColor: colors.border,
  },
});
