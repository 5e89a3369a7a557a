import { StyleSheet, View } from 'react-native';
import type { CardContent } from '../utils/cardContent';
import { BLOCK_HEIGHTS_PX, type CardVariant } from '../utils/cardLayout';
import { convertToPoints } from '../utils/cardUnits';
import { CardLabel, CardNumber } from './CardText';

interface CardTotalsProps extends Pick<CardContent, 'distance' | 'totals'> {
  variant: CardVariant;
}

/** The numbers shrink in proportion if they have more than `maxDigitCount` digits together. */
const NUMBER_SIZES = {
  simple: { distancePx: 260, totalPx: 132, maxDigitCount: 6 },
  detailed: { distancePx: 184, totalPx: 104, maxDigitCount: 9 },
};

/** The line box extends this fraction of the font size below the digits. */
const DESCENT_FACTOR = 0.2;

export function CardTotals({ variant, distance, totals }: CardTotalsProps) {
  const { distancePx, totalPx, maxDigitCount } = NUMBER_SIZES[variant];
  const statistics = [distance, ...totals];
  const digits = statistics
    .map(({ value }) => value.replace(/\D/g, ''))
    .join('');
  const scale = Math.min(1, maxDigitCount / digits.length);

  return (
    <View
      style={[
        styles.totals,
        { height: convertToPoints(BLOCK_HEIGHTS_PX[`${variant}Totals`]) },
      ]}
    >
      {statistics.map(({ label, value, unit }, index) => {
        const sizePx = scale * (index === 0 ? distancePx : totalPx);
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
