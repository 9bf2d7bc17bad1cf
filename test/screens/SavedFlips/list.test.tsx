import { screen } from '@testing-library/react-native';

import {
  buildSavedFlip,
  buildValuation,
  createFakeServices,
  mockApi,
  setOnline,
} from '../../support';
import { buildSoldFlip } from '../../support/record-builders';
import { pressButton, selectOption } from '../../support/user-actions';
import { mockSavedFlips, renderSavedFlips } from './render-saved-flips';

const savedCamera = buildSavedFlip();
const soldGuitar = buildSoldFlip({ id: 'saved-flip-2', title: 'Squier Strat' });

test('a row shows the title, the saved profit and the status', async () => {
  mockSavedFlips([savedCamera]);

  await renderSavedFlips();

  expect(
    screen.getByRole('button', {
      name: 'Canon EOS 250D, Asking £100 · Saved today, +£69.10',
    }),
  ).toBeOnTheScreen();
  expect(
    screen.getByRole('button', { name: 'Status: Saved' }),
  ).toBeOnTheScreen();
});

test.each([
  [
    'a removed listing',
    { available: false, currentAskingGBP: null },
    /No longer available/,
  ],
  [
    'a faulty item',
    { snapshot: buildValuation({ issues: ['faulty_words'] }) },
    /if it works$/,
  ],
  ['an actual profit', soldGuitar, /\+£88\.50$/],
])('a row tells of %s', async (_case, overrides, name) => {
  mockSavedFlips([buildSavedFlip(overrides)]);

  await renderSavedFlips();

  expect(screen.getByRole('button', { name })).toBeOnTheScreen();
});

test('a row shows a price drop and keeps the saved profit', async () => {
  mockSavedFlips([buildSavedFlip({ currentAskingGBP: 80 })]);

  await renderSavedFlips();

  expect(screen.getByText('Price dropped to £80')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: /\+£69\.10$/ })).toBeOnTheScreen();
});

test('pressing a row opens its snapshot', async () => {
  mockSavedFlips([savedCamera]);
  const { getCurrentRoute } = await renderSavedFlips();

  await pressButton(/^Canon EOS 250D/);

  expect(getCurrentRoute()).toMatchObject({
    name: 'CardDetail',
    params: { savedFlipId: savedCamera.id },
  });
});

test('filters by status', async () => {
  mockSavedFlips([savedCamera, soldGuitar]);
  await renderSavedFlips();

  await selectOption('Sold');

  expect(screen.getByText('Squier Strat')).toBeOnTheScreen();
  expect(screen.queryByText('Canon EOS 250D')).toBeNull();
});

test('an empty filter leads back to every flip', async () => {
  mockSavedFlips([savedCamera]);
  await renderSavedFlips();
  await selectOption('Passed');

  await pressButton('Show all flips');

  expect(screen.getByText('Canon EOS 250D')).toBeOnTheScreen();
});

test("the banner shows this tax year's profit", async () => {
  mockSavedFlips([soldGuitar]);

  await renderSavedFlips();

  expect(screen.getByText('Made this tax year · 6 sold')).toBeOnTheScreen();
  expect(screen.getByText('£412.30')).toBeOnTheScreen();
});

test('the banner opens Profit', async () => {
  mockSavedFlips([soldGuitar]);
  const { getCurrentRoute } = await renderSavedFlips();

  await pressButton(/Made this tax year/);

  expect(getCurrentRoute()?.name).toBe('Profit');
});

test('the empty state says how to save a flip', async () => {
  mockSavedFlips([]);

  await renderSavedFlips();

  expect(
    screen.getByText('Swipe right on a flip to keep it here.'),
  ).toBeOnTheScreen();
});

test('shows a skeleton while loading', async () => {
  mockApi.onGet('/saved-flips').reply(() => new Promise(() => {}));

  await renderSavedFlips();

  expect(screen.getByLabelText('Loading saved flips')).toBeOnTheScreen();
});

test('loads on Retry after an error', async () => {
  mockApi.onGet('/saved-flips').reply(500);
  await renderSavedFlips();
  mockSavedFlips([savedCamera]);

  await pressButton('Retry');

  expect(screen.getByText('Canon EOS 250D')).toBeOnTheScreen();
});

test('offline, the cached flips can still be filtered', async () => {
  mockSavedFlips([savedCamera, soldGuitar]);
  const { services } = await renderSavedFlips();
  await setOnline(services, false);

  await selectOption('Sold');

  expect(screen.getByText('Offline — prices may be stale')).toBeOnTheScreen();
  expect(screen.getByText('Squier Strat')).toBeOnTheScreen();
  expect(screen.queryByText('Canon EOS 250D')).toBeNull();
});

test('offline with nothing cached, the list is not shown as empty', async () => {
  const services = createFakeServices();
  services.network.setOnline(false);

  await renderSavedFlips({ services });

  expect(screen.getByText("You're offline")).toBeOnTheScreen();
});
