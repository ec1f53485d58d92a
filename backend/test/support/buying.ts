// A business with one supplier and one product, and short ways to buy from them.
import { api } from './sample-business.ts';

export const TODAY = '2026-08-12';

export async function openBuying(server, fields = {}, supplierFields = {}, today = TODAY) {
  server.clock.set(`${today}T05:30:00.000Z`);
  const business = await server.openBusiness(fields);
  const { owner } = business;
  const product = await business.addProduct({ openingStock: 0, packSize: 12 });
  const productId = product.id;
  const party = { name: 'Mysore Soap Works', gstin: '29AABCR1718E1ZL', stateCode: '29', ...supplierFields };
  const supplierId = (await owner.call(api.createSupplier, party)).id;
  let count = 0;
  /** ₹590 unless told otherwise. */
  const billOf = (line = {}, more = {}) => ({
    ...{ supplierId, number: `S-${++count}`, date: TODAY, ...more },
    lines: [line].flat().map((each) => ({ productId, qty: 10, unitPrice: 50_00, gstRate: 18, ...each })),
  });
  return {
    ...business,
    ...{ product, productId, supplierId, billOf },
    buy: (line, more) => owner.call(api.createPurchaseBill, billOf(line, more)),
    pay: (amount, more) =>
      owner.call(api.createSupplierPayment, { supplierId, amount, method: 'bank', ...more }),
    async sell(qty) {
      const { id: customerId } = await business.addCustomer();
      await owner.call(api.createOrder, { customerId, lines: [{ productId, qty }], confirm: true });
    },
    stock: async () => (await owner.call(api.getProduct, { id: productId })).stock,
    owed: async () => (await owner.call(api.getSupplier, { id: supplierId })).balance,
    dueOn: async ({ id }) => (await owner.call(api.getPurchaseBill, { id })).due,
  };
}
