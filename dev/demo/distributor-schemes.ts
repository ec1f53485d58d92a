// The demo distributor's schemes, wholesale price list and targets.
import { customerApi } from '@pedhi/core/api/catalogue/customers';
import { productApi } from '@pedhi/core/api/catalogue/products';
import { targetApi } from '@pedhi/core/api/office/targets';
import { priceListApi } from '@pedhi/core/api/selling/price-lists';
import { schemeApi } from '@pedhi/core/api/selling/schemes';
import { monthOf } from '@pedhi/core/rules/calendar';
import type { Distributor } from './distributor-setup.ts';
import { nth, OPENING_HOUR } from './stage.ts';

export async function launchSchemes(firm: Distributor, idOf: (sku: string) => string): Promise<void> {
  const { manager, beats, wholesalers } = firm;
  firm.moveTo(0, OPENING_HOUR);
  await manager.call(productApi.updateProduct, { id: idOf('BIS-GLU'), barcode: '2001905000014' });
  const group = await manager.call(schemeApi.createOutletGroup, { name: 'Key outlets' });
  for (const { id } of beats.flatMap(({ outlets }) => outlets.slice(0, 2)))
    await manager.call(customerApi.updateCustomer, { id, groupId: group.id });

  const list = await manager.call(priceListApi.createPriceList, { name: 'Wholesale', percentOff: 2 });
  await manager.call(priceListApi.setListPrice, { id: list.id, productId: idOf('OIL-SUN'), price: 136_00 });
  await manager.call(customerApi.updateCustomer, { id: nth(wholesalers, 0).id, priceListId: list.id });

  const running = { from: firm.day(0), to: firm.day(-30), inStore: false };
  const slabs = [
    { from: 24, percent: 2 },
    { from: 72, percent: 4 },
  ];
  for (const terms of [
    { name: 'Glucose 12 + 1', productId: idOf('BIS-GLU'), buy: 12, free: 1 },
    {
      name: 'Soap with shampoo',
      productId: idOf('HAI-SHA'),
      buy: 6,
      free: 1,
      freeProductId: idOf('SOP-NEE'),
    },
    { name: 'Jhilmil case offer', kind: 'quantity_slabs' as const, company: 'Jhilmil', slabs },
    {
      name: 'Key outlet bonus',
      kind: 'bill_value' as const,
      groupId: group.id,
      slabs: [{ from: 10_000_00, percent: 1 }],
    },
  ])
    await manager.call(schemeApi.createScheme, { ...running, ...terms });

  const month = monthOf(firm.day(0));
  for (const userId of new Set(beats.map(({ seller }) => seller.user.id)))
    await manager.call(targetApi.setTarget, { month, userId, sales: 6_00_000_00, collections: 5_00_000_00 });
}
