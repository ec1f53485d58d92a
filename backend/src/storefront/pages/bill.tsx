// The lines and total of a cart or an order, with tax inside every figure.
import { formatRupees } from '@pedhi/core/rules/money';
import type { Unit } from '@pedhi/core/rules/quantity';
import type { Bill } from '@pedhi/core/rules/store';
import type { ComponentChildren, VNode } from 'preact';
import { Fact, quantityText, Thumbnail } from './parts.tsx';
import { useShop } from './shop-context.ts';

interface SummaryProps {
  bill: Bill;
  lines?: { name: string; unit: Unit; qty: number; photoId: string | null }[];
  children?: ComponentChildren;
}

export function Summary({ bill, lines, children }: SummaryProps): VNode {
  const { t } = useShop();
  const orFree = (amount = 0): ComponentChildren =>
    amount > 0 ? formatRupees(amount) : <b class="good">{t('free')}</b>;
  return (
    <div class="panel stack">
      <h2>{t('summary')}</h2>
      {lines && (
        <ul class="lines">
          {lines.map(({ name, unit, qty, photoId }, index) => (
            <li class="row">
              <Thumbnail id={photoId} />
              <div class="grow">
                {name}
                <div class="row spread loose">
                  <small>× {quantityText(t, qty, unit)}</small>
                  <span class="amount">{orFree(bill.lineAmounts[index])}</span>
                </div>
              </div>
            </li>
          ))}
        </ul>
      )}
      <div class="bill">
        <dl class="facts">
          <Fact label={t('goods')}>{orFree(bill.goods)}</Fact>
          {bill.coupon && (
            <Fact label={t('coupon', { code: bill.coupon.code })}>
              <b class="good">{formatRupees(-bill.coupon.off)}</b>
            </Fact>
          )}
          <Fact label={t('shipping')}>{orFree(bill.shipping)}</Fact>
          {bill.roundOff !== 0 && <Fact label={t('roundOff')}>{formatRupees(bill.roundOff)}</Fact>}
          <div class="row spread total">
            <dt>{t('total')}</dt>
            <dd>{formatRupees(bill.total)}</dd>
          </div>
        </dl>
        {bill.taxTotal > 0 && <small>{t('includesGst', { amount: formatRupees(bill.taxTotal) })}</small>}
      </div>
      {children}
    </div>
  );
}
