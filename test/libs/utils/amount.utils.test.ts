import {
  createAmountSchema,
  formatAmountInput,
  parseAmount,
} from '../../../src/libs/utils/amount.utils';

test.each([
  ['£1,250', 1250],
  ['1250.5', 1250.5],
  ['  £ 1,250.00 ', 1250],
  ['1,000,000', 1000000],
  ['.99', 0.99],
  ['12.', 12],
  ['0', 0],
])('parseAmount reads %j as %d', (text, expected) => {
  expect(parseAmount(text)).toBe(expected);
});

test.each([
  '',
  '£',
  '.',
  '12,50',
  '0,250',
  '1.250',
  '1 250',
  '-5',
  '1e3',
  '$20',
  '50p',
  'ten',
])('parseAmount rejects %j', text => {
  expect(parseAmount(text)).toBeNull();
});

test.each([
  [150, '150'],
  [25.9, '25.90'],
])('formatAmountInput writes %d as %j', (amountGBP, expected) => {
  expect(formatAmountInput(amountGBP)).toBe(expected);
});

describe('createAmountSchema', () => {
  const schema = createAmountSchema({ minGBP: 1, maxGBP: 1249.5 });

  test.each([
    ['1', 1],
    ['£1,249.50', 1249.5],
  ])('accepts the limit %j', (text, expected) => {
    expect(schema.parse(text)).toBe(expected);
  });

  test.each(['0.99', '1249.51'])('names the range for %j', text => {
    expect(schema.safeParse(text).error?.issues[0]?.message).toBe(
      'Enter an amount from £1 to £1,249.50.',
    );
  });

  test('gives an example for malformed text', () => {
    expect(schema.safeParse('12,50').error?.issues[0]?.message).toBe(
      'Enter an amount in pounds, like 25 or 12.50.',
    );
  });
});
