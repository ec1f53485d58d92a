// Counts what is on the shelf: a whole sheet, or one product.
import * as field from '@pedhi/core/api/fields';
import { godownApi, SOME_LINES, type StockedProduct } from '@pedhi/core/api/catalogue/godowns';
import { batchDetails } from '@pedhi/core/api/catalogue/stock';
import { problem } from '@pedhi/core/api/problems';
import { useQueryClient } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';
import { Refused } from '@/src/api/client';
import { useWrite } from '@/src/api/use-write';
import { useMember } from '@/src/auth/use-session';
import { Card } from '@/src/components/card';
import { FormDialog } from '@/src/components/form/form-dialog';
import { FormScreen } from '@/src/components/form/form-screen';
import { TextField } from '@/src/components/form/text-field';
import { type Form, useSchemaForm } from '@/src/components/form/use-schema-form';
import { Notice } from '@/src/components/notice';
import { goBack } from '@/src/components/screen';
import { useToast } from '@/src/components/toast';
import { GoodsField } from '@/src/features/catalogue/products/goods-field';
import { BatchFields } from './batch-fields';
import { FilledIn, LotFields, LotSheet, type Seen, typedLots, typedQuantities, useSeen } from './lot-sheet';
import { PlaceField } from './places';
import { ReasonFields } from './reason-fields';

const sheet = z
  .object({
    placeId: field.id,
    reason: field.reason,
    typed: typedQuantities,
    /** Goods of a batch that the place was not known to have. */
    found: z.object({ batch: batchDetails.nullish(), counted: field.level.nullish() }),
  })
  .refine(
    ({ typed, placeId, found }) => !!found.batch || typedLots(typed, placeId).length > 0,
    problem(SOME_LINES, 'lines'),
  )
  .refine(
    ({ found }) => !found.batch || typeof found.counted === 'number',
    problem(SOME_LINES, 'found.counted'),
  );

interface Count {
  form: Form<z.input<typeof sheet>, z.output<typeof sheet>>;
  placeId: string;
  seen: Seen;
  save: (values: z.output<typeof sheet>) => Promise<void>;
}

function useCount(startAt: string | undefined, productId = ''): Count {
  const { t } = useTranslation('products');
  const { business } = useMember();
  const write = useWrite();
  const toast = useToast();
  const queries = useQueryClient();
  const seen = useSeen();
  const form = useSchemaForm(sheet, {
    placeId: startAt ?? business.id,
    reason: t('reason.routine'),
    typed: {},
    found: {},
  });

  const save: Count['save'] = async ({ placeId, reason, typed, found: { batch, counted } }) => {
    const lines = typedLots(typed, placeId).map(({ key, qty, ...lot }) => ({
      ...lot,
      counted: qty,
      expected: seen.get(key),
    }));
    const found = batch ? [{ productId, batch, counted: counted ?? 0 }] : [];
    try {
      await write(godownApi.saveCount, { placeId, reason, lines: [...lines, ...found] });
    } catch (fault) {
      // The person counting has been told what moved and sees the new figures, so their next save is accepted.
      if (fault instanceof Refused && fault.code === 'moved_since_counted') {
        seen.clear();
        void queries.invalidateQueries();
      }
      throw fault;
    }
    toast(t('stockSaved'));
  };
  return { form, placeId: useWatch({ control: form.control, name: 'placeId' }), seen, save };
}

export function CountSheetScreen({ placeId: startAt }: { placeId?: string }): ReactElement {
  const { t } = useTranslation(['stock', 'products', 'common']);
  const { form, placeId, seen, save } = useCount(startAt);
  return (
    <FormScreen
      title={t('countSheet')}
      subtitle={t('countSheetHint')}
      submitLabel={t('products:saveCount')}
      footer={<FilledIn placeId={placeId} />}
      form={form}
      onSubmit={(values) => save(values).then(goBack)}
    >
      <Notice message={t('countAll')} />
      <Card>
        <PlaceField name="placeId" label={t('place')} />
        <TextField name="reason" label={t('common:reason')} />
      </Card>
      <LotSheet placeId={placeId} seen={seen} />
    </FormScreen>
  );
}

export function CountDialog({
  stock,
  onClose,
}: {
  stock: StockedProduct;
  onClose: () => void;
}): ReactElement {
  const { t } = useTranslation(['stock', 'products']);
  const { form, placeId, seen, save } = useCount(undefined, stock.id);
  const foundBatch = useWatch({ control: form.control, name: 'found.batch' });
  return (
    <FormDialog
      title={t('products:countTitle')}
      message={stock.name}
      confirmLabel={t('products:saveCount')}
      form={form}
      onSubmit={save}
      onClose={onClose}
    >
      {stock.levels.some(({ reserved }) => reserved > 0) && <Notice message={t('countAll')} />}
      <PlaceField name="placeId" label={t('place')} />
      <LotFields product={stock} placeId={placeId} seen={seen} autoFocus />
      {!!foundBatch && <GoodsField name="found.counted" label={t('countedInBatch')} product={stock} />}
      <BatchFields name="found.batch" addLabel={t('anotherBatch')} />
      <ReasonFields usual={[t('products:reason.routine'), t('products:reason.mistake')]} />
    </FormDialog>
  );
}
