// Marks a delivery delivered, with the money taken and a note of proof.
import { deliveryApi } from '@pedhi/core/api/deliveries';
import type { DeliveryDetail } from '@pedhi/core/api/delivery-records';
import { DOOR_METHODS } from '@pedhi/core/rules/delivery-states';
import { formatRupees } from '@pedhi/core/rules/money';
import type { ReactElement } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { ChoiceField } from '@/src/components/form/choice-fields';
import { FormDialog } from '@/src/components/form/form-dialog';
import { MoneyField } from '@/src/components/form/number-fields';
import { TextField } from '@/src/components/form/text-field';
import { useSchemaForm } from '@/src/components/form/use-schema-form';
import { useOutcomes } from './use-outcomes';

interface DeliveredDialogProps {
  delivery: DeliveryDetail;
  onClose: () => void;
}

export function DeliveredDialog({ delivery, onClose }: DeliveredDialogProps): ReactElement {
  const { t } = useTranslation(['deliveries', 'common']);
  const { deliver } = useOutcomes();
  const due = delivery.amountDue;
  const form = useSchemaForm(deliveryApi.deliver.input, { id: delivery.id, collected: due, method: 'cash' });
  const collected = useWatch({ control: form.control, name: 'collected' });
  return (
    <FormDialog
      title={delivery.place.name}
      confirmLabel={t('markDelivered')}
      form={form}
      onSubmit={(report) => deliver(delivery, report)}
      onClose={onClose}
    >
      <MoneyField
        name="collected"
        label={t('amountCollected')}
        blank={0}
        hint={t('collectedHint', { due: formatRupees(due) })}
        warning={collected > due ? t('excessWarning', { excess: formatRupees(collected - due) }) : undefined}
      />
      {collected > 0 && (
        <ChoiceField
          name="method"
          label={t('paidBy')}
          options={DOOR_METHODS.map((value) => ({ value, label: t(`common:method.${value}`) }))}
        />
      )}
      <TextField name="proofNote" label={t('proofNote')} placeholder={t('proofExample')} optional />
    </FormDialog>
  );
}
