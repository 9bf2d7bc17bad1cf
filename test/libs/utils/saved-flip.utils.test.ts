import {
  formatFlipSummary,
  getChangedAskingPrice,
  getDefaultPricePaid,
  isUnavailable,
} from '../../../src/libs/utils/saved-flip.utils';
import { buildSavedFlip } from '../../support/flip-builders';
import { buildBoughtFlip, buildSoldFlip } from '../../support/record-builders';

const contact = {
  status: 'contacted',
  collectAt: '2027-01-10T14:00:00Z',
} as const;

test.each([
  ['Asking £100 · Saved today', buildSavedFlip()],
  ['Offered £90 · Sun 14:00', buildSavedFlip({ ...contact, offerGBP: 90 })],
  ['Collect Sun 14:00', buildSavedFlip(contact)],
  ['Asking £100 · Saved today', buildSavedFlip({ status: 'contacted' })],
  ['Paid £90 · 4 Jan', buildBoughtFlip()],
  ['Sold for £210 · 8 Jan', buildSoldFlip()],
])('formatFlipSummary returns %s', (expected, flip) => {
  expect(formatFlipSummary(flip)).toBe(expected);
});

test('a bought flip is not unavailable when its listing is removed', () => {
  expect(isUnavailable(buildBoughtFlip({ available: false }))).toBe(false);
});

test('a price change is ignored once the item is bought', () => {
  expect(
    getChangedAskingPrice(buildBoughtFlip({ currentAskingGBP: 80 })),
  ).toBeNull();
});

test.each([
  [{ paidGBP: 0, offerGBP: 90 }, 0],
  [{ offerGBP: 90, currentAskingGBP: 95 }, 90],
  [{ currentAskingGBP: 95 }, 95],
  [{ currentAskingGBP: null }, 100],
])('the default price paid with %j is %p', (overrides, expected) => {
  expect(getDefaultPricePaid(buildSavedFlip(overrides))).toBe(expected);
});
