// What a customer rings up to ask for: nothing for some days, or something else on one.
import {
  type NamedGoods,
  standingOrderApi,
  type StandingOrderDetail,
} from '@pedhi/core/api/field/standing-orders';
import type { Day } from '@pedhi/core/rules/calendar';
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
  const [goods, setGoods] = useState(() =>
    eachOnce([plan, ...plan.changes, ...plan.days].flatMap(({ lines }) => lines)),
  );
  const linesOn = (date: Day): Wanted[] => {
    const wanted = plan.days.find((coming) => coming.day === date)?.lines ?? goodsFor(date, plan);
    return goods.map(
      ({ productId }) => wanted.find((line) => line.productId === productId) ?? { productId, qty: 0 },
    );
  };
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

  return (
    <FormDialog
      title={t('changeDay')}
      message={t('changeMessage')}
      confirmLabel={t('common:save')}
      form={form}
      onSubmit={(values) => write(standingOrderApi.changeStandingDay, values)}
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
