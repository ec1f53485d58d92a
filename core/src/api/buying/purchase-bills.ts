// Suppliers' bills.
import { z } from 'zod';
import { GOODS_APPS } from '../../rules/apps.ts';
import { formatDay } from '../../rules/calendar.ts';
import { formatRupees } from '../../rules/money.ts';
import { TAX_MODES } from '../../rules/pricing.ts';
import { INPUT_CREDITS } from '../../rules/purchases.ts';
import { formatQuantity, UNITS } from '../../rules/quantity.ts';
import { batchDetails } from '../catalogue/stock.ts';
import { endpoints } from '../endpoint.ts';
import * as field from '../fields.ts';
import { datedTableQuery, tablePageOf } from '../paging.ts';
import { problem } from '../problems.ts';
import { refusals } from '../refusals.ts';
import { seenVersion, versioned } from '../versions.ts';
import { supplierDocument, withReason } from './suppliers.ts';

export const supplierNumber = field.text(40).overwrite((number) => number.replace(/\s+/g, ' '));

/** The supplier's own figures, where their rounding differs from Pedhi's. */
export const printed = z
  .strictObject({
    cgst: field.paise.nullish(),
    sgst: field.paise.nullish(),
    igst: field.paise.nullish(),
    total: field.paise.nullish(),
  })
  .optional();

export const purchaseLineFields = z
  .object({
    productId: field.id,
    qty: field.level,
    freeQty: field.level.default(0),
    unitPrice: field.paise,
    /** How many units the price is for: 1, or those in a case. */
    pricedPer: z.int().min(1).max(100_000).default(1),
    priceIncludesTax: z.boolean().default(false),
    discountPercent: field.gstRate.default(0),
    discount: field.paise.default(0),
    gstRate: field.gstRate,
    batch: batchDetails.nullish(),
    /** The law gives no input credit on it, so its tax is part of its cost. */
    creditBlocked: z.boolean().default(false),
  })
  .refine(
    ({ qty, freeQty }) => qty + freeQty > 0,
    problem({ en: 'Enter how many were bought.', hi: 'लिखें कि कितना माल खरीदा।' }, 'qty'),
  );

const billFields = z.object({
  number: supplierNumber,
  date: field.day,
  /** When the goods came. The bill's date, unless given; with goods receipts, the first of theirs. */
  receivedOn: field.day.nullish(),
  dueOn: field.day.nullish(),
  /** The goods receipts that this bill is for. Send an empty list to say that its goods are new. */
  receiptIds: z.array(field.id).max(100).optional(),
  lines: z.array(purchaseLineFields).min(1).max(field.MAX_LINES),
  billDiscount: field.paise.default(0),
  /** Charged on the bill, before tax. */
  freight: field.paise.default(0),
  printed,
  note: field.note,
});
export type BillFields = z.output<typeof billFields>;

export const newPurchaseBill = billFields.extend({ supplierId: field.id, placeId: field.id.nullish() });

export const taxAmounts = { taxable: z.number(), cgst: z.number(), sgst: z.number(), igst: z.number() };

export const taxDocument = supplierDocument.extend({
  supplierGstin: z.string().nullable(),
  taxMode: z.enum(TAX_MODES),
  /** The month whose GSTR-3B takes it. */
  claimMonth: z.string(),
  subtotal: z.number(),
  cgst: z.number(),
  sgst: z.number(),
  igst: z.number(),
  taxTotal: z.number(),
  roundOff: z.number(),
  total: z.number(),
});

export const batchAsPrinted = z
  .object({
    number: z.string(),
    mrp: z.number().nullish(),
    expiresOn: z.string().nullish(),
    price: z.number().nullish(),
  })
  .nullable();

/** Goods on a document. */
export const goodsLine = z.object({
  productId: z.string(),
  description: z.string(),
  unit: z.enum(UNITS),
  packSize: z.number().nullable(),
  qty: z.number(),
});
export type GoodsLine = z.infer<typeof goodsLine>;

const billLine = goodsLine.extend({
  position: z.number(),
  hsn: z.string(),
  freeQty: z.number(),
  unitPrice: z.number(),
  pricedPer: z.number(),
  priceIncludesTax: z.boolean(),
  discount: z.number(),
  gstRate: z.number(),
  ...taxAmounts,
  batch: batchAsPrinted,
  inputCredit: z.enum(INPUT_CREDITS),
  /** Of all its units, free ones too: after discounts, with freight, and with tax that gives no credit. */
  cost: z.number(),
  returnedQty: z.number(),
});
export type PurchaseBillLine = z.infer<typeof billLine>;

const listedBill = taxDocument.extend({
  number: z.string(),
  dueOn: z.string(),
  /** What is left to pay. */
  due: z.number(),
  /** Imported as unpaid from before Pedhi. It has no lines, and is a part of the supplier's opening dues. */
  opening: z.boolean(),
});
export type ListedBill = z.infer<typeof listedBill>;

export const purchaseBill = versioned(
  listedBill.extend({
    placeOfSupply: z.string(),
    receivedOn: z.string(),
    billDiscount: z.number(),
    freight: z.number(),
    /** Its month is filed, so it can be neither corrected nor cancelled. */
    filed: z.boolean(),
    lines: z.array(billLine),
    receipts: z.array(z.object({ id: z.string(), number: z.string(), date: z.string() })),
  }),
  ({ due, filed, supplierName, lines, ...bill }) => [
    bill,
    lines.map(({ packSize, returnedQty, ...line }) => line),
  ],
);
export type PurchaseBill = z.infer<typeof purchaseBill>;

