import type {
  FeatureCollection,
  MultiPolygon,
  Polygon,
  Position,
} from 'geojson';
import { feature } from 'topojson-client';
import topologyJson from 'world-atlas/countries-50m.json?raw';
import { wrapDegrees } from '../../../common/geo';

/** Its ring encloses the pole, which Web Mercator cannot draw. */
const ANTARCTICA_ID = '010';

/** The source's rings jump by 360° where they cross the antimeridian. */
function unwrapRing(ring: Position[]): Position[] {
  let longitude = ring[0]![0]!;
  return ring.map(position => {
    longitude += wrapDegrees(position[0]! - longitude);
    return [longitude, position[1]!];
  });
}

/** Decodes Natural Earth's 1:50m countries (public domain). */
export function buildCountryOutlines(): MultiPolygon {
  const topology: Parameters<typeof feature>[0] = JSON.parse(topologyJson);
  const { features } = feature(
    topology,
    topology.objects.countries!,
  ) as FeatureCollection<Polygon | MultiPolygon>;
  return {
    type: 'MultiPolygon',
    coordinates: features
      .filter(country => country.id !== ANTARCTICA_ID)
      .flatMap(({ geometry }) =>
        geometry.type === 'Polygon'
          ? [geometry.coordinates]
          : geometry.coordinates,
      )
      .map(rings => rings.map(unwrapRing)),
  };
}
