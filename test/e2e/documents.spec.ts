import { documentApi } from '@pedhi/core/api/documents';
import { invoiceSettingsApi } from '@pedhi/core/api/invoice-settings';
import { reportApi } from '@pedhi/core/api/reports';
import { SHEET } from '../../backend/src/features/documents/styles.ts';
import { line, openBilling } from '../../backend/test/support/billing.ts';
import { sharedDocument, showDocument } from './support/documents.ts';
import { expect, test } from './support/test.ts';

const NAMES = [
  'Parle-G Gold 100 g',
  'Aashirvaad Select Premium Sharbati Whole Wheat Atta with extra fibre, family pack of two',
  'आशीर्वाद शरबती गेहूँ का आटा और तूर दाल (अरहर) प्रीमियम क्वालिटी फ़ैमिली पैक',
  'MDH GARAM MASALA POWDER COMBO WHOLESALE CARTON 48 X 100 GM @ MRP',
  'W'.repeat(200),
];

/** What each sheet measures, and any text that is wider than the room it was given. */
function measure() {
  return {
    heights: [...document.querySelectorAll('.sheet')].map((sheet) => sheet.offsetHeight),
    spilling: [...document.querySelectorAll('p')]
      .filter((p) => p.scrollWidth > p.clientWidth + 1)
      .map((p) => p.textContent),
  };
}

test('an invoice prints on whole A4 pages at 1 line and at 200, in its own fonts', async ({
  page,
  server,
}) => {
  const { owner, bill } = await openBilling(
    server,
    {
      legalName:
        'Shree Venkateshwara Mahalakshmi Wholesale Distributors and General Merchants Private Limited',
    },
    { name: 'श्री लक्ष्मी किराना और जनरल स्टोर्स', address: 'Shop 14, Ground Floor, Old Market Road, '.repeat(6) },
  );
  await owner.call(invoiceSettingsApi.updateInvoiceSettings, {
    upiId: 'asha@okbank',
    terms: 'Pay by the due date.',
  });
  await page.emulateMedia({ media: 'print' });

  for (const count of [1, 200]) {
    const { id } = await bill(
      Array.from({ length: count }, (_, index) =>
        line({
          description: NAMES[index % NAMES.length],
          hsn: String(1900 + (index % 40)),
          qty: 1 + index * 61,
          unitPrice: 1234_56,
          discount: index % 3,
        }),
      ),
    );
    await showDocument(page, (await owner.call(documentApi.printInvoice, { id })).content);
    const { heights, spilling } = await page.evaluate(measure);
    expect(spilling).toEqual([]);
    expect(new Set(heights)).toEqual(new Set([SHEET.height]));
    expect(heights.length === 1).toBe(count === 1);
    await expect(page.locator('table:has(th:has-text("ITEM")) tbody tr')).toHaveCount(count);

    const pdf = (await page.pdf({ preferCSSPageSize: true })).toString('latin1');
    expect(pdf.match(/\/Type \/Page\b/g)).toHaveLength(heights.length);
    const fonts = [...pdf.matchAll(/\/FontName \/\w+\+(\w+)/g)].map(([, family]) => family);
    expect(new Set(fonts)).toEqual(new Set(['Inter', 'NotoSansDevanagari']));
  }
});

test('an invoice issued at midnight in India keeps its date on a phone in New York', async ({
  anotherPhone,
  server,
}) => {
  await server.setClock('2026-12-31T18:30:00Z');
  const { owner, bill } = await openBilling(server);
  const { id } = await bill();
  const phone = await anotherPhone({ timezoneId: 'America/New_York' });
  await phone.openAs(owner, `/invoice/${id}`);
  await expect(phone.text('1 January 2027')).toBeVisible();

  const { fileName, paper } = await sharedDocument(phone, 'Share PDF');
  expect(fileName).toBe('INV-26-27-0001.html');
  await expect(paper.getByText('1 January 2027', { exact: true })).toBeVisible();
  expect((await owner.call(reportApi.getGstReport, { month: '2027-01' })).rows).toMatchObject([
    { taxable: 100_00 },
  ]);
});
