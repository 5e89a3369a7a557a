import type { UseFormSetError } from 'react-hook-form';
import { hasErrorCode } from '../../../services/api/ApiError';
import { getApiErrorMessage } from '../../../services/api/apiMessages';

/** Shows a `club_name_taken` error under the form's `name` field. Rethrows any other error. */
export function reportNameConflict(
  error: unknown,
  setError: UseFormSetError<{ name: string }>,
): void {
  if (!hasErrorCode(error, 'club_name_taken')) {
    throw error;
  }
  setError(
    'name',
    { message: getApiErrorMessage(error) },
    { shouldFocus: true },
  );
}
