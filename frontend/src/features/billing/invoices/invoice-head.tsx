// The card that opens an invoice: its number, status and what is still due.
import type { Invoice } from '@pedhi/core/api/billing/invoices';
import { dayOf } from '@pedhi/core/rules/calendar';
import { amountDue } from '@pedhi/core/rules/invoice-states';
import { formatRupees } from '@pedhi/core/rules/money';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Card } from '@/src/components/card';
import { Fact } from '@/src/components/fact';
import { Row } from '@/src/components/layout';
import { Text } from '@/src/components/text';
import { useFormat } from '@/src/i18n/use-format';
import { NumberAndDay } from './bill-parts';
import { InvoiceBadges } from './invoice-badges';

export function InvoiceHead({ invoice }: { invoice: Invoice }): ReactElement {
  const { t } = useTranslation(['invoices', 'common']);
  const format = useFormat();
  const due = amountDue(invoice);
  return (
    <Card lead gap="sm">
      <Row wrap>
        <InvoiceBadges invoice={invoice} />
      </Row>
      <NumberAndDay bill={invoice} />
      {dayOf(invoice.issuedAt) > invoice.issuedOn && (
        <Fact label={t('enteredOn')} value={format.moment(invoice.issuedAt)} />
      )}
      <Fact label={t('billed')} value={formatRupees(invoice.total)} />
      {invoice.credited > 0 && <Fact label={t('credited')} value={formatRupees(invoice.credited)} />}
      {invoice.paid > 0 && <Fact label={t('received')} value={formatRupees(invoice.paid)} ink="accent" />}
      {due > 0 && (
        <Row role="group" aria-label={t('due')} spread wrap>
          <Text ink="secondary">{t('dueBy', { day: format.day(invoice.dueOn) })}</Text>
          <Text type="heading" ink="warning">
            {formatRupees(due)}
          </Text>
        </Row>
      )}
      {!!invoice.cancelledAt && (
        <>
          <Fact label={t('cancelledOn')} value={format.moment(invoice.cancelledAt)} />
          <Fact label={t('common:reason')} value={invoice.cancelReason} ink="danger" />
        </>
      )}
    </Card>
  );
}
