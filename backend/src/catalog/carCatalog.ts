import type { CarModel } from '../../../common/api';
import carModels from './carModels.generated.json';

const carModelsById = new Map(carModels.map(car => [car.id, car]));

export function listCarModels(): CarModel[] {
  return carModels;
}

export function findCarModel(id: number | null): CarModel | null {
  return id === null ? null : (carModelsById.get(id) ?? null);
}
