import { readFileSync } from 'node:fs';
import { createStreetRouter, type StreetRouter } from './createStreetRouter';

/** Relative to the project root, because the benchmarks run as bundles in another directory. */
const ROADS_FILE = 'dev/basemap/roads.geojson';

/** Creates the router for Montevideo in Node.js. */
export function loadStreetRouter(): StreetRouter {
  return createStreetRouter(JSON.parse(readFileSync(ROADS_FILE, 'utf8')));
}
