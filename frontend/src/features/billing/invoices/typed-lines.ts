// The lines of a blank invoice while they are being typed, when any figure may be missing or unreadable.
import { newInvoiceLine } from '@pedhi/core/api/billing/invoices';
import * as field from '@pedhi/core/api/fields';
import { MAX_PAISE } from '@pedhi/core/rules/money';
import type { SaleLine } from '@pedhi/core/rules/pricing';
import type { Price } from '@pedhi/core/rules/customer-prices';
import { discountOn } from '@pedhi/core/rules/schemes';
import { z } from 'zod';

export type TypedLine = Partial<z.input<typeof newInvoiceLine>> & {
  /** The price of the line's product. */
  listPrice?: Partial<Price>;
  /** The customer's price, once it is known. While the line's own is the same, it was not typed by hand. */
  offeredPrice?: Partial<Price>;
  discountPercent?: number | null;
  noScheme?: boolean;
  /** It comes from a cancelled invoice, and starts at the price that was billed. */
  billedBefore?: boolean;
};

export interface TypedInvoice {
  customerId?: string;
  lines: TypedLine[];
  fromStock?: boolean;
  placeId?: string | null;
  placeOfSupply?: string;
  billDiscount?: number;
  shipping?: number;
  issuedOn?: string | null;
  dueOn?: string | null;
  note?: string | null;
  replacesInvoiceId?: string;
}

const { qty, unitPrice, discount, gstRate, priceIncludesTax } = newInvoiceLine.shape;

/** Whether the line is still at the price that the form gave it. */
export function isAtPrice(line: TypedLine, price: Partial<Price> | undefined): boolean {
  return (
    !!price && line.unitPrice === price.unitPrice && !!line.priceIncludesTax === !!price.priceIncludesTax
  );
}

export const readableAmount = discount.catch(0);

const figures = z.object({
  qty: qty.catch(0),
  unitPrice: unitPrice.catch(0),
  discount: readableAmount,
  gstRate: gstRate.catch(0),
  discountPercent: field.percent.nullish().catch(null),
  priceIncludesTax,
});

/** What cannot be read yet counts as nothing, so that there is always a total to show. */
export function readableLine(line: TypedLine): SaleLine {
  const readable = figures.parse(line);
  if (readable.qty * readable.unitPrice > MAX_PAISE) return { ...readable, qty: 0 };
  return { ...readable, discount: discountOn(readable, 0) };
}
