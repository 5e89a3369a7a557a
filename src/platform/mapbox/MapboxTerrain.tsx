import { Atmosphere, RasterDemSource, Terrain } from '@rnmapbox/maps';
import { colors, mapColors } from '../../shared/constants/theme';

const TERRAIN_STYLE = { exaggeration: 1.2 };

const ATMOSPHERE_STYLE = {
  color: colors.textSecondary,
  highColor: mapColors.horizon,
  spaceColor: mapColors.sky,
  horizonBlend: 0.06,
  starIntensity: 0,
};

export function MapboxTerrain() {
  return (
    <RasterDemSource
      id="terrain"
      url="mapbox://mapbox.mapbox-terrain-dem-v1"
      tileSize={514}
      maxZoomLevel={14}
    >
      <Atmosphere style={ATMOSPHERE_STYLE} />
      <Terrain style={TERRAIN_STYLE} />
    </RasterDemSource>
  );
}
