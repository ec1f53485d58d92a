// The one private link of each customer, which opens their own pages with no sign-in.
import { createHmac, randomBytes, timingSafeEqual } from 'node:crypto';
import { and, eq } from 'drizzle-orm';
import { found } from '../../../db/prepared.ts';
import { customers } from '../../../db/schema/customers.ts';
import { type Basket, customerLinks } from '../../../db/schema/reminders.ts';
import type { Scope } from '../../../db/scope.ts';
import type { Services } from '../../../services.ts';
import { audit } from '../../team/audit/audit.ts';
import { type CustomerRow, lockCustomer } from '../balances/balances.ts';

/** Short, because the link travels in text messages. */
export const CUSTOMER_PATH = '/c';

const KEY_BYTES = 9;
const SIGNATURE_BYTES = 12;
const TOKEN = /^(?<key>[\w-]{12})[\w-]{16}$/;

function tokenOf({ settings }: Services, key: string): string {
  const signature = createHmac('sha256', settings.APP_SECRET).update(`customer link ${key}`).digest();
  return key + signature.toString('base64url', 0, SIGNATURE_BYTES);
}

/** Null when they have none. Never put it in a job or a log. */
export async function linkOf({ db, services }: Scope, customerId: string): Promise<string | null> {
  const [link] = await db.select().from(customerLinks).where(eq(customerLinks.customerId, customerId));
  return link ? `${services.settings.PUBLIC_URL}${CUSTOMER_PATH}/${tokenOf(services, link.key)}` : null;
}

/** Gives a link to each of these customers who has none. */
export async function makeLinks({ db, now }: Scope, customerIds: string[]): Promise<void> {
  if (customerIds.length === 0) return;
  const newKey = (): string => randomBytes(KEY_BYTES).toString('base64url');
  await db
    .insert(customerLinks)
    .values(customerIds.map((customerId) => ({ customerId, key: newKey(), createdAt: now })))
    .onConflictDoNothing();
}

export async function requireLink(scope: Scope, customerId: string): Promise<string> {
  await lockCustomer(scope, customerId);
  await makeLinks(scope, [customerId]);
  return found([(await linkOf(scope, customerId)) ?? undefined]);
}

export async function withdrawLink(scope: Scope, customerId: string): Promise<void> {
  const { name } = await lockCustomer(scope, customerId);
  const gone = await scope.db
    .delete(customerLinks)
    .where(eq(customerLinks.customerId, customerId))
    .returning();
  if (gone.length > 0)
    await audit(scope, { action: 'customer_link_withdrawn', recordId: customerId, subject: name });
}

/** Whose link this is, in any business, unless they are archived. Call it outside a transaction. */
export async function holderOfLink(
  services: Services,
  token: string,
): Promise<{ customer: CustomerRow; basket: Basket | null } | undefined> {
  const key = TOKEN.exec(token)?.groups?.key;
  if (!key || !timingSafeEqual(Buffer.from(token), Buffer.from(tokenOf(services, key)))) return undefined;
  const [link] = await services.db
    .select({ customer: customers, basket: customerLinks.basket })
    .from(customerLinks)
    .innerJoin(
      customers,
      and(eq(customers.businessId, customerLinks.businessId), eq(customers.id, customerLinks.customerId)),
    )
    .where(and(eq(customerLinks.key, key), eq(customers.archived, false)));
  return link;
}
