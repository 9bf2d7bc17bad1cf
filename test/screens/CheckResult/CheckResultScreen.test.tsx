import { screen } from '@testing-library/react-native';

import { CheckResultScreen } from '../../../src/screens/CheckResult/CheckResultScreen';
import { buildSubscriber, mockApi, renderScreen } from '../../support';
import { buildCheck } from '../../support/record-builders';
import { pressButton } from '../../support/user-actions';

const CHECK_URL = '/checks/check-1';

const renderResult = () =>
  renderScreen(CheckResultScreen, {
    name: 'CheckResult',
    params: { checkId: 'check-1' },
    account: buildSubscriber(),
  });

beforeEach(() => {
  mockApi.onGet(CHECK_URL).reply(200, buildCheck());
});

test('shows the profit card and its evidence', async () => {
  await renderResult();

  expect(screen.getByText('+£69.10')).toBeOnTheScreen();
  expect(screen.getByLabelText('Flip score 67 out of 100')).toBeOnTheScreen();
  expect(screen.getByLabelText(/^Sold prices over 90 days/)).toBeOnTheScreen();
});

test('offers to record the item as bought', async () => {
  const { getCurrentRoute } = await renderResult();

  await pressButton('Record as bought');

  expect(getCurrentRoute()).toMatchObject({
    name: 'RecordPurchase',
    params: { checkId: 'check-1' },
  });
});

test('a bought item leads to its saved flip', async () => {
  mockApi
    .onGet(CHECK_URL)
    .reply(200, buildCheck({ savedFlipId: 'saved-flip-1' }));
  const { getCurrentRoute } = await renderResult();

  await pressButton('See your purchase');

  expect(getCurrentRoute()).toMatchObject({
    name: 'CardDetail',
    params: { savedFlipId: 'saved-flip-1' },
  });
});

test('shows a skeleton while loading', async () => {
  mockApi.onGet(CHECK_URL).reply(() => new Promise(() => {}));

  await renderResult();

  expect(screen.getByRole('progressbar')).toBeOnTheScreen();
});

test('loads on Retry after an error', async () => {
  mockApi.onGet(CHECK_URL).reply(500);
  await renderResult();
  mockApi.onGet(CHECK_URL).reply(200, buildCheck());

  await pressButton('Retry');

  expect(screen.getByText('+£69.10')).toBeOnTheScreen();
});
