// What surrounds each of a customer's own pages. They borrow the storefront's style sheet.
import { formatPhone, internationalPhone } from '@pedhi/core/rules/phone';
import type { Response } from 'express';
import { type ComponentChildren, createContext, type VNode } from 'preact';
import { useContext } from 'preact/hooks';
import { render } from 'preact-render-to-string';
import { Document } from '../storefront/pages/frame.tsx';
import { Icon } from '../storefront/pages/icon.tsx';
import type { CustomerVisit } from './visit.ts';

export const PAGE_COLOUR = '#0a7d55';

const TABS = { home: '', newOrder: '/goods', orders: '/orders', account: '/account' };

const VisitContext = createContext<CustomerVisit | undefined>(undefined);

export function useVisit(): CustomerVisit {
  return useContext(VisitContext) as CustomerVisit;
}

export function sendPage(visit: CustomerVisit | undefined, response: Response, page: VNode): void {
  response.send(
    `<!doctype html>${render(<VisitContext.Provider value={visit}>{page}</VisitContext.Provider>)}`,
  );
}

interface FrameProps {
  title: string;
  tab?: keyof typeof TABS;
  children: ComponentChildren;
}

function Header({ tab }: Pick<FrameProps, 'tab'>): VNode {
  const { business, basket, offers, language, home, url, t } = useVisit();
  const other = language === 'en' ? 'hi' : 'en';
  const switched = new URLSearchParams(url.search);
  switched.set('lang', other);
  const inBasket = basket?.lines.length ?? 0;
  return (
    <header class="top account">
      <div class="wrap narrow row spread">
        <a class="row name" href={home}>
          <b>{business.legalName}</b>
        </a>
        <div class="row">
          <a class="link" href={`?${switched}`} lang={other}>
            {t('otherLanguage')}
          </a>
        </div>
      </div>
      {offers.ordering && (
        <div class="wrap narrow">
          <nav class="tabs" aria-label={t('menu')}>
            {(Object.keys(TABS) as (keyof typeof TABS)[]).map((name) => (
              <a href={home + TABS[name]} aria-current={name === tab ? 'page' : undefined}>
                <span>
                  {t(`tab.${name}`)}
                  {name === 'newOrder' && inBasket > 0 && <span class="bubble">{inBasket}</span>}
                </span>
              </a>
            ))}
          </nav>
        </div>
      )}
    </header>
  );
}

export function Frame({ title, tab, children }: FrameProps): VNode {
  const { business, offers, language, t } = useVisit();
  const { legalName, address, phone } = business;
  return (
    <Document title={`${title} · ${legalName}`} language={language} colour={PAGE_COLOUR}>
      <Header tab={tab} />
      <main class="wrap narrow page stack">{children}</main>
      <footer>
        <div class="wrap narrow">
          <div class="stack tight">
            <b>{legalName}</b>
            <small>{address}</small>
            {phone && (
              <a class="link" href={`tel:${internationalPhone(phone)}`}>
                <Icon name="phone" />
                {formatPhone(phone)}
              </a>
            )}
            <small>{t(offers.ordering ? 'privateOrdering' : 'private')}</small>
          </div>
        </div>
      </footer>
    </Document>
  );
}
