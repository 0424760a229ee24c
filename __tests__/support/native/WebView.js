import { useImperativeHandle } from 'react';
import { View } from 'react-native';

// It runs no page, and keeps the scripts sent to it for tests to read.
export const webViewScripts = [];

export const WebView = ({ ref, ...props }) => {
  useImperativeHandle(
    ref,
    () => ({ injectJavaScript: script => webViewScripts.push(script) }),
    [],
  );
  return <View testID="webview" {...props} />;
};
