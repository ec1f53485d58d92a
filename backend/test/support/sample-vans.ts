// A salesperson's van and the returns that they and a driver have recorded, and a valid request for each such endpoint.

export async function addVanWork(api, { owner, product, salesperson, driver, customerId }) {
  const productId = product.id;
  const goodsBack = { customerId, lines: [{ productId, qty: 2, condition: 'damaged' }] };
  // Recorded before the van goes out, so that they do not keep it from being settled.
  const outletReturns = {
    salesperson: await salesperson.call(api.recordOutletReturn, goodsBack),
    delivery: await driver.call(api.recordOutletReturn, goodsBack),
  };
  const { id: vanId } = await owner.call(api.createPlace, { name: salesperson.user.id, kind: 'van' });
  const salespersonId = salesperson.user.id;
  const load = await owner.call(api.loadVan, { vanId, salespersonId, lines: [{ productId, qty: 20 }] });
  return { outletReturns, vanLoad: { ...load, vanId, salespersonId } };
}

export function ofVans(made, role, queued) {
  const { id: placeId, vanLoad, outletReturns } = made;
  const { tripId, vanId, salespersonId } = vanLoad;
  const [productId, customerId, containerId] = [made.product.id, made.customer.id, made.container.id];
  const { id } = outletReturns[role] ?? outletReturns.salesperson;
  const page = { q: '', limit: 100, cursor: '' };
  const load = { vanId, salespersonId, fromPlaceId: placeId, vehicleNumber: 'KA02 AB 4471' };
  return {
    listVanTrips: { ...page, status: 'out' },
    getVanTrip: { id: tripId },
    printVanChallan: { id: vanLoad.id },
    loadVan: { ...load, lines: [{ productId, batchId: null, qty: 5 }] },
    sellFromVan: {
      ...{
        ...queued,
        tripId,
        customerId,
        noteNumber: `${vanLoad.number}-1`,
        collected: 200_00,
        method: 'cash',
      },
      lines: [{ productId, batchId: made.batch.id, qty: 2, unitPrice: 95_00, priceIncludesTax: false }],
      schemes: [{ productId, discount: 5_00, free: { productId, qty: 1, forQty: 2 } }],
      parts: [
        {
          amount: 150_00,
          method: 'bank',
          cheque: true,
          reference: '004512',
          chequeBank: 'Canara Bank',
          chequeDate: queued.at.slice(0, 10),
        },
        { amount: 50_00, method: 'cash' },
      ],
      swaps: [{ containerId, fulls: 3, empties: 2 }],
    },
    settleVan: {
      ...{ id: tripId, toPlaceId: placeId, keepLoaded: false },
      goods: [{ productId, condition: 'saleable', expected: 20, counted: 19 }],
      cash: { expected: 50_00, counted: 40_00, carry: true },
      empties: [{ containerId, counted: 2 }],
    },
    listOutletReturns: { ...page, status: 'waiting', customerId },
    getOutletReturn: { id },
    listReturnableProducts: {},
    recordOutletReturn: {
      ...{ ...queued, customerId, note: 'Rats got at them' },
      lines: [{ productId, qty: 1, condition: 'damaged' }],
    },
    approveOutletReturn: { id, placeId, lines: [{ position: 0, qty: 1, condition: 'expired' }] },
    rejectOutletReturn: { id, reason: 'Not bought from us' },
  };
}
