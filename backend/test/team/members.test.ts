import { businessApi } from '@pedhi/core/api/team/businesses';
import { memberApi } from '@pedhi/core/api/team/members';
import { expect, test } from 'vitest';
import { messagesTo, signIn } from '../../../dev/server/client.ts';
import { newEmail } from '../../../test/support/business.ts';
import { refused, testServer } from '../support/server.ts';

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

const idOf = async (person) => (await person.call(memberApi.listMemberships, {})).items[0].id;

test('an invitation becomes active at sign-in, under the name the Owner gave', async () => {
  const { id, owner } = await server.openBusiness();
  const email = newEmail();
  const invited = await owner.call(memberApi.inviteMember, {
    email,
    name: 'Anita Desai',
    role: 'accountant',
  });
  expect(invited).toMatchObject({ status: 'invited', userId: null });

  const anita = await signIn(server.url, email);
  expect(anita.user.name).toBe('Anita Desai');
  expect((await anita.call(memberApi.listMemberships, {})).items).toMatchObject([
    { id: invited.id, businessId: id, legalName: 'Asha Traders', role: 'accountant', status: 'active' },
  ]);
});

test('someone already signed in finds a new invitation among their businesses', async () => {
  const [home, away] = [await server.openBusiness(), await server.openBusiness({ legalName: 'Bharat Gas' })];
  await away.owner.call(memberApi.inviteMember, {
    email: home.owner.user.email,
    name: 'Asha',
    role: 'delivery',
  });
  const { items } = await home.owner.call(memberApi.listMemberships, {});
  expect(items.map(({ legalName, role }) => [legalName, role])).toEqual([
    ['Asha Traders', 'owner'],
    ['Bharat Gas', 'delivery'],
  ]);
});

test('an email is invited once, and a withdrawn invitation lets no one in', async () => {
  const { owner } = await server.openBusiness();
  const invitation = { email: newEmail(), name: 'Anita', role: 'accountant' };
  const { id } = await owner.call(memberApi.inviteMember, invitation);
  expect(await owner.attempt(memberApi.inviteMember, invitation)).toMatchObject(
    refused(409, 'already_a_member'),
  );
  await owner.call(memberApi.removeMember, { id });
  const anita = await signIn(server.url, invitation.email);
  expect((await anita.call(memberApi.listMemberships, {})).items).toEqual([]);
});

test('a new role or a removal holds from the next request, and the removed can be invited back', async () => {
  const { owner, join } = await server.openBusiness();
  const meera = await join('owner');
  const id = await idOf(meera);
  await owner.call(memberApi.changeRole, { id, role: 'accountant' });
  expect(await meera.attempt(memberApi.listMembers, {})).toMatchObject(refused(403, 'role_forbids'));

  await owner.call(memberApi.removeMember, { id });
  expect(await meera.attempt(businessApi.getBusiness, {})).toMatchObject(refused(403, 'not_a_member'));
  expect((await owner.call(memberApi.listMembers, {})).items).toHaveLength(1);

  await owner.call(memberApi.inviteMember, { email: meera.user.email, name: 'Meera', role: 'delivery' });
  expect(await idOf(meera)).toBe(id);
  expect((await meera.call(businessApi.getBusiness, {})).role).toBe('delivery');
});

test('the last active Owner can be neither demoted nor removed', async () => {
  const { owner } = await server.openBusiness();
  await owner.call(memberApi.inviteMember, { email: newEmail(), name: 'Not here yet', role: 'owner' });
  const id = await idOf(owner);
  expect(await owner.attempt(memberApi.changeRole, { id, role: 'accountant' })).toMatchObject(
    refused(403, 'last_owner'),
  );
  expect(await owner.attempt(memberApi.removeMember, { id })).toMatchObject(refused(403, 'last_owner'));
});

test("another business's member is not found", async () => {
  const [mine, theirs] = [await server.openBusiness(), await server.openBusiness()];
  const id = await idOf(await theirs.join('accountant'));
  for (const endpoint of [memberApi.getMember, memberApi.changeRole, memberApi.removeMember])
    expect((await mine.owner.attempt(endpoint, { id, role: 'owner' })).status).toBe(404);
});

test('a manager sees the names of those who can be given work, and not their emails', async () => {
  const { join } = await server.openBusiness();
  const [manager] = await Promise.all(['store_manager', 'delivery', 'salesperson'].map((role) => join(role)));
  const { items } = await manager.call(memberApi.listStaff, { work: 'deliveries.work' });
  expect(items.map(({ name }) => name)).toEqual(['Asha Rao', 'Dinesh Yadav', 'Manoj Kumar']);
  expect(JSON.stringify(items)).not.toContain('@');
});
