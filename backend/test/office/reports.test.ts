import { auditApi } from '@pedhi/core/api/team/audit';
import { businessApi } from '@pedhi/core/api/team/businesses';
import { documentApi } from '@pedhi/core/api/office/documents';
import { filedMonthApi } from '@pedhi/core/api/billing/filed-months';
import { invoiceApi } from '@pedhi/core/api/billing/invoices';
import { reportApi } from '@pedhi/core/api/office/reports';
import { taxPeriod } from '@pedhi/core/rules/tax-periods';
import { beforeEach, expect, test } from 'vitest';
import { gstr1File, partsOf } from '../../src/features/office/reports/gstr1-files.ts';
import { item, month, openSeller } from '../support/gst-seller.ts';
import { refused, testServer } from '../support/server.ts';

const server = testServer();
// Already 1 January in India.
beforeEach(() => server.clock.set('2026-12-31T18:30:00Z'));

const REGISTERED = { gstin: '29AABCR1718E1ZL' };

test('HSN rows stay apart by kind of buyer and by rate', async () => {
  const { sell, read } = await openSeller(server);
  await sell(REGISTERED, item(2, 1700, 18));
  await sell(
    {},
    item(1, 1700, 18),
    item(3, 850, 5),
    item(2, 50, 18, { hsn: '996511', description: 'Cartage' }),
  );
  const { hsn, fp } = await read('getGstr1');
  expect(fp).toBe('012027');
  expect(hsn.hsn_b2b).toEqual([
    {
      num: 1,
      hsn_sc: '27111910',
      desc: 'LPG',
      uqc: 'NOS',
      qty: 2,
      rt: 18,
      txval: 3400,
      iamt: 0,
      camt: 306,
      samt: 306,
      csamt: 0,
    },
  ]);
  expect(hsn.hsn_b2c).toMatchObject([
    { rt: 5, qty: 3, txval: 2550 },
    { rt: 18, qty: 1, txval: 1700 },
    { hsn_sc: '996511', uqc: 'NA', qty: 0 },
  ]);
});

test("a consumer's credit note is netted into b2cs, and shown apart in the GST report", async () => {
  const { sell, creditOne, read } = await openSeller(server);
  await creditOne(await sell({}, item(2, 500, 18)));
  const gstr1 = await read('getGstr1');
  expect(gstr1.b2cs).toEqual([
    { sply_ty: 'INTRA', pos: '29', typ: 'OE', rt: 18, txval: 500, iamt: 0, camt: 45, samt: 45, csamt: 0 },
  ]);
  expect(gstr1).not.toHaveProperty('cdnur');
  const half = { gstRate: 18, taxable: 500_00, cgst: 45_00, sgst: 45_00, igst: 0 };
  expect(await read('getGstReport')).toMatchObject({
    rows: [half],
    credited: [half],
    invoiced: [{ taxable: 1000_00 }],
  });
  expect((await read('getGstReportFile')).content).toContain('Credit notes,18,-500,-45,-45,0,-90');
});

test('only an inter-state consumer invoice above ₹1,00,000 is b2cl, and its note follows it', async () => {
  const { sell, creditOne, read } = await openSeller(server);
  await sell({ stateCode: '27' }, item(1, 100_000, 18, { priceIncludesTax: true }));
  await creditOne(await sell({ stateCode: '33' }, item(100, 1000, 18)));
  const { b2cl, b2cs, cdnur } = await read('getGstr1');
  expect(b2cs).toMatchObject([{ sply_ty: 'INTER', pos: '27', txval: 84_745.76 }]);
  expect(b2cl).toMatchObject([
    { pos: '33', inv: [{ inum: 'INV/26-27/0002', idt: '01-01-2027', val: 118_000 }] },
  ]);
  expect(cdnur).toMatchObject([
    { typ: 'B2CL', ntty: 'C', pos: '33', val: 1180, itms: [{ itm_det: { txval: 1000, iamt: 180 } }] },
  ]);
  expect(b2cl[0].inv[0].itms[0].itm_det).toEqual({ rt: 18, txval: 100_000, iamt: 18_000, csamt: 0 });
  expect(cdnur[0].itms[0].itm_det).toEqual({ rt: 18, txval: 1000, iamt: 180, csamt: 0 });
  expect((await read('getGstr3b')).toUnregistered).toEqual([
    { placeOfSupply: '27', taxable: 84_745_76, igst: 15_254_24 },
    { placeOfSupply: '33', taxable: 99_000_00, igst: 17_820_00 },
  ]);
});

