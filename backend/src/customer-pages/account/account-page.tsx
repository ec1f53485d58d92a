// A customer's balance, the ways to pay it, their unpaid bills and their statement.
import type { LedgerKind, Statement, StatementLine } from '@pedhi/core/api/billing/ledger';
import type { Holding } from '@pedhi/core/api/field/containers';
import { addDays, type Day, dayOf, formatDay } from '@pedhi/core/rules/calendar';
import { formatRupees } from '@pedhi/core/rules/money';
import { PAYMENT_METHODS } from '@pedhi/core/rules/payment-states';
import { BILL_NAMES, type UnpaidBill } from '@pedhi/core/rules/unpaid-bills';
import type { VNode } from 'preact';
import { MANY_LINES } from '../../features/office/documents/long-documents.ts';
import { METHOD_NAMES } from '../../features/office/documents/receipt-document.ts';
import { Containers } from '../containers.tsx';
import { Frame, useVisit } from '../frame.tsx';
import type { Dues } from './dues.ts';
import { Balance, Paying, type PayingProps } from './paying.tsx';

interface AccountProps extends PayingProps {
  dues: Dues;
  statement: Statement;
  holdings: Holding[];
  today: Day;
}

const DOCUMENT_PATHS: Partial<Record<LedgerKind | UnpaidBill['kind'], string>> = {
  invoice: 'invoice',
  debit_note: 'invoice',
  credit_note: 'credit-note',
};

function DocumentLink({
  kind,
  id,
  text,
}: {
  kind: keyof typeof DOCUMENT_PATHS;
  id: string | null;
  text: string;
}): VNode {
  const { home } = useVisit();
  const path = DOCUMENT_PATHS[kind];
  return path && id ? (
    <a class="link" href={`${home}/${path}/${id}`}>
      {text}
    </a>
  ) : (
    <b>{text}</b>
  );
}

function BillRow({ bill, today }: { bill: UnpaidBill; today: Day }): VNode {
  const { language, t } = useVisit();
  const { id, kind, number, dueOn, amount } = bill;
  const late = !!dueOn && dueOn < today;
  return (
    <li class="row spread">
      <div>
        <DocumentLink kind={kind} id={id} text={number ?? BILL_NAMES[kind][language]} />
        {dueOn && (
          <small class={late ? 'warn' : undefined}>
            {t(late ? 'overdue' : 'dueOn')} {formatDay(dueOn, 'medium', language)}
          </small>
        )}
      </div>
      <span class="amount">{formatRupees(amount)}</span>
    </li>
  );
}

function EntryRow({ line }: { line: StatementLine }): VNode {
  const { language, t } = useVisit();
  const { kind, recordId, reference, cheque, at, amount, balance } = line;
  const method = PAYMENT_METHODS.find((known) => known === reference);
  const detail = cheque ? t('kind.cheque_presented') : method ? METHOD_NAMES[method] : reference;
  const text = [t(`kind.${kind}`), detail].filter(Boolean).join(' · ');
  return (
    <li class="row spread">
      <div>
        <DocumentLink kind={kind} id={recordId} text={text} />
        <small>
          {formatDay(dayOf(at), 'medium', language)} · {t('balance')} {formatRupees(balance)}
        </small>
      </div>
      <span class={amount < 0 ? 'amount good' : 'amount'}>{formatRupees(amount)}</span>
    </li>
  );
}

function Entries({ statement, today }: AccountProps): VNode {
  const { language, home, t } = useVisit();
  const { from, to, opening, lines } = statement;
  return (
    <section id="statement" class="stack tight">
      <div class="row spread">
        <div>
          <h2>{t('statement')}</h2>
          <small>
            {formatDay(from, 'medium', language)} – {formatDay(to, 'medium', language)}
          </small>
        </div>
        {lines.length <= MANY_LINES && (
          <a class="link amount" href={`${home}/statement?to=${to}`}>
            {t('toPrint')}
          </a>
        )}
      </div>
      <ul class="panel lines">
        {lines.length === 0 && <li class="muted">{t('noEntries')}</li>}
        {lines.toReversed().map((line) => (
          <EntryRow line={line} />
        ))}
        <li class="row spread">
          {t('openingBalance')}
          <span class="amount">{formatRupees(opening)}</span>
        </li>
      </ul>
      <div class="row spread">
        <a class="link" href={`${home}/account?to=${addDays(from, -1)}#statement`}>
          {t('earlier')}
        </a>
        {to < today && (
          <a class="link" href={`${home}/account#statement`}>
            {t('latest')}
          </a>
        )}
      </div>
    </section>
  );
}

export function AccountPage(account: AccountProps): VNode {
  const { customer, t } = useVisit();
  const { dues, holdings, today } = account;
  return (
    <Frame title={t('account')} tab="account">
      <h1>{customer.name}</h1>
      <Balance dues={dues} />
      <Paying {...account} />
      {dues.bills.length > 0 && (
        <section class="stack tight">
          <h2>{t('bills')}</h2>
          <ul class="panel lines">
            {dues.bills.map((bill) => (
              <BillRow bill={bill} today={today} />
            ))}
          </ul>
        </section>
      )}
      <Containers holdings={holdings} />
      <Entries {...account} />
    </Frame>
  );
}
