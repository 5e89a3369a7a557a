import { StyleSheet, View } from 'react-native';
import { sumNumbers } from '../../../shared/utils/numbers';
import type { CardStatistic } from '../utils/cardContent';
import { BLOCK_HEIGHTS_PX, type CardVariant } from '../utils/cardLayout';
import { convertToPoints } from '../utils/cardUnits';
import { CardLabel, CardNumber } from './CardText';

interface CardTotalsProps {
  /** The first is set largest. */
  statistics: readonly CardStatistic[];
  variant: CardVariant;
}

/** The numbers shrink in proportion if they have more than `maxDigitCount` digits together. */
const NUMBER_SIZES = {
  simple: { firstPx: 260, otherPx: 132, maxDigitCount: 6 },
  detailed: { firstPx: 184, otherPx: 104, maxDigitCount: 9 },
};

/** A shorter number takes the width of its label. */
const MIN_DIGIT_COUNT = 3;

/** The line box extends this fraction of the font size below the digits. */
const DESCENT_FACTOR = 0.2;

export function CardTotals({ variant, statistics }: CardTotalsProps) {
  const { firstPx, otherPx, maxDigitCount } = NUMBER_SIZES[variant];
  const digitCounts = statistics.map(({ value }) =>
    Math.max(MIN_DIGIT_COUNT, value.replace(/\D/g, '').length),
  );
  const scale = Math.min(1, maxDigitCount / sumNumbers(digitCounts));

  return (
    <View
      style={[
        styles.totals,
        { height: convertToPoints(BLOCK_HEIGHTS_PX[`${variant}Totals`]) },
      ]}
    >
      {statistics.map(({ label, value, unit }, index) => {
        const sizePx = scale * (index === 0 ? firstPx : otherPx);
        return (
          <View key={label}>
            <View
              style={{
                marginBottom: -convertToPoints(sizePx * DESCENT_FACTOR),
              }}
            >
              <CardNumber value={value} unit={unit} sizePx={sizePx} />
            </View>
            <View style={styles.label}>
              <CardLabel>{label}</CardLabel>
            </View>
          </View>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  totals: {
    flexDirection: 'row',
    alignItems: 'flex-end',
    justifyContent: 'space-between',
  },
  label: { marginTop: convertToPoints(20) },
});
