// The endpoints that create a business, change its settings and install its apps.
import {
  BUSINESS_SETTINGS,
  businessApi,
  refuseBusiness,
  TRADE_FEATURES,
  versionedBusiness,
} from '@pedhi/core/api/team/businesses';
import { DONE } from '@pedhi/core/api/fields';
import { check } from '@pedhi/core/api/problems';
import { requireVersion } from '@pedhi/core/api/versions';
import type { AppKey } from '@pedhi/core/rules/apps';
import { DEFAULT_GST_RATES } from '@pedhi/core/rules/pricing';
import { eq } from 'drizzle-orm';
import { found } from '../../../db/prepared.ts';
import { installedApps } from '../../../db/schema/apps.ts';
import { businesses } from '../../../db/schema/businesses.ts';
import { invoiceSettings } from '../../../db/schema/invoice-settings.ts';
import { invoices } from '../../../db/schema/invoices.ts';
import { memberships } from '../../../db/schema/members.ts';
import { places } from '../../../db/schema/stock.ts';
import type { MemberScope } from '../../../db/scope.ts';
import { closeBusiness } from '../../../flows/close-business.ts';
import { prepareApp } from '../../../flows/prepare-app.ts';
import { implement } from '../../../http/route.ts';
import { audit, auditSettings } from '../audit/audit.ts';
import { carryTaxToOrders } from '../../../flows/retax-orders.ts';

/** The settings that decide what tax a sale bears. */
const SELLER_TERMS = ['gstin', 'stateCode', 'composition', 'equalHalves'] as const;

async function switchApp(
  scope: MemberScope,
  appKey: AppKey,
  active: boolean,
): Promise<typeof installedApps.$inferSelect> {
  if (scope.business.apps.includes(appKey) !== active)
    await audit(scope, { action: active ? 'app_installed' : 'app_uninstalled', subject: appKey });
  return found(
    await scope.db
      .insert(installedApps)
      .values({ appKey, active, installedAt: scope.now })
      .onConflictDoUpdate({ target: [installedApps.businessId, installedApps.appKey], set: { active } })
      .returning(),
  );
}

export const businessHandlers = implement(businessApi, {
  async createBusiness({ db, user, now }, input) {
    const business = found(
      await db
        .insert(businesses)
        .values({ ...input, gstRates: DEFAULT_GST_RATES, createdAt: now })
        .returning(),
    );
    await db.insert(memberships).values({
      businessId: business.id,
      userId: user.id,
      inviteEmail: user.email,
      name: user.name,
      role: 'owner',
      status: 'active',
    });
    await db
      .insert(places)
      .values({ businessId: business.id, id: business.id, name: 'Main godown', kind: 'godown' });
    return { ...business, apps: [] };
  },

  getBusiness: ({ business, actor }) => ({ ...business, role: actor.role }),

  async updateBusiness(scope, { version, ...changes }) {
    const { db, language } = scope;
    const current = found(await db.select().from(businesses).for('no key update'));
    requireVersion(versionedBusiness, { ...current, apps: scope.business.apps }, version);
    // Checked again as a whole, since a new state must still match a GSTIN that was not sent.
    const settings = check(businessApi.updateBusiness.input, { ...current, ...changes }, language);
    if (settings.fyStartMonth !== current.fyStartMonth) {
      const [issued] = await db.select({ id: invoices.id }).from(invoices).orderBy(invoices.id).limit(1);
      if (issued) throw refuseBusiness.financial_year_fixed();
    }
    if (!settings.equalHalves && (await db.$count(invoiceSettings, eq(invoiceSettings.eInvoicing, true))) > 0)
      throw refuseBusiness.e_invoicing_needs_equal_halves();
    const gstRates = [...new Set(settings.gstRates)].sort((a, b) => a - b);
    const tradeFeatures = TRADE_FEATURES.filter((feature) => settings.tradeFeatures?.includes(feature));
    const business = found(
      await db
        .update(businesses)
        .set({ ...settings, gstRates, tradeFeatures, composition: settings.composition && !!settings.gstin })
        .where(eq(businesses.id, current.id))
        .returning(),
    );
    await auditSettings(scope, BUSINESS_SETTINGS, current, business);
    if (SELLER_TERMS.some((term) => current[term] !== business[term]))
      await carryTaxToOrders(scope, { everyOrder: true });
    return { ...business, apps: scope.business.apps };
  },

  async closeBusiness(scope, { legalName }) {
    await closeBusiness(scope, legalName);
    return DONE;
  },

  async installApp(scope, { appKey }) {
    const installed = await switchApp(scope, appKey, true);
    await prepareApp(scope, appKey);
    return installed;
  },

  uninstallApp: (scope, { appKey }) => switchApp(scope, appKey, false),
});
