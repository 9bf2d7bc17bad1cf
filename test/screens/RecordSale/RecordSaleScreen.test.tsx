import { screen } from '@testing-library/react-native';

import { RecordSaleScreen } from '../../../src/screens/RecordSale/RecordSaleScreen';
import { estimateFees } from '../../../src/screens/RecordSale/sale-form.utils';
import {
  buildLockedValuation,
  getRequestBodies,
  mockApi,
  renderScreen,
  returnToForeground,
} from '../../support';
import { selectDate } from '../../support/date-field';
import { buildBoughtFlip, buildSoldFlip } from '../../support/record-builders';
import { fillField, pressButton } from '../../support/user-actions';

const FLIP_URL = '/saved-flips/saved-flip-1';
const lockedFlip = buildBoughtFlip({
  locked: true,
  snapshot: buildLockedValuation(),
});

const renderSale = (savedFlip = buildBoughtFlip()) => {
  mockApi.onGet(FLIP_URL).reply(200, savedFlip);
  mockApi.onPatch(FLIP_URL).reply(200, buildSoldFlip());
  return renderScreen(RecordSaleScreen, {
    name: 'RecordSale',
    params: { savedFlipId: savedFlip.id },
  });
};

test('saves the prefilled estimates, then closes', async () => {
  const { getCurrentRoute } = await renderSale();

  await pressButton('Save sale');

  expect(getRequestBodies('patch', FLIP_URL)).toEqual([
    {
      status: 'sold',
      soldGBP: 200,
      paidGBP: 90,
      feesGBP: 25.9,
      postageGBP: 5,
      soldOn: '2027-01-09',
    },
  ]);
  expect(getCurrentRoute()?.name).toBe('Tabs');
});

test('the estimated fees follow the sale price', async () => {
  await renderSale();

  await fillField('Sale price', '£1,250');

  expect(screen.getByLabelText('Fees')).toHaveDisplayValue('160.30');
});

test('the estimated fees round half a penny up', () => {
  expect(estimateFees(1, { finalValueRate: 0.145, perOrderFeeGBP: 0.3 })).toBe(
    0.45,
  );
});

test('typed fees stay when the sale price changes', async () => {
  await renderSale();
  await fillField('Fees', '0');

  await fillField('Sale price', '250');

  expect(screen.getByLabelText('Fees')).toHaveDisplayValue('0');
});

test('editing a sale keeps its other recorded values', async () => {
  await renderSale(buildSoldFlip());
  await fillField('Sale price', '215');

  await pressButton('Save sale');

  expect(getRequestBodies('patch', FLIP_URL)).toMatchObject([
    { soldGBP: 215, feesGBP: 27, postageGBP: 4.5, soldOn: '2027-01-08' },
  ]);
});

test('shows the profit of the entered amounts', async () => {
  await renderSale();

  await fillField('Postage', '3.35');

  expect(screen.getByText('+£80.75')).toBeOnTheScreen();
});

test('a refetch keeps what has been typed', async () => {
  await renderSale();
  await fillField('Sale price', '250');
  mockApi.onGet(FLIP_URL).reply(200, buildBoughtFlip({ paidGBP: 85 }));

  await returnToForeground();

  expect(screen.getByLabelText('Price paid')).toHaveDisplayValue('85');
  expect(screen.getByLabelText('Sale price')).toHaveDisplayValue('250');
});

test.each(['Sale price', 'Fees', 'Postage'])(
  '%s is not prefilled on a locked flip',
  async label => {
    await renderSale(lockedFlip);

    expect(screen.getByLabelText(label)).toHaveDisplayValue('');
  },
);

test('each empty amount gets its own error', async () => {
  await renderSale(lockedFlip);

  await pressButton('Save sale');

  expect(screen.getAllByText(/Enter an amount in pounds/)).toHaveLength(3);
  expect(mockApi.history.patch).toEqual([]);
});

test('refuses a future date', async () => {
  await renderSale();
  await selectDate('Date sold', '2027-01-10T00:00:00');

  await pressButton('Save sale');

  expect(screen.getByText('Pick today or an earlier date.')).toBeOnTheScreen();
  expect(mockApi.history.patch).toEqual([]);
});
