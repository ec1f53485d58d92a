// Small pieces that several pages share.
import { dayOf, formatDay, formatTime, type Moment } from '@pedhi/core/rules/calendar';
import type { Language } from '@pedhi/core/rules/language';
import { formatRupees } from '@pedhi/core/rules/money';
import { formatQuantity, isMeasured, type Unit } from '@pedhi/core/rules/quantity';
import type { ComponentChildren, VNode } from 'preact';
import { picturePath } from '../../features/store/store/links.ts';
import type { SharedWord, Translator } from '../shared-words.ts';
import type { Translate } from '../words.ts';
import { Icon, type IconName } from './icon.tsx';
import { useShop } from './shop-context.ts';

/** Goods that are counted one by one need no unit. */
export function measureOf(t: Translate, unit: Unit): string {
  return isMeasured(unit) || unit === 'dozen' || unit === 'pair' ? t(`unit.${unit}`) : '';
}

export function quantityText(t: Translate, qty: number, unit: Unit): string {
  return `${formatQuantity(qty)} ${measureOf(t, unit)}`.trim();
}

export function Price({ amount, unit }: { amount: number; unit: Unit }): VNode {
  const measure = measureOf(useShop().t, unit);
  return (
    <>
      <b>{formatRupees(amount)}</b>
      {measure && <small> / {measure}</small>}
    </>
  );
}

/** The picture always stands beside the product's name, so it needs no alt text. */
export function Thumbnail({ id, eager }: { id: string | null; eager?: boolean }): VNode {
  const { business } = useShop();
  if (!id)
    return (
      <span class="photo">
        <Icon name="box" />
      </span>
    );
  return (
    <img
      class="photo"
      src={picturePath(business.id, id, 'small')}
      alt=""
      width={520}
      height={520}
      loading={eager ? 'eager' : 'lazy'}
    />
  );
}

export function Notice({
  tone,
  icon,
  children,
}: {
  tone?: 'alert' | 'done';
  icon?: IconName;
  children: ComponentChildren;
}): VNode {
  return (
    <div class={`notice ${tone ?? ''}`} role={tone === 'alert' ? 'alert' : undefined}>
      <Icon name={icon ?? (tone === 'done' ? 'check' : 'alert')} />
      <div class="stack tight grow">{children}</div>
    </div>
  );
}

interface EmptyProps {
  icon: IconName;
  title: string;
  hint: string;
  /** The notice is the page's only content. */
  main?: boolean;
  children?: ComponentChildren;
}

export function Empty({ icon, title, hint, main, children }: EmptyProps): VNode {
  return (
    <div class="stack empty">
      <span class="disc">
        <Icon name={icon} />
      </span>
      {main ? <h1>{title}</h1> : <h2>{title}</h2>}
      <p>{hint}</p>
      {children}
    </div>
  );
}

/** Sends `q` with the form that it stands in. */
export function SearchField({ q, t }: { q: string | undefined; t: Translator<SharedWord> }): VNode {
  return (
    <div class="search" role="search">
      <input
        type="search"
        name="q"
        value={q}
        maxLength={200}
        placeholder={t('searchProducts')}
        aria-label={t('searchProducts')}
      />
      <button aria-label={t('search')}>
        <Icon name="search" />
      </button>
    </div>
  );
}

export function CancelOrder({ path, t }: { path: string; t: Translator<SharedWord | 'cancelHint'> }): VNode {
  return (
    <details>
      <summary class="link muted">{t('cancelOrder')}</summary>
      <form class="row spread loose" method="post" action={`${path}/cancel`}>
        {t('cancelHint')}
        <button class="button plain">{t('confirmCancel')}</button>
      </form>
    </details>
  );
}

export function BrowseButton(): VNode {
  const { home, t } = useShop();
  return (
    <a class="button" href={home}>
      {t('browse')}
    </a>
  );
}

export function Fact({ label, children }: { label: string; children: ComponentChildren }): VNode {
  return (
    <div class="row spread">
      <dt>{label}</dt>
      <dd>{children}</dd>
    </div>
  );
}

/** The store's promises, each only if its settings keep it. */
export function Perks(): VNode | null {
  const { store, t } = useShop();
  const perks: [IconName, string][] = [];
  if (store.shippingCharge === 0 || store.freeShippingAbove === 0) perks.push(['truck', t('freeShipping')]);
  else if (store.freeShippingAbove)
    perks.push(['truck', t('freeShippingFrom', { amount: formatRupees(store.freeShippingAbove) })]);
  if (store.limitsDelivery) perks.push(['pin', t('somePinCodes')]);
  if (store.returnWindowDays > 0) perks.push(['undo', t('returnDays', { days: store.returnWindowDays })]);
  if (store.cashOnDelivery) perks.push(['cash', t('pay.cod')]);
  if (perks.length === 0) return null;
  return (
    <ul class="perks">
      {perks.map(([icon, text]) => (
        <li class="row">
          <Icon name={icon} />
          {text}
        </li>
      ))}
    </ul>
  );
}

export function momentText(moment: Moment, language: Language): string {
  return `${formatDay(dayOf(moment), 'medium', language)}, ${formatTime(moment)}`;
}
