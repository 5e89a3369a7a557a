import type { AxiosAdapter, AxiosResponse } from 'axios';
import { STATUS_BY_ERROR_CODE } from '../../../common/api';
import { initializeI18n } from '../../../src/i18n';
import {
  ApiError,
  isPermanentRejection,
} from '../../../src/services/api/ApiError';
import { getApiErrorMessage } from '../../../src/services/api/apiMessages';
import { createHttpClient } from '../../../src/services/api/createHttpClient';

function getRequestError(
  response: Pick<AxiosResponse, 'status' | 'data'> & Partial<AxiosResponse>,
) {
  const adapter: AxiosAdapter = async config => ({
    config,
    headers: {},
    statusText: '',
    ...response,
  });
  return createHttpClient('/api', adapter)
    .sendRequest('getAccount', {})
    .catch(error => error);
}

it.each([
  [200, '<html>Accept the terms to connect</html>'],
  [200, '{"id":1}'],
  [401, 'Unauthorized'],
  [404, 'default backend - 404'],
  [502, ''],
])(
  'treats status %i with the foreign body %j as transient',
  async (status, data) => {
    const error = await getRequestError({ status, data });

    expect(error).toMatchObject({ code: 'invalid_response' });
    expect(isPermanentRejection(error)).toBe(false);
  },
);

it('reads the Retry-After header', async () => {
  const error = await getRequestError({
    status: 429,
    headers: { 'retry-after': '42' },
    data: { code: 'rate_limited', message: '' },
  });
  expect(error).toMatchObject({ retryAfterMs: 42_000 });
});

describe('getApiErrorMessage', () => {
  beforeAll(() => initializeI18n('en-IE'));

  it("translates every one of the API's codes", () => {
    const messages = Object.keys(STATUS_BY_ERROR_CODE).map(code =>
      getApiErrorMessage(new ApiError(code, 'untranslated')),
    );
    expect(messages).not.toContain('untranslated');
  });

  it("returns the server's message for an unknown code", () => {
    expect(
      getApiErrorMessage(
        new ApiError('update_required', 'Update the app', 426),
      ),
    ).toBe('Update the app');
  });
});
