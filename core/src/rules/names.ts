// Names as people type them.

const spelling = (name: string): string =>
  name
    .normalize('NFKD')
    .toLowerCase()
    .replace(/[\s.,'’-]/g, '');

/** Case, spacing and punctuation aside. */
export function isSameName(a: string, b: string): boolean {
  return spelling(a) === spelling(b);
}
