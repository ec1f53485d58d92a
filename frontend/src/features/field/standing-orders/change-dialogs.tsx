// What a customer rings up to ask for: nothing for some days, or something else on one.
import {
  type NamedGoods,
  standingOrderApi,
  type StandingOrderDetail,
  versionedDays,
} from '@pedhi/core/api/field/standing-orders';
import type { Day } from '@pedhi/core/rules/calendar';
import { mergeEdits } from '@pedhi/core/rules/merge-edits';
import { goodsFor, type Wanted } from '@pedhi/core/rules/standing-orders';
import { type ReactElement, useEffect, useState } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { useWrite } from '@/src/api/use-write';
import { Button } from '@/src/components/button';
import { Switch } from '@/src/components/form/choice-fields';
import { FormDialog } from '@/src/components/form/form-dialog';
import { QuantityField } from '@/src/components/form/number-fields';
import { DayField } from '@/src/components/form/picker-fields';
import { useLineWords } from '@/src/components/form/use-editing';
import { useSchemaForm } from '@/src/components/form/use-schema-form';
import { ProductPicker } from '@/src/features/catalogue/products/product-picker';
import { today } from '@/src/i18n/use-format';

export function PauseDialog({
  id,
  from,
  onClose,
}: {
  id: string;
  from: Day;
  onClose: () => void;
}): ReactElement {
  const { t } = useTranslation('standingOrders');
  const write = useWrite();
  const form = useSchemaForm(standingOrderApi.pauseStandingOrder.input, { id, from, until: from });
  const [first, last] = useWatch({ control: form.control, name: ['from', 'until'] });
  return (
    <FormDialog
      title={t('pauseTitle')}
      message={t('pauseMessage')}
      confirmLabel={t('pause')}
      form={form}
      onSubmit={(values) => write(standingOrderApi.pauseStandingOrder, values)}
      onClose={onClose}
    >
      <DayField name="from" label={t('firstDay')} earliest={today()} />
      {!!last && <DayField name="until" label={t('lastDay')} earliest={first} />}
      <Switch
        label={t('openEnded')}
        value={!last}
        onChange={(open) => form.setValue('until', open ? null : first, { shouldValidate: true })}
      />
    </FormDialog>
  );
}

type Goods = Omit<NamedGoods, 'qty'>;

const eachOnce = (goods: Goods[]): Goods[] => [
  ...new Map(goods.map((item) => [item.productId, item])).values(),
];

const goodsNamedIn = (plan: StandingOrderDetail): Goods[] =>
  eachOnce([plan, ...plan.changes, ...plan.days].flatMap(({ lines }) => lines));

const wantedOn = (day: Day, plan: StandingOrderDetail): readonly Wanted[] =>
  plan.days.find((coming) => coming.day === day)?.lines ?? goodsFor(day, plan);

/** A line for each of the goods, in their order. */
const linesFor = (goods: Goods[], wanted: readonly Wanted[]): Wanted[] =>
  goods.map(({ productId }) => ({
    productId,
    qty: wanted.find((line) => line.productId === productId)?.qty ?? 0,
  }));

export function ChangeDayDialog({
  plan,
  day,
  onClose,
}: {
  plan: StandingOrderDetail;
  day: Day;
  onClose: () => void;
}): ReactElement {
  const { t } = useTranslation(['standingOrders', 'common']);
  const write = useWrite();
  const [picking, setPicking] = useState(false);
  const lineWords = useLineWords();
  const [goods, setGoods] = useState(() => goodsNamedIn(plan));
  const linesOn = (date: Day): Wanted[] => linesFor(goods, wantedOn(date, plan));
  const form = useSchemaForm(standingOrderApi.changeStandingDay.input, {
    id: plan.id,
    day,
    lines: linesOn(day),
  });
  // Another day starts from what that day would get.
  useEffect(() =>
    form.subscribe({
      name: 'day',
      formState: { values: true },
      callback: ({ values, name }) => name === 'day' && form.setValue('lines', linesOn(values.day)),
    }),
  );

  function add({ productId, name, unit }: Goods): void {
    if (goods.some((item) => item.productId === productId)) return;
    form.setValue('lines', [...form.getValues('lines'), { productId, qty: 1 }]);
    setGoods([...goods, { productId, name, unit }]);
  }

  function takeInColleagues(now: StandingOrderDetail, before: StandingOrderDetail): string[] {
    const typed = form.getValues();
    const all = eachOnce([...goods, ...goodsNamedIn(now)]);
    const theirs = linesFor(all, wantedOn(typed.day, now));
    const lists = {
      theirs,
      mine: linesFor(all, typed.lines),
      before: linesFor(all, wantedOn(typed.day, before)),
    };
    setGoods(all);
    form.setValue(
      'lines',
      mergeEdits(
        lists,
        ({ productId }) => productId,
        ({ qty }) => qty,
      ),
    );
    const named = all.map(({ name }, index) => ({ name, qty: theirs[index]?.qty ?? 0 }));
    return [lineWords(t('common:goodsOfDay'), named)];
  }

  return (
    <FormDialog
      title={t('changeDay')}
      message={t('changeMessage')}
      confirmLabel={t('common:save')}
      form={form}
      editing={versionedDays.parse({ plan })}
      onChangedMeanwhile={(now, before) => takeInColleagues(now.plan, before.plan)}
      onSubmit={(values, version) => write(standingOrderApi.changeStandingDay, { ...values, version })}
      onClose={onClose}
    >
      <DayField name="day" label={t('common:date')} earliest={today()} />
      {goods.map(({ productId, name, unit }, index) => (
        <QuantityField key={productId} name={`lines.${index}.qty`} label={name} unit={unit} blank={0} />
      ))}
      <Button compact kind="second" icon="add" label={t('addProduct')} onPress={() => setPicking(true)} />
      {picking && (
        <ProductPicker
          onPick={(product) => add({ ...product, productId: product.id })}
          onClose={() => setPicking(false)}
        />
      )}
    </FormDialog>
  );
}
