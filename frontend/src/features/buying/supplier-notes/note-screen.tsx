// One purchase return, or one supplier's credit note.
import { purchaseDocumentApi } from '@pedhi/core/api/buying/purchase-documents';
import { type ListedNote, type SupplierNote, supplierNoteApi } from '@pedhi/core/api/buying/supplier-notes';
import { formatRupees } from '@pedhi/core/rules/money';
import { router } from 'expo-router';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useRead } from '@/src/api/use-read';
import { useWrite } from '@/src/api/use-write';
import { useMember } from '@/src/auth/use-session';
import { Badge } from '@/src/components/badge';
import { Button } from '@/src/components/button';
import { Fact } from '@/src/components/fact';
import { FormDialog } from '@/src/components/form/form-dialog';
import { TextField } from '@/src/components/form/text-field';
import { useSchemaForm } from '@/src/components/form/use-schema-form';
import { Row } from '@/src/components/layout';
import { ListRow, type ListRowProps } from '@/src/components/list-row';
import { ReadScreen } from '@/src/components/read-states';
import { SaleTotals } from '@/src/components/sale-summary';
import { CancelButton, DocumentHead, GoodsList } from '@/src/features/buying/suppliers/document-parts';
import { ShareDocumentButton } from '@/src/components/share-document-button';
import { useFormat } from '@/src/i18n/use-format';

function NoteBadge({ note }: { note: ListedNote }): ReactElement | null {
  const { t } = useTranslation('purchases');
  if (note.cancelledAt) return <Badge label={t('cancelled')} tone="danger" />;
  if (!note.supplierNumber) return <Badge label={t('awaitsNote')} tone="warning" />;
  return <Badge label={t(note.taxTotal > 0 ? 'withGst' : 'withoutGst')} tone="info" />;
}

export function useNoteRow(): (note: ListedNote) => ListRowProps {
  const { t } = useTranslation('purchases');
  const format = useFormat();
  return (note) => ({
    icon: note.kind === 'return' ? 'arrow-undo' : 'pricetag',
    title: `${t(`kind.${note.kind}`)} ${note.number ?? note.supplierNumber}`,
    subtitle: `${note.supplierName} · ${format.day(note.date)}`,
    amount: formatRupees(note.total),
    badges: <NoteBadge note={note} />,
  });
}

function NumberButton({ note }: { note: SupplierNote }): ReactElement {
  const { t } = useTranslation(['purchases', 'common']);
  const write = useWrite();
  const [asking, setAsking] = useState(false);
  const form = useSchemaForm(supplierNoteApi.numberPurchaseReturn.input, {
    id: note.id,
    number: note.supplierNumber ?? '',
  });
  return (
    <>
      <Button
        grow
        kind={note.supplierNumber ? 'second' : 'main'}
        label={t('theirNote')}
        onPress={() => setAsking(true)}
      />
      {asking && (
        <FormDialog
          title={t('theirNote')}
          message={t('theirNoteMessage')}
          confirmLabel={t('common:save')}
          form={form}
          onSubmit={(fields) => write(supplierNoteApi.numberPurchaseReturn, fields)}
          onClose={() => setAsking(false)}
        >
          <TextField name="number" label={t('noteNumber')} autoCapitalize="characters" autoCorrect={false} />
        </FormDialog>
      )}
    </>
  );
}

export function NoteScreen({ id }: { id: string }): ReactElement {
  const { t } = useTranslation(['purchases', 'common']);
  const write = useWrite();
  const { stateCode } = useMember().business;
  const read = useRead(supplierNoteApi.getSupplierNote, { id });
  const shown = read.data;
  const footer = shown?.kind === 'return' && !shown.cancelledAt && (
    <Row wrap>
      <ShareDocumentButton
        grow
        document={purchaseDocumentApi.printPurchaseReturn}
        input={{ id }}
        label={t('common:share')}
      />
      <NumberButton key={id} note={shown} />
    </Row>
  );
  return (
    <ReadScreen title={t(`kind.${shown?.kind ?? 'credit_note'}`)} read={read} footer={footer}>
      {(note) => (
        <>
          <DocumentHead
            document={note}
            heading={note.number ?? note.supplierNumber ?? ''}
            badge={<NoteBadge note={note} />}
          >
            <Fact label={t('common:total')} value={formatRupees(note.total)} ink="accent" />
            {note.kind === 'return' && <Fact label={t('theirNote')} value={note.supplierNumber} />}
          </DocumentHead>
          {!!note.billId && (
            <ListRow
              icon="receipt"
              title={`${t('bill')} ${note.billNumber}`}
              onPress={() => router.push(`/purchase-bill/${note.billId}`)}
            />
          )}
          {!!note.claimId && (
            <ListRow
              icon="flag"
              title={t('settlesClaim')}
              onPress={() => router.push(`/claim/${note.claimId}`)}
            />
          )}
          {note.lines.length > 0 && (
            <GoodsList
              lines={note.lines}
              pricing={({ taxable, gstRate, condition }) => ({
                amount: formatRupees(taxable),
                terms: [
                  gstRate && t('common:gstAt', { rate: gstRate }),
                  condition !== 'saleable' && t(`condition.${condition}`),
                ],
              })}
            />
          )}
          <SaleTotals
            sale={{
              ...note,
              placeOfSupply: stateCode,
              lines: [{ qty: 1, unitPrice: note.subtotal, gstRate: 0 }],
            }}
          />
          {!note.cancelledAt && !note.filed && (
            <CancelButton
              label={t(`cancel.${note.kind}`)}
              message={t(`cancelMessage.${note.kind}`)}
              onCancel={(reason) => write(supplierNoteApi.cancelSupplierNote, { id, reason })}
            />
          )}
        </>
      )}
    </ReadScreen>
  );
}
