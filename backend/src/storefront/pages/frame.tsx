// What surrounds every page: the head that chat apps preview, the store's header, and the seller's details.
import type { Language } from '@pedhi/core/rules/language';
import { formatPhone, internationalPhone } from '@pedhi/core/rules/phone';
import { stateName } from '@pedhi/core/rules/states';
import type { Response } from 'express';
import type { ComponentChildren, VNode } from 'preact';
import { render } from 'preact-render-to-string';
import { picturePath, publicUrl } from '../../features/store/store/links.ts';
import type { Shop } from '../shop.ts';
import { styleSheetPath } from '../styles.ts';
import { Icon } from './icon.tsx';
import { ShopContext, useShop } from './shop-context.ts';

const OTHER_LANGUAGE = { en: { code: 'hi', name: 'हिन्दी' }, hi: { code: 'en', name: 'English' } };

/** Every page shows its shopper's cart, so none may be cached. */
export function sendPage(shop: Shop | undefined, response: Response, page: VNode): void {
  const html = render(<ShopContext.Provider value={shop}>{page}</ShopContext.Provider>);
  response.set('Cache-Control', 'private, no-cache').send(`<!doctype html>${html}`);
}

interface DocumentProps {
  title: string;
  language: Language;
  colour: string;
  icon?: string;
  head?: ComponentChildren;
  children: ComponentChildren;
}

export function Document({ title, language, colour, icon, head, children }: DocumentProps): VNode {
  const dot = `<svg xmlns="http://www.w3.org/2000/svg" viewBox="0 0 2 2"><circle cx="1" cy="1" r="1" fill="${colour}"/></svg>`;
  return (
    <html lang={language}>
      <head>
        <meta charset="utf-8" />
        <meta name="viewport" content="width=device-width, initial-scale=1" />
        <meta name="theme-color" content={colour} />
        <title>{title}</title>
        {head}
        <link rel="stylesheet" href={styleSheetPath(colour)} />
        <link rel="icon" href={icon ?? `data:image/svg+xml,${encodeURIComponent(dot)}`} />
      </head>
      <body>{children}</body>
    </html>
  );
}

function useCartSize(): string {
  const { cart, t } = useShop();
  return cart.lines.length === 1 ? t('oneItem') : t('manyItems', { count: cart.lines.length });
}

function Header({ logo }: { logo?: string }): VNode {
  const { store, home, url, language, cart, orderTokens, t } = useShop();
  const other = OTHER_LANGUAGE[language];
  const switched = new URLSearchParams(url.search);
  switched.set('lang', other.code);
  return (
    <header class="top">
      <a class="skip" href="#content">
        {t('skip')}
      </a>
      <div class="wrap row spread">
        <a class="row name" href={home}>
          {logo ? (
            <img class="logo" src={logo} alt="" height={40} />
          ) : (
            <span class="logo" aria-hidden="true">
              {[...store.storeName][0]?.toUpperCase()}
            </span>
          )}
          <b>{store.storeName}</b>
        </a>
        <nav aria-label={t('menu')}>
          <a href={`?${switched}`} lang={other.code} rel="nofollow">
            {other.name}
          </a>
          {orderTokens.length > 0 && (
            <a href={`${home}/orders`} aria-label={t('orders')}>
              <Icon name="receipt" />
            </a>
          )}
          <a href={`${home}/cart`} aria-label={`${t('cart')}, ${useCartSize()}`}>
            <Icon name="bag" />
            {cart.lines.length > 0 && <span class="bubble">{cart.lines.length}</span>}
          </a>
        </nav>
      </div>
    </header>
  );
}

export function CartBar(): VNode | null {
  const { home, cart, t } = useShop();
  const size = useCartSize();
  if (cart.lines.length === 0) return null;
  return (
    <div class="cart-bar">
      <a class="button" href={`${home}/cart`}>
        <span class="row tight">
          <Icon name="bag" />
          {size}
        </span>
        <span class="row tight">
          {t('viewCart')}
          <Icon name="right" />
        </span>
      </a>
    </div>
  );
}

function Footer(): VNode {
  const { business, store, home, language, t } = useShop();
  const { contactPhone, contactEmail } = store;
  return (
    <footer>
      <div class="wrap">
        <div>
          <h2>{t('soldBy')}</h2>
          <b>{business.legalName}</b>
          <p class="prose">{`${business.address}, ${stateName(business.stateCode, language)}`}</p>
          {business.gstin && <p class="muted">GSTIN {business.gstin}</p>}
        </div>
        {(contactPhone || contactEmail) && (
          <div>
            <h2>{t('contact')}</h2>
            {contactPhone && (
              <a class="link" href={`tel:${internationalPhone(contactPhone)}`}>
                <Icon name="phone" />
                {formatPhone(contactPhone)}
              </a>
            )}
            {contactEmail && (
              <a class="link" href={`mailto:${contactEmail}`}>
                <Icon name="mail" />
                {contactEmail}
              </a>
            )}
          </div>
        )}
        <div>
          <h2>{t('help')}</h2>
          <a class="link" href={`${home}/policies`}>
            <Icon name="undo" />
            {t('policies')}
          </a>
          <a class="link" href={`${home}/orders`}>
            <Icon name="receipt" />
            {t('orders')}
          </a>
        </div>
      </div>
    </footer>
  );
}

interface Preview {
  description?: string;
  pictureId?: string | null;
}

function PreviewTags({ title, description, pictureId }: Preview & { title: string }): VNode {
  const shop = useShop();
  const { business, store, url, t } = shop;
  const summary = description ?? store.tagline ?? t('describe', { store: store.storeName });
  return (
    <>
      <meta name="description" content={summary} />
      <meta property="og:type" content="website" />
      <meta property="og:site_name" content={store.storeName} />
      <meta property="og:title" content={title} />
      <meta property="og:description" content={summary} />
      <meta property="og:url" content={url.href} />
      {pictureId && (
        <meta property="og:image" content={publicUrl(shop, picturePath(business.id, pictureId, 'large'))} />
      )}
      <meta name="twitter:card" content="summary" />
    </>
  );
}

interface PageProps {
  title?: string;
  /** How a link to the page looks in a chat. A page without one is private, and kept out of search engines. */
  preview?: Preview;
  children: ComponentChildren;
}

export function Page({ title, preview, children }: PageProps): VNode {
  const { business, store, language, previewing, t } = useShop();
  const logo = store.logoId ? picturePath(business.id, store.logoId, 'small') : undefined;
  const fullTitle = title ? `${title} · ${store.storeName}` : store.storeName;
  const head = preview ? (
    <PreviewTags title={fullTitle} {...preview} />
  ) : (
    <meta name="robots" content="noindex" />
  );
  return (
    <Document title={fullTitle} language={language} colour={store.bannerColour} icon={logo} head={head}>
      <Header logo={logo} />
      <main id="content">
        {previewing && <p class="preview">{t('previewing')}</p>}
        {children}
      </main>
      <Footer />
    </Document>
  );
}
