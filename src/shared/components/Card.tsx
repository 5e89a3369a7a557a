import { StyleSheet, View, type ViewProps } from 'react-native';
import { colors, radii, spacing } from '../constants/theme';

export function Card({ style, ...viewProps }: ViewProps) {
  return <View {...viewProps} style={[cardStyles.card, style]} />;
}

/** Exported for a `Touchable` that looks like a card. */
export const cardStyles = StyleSheet.create({
  card: {
    padding: spacing.lg,
    backgroundColor: colors.surface,
    borderRadius: radii.card,
    borderWidth: 1,
    borderColor: colors.surfaceRaised,
  },
});
