// A demo gas agency: full cylinders go out to kitchens, empties come back, and deposits are held.
import { businessApi } from '@pedhi/core/api/team/businesses';
import { supplierApi } from '@pedhi/core/api/buying/suppliers';
import { containerApi } from '@pedhi/core/api/field/containers';
import { deliveryApi } from '@pedhi/core/api/field/deliveries';
import { orderApi } from '@pedhi/core/api/selling/orders';
import { productApi } from '@pedhi/core/api/catalogue/products';
import type { Person } from '../server/client.ts';
import { addSupplier, buyGoods, payBill } from './buying.ts';
import { orderByLink, visitLink } from './customer.ts';
import { addHolder, type Firm, gstinOf, hire, nth, OPENING_HOUR, type Stage, takeCash } from './stage.ts';

export const GAS_AGENCY: Firm = {
  identity: {
    legalName: 'Nandadeepa Gas Agency',
    gstin: gstinOf('29', 'AAMFN8306J'),
    address: '4 Industrial Suburb, Yeshwanthpur, Bengaluru 560022',
    phone: '9000010002',
  },
  tradeFeatures: ['containers', 'link_orders'],
  invoicing: { prefix: 'NG', dueDays: 7, invoiceOnDispatch: true, upiId: 'nandadeepagas@example' },
  age: 15,
};

const CYLINDERS = [
  { kg: 19, rupees: 1540, deposit: 2400, stock: 240 },
  { kg: 47.5, rupees: 3820, deposit: 4900, stock: 120 },
  { kg: 5, rupees: 445, deposit: 1150, stock: 120 },
];

const KITCHENS: [name: string, address: string, cylinder: number, held: number][] = [
  ['Hotel Swagath Grand', '11 Tumkur Road', 1, 4],
  ['Brindavan Darshini', '80 Sampige Road', 0, 6],
  ['Punjabi Rasoi Dhaba', '3 Pipeline Road', 0, 5],
  ['Shubha Mangala Caterers', '26 Mathikere Main Road', 0, 8],
  ['Raju Tea Stall', 'Opposite the railway station', 2, 2],
  ['Peenya Works Canteen', '2nd Stage, Peenya', 1, 3],
  ['Kabab Mahal', '59 MSR Road', 0, 4],
  ['Sunrise Ladies Hostel', '14 Gokula Extension', 0, 3],
];

interface Kitchen {
  customerId: string;
  productId: string;
  containerId: string;
  held: number;
}

async function addKitchens(owner: Person): Promise<Kitchen[]> {
  const kinds = await Promise.all(
    CYLINDERS.map(async ({ kg, rupees, deposit, stock }) => {
      const container = await owner.call(containerApi.createContainer, {
        name: `${kg} kg cylinder`,
        deposit: deposit * 100,
      });
      const product = await owner.call(productApi.createProduct, {
        name: `Commercial LPG refill, ${kg} kg`,
        sku: `LPG-${kg}`,
        hsn: '271119',
        unit: 'cylinder',
        price: rupees * 100,
        gstRate: 18,
        openingStock: stock,
        lowStockAt: 20,
        containerId: container.id,
      });
      return { productId: product.id, container };
    }),
  );
  return Promise.all(
    KITCHENS.map(async ([name, street, cylinder, held], index) => {
      const { productId, container } = nth(kinds, cylinder);
      const customerId = await addHolder(
        owner,
        { name, street, phone: `900001200${index}` },
        container,
        held,
      );
      return { customerId, productId, containerId: container.id, held };
    }),
  );
}

export async function seedGasAgency(stage: Stage, owner: Person): Promise<void> {
  const { random } = stage;
  await owner.call(businessApi.installApp, { appKey: 'distribution' });
  const driver = await hire(stage, owner, {
    email: 'basavaraj@pedhi.test',
    name: 'Basavaraj Naik',
    role: 'delivery',
  });
  const kitchens = await addKitchens(owner);
  const plant = await addSupplier(owner, {
    name: 'Jyothi Gas Bottling Plant',
    pan: 'AACCJ7741B',
    prefix: 'JG',
    share: 0.9,
    creditDays: 5,
    address: 'Solur, Magadi Road',
    openingDues: 48_500_00,
  });

  for (let daysAgo = GAS_AGENCY.age - 1; daysAgo >= 0; daysAgo--) {
    if (daysAgo % 6 === 2) {
      stage.moveTo(daysAgo, OPENING_HOUR);
      const lorry = [nth(kitchens, 0), nth(kitchens, 1), nth(kitchens, 4)].map((kind) => ({
        ...kind,
        qty: kind.held * 3,
      }));
      const bill = await buyGoods(owner, plant, stage.day(daysAgo), lorry);
      if (daysAgo > 2) await payBill(owner, bill);
      for (const { containerId, qty } of lorry)
        await owner.call(supplierApi.recordSupplierEmpties, {
          id: plant.id,
          containerId,
          kind: 'sent',
          count: qty - 1,
        });
    }
    const callers = random.some(kitchens, daysAgo === 0 ? 5 : 2);
    for (const [position, { customerId, productId, containerId, held }] of callers.entries()) {
      stage.moveTo(daysAgo, OPENING_HOUR + position);
      const qty = random.between(2, held);
      const order = await owner.call(orderApi.createOrder, {
        customerId,
        lines: [{ productId, qty }],
        confirm: true,
      });
      const { id } = await owner.call(deliveryApi.createDelivery, {
        orderId: order.id,
        assignedTo: driver.user.id,
        scheduledFor: stage.day(daysAgo),
      });
      if (position >= 2) continue;
      stage.moveTo(daysAgo, OPENING_HOUR + position + 0.9);
      await driver.call(deliveryApi.deliver, {
        id,
        collected: random.chance(0.7) ? order.total : 0,
        method: position === 0 ? 'cash' : 'upi',
        swaps: [{ containerId, empties: random.chance(0.25) ? qty - 1 : qty }],
      });
      if (daysAgo > 0) await owner.call(deliveryApi.approveDelivery, { id });
    }
    if (daysAgo % 4 === 1) await takeCash(owner, driver);
  }
  const { customerId, productId } = nth(kitchens, 1);
  await orderByLink(await visitLink(stage.server.url, owner, customerId), [{ productId, qty: 2 }]);
}
