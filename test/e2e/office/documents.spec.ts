import { documentApi } from '@pedhi/core/api/office/documents';
import { invoiceSettingsApi } from '@pedhi/core/api/billing/invoice-settings';
import { reportApi } from '@pedhi/core/api/office/reports';
import { ON_IOS } from '../../../backend/src/features/office/documents/styles.ts';
import { line, openBilling } from '../../../backend/test/support/billing.ts';
import { printedDocument, showDocument } from '../support/documents.ts';
import { expect, test } from '../support/test.ts';

const NAMES = [
  'Parle-G Gold 100 g',
  'Aashirvaad Select Premium Sharbati Whole Wheat Atta with extra fibre, family pack of two',
  'आशीर्वाद शरबती गेहूँ का आटा और तूर दाल (अरहर) प्रीमियम क्वालिटी फ़ैमिली पैक',
  'MDH GARAM MASALA POWDER COMBO WHOLESALE CARTON 48 X 100 GM @ MRP',
  'W'.repeat(200),
];

/** How far the document reaches past the side of its page. */
const overflow = () => document.documentElement.scrollWidth - document.documentElement.clientWidth;

/** How many tables have cells that do not line up under their heads. */
const raggedTables = () =>
  [...document.querySelectorAll('table')].filter(
    ({ rows }) =>
      new Set([...rows].map(({ cells }) => [...cells].map((cell) => cell.offsetLeft).join())).size > 1,
  ).length;

test('an invoice prints on A4 at 1 line and at 200, in its own fonts, and fits a phone', async ({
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
    const { content } = await owner.call(documentApi.printInvoice, { id });
    await showDocument(page, content);
    for (const width of [320, 794]) {
      await page.setViewportSize({ width, height: 800 });
      await page.emulateMedia({ media: width === 320 ? 'screen' : 'print' });
      expect(await page.evaluate(overflow)).toBe(0);
    }
    await expect(page.locator('table:has(th:has-text("ITEM")) tbody tr')).toHaveCount(count);

    const pdf = (await page.pdf({ preferCSSPageSize: true })).toString('latin1');
    expect(pdf.match(/\/Type \/Page\b/g).length === 1).toBe(count === 1);
    const fonts = [...pdf.matchAll(/\/FontName \/\w+\+(\w+)/g)].map(([, family]) => family);
    expect(new Set(fonts)).toEqual(new Set(['Inter', 'NotoSansDevanagari']));

    await showDocument(page, content.replace(ON_IOS, '(display: block)'));
    await expect(page.locator('tr').first()).toHaveCSS('display', 'inline-grid');
    expect([await page.evaluate(overflow), await page.evaluate(raggedTables)]).toEqual([0, 0]);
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

  const { fileName, paper } = await printedDocument(phone);
  expect(fileName).toBe('INV-26-27-0001.html');
  await expect(paper.getByText('1 January 2027', { exact: true })).toBeVisible();
  expect((await owner.call(reportApi.getGstReport, { month: '2027-01' })).rows).toMatchObject([
    { taxable: 100_00 },
  ]);
});
