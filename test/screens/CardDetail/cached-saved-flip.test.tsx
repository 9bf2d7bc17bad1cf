import { screen } from '@testing-library/react-native';

import { buildDeck, buildSavedFlip, mockApi, setOnline } from '../../support';
import { buildValuationWithSales } from '../../support/record-builders';
import { closeApp, launchApp, renderApp } from '../../support/render-app';
import { pressButton } from '../../support/user-actions';
import { mockSavedFlips } from '../SavedFlips/render-saved-flips';

const openFlip = () => pressButton(/^Canon EOS 250D/);

beforeEach(() => {
  mockApi.onGet('/deck').reply(200, buildDeck());
  mockSavedFlips([buildSavedFlip()]);
  mockApi
    .onGet('/saved-flips/saved-flip-1')
    .reply(200, buildSavedFlip({ snapshot: buildValuationWithSales() }));
});

test('a saved flip that was never opened is readable after an offline relaunch', async () => {
  const { services } = await renderApp();
  await closeApp();
  services.network.setOnline(false);
  await launchApp(services);

  await pressButton('Saved');
  await openFlip();

  expect(screen.getByText('You keep · 69.1% ROI')).toBeOnTheScreen();
});

test('a flip saved offline opens before it is sent', async () => {
  mockSavedFlips([]);
  const { services } = await renderApp();
  await setOnline(services, false);
  await openFlip();
  await pressButton('Save');

  await pressButton('Saved');
  await openFlip();

  expect(screen.getByText('You keep · 69.1% ROI')).toBeOnTheScreen();
  expect(
    screen.getByRole('button', { name: 'Status: Saved' }),
  ).toBeOnTheScreen();
});

test('offline, a removal learned since the last visit shows with the cached sales', async () => {
  const { services } = await renderApp();
  await pressButton('Saved');
  await openFlip();
  mockSavedFlips([
    buildSavedFlip({ available: false, currentAskingGBP: null }),
  ]);
  await pressButton('Back');
  await setOnline(services, false);

  await openFlip();

  expect(screen.getByText('No longer available')).toBeOnTheScreen();
  expect(screen.getByText('Sale 1')).toBeOnTheScreen();
});
