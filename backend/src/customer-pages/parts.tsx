// Small pieces that several of a customer's pages share.
import { formatRupees } from '@pedhi/core/rules/money';
import { toPacks } from '@pedhi/core/rules/packs';
import { formatQuantity, MAX_QUANTITY, type Unit } from '@pedhi/core/rules/quantity';
import { UNIT_FACTS } from '@pedhi/core/rules/units';
import type { ComponentChildren, VNode } from 'preact';
import { type FormState, QuantityBox } from '../storefront/pages/form.tsx';
import { Notice } from '../storefront/pages/parts.tsx';
import { useVisit } from './frame.tsx';
import { casesField, packSizeOf, qtyField } from './quantities.ts';
import type { CustomerVisit } from './visit.ts';

interface Counted {
  unit: Unit;
  packSize?: number | null;
}

export function unitName({ language }: CustomerVisit, unit: Unit, qty = 1): string {
  const { one, many, hi } = UNIT_FACTS[unit];
  return language === 'hi' ? hi : qty === 1 ? one : many;
}

export function quantityText(visit: CustomerVisit, qty: number, unit: Unit): string {
  return `${formatQuantity(qty)} ${unitName(visit, unit, qty)}`;
}

/** A line for each product, such as "2 litres Toned Milk", to show as `.prose`. */
export function goodsText(visit: CustomerVisit, lines: { name: string; qty: number; unit: Unit }[]): string {
  return lines.map(({ name, qty, unit }) => `${quantityText(visit, qty, unit)} ${name}`).join('\n');
}

export function priceText(
  visit: CustomerVisit,
  { unitPrice, unit }: { unitPrice: number; unit: Unit },
  taxOnTop: boolean,
): string {
  return `${formatRupees(unitPrice)}/${unitName(visit, unit)}${taxOnTop ? '\u00a0+\u00a0GST' : ''}`;
}

export function Refused({ form }: { form: FormState }): VNode | null {
  return form.refusal ? <Notice tone="alert">{form.refusal}</Notice> : null;
}

interface QuantityRowProps {
  product: Counted & { id: string; name: string };
  qty: number | undefined;
  form: FormState;
  children?: ComponentChildren;
}

/** A product in a `.goods` list, with a box for its quantity and, if it is sold by the case, one for cases. */
export function QuantityRow({ product, qty = 0, form, children }: QuantityRowProps): VNode {
  const visit = useVisit();
  const { id, name, unit } = product;
  const packSize = packSizeOf(visit.business, product);
  const { cases, loose } = packSize ? toPacks(qty, packSize) : { cases: 0, loose: qty };
  const problem = form.problems.find(({ path }) => path === qtyField(id));
  const box = (field: string, boxUnit: Unit, value: number, label: string): VNode => (
    <label>
      <span class="skip">{name}, </span>
      <QuantityBox
        name={field}
        unit={boxUnit}
        most={MAX_QUANTITY}
        value={form.typed[field] ?? (value || '')}
      />
      {label}
    </label>
  );
  return (
    <li class="row">
      <div class="grow">
        <b>{name}</b>
        {children}
        {problem && <p class="error">{problem.message}</p>}
      </div>
      {packSize && box(casesField(id), 'pcs', cases, visit.t('casesOf', { size: packSize }))}
      {box(qtyField(id), unit, loose, unitName(visit, unit, 2))}
    </li>
  );
}
