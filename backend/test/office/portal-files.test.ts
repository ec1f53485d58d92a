import { invoiceSettingsApi } from '@pedhi/core/api/billing/invoice-settings';
import { invoiceApi } from '@pedhi/core/api/billing/invoices';
import { customerApi } from '@pedhi/core/api/catalogue/customers';
import { documentApi } from '@pedhi/core/api/office/documents';
import { portalFileApi as api } from '@pedhi/core/api/office/portal-files';
import { couponApi } from '@pedhi/core/api/store/coupons';
import { businessApi } from '@pedhi/core/api/team/businesses';
import { expect, test } from 'vitest';
import { jsonFile, portalResults } from '../../../dev/demo/e-invoice-portal.ts';
import { gstinOf } from '../../../dev/demo/stage.ts';
import { openStore } from '../../../test/support/store.ts';
import { line, openBilling } from '../support/billing.ts';
import { testServer } from '../support/server.ts';

const server = testServer();
const place = { town: 'Bengaluru', pincode: '560 041' };
const soap = (more = {}) => line({ hsn: '340111', ...more });
const codeOf = async (reply) => (await reply).body.code;

async function open(customerFields = place) {
  server.clock.set('2026-08-12T05:30:00Z');
  const billing = await openBilling(server, {}, { gstin: '29AABCR1718E1ZL', ...customerFields });
  const { owner } = billing;
  await owner.call(businessApi.updateBusiness, { town: 'Bengaluru', pincode: '560002' });
  await owner.call(invoiceSettingsApi.updateInvoiceSettings, { eInvoicing: true });
  return {
    ...billing,
    file: async (more = {}) => (await owner.call(api.getEInvoiceFile, more)).content,
    upload: (file) => owner.call(api.uploadEInvoiceResult, { file }),
    waiting: async () => (await owner.call(api.listNeedingIrn, {})).items,
    print: async ({ id }) => (await owner.call(documentApi.printInvoice, { id })).content,
  };
}

test('a bill and its credit note go to the portal with equal halves, and come back with IRNs that print', async () => {
  const { owner, bill, tryToCredit, addCustomer, file, upload, waiting, print } = await open();
  const invoice = await bill([
    soap({ description: 'Soap "A\\B" <b>', qty: 3, unitPrice: 33_35, discount: 1_00 }),
    soap({ description: 'Milk', hsn: '040120', gstRate: 0 }),
  ]);
  await tryToCredit(invoice);
  await bill([soap({ gstRate: 0 })]);
  await bill([soap()], { customerId: (await addCustomer({ name: 'No GSTIN' })).id });
  await owner.call(invoiceApi.cancelInvoice, { id: (await bill([soap()])).id, reason: 'Mistake' });
  expect(await print(invoice)).toContain('Awaiting IRN');
  expect(await codeOf(owner.attempt(businessApi.updateBusiness, { equalHalves: false }))).toBe(
    'e_invoicing_needs_equal_halves',
  );

  const bulk = await file();
  expect(JSON.parse(bulk)).toMatchObject([
    {
      DocDtls: { Typ: 'INV', No: 'INV/26-27/0001', Dt: '12/08/2026' },
      SellerDtls: { Loc: 'Bengaluru', Pin: 560002, Stcd: '29' },
      BuyerDtls: { Gstin: '29AABCR1718E1ZL', Pin: 560041, Pos: '29' },
      ItemList: [
        {
          PrdDesc: "Soap 'A/B' <b>",
          UnitPrice: 33.35,
          TotAmt: 100.05,
          Discount: 1,
          AssAmt: 99.05,
          CgstAmt: 8.91,
          SgstAmt: 8.91,
        },
        { AssAmt: 0, OthChrg: 100, TotItemVal: 100 },
      ],
      ValDtls: { AssVal: 99.05, RndOffAmt: 0.13, TotInvVal: 217 },
    },
    { DocDtls: { Typ: 'CRN' }, RefDtls: { PrecDocDtls: [{ InvNo: 'INV/26-27/0001' }] } },
  ]);

  const [first, second] = portalResults(bulk);
  const csv = `Result\r\nAck No;Signed QR Code\r\n${first.AckNo};"${first.SignedQRCode}"\r\n`;
  expect(await upload(Buffer.from(csv))).toEqual({ recorded: 1, alreadyRecorded: 0, problems: [] });
  expect(await upload(jsonFile({ results: [first, second] }))).toMatchObject({
    recorded: 1,
    alreadyRecorded: 1,
  });
  expect(await waiting()).toEqual([]);
  const page = await print(invoice);
  for (const shown of [first.Irn, String(first.AckNo), 'E-invoice QR code', 'Bengaluru 560041'])
    expect(page).toContain(shown);
  expect(page).not.toContain('Awaiting IRN');
});

