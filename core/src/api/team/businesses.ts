// A business, its settings and its installed apps.
import { z } from 'zod';
import { APP_KEYS } from '../../rules/apps.ts';
import { ROLES } from '../../rules/roles.ts';
import { latinDigits } from '../../rules/typed-number.ts';
import { endpoints } from '../endpoint.ts';
import * as field from '../fields.ts';
import { problem } from '../problems.ts';
import { refusals } from '../refusals.ts';
import { fieldsOf, seenVersion, versioned } from '../versions.ts';

/** Ways of working that only some trades need. Their fields and screens show only when switched on. */
export const TRADE_FEATURES = [
  'packs',
  'customer_prices',
  'schemes',
  'credit_limits',
  'containers',
  'standing_orders',
  'link_orders',
  'godowns',
  'batches',
  'buying',
] as const;
export type TradeFeature = (typeof TRADE_FEATURES)[number];

export const business = z.object({
  id: z.string(),
  legalName: z.string(),
  gstin: z.string().nullable(),
  stateCode: z.string(),
  address: z.string(),
  ...field.shownLocality,
  phone: z.string().nullable(),
  /** The food licence or registration number, which a seller of food must print on its bills. */
  fssai: z.string().nullable(),
  fyStartMonth: z.number(),
  composition: z.boolean(),
  /** CGST and SGST are each rounded by themselves. */
  equalHalves: z.boolean(),
  gstRates: z.array(z.number()),
  tradeFeatures: z.array(z.enum(TRADE_FEATURES)),
  apps: z.array(z.enum(APP_KEYS)),
  createdAt: z.string(),
});
export type Business = z.infer<typeof business>;

const fyStartMonth = z.int().min(1).max(12);
const identity = z.object({
  legalName: field.name,
  gstin: field.optional(field.gstin),
  stateCode: field.stateCode,
  address: field.address,
  ...field.locality,
  phone: field.optional(field.phone),
});
const fssai = z
  .string()
  .overwrite((typed) => latinDigits(typed).replace(/[\s-]/g, ''))
  .refine(
    (number) => /^\d{14}$/.test(number),
    problem({ en: 'An FSSAI number has 14 digits.', hi: 'FSSAI नंबर में 14 अंक होते हैं।' }),
  );
const settings = identity.extend({
  fssai: field.optional(fssai),
  fyStartMonth,
  composition: z.boolean(),
  equalHalves: z.boolean(),
  gstRates: z.array(field.gstRate).min(1).max(20),
  tradeFeatures: z.array(z.enum(TRADE_FEATURES)).max(TRADE_FEATURES.length),
});
export const BUSINESS_SETTINGS = settings.keyof().options;

export const versionedBusiness = versioned(business, fieldsOf(settings));

const byAppKey = z.object({ appKey: z.enum(APP_KEYS) });
const installedApp = byAppKey.extend({
  businessId: z.string(),
  installedAt: z.string(),
  active: z.boolean(),
});

/** How long a closed business's records stay in the database, out of everyone's reach, before they are erased. */
export const DAYS_UNTIL_ERASED = 30;

export const businessApi = endpoints({
  createBusiness: {
    method: 'POST',
    path: '/businesses',
    summary: 'Create a business and become its Owner',
    access: 'signed_in',
    input: identity.extend({ fyStartMonth: fyStartMonth.default(4) }).check(field.gstinMatchesState),
    output: versionedBusiness,
    creates: true,
  },
  getBusiness: {
    method: 'GET',
    path: '/business',
    summary: "Read the business and one's own role in it",
    access: 'member',
    input: field.nothing,
    output: versionedBusiness.extend({ role: z.enum(ROLES) }),
  },
  updateBusiness: {
    method: 'PATCH',
    path: '/business',
    summary: "Change the business's settings",
    access: 'business.manage',
    input: settings.partial().extend(seenVersion).check(field.gstinMatchesState),
    output: versionedBusiness,
  },
  closeBusiness: {
    method: 'POST',
    path: '/business/close',
    summary: 'Close the business for good, after exporting its records, confirmed by giving its legal name',
    access: 'business.manage',
    input: z.object({ legalName: field.name }),
    output: field.done,
  },
  installApp: {
    method: 'PUT',
    path: '/apps/:appKey',
    summary: 'Install an app',
    access: 'business.manage',
    input: byAppKey,
    output: installedApp,
  },
  uninstallApp: {
    method: 'DELETE',
    path: '/apps/:appKey',
    summary: 'Hide an app and keep its data',
    access: 'business.manage',
    input: byAppKey,
    output: installedApp,
  },
});

export const refuseBusiness = refusals({
  financial_year_fixed: () => ({
    status: 409,
    field: 'fyStartMonth',
    en: 'The financial year cannot change once an invoice has been issued.',
    hi: 'इनवॉइस जारी होने के बाद वित्त वर्ष नहीं बदला जा सकता।',
  }),
  e_invoicing_needs_equal_halves: () => ({
    status: 409,
    field: 'equalHalves',
    en: 'E-invoices need equal CGST and SGST. Switch e-invoicing off first, in Invoice settings.',
    hi: 'ई-इनवॉइस में CGST और SGST बराबर चाहिए। पहले इनवॉइस की सेटिंग में ई-इनवॉइस बंद करें।',
  }),
  not_business_name: () => ({
    status: 400,
    field: 'legalName',
    en: 'That is not the name of this business.',
    hi: 'यह इस व्यापार का नाम नहीं है।',
  }),
  export_before_closing: () => ({
    status: 409,
    en: 'Export all records first. A business can be closed within a day of that export.',
    hi: 'पहले सभी रिकॉर्ड एक्सपोर्ट करें। उसके बाद एक दिन के अंदर व्यापार बंद किया जा सकता है।',
  }),
  gst_rate_not_offered: ({ gstRate }: { gstRate: number }) => ({
    status: 400,
    field: 'gstRate',
    en: `${gstRate}% is not one of this business's GST rates. The Owner can add it in Business settings.`,
    hi: `${gstRate}% इस व्यापार की GST दरों में नहीं है। मालिक इसे व्यापार की सेटिंग में जोड़ सकते हैं।`,
  }),
});
