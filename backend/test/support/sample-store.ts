// A valid request for each endpoint of the online store.
import { NEXT_WEEK, PICTURE, TODAY } from './sample-business.ts';
import { each, idOf, note, page, party, reason } from './sample-values.ts';

export function ofStore({
  product,
  photo,
  confirmed,
  packed,
  shipped,
  received,
  returnRequest,
  exchange,
  coupon,
}) {
  const lines = [{ position: 0, qty: 1 }];
  const tracking = {
    carrier: 'India Post',
    trackingNo: 'EK123IN',
    trackingUrl: 'https://post.example.com/EK123IN',
  };
  const terms = {
    percent: 10,
    amount: null,
    minimum: 499_00,
    from: TODAY,
    to: NEXT_WEEK,
    maxUses: 50,
    oncePerPhone: true,
  };
  const choice = { size: 'M', colour: 'Red', sku: 'RED-M', price: 100_00, openingStock: 4 };
  return {
    ...each('getStoreSettings removeStoreLogo', {}),
    updateStoreSettings: {
      ...{
        slug: 'asha-online',
        open: true,
        storeName: 'Asha Online',
        tagline: note,
        bannerColour: '#0a7d55',
      },
      ...{ shippingCharge: 40_00, freeShippingAbove: 999_00, cashOnDelivery: true, maxQtyPerItem: 20 },
      ...{
        pinCodes: '560*, 570001-570030',
        returnWindowDays: 10,
        returnPolicy: note,
        contactPhone: party.phone,
        contactEmail: 'a@example.test',
      },
    },
    setStoreLogo: { file: PICTURE },
    listListings: { ...page, listed: true },
    setListed: { listed: true, productIds: [product.id] },
    getListing: idOf(product),
    addPhoto: { id: product.id, file: PICTURE },
    ...each('makeCoverPhoto removePhoto', idOf(photo)),
    getChoices: idOf(product),
    setChoices: { id: product.id, name: 'Soap', choices: [{ ...choice, productId: product.id }] },
    groupByName: { dryRun: false },
    listCoupons: page,
    ...each('getCoupon removeCoupon', idOf(coupon)),
    createCoupon: { code: 'DIWALI10', ...terms },
    updateCoupon: { id: coupon.id, code: 'HOLI10', ...terms },
    listShipments: { ...page, status: 'packed' },
    ...each('getShipment unpackShipment', { orderId: packed.orderId }),
    packShipment: { orderId: confirmed.id },
    shipShipment: { orderId: packed.orderId, ...tracking },
    deliverShipment: { orderId: shipped.orderId },
    takeBackShipment: { orderId: shipped.orderId, reason },
    listReturns: { ...page, status: 'requested' },
    getReturn: idOf(returnRequest),
    getReturnable: idOf(received),
    requestReturn: {
      orderId: received.id,
      type: 'exchange',
      reason,
      lines: [{ ...lines[0], forProductId: product.id, shownExtra: 0 }],
    },
    acceptReturn: { id: returnRequest.id, instructions: note },
    approveReturn: { id: returnRequest.id, damaged: lines, asReturn: false },
    rejectReturn: { id: returnRequest.id, reason },
    creditExchange: idOf(exchange),
  };
}
