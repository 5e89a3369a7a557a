import { ActivityIndicator, StyleSheet, View } from 'react-native';
import Svg from 'react-native-svg';
import type { CarModel } from '../../../../common/api';
import { Icon } from '../../../shared/components/Icon';
import { Text } from '../../../shared/components/Text';
import { Touchable } from '../../../shared/components/Touchable';
import { colors, spacing } from '../../../shared/constants/theme';
import { formatCarName } from '../../../shared/utils/drivers';
import { CAR_SHAPES, CAR_VIEW_WIDTH, GROUND_Y } from '../constants/carShapes';
import { getBodyStyle } from '../utils/getBodyStyle';
import { CarOutline } from './CarOutline';

interface CarRowProps {
  car: CarModel;
  isSelected: boolean;
  isSaving: boolean;
  onPress(): void;
}

const OUTLINE_STROKE_WIDTH = 8;

export function CarRow({ car, isSelected, isSaving, onPress }: CarRowProps) {
  return (
    <Touchable
      role="radio"
      aria-label={formatCarName(car)}
      aria-checked={isSelected}
      aria-busy={isSaving}
      onPress={onPress}
      style={styles.row}
    >
      <Svg
        width={76}
        height={30}
        viewBox={`0 0 ${CAR_VIEW_WIDTH} ${GROUND_Y + OUTLINE_STROKE_WIDTH}`}
      >
        <CarOutline
          shape={CAR_SHAPES[getBodyStyle(car)]}
          color={isSelected ? 'accent' : 'textMuted'}
          strokeWidth={OUTLINE_STROKE_WIDTH}
        />
      </Svg>
      <View style={styles.name}>
        <Text variant="row" color={isSelected ? 'accent' : 'textPrimary'}>
          {car.model}
        </Text>
        <Text variant="caption" color="textSecondary">
          {car.make}
        </Text>
      </View>
      {isSaving ? (
        <ActivityIndicator color={colors.accent} />
      ) : (
        isSelected && <Icon name="check-circle" color="accent" />
      )}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: 60,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingVertical: spacing.sm,
  },
  name: { flex: 1 },
});
