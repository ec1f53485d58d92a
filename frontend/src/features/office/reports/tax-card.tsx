// A taxable value and the taxes on it.
import { formatRupees } from '@pedhi/core/rules/money';
import type { TaxAmounts } from '@pedhi/core/rules/pricing';
import { stateTaxName } from '@pedhi/core/rules/states';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useMember } from '@/src/auth/use-session';
import { Badge } from '@/src/components/badge';
import { Card } from '@/src/components/card';
import { Fact } from '@/src/components/fact';
import { Icon } from '@/src/components/icon';
import { Column, Row } from '@/src/components/layout';
import { Text } from '@/src/components/text';

export function TaxCard({ label, amounts }: { label: string; amounts: TaxAmounts }): ReactElement {
  const { t } = useTranslation(['common', 'reports']);
  const { business } = useMember();
  const { taxable, cgst, sgst, igst } = amounts;
  const tax = cgst + sgst + igst;
  return (
    <Card>
      <Column gap="sm" role="group" aria-label={label}>
        <Row spread wrap>
          <Badge label={label} tone="accent" />
          <Row gap="xs">
            <Text type="amount">{t('reports:taxOf', { amount: formatRupees(tax) })}</Text>
            <Icon name="chevron-forward" size={16} ink="faint" />
          </Row>
        </Row>
        <Fact label={t('taxableValue')} value={formatRupees(taxable)} />
        {[cgst, sgst, igst].some(Boolean) && (
          <>
            <Fact label="CGST" value={formatRupees(cgst)} />
            <Fact label={stateTaxName(business.stateCode)} value={formatRupees(sgst)} />
            <Fact label="IGST" value={formatRupees(igst)} />
          </>
        )}
      </Column>
    </Card>
  );
}
