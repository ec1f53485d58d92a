// The storefront's settings, the products it lists and their pictures.
import { z } from 'zod';
import { ECOMMERCE } from '../../rules/apps.ts';
import { readPinCodes } from '../../rules/pin-codes.ts';
import { UNITS } from '../../rules/quantity.ts';
import { SLUG_PATTERN, WAYS_TO_PAY } from '../../rules/store.ts';
import { endpoints } from '../endpoint.ts';
import * as field from '../fields.ts';
import { pageOf, pageQuery } from '../paging.ts';
import { problem } from '../problems.ts';
import { refusals } from '../refusals.ts';
import { fieldsOf, seenVersion, versioned } from '../versions.ts';

export const MAX_PICTURE_MEGABYTES = 10;
export const MAX_PICTURE_BYTES = MAX_PICTURE_MEGABYTES * 1024 * 1024;
export const MAX_PICTURE_MEGAPIXELS = 65;
export const MAX_PHOTOS = 6;

/** Who runs the store, its shipments and its returns. */
export const STORE_WORK = { access: 'store.manage', apps: ECOMMERCE } as const;

const storeSettings = z.object({
  businessId: z.string(),
  url: z.string(),
  /** Opens the store even while it is paused, until the end of tomorrow. */
  previewUrl: z.string(),
  slug: z.string(),
  open: z.boolean(),
  storeName: z.string(),
  tagline: z.string().nullable(),
  bannerColour: z.string(),
  logoUrl: z.string().nullable(),
  shippingCharge: z.number(),
  freeShippingAbove: z.number().nullable(),
  cashOnDelivery: z.boolean(),
  maxQtyPerItem: z.number(),
  /** Null when the store delivers everywhere. */
  pinCodes: z.string().nullable(),
  returnWindowDays: z.number(),
  returnPolicy: z.string().nullable(),
  contactPhone: z.string().nullable(),
  contactEmail: z.string().nullable(),
  /** What checkout offers now: UPI needs a UPI id, and cards a gateway. */
  waysToPay: z.array(z.enum(WAYS_TO_PAY)),
  hasListings: z.boolean(),
});
export type StoreSettings = z.infer<typeof storeSettings>;

/** Room for every PIN code in India, one to a line. */
const MOST_PIN_CHARACTERS = 200_000;

const pinCodes = field.text(MOST_PIN_CHARACTERS).superRefine((text, context) => {
  const read = text.length > MOST_PIN_CHARACTERS ? {} : readPinCodes(text);
  if (!('unreadable' in read)) return;
  const entry = String(read.unreadable).slice(0, 30);
  const wording = {
    en: `“${entry}” is not a PIN code. Write 560001, a range as 560001-560100, or 560* for all that begin with 560.`,
    hi: `“${entry}” पिन कोड नहीं है। 560001 लिखें, रेंज के लिए 560001-560100, या 560 से शुरू होने वाले सभी के लिए 560*।`,
  };
  context.addIssue({ code: 'custom', ...problem(wording), path: [] });
});

const settingsChange = z
  .object({
    slug: z
      .string()
      .trim()
      .toLowerCase()
      .refine(
        (slug) => SLUG_PATTERN.test(slug),
        problem({
          en: 'Use 3 to 40 English letters, digits or hyphens, such as asha-traders.',
          hi: '3 से 40 अंग्रेज़ी अक्षर, अंक या हाइफ़न लिखें, जैसे asha-traders।',
        }),
      ),
    open: z.boolean(),
    storeName: field.name,
    tagline: field.optional(field.text(140)),
    bannerColour: z
      .string()
      .trim()
      .refine(
        (colour) => /^#[0-9a-f]{6}$/i.test(colour),
        problem({ en: 'Enter a colour code such as #0F6E56.', hi: 'रंग का कोड लिखें, जैसे #0F6E56।' }),
      ),
    shippingCharge: field.paise,
    freeShippingAbove: field.paise.nullable(),
    cashOnDelivery: z.boolean(),
    maxQtyPerItem: z.int().min(1).max(10_000),
    pinCodes: field.optional(pinCodes),
    returnWindowDays: z.int().min(0).max(365),
    returnPolicy: field.optional(field.text(2000)),
    contactPhone: field.optional(field.phone),
    contactEmail: field.optional(field.email),
  })
  .partial();

export const versionedStoreSettings = versioned(storeSettings, fieldsOf(settingsChange));

const listing = z.object({
  id: z.string(),
  name: z.string(),
  category: z.string().nullable(),
  unit: z.enum(UNITS),
  /** With tax, as shoppers see it. */
  shelfPrice: z.number(),
  stock: z.number(),
  listedInStore: z.boolean(),
});

