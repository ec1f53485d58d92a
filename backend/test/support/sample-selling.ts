// A valid request for each endpoint of schemes, price lists and orders.
import { EVERY_DAY, NEXT_WEEK, TODAY, TOMORROW } from './sample-business.ts';
import { at, each, idOf, month, NEW_ID, note, page, reason } from './sample-values.ts';

export function ofSchemes({ product, scheme, outletGroup, priceList, people }) {
  const about = { name: 'Diwali', groupId: outletGroup.id, inStore: false, from: TODAY, to: NEXT_WEEK };
  const schemes = [
    { kind: 'free_goods', productId: product.id, buy: 10, free: 1, freeProductId: product.id },
    { kind: 'bill_value', productId: null, company: 'Neem Works', slabs: [{ from: 900_00, percent: 2 }] },
    { kind: 'bill_value', slabs: [{ from: 900_00, amount: 20_00 }] },
  ].map((terms) => ({ ...about, ...terms }));
  const list = { name: 'Retail', percentOff: 2.5 };
  const priced = { id: priceList.id, productId: product.id };
  return {
    listSchemes: { ...page, when: 'live' },
    listLiveSchemes: { on: TODAY },
    ...each('getScheme removeScheme', idOf(scheme)),
    createScheme: schemes,
    updateScheme: schemes.map((terms) => ({ ...terms, id: scheme.id })),
    ...each('listOutletGroups listPriceLists', {}),
    createOutletGroup: { name: 'Grocers' },
    updateOutletGroup: { id: outletGroup.id, name: 'Medicals' },
    removeOutletGroup: idOf(outletGroup),
    createPriceList: list,
    updatePriceList: { ...list, id: priceList.id },
    removePriceList: idOf(priceList),
    listListPrices: { ...page, id: priceList.id },
    setListPrice: { ...priced, price: 91_00, priceIncludesTax: false },
    removeListPrice: priced,
    listTargets: { ...month, everyone: true },
    setTarget: { ...month, userId: people.salesperson.user.id, sales: 9000_00, collections: 8000_00 },
  };
}

export function ofOrders({ batch, product, customer, order, draft, confirmed, standingOrder, people }, role) {
  const customerId = customer.id;
  const wanted = { productId: product.id, qty: 3 };
  const priced =
    role === 'salesperson'
      ? wanted
      : {
          ...wanted,
          batchId: batch.id,
          unitPrice: 90_00,
          priceIncludesTax: false,
          discount: 5_00,
          schemeDiscount: 1_00,
          discountPercent: 2,
          noScheme: false,
        };
  const terms = role === 'salesperson' ? { note } : { note, billDiscount: 10_00, billDiscountPercent: 1 };
  const assignedTo = people.delivery.user.id;
  const plan = {
    lines: [{ ...wanted, weekdays: EVERY_DAY, everyOtherDayFrom: TOMORROW }],
    assignedTo,
    startsOn: TOMORROW,
  };
  const { id } = standingOrder;
  return {
    listOrders: [page, { ...page, status: 'open', source: 'field', customerId, uninvoiced: true }],
    ...each('getOrder listOrderProducts listGoodsToPick printChallan', idOf(order)),
    printPackingSlip: { id: order.id, paper: 'a5' },
    printPackingSlips: { orderIds: [confirmed.id], paper: 'a5' },
    quoteBatchPrices: {
      customerId,
      lines: [{ ...wanted, batchId: priced.batchId, unitPrice: 95_00, discount: 1_00 }],
    },
    createOrder: {
      id: NEW_ID,
      customerId,
      lines: [
        {
          ...priced,
          quotedPrice: 95_00,
          quotedParts: [{ qty: 1, unitPrice: 95_00, priceIncludesTax: false }],
        },
      ],
      quotedSchemes: [{ productId: product.id, discount: 1_00, free: { ...wanted, forQty: 3 } }],
      quotedTotal: 100_00,
      ...terms,
      confirm: true,
      at,
    },
    updateOrder: { id: draft.id, lines: [priced], ...terms },
    confirmOrder: { id: draft.id, atQuotedPrices: true },
    cancelOrder: { id: confirmed.id, reason },
    listStandingOrders: { ...page, ended: false, customerId },
    getStandingOrder: { id },
    createStandingOrder: { ...plan, customerId },
    updateStandingOrder: { ...plan, id, ended: false },
    pauseStandingOrder: { id, from: TOMORROW, until: NEXT_WEEK },
    changeStandingDay: { id, day: TOMORROW, lines: [wanted] },
    removeStandingChange: { id, changeId: standingOrder.changes[0].id },
    ...each('getRound makeRound', { day: TOMORROW }),
    confirmRound: { day: TODAY, assignedTo, keepPrices: false },
    setCutOff: { cutOff: '21:30' },
  };
}
