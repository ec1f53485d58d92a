// A shopper's private order page, and what they can do from it. The token in the address is the only key.
import { AUTOMATIC_REASONS } from '@pedhi/core/rules/automatic-reasons';
import { refuseShopper } from '@pedhi/core/api/store/checkout';
import * as field from '@pedhi/core/api/fields';
import { check } from '@pedhi/core/api/problems';
import { Refusal } from '@pedhi/core/api/refusals';
import { newReturn, type Returnable } from '@pedhi/core/api/store/returns';
import { parseQuantity } from '@pedhi/core/rules/quantity';
import { type Request, type RequestHandler, type Response, Router } from 'express';
import { found } from '../../db/prepared.ts';
import type { Scope } from '../../db/scope.ts';
import { creditNoteDocument } from '../../features/office/documents/credit-note-document.tsx';
import { invoiceDocument } from '../../features/office/documents/invoice-document.tsx';
import { DOCUMENT_POLICY } from '../../features/office/documents/styles.ts';
import { lockOrder, type OrderRow } from '../../features/selling/orders/orders.ts';
import { returnsOfOrder } from '../../features/store/returns/reads.ts';
import { requestReturn, returnableOf } from '../../features/store/returns/requests.ts';
import { checkCardPayment } from '../../features/store/checkout/card-check.ts';
import { orderIdIn, orderPath } from '../../features/store/store/links.ts';
import { askForCard } from '../../features/store/store/paying.ts';
import {
  awaitsMoney,
  goodsOf,
  openCardLinkOf,
  shopperMayCancel,
  shopperOrder,
  shopperOrders,
} from '../../features/store/checkout/shopper-orders.ts';
import { invoiceSettingsOf } from '../../features/billing/invoices/settings.ts';
import { cancelOrder } from '../../flows/cancel-order.ts';
import { rememberOrder } from '../cookies.ts';
import { countForm } from '../limits.ts';
import { BLANK_FORM, type FormState, refusedForm } from '../pages/form.tsx';
import { sendPage } from '../pages/frame.tsx';
import { OrderPage } from '../pages/order.tsx';
import { OrdersPage } from '../pages/orders.tsx';
import { QUANTITY_FIELD, ReturnFormPage, SWAP_FIELD } from '../pages/returns.tsx';
import { always, inShop, readForm, type Shop } from '../shop.ts';

const SECONDS_BETWEEN_LOOKS = 5;

/** The form names the request, so that sending it twice makes one. */
const returnForm = newReturn.extend({ id: field.id });

interface OrderVisit {
  shop: Shop;
  orderId: string;
  /** The path of the order's own page. */
  path: string;
  request: Request;
  response: Response;
}

function forOrder(handle: (visit: OrderVisit) => Promise<void>): RequestHandler {
  return always((shop, request, response) => {
    const orderId = found([orderIdIn(shop, String(request.params.token)) ?? undefined]);
    response.set({ 'X-Robots-Tag': 'noindex', 'Cache-Control': 'private, no-cache' });
    return handle({ shop, orderId, path: orderPath(shop, shop.store, orderId), request, response });
  });
}

/** A button that changes the order and leads back to its page. */
function orderAction(act: (scope: Scope, shop: Shop, orderId: string) => Promise<void>): RequestHandler {
  return forOrder(async ({ shop, orderId, path, request, response }) => {
    await countForm(shop, request);
    await inShop(shop, async (scope) => {
      await lockOrder(scope, orderId);
      await act(scope, shop, orderId);
    });
    response.redirect(303, path);
  });
}

function returnableOrWhyNot(scope: Scope, order: OrderRow): Promise<Returnable | Refusal> {
  return returnableOf(scope, order).catch((fault: unknown) => {
    if (fault instanceof Refusal) return fault;
    throw fault;
  });
}

const showOrder = forOrder(async ({ shop, orderId, path, request, response }) => {
  const view = await inShop(shop, async (scope) => {
    const order = await shopperOrder(scope, orderId);
    return {
      order,
      goods: await goodsOf(scope, order),
      upiId: (await invoiceSettingsOf(scope)).upiId,
      cardLink: await openCardLinkOf(scope, orderId),
      requests: await returnsOfOrder(scope, orderId),
      returnable: await returnableOrWhyNot(scope, order),
    };
  });
  if (view.cardLink?.url === null) response.set('Refresh', String(SECONDS_BETWEEN_LOOKS));
  rememberOrder(shop, response, String(request.params.token));
  sendPage(shop, response, <OrderPage path={path} {...view} />);
});

