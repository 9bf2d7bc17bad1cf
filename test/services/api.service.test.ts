import { AxiosError, type InternalAxiosRequestConfig } from 'axios';

import { getAccount } from '../../src/api';
import {
  getErrorCode,
  getErrorMessage,
} from '../../src/libs/utils/error.utils';
import { createApiClient } from '../../src/services/api.service';
import { buildErrorBody, mockApi } from '../support';

const onUnauthorized = jest.fn();

const requestAccount = () =>
  getAccount({
    client: createApiClient('https://api.example', {
      token: 'abc',
      onUnauthorized,
    }),
  }).catch(error => error);

test('a request has the bearer token and an 8-second timeout', async () => {
  await requestAccount();

  expect(mockApi.history.get).toMatchObject([
    {
      url: 'https://api.example/account',
      timeout: 8000,
      headers: { Authorization: 'Bearer abc' },
    },
  ]);
});

test.each([
  [401, 1],
  [403, 0],
])('a %d ends the session %d times', async (status, expectedCount) => {
  mockApi.onGet().reply(status);

  await requestAccount();

  expect(onUnauthorized).toHaveBeenCalledTimes(expectedCount);
});

test.each([
  ['timeout', 'timeout'],
  ['networkError', 'network_error'],
] as const)('a %s has the code %s', async (failure, expectedCode) => {
  mockApi.onGet()[failure]();

  expect(getErrorCode(await requestAccount())).toBe(expectedCode);
});

test("a captive portal's page is a network error, not data", async () => {
  mockApi.onGet().reply(200, '<html>Sign in to this network</html>');

  expect(getErrorCode(await requestAccount())).toBe('network_error');
});

test('an unknown error code is worded without its technical detail', async () => {
  mockApi.onGet().reply(400, buildErrorBody('new_code'));

  expect(getErrorMessage(await requestAccount())).toBe(
    'Something went wrong. Please try again.',
  );
});

test("a screen's wording replaces the default", async () => {
  mockApi.onGet().reply(404, buildErrorBody('not_found'));

  expect(getErrorMessage(await requestAccount(), { not_found: 'Gone.' })).toBe(
    'Gone.',
  );
});

test.each([
  [7999, 'network_error'],
  [8000, 'timeout'],
])(
  'reports a network error after %d ms as %s',
  async (delayMs, expectedCode) => {
    mockApi.onGet('/account').reply(config => {
      jest.advanceTimersByTime(delayMs);
      throw new AxiosError(
        'Network Error',
        AxiosError.ERR_NETWORK,
        config as InternalAxiosRequestConfig,
      );
    });

    const code = await getAccount({ client: createApiClient('') }).catch(
      getErrorCode,
    );

    expect(code).toBe(expectedCode);
  },
);
