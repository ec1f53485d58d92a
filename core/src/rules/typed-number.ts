// Reads numbers as people type them.

const DEVANAGARI_ZERO = 0x966;
// Commas count only where Indian or western grouping puts them, so "12,50" is refused, not read as 1250.
const DECIMAL = /^(-?)(\d*|[1-9]\d{0,2}(?:,\d{2,3})*,\d{3})(?:\.(\d*))?$/;

export function latinDigits(text: string): string {
  return text.replace(/[०-९]/g, (digit) => String(digit.charCodeAt(0) - DEVANAGARI_ZERO));
}

/** The number times 10^places, or NaN when the text is no number or has more decimals than that. */
export function parseScaled(text: string, places: number): number {
  const match = DECIMAL.exec(latinDigits(text).replace(/\s/g, '').replace('−', '-'));
  if (!match) return NaN;
  const [, sign, whole = '', fraction = ''] = match;
  const decimals = fraction.replace(/0+$/, '');
  if (whole + fraction === '' || decimals.length > places) return NaN;
  const value = Number(whole.replace(/,/g, '') + decimals.padEnd(places, '0'));
  return sign && value > 0 ? -value : value;
}

/** A percentage such as "18", "18 %" or "0.25%". */
export function parseRate(text: string): number {
  return parseScaled(text.replace(/%\s*$/, ''), 2) / 100;
}
