// Figures that other programs mean differently from how they read.
import { customerApi } from '@pedhi/core/api/catalogue/customers';
import { productApi } from '@pedhi/core/api/catalogue/products';
import { importApi } from '@pedhi/core/api/office/imports';
import { businessApi } from '@pedhi/core/api/team/businesses';
import { expect, test } from 'vitest';
import { workbook } from '../../../test/support/workbook.ts';
import { importFile, importTwice } from '../support/imports.ts';
import { testServer } from '../support/server.ts';

const server = testServer();
const LACKING = { values: { HSN: '3401', Unit: 'pcs', 'GST %': '18' } };
const shown = (figure, word) => ({ figure, word });

async function productsFrom(person, file, choices = LACKING) {
  await importTwice(person, importApi.importProducts, file, choices);
  return (await person.call(productApi.listProducts, {})).items;
}

test.each(['owner', 'store_manager'])("Tally's stock rate changes no price, for the %s", async (role) => {
  const { owner, join, addProduct } = await server.openBusiness();
  await addProduct({ name: 'Soap', unit: 'box', price: 50_00, openingStock: 0 });
  const summary = workbook({
    Stock: [
      ['Particulars', 'Closing Balance'],
      [null, 'Quantity', 'Rate', 'Value'],
      ['Soap', shown(5, 'Box'), 30, 150],
      ['Sugar', shown(2.5, 'Kgs'), 40, 100],
      ['Grand Total', null, null, 250],
    ],
  });
  expect(await productsFrom(role === 'owner' ? owner : await join(role), summary)).toMatchObject([
    { name: 'Soap', unit: 'box', price: 50_00, stock: 5 },
    { name: 'Sugar', unit: 'kg', price: 40_00, stock: 2.5 },
  ]);
  const costs = await server.sql('select cost::int from given_costs where business_id = $1 order by 1', [
    (await owner.call(businessApi.getBusiness, {})).id,
  ]);
  expect(costs).toEqual(role === 'owner' ? [{ cost: 30_00 }, { cost: 40_00 }] : []);
});

test("a store's shoppers go on paying what they paid", async () => {
  const { owner } = await server.openBusiness();
  const file = `Type,SKU,Name,Date sale price ends,Sale price,Regular price
simple,A,Belt,,150,200
simple,B,Cap,2026-10-05 23:59:59,170,220`;
  expect(await productsFrom(owner, file)).toMatchObject([
    { price: 150_00, mrp: 200_00, priceIncludesTax: true },
    { price: 220_00, mrp: null, priceIncludesTax: true },
  ]);
  const values = { ...LACKING.values, 'Price includes GST': 'No' };
  expect(await productsFrom(owner, file, { values })).toMatchObject([{ priceIncludesTax: false }, {}]);
});

test("Vyapar's part of a box is counted loose, and stays so once the boxes are whole", async () => {
  const { owner } = await server.openBusiness();
  const file = (price, stock) =>
    `Item name*,Sale price,Current stock quantity,Base Unit (x),Secondary Unit (y),Conversion Rate (n) (x = ny)
Soap,${price},${stock},BOX,PIECES,12
Tea,250,4,BOX,PIECES,10`;
  expect(await productsFrom(owner, file(420, 2.416666667))).toMatchObject([
    { unit: 'pcs', packSize: 12, price: 35_00, stock: 29 },
    { unit: 'box', packSize: null, price: 250_00, stock: 4 },
  ]);
  expect(await productsFrom(owner, file(480, 2))).toMatchObject([
    { unit: 'pcs', price: 40_00, stock: 29 },
    {},
  ]);
});

test("Zoho's inactive and untaxed items", async () => {
  const { owner } = await server.openBusiness();
  const file = `Item Name,HSN/SAC,Rate,Taxable,Intra State Tax Rate,Status,Usage unit
Salt,2501,INR 22.000,false,,Active,kg
Cola,2202,INR 20.00,true,18.00,Inactive,pcs`;
  expect(await productsFrom(owner, file, {})).toMatchObject([{ name: 'Salt', price: 22_00, gstRate: 0 }]);
});

test("Zoho's contacts keep their states, and have no limit where it is 0", async () => {
  const { owner } = await server.openBusiness();
  await owner.call(businessApi.updateBusiness, { tradeFeatures: ['credit_limits'] });
  const file = `Display Name,Opening Balance,Credit Limit,Billing State,Payment Terms,GST Treatment,Place Of Contact
Patil,500.000,0.000,,15,consumer,MH
Rao,0.000,900.000,Andhra Pradesh,-2,consumer,`;
  await importTwice(owner, importApi.importCustomers, file);
  expect((await owner.call(customerApi.listCustomers, {})).items).toMatchObject([
    { stateCode: '27', balance: 500_00, creditLimit: null },
    { stateCode: '37', balance: 0, creditLimit: 900_00 },
  ]);
});

const VYAPAR_PARTIES = 'Name,Receivable Balance,Payable Balance\nAsha Mart,1200,0\nSoap Works,0,300';

test.each([
  [
    "Tally's Dr and Cr, which are in the number format",
    importApi.importCustomerBills,
    workbook({
      Bills: [
        ['Date', 'Ref. No.', "Party's Name", 'Pending'],
        ['5-Apr-26', '101', 'Asha Mart', shown(1200, 'Dr')],
        ['6-Apr-26', 'CN1', 'Asha Mart', shown(300, 'Cr')],
      ],
    }),
    [1200_00, 300_00],
  ],
  [
    "Tally's transactions, which are no advance",
    importApi.importCustomers,
    'Particulars,,,,\n,Opening,Transactions,,Closing\n,Balance,Debit,Credit,Balance\nAsha,100 Dr,5000,3900,1200 Dr\nBala,,700,700,',
    [1200_00, 0],
  ],
  [
    'the same under one row of headings',
    importApi.importCustomers,
    'Party,Opening Balance,Debit,Credit,Closing Balance\nAsha,100,5000,3900,1200\nBala,50,700,750,0',
    [1200_00, 0],
  ],
  ["Vyapar's parties as customers", importApi.importCustomers, VYAPAR_PARTIES, [1200_00, 0]],
  ["Vyapar's parties as suppliers", importApi.importSuppliers, VYAPAR_PARTIES, [300_00, 0]],
  [
    "Vyapar's returns and orders among its sales",
    importApi.importCustomerBills,
    `Date,Invoice No,Party Name,Transaction Type,Balance Due
04/04/2026,10,Asha,Part payment,500
05/04/2026,11,Asha,Sale,1000
06/04/2026,1,Asha,Credit Note,200
07/04/2026,3,Asha,Sale Order,700`,
    [1500_00, 200_00],
  ],
])('dues and advances from %s', async (_name, endpoint, file, [openingDues, openingAdvances]) => {
  const { owner } = await server.openBusiness();
  expect(await importFile(owner, endpoint, file)).toMatchObject({ errors: [], openingDues, openingAdvances });
});
