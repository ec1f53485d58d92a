// What is typed on a supplier's bill at a computer, and how that reads as the bill's lines.
import { type LastCost, newPurchaseBill } from '@pedhi/core/api/buying/purchase-bills';
import { formatRupees } from '@pedhi/core/rules/money';
import { parsePacks } from '@pedhi/core/rules/packs';
import { parseExpiry } from '@pedhi/core/rules/typed-expiry';
import { useTranslation } from 'react-i18next';
import { goodsOf } from '@/src/features/buying/goods-receipts/goods-editor';
import {
  ALWAYS,
  BY_TAB,
  type CellField,
  type ChosenLine,
  type Fields,
  fitsMoney,
  fitsQuantity,
  paiseIn,
  percentIn,
  qtyIn,
  useCommonFields,
} from '@/src/features/catalogue/keyed-bill/fields';
import type { Texts } from '@/src/features/catalogue/keyed-bill/typing';
import { useKeepsBatches } from '@/src/features/catalogue/stock/batch-fields';
import { atLastCost, type TypedBillLine } from './bill-form';

/** A typed rate is on the same terms as the last one: for a unit or a case, with GST or without. */
export function boughtLine(line: ChosenLine, lastCosts: LastCost[] | undefined): TypedBillLine {
  const { chosen, cells } = line;
  const usual = atLastCost({ ...goodsOf(chosen), gstRate: chosen.gstRate }, lastCosts);
  return {
    ...usual,
    qty: qtyIn(line),
    unitPrice: paiseIn(cells.rate) ?? usual.unitPrice,
    freeQty: parsePacks(cells.free ?? '0', chosen.packSize),
    discountPercent: percentIn(cells.discount) ?? 0,
    batch: cells.batch
      ? { number: cells.batch, expiresOn: parseExpiry(cells.expiry ?? ''), mrp: paiseIn(cells.mrp) }
      : null,
  };
}

export function useRateWords(): (line: TypedBillLine) => string {
  const { t } = useTranslation(['purchases', 'keyedBill']);
  return ({ unitPrice, pricedPer = 1, priceIncludesTax }) =>
    [
      unitPrice !== undefined && formatRupees(unitPrice),
      pricedPer > 1 && t('perCase', { size: pricedPer }),
      priceIncludesTax && t('keyedBill:withGst'),
    ]
      .filter(Boolean)
      .join(' ');
}

const hasBatch = ({ batch }: Texts): boolean => !!batch;

export function usePurchaseFields(lastCosts: LastCost[] | undefined): Fields {
  const { t } = useTranslation(['purchases', 'stock']);
  const { date, qty, rate, discount } = useCommonFields();
  const rateWords = useRateWords();
  const batchCells: CellField[] = [
    {
      name: 'batch',
      label: t('stock:batchNumber'),
      isAsked: ALWAYS,
      takesWords: true,
      fits: (text = '') => text.length <= 40,
    },
    {
      name: 'expiry',
      label: t('stock:expiry'),
      isAsked: hasBatch,
      isOffered: hasBatch,
      hint: ({ cells }) => cells.expiry ?? t('stock:expiryHint'),
      fits: (text) => !text || !!parseExpiry(text),
    },
    { name: 'mrp', label: t('stock:mrp'), isAsked: BY_TAB, isOffered: hasBatch, fits: fitsMoney },
  ];
  return {
    heading: [
      {
        name: 'number',
        label: t('billNumber'),
        isAsked: ALWAYS,
        show: (text) => newPurchaseBill.shape.number.safeParse(text).data,
      },
      { ...date, label: t('billDate'), isAsked: ALWAYS },
    ],
    cells: [
      qty,
      {
        ...rate,
        isAsked: ALWAYS,
        hint: (line) => rateWords(boughtLine(line, lastCosts)),
        fits: (text, { id }) =>
          text ? fitsMoney(text) : !!lastCosts?.some(({ productId }) => productId === id),
      },
      discount,
      {
        name: 'free',
        label: t('freeGoods'),
        isAsked: BY_TAB,
        fits: (text, product) => fitsQuantity(text, product, true),
      },
      ...(useKeepsBatches() ? batchCells : []),
    ],
  };
}
