import { Fragment, memo, useEffect, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import {
  findLargestCitiesInBounds,
  type City,
} from '../../../../common/cities';
import {
  computeViewport,
  createProjection,
  type Size,
} from '../../../domain/geometry/camera';
import { Text } from '../../components/Text';
import {
  applyOpacity,
  colors,
  mapColors,
  radii,
  spacing,
} from '../../constants/theme';
import type { MapCamera, MapInsets, MapSource } from '../../types/map';
import { logRejection } from '../../utils/logError';
import { layOutCityLabels } from '../utils/cityLabels';
import { ORNAMENT_HEIGHT } from '../utils/ornamentPosition';
import { getPositions } from '../utils/svgPaths';

/** The names stay inside the insets. */
interface CityLabelsProps extends MapInsets {
  camera: MapCamera;
  size: Size;
  sources: readonly MapSource[];
}

const CANDIDATE_COUNT = 60;
const DOT_SIZE = 5;
/** Lets a name be wider than its estimated box. */
const NAME_OVERFLOW = 24;

export const CityLabels = memo(
  ({ camera, size, sources, ...insets }: CityLabelsProps) => {
    const [cities, setCities] = useState<City[]>([]);

    useEffect(() => {
      const { bounds } = computeViewport(camera, size);
      logRejection(
        'Loading city labels',
        findLargestCitiesInBounds(bounds, CANDIDATE_COUNT).then(setCities),
      );
    }, [camera, size]);

    const projection = createProjection(camera, size);
    const area = {
      ...insets,
      right: size.width - insets.right,
      bottom: size.height - insets.bottom - ORNAMENT_HEIGHT,
    };
    const routePoints = sources
      .flatMap(source => source.features)
      .filter(feature => feature.geometry.type !== 'Polygon')
      .flatMap(feature => projection.projectPositions(getPositions(feature)));

    return layOutCityLabels(cities, projection, area, routePoints).map(
      ({ city, dot, box }) => (
        <Fragment key={city.id}>
          <View style={[styles.dot, { left: dot.x, top: dot.y }]} />
          <View
            style={[
              styles.nameBox,
              { top: box.top, left: box.left, right: size.width - box.right },
            ]}
          >
            <Text
              variant="label"
              color="textSecondary"
              numberOfLines={1}
              allowFontScaling={false}
              style={styles.name}
            >
              {city.name}
            </Text>
          </View>
        </Fragment>
      ),
    );
  },
);

const styles = StyleSheet.create({
  dot: {
    position: 'absolute',
    width: DOT_SIZE,
    height: DOT_SIZE,
    margin: -DOT_SIZE / 2,
    borderRadius: radii.full,
    backgroundColor: colors.textSecondary,
  },
  nameBox: {
    position: 'absolute',
    alignItems: 'center',
    marginHorizontal: -NAME_OVERFLOW,
  },
  name: {
    paddingHorizontal: spacing.xs,
    borderRadius: spacing.xs,
    overflow: 'hidden',
    backgroundColor: applyOpacity(mapColors.land, 0.8),
  },
});
