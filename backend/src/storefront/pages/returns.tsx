// An order's requests for returns and exchanges, and the form that makes one.
import { randomUUID } from 'node:crypto';
import { Refusal } from '@pedhi/core/api/refusals';
import type { Returnable, ReturnDetail } from '@pedhi/core/api/store/returns';
import { formatDay } from '@pedhi/core/rules/calendar';
import { differenceOf } from '@pedhi/core/rules/exchanges';
import { formatRupees } from '@pedhi/core/rules/money';
import { isSwap, likelyQty, RETURN_TYPES, returnStage } from '@pedhi/core/rules/returns';
import type { VNode } from 'preact';
import { orderPath } from '../../features/store/store/links.ts';
import { Choices, Field, type FormState, Problem, QuantityBox } from './form.tsx';
import { Page } from './frame.tsx';
import { Icon } from './icon.tsx';
import { Notice, quantityText } from './parts.tsx';
import { useShop } from './shop-context.ts';

/** Followed by the position of the order's line. */
export const QUANTITY_FIELD = 'qty-';
/** Likewise. Its value is the wanted product's id and the extra that was shown, joined by an underscore. */
export const SWAP_FIELD = 'for-';

const TYPE_ICONS = { return: 'cash', exchange: 'box' } as const;

export interface ReturnsProps {
  /** The path of the order's page. */
  path: string;
  requests: ReturnDetail[];
  returnable: Returnable | Refusal;
}

function Request({ request }: { request: ReturnDetail }): VNode {
  const shop = useShop();
  const { t } = shop;
  const { type, lines, rejectReason, creditNote, replacement } = request;
  const stage = returnStage(request);
  const swaps = isSwap(request);
  const difference = differenceOf(lines);
  return (
    <li class="stack tight">
      <div class="row spread">
        <h3>{t(`type.${type}`)}</h3>
        <span class="tag">{t(`request.${stage}`)}</span>
      </div>
      {lines.map(({ name, qty, unit, swap }) => (
        <p>
          {quantityText(t, qty, unit)} × {name}
          {swaps && swap && <small>{t('inExchangeFor', { name: swap.name })}</small>}
        </p>
      ))}
      {swaps && stage !== 'rejected' && (
        <b>
          {difference === 0
            ? t('noDifference')
            : t(difference > 0 ? 'youPayMore' : 'youGetBack', { amount: formatRupees(Math.abs(difference)) })}
        </b>
      )}
      <small class="prose">{request.reason}</small>
      {stage === 'requested' && <Notice icon="clock">{t('requestWaits')}</Notice>}
      {stage === 'accepted' && (
        <Notice icon="box">
          <b>{t('sendBack')}</b>
          <p class="prose">{request.instructions}</p>
          <small>{t(`afterSending.${type}`)}</small>
        </Notice>
      )}
      {stage === 'replacement_cancelled' && <Notice icon="clock">{t('willBeCredited')}</Notice>}
      {request.creditedInstead && <Notice icon="cash">{t('creditedInstead')}</Notice>}
      {rejectReason && (
        <p class="warn prose">
          {shop.store.storeName}: {rejectReason}
        </p>
      )}
      {creditNote && (
        <a class="link" href={`${orderPath(shop, shop.store, request.orderId)}/credit-note/${creditNote.id}`}>
          <Icon name="receipt" />
          {t('creditNote', { number: creditNote.number, amount: formatRupees(creditNote.total) })}
        </a>
      )}
      {replacement && (
        <a class="link" href={orderPath(shop, shop.store, replacement.id)}>
          <Icon name="truck" />
          {t('followReplacement', { number: replacement.number })}
        </a>
      )}
    </li>
  );
}

