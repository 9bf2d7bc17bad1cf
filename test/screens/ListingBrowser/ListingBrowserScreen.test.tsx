import { fireEvent, screen } from '@testing-library/react-native';
import { Linking } from 'react-native';

import { ListingBrowserScreen } from '../../../src/screens/ListingBrowser/ListingBrowserScreen';
import { renderScreen } from '../../support';
import { pressButton } from '../../support/user-actions';

const LISTING_URL = 'https://classifieds.example/listing-1';

const renderBrowser = (url = LISTING_URL) =>
  renderScreen(ListingBrowserScreen, {
    name: 'ListingBrowser',
    params: { url },
  });

test('loads the listing', async () => {
  await renderBrowser();

  expect(screen.getByTestId('web-view')).toHaveProp('url', LISTING_URL);
});

test('shows progress until the page has loaded', async () => {
  await renderBrowser();
  expect(screen.getByRole('progressbar')).toBeOnTheScreen();

  fireEvent(screen.getByTestId('web-view'), 'loadEnd');

  expect(screen.queryByRole('progressbar')).toBeNull();
});

test('refuses an address that is not http(s)', async () => {
  await renderBrowser('tel:01632960000');

  expect(screen.getByText("We can't open this link")).toBeOnTheScreen();
  expect(screen.queryByTestId('web-view')).toBeNull();
});

test.each([
  ['http://classifieds.example/sign-in', true],
  ['HTTPS://classifieds.example', true],
  ['ftp://classifieds.example', false],
  ['market://details?next=https://classifieds.example', false],
])('navigation to %s is allowed: %p', async (url, expected) => {
  await renderBrowser();

  expect(screen.getByTestId('web-view').props.isUrlAllowed(url)).toBe(expected);
});

test('opens the listing outside the app', async () => {
  jest.mocked(Linking.openURL).mockResolvedValueOnce(undefined);
  await renderBrowser();

  await pressButton('Open outside Quidflip');

  expect(Linking.openURL).toHaveBeenCalledWith(LISTING_URL);
});

test('reports that no other app could open the listing', async () => {
  jest
    .mocked(Linking.openURL)
    .mockRejectedValueOnce(new Error('no handler for url'));
  await renderBrowser();

  await pressButton('Open outside Quidflip');

  expect(screen.getByText("We couldn't open your browser.")).toBeOnTheScreen();
});

test('reloads on Retry after a failed load', async () => {
  await renderBrowser();
  fireEvent(screen.getByTestId('web-view'), 'error');

  await pressButton('Retry');

  expect(screen.getByTestId('web-view')).toBeOnTheScreen();
});
