// Reading a business, and working for one when no member is asking.
import { type Business, refuseBusiness } from '@pedhi/core/api/team/businesses';
import type { AppKey } from '@pedhi/core/rules/apps';
import { eq, getTableColumns, type SQL, sql } from 'drizzle-orm';
import type { Db } from '../../../db/connection.ts';
import { found } from '../../../db/prepared.ts';
import { installedApps } from '../../../db/schema/apps.ts';
import { businesses } from '../../../db/schema/businesses.ts';
import { inBusiness, type Scope } from '../../../db/scope.ts';
import type { Services } from '../../../services.ts';

/** A column for a select from `businesses`. */
export const activeApps: SQL<AppKey[]> =
  sql`array(select app.app_key from ${installedApps} app where app.business_id = businesses.id and app.active order by 1)`;

export async function getBusiness(db: Db, id: string): Promise<Business> {
  return found(
    await db
      .select({ ...getTableColumns(businesses), apps: activeApps })
      .from(businesses)
      .where(eq(businesses.id, id)),
  );
}

/** The transaction in which a job or a gateway's notice works for one business. */
export async function asBusiness<Result>(
  services: Services,
  businessId: string,
  work: (scope: Scope) => Promise<Result>,
): Promise<Result> {
  return inBusiness(
    services,
    { business: await getBusiness(services.db, businessId), actor: null, language: 'en' },
    work,
  );
}

export function requireGstRate(business: Business, gstRate: number): void {
  if (gstRate !== 0 && !business.gstRates.includes(gstRate))
    throw refuseBusiness.gst_rate_not_offered({ gstRate });
}
