// Fills a new dev database with demo businesses, through the API.
import { businessApi } from '@pedhi/core/api/businesses';
import { memberApi } from '@pedhi/core/api/members';
import { signIn } from '../server/client.ts';
import type { DevServer } from '../server/dev-server.ts';

export const DEMO_LOGINS = [{ email: 'owner@pedhi.test', description: 'Owner' }];

export async function seedDemo(server: DevServer): Promise<void> {
  const owner = await signIn(server.url, 'owner@pedhi.test');
  const { items } = await owner.call(memberApi.listMemberships, {});
  if (items.length > 0) return;
  await owner.call(businessApi.createBusiness, {
    legalName: 'Kaveri Distributors',
    stateCode: '29',
    address: 'Bengaluru',
  });
}