const listingDetail = listing.extend({
  description: z.string().nullable(),
  archived: z.boolean(),
  url: z.string(),
  /** The cover comes first. */
  photos: z.array(z.object({ id: z.string(), url: z.string() })),
});
export type Listing = z.infer<typeof listingDetail>;

export const storeApi = endpoints({
  getStoreSettings: {
    ...STORE_WORK,
    method: 'GET',
    path: '/store-settings',
    summary: "Read the store's settings and public address",
    input: field.nothing,
    output: versionedStoreSettings,
  },
  updateStoreSettings: {
    ...STORE_WORK,
    method: 'PATCH',
    path: '/store-settings',
    summary: "Change the store's settings",
    input: settingsChange.extend(seenVersion),
    output: versionedStoreSettings,
  },
  setStoreLogo: {
    ...STORE_WORK,
    method: 'PUT',
    path: '/store-settings/logo',
    summary: 'Upload the logo as JPEG, PNG or WebP',
    input: z.object({ file: field.file }),
    output: versionedStoreSettings,
    uploadBytes: MAX_PICTURE_BYTES,
    heavy: true,
  },
  removeStoreLogo: {
    ...STORE_WORK,
    method: 'DELETE',
    path: '/store-settings/logo',
    summary: 'Remove the logo',
    input: field.nothing,
    output: versionedStoreSettings,
  },
  listListings: {
    ...STORE_WORK,
    method: 'GET',
    path: '/listings',
    summary: 'List products as the store would show them',
    input: pageQuery.extend({ listed: field.flag.optional() }),
    output: pageOf(listing.extend({ photoUrl: z.string().nullable() })),
  },
  setListed: {
    ...STORE_WORK,
    method: 'PATCH',
    path: '/listings',
    summary:
      'Show or hide the named products in the store, or all of them; showing all leaves out those priced at 0',
    input: z.object({
      listed: z.boolean(),
      productIds: z.union([z.array(field.id).min(1).max(field.MAX_LINES), z.literal('all')]),
    }),
    output: z.object({ changed: z.number() }),
  },
  getListing: {
    ...STORE_WORK,
    method: 'GET',
    path: '/listings/:id',
    summary: "Read a product's store page and photos",
    input: field.byId,
    output: listingDetail,
  },
  addPhoto: {
    ...STORE_WORK,
    method: 'POST',
    path: '/listings/:id/photos',
    summary: 'Upload a photo of a product as JPEG, PNG or WebP',
    input: field.byId.extend({ file: field.file }),
    output: listingDetail,
    uploadBytes: MAX_PICTURE_BYTES,
    heavy: true,
    creates: true,
  },
  makeCoverPhoto: {
    ...STORE_WORK,
    method: 'POST',
    path: '/photos/:id/cover',
    summary: "Put a photo first among its product's",
    input: field.byId,
    output: field.done,
  },
  removePhoto: {
    ...STORE_WORK,
    method: 'DELETE',
    path: '/photos/:id',
    summary: 'Remove a photo',
    input: field.byId,
    output: field.done,
  },
});

export const refuseStore = refusals({
  store_address_taken: () => ({
    status: 409,
    field: 'slug',
    en: 'Another store has this address. Try a different one.',
    hi: 'यह पता किसी और स्टोर का है। कोई दूसरा लिखें।',
  }),
  too_many_store_addresses: () => ({
    status: 409,
    field: 'slug',
    en: 'The address has been changed too often. Use one that this store has had before.',
    hi: 'पता बहुत बार बदला जा चुका है। इस स्टोर का कोई पुराना पता इस्तेमाल करें।',
  }),
  not_a_picture: () => ({
    status: 400,
    en: 'That file is not a picture we can read. Choose a JPEG, PNG or WebP.',
    hi: 'यह फ़ाइल तस्वीर के रूप में पढ़ी नहीं जा सकी। JPEG, PNG या WebP चुनें।',
  }),
  picture_too_large: () => ({
    status: 413,
    en: `That picture is too large. The limit is ${MAX_PICTURE_MEGAPIXELS} megapixels.`,
    hi: `यह तस्वीर बहुत बड़ी है। सीमा ${MAX_PICTURE_MEGAPIXELS} मेगापिक्सल है।`,
  }),
  too_many_photos: () => ({
    status: 409,
    en: `A product has at most ${MAX_PHOTOS} photos. Remove one first.`,
    hi: `एक प्रोडक्ट की अधिकतम ${MAX_PHOTOS} फ़ोटो हो सकती हैं। पहले एक हटाएँ।`,
  }),
});
