// Choosing goods, placing the order, and looking at orders.
import { linkOrderForm, refuseCustomer } from '@pedhi/core/api/field/customer-pages';
import * as field from '@pedhi/core/api/fields';
import { check } from '@pedhi/core/api/problems';
import { AUTOMATIC_REASONS } from '@pedhi/core/rules/automatic-reasons';
import { quantityByProduct } from '@pedhi/core/rules/quantity';
import { type Request, type Response, Router } from 'express';
import { z } from 'zod';
import { found } from '../../db/prepared.ts';
import { lockCustomer } from '../../features/catalogue/balances/balances.ts';
import { cancelOrder } from '../../flows/cancel-order.ts';
import { BLANK_FORM, type FormState, refusedForm } from '../../storefront/pages/form.tsx';
import { readForm } from '../../storefront/shop.ts';
import { sendPage } from '../frame.tsx';
import { casesField, productsTyped, qtyField, quantitiesTyped } from '../quantities.ts';
import { countRequest, type CustomerVisit, offering } from '../visit.ts';
import { placeBasket, reviewBasket, saveBasket, setQuantities } from './basket.ts';
import { GoodsPage, goodsPath, shownField } from './goods-page.tsx';
import { productsOn, shelvesFor } from './goods.ts';
import { OrderPage, OrdersPage } from './order-pages.tsx';
import { customerMayCancel, ordersOf, ownOrder, paidLines, twinOf } from './orders.ts';
import { ReviewPage } from './review-page.tsx';

const words = field.text(200).optional().catch(undefined);
const place = field.text(2000).optional().catch(undefined);
const shelfQuery = z.object({ q: words, cursor: place });
const shownPrice = z.coerce.number().pipe(field.paise).catch(0);

const orderIdIn = ({ params }: Request): string => found([field.id.safeParse(params.id).data]);

async function sendGoods(
  visit: CustomerVisit,
  request: Request,
  response: Response,
  form: FormState,
): Promise<void> {
  const query = shelfQuery.parse(request.query);
  // A box that was refused must be on the page, wherever its form was.
  const refused = productsTyped(form.typed).filter((id) =>
    form.problems.some(({ path }) => path === qtyField(id)),
  );
  const first = [...refused.map((productId) => ({ productId })), ...(visit.basket?.lines ?? [])];
  const shelves = await visit.inBusiness((scope) => shelvesFor(scope, visit.customer, first, query));
  sendPage(visit, response, <GoodsPage query={query} shelves={shelves} form={form} />);
}

const showGoods = offering('ordering', (visit, request, response) =>
  sendGoods(visit, request, response, BLANK_FORM),
);

/** Every button of the page saves what was typed, and then leads on. */
const chooseGoods = offering('ordering', async (visit, request, response) => {
  const typed = await readForm(request, response);
  const ids = productsTyped(typed);
  const filled = ids.filter((id) => typed[qtyField(id)] || typed[casesField(id)]);
  try {
    await visit.inBusiness(async (scope) => {
      const goods = await productsOn(
        scope,
        filled.map((productId) => ({ productId })),
      );
      const wanted = quantityByProduct(quantitiesTyped(visit, typed, goods));
      const lines = ids.map((productId) => ({
        productId,
        qty: wanted.get(productId) ?? 0,
        shownPrice: shownPrice.parse(typed[shownField(productId)]),
      }));
      await setQuantities(scope, visit.customer.id, lines);
    });
    const asked = typed.after ? { q: request.query.q, cursor: typed.after } : { q: typed.q };
    const next =
      typed.go === 'review'
        ? `${visit.home}/review`
        : goodsPath(visit, typed.go === 'all' ? {} : shelfQuery.parse(asked));
    response.redirect(303, next);
  } catch (fault) {
    await sendGoods(visit, request, response, refusedForm(visit, response, typed, fault));
  }
});

async function sendReview(visit: CustomerVisit, response: Response, form: FormState): Promise<void> {
  const { customer, basket } = visit;
  const view = await visit.inBusiness(async (scope) => {
    const review = await reviewBasket(scope, customer, basket);
    return {
      ...review,
      twin: review.order && (await twinOf(scope, customer.id, paidLines(review.order.lines))),
    };
  });
  sendPage(visit, response, <ReviewPage {...view} form={form} />);
}

const showReview = offering('ordering', (visit, _request, response) =>
  sendReview(visit, response, BLANK_FORM),
);

const order = offering('ordering', async (visit, request, response) => {
  const typed = await readForm(request, response);
  try {
    await countRequest(visit);
    const form = check(linkOrderForm, typed, visit.language);
    const id = await visit.inBusiness((scope) => placeBasket(scope, visit.customer.id, form));
    response.redirect(303, id ? `${visit.home}/order/${id}?placed` : `${visit.home}/review`);
  } catch (fault) {
    await sendReview(visit, response, refusedForm(visit, response, typed, fault));
  }
});

const startAgain = offering('ordering', async (visit, request, response) => {
  await readForm(request, response);
  await visit.inBusiness((scope) => saveBasket(scope, visit.customer.id, null));
  response.redirect(303, `${visit.home}/goods`);
});

const showOrders = offering('ordering', async (visit, { query }, response) => {
  const page = await visit.inBusiness((scope) =>
    ordersOf(scope, visit.customer.id, place.parse(query.cursor)),
  );
  sendPage(visit, response, <OrdersPage page={page} />);
});

const showOrder = offering('ordering', async (visit, request, response) => {
  const own = await visit.inBusiness((scope) => ownOrder(scope, visit.customer.id, orderIdIn(request)));
  sendPage(visit, response, <OrderPage order={own} justPlaced={'placed' in request.query} />);
});

/** The earlier order's prices count as shown, so that the review says which have changed since. */
const repeatOrder = offering('ordering', async (visit, request, response) => {
  await readForm(request, response);
  await visit.inBusiness(async (scope) => {
    const paid = paidLines((await ownOrder(scope, visit.customer.id, orderIdIn(request))).lines);
    const prices = new Map(paid.map(({ productId, unitPrice }) => [productId, unitPrice]));
    const lines = [...quantityByProduct(paid)].map(([productId, qty]) => ({
      productId,
      qty,
      shownPrice: prices.get(productId) ?? 0,
    }));
    await setQuantities(scope, visit.customer.id, lines);
  });
  response.redirect(303, `${visit.home}/review`);
});

const cancel = offering('ordering', async (visit, request, response) => {
  await readForm(request, response);
  await countRequest(visit);
  const id = orderIdIn(request);
  await visit.inBusiness(async (scope) => {
    await lockCustomer(scope, visit.customer.id);
    const own = await ownOrder(scope, visit.customer.id, id);
    if (own.status === 'cancelled') return;
    if (!customerMayCancel(own)) throw refuseCustomer.order_under_way();
    await cancelOrder(scope, id, AUTOMATIC_REASONS.cancelledByCustomer.en);
  });
  response.redirect(303, `${visit.home}/order/${id}`);
});

export function orderingRoutes(): Router {
  return Router()
    .get('/goods', showGoods)
    .post('/goods', chooseGoods)
    .get('/review', showReview)
    .post('/review', order)
    .post('/start-again', startAgain)
    .get('/orders', showOrders)
    .get('/order/:id', showOrder)
    .post('/order/:id', repeatOrder)
    .post('/order/:id/cancel', cancel);
}
