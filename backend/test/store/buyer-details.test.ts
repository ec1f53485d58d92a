import { customerApi } from '@pedhi/core/api/catalogue/customers';
import { reportApi } from '@pedhi/core/api/office/reports';
import { storeApi } from '@pedhi/core/api/store/store';
import { dayOf, monthOf } from '@pedhi/core/rules/calendar';
import { expect, test } from 'vitest';
import { hiddenFields } from '../../../dev/demo/shopper.ts';
import { gstinOf } from '../../../dev/demo/stage.ts';
import { openStore } from '../../../test/support/store.ts';
import { refused, testServer } from '../support/server.ts';

const server = testServer();

const GSTIN = gstinOf('27', 'AAACP1234K');
const IN_PUNE = { city: 'Pune', pinCode: '411038', stateCode: '27', phone: '9845000002' };

test('a GSTIN makes a B2B invoice for that order alone, and never reaches the customer who has it', async () => {
  const store = await openStore(server);
  const product = await store.list();
  const known = await store.addCustomer({
    name: 'Real Firm',
    gstin: GSTIN,
    stateCode: '27',
    phone: IN_PUNE.phone,
  });
  const typed = ` ${GSTIN.toLowerCase().replace(/^../, '$& ')} `;
  const order = await store.sell([[product]], { ...IN_PUNE, gstin: typed, businessName: 'Pune Looms' });
  expect(await order.page()).toContain(`Pune Looms\nGSTIN ${GSTIN}`);
  expect(await store.invoice(order)).toMatchObject({
    buyer: { name: 'Pune Looms', gstin: GSTIN },
    placeOfSupply: '27',
    igst: 18_00,
  });
  expect(order.customerId).not.toBe(known.id);
  expect(await store.owner.call(customerApi.getCustomer, known)).toMatchObject({
    name: 'Real Firm',
    balance: 0,
  });

  await order.shopper.add(product);
  await order.shopper.checkOut(IN_PUNE);
  expect((await store.invoice((await store.orders())[0])).buyer).toMatchObject({
    name: 'Priya Nair',
    gstin: null,
  });
  expect(
    await store.owner.call(reportApi.getGstr1, { month: monthOf(dayOf(server.clock.now())) }),
  ).toMatchObject({
    b2b: [{ ctin: GSTIN, inv: [{ pos: '27', val: 118 }] }],
    b2cs: [{ pos: '27', txval: 100 }],
  });
});

test('a GSTIN that cannot be right is refused beside its field, and a doubtful one is taken the second time', async () => {
  const store = await openStore(server);
  const shopper = await store.shopperWith([await store.list()]);
  const firm = { ...IN_PUNE, gstin: GSTIN, businessName: 'Pune Looms' };
  for (const [change, words] of [
    [{ gstin: GSTIN.slice(1) }, 'A GSTIN has 15 characters'],
    [{ stateCode: '29' }, 'of another state'],
    [{ businessName: '' }, 'Enter the name that the GSTIN'],
    [{ gstin: '' }, 'Enter the GSTIN'],
    [{ gstin: '29ABCDE1234F1Z5', stateCode: '29' }, 'own GSTIN'],
  ])
    expect((await shopper.checkOut({ ...firm, ...change })).html).toContain(words);
  const slip = { ...firm, gstin: GSTIN.replace('1234', '1243') };
  const warned = await shopper.checkOut(slip);
  expect(warned.html).toContain('typing slip');
  expect(await store.orders()).toEqual([]);
  expect((await shopper.checkOut({ ...slip, ...hiddenFields(warned) })).status).toBe(200);
});

test('a store delivers only to its PIN codes, and says so before checkout', async () => {
  const store = await openStore(server, { pinCodes: 'PIN\n570 001 to 570030\n560xxx' });
  const change = (pinCodes) => store.owner.attempt(storeApi.updateStoreSettings, { pinCodes });
  expect(await change('560001, 56002')).toMatchObject(refused(400, 'bad_input'));
  expect((await store.owner.call(storeApi.getStoreSettings, {})).pinCodes).toBe('560*, 570001-570030');

  const product = await store.list();
  const shopper = await store.shopperWith([product]);
  expect((await shopper.open('/')).html).toContain('Delivery only to some PIN codes');
  for (const [pin, words] of [
    ['570+030', 'We deliver to 570030'],
    ['5700', 'Enter a 6-digit'],
    ['110001', 'do not deliver to 110001'],
    ['570031', 'do not deliver to 570031'],
  ])
    expect((await shopper.open(`/product/${product.id}?pin=${pin}`)).html).toContain(words);
  for (const page of ['/cart', '/checkout'])
    expect((await shopper.open(page)).html).toContain('do not deliver to 570031');
  expect(await shopper.checkOut(IN_PUNE)).toMatchObject({
    status: 409,
    html: expect.stringContaining('does not deliver to 411038'),
  });

  await change('');
  expect((await shopper.checkOut(IN_PUNE)).status).toBe(200);
});

test('a long list of PIN codes reads back whole, and every stretch of it is delivered to', async () => {
  const pinCodes = Array.from({ length: 450 }, (_, index) => 560_000 + 2 * index).join(', ');
  const store = await openStore(server, { pinCodes });
  expect((await store.owner.call(storeApi.getStoreSettings, {})).pinCodes).toBe(pinCodes);
  const { id } = await store.list();
  for (const code of [559_998, 560_000, 560_398, 560_399, 560_400, 560_898, 560_900]) {
    const { html } = await store.shopper().open(`/product/${id}?pin=${code}`);
    expect(html.includes(`We deliver to ${code}`), String(code)).toBe(pinCodes.includes(String(code)));
  }
});
