// Shows a web page inside the app.
import type { ComponentType } from 'react';

export interface WebPageProps {
  url: string;
  title: string;
}

export type WebPage = ComponentType<WebPageProps>;
