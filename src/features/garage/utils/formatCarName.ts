import type { CarModel } from '../../../../common/api';

export function formatCarName({ make, model }: CarModel): string {
  return `${make} ${model}`;
}
