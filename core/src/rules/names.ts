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

/** Names that differ only in case are one company. */
export function companyKey(name: string): string {
  return name.toLowerCase();
}

/** A barcode's digits are printed in groups, and read by a scanner without the gaps. */
export function cleanBarcode(typed: string): string {
  return typed.replace(/\s/g, '').toUpperCase();
}
