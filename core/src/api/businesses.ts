// A business, its settings and its installed apps.
import { z } from 'zod';
import { APP_KEYS } from '../rules/apps.ts';
import { ROLES } from '../rules/roles.ts';
import { endpoints } from './endpoint.ts';
import * as field from './fields.ts';
import { refusals } from './refusals.ts';

/** Ways of working that only some trades need. Their fields and screens show only when switched on. */
export const TRADE_FEATURES = [
  'packs',
  'customer_prices',
  'credit_limits',
  'containers',
  'standing_orders',
] as const;
export type TradeFeature = (typeof TRADE_FEATURES)[number];

export const business = z.object({
  id: z.string(),
  legalName: z.string(),
  gstin: z.string().nullable(),
  stateCode: z.string(),
  address: z.string(),
  phone: z.string().nullable(),
  fyStartMonth: z.number(),
  composition: z.boolean(),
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
  phone: field.optional(field.phone),
});
const settings = identity.extend({
  fyStartMonth,
  composition: z.boolean(),
  gstRates: z.array(field.gstRate).min(1).max(20),
  tradeFeatures: z.array(z.enum(TRADE_FEATURES)).max(TRADE_FEATURES.length),
});
export const BUSINESS_SETTINGS = settings.keyof().options;

const byAppKey = z.object({ appKey: z.enum(APP_KEYS) });
const installedApp = byAppKey.extend({
  businessId: z.string(),
  installedAt: z.string(),
  active: z.boolean(),
});

export const businessApi = endpoints({
  createBusiness: {
    method: 'POST',
    path: '/businesses',
    summary: 'Create a business and become its Owner',
    access: 'signed_in',
    input: identity.extend({ fyStartMonth: fyStartMonth.default(4) }).check(field.gstinMatchesState),
    output: business,
    creates: true,
  },
  getBusiness: {
    method: 'GET',
    path: '/business',
    summary: "Read the business and one's own role in it",
    access: 'member',
    input: field.nothing,
    output: business.extend({ role: z.enum(ROLES) }),
  },
  updateBusiness: {
    method: 'PATCH',
    path: '/business',
    summary: "Change the business's settings",
    access: 'business.manage',
    input: settings.partial().check(field.gstinMatchesState),
    output: business,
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
  gst_rate_not_offered: ({ gstRate }: { gstRate: number }) => ({
    status: 400,
    field: 'gstRate',
    en: `${gstRate}% is not one of this business's GST rates. The Owner can add it in Business settings.`,
    hi: `${gstRate}% इस व्यापार की GST दरों में नहीं है। मालिक इसे व्यापार की सेटिंग में जोड़ सकते हैं।`,
  }),
});
