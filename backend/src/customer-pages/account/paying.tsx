// A customer's balance, and the ways to pay it.
import { formatRupees, plainRupees } from '@pedhi/core/rules/money';
import { upiLink } from '@pedhi/core/rules/upi';
import type { ComponentChildren, VNode } from 'preact';
import { QrCode } from '../../features/office/documents/qr-code.tsx';
import type { FormState } from '../../storefront/pages/form.tsx';
import { Fact, Notice } from '../../storefront/pages/parts.tsx';
import { useVisit } from '../frame.tsx';
import { Refused } from '../parts.tsx';
import type { CardTry } from './card.ts';
import type { Dues } from './dues.ts';

export function Balance({ dues, children }: { dues: Dues; children?: ComponentChildren }): VNode {
  const { t } = useVisit();
  const { balance, deliveredUnbilled, chequesPending } = dues;
  return (
    <section class="panel stack tight">
      <h2>{t(balance > 0 ? 'due' : balance < 0 ? 'advance' : 'settled')}</h2>
      <b class="price">{formatRupees(Math.abs(balance))}</b>
      {deliveredUnbilled + chequesPending > 0 && (
        <dl class="facts">
          {deliveredUnbilled > 0 && <Fact label={t('unbilled')}>{formatRupees(deliveredUnbilled)}</Fact>}
          {chequesPending > 0 && <Fact label={t('chequesPending')}>{formatRupees(chequesPending)}</Fact>}
        </dl>
      )}
      {children}
    </section>
  );
}

export interface PayingProps {
  /** What they have chosen to pay. */
  amount: number;
  upiId: string | null;
  takesCards: boolean;
  cardTry: CardTry | undefined;
  form: FormState;
}

function PayByUpi({ upiId, amount }: { upiId: string; amount: number }): VNode {
  const { business, customer, t } = useVisit();
  const link = upiLink({ upiId, name: business.legalName, amount, note: customer.name });
  return (
    <>
      <QrCode text={link} label={t('upiQr')} />
      <a class="button" href={link}>
        {t('payByUpi')} · {formatRupees(amount)}
      </a>
      <b class="to-copy">{upiId}</b>
      <small>{t('upiWait')}</small>
    </>
  );
}

function CardButton({ amount, upiId, cardTry }: PayingProps): VNode {
  const { home, t } = useVisit();
  return (
    <form class="stack tight" method="post" action={`${home}/account`}>
      <input type="hidden" name="amount" value={plainRupees(amount)} />
      {cardTry?.status === 'failed' && <p class="warn">{t('cardFailed')}</p>}
      <button class={upiId ? 'button plain' : 'button'}>
        {t('payByCard')} · {formatRupees(amount)}
      </button>
    </form>
  );
}

function OtherAmount({ form }: { form: FormState }): VNode {
  const { home, t } = useVisit();
  return (
    <details open={!!form.refusal}>
      <summary class="link">{t('otherAmount')}</summary>
      <form class="row" action={`${home}/account`}>
        <input
          class="box"
          name="amount"
          inputMode="decimal"
          required
          value={form.typed.amount}
          placeholder="₹"
          aria-label={t('amount')}
        />
        <button class="button plain amount">{t('useAmount')}</button>
      </form>
    </details>
  );
}

export function Paying(props: PayingProps): VNode {
  const { t } = useVisit();
  const { amount, upiId, takesCards, cardTry, form } = props;
  const open = cardTry?.status === 'pending' && cardTry.amount === amount ? cardTry : undefined;
  return (
    <>
      {cardTry?.status === 'captured' && (
        <Notice tone="done">{t('cardPaid', { amount: formatRupees(cardTry.amount) })}</Notice>
      )}
      {amount > 0 && (upiId || takesCards) && (
        <section class="panel stack pay">
          <Refused form={form} />
          {open?.url && (
            <a class="button" href={open.url} rel="noreferrer">
              {t('openCardPage')} · {formatRupees(amount)}
            </a>
          )}
          {open?.url === null && <p role="status">{t('preparingCard')}</p>}
          {upiId && <PayByUpi upiId={upiId} amount={amount} />}
          {takesCards && !open && <CardButton {...props} />}
          <OtherAmount form={form} />
        </section>
      )}
    </>
  );
}
