// A web page by react-native-webview, kept to the site it was opened on.
import type { ReactElement } from 'react';
import { WebView } from 'react-native-webview';
import type { WebPageProps } from '../web-page';

export function PhoneWebPage({ url, title }: WebPageProps): ReactElement {
  const site = `${new URL(url).origin}/`;
  // originWhitelist matches by prefix and hands what it refuses to the OS, so the check is made here instead.
  return (
    <WebView
      source={{ uri: url }}
      aria-label={title}
      originWhitelist={['*']}
      onShouldStartLoadWithRequest={(request) => request.url.startsWith(site)}
    />
  );
}
