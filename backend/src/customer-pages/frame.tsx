// What surrounds each of a customer's own pages. They borrow the storefront's style sheet.
import { formatPhone, internationalPhone } from '@pedhi/core/rules/phone';
import type { ComponentChildren, VNode } from 'preact';
import { Document } from '../storefront/pages/frame.tsx';
import type { CustomerVisit } from './visit.ts';
import { WORDS } from './words.ts';

export const PAGE_COLOUR = '#0a7d55';

interface FrameProps {
  visit: CustomerVisit;
  title: string;
  children: ComponentChildren;
}

export function Frame({ visit: { business, language }, title, children }: FrameProps): VNode {
  const other = language === 'en' ? 'hi' : 'en';
  const { legalName, address, phone } = business;
  return (
    <Document title={`${title} · ${legalName}`} language={language} colour={PAGE_COLOUR}>
      <main class="wrap narrow page stack">
        <div class="row spread">
          <b>{legalName}</b>
          <a class="link" href={`?lang=${other}`} lang={other}>
            {WORDS.otherLanguage[language]}
          </a>
        </div>
        {children}
        <div class="stack tight ruled">
          <small>{address}</small>
          {phone && (
            <a class="link" href={`tel:${internationalPhone(phone)}`}>
              {formatPhone(phone)}
            </a>
          )}
          <small>{WORDS.private[language]}</small>
        </div>
      </main>
    </Document>
  );
}
