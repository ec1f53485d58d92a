import { memberApi } from '@pedhi/core/api/members';
import { expect, test } from 'vitest';
import { messagesTo } from '../../dev/server/client.ts';
import { newEmail } from '../../test/support/business.ts';
import { testServer } from './support/server.ts';

const server = testServer();

test('an invitation is mailed', async () => {
  const { owner } = await server.openBusiness();
  const email = newEmail();
  await owner.call(memberApi.inviteMember, {
    email: ` ${email.toUpperCase()} `,
    name: 'Anita',
    role: 'accountant',
  });
  await expect
    .poll(() => messagesTo(server.url, email))
    .toMatchObject([{ subject: 'Join Asha Traders on Pedhi' }]);
});

test('two Owners demoting each other at once leave one', async () => {
  const { id, owner, join } = await server.openBusiness();
  const second = await join('owner');
  const { items } = await owner.call(memberApi.listMembers, {});
  const demote = (by, whom) =>
    by.attempt(memberApi.changeRole, {
      id: items.find(({ userId }) => userId === whom.user.id).id,
      role: 'accountant',
    });
  const replies = await Promise.all([demote(owner, second), demote(second, owner)]);
  expect(replies.map(({ status }) => status).sort()).toEqual([200, 403]);
  expect(
    await server.sql("select 1 from memberships where business_id = $1 and role = 'owner'", [id]),
  ).toHaveLength(1);
});
