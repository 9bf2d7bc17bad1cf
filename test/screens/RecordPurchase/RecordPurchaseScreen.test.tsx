import { screen } from '@testing-library/react-native';

import { RecordPurchaseScreen } from '../../../src/screens/RecordPurchase/RecordPurchaseScreen';
import {
  buildSavedFlip,
  getRequestBodies,
  mockApi,
  renderScreen,
} from '../../support';
import { selectDate } from '../../support/date-field';
import { buildBoughtFlip, buildCheck } from '../../support/record-builders';
import { fillField, pressButton } from '../../support/user-actions';

const FLIP_URL = '/saved-flips/saved-flip-1';

const renderPurchase = () =>
  renderScreen(RecordPurchaseScreen, {
    name: 'RecordPurchase',
    params: { savedFlipId: 'saved-flip-1' },
  });

beforeEach(() => {
  mockApi.onGet(FLIP_URL).reply(200, buildSavedFlip({ offerGBP: 90 }));
  mockApi.onPatch(FLIP_URL).reply(200, buildBoughtFlip());
});

test("saves the offer and today's date by default, then closes", async () => {
  const { getCurrentRoute } = await renderPurchase();

  await pressButton('Save purchase');

  expect(getRequestBodies('patch', FLIP_URL)).toEqual([
    { status: 'bought', paidGBP: 90, boughtOn: '2027-01-09' },
  ]);
  expect(getCurrentRoute()?.name).toBe('Tabs');
});

test.each([
  ['£1,250', 1250],
  ['1250.5', 1250.5],
  [' 0 ', 0],
])('saves a price typed as %p', async (text, paidGBP) => {
  const { getCurrentRoute } = await renderPurchase();
  await fillField('Price paid', text);

  await pressButton('Save purchase');

  expect(getRequestBodies('patch', FLIP_URL)).toMatchObject([{ paidGBP }]);
  expect(getCurrentRoute()?.name).toBe('Tabs');
});

test.each(['', '12,50', '-5', '$80'])(
  'refuses a price typed as %p',
  async text => {
    await renderPurchase();
    await fillField('Price paid', text);

    await pressButton('Save purchase');

    expect(screen.getByRole('alert')).toHaveTextContent(
      /Enter an amount in pounds/,
    );
    expect(mockApi.history.patch).toEqual([]);
  },
);

test('saves the local date during British Summer Time', async () => {
  await renderPurchase();
  await selectDate('Date bought', '2026-07-01T00:00:00+01:00');

  await pressButton('Save purchase');

  expect(getRequestBodies('patch', FLIP_URL)).toMatchObject([
    { boughtOn: '2026-07-01' },
  ]);
});

test('shows the estimated profit at the price paid', async () => {
  await renderPurchase();

  await fillField('Price paid', '60');

  expect(screen.getByText('+£109.10')).toBeOnTheScreen();
});

test('a failed save shows the error and keeps the price', async () => {
  mockApi.onPatch(FLIP_URL).networkError();
  await renderPurchase();
  await fillField('Price paid', '85');

  await pressButton('Save purchase');

  expect(screen.getByRole('alert')).toHaveTextContent(
    /couldn't reach Quidflip/,
  );
  expect(screen.getByLabelText('Price paid')).toHaveDisplayValue('85');
});

test.each([
  ['Keep editing', 'RecordPurchase'],
  ['Discard', 'Tabs'],
])(
  'closing with a typed price, then "%s", leads to %s',
  async (label, routeName) => {
    const { getCurrentRoute } = await renderPurchase();
    await fillField('Price paid', '85');
    await pressButton('Close');

    await pressButton(label);

    expect(getCurrentRoute()?.name).toBe(routeName);
  },
);

test('loads the flip on Retry after an error', async () => {
  mockApi.onGet(FLIP_URL).reply(500);
  await renderPurchase();
  mockApi.onGet(FLIP_URL).reply(200, buildSavedFlip());

  await pressButton('Retry');

  expect(screen.getByLabelText('Price paid')).toHaveDisplayValue('100');
});

test('records a checked item as bought', async () => {
  const purchaseUrl = '/checks/check-1/purchase';
  mockApi.onGet('/checks/check-1').reply(200, buildCheck());
  mockApi.onPost(purchaseUrl).reply(200, buildBoughtFlip());
  await renderScreen(RecordPurchaseScreen, {
    name: 'RecordPurchase',
    params: { checkId: 'check-1' },
  });

  await pressButton('Save purchase');

  expect(getRequestBodies('post', purchaseUrl)).toEqual([
    { paidGBP: 100, boughtOn: '2027-01-09' },
  ]);
});
