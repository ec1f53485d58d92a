import { customerApi } from '@pedhi/core/api/catalogue/customers';
import { importApi } from '@pedhi/core/api/office/imports';
import { beforeAll, describe, expect, test } from 'vitest';
import { workbook } from '../../../test/support/workbook.ts';
import { lockRecord } from '../../../test/support/locks.ts';
import { refused, testServer, times } from '../support/server.ts';

const server = testServer();

const CLEAN = `Name,Phone,GSTIN,State,Opening dues
Lakshmi Stores,9876543210,,07,12500.50
Patil Traders,9822012345,27ABCDE1234F1Z5,27,-1300
`;
const CUSTOMERS = [
  { name: 'Lakshmi Stores', phone: '9876543210', stateCode: '07', openingDues: 12500_50 },
  { name: 'Patil Traders', phone: '9822012345', stateCode: '27', openingDues: -1300_00 },
];

const send = (person, file, dryRun = false) =>
  person.attempt(importApi.importCustomers, { file: Buffer.from(file), dryRun });
const customersOf = async (person) => (await person.call(customerApi.listCustomers, {})).items;

test('opening dues count once however often the file is sent, and a corrected figure replaces the old', async () => {
  const accountant = await (await server.openBusiness()).join('accountant');
  const replies = await times(3, () => send(accountant, CLEAN));
  expect(replies.map(({ body }) => body.created).sort()).toEqual([0, 0, 2]);
  expect(await customersOf(accountant)).toMatchObject([{ balance: 12500_50 }, { balance: -1300_00 }]);
  expect((await send(accountant, CLEAN.replace('12500.50', '12000'))).body).toMatchObject({
    updated: 2,
    unchanged: 1,
    openingDues: 12000_00,
    openingAdvances: 1300_00,
  });
  expect(await customersOf(accountant)).toMatchObject([{ balance: 12000_00 }, { balance: -1300_00 }]);
});

test('a store manager imports customers, and not their dues', async () => {
  const manager = await (await server.openBusiness()).join('store_manager');
  expect(await send(manager, CLEAN)).toMatchObject(refused(403, 'opening_dues_forbidden'));
  expect((await send(manager, 'Customers\nS.No,Party Name\n1,Lakshmi Stores')).body).toMatchObject({
    created: 1,
    sample: [{ stateCode: '29' }],
  });
});

test('shops that share a name are told apart, and a row that fits two of them is an error', async () => {
  const { owner, addCustomer } = await server.openBusiness();
  await addCustomer({ name: 'Lakshmi Stores', phone: '9000000001' });
  await addCustomer({ name: 'Om Traders', phone: null, address: undefined });
  const file =
    'Name,Mobile,Address,City\nLakshmi Stores,9000000002,MG Road,Mysuru\nLAKSHMI STORES,9000000001,,\nOm Traders,9000000003,,';
  expect((await send(owner, file)).body).toMatchObject({ created: 1, updated: 2 });
  expect(await customersOf(owner)).toMatchObject([
    { phone: '9000000001', address: '4th Cross, Jayanagar' },
    { phone: '9000000002', address: 'MG Road, Mysuru', town: 'Mysuru' },
    { phone: '9000000003', name: 'Om Traders' },
  ]);
  expect((await send(owner, 'Name,Balance\nLakshmi Stores,500')).body.errors).toEqual([
    { row: 2, message: expect.stringContaining('More than one customer') },
  ]);
});

test('a shop known by its address and a namesake known by its phone are two shops', async () => {
  const { owner } = await server.openBusiness();
  await send(owner, 'Name,Address,Balance\nGanesh Stores,Hebbal,5000');
  await send(owner, 'Name,Phone,Balance\nGanesh Stores,9000000009,1200');
  expect((await customersOf(owner)).map(({ balance }) => balance).sort()).toEqual([1200_00, 5000_00]);
});

test('a total is no customer, whatever it is called', async () => {
  const { owner } = await server.openBusiness();
  const shops = 'Name,Phone,Balance\nAsha,,100\nBala,,200\nChand,,300\nDevi,,400\n';
  const preview = async (last) => (await send(owner, shops + last, true)).body;
  for (const total of ['Total Outstanding,,1000', 'Net dues as on 31 March,,"1,000.00"'])
    expect(await preview(total)).toMatchObject({ errors: [], created: 4, openingDues: 1000_00 });
  expect((await preview('All parties,,1000')).errors).toEqual([
    { row: 6, message: expect.stringContaining('looks like a total') },
  ]);
  expect(await preview('Total Gas Agency,,700')).toMatchObject({ errors: [], created: 5 });
});

