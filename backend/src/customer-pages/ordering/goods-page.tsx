// The order sheet: one form with a box beside each product, so that searching and paging lose nothing typed.
import { formatRupees } from '@pedhi/core/rules/money';
import { schemeText } from '@pedhi/core/rules/scheme-words';
import type { SchemeTerms } from '@pedhi/core/rules/schemes';
import type { VNode } from 'preact';
import type { FormState } from '../../storefront/pages/form.tsx';
import { Icon } from '../../storefront/pages/icon.tsx';
import { Empty, Notice, SearchField } from '../../storefront/pages/parts.tsx';
import { Frame, useVisit } from '../frame.tsx';
import { priceText, QuantityRow, quantityText, Refused } from '../parts.tsx';
import type { CustomerVisit } from '../visit.ts';
import type { Offered, ShelfQuery, Shelves } from './goods.ts';

export const shownField = (productId: string): string => `shown-${productId}`;

export function goodsPath({ home }: CustomerVisit, query: ShelfQuery): string {
  const given = Object.entries(query).filter(([, value]) => value);
  return `${home}/goods${given.length > 0 ? `?${new URLSearchParams(given)}` : ''}`;
}

const isOnWholeBill = ({ productId, company }: SchemeTerms): boolean => !productId && !company;
/** A discount by bill value is said once, above the list. */
const isOnProduct = (scheme: SchemeTerms): boolean =>
  !(isOnWholeBill(scheme) && scheme.kind === 'bill_value');

interface OfferRowProps {
  product: Offered;
  qty: number | undefined;
  lastQty?: number;
  form: FormState;
}

export function OfferRow({ product, qty, lastQty, form }: OfferRowProps): VNode {
  const visit = useVisit();
  const { language, t } = visit;
  const { id, unit, unitPrice, taxOnTop, mrp, inStock, schemes } = product;
  return (
    <QuantityRow product={product} qty={qty} form={form}>
      <input type="hidden" name={shownField(id)} value={unitPrice} />
      <span>{priceText(visit, product, taxOnTop)}</span>
      {!!mrp && <small>{t('mrp', { price: formatRupees(mrp) })}</small>}
      {!!lastQty && <small>{t('lastTime', { qty: quantityText(visit, lastQty, unit) })}</small>}
      {schemes.filter(isOnProduct).map((scheme) => (
        <span class="tag">
          {scheme.kind === 'bill_value' && scheme.company && `${scheme.company}: `}
          {schemeText(scheme, language)}
        </span>
      ))}
      {!inStock && <span class="tag warn">{t('outOfStock')}</span>}
    </QuantityRow>
  );
}

interface GoodsProps {
  query: ShelfQuery;
  shelves: Shelves;
  form: FormState;
}

export function GoodsPage({ query, shelves, form }: GoodsProps): VNode {
  const visit = useVisit();
  const { basket, language, t } = visit;
  const { chosen, usual, others, nextCursor, lastQty } = shelves;
  const { q, cursor } = query;
  const inBasket = new Map(basket?.lines.map(({ productId, qty }) => [productId, qty]));
  const all = [...chosen, ...usual, ...others];
  const onBill = all[0]?.schemes.filter((scheme) => !isOnProduct(scheme)) ?? [];
  const shelf = (title: string, goods: Offered[]): VNode | false =>
    goods.length > 0 && (
      <section class="stack tight">
        <h2>{title}</h2>
        <ul class="panel lines goods">
          {goods.map((product) => (
            <OfferRow
              product={product}
              qty={inBasket.get(product.id)}
              lastQty={lastQty.get(product.id)}
              form={form}
            />
          ))}
        </ul>
      </section>
    );
  return (
    <Frame title={t('newOrder')} tab="newOrder">
      <h1 class="skip">{t('newOrder')}</h1>
      <form class="stack" method="post" action={goodsPath(visit, query)} autocomplete="off">
        <SearchField q={form.typed.q ?? q} t={t} />
        <Refused form={form} />
        {onBill.map((scheme) => (
          <Notice icon="receipt">{t('onWholeBill', { terms: schemeText(scheme, language) })}</Notice>
        ))}
        {shelf(t('inYourOrder'), chosen)}
        {shelf(t('usualGoods'), usual)}
        {shelf(
          q ? t('resultsFor', { q }) : t(chosen.length + usual.length > 0 ? 'otherProducts' : 'allProducts'),
          others,
        )}
        {all.length === 0 && !nextCursor && (
          <Empty
            icon={q ? 'search' : 'box'}
            title={t(q ? 'noMatch' : 'noProducts')}
            hint={t(q ? 'noMatchHint' : 'noProductsHint')}
          />
        )}
        {(q || cursor || nextCursor) && (
          <div class="row pager">
            {(q || cursor) && (
              <button class="button plain" name="go" value="all">
                <Icon name="left" />
                {t('toStart')}
              </button>
            )}
            {nextCursor && (
              <button class="button plain" name="after" value={nextCursor}>
                {t('moreProducts')}
                <Icon name="right" />
              </button>
            )}
          </div>
        )}
        {all.length + inBasket.size > 0 && (
          <div class="next-step">
            <button class="button" name="go" value="review">
              {t('reviewOrder')}
            </button>
          </div>
        )}
      </form>
    </Frame>
  );
}
