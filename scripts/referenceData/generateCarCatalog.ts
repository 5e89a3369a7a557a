// Usage: npx tsx scripts/referenceData/generateCarCatalog.ts
// Writes the car catalogue from the names in carModels.txt. Profiles store car model IDs, so a
// model keeps the ID that it has in the existing catalogue.
import { readFileSync, writeFileSync } from 'node:fs';
import path from 'node:path';
import { getAvailableYears, getModels } from '@meterapp/vehicle-db';
import { listCarModels } from '../../backend/src/catalog/carCatalog';
import type { CarModel } from '../../common/api';
import { createSearchKey } from '../../common/text';

const INPUT_FILE = path.join(__dirname, 'carModels.txt');
const OUTPUT_FILE = path.join(
  __dirname,
  '../../backend/src/catalog/carModels.generated.json',
);

/** Returns equal keys for spellings such as `FORD F150` and `Ford F-150`. */
function createModelKey(make: string, model: string): string {
  return createSearchKey(make + model).replace(/[^a-z0-9]/g, '');
}

/** Parses lines of the form `Make: Model, Model`. */
function readModelNames(): Pick<CarModel, 'make' | 'model'>[] {
  const lines = readFileSync(INPUT_FILE, 'utf8').trim().split(/\r?\n/);
  return lines.flatMap(line => {
    const [make, models] = line.split(': ');
    if (!make || !models) {
      throw new Error(`Expected "Make: Model, Model" but found "${line}"`);
    }
    return models.split(', ').map(model => ({ make, model }));
  });
}

/**
 * Maps each model key to the start of its latest run of consecutive years in the vehicle
 * registries. Isolated earlier years are mostly misregistrations. The value is null if the run
 * reaches back to the registries' first year, since the model may then be older.
 */
function readFirstYears(): Map<string, number | null> {
  const years = getAvailableYears().sort((a, b) => a - b);
  const firstYears = new Map<string, number | null>();
  let previousKeys = new Set<string>();
  for (const year of years) {
    const keys = new Set(
      getModels({ year }).map(row =>
        createModelKey(row.makeName, row.modelName),
      ),
    );
    for (const key of keys) {
      if (!previousKeys.has(key)) {
        firstYears.set(key, year === years[0] ? null : year);
      }
    }
    previousKeys = keys;
  }
  return firstYears;
}

const firstYearsByKey = readFirstYears();
const existingIds = new Map(
  listCarModels().map(car => [createModelKey(car.make, car.model), car.id]),
);
let nextId = Math.max(0, ...existingIds.values()) + 1;

const carModels = readModelNames().map(({ make, model }): CarModel => {
  const key = createModelKey(make, model);
  const id = existingIds.get(key) ?? nextId++;
  return { id, make, model, yearFrom: firstYearsByKey.get(key) ?? null };
});

const ids = new Set(carModels.map(car => car.id));
const removedCar = listCarModels().find(car => !ids.has(car.id));
if (removedCar) {
  throw new Error(
    `${INPUT_FILE} lacks ${removedCar.make} ${removedCar.model}, which profiles may refer to`,
  );
}

const outputLines = carModels.map(car => JSON.stringify(car));
writeFileSync(OUTPUT_FILE, `[\n${outputLines.join(',\n')}\n]\n`);
console.log(`Wrote ${carModels.length} car models to ${OUTPUT_FILE}`);
