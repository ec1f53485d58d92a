// Sizes and colours: products that the store shows as one listing.

export const MAX_CHOICES = 100;

export interface Choice {
  size?: string | null;
  colour?: string | null;
}

/** "Indigo / M". */
export function choiceLabel({ size, colour }: Choice): string {
  return [colour, size].filter(Boolean).join(' / ');
}

/** Each product's own name says which choice it is, so every bill, slip and stock list does. */
export function choiceName(listingName: string, choice: Choice): string {
  return `${listingName} - ${choiceLabel(choice)}`;
}

export function choiceSku(stem: string, { size, colour }: Choice): string {
  const codes = [colour, size].map((word) => word?.toUpperCase().replace(/\s+/g, ''));
  return [stem, ...codes].filter(Boolean).join('-');
}

/** Undoes `choiceSku`, so that a new size of KURTA-RED-S is not KURTA-RED-S-RED-M. */
export function skuStem(sku: string, choice: Choice): string {
  const ending = `-${choiceSku('', choice)}`;
  return ending.length > 1 && sku.toUpperCase().endsWith(ending) ? sku.slice(0, -ending.length) : sku;
}

/** Sizes and colours that differ only in case or spacing are the same. */
export const wordKey = (word: string | null | undefined): string =>
  word?.toLowerCase().replace(/\s+/g, '') ?? '';

export const choiceKey = ({ size, colour }: Choice): string => `${wordKey(colour)}\n${wordKey(size)}`;

/** Each word once, ignoring case, in the spelling that came first. */
export function distinctWords(words: readonly (string | null | undefined)[]): string[] {
  const seen = new Map<string, string>();
  for (const word of words) if (word && !seen.has(wordKey(word))) seen.set(wordKey(word), word);
  return [...seen.values()];
}

/** "S, M; L" as typed. */
export function typedWords(text: string): string[] {
  return distinctWords(text.split(/[,;\n]/).map((word) => word.trim().replace(/\s+/g, ' ')));
}

const SIZE_WORDS: Record<string, string> = { small: 's', medium: 'm', large: 'l', extra: 'x' };

/** Where a size such as XS, 2XL, Large or 32 stands among its kind. */
function rankOf(size: string): number | undefined {
  const short = wordKey(size).replace(/small|medium|large|extra|-/g, (word) => SIZE_WORDS[word] ?? '');
  if (/^\d+(\.\d+)?$/.test(short)) return Number(short);
  if (short === 'm') return 0;
  const [, times, exes = '', end] = /^(?:(\d)x|(x*))([sl])$/.exec(short) ?? [];
  return end ? (end === 's' ? -1 : 1) * (1 + Number(times ?? exes.length)) : undefined;
}

/** Smallest first where every size is a known one, and otherwise as given. */
export function inSizeOrder(sizes: readonly string[]): string[] {
  const known = sizes.every((size) => rankOf(size) !== undefined);
  return known ? [...sizes].sort((a, b) => (rankOf(a) ?? 0) - (rankOf(b) ?? 0)) : [...sizes];
}

export function optionsOf(choices: readonly Choice[]): { sizes: string[]; colours: string[] } {
  return {
    sizes: inSizeOrder(distinctWords(choices.map(({ size }) => size))),
    colours: distinctWords(choices.map(({ colour }) => colour)),
  };
}

/** Colour by colour, each from its smallest size. */
export function inChoiceOrder<Each extends Choice>(choices: readonly Each[]): Each[] {
  const { sizes, colours } = optionsOf(choices);
  const places = new Map(combinations(sizes, colours).map((choice, place) => [choiceKey(choice), place]));
  const placeOf = (choice: Choice): number => places.get(choiceKey(choice)) ?? places.size;
  return [...choices].sort((a, b) => placeOf(a) - placeOf(b));
}

export function combinations(sizes: readonly string[], colours: readonly string[]): Required<Choice>[] {
  const orNone = (words: readonly string[]): readonly (string | null)[] => (words.length ? words : [null]);
  const all = orNone(colours).flatMap((colour) => orNone(sizes).map((size) => ({ size, colour })));
  return all.filter(({ size, colour }) => size ?? colour);
}

const LOOKS_LIKE_SIZE = /\d|^(free|one) ?size$/i;

/** Reads "Tee - Red / M", "Tee - M, Red" or "Tee (M)", as other stores' exports name a choice. */
export function guessChoice(productName: string): Required<Choice> & { stem: string } {
  const [, stem = productName, rest = ''] =
    /^(.+) [-–] (.+)$/.exec(productName) ??
    /^(.+?) ?\((.+)\)$/.exec(productName) ??
    /^(.+?)(?:,| \/) (.+)$/.exec(productName) ??
    [];
  const words = rest.split(/[/,]/).flatMap((word) => word.replace(/^.*:/, '').trim() || []);
  const size = words.find((word) => rankOf(word) !== undefined || LOOKS_LIKE_SIZE.test(word)) ?? null;
  return { stem, size, colour: words.filter((word) => word !== size).join(' ') || null };
}

/**
 * Where a tap on one size or colour leads: to the choice that keeps the other as it is, or else to one that is in stock.
 */
export function choiceWith<Each extends Choice & { stock: number }>(
  choices: readonly Each[],
  current: Choice,
  change: Choice,
): Each | undefined {
  const kind = change.size === undefined ? 'colour' : 'size';
  const having = choices.filter((choice) => wordKey(choice[kind]) === wordKey(change[kind]));
  const exact = having.find((choice) => choiceKey(choice) === choiceKey({ ...current, ...change }));
  return exact ?? having.find(({ stock }) => stock > 0) ?? having[0];
}

/**
 * Fills a list up to every size in every colour. A row that lacks a size or a colour takes the first combination that
 * fits it, and the combinations left over are `missing`.
 */
export function fillCombinations<Row extends Choice>(
  rows: readonly Row[],
  sizes: readonly string[],
  colours: readonly string[],
): { rows: Row[]; missing: Required<Choice>[] } {
  const taken = new Set(rows.map(choiceKey));
  const missing = combinations(sizes, colours).filter((choice) => !taken.has(choiceKey(choice)));
  const filled = rows.map((row) => {
    const fits = (choice: Choice): boolean =>
      choiceKey({ size: row.size || choice.size, colour: row.colour || choice.colour }) === choiceKey(choice);
    const at = missing.findIndex(fits);
    return at < 0 ? row : { ...row, ...missing.splice(at, 1)[0] };
  });
  return { rows: filled, missing };
}