const lastCost = billLine
  .pick({ productId: true, unitPrice: true, pricedPer: true, priceIncludesTax: true, gstRate: true })
  .extend({ date: z.string() });
export type LastCost = z.infer<typeof lastCost>;

export const purchaseBillApi = endpoints({
  listPurchaseBills: {
    method: 'GET',
    path: '/purchase-bills',
    summary: "List suppliers' bills, the last entered first",
    access: 'costs.read',
    apps: GOODS_APPS,
    input: datedTableQuery('supplier', 'dueOn', 'amount', 'due').safeExtend({
      supplierId: field.id.optional(),
      show: z.enum(['unpaid', 'overdue', 'cancelled']).optional(),
    }),
    output: tablePageOf(listedBill),
  },
  createPurchaseBill: {
    method: 'POST',
    path: '/purchase-bills',
    summary: "Enter a supplier's bill, and put in stock those of its goods that no goods receipt has",
    access: 'purchases.manage',
    apps: GOODS_APPS,
    input: newPurchaseBill,
    output: purchaseBill,
    creates: true,
  },
  getPurchaseBill: {
    method: 'GET',
    path: '/purchase-bills/:id',
    summary: "Read a supplier's bill",
    access: 'costs.read',
    apps: GOODS_APPS,
    input: field.byId,
    output: purchaseBill,
  },
  correctPurchaseBill: {
    method: 'PUT',
    path: '/purchase-bills/:id',
    summary: 'Replace what a bill says, until its month is filed. Stock moves by the difference',
    access: 'purchases.manage',
    apps: GOODS_APPS,
    input: billFields.extend({ id: field.id, ...seenVersion }),
    output: purchaseBill,
  },
  cancelPurchaseBill: {
    method: 'POST',
    path: '/purchase-bills/:id/cancel',
    summary: 'Cancel a bill, until its month is filed, and take out the goods that it put in stock',
    access: 'purchases.manage',
    apps: GOODS_APPS,
    input: withReason,
    output: purchaseBill,
  },
  listLastCosts: {
    method: 'GET',
    path: '/suppliers/:id/last-costs',
    summary: 'The price that a supplier last billed for each product',
    access: 'costs.read',
    apps: GOODS_APPS,
    input: field.byId,
    output: z.object({ items: z.array(lastCost) }),
  },
});

export const refusePurchase = refusals({
  duplicate_number: ({ number, date }: { id: string; number: string; date: string }) => ({
    status: 409,
    field: 'number',
    en: `This supplier's number is already entered, as ${number} of ${formatDay(date)}.`,
    hi: `इस सप्लायर का यह नंबर पहले से दर्ज है: ${number}, ${formatDay(date, 'medium', 'hi')}।`,
  }),
  opening_bill_has_no_lines: () => ({
    status: 409,
    en: 'This bill is from before Pedhi and has no items. To correct it, import it again.',
    hi: 'यह बिल Pedhi से पहले का है और इसमें आइटम नहीं हैं। सुधारने के लिए इसे फिर से इंपोर्ट करें।',
  }),
  printed_figure_differs: ({ figure, worked }: { figure: string; worked: number }) => ({
    status: 400,
    field: `printed.${figure}`,
    en: `The items come to ${formatRupees(worked)} here, and rounding cannot explain the gap. Check their rates, discounts and GST, and the supplier's GSTIN.`,
    hi: `आइटमों से यहाँ ${formatRupees(worked)} बनता है, और यह फ़र्क राउंड-ऑफ़ का नहीं है। उनके रेट, छूट, GST और सप्लायर का GSTIN जाँचें।`,
  }),
  receipts_waiting: ({ numbers }: { numbers: string[] }) => ({
    status: 409,
    field: 'receiptIds',
    en: `Some of these goods came on ${numbers.join(', ')} and await their bill. Say which receipts this bill is for, or that its goods are new.`,
    hi: `इसमें से कुछ माल ${numbers.join(', ')} पर आ चुका है और उसका बिल बाकी है। बताएँ कि यह बिल किस रसीद का है, या यह नया माल है।`,
  }),
  receipt_not_open: ({ number }: { number: string }) => ({
    status: 409,
    en: `${number} is cancelled or already has its bill.`,
    hi: `${number} रद्द है या उसका बिल दर्ज हो चुका है।`,
  }),
  received_not_billed: ({ name, qty }: { name: string; qty: number }) => ({
    status: 409,
    en: `${formatQuantity(qty)} more of ${name} came than this bill has. Enter them as free goods, or first correct the goods receipt.`,
    hi: `${name} इस बिल से ${formatQuantity(qty)} ज़्यादा आया है। उसे मुफ़्त माल में लिखें, या पहले माल की रसीद सुधारें।`,
  }),
  goods_already_gone: ({ name, qty }: { name: string; qty: number }) => ({
    status: 409,
    en: `${formatQuantity(qty)} of ${name} cannot be taken out of stock: they are sold, held for orders, or in another batch or condition.`,
    hi: `${formatQuantity(qty)} ${name} स्टॉक से नहीं निकल सकता: वह बिक चुका है, ऑर्डर के लिए रखा है, या दूसरे बैच या हालत में है।`,
  }),
  bill_has_returns: () => ({
    status: 409,
    en: 'Goods have been returned on this bill. Cancel the return first.',
    hi: 'इस बिल का माल लौटाया जा चुका है। पहले माल वापसी रद्द करें।',
  }),
});
