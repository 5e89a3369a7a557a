import type { Account, Profile, ProfileInput } from '../../../common/api';
import { confirmSuccess, isOutcomeUnknown } from '../api/ApiError';
import type { SessionContext } from './sessionContext';

const EMPTY_PROFILE: ProfileInput = {
  displayName: '',
  cityId: null,
  carModelId: null,
  hidePublic: false,
};

function storeAccount({ sessionStorage }: SessionContext, account: Account) {
  return sessionStorage.storeChanges(account.id, {
    account,
    isVisibilityUnconfirmed: false,
  });
}

function hasProfileValues({ profile }: Account, values: Partial<ProfileInput>) {
  const fieldNames = Object.keys(values) as (keyof ProfileInput)[];
  return fieldNames.every(name => profile?.[name] === values[name]);
}

/** Fetches and stores the account. */
export async function refreshAccount(
  context: SessionContext,
  accountId: string,
): Promise<Account> {
  const account = await context.apiClient.sendRequest(
    'getAccount',
    {},
    { accountId },
  );
  await storeAccount(context, account);
  return account;
}

/** If the outcome of the request is unknown, it reads the account to determine it. */
export async function updateProfile(
  context: SessionContext,
  accountId: string,
  changes: Partial<ProfileInput>,
): Promise<void> {
  // PUT /profile replaces every field, and another phone may have changed some of them.
  const account = await refreshAccount(context, accountId);
  const { displayName, cityId, carModelId, hidePublic } =
    account.profile ?? EMPTY_PROFILE;
  const body = { displayName, cityId, carModelId, hidePublic, ...changes };
  // Stored first, because the process can end before the response arrives.
  await context.sessionStorage.storeChanges(accountId, {
    isVisibilityUnconfirmed: body.hidePublic !== hidePublic,
  });
  let profile: Profile;
  try {
    profile = await context.apiClient.sendRequest(
      'saveProfile',
      { body },
      { accountId },
    );
  } catch (error) {
    if (isOutcomeUnknown(error)) {
      return confirmSuccess(error, async () =>
        hasProfileValues(await refreshAccount(context, accountId), changes),
      );
    }
    await storeAccount(context, account);
    throw error;
  }
  await storeAccount(context, { ...account, profile });
}
