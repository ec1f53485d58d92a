// One supplier's bill.
import {
  type ListedBill,
  type PurchaseBill,
  purchaseBillApi,
  type PurchaseBillLine,
} from '@pedhi/core/api/buying/purchase-bills';
import { supplierNoteApi } from '@pedhi/core/api/buying/supplier-notes';
import { daysBetween } from '@pedhi/core/rules/calendar';
import { formatRupees } from '@pedhi/core/rules/money';
import { chargesGst } from '@pedhi/core/rules/pricing';
import { grossOf } from '@pedhi/core/rules/purchases';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useList, useRead } from '@/src/api/use-read';
import { useWrite } from '@/src/api/use-write';
import { useMember } from '@/src/auth/use-session';
import { Badge } from '@/src/components/badge';
import { Button } from '@/src/components/button';
import { EditButton } from '@/src/components/edit-button';
import { Section } from '@/src/components/card';
import { Fact } from '@/src/components/fact';
import { Row } from '@/src/components/layout';
import { ListRow } from '@/src/components/list-row';
import { Notice } from '@/src/components/notice';
import { ReadScreen } from '@/src/components/read-states';
import { SaleTotals } from '@/src/components/sale-summary';
import { useNoteRow } from '@/src/features/buying/supplier-notes/note-screen';
import {
  CancelButton,
  DocumentHead,
  forSupplier,
  GoodsList,
} from '@/src/features/buying/suppliers/document-parts';
import { today, useFormat } from '@/src/i18n/use-format';

export function BillBadge({ bill }: { bill: ListedBill }): ReactElement {
  const { t } = useTranslation(['purchases', 'ledger']);
  const daysLate = daysBetween(bill.dueOn, today());
  if (bill.cancelledAt) return <Badge label={t('cancelled')} tone="danger" />;
  if (bill.due === 0) return <Badge label={t('paid')} tone="accent" />;
  if (daysLate > 0) return <Badge label={t('ledger:daysLate', { count: daysLate })} tone="warning" />;
  return <Badge label={t(bill.due < bill.total ? 'partlyPaid' : 'unpaid')} tone="info" />;
}

function Items({ bill }: { bill: PurchaseBill }): ReactElement {
  const { t } = useTranslation(['purchases', 'common']);
  const format = useFormat();
  const netOf = (line: PurchaseBillLine): number => grossOf(line) - line.discount;
  const pricing = (line: PurchaseBillLine): { amount: string; terms: (string | false | 0)[] } => {
    const { unit, unitPrice, pricedPer, freeQty, discount, gstRate, returnedQty } = line;
    const per =
      pricedPer > 1
        ? t('perCase', { size: pricedPer })
        : t('perUnit', { unit: t(`common:units.${unit}`, { count: 1 }) });
    return {
      amount: formatRupees(netOf(line)),
      terms: [
        `${formatRupees(unitPrice)} ${per}`,
        freeQty && t('plusFree', { quantity: format.quantity(freeQty, unit) }),
        discount && t('common:amountOff', { amount: formatRupees(discount) }),
        gstRate && t(line.priceIncludesTax ? 'common:inclusiveGstAt' : 'common:gstAt', { rate: gstRate }),
        line.inputCredit === 'blocked' && t('creditBlocked'),
        t('landedCost', { amount: formatRupees(Math.round(line.cost / (line.qty + freeQty))) }),
        returnedQty && t('returned', { quantity: format.quantity(returnedQty, unit) }),
      ],
    };
  };
  // The totals add up each line's own amount, whatever its price was for.
  const lines = bill.lines.map((line) => ({ ...line, qty: 1, unitPrice: netOf(line), discount: 0 }));
  return (
    <Section title={t('common:items')}>
      <GoodsList lines={bill.lines} pricing={pricing} />
      <SaleTotals sale={{ ...bill, lines, shipping: bill.freight }} />
    </Section>
  );
}

function Related({ bill }: { bill: PurchaseBill }): ReactElement {
  const { t } = useTranslation('purchases');
  const format = useFormat();
  const rowOf = useNoteRow();
  const notes = useList(supplierNoteApi.listSupplierNotes, { billId: bill.id }).data ?? [];
  return (
    <>
      {bill.receipts.map(({ id, number, date }) => (
        <ListRow
          key={id}
          icon="download"
          title={`${t('receipt')} ${number}`}
          subtitle={format.day(date)}
          onPress={() => router.push(`/goods-receipt/${id}`)}
        />
      ))}
      {notes.map((note) => (
        <ListRow key={note.id} {...rowOf(note)} onPress={() => router.push(`/supplier-note/${note.id}`)} />
      ))}
    </>
  );
}

export function BillScreen({ id }: { id: string }): ReactElement {
  const { t } = useTranslation(['purchases', 'common']);
  const format = useFormat();
  const write = useWrite();
  const registered = chargesGst(useMember().business);
  const read = useRead(purchaseBillApi.getPurchaseBill, { id });
  const live = read.data && !read.data.cancelledAt ? read.data : undefined;
  const isOpen = !!live && !live.filed && live.lines.every(({ returnedQty }) => returnedQty === 0);
  const open = (path: string) => (): void =>
    router.push(`${forSupplier(path, live?.supplierId)}&billId=${id}`);
  return (
    <ReadScreen
      title={t('bill')}
      read={read}
      action={
        isOpen && !live.opening && <EditButton label={t('correct')} href={`/purchase-bill/${id}/edit`} />
      }
      footer={
        !!live?.due && (
          <Button
            icon="wallet-outline"
            label={t('payAmount', { amount: formatRupees(live.due) })}
            onPress={open('/supplier-payment/new')}
          />
        )
      }
    >
      {(bill) => (
        <>
          <DocumentHead document={bill} heading={bill.number} badge={<BillBadge bill={bill} />}>
            <Fact label={t('common:total')} value={formatRupees(bill.total)} />
            {bill.due > 0 && <Fact label={t('toPay')} value={formatRupees(bill.due)} ink="danger" />}
            {bill.due > 0 && <Fact label={t('dueOn')} value={format.day(bill.dueOn)} />}
            {bill.receivedOn !== bill.date && (
              <Fact label={t('receivedOn')} value={format.day(bill.receivedOn)} />
            )}
            {live && registered && bill.taxTotal > 0 && (
              <Fact label={t('claimMonth')} value={format.month(bill.claimMonth)} />
            )}
          </DocumentHead>
          <Related bill={bill} />
          {bill.opening ? <Notice tone="neutral" message={t('openingBill')} /> : <Items bill={bill} />}
          {live && (
            <Row wrap>
              {!bill.opening && (
                <Button
                  grow
                  kind="second"
                  icon="arrow-undo-outline"
                  label={t('newReturn')}
                  onPress={open('/purchase-return/new')}
                />
              )}
              <Button
                grow
                kind="second"
                icon="pricetag-outline"
                label={t('kind.credit_note')}
                onPress={open('/supplier-note/new')}
              />
            </Row>
          )}
          {live && !isOpen && (
            <Notice
              tone="neutral"
              icon="lock-closed"
              message={t(bill.filed ? 'lockedByFiling' : 'lockedByReturn')}
            />
          )}
          {isOpen && (
            <CancelButton
              label={t('cancelBill')}
              message={t(bill.opening ? 'cancelOpeningBillMessage' : 'cancelBillMessage')}
              onCancel={(reason) => write(purchaseBillApi.cancelPurchaseBill, { id, reason })}
            />
          )}
        </>
      )}
    </ReadScreen>
  );
}