test('a problem is named and holds its bill back until the customer is mended', async () => {
  const { owner, customer, bill, file, waiting } = await open({});
  await bill([soap()]);
  await bill([line()]);
  const { body } = await owner.attempt(api.getEInvoiceFile, {});
  expect(body.message).toContain('INV/26-27/0001: Lakshmi Stores needs a town and a PIN code.');
  await owner.call(customerApi.updateCustomer, { id: customer.id, ...place });
  const held = (await waiting()).map(({ problems }) => problems.filter(({ holdsBack }) => holdsBack));
  expect(held).toMatchObject([
    [],
    [{ message: expect.stringContaining('6 digits or more for Sandal Soap') }],
  ]);
  expect(JSON.parse(await file({ nextUpload: true }))).toHaveLength(1);
});

test('a result for another total or number is not taken, and an IRN can be cancelled only for 24 hours', async () => {
  const { owner, bill, file, upload } = await open();
  const [early, late] = [await bill([soap()]), await bill([soap()])];
  const bulk = await file();
  const altered = bulk.replace('"TotInvVal":118', '"TotInvVal":119').replace('/0002', '/0009');
  expect(await upload(jsonFile(portalResults(altered)))).toMatchObject({
    recorded: 0,
    problems: [{ kind: 'differs' }, { kind: 'unknown' }],
  });
  expect(await codeOf(owner.attempt(api.uploadEInvoiceResult, { file: Buffer.from(bulk) }))).toBe(
    'no_irn_in_file',
  );
  await upload(jsonFile(portalResults(bulk)));
  server.clock.set('2026-08-13T05:29:00Z');
  await owner.call(invoiceApi.cancelInvoice, { id: early.id, reason: 'Mistake' });
  server.clock.set('2026-08-13T05:31:00Z');
  expect(await codeOf(owner.attempt(invoiceApi.cancelInvoice, { id: late.id, reason: 'Mistake' }))).toBe(
    'irn_too_old',
  );
});

test('taxed goods above ₹50,000 need an e-way bill until its number is recorded, which then prints', async () => {
  const { owner, bill, print } = await open();
  const large = await bill([soap({ qty: 500 })]);
  await bill([soap({ qty: 400 }), soap({ qty: 400, gstRate: 0 }), soap({ qty: 400, hsn: '996511' })]);
  const needing = async () => (await owner.call(api.listNeedingEWayBill, {})).items.map(({ id }) => id);
  expect(await needing()).toEqual([large.id]);
  const { content } = await owner.call(api.makeEWayBillFile, {
    invoiceIds: [large.id],
    vehicle: 'ka-01 ab 1234',
  });
  expect(JSON.parse(content).billLists).toMatchObject([
    {
      vehicleNo: 'KA01AB1234',
      toPincode: 560041,
      totalValue: 50000,
      totInvValue: 59000,
      itemList: [{ cgstRate: 9 }],
    },
  ]);
  await owner.call(api.recordEWayBill, { id: large.id, number: '1812 3456 7890' });
  expect(await needing()).toEqual([]);
  expect(await print(large)).toMatch(/181234567890.*KA01AB1234/);
});

test("a firm's order in the store goes with its coupon and shipping in its lines, and its figures add up", async () => {
  server.clock.set('2026-08-12T05:30:00Z');
  const store = await openStore(server, { shippingCharge: 49_00 });
  const { owner } = store;
  await owner.call(businessApi.updateBusiness, place);
  await owner.call(invoiceSettingsApi.updateInvoiceSettings, { eInvoicing: true });
  await owner.call(couponApi.createCoupon, {
    code: 'SAVE',
    amount: 77_00,
    from: '2026-08-01',
    to: '2026-08-31',
  });
  const shopper = await store.shopperWith([await store.list({ hsn: '340111', price: 333_33 })]);
  await shopper.open('/coupon', { code: 'SAVE' });
  const firm = { gstin: gstinOf('29', 'AAACP1234K'), businessName: 'Pai Looms' };
  await shopper.checkOut(firm);
  const { total } = await store.invoice((await store.orders())[0]);

  const [sent] = JSON.parse((await owner.call(api.getEInvoiceFile, {})).content);
  expect(sent.BuyerDtls).toMatchObject({ Gstin: firm.gstin, LglNm: 'Pai Looms', Pin: expect.any(Number) });
  const [{ TotAmt, Discount, AssAmt, CgstAmt, SgstAmt, TotItemVal }] = sent.ItemList;
  expect(SgstAmt).toBe(CgstAmt);
  expect(TotAmt - Discount).toBeCloseTo(AssAmt);
  expect(CgstAmt).toBeCloseTo(AssAmt * 0.09, 1);
  expect(TotItemVal + sent.ValDtls.RndOffAmt).toBeCloseTo(total / 100);
  expect(sent.ValDtls.TotInvVal).toBe(374);
});

test('a bill that is dated back goes under its own day', async () => {
  const { bill, file, upload, waiting } = await open();
  await bill([soap()], { issuedOn: '2026-07-01' });
  expect((await waiting())[0].problems.at(-1).message).toContain('over 30 days old');
  expect(await file({ from: '2026-08-01' })).toBe('[]');
  const bulk = await file({ to: '2026-07-01' });
  expect(JSON.parse(bulk)[0].DocDtls.Dt).toBe('01/07/2026');
  expect(await upload(jsonFile(portalResults(bulk)))).toMatchObject({ recorded: 1 });
});
