// A standing order as its customer sees it: the next delivery, the coming week, pauses, and one day's form.
import type { ComingDay, StandingChange } from '@pedhi/core/api/field/standing-orders';
import { addDays, type Day, formatDay, formatTime } from '@pedhi/core/rules/calendar';
import type { VNode } from 'preact';
import { type FormState, Problem } from '../../storefront/pages/form.tsx';
import { Notice } from '../../storefront/pages/parts.tsx';
import { Frame, useVisit } from '../frame.tsx';
import { goodsText, QuantityRow, Refused } from '../parts.tsx';
import type { CustomerVisit } from '../visit.ts';
import { goodsToChoose, isOpen, isSellersPause, type OwnPlan, pausedBySeller } from './plans.ts';

export const planPath = ({ home }: CustomerVisit, id: string): string => `${home}/daily/${id}`;

function dayName({ language, t }: CustomerVisit, { today }: OwnPlan, day: Day): string {
  if (day === today) return t('today');
  const date = formatDay(day, 'short', language);
  return day === addDays(today, 1) ? `${t('tomorrow')}, ${date}` : formatDay(day, 'weekday', language);
}

function CutOff({ plan: { today, cutOff, firstOpen } }: { plan: OwnPlan }): VNode {
  const { t } = useVisit();
  const time = formatTime(`${today}T${cutOff}:00+05:30`);
  return <small>{t(firstOpen === addDays(today, 1) ? 'beforeCutOff' : 'afterCutOff', { time })}</small>;
}

/** For the first page: what comes tomorrow, and the two things most often done about it. */
export function Tomorrow({ plan }: { plan: OwnPlan }): VNode | null {
  const visit = useVisit();
  const { t } = visit;
  const coming = plan.days.find(({ day }) => day > plan.today);
  if (!coming) return null;
  const path = planPath(visit, plan.id);
  return (
    <section class="panel stack tight">
      <h2>{dayName(visit, plan, coming.day)}</h2>
      <p class="prose">{goodsText(visit, coming.lines) || t('nothingComes')}</p>
      {pausedBySeller(plan, coming.day) ? <small>{t('pausedBySeller')}</small> : <CutOff plan={plan} />}
      {isOpen(plan, coming) && (
        <form class="row buttons" method="post" action={`${path}/${coming.day}`}>
          <a class="button" href={`${path}/${coming.day}`}>
            {t('change')}
          </a>
          {coming.lines.length > 0 && (
            <button class="button plain" name="skip" value="yes">
              {t('skipDay')}
            </button>
          )}
        </form>
      )}
      <a class="link" href={path}>
        {t('weekAndPauses')}
      </a>
    </section>
  );
}

function ChangeRow({ plan, change }: { plan: OwnPlan; change: StandingChange }): VNode {
  const visit = useVisit();
  const { language, t } = visit;
  const { id, from, until, lines } = change;
  const sellers = isSellersPause(change);
  const first = formatDay(from, 'short', language);
  const span = until
    ? t('fromUntil', { from: first, until: formatDay(until, 'short', language) })
    : t(sellers ? 'from' : 'fromOn', { from: first });
  return (
    <li class="row spread">
      <div>
        <b>{from === until ? dayName(visit, plan, from) : span}</b>
        <small class="prose">
          {goodsText(visit, lines) || t(sellers ? 'pausedBySeller' : 'nothingComes')}
        </small>
      </div>
      {!sellers && (
        <button class="link amount" name="takeBack" value={id}>
          {t(from === until ? 'undo' : 'resume')}
        </button>
      )}
    </li>
  );
}

function PauseForm({ plan, form }: { plan: OwnPlan; form: FormState }): VNode {
  const visit = useVisit();
  const { t } = visit;
  const dayBox = (name: 'from' | 'until', usual?: Day): VNode => (
    <div class="field stack tight">
      <label for={name}>{t(`pause.${name}`)}</label>
      <input
        class="box"
        type="date"
        id={name}
        name={name}
        min={plan.firstOpen}
        required={!!usual}
        value={form.typed[name] ?? usual}
      />
      <Problem form={form} name={name} />
    </div>
  );
  return (
    <form class="panel stack" method="post" action={planPath(visit, plan.id)}>
      <h2>{t('pauseTitle')}</h2>
      <div class="pair">
        {dayBox('from', plan.days.find((coming) => isOpen(plan, coming))?.day ?? plan.firstOpen)}
        {dayBox('until')}
      </div>
      <small>{t('pauseHint')}</small>
      <button class="button">{t('pause')}</button>
    </form>
  );
}

export function PlanPage({ plan, form, saved }: { plan: OwnPlan; form: FormState; saved: boolean }): VNode {
  const visit = useVisit();
  const { t } = visit;
  const path = planPath(visit, plan.id);
  const changes = plan.changes.filter(({ until }) => !until || until >= plan.firstOpen);
  const stopped = changes.some((each) => isSellersPause(each) && !each.until && each.from <= plan.firstOpen);
  return (
    <Frame title={t('standingOrder')} tab="home">
      {saved && <Notice tone="done">{t('changeSaved')}</Notice>}
      <Refused form={form} />
      <div>
        <h1>{t('standingOrder')}</h1>
        <CutOff plan={plan} />
      </div>
      {changes.length > 0 && (
        <form class="stack tight" method="post" action={path}>
          <h2>{t('pausesAndChanges')}</h2>
          <ul class="panel lines">
            {changes.map((change) => (
              <ChangeRow plan={plan} change={change} />
            ))}
          </ul>
        </form>
      )}
      <section class="stack tight">
        <h2>{t('comingWeek')}</h2>
        <ul class="panel lines">
          {plan.days
            .filter(({ day, order }) => order || day > plan.today)
            .map((coming) => (
              <li class="row spread">
                <div>
                  <b>{dayName(visit, plan, coming.day)}</b>
                  <small class="prose">{goodsText(visit, coming.lines) || t('nothingComes')}</small>
                </div>
                {isOpen(plan, coming) && (
                  <a class="link amount" href={`${path}/${coming.day}`}>
                    {t('change')}
                    <span class="skip"> {dayName(visit, plan, coming.day)}</span>
                  </a>
                )}
              </li>
            ))}
        </ul>
      </section>
      {!stopped && <PauseForm plan={plan} form={form} />}
    </Frame>
  );
}

export function DayPage({
  plan,
  coming,
  form,
}: {
  plan: OwnPlan;
  coming: ComingDay;
  form: FormState;
}): VNode {
  const visit = useVisit();
  const { t } = visit;
  const path = planPath(visit, plan.id);
  const title = dayName(visit, plan, coming.day);
  return (
    <Frame title={title} tab="home">
      <Refused form={form} />
      <div>
        <h1>{title}</h1>
        <small>{t(isOpen(plan, coming) ? 'oneDayHint' : 'dayClosed')}</small>
      </div>
      {isOpen(plan, coming) ? (
        <form class="stack" method="post" action={`${path}/${coming.day}`} autocomplete="off">
          <ul class="panel lines goods">
            {goodsToChoose(plan, coming).map(({ productId, name, unit, qty }) => (
              <QuantityRow product={{ id: productId, name, unit }} qty={qty} form={form} />
            ))}
          </ul>
          <button class="button">{t('save')}</button>
          <button class="button plain" name="skip" value="yes" formNoValidate>
            {t('skipDay')}
          </button>
        </form>
      ) : (
        <p class="panel prose">{goodsText(visit, coming.lines) || t('nothingComes')}</p>
      )}
      <a class="link centre" href={path}>
        {t('weekAndPauses')}
      </a>
    </Frame>
  );
}
