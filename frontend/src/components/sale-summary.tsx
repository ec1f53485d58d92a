// The lines and totals of an order, an invoice or a credit note.
import { formatRupees } from '@pedhi/core/rules/money';
import { shownAmount } from '@pedhi/core/rules/note-amounts';
import { type SaleLine, type Totals } from '@pedhi/core/rules/pricing';
import type { Unit } from '@pedhi/core/rules/quantity';
import { type ShownSale, stepsToSubtotal } from '@pedhi/core/rules/sale-steps';
import { stateTaxName } from '@pedhi/core/rules/states';
import { Fragment, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useFormat } from '@/src/i18n/use-format';
import { Card } from './card';
import { Fact } from './fact';
import { RestLater } from './later';
import { Beside, Divider, Row } from './layout';
import { Text } from './text';
import { usePacks } from './use-packs';

interface ShownLine extends SaleLine {
  name: string;
  taxable?: number;
  unit: Unit;
  packSize?: number | null;
  /** Something amiss with the line, such as a part returned. */
  batchNumber?: string | null;
  batches?: { number: string }[];
  remark?: string;
  /** The names of the schemes that it met. */
  schemes?: string;
}

const LINES_IN_SIGHT = 8;

export function SaleLines({ lines }: { lines: ShownLine[] }): ReactElement {
  const { t } = useTranslation(['common', 'stock']);
  const format = useFormat();
  const packs = usePacks();
  const termsOf = ({
    qty,
    unit,
    packSize,
    unitPrice,
    discount,
    gstRate,
    priceIncludesTax,
    batchNumber,
    batches,
  }: ShownLine): string =>
    [
      unitPrice > 0
        ? `${format.quantity(qty, unit)} × ${formatRupees(unitPrice)}`
        : qty > 0 && format.quantity(qty, unit),
      qty > 0 && packs(qty, { unit, packSize }),
      ...(batches?.map(({ number }) => number) ?? [batchNumber]).map(
        (number) => number && t('stock:batchNamed', { number }),
      ),
      discount && t('amountOff', { amount: formatRupees(discount) }),
      gstRate && t(priceIncludesTax ? 'inclusiveGstAt' : 'gstAt', { rate: gstRate }),
    ]
      .filter(Boolean)
      .join(' · ');

  return (
    <Card gap="sm">
      <RestLater inSight={LINES_IN_SIGHT}>
        {lines.map((line, index) => (
          <Fragment key={index}>
            {index > 0 && <Divider />}
            <Beside
              end={
                <Text type="value">
                  {shownAmount(line) > 0 ? formatRupees(shownAmount(line)) : t('free')}
                </Text>
              }
            >
              <Text type="value">{line.name}</Text>
              <Text type="caption" ink="secondary">
                {termsOf(line)}
              </Text>
              {!!line.schemes && (
                <Text type="caption" ink="accent">
                  {line.schemes}
                </Text>
              )}
              {!!line.remark && (
                <Text type="caption" ink="warning">
                  {line.remark}
                </Text>
              )}
            </Beside>
          </Fragment>
        ))}
      </RestLater>
    </Card>
  );
}

export function SaleTotals({ sale }: { sale: Totals & ShownSale & { placeOfSupply: string } }): ReactElement {
  const { t } = useTranslation();
  const shown = (label: string, amount: number | undefined): ReactElement | null =>
    amount ? <Fact label={label} value={formatRupees(amount)} /> : null;
  return (
    <Card gap="sm">
      {stepsToSubtotal(sale).map(({ kind, amount }) => (
        <Fact key={kind} label={t(`saleStep.${kind}`)} value={formatRupees(amount)} />
      ))}
      <Fact label={t(sale.taxTotal > 0 ? 'taxableValue' : 'subtotal')} value={formatRupees(sale.subtotal)} />
      {shown('CGST', sale.cgst)}
      {shown(stateTaxName(sale.placeOfSupply), sale.sgst)}
      {shown('IGST', sale.igst)}
      {shown(t('roundOff'), sale.roundOff)}
      <Divider />
      <Row role="group" aria-label={t('total')} spread wrap>
        <Text type="section" ink="accent">
          {t('total')}
        </Text>
        <Text type="figure">{formatRupees(sale.total)}</Text>
      </Row>
    </Card>
  );
}
