import { type ComponentRef, useCallback, useRef, useState } from 'react';
import { WebView } from 'react-native-webview';

import { useAndroidBack } from '../../libs/hooks/useAndroidBack';
import type { WebViewProps } from '../device.types';

// The library opens a URL outside originWhitelist in another app without asking
// onShouldStartLoadWithRequest, so every origin is listed and isUrlAllowed decides.
const ALL_ORIGINS = ['*'];
// iOS also asks about the frames that a page fills itself, such as a sign-in challenge.
const INLINE_FRAME_URLS = ['about:blank', 'about:srcdoc'];

export const ListingWebView = ({
  url,
  isUrlAllowed,
  onLoadEnd,
  onError,
  style,
}: WebViewProps) => {
  const webViewRef = useRef<ComponentRef<typeof WebView>>(null);
  const [canGoBack, setCanGoBack] = useState(false);
  const showPreviousPage = useCallback(() => webViewRef.current?.goBack(), []);
  useAndroidBack(canGoBack ? showPreviousPage : undefined);

  return (
    <WebView
      ref={webViewRef}
      source={{ uri: url }}
      originWhitelist={ALL_ORIGINS}
      onShouldStartLoadWithRequest={request =>
        INLINE_FRAME_URLS.includes(request.url) || isUrlAllowed(request.url)
      }
      onNavigationStateChange={state => setCanGoBack(state.canGoBack)}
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
};
