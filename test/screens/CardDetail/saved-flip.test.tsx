import { screen } from '@testing-library/react-native';

import type { SavedFlipResponse } from '../../../src/api';
import { CardDetailScreen } from '../../../src/screens/CardDetail/CardDetailScreen';
import {
  buildLockedValuation,
  buildSavedFlip,
  mockApi,
  renderScreen,
} from '../../support';
import { buildBoughtFlip, buildSoldFlip } from '../../support/record-builders';
import { pressButton, selectOption } from '../../support/user-actions';

const FLIP_URL = '/saved-flips/saved-flip-1';
const removedListing = { available: false, currentAskingGBP: null };

const renderDetail = (savedFlip: SavedFlipResponse) => {
  mockApi.onGet(FLIP_URL).reply(200, savedFlip);
  mockApi.onDelete(FLIP_URL).reply(204);
  return renderScreen(CardDetailScreen, {
    name: 'CardDetail',
    params: { savedFlipId: savedFlip.id },
  });
};

test('shows the snapshot with the date it was saved', async () => {
  await renderDetail(buildSavedFlip({ savedAt: '2027-01-04T09:00:00Z' }));

  expect(screen.getByText('+£69.10')).toBeOnTheScreen();
  expect(screen.getByText('Figures from 4 Jan')).toBeOnTheScreen();
});

test('shows a price drop beside the unchanged snapshot', async () => {
  await renderDetail(buildSavedFlip({ currentAskingGBP: 80 }));

  expect(screen.getByText('Price dropped to £80')).toBeOnTheScreen();
  expect(
    screen.getByText('Was £100. Profit at the new price is +\u2060£89.10.'),
  ).toBeOnTheScreen();
  expect(screen.getByText('+£69.10')).toBeOnTheScreen();
});

test('warns of a price rise', async () => {
  await renderDetail(buildSavedFlip({ currentAskingGBP: 180 }));

  expect(screen.getByText('Price went up to £180')).toBeOnTheScreen();
});

test('a removed listing cannot be messaged', async () => {
  await renderDetail(buildSavedFlip(removedListing));

  expect(screen.getByText('No longer available')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Message seller' })).toBeDisabled();
});

test('a removed listing can be deleted', async () => {
  const { getCurrentRoute } = await renderDetail(
    buildSavedFlip(removedListing),
  );

  await pressButton('Delete');

  expect(mockApi.history.delete).toMatchObject([{ url: FLIP_URL }]);
  expect(getCurrentRoute()?.name).toBe('Tabs');
});

test('a locked, removed listing offers Plus instead of Unlock', async () => {
  await renderDetail(
    buildSavedFlip({
      ...removedListing,
      locked: true,
      snapshot: buildLockedValuation(),
    }),
  );

  expect(screen.getByRole('button', { name: 'See Plus' })).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: 'Unlock' })).toBeNull();
});

test('asks before deleting a bought flip', async () => {
  await renderDetail(buildBoughtFlip());

  await pressButton('Delete');

  expect(screen.getByText('Delete this record?')).toBeOnTheScreen();
  expect(mockApi.history.delete).toEqual([]);
});

test('changes the status', async () => {
  mockApi.onPatch(FLIP_URL).reply(200, buildSavedFlip({ status: 'passed' }));
  await renderDetail(buildSavedFlip());

  await pressButton('Status: Saved');
  await selectOption('Passed');

  expect(
    screen.getByRole('button', { name: 'Status: Passed' }),
  ).toBeOnTheScreen();
});

test('shows the profit of a bought flip at the price paid', async () => {
  await renderDetail(buildBoughtFlip({ paidGBP: 180 }));

  expect(screen.getByText('−£10.90')).toBeOnTheScreen();
});

test('shows the actual profit of a sold flip with its estimate', async () => {
  await renderDetail(buildSoldFlip());

  expect(screen.getByText('+£88.50')).toBeOnTheScreen();
  expect(screen.getByText('+£69.10')).toBeOnTheScreen();
});

test.each([
  ['Record as bought', 'RecordPurchase', buildSavedFlip()],
  ['Edit purchase', 'RecordPurchase', buildBoughtFlip()],
  ['Record sale', 'RecordSale', buildBoughtFlip()],
  ['Edit sale', 'RecordSale', buildSoldFlip()],
])('"%s" opens %s', async (label, name, savedFlip) => {
  const { getCurrentRoute } = await renderDetail(savedFlip);

  await pressButton(label);

  expect(getCurrentRoute()).toMatchObject({
    name,
    params: { savedFlipId: savedFlip.id },
  });
});

test('a flip recorded from a check has no seller or area', async () => {
  await renderDetail(
    buildBoughtFlip({
      listingId: null,
      listingSnapshot: null,
      distanceMiles: null,
      currentAskingGBP: null,
    }),
  );

  expect(screen.getByText('Paid £90 · 4 Jan')).toBeOnTheScreen();
  expect(screen.queryByText(/From the seller|Where it is/)).toBeNull();
});
