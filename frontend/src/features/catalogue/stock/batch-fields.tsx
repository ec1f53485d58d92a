// The fields that describe a batch, and the field that chooses one for a sale.
import { godownApi, type StockLevel } from '@pedhi/core/api/catalogue/godowns';
import type { BatchDetails } from '@pedhi/core/api/catalogue/stock';
import type { Day } from '@pedhi/core/rules/calendar';
import { addQuantities } from '@pedhi/core/rules/quantity';
import { freeOf, hasExpired } from '@pedhi/core/rules/stock-lots';
import { groupsOf } from '@pedhi/core/rules/tax-sums';
import { parseExpiry } from '@pedhi/core/rules/typed-expiry';
import { type ReactElement, useState } from 'react';
import { useFormContext, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { useRead } from '@/src/api/use-read';
import { useMember } from '@/src/auth/use-session';
import { Button } from '@/src/components/button';
import { Field, useField } from '@/src/components/form/field';
import { MoneyField } from '@/src/components/form/number-fields';
import { PickerField } from '@/src/components/form/picker-fields';
import { TextField } from '@/src/components/form/text-field';
import { InputBox } from '@/src/components/input-box';
import { Row } from '@/src/components/layout';
import { localList } from '@/src/components/paged-list';
import { PickerDialog } from '@/src/components/picker-dialog';
import { useSearch } from '@/src/components/search-box';
import { today, useFormat } from '@/src/i18n/use-format';
import { useLotWords } from './lot-words';

export function useKeepsBatches(): boolean {
  return useMember().business.tradeFeatures.includes('batches');
}

/** Typed as the pack prints it. What cannot be read stays in the form as text, so that its check fails. */
export function ExpiryField({ name }: { name: string }): ReactElement {
  const { t } = useTranslation('stock');
  const format = useFormat();
  const { value, setValue, error, attach } = useField<Day>(name, { label: t('expiry'), show: format.day });
  const [typed, setTyped] = useState('');
  const read = (text: string): string | null => (text.trim() ? (parseExpiry(text) ?? text) : null);
  const day = value && parseExpiry(value);
  const text = read(typed) === (value ?? null) ? typed : (value?.split('-').reverse().join('/') ?? '');
  return (
    <Field
      grow
      optional
      label={t('expiry')}
      hint={day ? format.day(day) : t('expiryHint')}
      warning={hasExpired(day, today()) ? t('alreadyExpired') : undefined}
      error={error && t('expiryUnread')}
    >
      <InputBox
        ref={attach}
        label={t('expiry')}
        keyboardType="numbers-and-punctuation"
        value={text}
        invalid={!!error}
        onChangeText={(next) => {
          setTyped(next);
          setValue(read(next));
        }}
      />
    </Field>
  );
}

/** `path` is where the batch lies in the form, with its closing dot. */
export function BatchDetailFields({ path = '' }: { path?: string }): ReactElement {
  const { t } = useTranslation('stock');
  return (
    <>
      <Row wrap gap="md" align="flex-start">
        <TextField
          grow
          name={`${path}number`}
          label={t('batchNumber')}
          autoCapitalize="characters"
          maxLength={40}
        />
        <ExpiryField name={`${path}expiresOn`} />
      </Row>
      <Row wrap gap="md" align="flex-start">
        <MoneyField grow optional name={`${path}mrp`} label={t('mrp')} />
        <MoneyField grow optional name={`${path}price`} label={t('batchPrice')} hint={t('batchPriceHint')} />
      </Row>
    </>
  );
}

/** The optional batch of goods that come in. Shows nothing in a business that keeps no batches. */
export function BatchFields({ name, addLabel }: { name: string; addLabel?: string }): ReactElement | null {
  const { t } = useTranslation('stock');
  const { setValue, unregister } = useFormContext();
  const batch = useWatch({ name }) as BatchDetails | null | undefined;
  if (!useKeepsBatches()) return null;
  if (!batch)
    return (
      <Button
        compact
        kind="quiet"
        icon="add"
        label={addLabel ?? t('addBatch')}
        onPress={() => setValue(name, { number: '' })}
      />
    );
  function drop(): void {
    unregister(name);
    setValue(name, null);
  }
  return (
    <>
      <BatchDetailFields path={`${name}.`} />
      <Button compact kind="quiet" icon="close" label={t('noBatch')} onPress={drop} />
    </>
  );
}

interface BatchChoiceProps {
  name: string;
  productId: string;
  onChosen?: (batch: StockLevel) => void;
}

/** Shows nothing for a product with no batch to sell. */
export function BatchChoiceField({ name, productId, onChosen }: BatchChoiceProps): ReactElement | null {
  const { t } = useTranslation('stock');
  const format = useFormat();
  const words = useLotWords();
  const search = useSearch();
  const { value, setValue, error } = useField<string>(name, { label: t('batch') });
  const stock = useRead(godownApi.getProductStock, { id: productId }, { enabled: useKeepsBatches() }).data;
  const saleable =
    stock?.levels.filter(({ batchId, condition }) => batchId && condition === 'saleable') ?? [];
  const batches = groupsOf(saleable, ({ batchId }) => batchId ?? '').map((lots) => ({
    ...lots[0],
    free: addQuantities(...lots.map(freeOf)),
  }));
  if (!stock || (batches.length === 0 && !value)) return null;
  const wanted = search.text.trim().toUpperCase();
  const chosen = batches.find(({ batchId }) => batchId === value);
  return (
    <PickerField
      optional
      label={t('batch')}
      hint={chosen ? words.details(chosen) : t('earliestFirst')}
      shown={value && (chosen?.batchNumber ?? t('none.on_hand'))}
      error={error}
      onClear={() => setValue(null)}
      renderPicker={(close) => (
        <PickerDialog
          title={t('batch')}
          search={search}
          list={localList(batches.filter(({ batchNumber }) => batchNumber?.includes(wanted)))}
          keyOf={({ batchId }) => batchId ?? ''}
          rowOf={(batch) => ({
            title: batch.batchNumber ?? '',
            subtitle: words.details(batch),
            amount: format.quantity(batch.free, stock.unit),
            selected: batch === chosen,
          })}
          onPick={(batch) => {
            setValue(batch.batchId);
            onChosen?.(batch);
          }}
          onClose={close}
        />
      )}
    />
  );
}
