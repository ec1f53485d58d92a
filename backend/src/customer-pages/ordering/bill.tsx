// An order's lines and total, with tax inside each amount so that they add up.
import type { OrderLine } from '@pedhi/core/api/selling/orders';
import { formatRupees } from '@pedhi/core/rules/money';
import { toPacks } from '@pedhi/core/rules/packs';
import { formatQuantity } from '@pedhi/core/rules/quantity';
import type { VNode } from 'preact';
import type { OrderRow } from '../../features/selling/orders/orders.ts';
import { Fact } from '../../storefront/pages/parts.tsx';
import { useVisit } from '../frame.tsx';
import { priceText, quantityText } from '../parts.tsx';
import { packSizeOf } from '../quantities.ts';

type Line = Omit<OrderLine, 'freeQty'>;

interface BillProps {
  order: Pick<OrderRow, 'total' | 'taxTotal' | 'roundOff' | 'billDiscount' | 'shipping'>;
  lines: readonly Line[];
  /** What to point out about a line. */
  warningsOn?: (line: Line) => (string | false)[];
}

function LineRow({ line, warnings }: { line: Line; warnings: (string | false)[] }): VNode {
  const visit = useVisit();
  const { business, t } = visit;
  const { name, qty, unit, unitPrice, priceIncludesTax, discount, schemeNames, taxable, cgst, sgst, igst } =
    line;
  const tax = cgst + sgst + igst;
  const packSize = packSizeOf(business, line);
  const packs = packSize && qty >= packSize && toPacks(qty, packSize);
  const inCases =
    packs &&
    `${formatQuantity(packs.cases)} × ${packSize}${packs.loose ? ` + ${formatQuantity(packs.loose)}` : ''}`;
  const given = [discount > 0 && t('amountOff', { amount: formatRupees(discount) }), ...schemeNames].filter(
    Boolean,
  );
  const sentBack = line.refusedQty + line.returnedQty;
  return (
    <li class="row spread">
      <div>
        <b>{name}</b>
        <small>
          {quantityText(visit, qty, unit)}
          {inCases && ` (${inCases})`}
          {unitPrice > 0 && ` · ${priceText(visit, line, tax > 0 && !priceIncludesTax)}`}
        </small>
        {given.length > 0 && <small class="good">{given.join(' · ')}</small>}
        {[...warnings, sentBack > 0 && t('sentBack', { qty: quantityText(visit, sentBack, unit) })].map(
          (warning) => warning && <small class="warn">{warning}</small>,
        )}
      </div>
      {unitPrice > 0 ? (
        <span class="amount">{formatRupees(taxable + tax)}</span>
      ) : (
        <span class="amount good">{t('free')}</span>
      )}
    </li>
  );
}

export function Bill({ order, lines, warningsOn }: BillProps): VNode {
  const { t } = useVisit();
  const { total, taxTotal, roundOff, billDiscount, shipping } = order;
  const included = { includesGst: taxTotal, includesShipping: shipping, afterDiscount: billDiscount };
  return (
    <div class="panel stack">
      <ul class="lines">
        {lines.map((line) => (
          <LineRow line={line} warnings={warningsOn?.(line) ?? []} />
        ))}
      </ul>
      <div class="stack tight">
        <dl class="facts">
          {roundOff !== 0 && <Fact label={t('roundOff')}>{formatRupees(roundOff)}</Fact>}
          <div class="row spread total">
            <dt>{t('total')}</dt>
            <dd>{formatRupees(total)}</dd>
          </div>
        </dl>
        {(Object.keys(included) as (keyof typeof included)[]).map(
          (part) => included[part] > 0 && <small>{t(part, { amount: formatRupees(included[part]) })}</small>,
        )}
      </div>
    </div>
  );
}
