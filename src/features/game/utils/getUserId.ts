import type { Driver } from '../../../../common/api';

/** The list key of a driver's row. */
export function getUserId(driver: Driver): string {
  return driver.userId;
}
