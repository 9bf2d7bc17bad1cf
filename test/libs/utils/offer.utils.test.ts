import {
  buildSellerMessage,
  calculateProfitAtPrice,
  getCollectionInterval,
  getDefaultCollectionTime,
  getDefaultOffer,
  stepOffer,
} from '../../../src/libs/utils/offer.utils';

const now = new Date('2027-01-09T12:00:00');
const collectAt = new Date('2027-01-09T14:00:00');

test.each([
  [150, 135],
  [190, 170],
  [50, 45],
  [49.99, 40],
  [6, 5],
  [5, 4],
  [1, 1],
  [0.99, null],
  [0, null],
])('the default offer at asking %p is %p', (askingGBP, expected) => {
  expect(getDefaultOffer(askingGBP)).toBe(expected);
});

test.each([
  [135, 'up', 150, 140],
  [135, 'down', 150, 130],
  [132.5, 'up', 150, 135],
  [132.5, 'down', 150, 130],
  [145, 'up', 149.99, 149.99],
  [5, 'down', 150, 1],
  [10, 'up', 12, 11],
] as const)(
  'stepOffer(%p, %s, %p) is %p',
  (offerGBP, direction, askingGBP, expected) => {
    expect(stepOffer(offerGBP, direction, askingGBP)).toBe(expected);
  },
);

test('a lower price adds the difference to the profit', () => {
  const valuation = { profitGBP: 105.54, askingGBP: 190 };

  expect(calculateProfitAtPrice(valuation, 170)).toBe(125.54);
});

test('the default collection time is 14:00 tomorrow', () => {
  expect(getDefaultCollectionTime(now)).toEqual(
    new Date('2027-01-10T14:00:00'),
  );
});

test('the collection interval ends 14 days ahead', () => {
  expect(getCollectionInterval(now)).toEqual({
    start: now,
    end: new Date('2027-01-23T12:00:00'),
  });
});

test('the message holds the offer and the collection time', () => {
  expect(buildSellerMessage(135, collectAt, now)).toBe(
    'Hi, is this still available? I could offer £135 and collect on Sat 14:00.',
  );
});

test('the message omits a null offer', () => {
  expect(buildSellerMessage(null, collectAt, now)).toBe(
    'Hi, is this still available? I could collect on Sat 14:00.',
  );
});
