// Adds or edits a coupon.
import { type Coupon, couponApi, newCoupon } from '@pedhi/core/api/store/coupons';
import { addDays } from '@pedhi/core/rules/calendar';
import { type ReactElement, useState } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { useRead } from '@/src/api/use-read';
import { useWrite } from '@/src/api/use-write';
import { Card } from '@/src/components/card';
import { Chips } from '@/src/components/chips';
import { ConfirmButton } from '@/src/components/confirm-dialog';
import { SwitchField } from '@/src/components/form/choice-fields';
import { Field } from '@/src/components/form/field';
import { FormScreen } from '@/src/components/form/form-screen';
import { MoneyField, NumberField, PercentField } from '@/src/components/form/number-fields';
import { DayField } from '@/src/components/form/picker-fields';
import { TextField } from '@/src/components/form/text-field';
import { useSchemaForm } from '@/src/components/form/use-schema-form';
import { ReadScreen } from '@/src/components/read-states';
import { goBack } from '@/src/components/screen';
import { useToast } from '@/src/components/toast';
import { today } from '@/src/i18n/use-format';

const KINDS = ['percent', 'amount'] as const;
const USUAL_DAYS = 30;

function CouponForm({ coupon }: { coupon?: Coupon }): ReactElement {
  const { t } = useTranslation('coupons');
  const write = useWrite();
  const toast = useToast();
  const from = today();
  const form = useSchemaForm(newCoupon, coupon ?? { from, to: addDays(from, USUAL_DAYS), minimum: 0 });
  const [percent, amount] = useWatch({ control: form.control, name: ['percent', 'amount'] });
  const [chosen, setChosen] = useState<(typeof KINDS)[number]>(coupon?.amount ? 'amount' : 'percent');
  const kind = percent ? 'percent' : amount ? 'amount' : chosen;

  function chooseKind(next: typeof kind): void {
    if (next === kind) return;
    form.setValue(kind, null, { shouldDirty: true });
    setChosen(next);
  }

  async function remove(id: string): Promise<void> {
    await write(couponApi.removeCoupon, { id });
    goBack();
  }

  return (
    <FormScreen
      title={t(coupon ? 'edit' : 'new')}
      form={form}
      editing={coupon}
      onSubmit={async (fields, version) => {
        await (coupon
          ? write(couponApi.updateCoupon, { ...fields, id: coupon.id, version })
          : write(couponApi.createCoupon, fields));
        toast(t('saved'));
        goBack();
      }}
    >
      <Card>
        <TextField
          name="code"
          label={t('code')}
          hint={t('codeHint')}
          autoCapitalize="characters"
          autoCorrect={false}
        />
        <Field label={t('gives')}>
          <Chips
            label={t('gives')}
            options={KINDS.map((value) => ({ value, label: t(`kind.${value}`) }))}
            value={kind}
            onChange={chooseKind}
          />
        </Field>
        {kind === 'percent' ? (
          <PercentField name="percent" label={t('discount')} hint={t('discountHint')} />
        ) : (
          <MoneyField name="amount" label={t('discount')} hint={t('discountHint')} />
        )}
        <MoneyField name="minimum" label={t('minimum')} hint={t('minimumHint')} blank={0} />
      </Card>
      <Card>
        <DayField name="from" label={t('from')} />
        <DayField name="to" label={t('to')} />
        <NumberField
          optional
          name="maxUses"
          label={t('maxUses')}
          hint={[coupon && t('usedSoFar', { used: coupon.used }), t('maxUsesHint')].filter(Boolean).join(' ')}
          inputMode="numeric"
        />
        <SwitchField name="oncePerPhone" label={t('oncePerPhone')} />
      </Card>
      {coupon && (
        <ConfirmButton
          kind="danger"
          label={t('remove')}
          title={t('remove.title', { code: coupon.code })}
          message={t('remove.message')}
          onPress={() => remove(coupon.id)}
        />
      )}
    </FormScreen>
  );
}

export function CouponFormScreen({ id }: { id?: string }): ReactElement {
  const { t } = useTranslation('coupons');
  const read = useRead(couponApi.getCoupon, { id: id ?? '' }, { enabled: !!id, current: true });
  return id && !read.data ? <ReadScreen title={t('edit')} read={read} /> : <CouponForm coupon={read.data} />;
}
