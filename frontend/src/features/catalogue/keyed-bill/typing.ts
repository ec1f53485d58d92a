// A bill while it is typed into one box. Each Enter joins a queue and is read in its turn, so keys may run ahead of the
// server. Nothing stops the queue: what cannot be understood stays on the bill as it was typed, and keeps it from being saved.
import type { ProductMatch } from '@pedhi/core/api/catalogue/product-matches';
import type { Product } from '@pedhi/core/api/catalogue/products';
import { addQuantities, parseQuantity } from '@pedhi/core/rules/quantity';
import { createStore, type StoreApi } from 'zustand';
import { type Choice, chooseParty, chooseProduct, type Party, UNREACHED } from './choosing';

/** Typed texts by name. */
export type Texts = Partial<Record<string, string>>;

export interface KeyedLine extends Choice<Product> {
  key: number;
  cells: Texts;
}

/** Something typed of the whole bill, such as its date, or of each line, such as its quantity. */
export interface Step {
  name: string;
  /** Whether Enter stops here. */
  isAsked: (cells: Texts) => boolean;
  /** Whether Tab stops here. It does unless this says otherwise. */
  isOffered?: (cells: Texts) => boolean;
  /** The field takes words, so text that starts with a letter is its value and not a search for the next product. */
  takesWords?: boolean;
}

export type Cursor =
  | { at: 'party' }
  | { at: 'heading'; name: string }
  /** With a line, that line's product is being chosen again. */
  | { at: 'product'; line?: number }
  | { at: 'cell'; line: number; name: string; isNew?: boolean };

export interface KeyedBill {
  party: Choice<Party>;
  heading: Texts;
  lines: KeyedLine[];
  cursor: Cursor;
  /** The key of the line that the arrows have reached. */
  selected?: number;
}

export interface Entry {
  text: string;
  byTab?: boolean;
  /** The suggestion that was lit on screen. */
  party?: Party;
  product?: Product;
}

export interface Plan {
  heading: Step[];
  /** The first is `qty`. */
  cells: Step[];
  findParties: (q: string) => Promise<Party[]>;
  findProducts: (q: string) => Promise<ProductMatch[]>;
}

export interface Typing {
  bill: StoreApi<KeyedBill>;
  /** Whether every entry has been read, so that the screen shows what the next one will answer. */
  isIdle: () => boolean;
  enter: (entry: Entry) => Promise<void>;
  /** Runs once the entries before it have been read. */
  inTurn: (work: () => unknown) => Promise<void>;
  /** Empties the queue, and gives the texts that were in it. */
  dropWaiting: () => string[];
}

export const AT_PRODUCT: Cursor = { at: 'product' };
/** Typed to empty a cell, since an empty Enter keeps it. */
const CLEAR = '-';
/** No quantity or rate is written so. */
const BARCODE = /^\p{Nd}{8,}$/u;
/** A shorter figure is never looked up as a barcode. */
const MAY_BE_BARCODE = { cell: /^\S{4,}$/, heading: /^\S{8,}$/ };

export function emptyBill(party?: Party, heading: Texts = {}): KeyedBill {
  return {
    party: { typed: '', chosen: party },
    heading,
    lines: [],
    cursor: { at: 'party' },
    selected: undefined,
  };
}

