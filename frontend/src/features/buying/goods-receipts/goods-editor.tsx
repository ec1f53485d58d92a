// The lines of a bill or a goods receipt. Only the one being typed, and any with a mistake, shows its fields.
import type { GoodsLine, PurchaseBillLine } from '@pedhi/core/api/buying/purchase-bills';
import type { Product } from '@pedhi/core/api/catalogue/products';
import { type ReactElement, type ReactNode, useState } from 'react';
import { useFieldArray, useFormState, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Button, IconButton } from '@/src/components/button';
import { Card, Section } from '@/src/components/card';
import { Beside, Column, Row } from '@/src/components/layout';
import { ListRow } from '@/src/components/list-row';
import { Text } from '@/src/components/text';
import { useGoodsWords } from '@/src/features/buying/suppliers/document-parts';
import { GoodsField } from '@/src/features/catalogue/products/goods-field';
import { ProductPicker } from '@/src/features/catalogue/products/product-picker';
import { BatchFields } from '@/src/features/catalogue/stock/batch-fields';

/** A line as the form holds it, with what is needed to show it. The form's schema drops that. */
export type TypedGoods = GoodsLine & { batch?: PurchaseBillLine['batch'] };
type Path = `lines.${number}`;

export function goodsOf({ id, name, unit, packSize }: Product): TypedGoods {
  return { productId: id, description: name, unit, packSize, qty: 0, batch: null };
}

interface GoodsEditorProps<Line> {
  lineFor: (product: Product) => Line;
  /** The fields between a line's quantity and its batch. */
  renderFields?: (path: Path, line: Line) => ReactNode;
  amountOf?: (line: Line) => string;
  /** Beside the button that adds a product. */
  children?: ReactNode;
}

interface LineCardProps<Line> extends Pick<GoodsEditorProps<Line>, 'renderFields' | 'amountOf'> {
  path: Path;
  open: boolean;
  onOpen: () => void;
  onRemove: () => void;
}

function LineCard<Line extends TypedGoods>({
  path,
  open,
  onOpen,
  onRemove,
  renderFields,
  amountOf,
}: LineCardProps<Line>): ReactElement | null {
  const { t } = useTranslation(['purchases', 'common']);
  const goodsWords = useGoodsWords();
  const line = useWatch({ name: path }) as Line | undefined;
  if (!line?.productId) return null;
  const { description: name, batch } = line;
  const amount = amountOf?.(line);
  if (!open) {
    const words = [
      goodsWords({ ...line, qty: line.qty || 0 }),
      batch?.number && t('batchNamed', { number: batch.number }),
    ];
    return (
      <ListRow title={name} subtitle={words.filter(Boolean).join(' · ')} amount={amount} onPress={onOpen} />
    );
  }
  return (
    <Column role="group" aria-label={name}>
      <Card>
        <Row gap="md">
          <Beside grow align="center" end={<Text type="amount">{amount}</Text>}>
            <Text type="strong">{name}</Text>
          </Beside>
          <IconButton icon="trash-outline" label={`${t('common:remove')}: ${name}`} onPress={onRemove} />
        </Row>
        <GoodsField name={`${path}.qty`} label={t('common:quantity')} product={{ ...line, name }} blank={0} />
        {renderFields?.(path, line)}
        <BatchFields name={`${path}.batch`} />
      </Card>
    </Column>
  );
}

export function GoodsEditor<Line extends TypedGoods>({
  lineFor,
  children,
  ...card
}: GoodsEditorProps<Line>): ReactElement {
  const { t } = useTranslation(['purchases', 'common']);
  const { fields, append, remove } = useFieldArray<{ lines: TypedGoods[] }>({ name: 'lines' });
  const { errors } = useFormState<{ lines: TypedGoods[] }>();
  const [open, setOpen] = useState(() => fields.flatMap(({ qty }, index) => (qty ? [] : index)));
  const [picking, setPicking] = useState(false);
  // A line opened by a mistake stays open while it is being mended.
  const mistaken = [...fields.keys()].filter((index) => errors.lines?.[index] && !open.includes(index));
  if (mistaken.length > 0) setOpen([...open, ...mistaken]);

  function add(product: Product): void {
    setOpen([fields.length]);
    append(lineFor(product), { focusName: `lines.${fields.length}.qty` });
  }

  function drop(index: number): void {
    setOpen([]);
    remove(index);
  }

  return (
    <Section title={t('common:itemCount', { count: fields.length })}>
      {fields.map(({ id }, index) => (
        <LineCard
          key={id}
          {...card}
          path={`lines.${index}`}
          open={open.includes(index)}
          onOpen={() => setOpen([index])}
          onRemove={() => drop(index)}
        />
      ))}
      <Row wrap>
        <Button grow kind="second" icon="add" label={t('addProduct')} onPress={() => setPicking(true)} />
        {children}
      </Row>
      {picking && <ProductPicker onPick={add} onClose={() => setPicking(false)} />}
    </Section>
  );
}