export function Returns({ path, requests, returnable }: ReturnsProps): VNode {
  const { language, t } = useShop();
  return (
    <div class="panel stack" id="returns">
      <h2>{t('returns')}</h2>
      {requests.length > 0 && (
        <ul class="lines">
          {requests.map((request) => (
            <Request request={request} />
          ))}
        </ul>
      )}
      {returnable instanceof Refusal ? (
        <p class="muted">{returnable.reason[language]}</p>
      ) : (
        <div class="stack tight">
          <a class="button plain" href={`${path}/return`}>
            {t('askReturn')}
          </a>
          <small>{t('returnUntil', { day: formatDay(returnable.lastDay, 'medium', language) })}</small>
        </div>
      )}
    </div>
  );
}

function SwapBox({ line, form }: { line: Returnable['lines'][number]; form: FormState }): VNode {
  const { t } = useShop();
  const name = SWAP_FIELD + line.position;
  return (
    <div class="field stack tight">
      <label for={name}>{t('exchangeFor', { name: line.name })}</label>
      <select class="box" id={name} name={name} value={form.typed[name]}>
        <option value="">{t('sameAgain')}</option>
        {line.swaps.map(({ productId, label, extra, stock }) => {
          const amount = formatRupees(Math.abs(extra));
          const remark =
            stock === 0 ? t('soldOut') : extra !== 0 && t(extra > 0 ? 'costsMore' : 'costsLess', { amount });
          return (
            <option value={`${productId}_${extra}`} disabled={stock === 0}>
              {remark ? `${label} (${remark})` : label}
            </option>
          );
        })}
      </select>
    </div>
  );
}

function ReturnForm({ returnable, form }: { returnable: Returnable; form: FormState }): VNode {
  const { store, t } = useShop();
  const withSwaps = returnable.lines.filter(({ swaps }) => swaps.length > 0);
  const choices = RETURN_TYPES.map((value) => ({
    value,
    label: t(`type.${value}`),
    hint: t(value === 'exchange' && withSwaps.length > 0 ? 'type.swap.hint' : `type.${value}.hint`),
    icon: TYPE_ICONS[value],
  }));
  return (
    <form class="stack" method="post">
      {form.refusal && <Notice tone="alert">{form.refusal}</Notice>}
      <input type="hidden" name="id" value={randomUUID()} />
      <div class="panel stack">
        <h2>{t('howMany')}</h2>
        <div class="lines">
          {returnable.lines.map(({ position, name, qty, unit }) => (
            <label class="row">
              <span class="grow">
                {name} <small>{t('upTo', { qty: quantityText(t, qty, unit) })}</small>
              </span>
              <QuantityBox
                name={QUANTITY_FIELD + position}
                unit={unit}
                most={qty}
                value={form.typed[QUANTITY_FIELD + position] ?? (likelyQty(returnable.lines) || undefined)}
              />
            </label>
          ))}
        </div>
        <Problem form={form} name="lines" />
      </div>
      <div class="panel stack">
        <Choices form={form} name="type" legend={t('whatInstead')} choices={choices} />
        {withSwaps.length > 0 && (
          <div class="stack swaps">
            {withSwaps.map((line) => (
              <SwapBox line={line} form={form} />
            ))}
          </div>
        )}
        <Field form={form} name="reason">
          <textarea required rows={3} maxLength={500} />
        </Field>
      </div>
      {store.returnPolicy && <small class="prose">{store.returnPolicy}</small>}
      <button class="button">{t('sendRequest')}</button>
    </form>
  );
}

export function ReturnFormPage({
  path,
  returnable,
  form,
}: Omit<ReturnsProps, 'requests'> & { form: FormState }): VNode {
  const { language, t } = useShop();
  return (
    <Page title={t('askReturn')}>
      <div class="wrap narrow page stack">
        <h1>{t('askReturn')}</h1>
        {returnable instanceof Refusal ? (
          <Notice tone="alert">{returnable.reason[language]}</Notice>
        ) : (
          <ReturnForm returnable={returnable} form={form} />
        )}
        <a class="link centre" href={path}>
          {t('backToOrder')}
        </a>
      </div>
    </Page>
  );
}
