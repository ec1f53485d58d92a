// Pausing a standing order, changing one of its days, and taking either back.
import { standingOrderApi } from '@pedhi/core/api/field/standing-orders';
import * as field from '@pedhi/core/api/fields';
import { check } from '@pedhi/core/api/problems';
import { type Request, type RequestHandler, type Response, Router } from 'express';
import { found } from '../../db/prepared.ts';
import type { Scope } from '../../db/scope.ts';
import { takeTurn } from '../../features/field/standing-orders/plans.ts';
import { BLANK_FORM, type FormState, refusedForm } from '../../storefront/pages/form.tsx';
import { readForm, type Typed } from '../../storefront/shop.ts';
import { sendPage } from '../frame.tsx';
import { quantitiesTyped } from '../quantities.ts';
import { countRequest, type CustomerVisit, offering } from '../visit.ts';
import { DayPage, planPath, PlanPage } from './pages.tsx';
import { askForChange, goodsToChoose, type OwnPlan, ownPlan, takeBackChange } from './plans.ts';

/** The plan's page, or one day's while that is still to come. */
async function sendPlan(
  visit: CustomerVisit,
  { params, query }: Request,
  response: Response,
  form: FormState,
): Promise<void> {
  const plan = await visit.inBusiness((scope) => ownPlan(scope, visit.customer.id, params.id));
  const coming = plan.days.find(({ day }) => day === params.day);
  const page = coming ? (
    <DayPage plan={plan} coming={coming} form={form} />
  ) : (
    <PlanPage plan={plan} form={form} saved={'saved' in query} />
  );
  sendPage(visit, response, page);
}

const showPlan = offering('standingOrders', (visit, request, response) =>
  sendPlan(visit, request, response, BLANK_FORM),
);

interface Asked {
  visit: CustomerVisit;
  plan: OwnPlan;
  typed: Typed;
  params: Request['params'];
}

function changing(change: (scope: Scope, asked: Asked) => Promise<unknown>): RequestHandler {
  return offering('standingOrders', async (visit, request, response) => {
    const typed = await readForm(request, response);
    const { params } = request;
    try {
      await countRequest(visit);
      const id = await visit.inBusiness(async (scope) => {
        await takeTurn(scope);
        const plan = await ownPlan(scope, visit.customer.id, params.id);
        await change(scope, { visit, plan, typed, params });
        return plan.id;
      });
      response.redirect(303, `${planPath(visit, id)}?saved`);
    } catch (fault) {
      await sendPlan(visit, request, response, refusedForm(visit, response, typed, fault));
    }
  });
}

const pauseOrResume = changing((scope, { visit, plan, typed }) => {
  if (typed.takeBack) return takeBackChange(scope, plan, typed.takeBack);
  const asked = { id: plan.id, from: typed.from, until: typed.until || null };
  const { from, until } = check(standingOrderApi.pauseStandingOrder.input, asked, visit.language);
  return askForChange(scope, plan, { from, until: until ?? null, lines: [] });
});

const changeDay = changing((scope, { visit, plan, typed, params }) => {
  const day = found([field.day.safeParse(params.day).data]);
  const goods = goodsToChoose(
    plan,
    plan.days.find((each) => each.day === day),
  );
  const lines = typed.skip
    ? []
    : quantitiesTyped(
        visit,
        typed,
        goods.map(({ productId, unit }) => ({ id: productId, unit })),
      );
  return askForChange(scope, plan, { from: day, until: day, lines });
});

export function standingRoutes(): Router {
  return Router()
    .get('/daily/:id{/:day}', showPlan)
    .post('/daily/:id', pauseOrResume)
    .post('/daily/:id/:day', changeDay);
}
