// Stock movements and shortages.
import { z } from 'zod';
import { formatQuantity, UNITS } from '../rules/quantity.ts';
import { refusals } from './refusals.ts';

export const MOVEMENT_KINDS = [
  'opening',
  'received',
  'count',
  'write_off',
  'reserved',
  'released',
  'returned',
] as const;
export type MovementKind = (typeof MOVEMENT_KINDS)[number];

export const shortage = z.object({
  productId: z.string(),
  name: z.string(),
  unit: z.enum(UNITS),
  wanted: z.number(),
  available: z.number(),
});
export type Shortage = z.infer<typeof shortage>;

export const refuseStock = refusals({
  short_stock: ({ lines }: { lines: Shortage[] }) => {
    const listed = (needed: string, free: string): string =>
      lines
        .map(
          (line) =>
            `${line.name} (${formatQuantity(line.wanted)} ${needed}, ${formatQuantity(line.available)} ${free})`,
        )
        .join(', ');
    return {
      status: 409,
      en: `Not enough stock: ${listed('needed', 'in stock')}.`,
      hi: `स्टॉक कम है: ${listed('चाहिए', 'स्टॉक में')}।`,
    };
  },
  stock_too_large: ({ name }: { name: string }) => ({
    status: 400,
    en: `The stock of ${name} cannot pass 100 crore units.`,
    hi: `${name} का स्टॉक 100 करोड़ इकाई से ज़्यादा नहीं हो सकता।`,
  }),
});
