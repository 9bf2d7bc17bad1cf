import { screen } from '@testing-library/react-native';

import { CheckScreen } from '../../../src/screens/Check/CheckScreen';
import {
  advanceTime,
  buildAccount,
  buildErrorBody,
  buildSubscriber,
  getRequestBodies,
  mockApi,
  renderScreen,
  setOnline,
} from '../../support';
import { buildCheck } from '../../support/record-builders';
import { fillField, pressButton } from '../../support/user-actions';

const SUGGESTIONS_URL = '/checks/suggestions';
const TYPING_PAUSE_MS = 300;

const unvaluedCheck = buildCheck({
  title: 'Canon EOS',
  valuation: null,
  noCardReason: 'too_few_sales',
  suggestedWords: ['250D'],
});

const renderCheck = (account = buildSubscriber()) =>
  renderScreen(CheckScreen, { name: 'Check', account });

const submitCheck = async (title: string, price: string) => {
  await fillField('Item', title);
  await fillField('Asking price', price);
  await pressButton('Check profit');
};

beforeEach(() => {
  mockApi.onGet('/checks').reply(200, { items: [] });
  mockApi.onGet(SUGGESTIONS_URL).reply(200, { items: ['Canon EOS 250D'] });
  mockApi.onPost('/checks').reply(200, buildCheck());
});

test('a free user gets a locked view that leads to the paywall', async () => {
  const { getCurrentRoute } = await renderCheck(buildAccount());
  expect(screen.queryByLabelText('Item')).toBeNull();

  await pressButton('Upgrade');

  expect(getCurrentRoute()?.name).toBe('Paywall');
});

test('checks an item and opens the result', async () => {
  const { getCurrentRoute } = await renderCheck();

  await submitCheck(' Canon EOS 250D ', '£1,250');

  expect(getRequestBodies('post', '/checks')).toEqual([
    { title: 'Canon EOS 250D', askingGBP: 1250 },
  ]);
  expect(getCurrentRoute()).toMatchObject({
    name: 'CheckResult',
    params: { checkId: 'check-1' },
  });
});

test('shows an error under each invalid field', async () => {
  await renderCheck();

  await submitCheck(' ', 'a tenner');

  expect(screen.getByText('Enter the brand and model.')).toBeOnTheScreen();
  expect(screen.getByText(/Enter an amount in pounds/)).toBeOnTheScreen();
  expect(mockApi.history.post).toEqual([]);
});

test('a failed check can be retried without retyping', async () => {
  mockApi
    .onPost('/checks')
    .reply(503, buildErrorBody('sold_prices_unavailable'));
  const { getCurrentRoute } = await renderCheck();
  await submitCheck('Canon EOS 250D', '100');
  expect(screen.getByRole('alert')).toHaveTextContent(/can't get sold prices/);
  mockApi.onPost('/checks').reply(200, buildCheck());

  await pressButton('Retry');

  expect(getCurrentRoute()?.name).toBe('CheckResult');
});

test('Clear empties the form for the next item without an error', async () => {
  mockApi.onPost('/checks').reply(200, unvaluedCheck);
  await renderCheck();
  await submitCheck('Canon EOS', '100');

  await pressButton('Clear');

  expect(screen.getByLabelText('Asking price')).toHaveDisplayValue('');
  expect(screen.queryByRole('alert')).toBeNull();
});

describe('suggestions', () => {
  test('are requested for the text at which typing pauses', async () => {
    await renderCheck();

    await fillField('Item', 'canon');
    await advanceTime(TYPING_PAUSE_MS);

    const requests = mockApi.history.get.filter(
      ({ url }) => url === SUGGESTIONS_URL,
    );
    expect(requests).toMatchObject([{ params: { query: 'canon' } }]);
  });

  test('fill in the item when pressed', async () => {
    await renderCheck();
    await fillField('Item', 'canon');
    await screen.findByLabelText('Suggestions');

    await pressButton('Canon EOS 250D');

    expect(screen.getByLabelText('Item')).toHaveDisplayValue('Canon EOS 250D');
    expect(screen.queryByLabelText('Suggestions')).toBeNull();
  });
});

describe('a check with no valuation', () => {
  test.each([
    ['too_few_sales', 'Too few sales to price it'],
    ['no_product', 'Which one is it?'],
    ['inconsistent_prices', 'Sold prices vary too much'],
    ['multiple_items', 'One item at a time'],
  ])('explains %s', async (noCardReason, expected) => {
    mockApi.onPost('/checks').reply(200, { ...unvaluedCheck, noCardReason });
    await renderCheck();

    await submitCheck('Canon EOS', '100');

    expect(screen.getByText(expected)).toBeOnTheScreen();
  });

  test('is repeated with a suggested word added', async () => {
    mockApi.onPost('/checks').reply(200, unvaluedCheck);
    await renderCheck();
    await submitCheck('Canon EOS', '100');

    await pressButton('Add 250D');

    expect(getRequestBodies('post', '/checks')[1]).toEqual({
      title: 'Canon EOS 250D',
      askingGBP: 100,
    });
  });
});

describe('recent checks', () => {
  test('open their result', async () => {
    mockApi.onGet('/checks').reply(200, { items: [buildCheck()] });
    const { getCurrentRoute } = await renderCheck();

    await pressButton(/Canon EOS 250D/);

    expect(getCurrentRoute()?.name).toBe('CheckResult');
  });

  test('return to the form when they have no valuation', async () => {
    mockApi.onGet('/checks').reply(200, { items: [unvaluedCheck] });
    await renderCheck();

    await pressButton(/Canon EOS/);

    expect(screen.getByLabelText('Item')).toHaveDisplayValue('Canon EOS');
    expect(screen.getByLabelText('Asking price')).toHaveDisplayValue('100');
  });

  test('say what to do when there are none', async () => {
    await renderCheck();

    expect(screen.getByText(/Type its name and price/)).toBeOnTheScreen();
  });

  test('show a skeleton while loading', async () => {
    mockApi.onGet('/checks').reply(() => new Promise(() => {}));

    await renderCheck();

    expect(screen.getByLabelText('Loading recent checks')).toBeOnTheScreen();
  });

  test('load on Retry after an error', async () => {
    mockApi.onGet('/checks').reply(500);
    await renderCheck();
    mockApi.onGet('/checks').reply(200, { items: [buildCheck()] });

    await pressButton('Retry');

    expect(screen.getByText('+£69.10')).toBeOnTheScreen();
  });

  test('stay readable offline, while new checks are disabled', async () => {
    mockApi.onGet('/checks').reply(200, { items: [buildCheck()] });
    const { services } = await renderCheck();

    await setOnline(services, false);

    expect(screen.getByText('+£69.10')).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Check profit' })).toBeDisabled();
  });
});
