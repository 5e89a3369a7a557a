import { saveProfile } from '../../backend/src/services/profileService';
import type { ServiceContext } from '../../backend/src/services/serviceContext';
import { createSession } from '../../backend/src/services/sessionService';
import type { ProfileInput, SignInResult } from '../../common/api';

export type TestProfile = Pick<ProfileInput, 'displayName'> &
  Partial<ProfileInput>;

/** Signs in without a mail, creating the account if needed, and saves `profile` if it is given. */
export async function createTestSession(
  context: ServiceContext,
  email: string,
  profile?: TestProfile,
): Promise<SignInResult> {
  const { sessionToken, account } = await createSession(
    context,
    context.database,
    { email },
  );
  if (profile) {
    account.profile = await saveProfile(context, account.id, {
      cityId: null,
      carModelId: null,
      hidePublic: false,
      ...profile,
    });
  }
  return { sessionToken, account };
}
