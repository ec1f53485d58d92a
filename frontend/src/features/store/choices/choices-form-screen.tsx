// Makes or changes the sizes and colours of a listing, from new products and from those that exist.
import { choiceApi, type ListingChoices, type ShownChoice } from '@pedhi/core/api/store/choices';
import {
  choiceLabel,
  choiceName,
  choiceSku,
  fillCombinations,
  guessChoice,
  optionsOf,
  skuStem,
} from '@pedhi/core/rules/choices';
import type { Unit } from '@pedhi/core/rules/quantity';
import { type ReactElement, useState } from 'react';
import { useFieldArray, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import type { z } from 'zod';
import { useRead } from '@/src/api/use-read';
import { useWrite } from '@/src/api/use-write';
import { Button, IconButton } from '@/src/components/button';
import { Card, Section } from '@/src/components/card';
import { ConfirmButton } from '@/src/components/confirm-dialog';
import { FormScreen } from '@/src/components/form/form-screen';
import { MoneyField, QuantityField } from '@/src/components/form/number-fields';
import { TextField } from '@/src/components/form/text-field';
import { useSchemaForm } from '@/src/components/form/use-schema-form';
import { Column, Row } from '@/src/components/layout';
import { ReadScreen } from '@/src/components/read-states';
import { goBack } from '@/src/components/screen';
import { Text } from '@/src/components/text';
import { useToast } from '@/src/components/toast';
import { ProductPicker } from '@/src/features/catalogue/products/product-picker';
import { useFormat } from '@/src/i18n/use-format';
import { CombinationsDialog, type Options } from './combinations-dialog';

const { input: newChoices } = choiceApi.setChoices;

/** `stock` is shown for a product that exists, and never sent. */
type TypedChoice = z.input<typeof newChoices>['choices'][number] & { stock?: number };

function rowOf(
  choice: Pick<ShownChoice, 'productId' | 'size' | 'colour' | 'sku' | 'price' | 'stock'>,
): TypedChoice {
  const { productId, size, colour, sku, price, stock } = choice;
  return { productId, size, colour, sku, price, stock };
}

function ChoiceFields({
  index,
  unit,
  onRemove,
}: {
  index: number;
  unit: Unit;
  onRemove: () => void;
}): ReactElement {
  const { t } = useTranslation(['choices', 'common']);
  const format = useFormat();
  const path = `choices.${index}`;
  const { productId, stock = 0, ...choice } = (useWatch({ name: path }) ?? {}) as TypedChoice;
  const label = choiceLabel(choice) || t('unnamed');
  return (
    <Card gap="sm">
      <Column gap="sm" role="group" aria-label={label}>
        <Row>
          <Column grow gap="none">
            <Text type="strong">{label}</Text>
            <Text type="caption" ink="secondary">
              {productId ? t('inStock', { qty: format.quantity(stock, unit) }) : t('newProduct')}
            </Text>
          </Column>
          <IconButton icon="close" label={`${t('common:remove')}: ${label}`} onPress={onRemove} />
        </Row>
        <Row wrap align="flex-start">
          <TextField grow name={`${path}.colour`} label={t('colour')} autoCapitalize="words" />
          <TextField grow name={`${path}.size`} label={t('size')} autoCapitalize="characters" />
          <MoneyField grow name={`${path}.price`} label={t('price')} />
          {!productId && (
            <QuantityField grow name={`${path}.openingStock`} label={t('stock')} unit={unit} blank={0} />
          )}
          <TextField grow name={`${path}.sku`} label="SKU" autoCapitalize="characters" autoCorrect={false} />
        </Row>
      </Column>
    </Card>
  );
}

function ChoicesForm({ listing }: { listing: ListingChoices }): ReactElement {
  const { t } = useTranslation('choices');
  const write = useWrite();
  const toast = useToast();
  const { product, lookalikes, unit } = listing;
  const id = product.productId;
  const itself = lookalikes.find(({ productId }) => productId === id) ?? product;
  const form = useSchemaForm(newChoices, {
    id,
    name: listing.name,
    choices: (listing.choices.length > 0 ? listing.choices : [itself]).map(rowOf),
  });
  const { fields, append, remove, replace } = useFieldArray({ control: form.control, name: 'choices' });
  const name = useWatch({ control: form.control, name: 'name' });
  const [adding, setAdding] = useState<'combinations' | 'product'>();
  const isAbsent = ({ productId }: { productId: string }): boolean =>
    fields.every((row) => row.productId !== productId);
  const others = lookalikes.filter(isAbsent);
  const add = (rows: TypedChoice[]): void => append(rows, { shouldFocus: false });

  function addCombinations({ sizes, colours }: Options): void {
    const { rows, missing } = fillCombinations(form.getValues('choices'), sizes, colours);
    const stem = skuStem(product.sku, itself);
    const price = rows[0]?.price ?? product.price;
    replace([
      ...rows,
      ...missing.map((choice) => ({ ...choice, sku: choiceSku(stem, choice), price, openingStock: 0 })),
    ]);
  }

  async function separate(): Promise<void> {
    await write(choiceApi.setChoices, { id, name: listing.name, choices: [], version: listing.version });
    form.reset();
    goBack();
  }

  return (
    <FormScreen
      title={t('title')}
      form={form}
      editing={listing}
      onChangedMeanwhile={(now, before) => {
        const theirs = now.choices.filter((choice) =>
          before.choices.every((had) => had.productId !== choice.productId),
        );
        const typed = form.getValues('choices');
        add(theirs.filter((choice) => typed.every((row) => row.productId !== choice.productId)).map(rowOf));
        return theirs.map((choice) => t('addedMeanwhile', { name: choice.name }));
      }}
      onSubmit={async (values, version) => {
        await write(choiceApi.setChoices, { ...values, version });
        toast(t('saved'));
        goBack();
      }}
    >
      <Card>
        <TextField
          name="name"
          label={t('name')}
          hint={t('nameHint', { example: choiceName(name, { colour: t('aColour'), size: 'M' }) })}
        />
        {others.length > 0 && (
          <Button
            kind="second"
            icon="albums-outline"
            label={t('addLookalikes', { total: others.length })}
            onPress={() => add(others.map(rowOf))}
          />
        )}
        <Button
          kind="second"
          icon="grid-outline"
          label={t('combine')}
          onPress={() => setAdding('combinations')}
        />
        <Button
          kind="quiet"
          icon="cube-outline"
          label={t('addExisting')}
          onPress={() => setAdding('product')}
        />
      </Card>
      <Section title={t('choices', { total: fields.length })}>
        {fields.map((row, index) => (
          <ChoiceFields key={row.id} index={index} unit={unit} onRemove={() => remove(index)} />
        ))}
        <Text type="caption" ink="secondary">
          {t(product.priceIncludesTax ? 'pricesWithTax' : 'pricesBeforeTax')} {t('copies')}
        </Text>
      </Section>
      {listing.choices.length > 0 && (
        <ConfirmButton
          kind="danger"
          label={t('separate')}
          title={t('separate.title')}
          message={t('separate.message')}
          onPress={separate}
        />
      )}
      {adding === 'combinations' && (
        <CombinationsDialog
          had={optionsOf(form.getValues('choices'))}
          onAdd={addCombinations}
          onClose={() => setAdding(undefined)}
        />
      )}
      {adding === 'product' && (
        <ProductPicker
          onPick={(picked) => {
            const row = { ...picked, ...guessChoice(picked.name), productId: picked.id };
            if (isAbsent(row)) add([rowOf(row)]);
          }}
          onClose={() => setAdding(undefined)}
        />
      )}
    </FormScreen>
  );
}

export function ChoicesFormScreen({ id }: { id: string }): ReactElement {
  const { t } = useTranslation('choices');
  const read = useRead(choiceApi.getChoices, { id }, { current: true });
  return read.data ? <ChoicesForm listing={read.data} /> : <ReadScreen title={t('title')} read={read} />;
}
