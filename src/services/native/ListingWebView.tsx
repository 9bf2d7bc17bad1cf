import { WebView } from 'react-native-webview';

import type { WebViewProps } from '../device.types';

// The library opens a URL outside originWhitelist in another app without asking
// onShouldStartLoadWithRequest, so every origin is listed and isUrlAllowed decides.
const ALL_ORIGINS = ['*'];

export const ListingWebView = ({
  url,
  isUrlAllowed,
  onLoadEnd,
  onError,
  style,
}: WebViewProps) => (
  <WebView
    source={{ uri: url }}
    originWhitelist={ALL_ORIGINS}
    onShouldStartLoadWithRequest={request => isUrlAllowed(request.url)}
    allowsBackForwardNavigationGestures
    onLoadEnd={onLoadEnd}
    onError={onError}
    onContentProcessDidTerminate={onError}
    onRenderProcessGone={onError}
    // Keeps one user's marketplace cookies from the next user of the phone.
    incognito
    style={style}
  />
);
