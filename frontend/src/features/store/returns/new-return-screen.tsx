// A manager asks for a return or an exchange on a customer's behalf.
import { returnApi, type Returnable } from '@pedhi/core/api/store/returns';
import { likelyQty, RETURN_TYPES } from '@pedhi/core/rules/returns';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { useRead } from '@/src/api/use-read';
import { useWrite } from '@/src/api/use-write';
import { Card, Section } from '@/src/components/card';
import { ChoiceField } from '@/src/components/form/choice-fields';
import { FormScreen } from '@/src/components/form/form-screen';
import { QuantityField } from '@/src/components/form/number-fields';
import { TextField } from '@/src/components/form/text-field';
import { useSchemaForm } from '@/src/components/form/use-schema-form';
import { ReadScreen } from '@/src/components/read-states';
import { useFormat } from '@/src/i18n/use-format';
import { SwapField } from './swap-field';

function ReturnForm({
  orderId,
  returnable: { orderNumber, lastDay, lines },
}: {
  orderId: string;
  returnable: Returnable;
}): ReactElement {
  const { t } = useTranslation(['returns', 'common']);
  const format = useFormat();
  const write = useWrite();
  const form = useSchemaForm(returnApi.requestReturn.input, {
    orderId,
    type: 'return',
    lines: lines.map(({ position, productId }) => ({
      position,
      qty: likelyQty(lines),
      forProductId: productId,
    })),
  });
  const [type, asked] = useWatch({ control: form.control, name: ['type', 'lines'] });
  const hasSizes = lines.some(({ swaps }) => swaps.length > 0);
  const reasons = [
    ...(hasSizes ? [t('reason.size')] : []),
    t('reason.damaged'),
    t('reason.wrong'),
    t('reason.unwanted'),
  ];
  return (
    <FormScreen
      title={t('new')}
      subtitle={t('openUntil', { number: orderNumber, day: format.day(lastDay) })}
      form={form}
      submitLabel={t('saveRequest')}
      onSubmit={async (values) => {
        const asShown = values.lines.map((line, index) => ({
          ...line,
          shownExtra: lines[index]?.swaps.find(({ productId }) => productId === line.forProductId)?.extra,
        }));
        const { id } = await write(returnApi.requestReturn, { ...values, lines: asShown });
        router.replace(`/return/${id}`);
      }}
    >
      <Section title={t('goods')}>
        <Card>
          {lines.map(({ position, name, qty, unit }, index) => (
            <QuantityField
              key={position}
              name={`lines.${index}.qty`}
              label={name}
              hint={t('upTo', { qty: format.quantity(qty, unit) })}
              unit={unit}
              blank={0}
            />
          ))}
        </Card>
      </Section>
      <Card>
        <ChoiceField
          name="type"
          label={t('wants')}
          options={RETURN_TYPES.map((value) => ({ value, label: t(`type.${value}`) }))}
        />
        {lines.map(
          (line, index) =>
            type === 'exchange' &&
            line.swaps.length > 0 &&
            !!asked[index]?.qty && (
              <SwapField key={line.position} name={`lines.${index}.forProductId`} line={line} />
            ),
        )}
        <ChoiceField
          quiet
          name="reason"
          label={t('common:usualReasons')}
          options={reasons.map((label) => ({ value: label, label }))}
        />
        <TextField name="reason" label={t('common:reason')} multiline />
      </Card>
    </FormScreen>
  );
}

export function NewReturnScreen({ orderId }: { orderId: string }): ReactElement {
  const { t } = useTranslation('returns');
  const read = useRead(returnApi.getReturnable, { id: orderId });
  if (!read.data) return <ReadScreen title={t('new')} read={read} />;
  // The form's rows go by index, so it starts again if a refresh brings other lines.
  return (
    <ReturnForm
      key={read.data.lines.map(({ position }) => position).join()}
      orderId={orderId}
      returnable={read.data}
    />
  );
}
