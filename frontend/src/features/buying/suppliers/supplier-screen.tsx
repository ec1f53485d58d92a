// One supplier: who they are, what is owed to them, and the way to everything done with them.
import { goodsReceiptApi } from '@pedhi/core/api/buying/goods-receipts';
import { purchaseBillApi } from '@pedhi/core/api/buying/purchase-bills';
import { purchaseOrderApi } from '@pedhi/core/api/buying/purchase-orders';
import { supplierNoteApi } from '@pedhi/core/api/buying/supplier-notes';
import { supplierPaymentApi } from '@pedhi/core/api/buying/supplier-payments';
import { type Supplier, supplierApi } from '@pedhi/core/api/buying/suppliers';
import { formatRupees } from '@pedhi/core/rules/money';
import { formatPhone } from '@pedhi/core/rules/phone';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useRead } from '@/src/api/use-read';
import { useWrite } from '@/src/api/use-write';
import { useCan } from '@/src/auth/use-session';
import { Badge } from '@/src/components/badge';
import { Button } from '@/src/components/button';
import { EditButton } from '@/src/components/edit-button';
import { CallButton } from '@/src/components/call-button';
import { Card, Section } from '@/src/components/card';
import { ConfirmButton } from '@/src/components/confirm-dialog';
import { Fact } from '@/src/components/fact';
import { Avatar } from '@/src/components/icon';
import { Column, Divider, Row } from '@/src/components/layout';
import { ListRow } from '@/src/components/list-row';
import { Notice } from '@/src/components/notice';
import { ReadScreen } from '@/src/components/read-states';
import { Text } from '@/src/components/text';
import { Tile, Tiles } from '@/src/components/tile';
import { AgeingChart } from '@/src/features/billing/ledger/ageing-chart';
import { useFormat } from '@/src/i18n/use-format';
import { forSupplier } from './document-parts';
import { SupplierEmptiesCard } from './supplier-empties-card';
import { useSupplier } from './supplier-field';

function Identity({ supplier }: { supplier: Supplier }): ReactElement {
  const { t } = useTranslation(['purchases', 'common', 'customers']);
  const format = useFormat();
  const { name, phone, address, stateCode, gstin, creditDays } = supplier;
  return (
    <Card lead>
      <Row gap="md">
        <Avatar name={name} size={44} />
        <Column gap="xs" grow align="flex-start">
          <Text type="heading">{name}</Text>
          {supplier.composition && <Badge label={t('composition')} tone="violet" />}
        </Column>
        <CallButton iconOnly kind="second" name={name} phone={phone} />
      </Row>
      <Divider />
      <Fact label={t('common:gstin')} value={gstin ?? t('customers:unregistered')} />
      <Fact label={t('common:state')} value={format.state(stateCode)} />
      {!!phone && <Fact label={t('common:phone')} value={formatPhone(phone)} />}
      {!!address && <Fact label={t('common:address')} value={address} />}
      {creditDays > 0 && <Fact label={t('creditDays')} value={String(creditDays)} />}
    </Card>
  );
}

function Dues({ id, balance }: { id: string; balance: number }): ReactElement {
  const { t } = useTranslation('purchases');
  const dues = useRead(supplierApi.getSupplierDues, { supplierId: id }).data;
  return (
    <>
      <Tiles>
        <Tile
          icon="wallet"
          label={t(balance < 0 ? 'advance' : 'toPay')}
          value={formatRupees(Math.abs(balance))}
          tone={balance === 0 ? undefined : balance > 0 ? 'danger' : 'accent'}
          caption={t('seeStatement')}
          onPress={() => router.push(`/supplier/${id}/statement`)}
        />
      </Tiles>
      {!!dues?.owed && (
        <Card>
          <AgeingChart ageing={dues.ageing} owed={dues.owed} />
        </Card>
      )}
    </>
  );
}

const RECORDS = [
  { name: 'bills', icon: 'receipt', path: '/purchases', needs: purchaseBillApi.listPurchaseBills },
  { name: 'toOrder', icon: 'clipboard', path: '/purchase-order/new', needs: purchaseOrderApi.getWhatToOrder },
  { name: 'receipts', icon: 'download', path: '/goods-receipts', needs: goodsReceiptApi.listGoodsReceipts },
  { name: 'notes', icon: 'arrow-undo', path: '/supplier-notes', needs: supplierNoteApi.listSupplierNotes },
  {
    name: 'payments',
    icon: 'wallet',
    path: '/supplier-payments',
    needs: supplierPaymentApi.listSupplierPayments,
  },
] as const;

export function SupplierScreen({ id }: { id: string }): ReactElement {
  const { t } = useTranslation(['purchases', 'common']);
  const can = useCan();
  const write = useWrite();
  const read = useSupplier(id);
  const manages = can(supplierApi.updateSupplier) && !!read.data;
  const open = (path: string) => (): void => router.push(forSupplier(path, id));
  const setArchived = (archived: boolean): Promise<Supplier> =>
    write(supplierApi.updateSupplier, { id, archived });
  const actions = manages ? (
    <Row wrap>
      {can(purchaseBillApi.createPurchaseBill) && (
        <Button
          grow
          kind="second"
          icon="receipt-outline"
          label={t('newBill')}
          onPress={open('/purchase-bill/new')}
        />
      )}
      <Button grow icon="wallet-outline" label={t('pay')} onPress={open('/supplier-payment/new')} />
    </Row>
  ) : (
    can(goodsReceiptApi.createGoodsReceipt) && (
      <Button icon="download-outline" label={t('newReceipt')} onPress={open('/goods-receipt/new')} />
    )
  );
  return (
    <ReadScreen
      title={t('supplier')}
      read={read}
      action={manages && <EditButton label={t('common:edit')} href={`/supplier/${id}/edit`} />}
      footer={read.data && !read.data.archived && actions}
    >
      {(supplier) => (
        <>
          {supplier.archived && (
            <Notice tone="neutral" icon="archive" message={t('isArchived')}>
              {manages && (
                <Button compact kind="second" label={t('restore')} onPress={() => setArchived(false)} />
              )}
            </Notice>
          )}
          <Identity supplier={supplier} />
          {supplier.balance !== undefined && <Dues id={id} balance={supplier.balance} />}
          <SupplierEmptiesCard id={id} />
          <Section title={t('records')}>
            {RECORDS.filter(({ needs }) => can(needs)).map(({ name, icon, path }) => (
              <ListRow key={name} icon={icon} title={t(name)} onPress={open(path)} />
            ))}
          </Section>
          {manages && !supplier.archived && supplier.balance === 0 && (
            <ConfirmButton
              kind="quiet"
              icon="archive-outline"
              label={t('archive')}
              title={t('archive')}
              message={t('archiveMessage', { name: supplier.name })}
              onPress={() => setArchived(true)}
            />
          )}
        </>
      )}
    </ReadScreen>
  );
}
