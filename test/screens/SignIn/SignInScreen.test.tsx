import { screen } from '@testing-library/react-native';

import { SignInScreen } from '../../../src/screens/SignIn/SignInScreen';
import {
  buildErrorBody,
  createFakeServices,
  getRequestBodies,
  mockApi,
  renderScreen,
  setOnline,
} from '../../support';
import { fillField, pressButton } from '../../support/user-actions';

const renderSignIn = (services = createFakeServices()) =>
  renderScreen(SignInScreen, { name: 'SignIn', account: null, services });

const submitEmail = async (email = 'sam@example.com') => {
  await fillField('Email', email);
  await pressButton('Send code');
};

test('requests a code for the trimmed, lowercased email', async () => {
  mockApi.onPost('/auth/code').reply(204);
  const { getCurrentRoute } = await renderSignIn();

  await submitEmail(' Sam@Example.com ');

  expect(getRequestBodies('post', '/auth/code')).toEqual([
    { email: 'sam@example.com' },
  ]);
  expect(getCurrentRoute()).toMatchObject({
    name: 'VerifyCode',
    params: { email: 'sam@example.com', resendDelaySeconds: 60 },
  });
});

test('rejects a malformed email without a request', async () => {
  await renderSignIn();

  await submitEmail('sam@example');

  expect(screen.getByRole('alert')).toHaveTextContent(/Enter an email address/);
  expect(mockApi.history.post).toEqual([]);
});

test('continues with the previous code during the resend cooldown', async () => {
  mockApi
    .onPost('/auth/code')
    .reply(429, buildErrorBody('resend_cooldown'), { 'retry-after': '42' });
  const { getCurrentRoute } = await renderSignIn();

  await submitEmail();

  expect(getCurrentRoute()).toMatchObject({
    name: 'VerifyCode',
    params: { resendDelaySeconds: 42 },
  });
});

test.each([
  ['too_many_codes', 429, /too many codes. Try again in 25 minutes/],
  ['too_many_failures', 429, /Too many wrong codes. Try again in 25 minutes/],
  ['rate_limited', 429, /Too many tries from this connection/],
  ['email_refused', 422, /can't send email to that address/],
  ['invalid_request', 422, /Enter an email address/],
  ['mail_unavailable', 503, /couldn't send the email/],
])('explains %s', async (code, status, expectedMessage) => {
  mockApi
    .onPost('/auth/code')
    .reply(status, buildErrorBody(code), { 'retry-after': '1490' });
  await renderSignIn();

  await submitEmail();

  expect(screen.getByRole('alert')).toHaveTextContent(expectedMessage);
});

test('retries after a timeout', async () => {
  mockApi.onPost('/auth/code').timeoutOnce();
  mockApi.onPost('/auth/code').replyOnce(204);
  const { getCurrentRoute } = await renderSignIn();
  await submitEmail();

  await pressButton('Retry');

  expect(getCurrentRoute()?.name).toBe('VerifyCode');
});

test('says when the device is offline', async () => {
  const { services } = await renderSignIn();

  await setOnline(services, false);

  expect(screen.getByRole('alert')).toHaveTextContent(/offline/);
});

test('explains a keychain failure', async () => {
  const services = createFakeServices();
  services.tokenStore.getSession.mockRejectedValue(new Error('keychain error'));

  await renderSignIn(services);

  expect(screen.getByRole('alert')).toHaveTextContent(
    /couldn't read your sign-in/,
  );
});

test('links to the privacy text', async () => {
  const { getCurrentRoute } = await renderSignIn();

  await pressButton('Privacy');

  expect(getCurrentRoute()).toMatchObject({
    name: 'Legal',
    params: { document: 'privacy' },
  });
});
