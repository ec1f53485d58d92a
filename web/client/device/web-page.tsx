// Shows a page of our own in a frame.
import type { ReactElement } from 'react';
import type { WebPageProps } from '@/src/device/web-page';

export function BrowserWebPage({ url, title }: WebPageProps): ReactElement {
  return <iframe src={url} title={title} style={{ flex: 1, border: 0, background: 'white' }} />;
}
