// The demo distributor begins e-invoicing today. The morning's bills have their IRNs, and the latest still wait.
import { invoiceSettingsApi } from '@pedhi/core/api/billing/invoice-settings';
import { invoiceApi } from '@pedhi/core/api/billing/invoices';
import { productApi } from '@pedhi/core/api/catalogue/products';
import { portalFileApi } from '@pedhi/core/api/office/portal-files';
import { clockTimeOf } from '@pedhi/core/rules/calendar';
import { type Distributor, packOf } from './distributor-setup.ts';
import { sell } from './distributor-work.ts';
import { jsonFile, portalResults } from './e-invoice-portal.ts';
import { nth, OPENING_HOUR } from './stage.ts';

export async function beginEInvoicing({ owner, moveTo }: Distributor): Promise<void> {
  moveTo(0, OPENING_HOUR);
  await owner.call(invoiceSettingsApi.updateInvoiceSettings, { eInvoicing: true });
}

export async function visitPortal(firm: Distributor): Promise<void> {
  const { manager, accountant, wholesalers } = firm;
  const hour = 12.5;
  firm.moveTo(0, hour);
  const { content } = await accountant.call(portalFileApi.getEInvoiceFile, { nextUpload: true });
  const results = portalResults(content, `${firm.day(0)} ${clockTimeOf(firm.moment(0, hour))}:00`);
  if (results.length > 0)
    await accountant.call(portalFileApi.uploadEInvoiceResult, { file: jsonFile(results) });

  // The first bill is large enough to need an e-way bill. Both are of the goods that are most plentiful.
  const { items } = await manager.call(productApi.listProducts, { limit: 100 });
  const plenty = items
    .filter(({ gstRate }) => gstRate > 0)
    .sort((a, b) => b.stock * b.price - a.stock * a.price);
  for (const [index, paise] of [52_000_00, 9000_00].entries()) {
    const product = nth(plenty, index);
    const qty = Math.ceil(paise / product.price / packOf(product)) * packOf(product);
    const { id: orderId } = await sell(manager, nth(wholesalers, index), [{ productId: product.id, qty }]);
    await accountant.call(invoiceApi.createInvoice, { orderId });
  }
}
