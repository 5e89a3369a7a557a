import { Fragment } from 'react';
import { StyleSheet, View } from 'react-native';
import { applyOpacity, colors, radii } from '../../../shared/constants/theme';
import type { CityLabel } from '../../../shared/map/utils/cityLabels';
import { convertBoxToStyle, convertToPoints } from '../utils/cardUnits';
import { TOWN_LABEL_PX } from '../utils/townLabels';
import { CardText } from './CardText';

interface CardTownLabelsProps {
  labels: readonly CityLabel[];
}

const DOT_SIZE_PX = 22;
/** Lets a name be wider than its estimated box. */
const NAME_OVERFLOW_PX = 40;

/** Render it in a view that covers the whole card. */
export function CardTownLabels({ labels }: CardTownLabelsProps) {
  return labels.map(({ city, dot, box }) => (
    <Fragment key={city.id}>
      <View
        style={[
          styles.dot,
          { left: convertToPoints(dot.x), top: convertToPoints(dot.y) },
        ]}
      />
      <View style={[styles.nameBox, convertBoxToStyle(box)]}>
        <View style={styles.name}>
          <CardText sizePx={TOWN_LABEL_PX.fontSize} font="semiBold">
            {city.name}
          </CardText>
        </View>
      </View>
    </Fragment>
  ));
}

const styles = StyleSheet.create({
  dot: {
    position: 'absolute',
    width: convertToPoints(DOT_SIZE_PX),
    height: convertToPoints(DOT_SIZE_PX),
    margin: -convertToPoints(DOT_SIZE_PX / 2),
    borderRadius: radii.full,
    borderWidth: convertToPoints(4),
    borderColor: colors.background,
    backgroundColor: colors.textPrimary,
  },
  nameBox: {
    alignItems: 'center',
    marginHorizontal: -convertToPoints(NAME_OVERFLOW_PX),
  },
  name: {
    flex: 1,
    justifyContent: 'center',
    paddingHorizontal: convertToPoints(TOWN_LABEL_PX.sidePadding),
    borderRadius: radii.full,
    backgroundColor: applyOpacity(colors.background, 0.66),
  },
});
