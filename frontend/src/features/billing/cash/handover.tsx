// A hand-over of cash: the dialog that records one, and its row in the history.
import { cashApi, type CashHolder, type Handover } from '@pedhi/core/api/billing/cash';
import { formatRupees } from '@pedhi/core/rules/money';
import type { ReactElement } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { useWrite } from '@/src/api/use-write';
import { Badge } from '@/src/components/badge';
import { SwitchField } from '@/src/components/form/choice-fields';
import { FormDialog } from '@/src/components/form/form-dialog';
import { MoneyField } from '@/src/components/form/number-fields';
import { TextField } from '@/src/components/form/text-field';
import { useSchemaForm } from '@/src/components/form/use-schema-form';
import { ListRow } from '@/src/components/list-row';
import { Tile, Tiles } from '@/src/components/tile';
import { useToast } from '@/src/components/toast';
import { useFormat } from '@/src/i18n/use-format';

const count = cashApi.receiveCash.input.omit({ id: true, expected: true });

/** "₹50 short" or "₹50 extra"; undefined when the two match. */
function useDifference(expected: number, counted: number | null | undefined): string | undefined {
  const { t } = useTranslation('cash');
  const short = expected - (counted ?? expected);
  return short ? t(short > 0 ? 'short' : 'extra', { amount: formatRupees(Math.abs(short)) }) : undefined;
}

export function HandoverDialog({
  holder,
  onClose,
}: {
  holder: CashHolder;
  onClose: () => void;
}): ReactElement {
  const { t } = useTranslation(['cash', 'common']);
  const write = useWrite();
  const toast = useToast();
  const form = useSchemaForm(count, { carry: true });
  const difference = useDifference(holder.held, useWatch({ control: form.control, name: 'counted' }));
  return (
    <FormDialog
      title={t('receiveFrom', { name: holder.name })}
      message={holder.held <= 0 ? t('unsyncedHint') : undefined}
      confirmLabel={t('receive')}
      form={form}
      onSubmit={async (values) => {
        await write(cashApi.receiveCash, { ...values, id: holder.id, expected: holder.held });
        toast(t('received', { amount: formatRupees(values.counted) }));
      }}
      onClose={onClose}
    >
      <Tiles>
        <Tile label={t('expected')} value={formatRupees(holder.held)} />
      </Tiles>
      <MoneyField name="counted" label={t('counted')} warning={difference} autoFocus />
      {!!difference && <SwitchField name="carry" label={t('carry')} hint={t('carryHint')} />}
      <TextField name="note" label={t('common:note')} optional />
    </FormDialog>
  );
}

export function HandoverRow({ handover }: { handover: Handover }): ReactElement {
  const { t } = useTranslation('cash');
  const format = useFormat();
  const { counted, carried, corrected, note, receivedByName, at } = handover;
  const expected = handover.expected + (corrected || 0);
  const difference = useDifference(expected, counted);
  return (
    <ListRow
      icon={difference ? 'alert' : 'checkmark'}
      tone={difference ? 'warning' : 'accent'}
      title={format.moment(at)}
      subtitle={[t('receivedBy', { name: receivedByName }), note].filter(Boolean).join(' · ')}
      amount={formatRupees(counted)}
      amountCaption={difference && t('ofExpected', { amount: formatRupees(expected) })}
      badges={
        <>
          <Badge label={difference ?? t('exact')} tone={difference ? 'warning' : 'accent'} />
          {!!corrected && <Badge label={t('corrected')} />}
          {!!difference && <Badge label={t(carried === 0 ? 'settled' : 'carried')} />}
        </>
      }
    />
  );
}
