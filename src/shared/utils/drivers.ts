import type { CarModel, Driver } from '../../../common/api';

/** The list key of a driver's row. */
export function getUserId(driver: Driver): string {
  return driver.userId;
}

export function formatCarName({ make, model }: CarModel): string {
  return `${make} ${model}`;
}
