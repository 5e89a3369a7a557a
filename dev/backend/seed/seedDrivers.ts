import { listCarModels } from '../../../backend/src/catalog/carCatalog';
import { searchClubIds } from '../../../backend/src/repositories/clubRepository';
import { findProfile } from '../../../backend/src/repositories/profileRepository';
import { upsertUser } from '../../../backend/src/repositories/userRepository';
import {
  createClub,
  joinClub,
} from '../../../backend/src/services/clubService';
import { sendFriendRequest } from '../../../backend/src/services/friendService';
import { saveProfile } from '../../../backend/src/services/profileService';
import type { ServiceContext } from '../../../backend/src/services/serviceContext';
import { getSampleEmail, SAMPLE_DRIVER_NAME } from '../testLogins';
import { catchApiError } from './catchApiError';
import { SAMPLE_DRIVERS, type SampleDriver } from './sampleDrivers';

export interface SeededDriver extends SampleDriver {
  userId: string;
  isNew: boolean;
}

async function seedProfile(
  context: ServiceContext,
  driver: SeededDriver,
): Promise<void> {
  const car = listCarModels().find(
    ({ make, model }) => `${make} ${model}` === driver.car,
  );
  const saveWithName = (displayName: string) =>
    saveProfile(context, driver.userId, {
      displayName,
      cityId: driver.cityId,
      carModelId: car!.id,
      hidePublic: driver.isHidden ?? false,
    });
  // A developer may have deleted the account and given its name to another one.
  if (!(await catchApiError(saveWithName(driver.name), 'display_name_taken'))) {
    await saveWithName(`${driver.name}_sample`);
  }
}

async function seedMembership(
  context: ServiceContext,
  { userId, cityId, club }: SeededDriver,
): Promise<void> {
  if (!club) {
    return;
  }
  const [clubId] = await searchClubIds(context.database, club, cityId, 1);
  await (clubId
    ? joinClub(context, userId, clubId)
    : createClub(context, userId, { name: club, cityId }));
}

async function seedRelation(
  context: ServiceContext,
  sampleDriverId: string,
  { userId, relation }: SeededDriver,
): Promise<void> {
  if (relation === 'friend' || relation === 'outgoing') {
    await sendFriendRequest(context, sampleDriverId, userId);
  }
  if (relation === 'friend' || relation === 'incoming') {
    await sendFriendRequest(context, userId, sampleDriverId);
  }
}

/** Creates the missing accounts with their clubs and friends. Existing accounts keep their edits. */
export async function seedDrivers(
  context: ServiceContext,
): Promise<SeededDriver[]> {
  const drivers: SeededDriver[] = [];
  for (const definition of SAMPLE_DRIVERS) {
    const email = getSampleEmail(definition.name);
    const { id: userId } = await upsertUser(
      context.database,
      { email },
      context.getCurrentTime(),
    );
    const driver = {
      ...definition,
      userId,
      isNew: !(await findProfile(context.database, userId)),
    };
    if (driver.isNew) {
      await seedProfile(context, driver);
      await seedMembership(context, driver);
    }
    drivers.push(driver);
  }

  const sampleDriver = drivers.find(
    driver => driver.name === SAMPLE_DRIVER_NAME,
  )!;
  for (const driver of drivers) {
    if (driver.isNew || sampleDriver.isNew) {
      await seedRelation(context, sampleDriver.userId, driver);
    }
  }
  return drivers;
}
