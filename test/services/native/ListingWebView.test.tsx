import { fireEvent, render, screen } from '@testing-library/react-native';

import { ListingWebView } from '../../../src/services/native/ListingWebView';

jest.mock('react-native-webview', () => ({ WebView: 'WebView' }));

const onError = jest.fn();

beforeEach(() => {
  render(
    <ListingWebView
      url="https://example.com/ads/1"
      isUrlAllowed={url => url.startsWith('https://')}
      onLoadEnd={jest.fn()}
      onError={onError}
    />,
  );
});

test.each([
  ['https://example.com/ads/2', true],
  ['intent://ads/2', false],
])('answers a navigation to %s with %p', (url, expectedResult) => {
  expect(screen.root.props.onShouldStartLoadWithRequest({ url })).toBe(
    expectedResult,
  );
});

test.each([
  ['iOS', 'contentProcessDidTerminate'],
  ['Android', 'renderProcessGone'],
])('reports a terminated page process on %s', (_platform, eventName) => {
  fireEvent(screen.root, eventName);

  expect(onError).toHaveBeenCalledTimes(1);
});
