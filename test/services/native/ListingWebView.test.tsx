import { fireEvent, screen } from '@testing-library/react-native';
import type { Ref } from 'react';
import { BackHandler, Platform } from 'react-native';

import { ListingWebView } from '../../../src/services/native/ListingWebView';
import { renderComponent } from '../../support';

const mockGoBack = jest.fn();
const onError = jest.fn();

jest.mock('react-native-webview', () => {
  const { useImperativeHandle } = jest.requireActual('react');
  const { View } = jest.requireActual('react-native');
  return {
    WebView: ({ ref, ...props }: { ref: Ref<unknown> }) => {
      useImperativeHandle(ref, () => ({ goBack: mockGoBack }));
      return <View testID="web-view" {...props} />;
    },
  };
});

const getWebView = () => screen.getByTestId('web-view');

beforeEach(() =>
  renderComponent(
    <ListingWebView
      url="https://example.com/ads/1"
      isUrlAllowed={url => url.startsWith('https://')}
      onLoadEnd={jest.fn()}
      onError={onError}
    />,
  ),
);

test.each([
  ['https://example.com/ads/2', true],
  ['about:srcdoc', true],
  ['intent://ads/2', false],
])('answers a navigation to %s with %p', (url, expectedResult) => {
  expect(getWebView().props.onShouldStartLoadWithRequest({ url })).toBe(
    expectedResult,
  );
});

test.each([
  ['iOS', 'contentProcessDidTerminate'],
  ['Android', 'renderProcessGone'],
])('reports a terminated page process on %s', (_platform, eventName) => {
  fireEvent(getWebView(), eventName);

  expect(onError).toHaveBeenCalledTimes(1);
});

test("shows the previous page on Android's back action", () => {
  const platform = jest.replaceProperty(Platform, 'OS', 'android');
  const addListener = jest.spyOn(BackHandler, 'addEventListener');
  fireEvent(getWebView(), 'navigationStateChange', { canGoBack: true });
  const handleBack = addListener.mock.lastCall![1] as () => boolean;

  handleBack();
  platform.restore();

  expect(mockGoBack).toHaveBeenCalledTimes(1);
});
