import { screen } from '@testing-library/react-native';

import { buildLockedValuation } from '../../support';
import { selectDate } from '../../support/date-field';
import { fillField, pressButton } from '../../support/user-actions';
import { renderForCard, renderForSavedFlip } from './render-message-seller';

test('copies the message with the default offer and collection time', async () => {
  const { services } = await renderForCard(150);

  await pressButton('Copy');

  expect(services.clipboard.text).toBe(
    'Hi, is this still available? I could offer £135 and collect on Sun 14:00.',
  );
});

test.each([
  ['£1,250', '£1,250'],
  ['1250.5', '£1,250.50'],
  [' 99 ', '£99'],
])('previews an offer typed as %p', async (text, expected) => {
  await renderForCard(1500);

  await fillField('Your offer', text);

  expect(
    screen.getByText(`offer ${expected} and`, { exact: false }),
  ).toBeOnTheScreen();
});

test.each([
  ['Lower offer', '£130'],
  ['Raise offer', '£140'],
])('"%s" moves the offer to %s', async (label, expected) => {
  await renderForCard(150);

  await pressButton(label);

  expect(screen.getByLabelText('Your offer')).toHaveDisplayValue(expected);
});

test('shows the profit at the current offer', async () => {
  await renderForCard(150);

  await fillField('Your offer', '120');

  expect(screen.getByText('+£99.10')).toBeOnTheScreen();
});

test('labels the profit of a locked, faulty flip "if it works"', async () => {
  await renderForSavedFlip({
    locked: true,
    snapshot: buildLockedValuation({ issues: ['faulty_words'] }),
  });

  expect(
    screen.getByText('Profit at this offer if it works'),
  ).toBeOnTheScreen();
  expect(screen.getByText('+£79.10')).toBeOnTheScreen();
});

test.each([
  ['151', 'Enter an amount from £1 to £150.'],
  ['0.99', 'Enter an amount from £1 to £150.'],
  ['ten', 'Enter an amount in pounds, like 25 or 12.50.'],
])('refuses to copy an offer of %p', async (text, expectedError) => {
  const { services } = await renderForCard(150);
  await fillField('Your offer', text);

  await pressButton('Copy');

  expect(screen.getByText(expectedError)).toBeOnTheScreen();
  expect(services.clipboard.text).toBe('');
});

test('makes no offer on a listing under £1', async () => {
  const { services } = await renderForCard(0);

  await pressButton('Copy');

  expect(screen.queryByLabelText('Your offer')).toBeNull();
  expect(services.clipboard.text).toBe(
    'Hi, is this still available? I could collect on Sun 14:00.',
  );
});

test('includes the date of a collection more than 6 days ahead', async () => {
  await renderForCard();

  await selectDate('Collection', '2027-01-16T09:30:00');

  expect(screen.getByText(/collect on Sat 16 Jan 09:30\.$/)).toBeOnTheScreen();
});

test.each(['2027-01-09T11:00:00', '2027-01-24T09:00:00'])(
  'refuses a collection at %s',
  async isoDateTime => {
    await renderForCard();

    await selectDate('Collection', isoDateTime);

    expect(
      screen.getByText('Pick a time in the next 14 days.'),
    ).toBeOnTheScreen();
  },
);

test("restores a contacted flip's offer and collection time", async () => {
  await renderForSavedFlip({ offerGBP: 82, collectAt: '2027-01-12T18:00:00Z' });

  expect(screen.getByText(/£82 and collect on Tue 18:00/)).toBeOnTheScreen();
});

test('replaces an offer above the new asking price and a past collection time', async () => {
  await renderForSavedFlip({
    offerGBP: 90,
    currentAskingGBP: 80,
    collectAt: '2027-01-08T18:00:00Z',
  });

  expect(screen.getByText(/£70 and collect on Sun 14:00/)).toBeOnTheScreen();
});

test('has no message for a removed listing', async () => {
  await renderForSavedFlip({ available: false, currentAskingGBP: null });

  expect(screen.getByText('No longer available')).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: 'Copy' })).toBeNull();
});
