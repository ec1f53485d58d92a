// A business with few products and customers, so that its writers keep meeting on the same rows.
import { businessApi } from '@pedhi/core/api/team/businesses';
import { godownApi } from '@pedhi/core/api/catalogue/godowns';
import { supplierApi } from '@pedhi/core/api/buying/suppliers';
import { invoiceSettingsApi } from '@pedhi/core/api/billing/invoice-settings';
import { profitApi } from '@pedhi/core/api/office/profit';
import { routeApi } from '@pedhi/core/api/field/routes';
import { storeApi } from '@pedhi/core/api/store/store';
import { openBusiness } from '../support/business.ts';
import { today } from '../support/deliveries.ts';

export const COMPANY = 'Depot Foods';
const PRODUCTS = [
  { name: 'Rice', unit: 'kg', price: 61_37, gstRate: 5, openingStock: 500 },
  { name: 'Soap', price: 33_33, gstRate: 18, openingStock: 2000 },
  { name: 'Cola', price: 19_99, gstRate: 40, openingStock: 2000 },
  { name: 'Salt', price: 21_00, gstRate: 0, openingStock: 2000 },
  { name: 'Saffron', price: 499_50, gstRate: 5, openingStock: 20 },
];
const CUSTOMERS = [
  {},
  { stateCode: '27' },
  { openingDues: 1500_00 },
  { openingDues: -700_00 },
  { creditLimit: 2000_00 },
];
const SUPPLIERS = [
  { name: 'Depot', gstin: '29AABCR1718E1ZL', stateCode: '29', openingDues: 900_00 },
  { name: 'Mill', gstin: '27AAPFU0939F1ZV', stateCode: '27', openingDues: -300_00 },
];

export async function openFirm(serverUrl, inboxServerUrl, invoiceOnDispatch) {
  const { id, owner, join, addProduct, addCustomer } = await openBusiness(serverUrl, { inboxServerUrl });
  const business = await owner.call(businessApi.getBusiness, {});
  await owner.call(businessApi.updateBusiness, { ...business, tradeFeatures: ['credit_limits'] });
  await owner.call(invoiceSettingsApi.updateInvoiceSettings, { invoiceOnDispatch, upiId: 'asha@example' });
  const [seller, driver, products, customers, store] = await Promise.all([
    join('salesperson'),
    join('delivery'),
    Promise.all(PRODUCTS.map((product) => addProduct({ ...product, company: COMPANY, listedInStore: true }))),
    Promise.all(CUSTOMERS.map((customer, index) => addCustomer({ ...customer, name: `Outlet ${index}` }))),
    owner.call(storeApi.updateStoreSettings, { shippingCharge: 40_00 }),
  ]);
  const van = await owner.call(godownApi.createPlace, { name: 'Van', kind: 'van' });
  await owner.call(profitApi.giveCosts, {
    lines: products.map(({ id: productId, price }) => ({ productId, cost: Math.round(price * 0.83) })),
  });
  const suppliers = await Promise.all(SUPPLIERS.map((each) => owner.call(supplierApi.createSupplier, each)));
  const customerIds = customers.map((customer) => customer.id);
  await owner.call(routeApi.createRoute, {
    name: 'Beat',
    customerIds,
    assignedTo: seller.user.id,
    date: today(),
  });
  return {
    id,
    owner,
    seller,
    driver,
    van,
    products,
    customerIds,
    supplierIds: suppliers.map((supplier) => supplier.id),
    storePath: new URL(store.url).pathname,
    piles: {},
  };
}
