import type { Profile, ProfileInput } from '../../../common/api';
import { ApiError, createFieldError } from '../ApiError';
import { findCarModel } from '../catalog/carCatalog';
import { findCitySummary, requireCitySummary } from '../catalog/cityCatalog';
import type { Queryable } from '../database/connection';
import { isConstraintViolation } from '../database/databaseErrors';
import { PROFILE_NAME_CONSTRAINT } from '../database/schema';
import { runUserTransaction } from '../database/transactions';
import { assertNameIsAllowed } from '../moderation/nameFilter';
import { findFirstDriveCityId } from '../repositories/driveRepository';
import { findProfile, upsertProfile } from '../repositories/profileRepository';
import { toProfile } from './responseMappers';
import type { ServiceContext } from './serviceContext';

/** Falls back to the city of the user's first drive if `chosenCityId` is null. */
async function resolveHomeCity(
  transaction: Queryable,
  userId: string,
  chosenCityId: string | null,
) {
  const city = chosenCityId
    ? await requireCitySummary(chosenCityId)
    : await findCitySummary(await findFirstDriveCityId(transaction, userId));
  return { cityId: city?.id ?? null, countryCode: city?.countryCode ?? null };
}

export async function saveProfile(
  context: ServiceContext,
  userId: string,
  input: ProfileInput,
): Promise<Profile> {
  if (input.carModelId !== null && !findCarModel(input.carModelId)) {
    throw createFieldError(
      'carModelId',
      `${input.carModelId} is not in the car catalogue`,
    );
  }
  // A stored name stays valid, so that its owner can change the other fields.
  const storedProfile = await findProfile(context.database, userId);
  if (input.displayName !== storedProfile?.displayName) {
    await assertNameIsAllowed('displayName', input.displayName);
  }
  try {
    const row = await runUserTransaction(
      context.database,
      userId,
      async transaction =>
        upsertProfile(transaction, {
          ...input,
          ...(await resolveHomeCity(transaction, userId, input.cityId)),
          userId,
          createdAt: context.getCurrentTime(),
        }),
    );
    return await toProfile(row);
  } catch (error) {
    throw isConstraintViolation(error, PROFILE_NAME_CONSTRAINT)
      ? new ApiError(
          'display_name_taken',
          `displayName "${input.displayName}" is already taken`,
          {
            field: 'displayName',
          },
        )
      : error;
  }
}
