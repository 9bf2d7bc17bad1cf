import { View } from 'react-native';

import type { WebViewProps } from '../../src/services/device.types';

const frameStyle = { flex: 1, border: 0 };

export const BrowserWebView = ({ url, onLoadEnd, style }: WebViewProps) => (
  <View style={style}>
    <iframe
      title="Listing"
      src={url}
      sandbox=""
      onLoad={onLoadEnd}
      style={frameStyle}
    />
  </View>
);
