// A customer on their own private link, for demo data and benchmarks.
import { reminderApi } from '@pedhi/core/api/billing/reminders';
import type { Person } from '../server/client.ts';
import { type Fields, hiddenFields, newShopper, type StorePage } from './shopper.ts';

/** Takes a path below the link, and with `form` posts it. A page that is refused throws. */
export type OpenPage = (path: string, form?: Fields) => Promise<StorePage>;

export async function visitLink(serverUrl: string, owner: Person, customerId: string): Promise<OpenPage> {
  const { url } = await owner.call(reminderApi.makeCustomerLink, { id: customerId });
  const browser = newShopper(serverUrl + new URL(url).pathname);
  return async (path, form) => {
    const page = await browser.open(path, form);
    if (page.status !== 200) throw new Error(`A customer's page ${path} answered ${page.status}.`);
    return page;
  };
}

export function quantityFields(lines: readonly { productId: string; qty: number }[]): Fields {
  return Object.fromEntries(lines.map(({ productId, qty }) => [`qty-${productId}`, String(qty)]));
}

export async function orderByLink(
  open: OpenPage,
  lines: readonly { productId: string; qty: number }[],
): Promise<StorePage> {
  return open('/review', hiddenFields(await open('/goods', { ...quantityFields(lines), go: 'review' })));
}
