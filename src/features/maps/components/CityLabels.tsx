import { memo, useEffect, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import {
  findLargestCitiesInBounds,
  type City,
} from '../../../../common/cities';
import { Text } from '../../../shared/components/Text';
import {
  applyOpacity,
  colors,
  mapColors,
  radii,
  spacing,
} from '../../../shared/constants/theme';
import type { MapCamera } from '../../../shared/types/map';
import { logRejection } from '../../../shared/utils/logError';
import { computeViewport, createProjection, type Size } from '../utils/camera';
import { CITY_LABEL_WIDTH, layOutCityLabels } from '../utils/cityLabels';

interface CityLabelsProps {
  camera: MapCamera;
  size: Size;
}

const CANDIDATE_COUNT = 80;
const DOT_SIZE = 5;

export const CityLabels = memo(({ camera, size }: CityLabelsProps) => {
  const [cities, setCities] = useState<City[]>([]);

  useEffect(() => {
    const { bounds } = computeViewport(camera, size);
    logRejection(
      'Loading city labels',
      findLargestCitiesInBounds(bounds, CANDIDATE_COUNT).then(setCities),
    );
  }, [camera, size]);

  return layOutCityLabels(cities, createProjection(camera, size)).map(
    ({ city, x, y }) => (
      <View key={city.id} style={[styles.label, { left: x, top: y }]}>
        <View style={styles.dot} />
        <Text
          variant="label"
          color="textSecondary"
          align="center"
          numberOfLines={2}
          allowFontScaling={false}
          style={styles.name}
        >
          {city.name}
        </Text>
      </View>
    ),
  );
});

const styles = StyleSheet.create({
  label: {
    position: 'absolute',
    width: CITY_LABEL_WIDTH,
    marginLeft: -CITY_LABEL_WIDTH / 2,
    marginTop: -DOT_SIZE / 2,
    alignItems: 'center',
    gap: spacing.xs,
  },
  dot: {
    width: DOT_SIZE,
    height: DOT_SIZE,
    borderRadius: radii.full,
    backgroundColor: colors.textSecondary,
  },
  name: {
    paddingHorizontal: spacing.xs,
    borderRadius: spacing.xs,
    overflow: 'hidden',
    backgroundColor: applyOpacity(mapColors.land, 0.8),
  },
});
