// Adds or edits a standing order.
import type { CheckedInputOf } from '@pedhi/core/api/endpoint';
import type { Product } from '@pedhi/core/api/catalogue/products';
import { type NamedGoods, type StandingOrder, standingOrderApi } from '@pedhi/core/api/field/standing-orders';
import { addDays, type Day } from '@pedhi/core/rules/calendar';
import { mergeEdits } from '@pedhi/core/rules/merge-edits';
import { type ReactElement, useState } from 'react';
import { useFieldArray, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { useRead } from '@/src/api/use-read';
import { useWrite } from '@/src/api/use-write';
import { Button, IconButton } from '@/src/components/button';
import { Card, Section } from '@/src/components/card';
import { ManyChoicesField, Switch } from '@/src/components/form/choice-fields';
import { useField } from '@/src/components/form/field';
import { FormScreen } from '@/src/components/form/form-screen';
import { QuantityField } from '@/src/components/form/number-fields';
import { DayField } from '@/src/components/form/picker-fields';
import { isSame, useLineWords, type Versioned } from '@/src/components/form/use-editing';
import { useSchemaForm } from '@/src/components/form/use-schema-form';
import { Column, Row } from '@/src/components/layout';
import { ReadScreen } from '@/src/components/read-states';
import { goBack } from '@/src/components/screen';
import { Text } from '@/src/components/text';
import { useToast } from '@/src/components/toast';
import { CustomerField } from '@/src/features/catalogue/customers/customer-field';
import { StaffField } from '@/src/features/team/members/staff-field';
import { ProductPicker } from '@/src/features/catalogue/products/product-picker';
import { WEEK } from '@/src/features/field/routes/repeat-badge';
import { useFormat } from '@/src/i18n/use-format';
import { tomorrow } from './use-plan-words';

type Goods = Pick<NamedGoods, 'name' | 'unit'>;

function EveryOtherDayFields({ name }: { name: string }): ReactElement {
  const { t } = useTranslation('standingOrders');
  const { value, setValue } = useField<Day>(name, { label: t('everyOtherDay'), show: useFormat().day });
  const startsOn = useWatch({ name: 'startsOn' }) as Day;
  const first = startsOn > tomorrow() ? startsOn : tomorrow();
  return (
    <>
      <Switch label={t('everyOtherDay')} value={!!value} onChange={(on) => setValue(on ? first : null)} />
      {!!value && <DayField name={name} label={t('firstDay')} />}
    </>
  );
}

function LineCard({
  goods: { name, unit },
  index,
  onRemove,
}: {
  goods: Goods;
  index: number;
  onRemove: () => void;
}): ReactElement {
  const { t } = useTranslation(['standingOrders', 'routes', 'common']);
  return (
    <Column role="group" aria-label={name}>
      <Card gap="sm">
        <Row spread>
          <Text type="strong">{name}</Text>
          <IconButton icon="trash-outline" label={t('removeLine', { name })} onPress={onRemove} />
        </Row>
        <QuantityField name={`lines.${index}.qty`} label={t('common:quantity')} unit={unit} />
        <ManyChoicesField
          name={`lines.${index}.weekdays`}
          label={t('days')}
          options={WEEK.map((value) => ({ value, label: t(`routes:weekday.${value}`) }))}
        />
        <EveryOtherDayFields name={`lines.${index}.everyOtherDayFrom`} />
      </Card>
    </Column>
  );
}

interface StandingFormProps {
  title: string;
  start: Partial<StandingOrder> & Versioned;
  onSave: (
    values: CheckedInputOf<typeof standingOrderApi.createStandingOrder>,
    version?: number,
  ) => Promise<unknown>;
}

function StandingForm({ title, start, onSave }: StandingFormProps): ReactElement {
  const { t } = useTranslation('standingOrders');
  const toast = useToast();
  const wordLines = useLineWords();
  const { customerId, assignedTo, startsOn = tomorrow(), lines: startLines = [] } = start;
  const form = useSchemaForm(standingOrderApi.createStandingOrder.input, {
    customerId,
    assignedTo,
    startsOn,
    lines: startLines,
  });
  const lines = useFieldArray({ control: form.control, name: 'lines' });
  const [goods, setGoods] = useState(
    () => new Map<string, Goods>(startLines.map((line) => [line.productId, line])),
  );
  const [picking, setPicking] = useState(false);

  // A product added again is for the days that its other lines leave free.
  function add(product: Product): void {
    const others = form.getValues('lines').filter(({ productId }) => productId === product.id);
    const taken = others.flatMap(({ weekdays }) => weekdays);
    const alternate = others.find(({ everyOtherDayFrom }) => everyOtherDayFrom);
    const rhythm = alternate?.everyOtherDayFrom
      ? { weekdays: alternate.weekdays, everyOtherDayFrom: addDays(alternate.everyOtherDayFrom, 1) }
      : { weekdays: WEEK.filter((weekday) => !taken.includes(weekday)), everyOtherDayFrom: null };
    setGoods(new Map(goods).set(product.id, product));
    lines.append({ productId: product.id, qty: 1, ...rhythm }, { shouldFocus: false });
  }

  function takeLines({ lines: now = [] }: typeof start, { lines: before = [] }: typeof start): string[] {
    if (isSame(now, before)) return [];
    const lists = { before, mine: form.getValues('lines'), theirs: now };
    lines.replace(
      mergeEdits(
        lists,
        ({ productId }) => productId,
        ({ qty, weekdays, everyOtherDayFrom }) => [qty, weekdays, everyOtherDayFrom ?? null],
      ),
    );
    setGoods(new Map([...goods, ...now.map((line) => [line.productId, line] as const)]));
    return [wordLines(t('usual'), now)];
  }

  return (
    <FormScreen
      title={title}
      subtitle={start.customerName}
      form={form}
      editing={start.id ? start : undefined}
      onChangedMeanwhile={takeLines}
      onSubmit={async (values, version) => {
        await onSave(values, version);
        toast(t('saved'));
        goBack();
      }}
    >
      <Card>
        {!start.id && <CustomerField name="customerId" />}
        <StaffField name="assignedTo" label={t('driver')} work="deliveries.work" optional />
        <DayField name="startsOn" label={t('startsOn')} />
      </Card>
      <Section title={t('usual')}>
        {lines.fields.map(({ id, productId }, index) => {
          const item = goods.get(productId);
          return (
            item && <LineCard key={id} goods={item} index={index} onRemove={() => lines.remove(index)} />
          );
        })}
        <Button kind="second" icon="add" label={t('addProduct')} onPress={() => setPicking(true)} />
        {lines.fields.length > 0 && (
          <Text type="caption" ink="faint">
            {t('twiceHint')}
          </Text>
        )}
      </Section>
      {picking && <ProductPicker onPick={add} onClose={() => setPicking(false)} />}
    </FormScreen>
  );
}

export function NewStandingOrderScreen({ customerId }: { customerId?: string }): ReactElement {
  const { t } = useTranslation('standingOrders');
  const write = useWrite();
  return (
    <StandingForm
      title={t('new')}
      start={{ customerId }}
      onSave={(values) => write(standingOrderApi.createStandingOrder, values)}
    />
  );
}

export function EditStandingOrderScreen({ id }: { id: string }): ReactElement {
  const { t } = useTranslation('standingOrders');
  const write = useWrite();
  const read = useRead(standingOrderApi.getStandingOrder, { id }, { current: true });
  if (!read.data) return <ReadScreen title={t('edit')} read={read} />;
  return (
    <StandingForm
      title={t('edit')}
      start={read.data}
      onSave={(values, version) => write(standingOrderApi.updateStandingOrder, { ...values, id, version })}
    />
  );
}
