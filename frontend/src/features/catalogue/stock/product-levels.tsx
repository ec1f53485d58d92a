// Where one product's goods lie, once that is more than its one figure says.
import { batchApi } from '@pedhi/core/api/catalogue/batches';
import { godownApi } from '@pedhi/core/api/catalogue/godowns';
import { formatQuantity } from '@pedhi/core/rules/quantity';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useRead } from '@/src/api/use-read';
import { useWrite } from '@/src/api/use-write';
import { useCan } from '@/src/auth/use-session';
import { Section } from '@/src/components/card';
import { Dialog } from '@/src/components/dialog';
import { FormDialog } from '@/src/components/form/form-dialog';
import { useSchemaForm } from '@/src/components/form/use-schema-form';
import { ListRow } from '@/src/components/list-row';
import { NotLoaded } from '@/src/components/read-states';
import { useFormat } from '@/src/i18n/use-format';
import type { Batch } from '@pedhi/core/api/catalogue/batches';
import { BatchDetailFields } from './batch-fields';
import { ExpiryBadge, expiresSoon, useLotWords } from './lot-words';

function BatchForm({ batch, onClose }: { batch: Batch; onClose: () => void }): ReactElement {
  const { t } = useTranslation(['stock', 'common']);
  const write = useWrite();
  const form = useSchemaForm(batchApi.updateBatch.input, batch);
  return (
    <FormDialog
      title={t('editBatch')}
      message={t('editBatchHint')}
      confirmLabel={t('common:save')}
      form={form}
      editing={batch}
      onSubmit={(values, version) => write(batchApi.updateBatch, { ...values, version })}
      onClose={onClose}
    >
      <BatchDetailFields />
    </FormDialog>
  );
}

function BatchDialog({ id, onClose }: { id: string; onClose: () => void }): ReactElement {
  const { t } = useTranslation('stock');
  const read = useRead(batchApi.getBatch, { id }, { current: true });
  if (read.data) return <BatchForm batch={read.data} onClose={onClose} />;
  return (
    <Dialog title={t('editBatch')} onClose={onClose}>
      <NotLoaded read={read} />
    </Dialog>
  );
}

export function ProductLevels({ id }: { id: string }): ReactElement | null {
  const { t } = useTranslation('stock');
  const format = useFormat();
  const words = useLotWords();
  const corrects = useCan()(batchApi.updateBatch);
  const [correcting, setCorrecting] = useState<string>();
  const stock = useRead(godownApi.getProductStock, { id }).data;
  if (!stock?.levels.some((level) => level.reserved > 0 || words.name(level))) return null;
  return (
    <Section title={t('onHand')}>
      {stock.levels.map((level) => {
        const { placeId, batchId, condition, expiresOn, onHand, reserved } = level;
        return (
          <ListRow
            key={`${placeId} ${batchId} ${condition}`}
            icon={condition === 'saleable' ? 'cube' : 'warning'}
            tone={condition === 'saleable' ? 'accent' : 'danger'}
            title={words.name(level) || t('condition.saleable')}
            subtitle={words.details(level)}
            amount={format.quantity(onHand, stock.unit)}
            amountCaption={reserved > 0 ? t('held', { quantity: formatQuantity(reserved) }) : undefined}
            badges={expiresSoon(expiresOn, condition) && <ExpiryBadge expiresOn={expiresOn} />}
            onPress={corrects && batchId ? () => setCorrecting(batchId) : undefined}
          />
        );
      })}
      {correcting && <BatchDialog id={correcting} onClose={() => setCorrecting(undefined)} />}
    </Section>
  );
}