export function createTyping(plan: Plan): Typing {
  const bill = createStore(() => emptyBill());
  const { getState, setState } = bill;
  const waiting = new Set<{ text: string }>();
  let [queue, unread, lastKey] = [Promise.resolve(), 0, 0];

  function inTurn(work: () => unknown, text = ''): Promise<void> {
    const turn = { text };
    waiting.add(turn);
    unread++;
    const done = queue
      .then(async () => void (waiting.delete(turn) && (await work())))
      .finally(() => unread--);
    queue = done.catch(() => undefined);
    return done;
  }

  const lineAt = (key: number | undefined): KeyedLine | undefined =>
    getState().lines.find((line) => line.key === key);
  const change = (key: number, changes: Partial<KeyedLine>): void =>
    setState(({ lines }) => ({
      lines: lines.map((line) => (line.key === key ? { ...line, ...changes } : line)),
    }));
  const written = (texts: Texts, name: string, text: string): Texts =>
    text ? { ...texts, [name]: text === CLEAR ? undefined : text } : texts;
  const stepsAfter = (steps: Step[], name?: string): Step[] =>
    steps.slice(steps.findIndex((step) => step.name === name) + 1);

  function toHeadingAfter(name?: string): void {
    const next = stepsAfter(plan.heading, name).find((step) => step.isAsked(getState().heading));
    setState({ cursor: next ? { at: 'heading', name: next.name } : AT_PRODUCT });
  }

  /** The same product scanned again at once is one more of it. */
  function addLine(choice: Choice<Product>): void {
    const { cursor, lines } = getState();
    const open = cursor.at === 'cell' && cursor.isNew ? lineAt(cursor.line) : undefined;
    if (open?.chosen && open.chosen.id === choice.chosen?.id)
      return change(open.key, {
        cells: { qty: String(addQuantities(parseQuantity(open.cells.qty ?? '1'), 1)) },
      });
    const key = ++lastKey;
    setState({
      lines: [...lines, { ...choice, key, cells: {} }],
      cursor: { at: 'cell', line: key, name: 'qty', isNew: true },
      selected: undefined,
    });
  }

  const productFor = (typed: string): Promise<Choice<Product>> =>
    plan.findProducts(typed).then(
      (matches) => chooseProduct(typed, matches),
      () => ({ ...UNREACHED, typed }),
    );

  /** A reader may be used at any step. Says whether the text was a product's barcode, which then has its line. */
  async function takeIfScanned(typed: string, shape: RegExp): Promise<boolean> {
    const matches = shape.test(typed) ? await plan.findProducts(typed).catch(() => []) : [];
    const scanned = matches.some(({ match }) => match === 'barcode');
    if (scanned) addLine(chooseProduct(typed, matches));
    return scanned;
  }

  async function readParty({ text: typed, party }: Entry): Promise<void> {
    if (party) setState({ party: { typed, chosen: party } });
    else if (await takeIfScanned(typed, MAY_BE_BARCODE.heading)) return;
    else if (typed)
      setState({
        party: await plan.findParties(typed).then(
          (parties) => chooseParty(typed, parties),
          () => ({ ...UNREACHED, typed }),
        ),
      });
    if (typed || getState().party.chosen) toHeadingAfter();
  }

  async function readHeading({ text }: Entry, name: string): Promise<void> {
    if (await takeIfScanned(text, MAY_BE_BARCODE.heading)) return;
    setState(({ heading }) => ({ heading: written(heading, name, text) }));
    toHeadingAfter(name);
  }

  async function readProduct({ text, product }: Entry, again: KeyedLine | undefined): Promise<void> {
    const typed = text || again?.typed;
    if (!typed) {
      const line = lineAt(getState().selected);
      if (line) setState({ cursor: cursorOn(line) });
      return;
    }
    const choice = product ? { typed, chosen: product } : await productFor(typed);
    if (!again) return addLine(choice);
    change(again.key, { trouble: undefined, ...choice });
    if (choice.chosen) setState({ cursor: cursorOn({ ...again, ...choice }) });
  }

  async function readCell({ text, byTab }: Entry, line: KeyedLine, name: string): Promise<void> {
    const isFigure = !plan.cells.find((step) => step.name === name)?.takesWords;
    if (isFigure && (BARCODE.test(text) || /^\p{L}/u.test(text))) return addLine(await productFor(text));
    if (await takeIfScanned(text, MAY_BE_BARCODE.cell)) return;
    const cells = written(line.cells, name, text);
    change(line.key, { cells });
    const next = stepsAfter(plan.cells, name).find((step) =>
      byTab ? (step.isOffered?.(cells) ?? true) : step.isAsked(cells),
    );
    setState({
      cursor: next ? { at: 'cell', line: line.key, name: next.name } : AT_PRODUCT,
      selected: undefined,
    });
  }

  function read(entry: Entry): Promise<void> {
    const { cursor } = getState();
    if (cursor.at === 'party') return readParty(entry);
    if (cursor.at === 'heading') return readHeading(entry, cursor.name);
    const line = lineAt(cursor.line);
    return cursor.at === 'cell' && line ? readCell(entry, line, cursor.name) : readProduct(entry, line);
  }

  return {
    bill,
    inTurn,
    isIdle: () => unread === 0,
    enter: (entry) => inTurn(() => read(entry), entry.text),
    dropWaiting() {
      const texts = [...waiting].map(({ text }) => text).filter(Boolean);
      waiting.clear();
      return texts;
    },
  };
}

export function cursorOn({ key, chosen }: KeyedLine): Cursor {
  return chosen ? { at: 'cell', line: key, name: 'qty' } : { at: 'product', line: key };
}

export function withoutLine({ lines }: KeyedBill, key: number | undefined): Partial<KeyedBill> {
  return { lines: lines.filter((line) => line.key !== key), cursor: AT_PRODUCT, selected: undefined };
}

/** Escape takes back a product that was just chosen, and otherwise leaves things as they are. */
export function escaped(bill: KeyedBill): Partial<KeyedBill> {
  const { cursor } = bill;
  return withoutLine(bill, cursor.at === 'cell' && cursor.isNew ? cursor.line : undefined);
}

export function withSelectionMoved({ lines, cursor, selected }: KeyedBill, by: number): Partial<KeyedBill> {
  const from = lines.findIndex(({ key }) => key === ('line' in cursor ? cursor.line : selected));
  return { cursor: AT_PRODUCT, selected: lines[Math.max((from < 0 ? lines.length : from) + by, 0)]?.key };
}