test("a registered buyer's invoice is split by rate, with untaxed lines in the nil table and a cancelled one only counted", async () => {
  const { owner, sell, creditOne, read } = await openSeller(server);
  const untaxed = [
    item(1, 30, 0),
    item(1, 20, 0, { untaxedKind: 'nil_rated' }),
    item(1, 10, 0, { untaxedKind: 'non_gst' }),
  ];
  await creditOne(
    await sell(
      { ...REGISTERED, name: '=1+1' },
      item(2, 100, 18),
      item(1, 100, 18),
      item(1, 100, 5),
      ...untaxed,
    ),
  );
  await owner.call(invoiceApi.cancelInvoice, {
    id: (await sell(REGISTERED, item(1, 999, 28))).id,
    reason: 'Mistake',
  });

  const { b2b, cdnr, nil, doc_issue } = await read('getGstr1');
  const itms = [
    { num: 1, itm_det: { rt: 5, txval: 100 } },
    { num: 2, itm_det: { rt: 18, txval: 300 } },
  ];
  expect(b2b).toMatchObject([
    { ctin: REGISTERED.gstin, inv: [{ val: 519, pos: '29', rchrg: 'N', inv_typ: 'R', itms }] },
  ]);
  expect(cdnr).toMatchObject([{ ctin: REGISTERED.gstin, nt: [{ ntty: 'C', val: 118 }] }]);
  expect(nil.inv).toEqual([{ sply_ty: 'INTRAB2B', expt_amt: 30, nil_amt: 20, ngsup_amt: 10 }]);
  expect(doc_issue.doc_det).toMatchObject([
    {
      doc_num: 1,
      docs: [{ from: 'INV/26-27/0001', to: 'INV/26-27/0002', totnum: 2, cancel: 1, net_issue: 1 }],
    },
    { doc_num: 5, docs: [{ totnum: 1, cancel: 0 }] },
  ]);
  expect(await read('getGstr3b')).toMatchObject({
    taxed: { taxable: 300_00, cgst: 20_50, sgst: 20_50, igst: 0 },
    nilOrExempt: 50_00,
    nonGst: 10_00,
    toUnregistered: [],
  });

  expect((await read('getGstr1File', { table: 'b2b' })).content.split('\r\n').slice(0, 2)).toEqual([
    'GSTIN/UIN of Recipient,Receiver Name,Invoice Number,Invoice date,Invoice Value,Place Of Supply,Reverse Charge,Applicable % of Tax Rate,Invoice Type,E-Commerce GSTIN,Rate,Taxable Value,Cess Amount',
    "29AABCR1718E1ZL,'=1+1,INV/26-27/0001,01-Jan-27,519,29-Karnataka,N,,Regular B2B,,5,100,0",
  ]);
});

test('what to mend is listed, and invoices from before registration stay out of the return', async () => {
  const { owner, sell, read } = await openSeller(server, { gstin: null });
  await sell({}, item(1, 100, 18));
  expect(await owner.attempt(reportApi.getGstr1, { month })).toMatchObject(refused(409, 'files_no_returns'));

  await owner.call(businessApi.updateBusiness, REGISTERED);
  await sell({ gstin: '29ABCDE1234F1Z5' }, item(1, 200, 18));
  const { flaws, tables } = await read('getGstr1Summary');
  expect(flaws).toMatchObject([
    { kind: 'left_out', count: 1 },
    { kind: 'buyer_gstin', subject: 'Lakshmi Stores (29ABCDE1234F1Z5)' },
  ]);
  expect(tables.map(({ table, taxable }) => [table, taxable])).toEqual([
    ['b2b', 200_00],
    ['hsn_b2b', 200_00],
    ['docs', null],
  ]);
});

test("descriptions and states are written as the portal's own tool writes them", async () => {
  const { sell, read } = await openSeller(server);
  for (const stateCode of ['01', '26', '31', '35'])
    await sell({ stateCode }, item(1, 100, 18, { description: 'Sandal and Turmeric Bath Soap 100 g' }));
  expect((await read('getGstr1')).hsn.hsn_b2c[0].desc).toBe('Sandal and Turmeric Bath Soap');
  const rows = (await read('getGstr1File', { table: 'b2cs' })).content.trim().split('\r\n').slice(1);
  expect(rows.map((row) => row.split(',')[1])).toEqual([
    '01-Jammu & Kashmir',
    '26-Dadra & Nagar Haveli & Daman & Diu',
    '31-Lakshdweep',
    '35-Andaman & Nicobar Islands',
  ]);
});

test('a quarter adds up its three months, in GSTR-1 and in the files of GSTR-3B', async () => {
  const { owner, sell, read } = await openSeller(server);
  for (const day of ['2027-01-01', '2027-02-10', '2027-03-31', '2027-04-01']) {
    server.clock.set(`${day}T05:00:00Z`);
    await sell({ stateCode: '27' }, item(1, 100, 18), item(1, 30, 0));
  }
  const quarter = { month: undefined, quarter: '2027-03' };
  expect(await read('getGstr1', quarter)).toMatchObject({
    fp: '032027',
    b2cs: [{ txval: 300, iamt: 54 }],
    hsn: {
      hsn_b2c: [
        { rt: 0, qty: 3 },
        { rt: 18, qty: 3 },
      ],
    },
    doc_issue: { doc_det: [{ docs: [{ totnum: 3 }] }] },
  });
  expect(JSON.parse((await read('getGstr3bFile', quarter)).content)).toMatchObject({
    ret_period: '032027',
    sup_details: { osup_det: { txval: 300, iamt: 54, camt: 0 }, osup_nil_exmp: { txval: 90 } },
    inter_sup: { unreg_details: [{ pos: '27', txval: 300, iamt: 54 }] },
  });
  expect((await read('printGstr3b', quarter)).content).toMatch(
    /1 January 2027 to 31 March 2027.*300\.00.*54\.00/s,
  );
  for (const period of [{}, { quarter: '2027-02' }, { month, quarter: '2027-03' }])
    expect(await owner.attempt(reportApi.getGstr1, period)).toMatchObject({ status: 400 });
});

