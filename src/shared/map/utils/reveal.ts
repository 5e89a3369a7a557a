import type { MapFeature } from '../../types/map';

/** Lower than the `progress` property of any feature. */
const NO_FEATURE_THRESHOLD = -1;

function getFeatureProgress(feature: MapFeature): number {
  return feature.properties?.progress ?? 0;
}

/** Counts the features that `progress` has reached, by binary search. */
export function countRevealedFeatures(
  features: readonly MapFeature[],
  progress: number,
): number {
  let low = 0;
  let high = features.length;
  while (low < high) {
    const middle = Math.floor((low + high) / 2);
    if (getFeatureProgress(features[middle]!) <= progress) {
      low = middle + 1;
    } else {
      high = middle;
    }
  }
  return low;
}

/**
 * Rounds `progress` down to that of the last revealed feature. A filter on the result changes only
 * when a feature appears, which matters because each change makes a map rebuild the source's tiles.
 */
export function findRevealThreshold(
  features: readonly MapFeature[],
  progress: number,
): number {
  const lastFeature = features[countRevealedFeatures(features, progress) - 1];
  return lastFeature ? getFeatureProgress(lastFeature) : NO_FEATURE_THRESHOLD;
}
