import { screen } from '@testing-library/react-native';
import { Keyboard } from 'react-native';

import { VerifyCodeScreen } from '../../../src/screens/VerifyCode/VerifyCodeScreen';
import {
  advanceTime,
  buildAccount,
  buildErrorBody,
  getRequestBodies,
  mockApi,
  renderScreen,
} from '../../support';
import { fillField, pressButton } from '../../support/user-actions';

const EMAIL = 'sam@example.com';
const CODE_LABEL = 'Six-digit code';
const SIGN_IN_RESPONSE = { token: 'new-token', account: buildAccount() };

const renderVerifyCode = (resendDelaySeconds = 60) =>
  renderScreen(VerifyCodeScreen, {
    name: 'VerifyCode',
    params: { email: EMAIL, resendDelaySeconds },
    account: null,
  });

test('offers one-time-code autofill', async () => {
  await renderVerifyCode();

  expect(screen.getByLabelText(CODE_LABEL)).toHaveProp(
    'autoComplete',
    'one-time-code',
  );
});

test('signs in as soon as a code is pasted', async () => {
  mockApi
    .onPost('/auth/verify', { email: EMAIL, code: '482913' })
    .reply(200, SIGN_IN_RESPONSE);
  const { services } = await renderVerifyCode();

  await fillField(CODE_LABEL, '482 913');

  expect(await services.tokenStore.getSession()).toEqual({
    userId: 'user-1',
    token: 'new-token',
  });
});

test('sends no request for an incomplete code', async () => {
  await renderVerifyCode();

  await fillField(CODE_LABEL, '48291');

  expect(mockApi.history.post).toEqual([]);
});

test.each([
  ['invalid_code', 400, "That code isn't right. Check it and try again."],
  ['code_expired', 400, 'That code has expired. Send a new one.'],
  ['too_many_attempts', 400, 'Too many tries with that code. Send a new one.'],
  ['too_many_failures', 429, 'Too many wrong codes. Try again later.'],
])(
  'explains %s without offering Retry',
  async (code, status, expectedMessage) => {
    mockApi.onPost('/auth/verify').reply(status, buildErrorBody(code));
    await renderVerifyCode();

    await fillField(CODE_LABEL, '482913');

    expect(screen.getByRole('alert')).toHaveTextContent(expectedMessage);
    expect(screen.queryByRole('button', { name: 'Retry' })).toBeNull();
  },
);

test('retries the same code after a network error', async () => {
  mockApi.onPost('/auth/verify').networkError();
  await renderVerifyCode();
  await fillField(CODE_LABEL, '482913');

  await pressButton('Retry');

  expect(
    getRequestBodies('post', '/auth/verify').map(body => body.code),
  ).toEqual(['482913', '482913']);
});

test('counts the time that the app spent in the background', async () => {
  await renderVerifyCode();

  jest.setSystemTime(Date.now() + 18_000);
  await advanceTime(250);

  expect(screen.getByText('Send a new code in 0:42')).toBeOnTheScreen();
});

test('offers a new code when the countdown ends', async () => {
  await renderVerifyCode();

  await advanceTime(60_000);

  expect(screen.getByRole('button', { name: 'Send a new code' })).toBeEnabled();
});

test('a resend clears the input and restarts the countdown', async () => {
  mockApi.onPost('/auth/code', { email: EMAIL }).reply(204);
  await renderVerifyCode(0);
  await fillField(CODE_LABEL, '482');

  await pressButton('Send a new code');

  expect(screen.getByLabelText(CODE_LABEL)).toHaveDisplayValue('');
  expect(screen.getByText('Send a new code in 1:00')).toBeOnTheScreen();
});

test('explains a failed resend', async () => {
  mockApi.onPost('/auth/code').reply(503, buildErrorBody('mail_unavailable'));
  await renderVerifyCode(0);

  await pressButton('Send a new code');

  expect(screen.getByRole('alert')).toHaveTextContent(
    /couldn't send the email/,
  );
});

test('closes the keyboard when it offers Retry', async () => {
  const dismissKeyboard = jest.spyOn(Keyboard, 'dismiss');
  mockApi.onPost('/auth/verify').networkError();
  await renderVerifyCode();

  await fillField(CODE_LABEL, '482913');

  expect(dismissKeyboard).toHaveBeenCalledTimes(1);
});

test('tells screen readers that the code is being checked', async () => {
  mockApi.onPost('/auth/verify').reply(() => new Promise(() => {}));
  await renderVerifyCode();

  await fillField(CODE_LABEL, '482913');

  expect(
    screen.getByRole('progressbar', { name: 'Checking code' }),
  ).toBeOnTheScreen();
});
