import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import { colors, radii, sizes, spacing } from '../../../shared/constants/theme';
import { useAppNavigation } from '../../../shared/hooks/useAppNavigation';
import type { TripEntry } from '../../../shared/types/history';
import { EntryRow, type RowVariant } from '../../drives';

interface TripRowProps {
  trip: TripEntry;
  variant: RowVariant;
}

const EDGE_HEIGHT = 6;

/** The edge of a second card makes the row look like a stack of drives. */
export const TripRow = memo(function TripRowContent({
  trip,
  variant,
}: TripRowProps) {
  const navigation = useAppNavigation();
  return (
    <View style={styles.stack}>
      <View style={styles.lowerCard} />
      <EntryRow
        entry={trip}
        variant={variant}
        onPress={() => navigation.navigate('TripDetail', { tripId: trip.id })}
      />
    </View>
  );
});

const styles = StyleSheet.create({
  stack: { paddingBottom: EDGE_HEIGHT },
  lowerCard: {
    position: 'absolute',
    top: EDGE_HEIGHT,
    left: sizes.screenMargin + spacing.md,
    right: sizes.screenMargin + spacing.md,
    bottom: spacing.sm,
    backgroundColor: colors.border,
    borderRadius: radii.card,
  },
});
