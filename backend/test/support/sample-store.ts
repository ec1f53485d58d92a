// A valid request for each endpoint of the online store.
import { PICTURE } from './sample-business.ts';
import { each, idOf, note, page, party, reason } from './sample-values.ts';

export function ofStore({ product, photo, confirmed, packed, shipped, received, returnRequest, exchange }) {
  const lines = [{ position: 0, qty: 1 }];
  const tracking = {
    carrier: 'India Post',
    trackingNo: 'EK123IN',
    trackingUrl: 'https://post.example.com/EK123IN',
  };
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
    listShipments: { ...page, status: 'packed' },
    ...each('getShipment unpackShipment', { orderId: packed.orderId }),
    packShipment: { orderId: confirmed.id },
    shipShipment: { orderId: packed.orderId, ...tracking },
    deliverShipment: { orderId: shipped.orderId },
    takeBackShipment: { orderId: shipped.orderId, reason },
    listReturns: { ...page, status: 'requested' },
    getReturn: idOf(returnRequest),
    getReturnable: idOf(received),
    requestReturn: { orderId: received.id, type: 'return', reason, lines },
    acceptReturn: { id: returnRequest.id, instructions: note },
    approveReturn: { id: returnRequest.id, damaged: lines },
    rejectReturn: { id: returnRequest.id, reason },
    creditExchange: idOf(exchange),
  };
}
