// A customer's balance, the way to pay it, their unpaid bills and their statement.
import type { Statement, StatementLine, UnpaidBills } from '@pedhi/core/api/billing/ledger';
import { addDays, type Day, dayOf, formatDay } from '@pedhi/core/rules/calendar';
import { formatRupees } from '@pedhi/core/rules/money';
import { PAYMENT_METHODS } from '@pedhi/core/rules/payment-states';
import { BILL_NAMES, type UnpaidBill } from '@pedhi/core/rules/unpaid-bills';
import { upiLink } from '@pedhi/core/rules/upi';
import type { VNode } from 'preact';
import { QrCode } from '../features/office/documents/qr-code.tsx';
import { METHOD_NAMES } from '../features/office/documents/receipt-document.ts';
import { Fact } from '../storefront/pages/parts.tsx';
import { Frame } from './frame.tsx';
import type { CustomerVisit } from './visit.ts';
import { WORDS } from './words.ts';

export interface Account extends UnpaidBills {
  deliveredUnbilled: number;
  statement: Statement;
  upiId: string | null;
  today: Day;
}

interface Props {
  visit: CustomerVisit;
  account: Account;
}

function InvoiceLink({ visit, id, text }: { visit: CustomerVisit; id: string | null; text: string }): VNode {
  return id ? (
    <a class="link" href={`${visit.home}/invoice/${id}`}>
      {text}
    </a>
  ) : (
    <b>{text}</b>
  );
}

function Balance({ visit: { language }, account }: Props): VNode {
  const { statement, deliveredUnbilled, chequesPending } = account;
  const { balance } = statement.customer;
  return (
    <section class="panel stack tight">
      <h2>{WORDS[balance > 0 ? 'due' : balance < 0 ? 'advance' : 'settled'][language]}</h2>
      <b class="price">{formatRupees(Math.abs(balance))}</b>
      {deliveredUnbilled + chequesPending > 0 && (
        <dl class="facts">
          {deliveredUnbilled > 0 && (
            <Fact label={WORDS.unbilled[language]}>{formatRupees(deliveredUnbilled)}</Fact>
          )}
          {chequesPending > 0 && (
            <Fact label={WORDS.chequesPending[language]}>{formatRupees(chequesPending)}</Fact>
          )}
        </dl>
      )}
    </section>
  );
}

function PayByUpi({ visit: { business, language }, account }: Props): VNode | null {
  const { upiId, statement, chequesPending } = account;
  const amount = statement.customer.balance - chequesPending;
  if (!upiId || amount <= 0) return null;
  const link = upiLink({ upiId, name: business.legalName, amount, note: statement.customer.name });
  return (
    <section class="panel stack pay">
      <QrCode text={link} label={WORDS.upiQr[language]} />
      <a class="button" href={link}>
        {WORDS.pay[language]} · {formatRupees(amount)}
      </a>
      <b class="to-copy">{upiId}</b>
      <small>{WORDS.upiWait[language]}</small>
    </section>
  );
}

function BillRow({ visit, bill, today }: { visit: CustomerVisit; bill: UnpaidBill; today: Day }): VNode {
  const { language } = visit;
  const { id, kind, number, dueOn, amount } = bill;
  const late = !!dueOn && dueOn < today;
  return (
    <li class="row spread">
      <div>
        <InvoiceLink
          visit={visit}
          id={kind === 'invoice' ? id : null}
          text={number ?? BILL_NAMES[kind][language]}
        />
        {dueOn && (
          <small class={late ? 'warn' : undefined}>
            {WORDS[late ? 'overdue' : 'dueOn'][language]} {formatDay(dueOn, 'medium', language)}
          </small>
        )}
      </div>
      <span class="amount">{formatRupees(amount)}</span>
    </li>
  );
}

function EntryRow({ visit, line }: { visit: CustomerVisit; line: StatementLine }): VNode {
  const { language } = visit;
  const { kind, recordId, reference, cheque, at, amount, balance } = line;
  const method = PAYMENT_METHODS.find((known) => known === reference);
  const detail = cheque
    ? WORDS['kind.cheque_presented'][language]
    : method
      ? METHOD_NAMES[method]
      : reference;
  const text = [WORDS[`kind.${kind}`][language], detail].filter(Boolean).join(' · ');
  return (
    <li class="row spread">
      <div>
        <InvoiceLink
          visit={visit}
          id={kind === 'invoice' || kind === 'debit_note' ? recordId : null}
          text={text}
        />
        <small>
          {formatDay(dayOf(at), 'medium', language)} · {WORDS.balance[language]} {formatRupees(balance)}
        </small>
      </div>
      <span class={amount < 0 ? 'amount good' : 'amount'}>{formatRupees(amount)}</span>
    </li>
  );
}

function Entries({ visit, account: { statement, today } }: Props): VNode {
  const { language, home } = visit;
  const { from, to, opening, lines } = statement;
  return (
    <section id="statement" class="stack tight">
      <h2>{WORDS.statement[language]}</h2>
      <small>
        {formatDay(from, 'medium', language)} – {formatDay(to, 'medium', language)}
      </small>
      <ul class="panel lines">
        {lines.length === 0 && <li class="muted">{WORDS.noEntries[language]}</li>}
        {lines.toReversed().map((line) => (
          <EntryRow visit={visit} line={line} />
        ))}
        <li class="row spread">
          {WORDS.openingBalance[language]}
          <span class="amount">{formatRupees(opening)}</span>
        </li>
      </ul>
      <div class="row spread">
        <a class="link" href={`${home}?lang=${language}&to=${addDays(from, -1)}#statement`}>
          {WORDS.earlier[language]}
        </a>
        {to < today && (
          <a class="link" href={`${home}?lang=${language}#statement`}>
            {WORDS.latest[language]}
          </a>
        )}
      </div>
    </section>
  );
}

export function AccountPage(props: Props): VNode {
  const { visit, account } = props;
  const { language } = visit;
  return (
    <Frame visit={visit} title={WORDS.account[language]}>
      <h1>{account.statement.customer.name}</h1>
      <Balance {...props} />
      <PayByUpi {...props} />
      {account.bills.length > 0 && (
        <section class="stack tight">
          <h2>{WORDS.bills[language]}</h2>
          <ul class="panel lines">
            {account.bills.map((bill) => (
              <BillRow visit={visit} bill={bill} today={account.today} />
            ))}
          </ul>
        </section>
      )}
      <Entries {...props} />
    </Frame>
  );
}
