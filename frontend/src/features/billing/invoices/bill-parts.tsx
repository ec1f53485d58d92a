// The parts that an invoice, its preview and a credit note all show.
import { fullAddress } from '@pedhi/core/rules/address';
import type { Bill, DocumentLine } from '@pedhi/core/api/billing/invoices';
import { formatRupees } from '@pedhi/core/rules/money';
import type { Totals } from '@pedhi/core/rules/pricing';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Section } from '@/src/components/card';
import { Column, Divider, Row } from '@/src/components/layout';
import { ListRow } from '@/src/components/list-row';
import { SaleLines, SaleTotals } from '@/src/components/sale-summary';
import { Text } from '@/src/components/text';
import { useFormat } from '@/src/i18n/use-format';

export function NumberAndDay({ bill }: { bill: { number: string; issuedOn: string } }): ReactElement {
  const format = useFormat();
  return (
    <>
      <Column gap="none">
        <Text type="figure" selectable>
          {bill.number}
        </Text>
        <Text ink="secondary">{format.day(bill.issuedOn, 'long')}</Text>
      </Column>
      <Divider />
    </>
  );
}

export function BuyerSection({ bill }: { bill: Pick<Bill, 'buyer' | 'customerId'> }): ReactElement {
  const { t } = useTranslation(['invoices', 'common']);
  const format = useFormat();
  const { name, stateCode, gstin } = bill.buyer;
  return (
    <Section title={t('common:customer')}>
      <ListRow
        avatar
        title={name}
        subtitle={[fullAddress(bill.buyer), format.state(stateCode)].filter(Boolean).join(', ')}
        badges={
          gstin && (
            <Text type="caption" ink="secondary">
              {`${t('common:gstin')} ${gstin}`}
            </Text>
          )
        }
        onPress={() => router.push(`/customer/${bill.customerId}`)}
      />
    </Section>
  );
}

export function ItemsSection({
  bill,
}: {
  bill: Totals & { placeOfSupply: string; lines: DocumentLine[] };
}): ReactElement {
  const { t } = useTranslation();
  return (
    <Section title={t('items')}>
      <SaleLines lines={bill.lines.map((line) => ({ ...line, name: line.description }))} />
      <SaleTotals sale={bill} />
    </Section>
  );
}

/** The running total, pinned above a form's button. It is faint while a new one is on its way. */
export function PinnedTotal({
  label,
  total,
  isStale,
}: {
  label: string;
  total: number;
  isStale?: boolean;
}): ReactElement {
  return (
    <Row spread wrap>
      <Text ink="secondary">{label}</Text>
      <Text type="heading" ink={isStale ? 'faint' : 'main'}>
        {formatRupees(total)}
      </Text>
    </Row>
  );
}
