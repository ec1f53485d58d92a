// A page that only says one thing. It names the seller only when the link is known.
import type { Language } from '@pedhi/core/rules/language';
import type { VNode } from 'preact';
import { Document } from '../storefront/pages/frame.tsx';
import type { IconName } from '../storefront/pages/icon.tsx';
import { Empty } from '../storefront/pages/parts.tsx';
import { Frame, PAGE_COLOUR, useVisit } from './frame.tsx';
import type { CustomerVisit } from './visit.ts';

interface MessageProps {
  icon: IconName;
  title: string;
  hint: string;
  language: Language;
}

export function MessagePage({ language, ...message }: MessageProps): VNode {
  const visit = useVisit() as CustomerVisit | undefined;
  if (visit)
    return (
      <Frame title={message.title}>
        <Empty main {...message}>
          <a class="button" href={visit.home}>
            {visit.t('toFirstPage')}
          </a>
        </Empty>
      </Frame>
    );
  return (
    <Document title={message.title} language={language} colour={PAGE_COLOUR}>
      <main>
        <Empty main {...message} />
      </main>
    </Document>
  );
}
