import type { CarModel } from '../../../../common/api';

export interface CarMake {
  make: string;
  modelCount: number;
}

/** Returns the makes in the order in which they first appear in `cars`. */
export function listMakes(cars: readonly CarModel[]): CarMake[] {
  const modelCounts = new Map<string, number>();
  for (const { make } of cars) {
    modelCounts.set(make, (modelCounts.get(make) ?? 0) + 1);
  }
  return [...modelCounts].map(([make, modelCount]) => ({ make, modelCount }));
}
