import { ApiError } from '../../../backend/src/ApiError';
import type { ApiErrorCode } from '../../../common/api';

/** Returns null if `result` rejects with `expectedCode`, and rethrows any other error. */
export async function catchApiError<Result>(
  result: Promise<Result>,
  expectedCode: ApiErrorCode,
): Promise<Result | null> {
  try {
    return await result;
  } catch (error) {
    if (error instanceof ApiError && error.code === expectedCode) {
      return null;
    }
    throw error;
  }
}
