// The pages that a customer's private link opens. They carry no script, and show that customer's records alone.
import * as field from '@pedhi/core/api/fields';
import { refuse } from '@pedhi/core/api/refusals';
import { addDays, type Day } from '@pedhi/core/rules/calendar';
import compression from 'compression';
import { and, eq } from 'drizzle-orm';
import { type ErrorRequestHandler, type RequestHandler, Router } from 'express';
import { found } from '../db/prepared.ts';
import { customers } from '../db/schema/customers.ts';
import { invoices } from '../db/schema/invoices.ts';
import type { Scope } from '../db/scope.ts';
import { invoiceSettingsOf } from '../features/billing/invoices/settings.ts';
import { statementOf } from '../features/billing/ledger/statement.ts';
import { chequesThatCanClear, unpaidBillColumns } from '../features/billing/payments/bills.ts';
import { deliveredUnbilledValue } from '../features/catalogue/balances/unbilled.ts';
import { invoiceDocument } from '../features/office/documents/invoice-document.tsx';
import { DOCUMENT_POLICY } from '../features/office/documents/styles.ts';
import { asRefusal, withStatusOf } from '../http/faults.ts';
import { REQUEST_ID_HEADER } from '../http/request-log.ts';
import type { Services } from '../services.ts';
import { Document, sendPage } from '../storefront/pages/frame.tsx';
import { Empty } from '../storefront/pages/parts.tsx';
import { securityHeaders } from '../storefront/router.ts';
import { notFound } from '../storefront/routes/faults.tsx';
import { type Account, AccountPage } from './account-page.tsx';
import { PAGE_COLOUR } from './frame.tsx';
import { forCustomer, languageOf } from './visit.ts';
import { WORDS } from './words.ts';

const DAYS_ON_A_PAGE = 90;

const keepPrivate: RequestHandler = (_request, response, next) => {
  response.set({ 'X-Robots-Tag': 'noindex', 'Cache-Control': 'private, no-cache' });
  next();
};

async function accountOf(scope: Scope, customerId: string, to: Day = scope.today): Promise<Account> {
  const dues = await scope.db
    .select({
      ...unpaidBillColumns,
      chequesPending: chequesThatCanClear(scope.today),
      deliveredUnbilled: deliveredUnbilledValue,
    })
    .from(customers)
    .where(eq(customers.id, customerId));
  return {
    ...found(dues),
    statement: await statementOf(scope, customerId, { from: addDays(to, 1 - DAYS_ON_A_PAGE), to }),
    upiId: (await invoiceSettingsOf(scope)).upiId,
    today: scope.today,
  };
}

function showFault({ log }: Services): ErrorRequestHandler {
  return (fault, request, response, _next) => {
    const known = asRefusal(fault);
    if (!known) log.error({ fault, requestId: response.get(REQUEST_ID_HEADER) }, 'customer page failed');
    const refusal = known ?? refuse.server_fault();
    const language = languageOf(request);
    const gone = refusal.code === 'not_found';
    const title = WORDS[gone ? 'gone' : 'failed'][language];
    sendPage(
      undefined,
      withStatusOf(response, refusal),
      <Document title={title} language={language} colour={PAGE_COLOUR}>
        <main>
          <Empty main icon="alert" title={title} hint={(gone ? WORDS.goneHint : refusal.reason)[language]} />
        </main>
      </Document>,
    );
  };
}

export function customerPagesRouter(services: Services): Router {
  const showAccount = forCustomer(services, async (visit, { query }, response) => {
    const to = field.day.safeParse(query.to).data;
    const account = await visit.inBusiness((scope) => accountOf(scope, visit.customerId, to));
    sendPage(undefined, response, <AccountPage visit={visit} account={account} />);
  });

  const showInvoice = forCustomer(services, async (visit, { params }, response) => {
    const id = found([field.id.safeParse(params.id).data]);
    const { content } = await visit.inBusiness(async (scope) => {
      const own = and(eq(invoices.id, id), eq(invoices.customerId, visit.customerId));
      if ((await scope.db.$count(invoices, own)) === 0) throw refuse.not_found();
      return invoiceDocument(scope, id);
    });
    response.set('Content-Security-Policy', DOCUMENT_POLICY).send(content);
  });

  return Router()
    .use(securityHeaders, keepPrivate, compression())
    .get('/:token', showAccount)
    .get('/:token/invoice/:id', showInvoice)
    .use(notFound, showFault(services));
}
