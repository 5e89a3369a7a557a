import { interpolateCoordinate, type Coordinate } from '../../common/geo';
import type { CardRoute } from '../../src/features/sharing/utils/buildCardRoute';
import type { MapFeature } from '../../src/shared/types/map';

/** Returns the vertices of a line or polygon, and points along each of its edges. */
function sampleFeature({ geometry }: MapFeature): Coordinate[] {
  const values = geometry.coordinates.flat(2);
  const vertices = values.flatMap((longitude, index) =>
    index % 2 === 0 ? { longitude, latitude: values[index + 1]! } : [],
  );
  return vertices
    .slice(1)
    .flatMap((to, index) =>
      [0, 0.25, 0.5, 0.75, 1].map(fraction =>
        interpolateCoordinate(vertices[index]!, to, fraction),
      ),
    );
}

/** Returns positions on everything that a card draws of the drive. */
export function listCardCoordinates({
  lines,
  gaps,
  newCells,
  repeatedCells,
  elevationProfile,
  towns,
}: CardRoute): Coordinate[] {
  return [
    ...[lines, gaps, newCells, repeatedCells].flat().flatMap(sampleFeature),
    ...(elevationProfile ?? []),
    ...towns,
  ];
}
