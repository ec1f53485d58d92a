// Made-up lists in the layouts that other programs export.
import { importApi } from '@pedhi/core/api/office/imports';
import { UNIT_FACTS } from '@pedhi/core/rules/units';
import { beforeAll, expect, test } from 'vitest';
import { workbook } from '../../../test/support/workbook.ts';
import { testServer } from '../support/server.ts';

const server = testServer();
let owner;
beforeAll(async () => ({ owner } = await server.openBusiness()));

/** The rows that would be saved, each by the template's headings. */
async function rowsOf(endpoint, file, values) {
  const input = {
    file: Buffer.from(file),
    dryRun: true,
    withRows: true,
    choices: JSON.stringify({ values }),
  };
  const { errors, preview } = await owner.call(endpoint, input);
  expect(errors).toEqual([]);
  return preview.rows
    .filter(({ status }) => status === 'new')
    .map(({ values, notes }) => ({
      ...Object.fromEntries(preview.shown.map((heading, index) => [heading, values[index]])),
      notes,
    }));
}

const LACKING = { HSN: '6109', Unit: 'pcs', 'GST %': '5' };
const sheet = (text) => workbook({ Sheet1: text.split('\n').map((line) => line.split('|')) });

test.each([
  [
    'Vyapar',
    sheet(`Item name*|Item code|HSN|Sale price|Purchase price|Current stock quantity|Tax Rate|Inclusive Of Tax|Base Unit (x)|Secondary Unit (y)
Rose Soap||3401|35|28|-4|GST@18%|Y||
Pipe|77|3917|12|9|10.5|IGST@18%|N|FT|
Floor Tile||6907|40|30|200|GST@18%|N|SQUARE FEET|BOX`),
    {},
    [
      {
        SKU: 'ROSE-SOAP',
        Unit: 'pcs',
        'Opening stock': '0',
        'Price includes GST': 'Yes',
        notes: [expect.stringContaining('-4')],
      },
      { SKU: '77', Unit: 'foot', 'Opening stock': '10.5', Price: '₹12' },
      { Unit: 'sqft' },
    ],
  ],
  [
    "Tally's stock summary, with its movements",
    sheet(`Asha Traders
Stock Summary
|Asha Traders
Particulars|1-Apr-26 to 30-Jun-26
|Opening Balance|||Outwards|||Closing Balance
|Quantity|Rate|Value|Quantity|Rate|Value|Quantity|Rate|Value
Sugar|90 Kgs|40|3600|70 Kgs|44|3080|20 Kgs|41|820
Jaggery|5 Bag|900|4500|7 Bag|950|6650|(-)2 Bag|910|(-)1820
Grand Total|||8100|||9730|||(-)1000`),
    { HSN: '1701', 'GST %': '5' },
    [
      { Name: 'Sugar', Unit: 'kg', Cost: '₹41', 'Opening stock': '20' },
      { Name: 'Jaggery', Unit: 'bag', 'Opening stock': '0' },
    ],
  ],
  [
    'Zoho',
    `Item ID,Item Name,SKU,HSN/SAC,Rate,Intra State Tax Rate,Inter State Tax Rate,Usage unit,Unit Name,Opening Stock,Stock On Hand
460000000012345,Soda,,2202,INR 20.00,18.000000,18.000000,btl-12,Bottles,90.00,30.00`,
    {},
    [{ SKU: 'SODA', Unit: 'bottle', Price: '₹20', 'GST %': '18', 'Opening stock': '30' }],
  ],
  [
    'Shopify',
    `Handle,Title,Body (HTML),Product Category,Option1 Name,Option1 Value,Option2 Name,Option2 Value,Variant SKU,Variant Inventory Qty,Variant Price,Image Src
kurta,Kurta,"<p>Soft &amp; light</p>",Apparel > Clothing > Tops,Size,S,Colour,Red,'0071,4,799.00,a.jpg
kurta,,,,,M,,Red,,-1,849.00,
kurta,,,,,,,,,,,b.jpg
scarf,Scarf,,,Title,Default Title,,,SC,2,299.00,`,
    LACKING,
    [
      { Name: 'Kurta - S / Red', SKU: '0071', Price: '₹799', 'Opening stock': '4', Category: 'Tops' },
      { Name: 'Kurta - M / Red', Price: '₹849', 'Opening stock': '0', Description: 'Soft & light' },
      { Name: 'Scarf' },
    ],
  ],
  [
    "Shopify's newer headings",
    `Title,URL handle,Description,SKU,Option1 name,Option1 value,Price,Inventory quantity
Cap,cap,,C-1,Colour,Blue,199,3
,cap,,C-2,,Grey,199,5`,
    LACKING,
    [{ Name: 'Cap - Blue' }, { Name: 'Cap - Grey', 'Opening stock': '5' }],
  ],
  [
    'WooCommerce',
    `ID,Type,SKU,Name,"Tax class","In stock?",Stock,"Sale price","Regular price",Categories,Parent,"Attribute 1 name","Attribute 1 value(s)"
10,variable,,Tee,,1,,,,"Clothing > Shirts, Offers",,Size,"S, M"
11,variation,,"Tee - S",parent,1,,150,200,,id:10,Size,S
12,variation,,Tee,parent,1,,,220,,id:10,Size,M
13,simple,belt,Belt,,1,,,90,,,,`,
    LACKING,
    [
      { Name: 'Tee - S', Price: '₹150', MRP: '₹200', 'Opening stock': '0', Category: 'Shirts' },
      { Name: 'Tee - M', Price: '₹220' },
      { Name: 'Belt', 'Opening stock': '0' },
    ],
  ],
  [
    'a typed list with quotation marks and an empty price column',
    'Name,Price,Wholesale rate\n"Lux" Soap,,35\n"Tea, loose" , ,99\nPipe 2",,12',
    LACKING,
    [{ Name: '"Lux" Soap', Price: '₹35' }, { Name: 'Tea, loose' }, { Name: 'Pipe 2"' }],
  ],
])('products from %s', async (_name, file, values, expected) => {
  expect(await rowsOf(importApi.importProducts, file, values)).toMatchObject(expected);
});

