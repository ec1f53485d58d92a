// Turns any colour that a merchant picks into a set in which all text is readable.
const WHITE = '#ffffff';
const BLACK = '#000000';
const READABLE = 4.5;

export const SUGGESTED_COLOURS = [
  { hue: 'green', code: '#0F6E56' },
  { hue: 'teal', code: '#0E7490' },
  { hue: 'blue', code: '#1D4ED8' },
  { hue: 'purple', code: '#6D28D9' },
  { hue: 'pink', code: '#BE185D' },
  { hue: 'red', code: '#B91C1C' },
  { hue: 'rust', code: '#9A3412' },
  { hue: 'saffron', code: '#F59E0B' },
  { hue: 'cream', code: '#F5E9D4' },
  { hue: 'charcoal', code: '#27272A' },
] as const;

export interface BrandColours {
  brand: string;
  /** Text on the brand colour. */
  onBrand: string;
  /** Decoration on the brand colour, on which `onBrand` reads at least as well. */
  ornament: string;
  /** A pale ground. */
  wash: string;
  /** The brand colour, darkened until it reads on the wash and on white. */
  ink: string;
  /** Outlines a button whose colour is too pale to show on white. */
  edge: string;
}

const channelsOf = (hex: string): number[] => [1, 3, 5].map((at) => parseInt(hex.slice(at, at + 2), 16));

function luminanceOf(hex: string): number {
  const [red = 0, green = 0, blue = 0] = channelsOf(hex).map((channel) => {
    const share = channel / 255;
    return share <= 0.04045 ? share / 12.92 : ((share + 0.055) / 1.055) ** 2.4;
  });
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

/** WCAG's ratio, from 1 to 21. */
export function contrastOf(one: string, other: string): number {
  const ratio = (luminanceOf(one) + 0.05) / (luminanceOf(other) + 0.05);
  return Math.max(ratio, 1 / ratio);
}

export function mixColours(from: string, to: string, share: number): string {
  const target = channelsOf(to);
  const mixed = channelsOf(from).map((channel, index) => channel + ((target[index] ?? 0) - channel) * share);
  return `#${mixed.map((channel) => Math.round(channel).toString(16).padStart(2, '0')).join('')}`;
}

export function brandColours(brand: string): BrandColours {
  const dark = contrastOf(brand, WHITE) >= READABLE;
  const wash = mixColours(brand, WHITE, 0.92);
  let ink = brand;
  while (contrastOf(ink, wash) < READABLE + 0.5) ink = mixColours(ink, BLACK, 0.08);
  return {
    brand,
    onBrand: dark ? WHITE : BLACK,
    ornament: mixColours(brand, dark ? BLACK : WHITE, 0.16),
    wash,
    ink,
    edge: contrastOf(brand, WHITE) < 1.3 ? ink : brand,
  };
}
