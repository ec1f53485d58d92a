// An order's requests for returns and exchanges, and the form that makes one.
import { randomUUID } from 'node:crypto';
import { Refusal } from '@pedhi/core/api/refusals';
import type { Returnable, ReturnDetail } from '@pedhi/core/api/store/returns';
import { formatDay } from '@pedhi/core/rules/calendar';
import { formatRupees } from '@pedhi/core/rules/money';
import { likelyQty, RETURN_TYPES, returnStage } from '@pedhi/core/rules/returns';
import type { VNode } from 'preact';
import { orderPath } from '../../features/store/store/links.ts';
import { Choices, Field, type FormState, Problem, QuantityBox } from './form.tsx';
import { Page } from './frame.tsx';
import { Icon } from './icon.tsx';
import { Notice, quantityText } from './parts.tsx';
import { useShop } from './shop-context.ts';

/** Followed by the position of the order's line. */
export const QUANTITY_FIELD = 'qty-';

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
  return (
    <li class="stack tight">
      <div class="row spread">
        <h3>{t(`type.${type}`)}</h3>
        <span class="tag">{t(`request.${stage}`)}</span>
      </div>
      {lines.map(({ name, qty, unit }) => (
        <p>
          {quantityText(t, qty, unit)} × {name}
        </p>
      ))}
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

function ReturnForm({ returnable, form }: { returnable: Returnable; form: FormState }): VNode {
  const { store, t } = useShop();
  const choices = RETURN_TYPES.map((value) => ({
    value,
    label: t(`type.${value}`),
    hint: t(`type.${value}.hint`),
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
