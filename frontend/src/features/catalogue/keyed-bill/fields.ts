// What is typed on a keyed bill besides its party and its products, and what keeps the bill from being saved.
import type { Product } from '@pedhi/core/api/catalogue/products';
import * as field from '@pedhi/core/api/fields';
import { MAX_PAISE, parseRupees } from '@pedhi/core/rules/money';
import { parsePacks } from '@pedhi/core/rules/packs';
import { fitsUnit } from '@pedhi/core/rules/quantity';
import { parsePastDay } from '@pedhi/core/rules/typed-day';
import { parseRate } from '@pedhi/core/rules/typed-number';
import { useTranslation } from 'react-i18next';
import { today, useFormat } from '@/src/i18n/use-format';
import { AT_PRODUCT, type Cursor, cursorOn, type KeyedBill, type KeyedLine, type Step } from './typing';

export type ChosenLine = KeyedLine & { chosen: Product };

export interface HeadingField extends Step {
  label: string;
  shortcut?: string;
  hint?: string;
  /** The field keeps its value for the next bill. */
  kept?: boolean;
  /** Undefined when the text will not do. */
  show: (text: string | undefined) => string | undefined;
}

export interface CellField extends Step {
  label: string;
  /** What an empty Enter leaves in the cell, and any other help. */
  hint?: (line: ChosenLine) => string | undefined;
  fits: (text: string | undefined, product: Product) => boolean;
}

export interface Fields {
  heading: HeadingField[];
  cells: CellField[];
}

export const [ALWAYS, BY_TAB] = [(): boolean => true, (): boolean => false];

export const dayIn = (text: string | undefined): string | undefined =>
  (text && parsePastDay(text, today())) ?? undefined;
export const qtyIn = ({ cells, chosen }: ChosenLine): number => parsePacks(cells.qty ?? '1', chosen.packSize);
export const paiseIn = (text: string | undefined): number | undefined =>
  text ? parseRupees(text) : undefined;
export const percentIn = (text: string | undefined): number | undefined =>
  text ? parseRate(text) : undefined;

/** A line of a sale or an order, as the API takes it. */
export function wantedOf(line: ChosenLine): {
  productId: string;
  qty: number;
  unitPrice?: number;
  discountPercent?: number;
} {
  const { chosen, cells } = line;
  return {
    productId: chosen.id,
    qty: qtyIn(line),
    unitPrice: paiseIn(cells.rate),
    discountPercent: percentIn(cells.discount),
  };
}

export function fitsQuantity(text: string | undefined, { packSize, unit }: Product, zero = false): boolean {
  const qty = parsePacks(text ?? '1', packSize);
  return (zero ? field.level : field.qty).safeParse(qty).success && fitsUnit(qty, unit);
}

export function fitsMoney(text: string | undefined): boolean {
  const paise = paiseIn(text) ?? 0;
  return paise >= 0 && paise <= MAX_PAISE;
}

/** The fields that every kind of bill has. */
export function useCommonFields(): Record<'qty' | 'rate' | 'discount', CellField> & { date: HeadingField } {
  const { t } = useTranslation(['keyedBill', 'common']);
  const format = useFormat();
  return {
    date: {
      name: 'date',
      label: t('common:date'),
      shortcut: 'F2',
      hint: t('dateHint'),
      isAsked: BY_TAB,
      show(text) {
        const day = text ? dayIn(text) : today();
        return day && format.day(day, 'weekday');
      },
    },
    qty: {
      name: 'qty',
      label: t('common:quantity'),
      isAsked: ALWAYS,
      fits: fitsQuantity,
      hint: ({ cells, chosen: { packSize } }) =>
        [cells.qty ?? '1', packSize && t('casesHint', { size: packSize })].filter(Boolean).join(' · '),
    },
    rate: { name: 'rate', label: t('rate'), isAsked: BY_TAB, fits: fitsMoney },
    discount: {
      name: 'discount',
      label: t('discount'),
      isAsked: BY_TAB,
      fits: (text) => field.percent.safeParse(percentIn(text) ?? 0).success,
    },
  };
}

export function unfitCell({ cells }: Fields, { chosen, cells: typed }: KeyedLine): CellField | undefined {
  return chosen && cells.find(({ name, fits }) => !fits(typed[name], chosen));
}

export const chosenLines = (lines: KeyedLine[]): ChosenLine[] =>
  lines.filter((line): line is ChosenLine => !!line.chosen);

/** The lines that have a product and whose every cell can be read. */
export function soundLines(fields: Fields, lines: KeyedLine[]): ChosenLine[] {
  return chosenLines(lines).filter((line) => !unfitCell(fields, line));
}

/** With `onlyTyped`, what has been left empty is passed over. */
function firstUnread(fields: Fields, { heading, lines }: KeyedBill, onlyTyped: boolean): Cursor | undefined {
  const counts = (text: string | undefined): boolean => !!text || !onlyTyped;
  const unread = fields.heading.find(
    ({ name, show }) => counts(heading[name]) && show(heading[name]) === undefined,
  );
  if (unread) return { at: 'heading', name: unread.name };
  for (const line of lines) {
    const { key, chosen, cells } = line;
    if (!chosen) return cursorOn(line);
    const unfit = fields.cells.find(({ name, fits }) => counts(cells[name]) && !fits(cells[name], chosen));
    if (unfit) return { at: 'cell', line: key, name: unfit.name };
  }
  return undefined;
}

/** The first text that was typed and not understood. The full form has no place for it. */
export const firstMistake = (fields: Fields, bill: KeyedBill): Cursor | undefined =>
  firstUnread(fields, bill, true);

/** The first thing that keeps the bill from being saved. */
export function firstGap(fields: Fields, bill: KeyedBill): Cursor | undefined {
  if (!bill.party.chosen) return { at: 'party' };
  return firstUnread(fields, bill, false) ?? (bill.lines.length === 0 ? AT_PRODUCT : undefined);
}
