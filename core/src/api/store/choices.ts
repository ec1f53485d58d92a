// The sizes and colours of a listing. Each is a product, with its own SKU, price and stock.
import { z } from 'zod';
import { choiceKey, MAX_CHOICES } from '../../rules/choices.ts';
import { UNITS } from '../../rules/quantity.ts';
import { MAX_SKU_LENGTH } from '../catalogue/products.ts';
import { endpoints } from '../endpoint.ts';
import * as field from '../fields.ts';
import { problem } from '../problems.ts';
import { refusals } from '../refusals.ts';
import { seenVersion, versioned } from '../versions.ts';
import { STORE_WORK } from './store.ts';

export const MAX_CHOICE_WORD = 30;
export const MAX_LISTING_NAME = 130;

const shownChoice = z.object({
  productId: z.string(),
  name: z.string(),
  sku: z.string(),
  size: z.string().nullable(),
  colour: z.string().nullable(),
  price: z.number(),
  priceIncludesTax: z.boolean(),
  stock: z.number(),
  listedInStore: z.boolean(),
  archived: z.boolean(),
});
export type ShownChoice = z.infer<typeof shownChoice>;

export const listingChoices = versioned(
  z.object({
    /** The listing's name or, for a product that has no choices yet, a guess at it. */
    name: z.string(),
    unit: z.enum(UNITS),
    /** The product that was asked about. New choices are copies of it. */
    product: shownChoice,
    choices: z.array(shownChoice),
    /** Products in no listing whose names begin with the listing's, with the size and colour read from the rest. */
    lookalikes: z.array(shownChoice),
  }),
  ({ name, product, choices }) => [
    name,
    [product, ...choices].map(({ productId, sku, size, colour, price }) => [
      productId,
      sku,
      size,
      colour,
      price,
    ]),
  ],
);
export type ListingChoices = z.infer<typeof listingChoices>;

const oneLine = (most: number): z.ZodString =>
  field.text(most).overwrite((text) => text.replace(/\s+/g, ' '));

const choice = z.object({
  /** Left out for a product that is to be made. */
  productId: field.id.nullish(),
  size: field.optional(oneLine(MAX_CHOICE_WORD)),
  colour: field.optional(oneLine(MAX_CHOICE_WORD)),
  sku: field.text(MAX_SKU_LENGTH),
  price: field.paise,
  /** Only for a product that is to be made. */
  openingStock: field.level.optional(),
});
export type WantedChoice = z.output<typeof choice>;

const choices = z
  .array(choice)
  .max(MAX_CHOICES)
  .superRefine((all, context) => {
    const hasSizes = all.some(({ size }) => size);
    const hasColours = all.some(({ colour }) => colour);
    for (const [index, each] of all.entries()) {
      const fault = (name: string, en: string, hi: string): void =>
        context.addIssue({ code: 'custom', ...problem({ en, hi }), path: [index, name] });
      const earlier = all.slice(0, index);
      if (!each.size && (hasSizes || !hasColours)) fault('size', 'Enter its size.', 'इसका साइज़ लिखें।');
      else if (!each.colour && hasColours) fault('colour', 'Enter its colour.', 'इसका रंग लिखें।');
      else if (earlier.some((other) => choiceKey(other) === choiceKey(each)))
        fault(hasSizes ? 'size' : 'colour', 'This choice is here twice.', 'यह विकल्प दो बार है।');
      if (earlier.some(({ sku }) => sku.toLowerCase() === each.sku.toLowerCase()))
        fault('sku', 'Each choice needs its own SKU.', 'हर विकल्प का SKU अलग होना चाहिए।');
      else if (each.productId && earlier.some(({ productId }) => productId === each.productId))
        fault('sku', 'This product is here twice.', 'यह प्रोडक्ट दो बार है।');
    }
  });

const newChoices = field.byId.extend({ name: oneLine(MAX_LISTING_NAME), choices, ...seenVersion });
export type NewChoices = z.output<typeof newChoices>;

export const choiceApi = endpoints({
  getChoices: {
    ...STORE_WORK,
    method: 'GET',
    path: '/listings/:id/choices',
    summary: 'Read the sizes and colours that a product is listed with',
    input: field.byId,
    output: listingChoices,
  },
  setChoices: {
    ...STORE_WORK,
    method: 'PUT',
    path: '/listings/:id/choices',
    summary:
      "Say which products are the sizes and colours of a product's listing, making the new ones and renaming all; one left out is listed by itself",
    input: newChoices,
    output: listingChoices,
  },
  groupByName: {
    ...STORE_WORK,
    method: 'POST',
    path: '/listings/group',
    summary:
      'Make one listing of each set of products named like "Tee - Red / M", or with dryRun only say which',
    input: z.object({ dryRun: z.boolean().default(false) }),
    output: z.object({ listings: z.number(), products: z.number(), examples: z.array(z.string()) }),
    heavy: true,
  },
});

export const refuseChoices = refusals({
  choice_sku_taken: ({ index, sku }: { index: number; sku: string }) => ({
    status: 409,
    field: `choices.${index}.sku`,
    en: `Another product has the SKU ${sku}.`,
    hi: `SKU ${sku} किसी और प्रोडक्ट का है।`,
  }),
  choice_of_another_listing: ({ name }: { name: string }) => ({
    status: 409,
    en: `${name} is a choice of another listing. Take it out of that one first.`,
    hi: `${name} किसी और लिस्टिंग का विकल्प है। पहले इसे वहाँ से हटाएँ।`,
  }),
  choice_in_another_unit: ({ name }: { name: string }) => ({
    status: 409,
    en: `${name} is counted in another unit, so it cannot be in this listing.`,
    hi: `${name} की इकाई अलग है, इसलिए यह इस लिस्टिंग में नहीं आ सकता।`,
  }),
});