test("Zoho's Place of Contact is the state", async () => {
  const { owner } = await server.openBusiness();
  await send(owner, 'Display Name,Place of Contact,Opening Balance\nDistant Mart,MH,0');
  expect(await customersOf(owner)).toMatchObject([{ stateCode: '27' }]);
});

test('a name alone is a customer if it is one already, has a dash beside it, or is what most rows are', async () => {
  const { owner, addCustomer } = await server.openBusiness();
  await addCustomer({ name: 'Om Traders' });
  const preview = async (file) => (await send(owner, file, true)).body;
  expect(await preview(`${CLEAN}Om Traders`)).toMatchObject({ errors: [], created: 2, updated: 1 });
  expect(await preview(`${CLEAN}Sai Mart,-`)).toMatchObject({ errors: [], created: 3 });
  expect(await preview(`${CLEAN}Sai Mart\nNoor Mart\nDurga Mart`)).toMatchObject({ errors: [], created: 5 });
});

test('an import finds its customers however they are spelled, and waits for no other', async () => {
  const { owner, addCustomer } = await server.openBusiness();
  await addCustomer({ name: 'Cafe\u0301 Noor', phone: null });
  await addCustomer({ name: '\u095eारूक स्टोर', phone: null });
  await lockRecord(server, 'customers', await addCustomer());
  const { body } = await send(owner, 'Name,Balance\nCAFÉ  NOOR,10\n\u092b\u093cारूक स्टोर,20\nCaféNoor,30');
  expect(body).toMatchObject({ created: 1, updated: 2 });
});

describe('files as people save them', () => {
  let owner;
  beforeAll(async () => ({ owner } = await server.openBusiness()));

  test.each(
    Object.entries({
      'Dr and Cr, +91 numbers, a state by name or from the GSTIN': `Sundry Debtors
Party Name;Mobile No.;GSTIN/UIN;State;Closing Balance
Lakshmi Stores;+91 98765 43210;URP;new delhi;₹12,500.50 Dr
Patil Traders;098220-12345;27abcde1234f1z5;;1,300.00 Cr
Grand Total;;;;11,200.50 Dr`,
      'a column for the direction':
        'Customer,Mobile,State,Balance,Dr/Cr\nLakshmi Stores,919876543210,7,12500.5,Dr\nPatil Traders,9822012345,MH,1300,Cr',
      'a column each for debit and credit': workbook({
        Parties: [
          ['Name', 'Mobile', 'Telephone', 'GST No', 'State', 'Debit', 'Credit'],
          [
            'Lakshmi Stores',
            9876543210,
            1123456789,
            'N/A',
            '07-Delhi',
            12500.5,
            { formula: 'IF(F2,"",0)', text: '' },
          ],
          ['Patil Traders', null, 9822012345, '-', 'महाराष्ट्र', 0, 1300],
        ],
      }),
      'ruled lines': `${CLEAN.replace('\n', '\n----,----\n')}======`,
      'an advance in brackets': CLEAN.replace('-1300', '(1300.00)'),
    }),
  )("%s: the clean file's result", async (_name, file) => {
    expect((await send(owner, file, true)).body).toMatchObject({ errors: [], created: 2, sample: CUSTOMERS });
  });

  test.each([
    ['a state that is not the GSTIN’s', CLEAN.replace(',27,', ',Goa,'), 3, 'must match the state'],
    ['a city for a state', CLEAN.replace(',07,', ',Pune,'), 2, 'State "Pune"'],
    ['a shortened phone number', CLEAN.replace('9876543210', '9.19877E+11'), 2, 'lost its last digits'],
    ['a point that may mark thousands', CLEAN.replace('12500.50', '12.500'), 2, 'at most 2 decimals'],
    ['a minus sign and Cr together', CLEAN.replace('-1300', '-1300 Cr'), 3, 'who owes whom'],
    ['one customer twice', `${CLEAN}lakshmi stores,9876543210,,07,5`, 4, 'Row 2'],
    ['a name saved as question marks', CLEAN.replace('Lakshmi Stores', '?????? ?????'), 2, 'question marks'],
    ['a group heading on top', CLEAN.replace('\nLakshmi', '\nNorth zone\nLakshmi'), 2, 'group heading'],
    ['a group heading inside', CLEAN.replace('\nPatil', '\nPune,,,,\nPatil'), 3, 'group heading'],
    ['a note with no gap above it', `${CLEAN}Printed on 7 January`, 4, 'looks like a note'],
    ['a note under the list', `${CLEAN}\nPrinted on 7 January`, 5, 'looks like a note'],
  ])('%s: a message with the row and the cause', async (_name, file, row, cause) => {
    expect((await send(owner, file)).body.errors).toEqual([{ row, message: expect.stringContaining(cause) }]);
  });
});
