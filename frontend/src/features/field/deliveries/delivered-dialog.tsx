// Marks a delivery delivered: the goods accepted, the empties, the money taken and a note of proof.
import { type DoorReport, refuseDelivery } from '@pedhi/core/api/field/deliveries';
import type { DeliveryDetail } from '@pedhi/core/api/field/delivery-records';
import { usualCounts } from '@pedhi/core/rules/doorstep';
import { formatRupees } from '@pedhi/core/rules/money';
import * as field from '@pedhi/core/api/fields';
import { type ReactElement, useState } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import type { z } from 'zod';
import { Refused } from '@/src/api/client';
import { Chip } from '@/src/components/chips';
import { Switch } from '@/src/components/form/choice-fields';
import { FormDialog } from '@/src/components/form/form-dialog';
import { MoneyField } from '@/src/components/form/number-fields';
import { TextField } from '@/src/components/form/text-field';
import { useSchemaForm } from '@/src/components/form/use-schema-form';
import { Divider, Row } from '@/src/components/layout';
import { today, useLanguage } from '@/src/i18n/use-format';
import { doorMoney, DoorWayFields, toDoorMoney } from '@/src/features/billing/payments/door-money';
import { AcceptedGoods } from './accepted-goods';
import { lessRefused } from './as-delivered';
import { ContainerCounts, type Counting } from './container-counts';
import { useOutcomes } from './use-outcomes';

const doorForm = doorMoney.safeExtend({ proofNote: field.note });

interface DeliveredDialogProps {
  delivery: DeliveryDetail;
  counting: Counting;
  onDone: () => void;
  onClose: () => void;
}

export function DeliveredDialog({ delivery, counting, onDone, onClose }: DeliveredDialogProps): ReactElement {
  const { t } = useTranslation(['deliveries', 'common']);
  const language = useLanguage();
  const { deliver } = useOutcomes(onDone);
  const form = useSchemaForm(doorForm, {
    collected: delivery.amountDue,
    way: 'cash',
    chequeDate: today(),
  });
  const collected = useWatch({ control: form.control, name: 'collected' });
  const [refused, setRefused] = useState<DoorReport['refused']>();
  const accepted = lessRefused(delivery, refused);
  const due = accepted.amountDue;
  const allDue = due + delivery.earlierDues;

  function turnAway(goods: DoorReport['refused']): void {
    setRefused(goods);
    // An amount that the driver has typed stays as it is.
    if (collected === due || collected === allDue)
      form.setValue('collected', collected - due + lessRefused(delivery, goods).amountDue);
  }

  function submit(values: z.output<typeof doorForm>): Promise<void> {
    // Said here, because with no signal the server would say it only hours later.
    if (accepted.lines.every(({ qty, refusedQty }) => refusedQty === qty))
      throw new Refused(400, refuseDelivery.nothing_accepted().toBody(language));
    return deliver(delivery, {
      ...toDoorMoney(values),
      proofNote: values.proofNote,
      refused,
      swaps: usualCounts(accepted, counting.counts),
    });
  }

  const amountChip = (label: string, amount: number): ReactElement => (
    <Chip
      label={label}
      chosen={collected === amount}
      onPress={() => form.setValue('collected', collected === amount ? due : amount)}
    />
  );
  return (
    <FormDialog
      title={delivery.place.name}
      confirmLabel={t('markDelivered')}
      form={form}
      onSubmit={submit}
      onClose={onClose}
    >
      <Switch label={t('inPart')} value={!!refused} onChange={(on) => turnAway(on ? [] : undefined)} />
      {refused && <AcceptedGoods lines={accepted.lines} onChange={turnAway} />}
      <Divider />
      <ContainerCounts delivery={accepted} counting={counting} />
      <MoneyField
        name="collected"
        label={t('amountCollected')}
        blank={0}
        hint={t('collectedHint', { due: formatRupees(due) })}
        warning={
          collected > allDue ? t('excessWarning', { excess: formatRupees(collected - allDue) }) : undefined
        }
      />
      {allDue > 0 && (
        <Row wrap>
          {due > 0 && amountChip(t('onCredit'), 0)}
          {allDue > due && amountChip(t('withEarlierDues', { amount: formatRupees(allDue) }), allDue)}
        </Row>
      )}
      <DoorWayFields collected={collected} payer={`${delivery.orderNumber} ${delivery.place.name}`} />
      <TextField name="proofNote" label={t('proofNote')} hint={t('proofExample')} optional />
    </FormDialog>
  );
}
