// What an invoice bills. One for a period shows each item once, and then what was supplied day by day.
import type { Bill } from '@pedhi/core/api/billing/invoices';
import { dayByDay, mergeLines } from '@pedhi/core/rules/billing';
import { formatRupees } from '@pedhi/core/rules/money';
import { Fragment, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Card, Section } from '@/src/components/card';
import { Column, Divider, Row } from '@/src/components/layout';
import { Text } from '@/src/components/text';
import { useFormat } from '@/src/i18n/use-format';
import { ItemsSection } from './bill-parts';

export function InvoiceItems({ bill }: { bill: Bill }): ReactElement {
  const { t } = useTranslation('invoices');
  const format = useFormat();
  if (bill.orders.length <= 1) return <ItemsSection bill={bill} />;
  return (
    <>
      <ItemsSection bill={{ ...bill, lines: mergeLines(bill.lines) }} />
      <Section title={t('dayByDay')}>
        <Card gap="sm">
          {dayByDay(bill).map(({ day, lines, amount }, index) => (
            <Fragment key={day}>
              {index > 0 && <Divider />}
              <Column role="group" aria-label={format.day(day)} gap="none">
                <Row spread wrap>
                  <Text type="value">{format.day(day, 'weekday')}</Text>
                  <Text type="value">{formatRupees(amount)}</Text>
                </Row>
                <Text type="caption" ink="secondary">
                  {lines
                    .map(({ description, qty, unit }) => `${description} × ${format.quantity(qty, unit)}`)
                    .join(', ')}
                </Text>
              </Column>
            </Fragment>
          ))}
        </Card>
      </Section>
    </>
  );
}