test('a corrected HSN code reaches the return and later credit notes, and leaves the invoice alone', async () => {
  const { owner, sell, creditOne, read } = await openSeller(server);
  const invoice = await sell({}, item(3, 100, 18), item(1, 50, 18, { description: 'Butane' }));
  await creditOne(invoice);
  const wrong = { hsn: '27111910', description: 'LPG', reportedAs: '3401' };
  await read('correctHsn', wrong);
  expect((await read('getGstr1')).hsn.hsn_b2c).toMatchObject([
    { hsn_sc: '27111910', desc: 'Butane', txval: 50 },
    { hsn_sc: '3401', desc: 'LPG', qty: 2, txval: 200 },
  ]);
  const { nextCursor: cursor } = await read('listSoldItems', { limit: 1 });
  expect(await read('listSoldItems', { cursor })).toEqual({ items: [wrong], nextCursor: null });
  expect((await owner.call(invoiceApi.getInvoice, { id: invoice.id })).lines[0].hsn).toBe('27111910');
  expect((await owner.call(auditApi.listAuditEntries, {})).items[0]).toMatchObject({
    action: 'hsn_corrected',
    before: '27111910',
    after: '3401',
  });

  server.clock.set('2027-02-03T05:00:00Z');
  await creditOne(invoice);
  const february = { month: '2027-02' };
  expect((await read('getGstr1', february)).hsn.hsn_b2c).toMatchObject([{ hsn_sc: '3401', qty: -1 }]);
  expect((await read('getGstr1Summary', february)).flaws).toContainEqual({ kind: 'negative_rows', count: 2 });
  await owner.call(filedMonthApi.markMonthFiled, { month });
  for (const period of [{ month }, { quarter: '2027-03' }])
    expect(await owner.attempt(reportApi.correctHsn, { ...period, ...wrong })).toMatchObject(
      refused(409, 'period_filed'),
    );
});

test('a credit note after 30 November of the next financial year lowers no tax', async () => {
  const { owner, sell, creditOne, read } = await openSeller(server);
  const invoice = await sell(REGISTERED, item(3, 100, 18));
  await server.sql(`update accounts.sessions set last_used_at = '2027-11-30'`);
  // The last minute of 30 November in India, and the first of December.
  server.clock.set('2027-11-30T18:29:00Z');
  await creditOne(invoice);
  server.clock.set('2027-11-30T18:30:00Z');
  const late = await creditOne(invoice);
  expect(late.total).toBe(118_00);
  expect((await owner.call(documentApi.printCreditNote, { id: late.id })).content).toContain(
    'Financial credit note',
  );
  const december = { month: '2027-12' };
  expect((await read('getGstReport', december)).rows).toEqual([]);
  expect((await read('getGstr1Summary', december)).flaws).toContainEqual({ kind: 'late_credit', count: 1 });
  const quarter = { month: undefined, quarter: '2027-12' };
  expect(await read('getGstr1', quarter)).toMatchObject({
    cdnr: [{ nt: [{ nt_dt: '30-11-2027' }] }],
    hsn: { hsn_b2b: [{ qty: -1 }] },
  });
  expect((await read('getGstr3b', quarter)).taxed).toEqual({
    taxable: -100_00,
    cgst: -9_00,
    sgst: -9_00,
    igst: 0,
  });
});

test('a return of over 19,000 rows comes in parts that hold each document whole, and the summaries once', async () => {
  const rate = {
    taxable: 100,
    cgst: 9,
    sgst: 9,
    igst: 0,
    total: 236,
    issuedOn: '2027-01-01',
    buyerGstin: 'B',
  };
  const rows = (count) =>
    Array.from({ length: count }, (_, n) =>
      [5, 18].map((gstRate) => ({ ...rate, number: `N${n}`, gstRate })),
    ).flat();
  const docs = [{ kind: 'invoiced', first: 'N0', last: 'N9499', issued: 9500, cancelled: 0 }];
  const empty = { b2cl: [], b2cs: [], cdnur: [], nil: [], hsn_b2b: [], hsn_b2c: [] };
  const gstr1 = { ...empty, period: taxPeriod({ month }), b2b: rows(9500), cdnr: rows(1), docs };
  expect(partsOf(gstr1).map((part) => [part.b2b.length, part.cdnr.length, part.docs.length])).toEqual([
    [18_998, 0, 1],
    [2, 2, 0],
  ]);
  expect(partsOf(gstr1, 'b2b')).toHaveLength(1);
  const second = await gstr1File(gstr1, { part: 2 });
  expect(second.fileName).toBe('GSTR1-2027-01-part-2-of-2.json');
  expect(JSON.parse(second.content).b2b[0].inv).toMatchObject([{ inum: 'N9499', itms: [{}, {}] }]);
});