const knownOrderIds = (shop: Shop): string[] =>
  shop.orderTokens.flatMap((token) => orderIdIn(shop, token) ?? []);

const showOrders = always(async (shop, _request, response) => {
  const orders = await inShop(shop, (scope) => shopperOrders(scope, knownOrderIds(shop)));
  sendPage(shop, response, <OrdersPage orders={orders} />);
});

const returnFromGateway = always(async (shop, request, response) => {
  const orderId = knownOrderIds(shop).find((id) => id === request.params.id);
  if (!orderId) return response.redirect(`${shop.home}/orders`);
  await countForm(shop, request);
  await checkCardPayment(shop.services, shop.business.id, orderId);
  response.redirect(orderPath(shop, shop.store, orderId));
});

function orderDocument(print: (scope: Scope, visit: OrderVisit) => Promise<field.Download>): RequestHandler {
  return forOrder(async (visit) => {
    const { content } = await inShop(visit.shop, (scope) => print(scope, visit));
    visit.response.set('Content-Security-Policy', DOCUMENT_POLICY).send(content);
  });
}

const showInvoice = orderDocument(async (scope, { orderId }) => {
  const { invoiceId } = await shopperOrder(scope, orderId);
  return invoiceDocument(scope, found([invoiceId ?? undefined]));
});

const showCreditNote = orderDocument(async (scope, { orderId, request }) => {
  const notes = (await returnsOfOrder(scope, orderId)).flatMap(({ creditNote }) => creditNote ?? []);
  return creditNoteDocument(scope, found(notes.filter(({ id }) => id === request.params.id)).id);
});

const retryCard = orderAction(async (scope, { store }, orderId) => {
  const order = await shopperOrder(scope, orderId);
  if (order.payBy === 'card' && awaitsMoney(order) && !(await openCardLinkOf(scope, orderId)))
    await askForCard(scope, store, order, order.owed.amountDue);
});

const cancel = orderAction(async (scope, _shop, orderId) => {
  const order = await shopperOrder(scope, orderId);
  if (order.status === 'cancelled') return;
  if (!shopperMayCancel(order)) throw refuseShopper.too_late_to_cancel();
  await cancelOrder(scope, orderId, AUTOMATIC_REASONS.cancelledByShopper.en);
});

async function sendReturnForm({ shop, orderId, path, response }: OrderVisit, form: FormState): Promise<void> {
  const returnable = await inShop(shop, async (scope) =>
    returnableOrWhyNot(scope, await shopperOrder(scope, orderId)),
  );
  sendPage(shop, response, <ReturnFormPage path={path} returnable={returnable} form={form} />);
}

const askForReturn = forOrder(async (visit) => {
  const { shop, orderId, path, request, response } = visit;
  const typed = await readForm(request, response);
  const lines = Object.entries(typed)
    .filter(([name, qty]) => name.startsWith(QUANTITY_FIELD) && qty)
    .map(([name, qty = '']) => {
      const position = Number(name.slice(QUANTITY_FIELD.length));
      const [forProductId, extra] = typed[SWAP_FIELD + position]?.split('_') ?? [];
      return {
        position,
        qty: parseQuantity(qty),
        ...(forProductId && { forProductId, shownExtra: Number(extra) }),
      };
    });
  try {
    await countForm(shop, request);
    const asked = check(returnForm, { ...typed, orderId, lines }, shop.language);
    await inShop(shop, async (scope) => {
      await lockOrder(scope, orderId);
      const earlier = await returnsOfOrder(scope, orderId);
      if (!earlier.some(({ id }) => id === asked.id)) await requestReturn(scope, asked);
    });
    response.redirect(303, `${path}#returns`);
  } catch (fault) {
    await sendReturnForm(visit, refusedForm(shop, response, typed, fault));
  }
});

export function orderRoutes(): Router {
  return Router()
    .get('/orders', showOrders)
    .get('/orders/:id', returnFromGateway)
    .get('/order/:token', showOrder)
    .get('/order/:token/invoice', showInvoice)
    .get('/order/:token/credit-note/:id', showCreditNote)
    .post('/order/:token/pay', retryCard)
    .post('/order/:token/cancel', cancel)
    .get(
      '/order/:token/return',
      forOrder((visit) => sendReturnForm(visit, BLANK_FORM)),
    )
    .post('/order/:token/return', askForReturn);
}
