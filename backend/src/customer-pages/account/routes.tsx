// A customer's account, the documents that it leads to, and paying by card.
import * as field from '@pedhi/core/api/fields';
import { refuse } from '@pedhi/core/api/refusals';
import { addDays, type Day } from '@pedhi/core/rules/calendar';
import { parseRupees } from '@pedhi/core/rules/money';
import { and, eq } from 'drizzle-orm';
import { type CookieOptions, type Request, type RequestHandler, type Response, Router } from 'express';
import { found } from '../../db/prepared.ts';
import { creditNotes } from '../../db/schema/credit-notes.ts';
import { invoices } from '../../db/schema/invoices.ts';
import { HeavyTurnNeeded, type Scope } from '../../db/scope.ts';
import { hasGateway } from '../../features/billing/card-links/card-links.ts';
import { syncCardLink } from '../../features/billing/card-links/sync.ts';
import { invoiceSettingsOf } from '../../features/billing/invoices/settings.ts';
import { statementOf } from '../../features/billing/ledger/statement.ts';
import { CUSTOMER_PATH } from '../../features/catalogue/customers/links.ts';
import { creditNoteDocument } from '../../features/office/documents/credit-note-document.tsx';
import { invoiceDocument } from '../../features/office/documents/invoice-document.tsx';
import { statementDocument } from '../../features/office/documents/statement-document.ts';
import { onStationery } from '../../features/office/documents/stationery.ts';
import { DOCUMENT_POLICY } from '../../features/office/documents/styles.ts';
import { BLANK_FORM, type FormState, refusedForm } from '../../storefront/pages/form.tsx';
import { readForm } from '../../storefront/shop.ts';
import { containersOf } from '../containers.tsx';
import { sendPage } from '../frame.tsx';
import { MessagePage } from '../message-page.tsx';
import { countRequest, type CustomerVisit, forCustomer, languageOf } from '../visit.ts';
import { translatorFor } from '../words.ts';
import { AccountPage } from './account-page.tsx';
import { askForCard, lastCardTry, MINUTES_TO_PAY, requirePayable, RETURN_PATH } from './card.ts';
import { duesOf } from './dues.ts';

const DAYS_ON_A_PAGE = 90;
const SECONDS_BETWEEN_LOOKS = 5;

/** The browser keeps the link while its owner is at the gateway, and sends it only to the way back. */
const WAY_BACK = 'paying';
const KEPT: CookieOptions = { httpOnly: true, sameSite: 'lax', path: CUSTOMER_PATH + RETURN_PATH };

function periodOf({ today }: Scope, { query }: Request): { from: Day; to: Day } {
  const to = field.day.safeParse(query.to).data ?? today;
  return { from: addDays(to, 1 - DAYS_ON_A_PAGE), to };
}

async function sendAccount(
  visit: CustomerVisit,
  request: Request,
  response: Response,
  refused: FormState,
): Promise<void> {
  const { id } = visit.customer;
  const account = await visit.inBusiness(async (scope) => ({
    dues: await duesOf(scope, id),
    statement: await statementOf(scope, id, periodOf(scope, request)),
    holdings: await containersOf(scope, visit),
    upiId: (await invoiceSettingsOf(scope)).upiId,
    takesCards: await hasGateway(scope),
    cardTry: await lastCardTry(scope, id),
    today: scope.today,
  }));
  const { dues, cardTry } = account;
  const open = cardTry?.status === 'pending' ? cardTry : undefined;
  const { amount: asked } = request.query;
  let [form, amount] = [refused, Math.min(open?.amount ?? dues.payable, dues.payable)];
  try {
    if (typeof asked === 'string' && dues.payable > 0)
      amount = requirePayable(parseRupees(asked), dues.payable);
  } catch (fault) {
    form = refusedForm(visit, response, { amount: asked as string }, fault);
  }
  if (open?.url === null) response.set('Refresh', String(SECONDS_BETWEEN_LOOKS));
  sendPage(visit, response, <AccountPage {...account} amount={amount} form={form} />);
}

export const showAccount = forCustomer((visit, request, response) =>
  sendAccount(visit, request, response, BLANK_FORM),
);

const payByCard = forCustomer(async (visit, request, response) => {
  const typed = await readForm(request, response);
  try {
    await countRequest(visit);
    await visit.inBusiness((scope) => askForCard(scope, visit.customer.id, parseRupees(typed.amount ?? '')));
    const secure = visit.url.protocol === 'https:';
    response.cookie(WAY_BACK, visit.token, { ...KEPT, secure, maxAge: 2 * MINUTES_TO_PAY * 60_000 });
    response.redirect(303, `${visit.home}/account`);
  } catch (fault) {
    await sendAccount(visit, request, response, refusedForm(visit, response, typed, fault));
  }
});

export const leaveGateway: RequestHandler = (request, response) => {
  const token: unknown = request.cookies[WAY_BACK];
  if (typeof token === 'string')
    return response
      .clearCookie(WAY_BACK, KEPT)
      .redirect(`${CUSTOMER_PATH}/${encodeURIComponent(token)}${RETURN_PATH}`);
  const language = languageOf(request, response);
  const t = translatorFor(language);
  sendPage(
    undefined,
    response,
    <MessagePage icon="card" language={language} title={t('cardDone')} hint={t('cardDoneHint')} />,
  );
};

/** Asks the gateway at once, since its notice may come after the customer is back. */
const comeBack = forCustomer(async (visit, _request, response) => {
  const last = await visit.inBusiness((scope) => lastCardTry(scope, visit.customer.id));
  if (last?.status === 'pending') await syncCardLink(visit.services, visit.business.id, last.id);
  response.redirect(`${visit.home}/account`);
});

function showDocument(
  print: (scope: Scope, customerId: string, request: Request) => Promise<field.Download>,
): RequestHandler {
  return forCustomer(async (visit, request, response) => {
    const { content } = await visit.inBusiness(async (scope) =>
      onStationery(scope, await print(scope, visit.customer.id, request)),
    );
    response.set('Content-Security-Policy', `${DOCUMENT_POLICY}; img-src data:`).send(content);
  });
}

function ownDocument(
  table: typeof invoices | typeof creditNotes,
  print: (scope: Scope, id: string) => Promise<field.Download>,
): RequestHandler {
  return showDocument(async (scope, customerId, { params }) => {
    const id = found([field.id.safeParse(params.id).data]);
    const own = and(eq(table.id, id), eq(table.customerId, customerId));
    if ((await scope.db.$count(table, own)) === 0) throw refuse.not_found();
    return print(scope, id);
  });
}

// The account page offers no print of a statement so long that it would need the queue for heavy work.
const showStatement = showDocument((scope, customerId, request) =>
  statementDocument(scope, customerId, periodOf(scope, request)).catch((fault: unknown) => {
    throw fault instanceof HeavyTurnNeeded ? refuse.not_found() : fault;
  }),
);

export function accountRoutes(): Router {
  return Router()
    .get('/account', showAccount)
    .post('/account', payByCard)
    .get(RETURN_PATH, comeBack)
    .get('/invoice/:id', ownDocument(invoices, invoiceDocument))
    .get('/credit-note/:id', ownDocument(creditNotes, creditNoteDocument))
    .get('/statement', showStatement);
}
