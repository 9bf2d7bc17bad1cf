import { screen } from '@testing-library/react-native';

import type { ProfitSummaryResponse } from '../../../src/api';
import { ProfitScreen } from '../../../src/screens/Profit/ProfitScreen';
import {
  buildErrorBody,
  mockApi,
  renderScreen,
  setOnline,
} from '../../support';
import { buildProfitSummary } from '../../support/record-builders';
import { pressButton } from '../../support/user-actions';

const EXPORT_LABEL = 'Email my records (CSV)';

const mockSummary = (overrides: Partial<ProfitSummaryResponse> = {}) =>
  mockApi.onGet('/profit').reply(200, buildProfitSummary(overrides));

const renderProfit = () => renderScreen(ProfitScreen, { name: 'Profit' });

beforeEach(() => {
  mockSummary();
});

test("shows the tax year's dates and profit", async () => {
  await renderProfit();

  expect(screen.getByText('6 April 2026 to 5 April 2027')).toBeOnTheScreen();
  expect(screen.root).toHaveTextContent(/Made this tax year · 6 sold£412\.30/);
});

test('lists the months with sales, newest first', async () => {
  await renderProfit();

  const rows = screen.getAllByRole('listitem');
  expect(rows).toHaveLength(2);
  expect(rows[0]).toHaveTextContent(/^January 2027.*\+£432\.30/);
  expect(rows[1]).toHaveTextContent(/^November 2026.*−£20\.00/);
});

test('shows the money tied up in stock', async () => {
  await renderProfit();

  expect(screen.getByText('2 items to sell')).toBeOnTheScreen();
  expect(screen.getByText('£260.00')).toBeOnTheScreen();
});

test.each([
  [400, 'You made £12.30 more than we estimated.'],
  [450, 'You made £37.70 less than we estimated.'],
  [412.3, 'You made exactly what we estimated.'],
])(
  'compares the profit with an estimate of %p',
  async (estimatedProfitGBP, expected) => {
    mockSummary({ estimatedProfitGBP });

    await renderProfit();

    expect(screen.getByText(expected)).toBeOnTheScreen();
  },
);

test('a recent sale opens its saved flip', async () => {
  const { getCurrentRoute } = await renderProfit();

  await pressButton(/Canon EOS 250D/);

  expect(getCurrentRoute()).toMatchObject({
    name: 'CardDetail',
    params: { savedFlipId: 'saved-flip-1' },
  });
});

test('says where the CSV was sent', async () => {
  mockApi
    .onPost('/profit/export')
    .reply(200, { email: 'reseller@example.com', recordCount: 8 });
  await renderProfit();

  await pressButton(EXPORT_LABEL);

  expect(
    screen.getByText('Spreadsheet sent to reseller@example.com'),
  ).toBeOnTheScreen();
});

test.each([
  [503, 'mail_unavailable', /couldn't send the email/],
  [409, 'no_records', /Nothing to send yet/],
  [429, 'rate_limited', /try again in an hour/],
])('explains an export refused with %p %s', async (status, code, expected) => {
  mockApi.onPost('/profit/export').reply(status, buildErrorBody(code));
  await renderProfit();

  await pressButton(EXPORT_LABEL);

  expect(screen.getByRole('alert')).toHaveTextContent(expected);
});

test('an empty tax year still offers the export of earlier records', async () => {
  mockSummary({
    soldCount: 0,
    stock: { itemCount: 0, paidGBP: 0, estimatedProfitGBP: 0 },
  });

  await renderProfit();

  expect(screen.getByText('No sales this tax year')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: EXPORT_LABEL })).toBeEnabled();
});

test('shows a skeleton while loading', async () => {
  mockApi.onGet('/profit').reply(() => new Promise(() => {}));

  await renderProfit();

  expect(screen.getByLabelText('Loading your profit')).toBeOnTheScreen();
});

test('loads on Retry after an error', async () => {
  mockApi.onGet('/profit').reply(500);
  await renderProfit();
  mockSummary();

  await pressButton('Retry');

  expect(screen.getByText('By month')).toBeOnTheScreen();
});

test('keeps the last totals offline', async () => {
  const { services } = await renderProfit();

  await setOnline(services, false);

  expect(
    screen.getByText('Offline — showing your last totals'),
  ).toBeOnTheScreen();
  expect(screen.getByText('£260.00')).toBeOnTheScreen();
});
