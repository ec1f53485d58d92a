// The lines of a blank invoice. Only the one being typed, and any with a mistake, shows its fields.
import { type Product, productApi } from '@pedhi/core/api/catalogue/products';
import { formatRupees } from '@pedhi/core/rules/money';
import { chargesGst, lineAmount, type Seller } from '@pedhi/core/rules/pricing';
import { type ReactElement, useState } from 'react';
import { useFieldArray, useFormState, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { useCan, useMember } from '@/src/auth/use-session';
import { Button, IconButton } from '@/src/components/button';
import { Card, Section } from '@/src/components/card';
import { SwitchField } from '@/src/components/form/choice-fields';
import { Beside, Row } from '@/src/components/layout';
import { ListRow } from '@/src/components/list-row';
import { Text } from '@/src/components/text';
import { ProductPicker } from '@/src/features/catalogue/products/product-picker';
import { PlaceField } from '@/src/features/catalogue/stock/places';
import { useFormat } from '@/src/i18n/use-format';
import { LineFields } from './line-fields';
import { readableLine, type TypedInvoice, type TypedLine } from './typed-lines';
import { keyOfLine } from './typed-sale';
import { useCustomerPrices } from './use-customer-prices';
import type { Quoted } from './use-sale-quote';

export function emptyLine(seller: Seller): TypedLine {
  return {
    description: '',
    hsn: '',
    unit: 'pcs',
    qty: 1,
    discount: 0,
    priceIncludesTax: false,
    untaxedKind: 'exempt',
    gstRate: chargesGst(seller) ? undefined : 0,
  };
}

export function productLine({ id, name, price, hsn, unit, gstRate, priceIncludesTax }: Product): TypedLine {
  return {
    productId: id,
    description: name,
    unitPrice: price,
    listPrice: { unitPrice: price, priceIncludesTax },
    qty: 1,
    discount: 0,
    hsn,
    unit,
    gstRate,
    priceIncludesTax,
  };
}

interface LinesEditorProps {
  /** A counter sale's lines as the server has priced them. */
  quoted?: Quoted<string>['figures'];
}

interface LineCardProps extends LinesEditorProps {
  index: number;
  open: boolean;
  onOpen: () => void;
  onRemove: () => void;
}

function LineCard({ quoted, index, open, onOpen, onRemove }: LineCardProps): ReactElement {
  const { t } = useTranslation(['invoices', 'schemes', 'common']);
  const format = useFormat();
  const path = `lines.${index}` as const;
  const line = useWatch<TypedInvoice, typeof path>({ name: path }) ?? {};
  const figures = readableLine(line);
  const priced = quoted?.get(keyOfLine(line, index));
  const amount = formatRupees(priced?.amount ?? lineAmount(figures));
  const remarks = (
    priced?.remarks ?? [figures.discount && t('common:amountOff', { amount: formatRupees(figures.discount) })]
  ).filter(Boolean);
  const terms = [
    `${format.quantity(figures.qty, line.unit ?? 'pcs')} × ${priced?.rate ?? formatRupees(figures.unitPrice)}`,
    ...remarks,
  ].join(' · ');
  const numbered = t('itemNumber', { number: index + 1 });

  if (!open)
    return <ListRow title={line.description || numbered} subtitle={terms} amount={amount} onPress={onOpen} />;
  return (
    <Card>
      <Row gap="md">
        <Beside grow align="center" end={<Text type="amount">{amount}</Text>}>
          <Text type="strong">{line.productId ? line.description : numbered}</Text>
        </Beside>
        <IconButton icon="trash-outline" label={`${t('common:remove')}: ${numbered}`} onPress={onRemove} />
      </Row>
      {!!priced && !!line.productId && remarks.length > 0 && (
        <Text type="caption" ink="accent">
          {terms}
        </Text>
      )}
      <LineFields path={path} line={line} isQuoted={!!quoted && !!line.productId} />
      {(priced?.hasScheme || line.noScheme !== undefined) && (
        <SwitchField name={`${path}.noScheme`} label={t('schemes:noScheme')} />
      )}
    </Card>
  );
}

function StockFields(): ReactElement {
  const { t } = useTranslation('stock');
  const fromStock = useWatch<TypedInvoice, 'fromStock'>({ name: 'fromStock' });
  return (
    <Card>
      <SwitchField name="fromStock" label={t('fromStock')} hint={t('fromStockHint')} />
      {fromStock && <PlaceField name="placeId" label={t('takenFrom')} none={t('anyGodown')} />}
    </Card>
  );
}

export function LinesEditor({ quoted }: LinesEditorProps): ReactElement {
  const { t } = useTranslation(['invoices', 'common']);
  const { business } = useMember();
  const hasProducts = useCan()(productApi.listProducts);
  const { fields, append, remove } = useFieldArray<TypedInvoice>({ name: 'lines' });
  useCustomerPrices(fields);
  const { errors } = useFormState<TypedInvoice>();
  const [open, setOpen] = useState([0]);
  const [picking, setPicking] = useState(false);
  // A line opened by a mistake stays open while it is being mended.
  const mistaken = [...fields.keys()].filter((index) => errors.lines?.[index] && !open.includes(index));
  if (mistaken.length > 0) setOpen([...open, ...mistaken]);

  function add(line: TypedLine): void {
    setOpen([fields.length]);
    append(line, { focusName: `lines.${fields.length}.${line.productId ? 'qty' : 'description'}` });
  }

  function drop(index: number): void {
    setOpen([]);
    remove(index);
  }

  return (
    <Section title={t('common:items')}>
      {fields.map(({ id }, index) => (
        <LineCard
          key={id}
          quoted={quoted}
          index={index}
          open={open.includes(index)}
          onOpen={() => setOpen([index])}
          onRemove={() => drop(index)}
        />
      ))}
      <Row wrap>
        {hasProducts && (
          <Button
            grow
            kind="second"
            icon="cube-outline"
            label={t('addProduct')}
            onPress={() => setPicking(true)}
          />
        )}
        <Button
          grow
          kind={hasProducts ? 'quiet' : 'second'}
          icon="add"
          label={t(hasProducts ? 'addOtherItem' : 'addItem')}
          onPress={() => add(emptyLine(business))}
        />
      </Row>
      {fields.some(({ productId }) => productId) && <StockFields />}
      {picking && (
        <ProductPicker onPick={(product) => add(productLine(product))} onClose={() => setPicking(false)} />
      )}
    </Section>
  );
}