test.each([
  [
    'Vyapar',
    sheet(`#|Name|Email|Phone No.|Address|GSTIN|Receivable Balance|Payable Balance
1|Asha Mart||9876543210 / 9123456780|Hebbal||1200|
2|Bala Stores||080-23456789, 9000000001|||0|0
3|Soap Works||||||300
|Total|||||1200|300`),
    [
      { Phone: '9876543210', 'Opening dues': '₹1,200', notes: [expect.stringContaining('9123456780')] },
      { Phone: '8023456789', 'Opening dues': '₹0' },
    ],
  ],
  [
    "Tally's group summary",
    sheet(`Sundry Debtors
Group Summary
|Sundry Debtors
Particulars|1-Apr-26 to 30-Jun-26
|Opening Balance||Closing Balance
|Debit|Credit|Debit|Credit
Asha Mart|50||1200|
Bala Stores|70|||300
Grand Total|120||1200|300`),
    [{ Name: 'Asha Mart', 'Opening dues': '₹1,200' }, { 'Opening dues': '−₹300' }],
  ],
  [
    "Tally's group summary, with groups within it",
    sheet(`Particulars|Closing Balance
|Debit|Credit
North|1500|300
Hebbal|1500|
Asha Mart|1000|
Bala Stores|500|
Chand Mart||300
South|700|
Devi Stores|700|
Grand Total|2200|300`),
    [{ Name: 'Asha Mart' }, { Name: 'Bala Stores' }, { Name: 'Chand Mart' }, { Name: 'Devi Stores' }],
  ],
  [
    'a list whose first shop only happens to owe as much as the next two',
    'Name,Balance\nAsha Mart,1500\nBala Stores,1000\nChand Mart,500\nTotal,3000',
    [{ Name: 'Asha Mart' }, { Name: 'Bala Stores' }, { Name: 'Chand Mart' }],
  ],
  [
    'Zoho',
    `Display Name,Company Name,First Name,Last Name,Phone,MobilePhone,GST Identification Number (GSTIN),Place of Contact,Billing Address,Billing Street2,Billing City,Billing State,Billing Code,Opening Balance
Patil Traders,Patil Pvt Ltd,Ravi,Patil,2345,'+91-9822012345,,MH,12 Main Road,Camp,Pune,,411001,300-`,
    [
      {
        Name: 'Patil Traders',
        Phone: '9822012345',
        State: 'Maharashtra',
        Address: '12 Main Road, Camp, Pune, 411001',
        'Opening dues': '−₹300',
      },
    ],
  ],
  [
    'Shopify',
    `Customer ID,First Name,Last Name,Default Address Address1,Default Address City,Default Address Province Code,Default Address Zip,Default Address Phone,Phone,Total Spent
'71,Meena,Iyer,4 Lake View,Chennai,TN,'600001,'+919444012345,,2400.00`,
    [
      {
        Name: 'Meena Iyer',
        Phone: '9444012345',
        State: 'Tamil Nadu',
        Address: '4 Lake View, Chennai, 600001',
      },
    ],
  ],
  [
    'WooCommerce',
    `billing_first_name,billing_last_name,billing_phone,billing_address_1,billing_city,billing_postcode,billing_state
Meena,Iyer,9444012345,4 Lake View,Chennai,600001,TN`,
    [{ Name: 'Meena Iyer', Phone: '9444012345', State: 'Tamil Nadu' }],
  ],
  [
    "WooCommerce's report",
    'Name,Username,Orders,Total spend,Country / Region,City,Region,Postal code\nMeena Iyer,meena,2,2400,IN,Chennai,TN,600001',
    [{ State: 'Tamil Nadu', Town: 'Chennai', 'PIN code': '600001' }],
  ],
])('customers from %s', async (_name, file, expected) => {
  expect(await rowsOf(importApi.importCustomers, file, {})).toMatchObject(expected);
});

test('every unit is read by its own names and by those of the GST portal', async () => {
  const names = Object.values(UNIT_FACTS).flatMap(({ one, many, hi, gstCode }) =>
    gstCode.startsWith('OTH') ? [one, many, hi] : [one, many, hi, gstCode, ...gstCode.split('-')],
  );
  const file = `Name,Unit,Price\n${names.map((unit, index) => `Item ${index},${unit},1`).join('\n')}`;
  expect(await rowsOf(importApi.importProducts, file, LACKING)).toHaveLength(names.length);
});
