// The supplier's own tax and total, for when their rounding differs. An empty box shows Pedhi's figure.
import { type TaxMode, taxModeFor } from '@pedhi/core/rules/pricing';
import type { Printed } from '@pedhi/core/rules/purchases';
import { stateTaxName } from '@pedhi/core/rules/states';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useMember } from '@/src/auth/use-session';
import { Card, Section } from '@/src/components/card';
import { MoneyField } from '@/src/components/form/number-fields';
import { Row } from '@/src/components/layout';
import { Text } from '@/src/components/text';
import { useSupplier } from '@/src/features/buying/suppliers/supplier-field';

export function useTaxMode(supplierId: string | null | undefined): TaxMode {
  const { stateCode } = useMember().business;
  const supplier = useSupplier(supplierId).data;
  return supplier ? taxModeFor({ ...supplier, equalHalves: true }, stateCode) : 'intra_equal';
}

export function PrintedFields({
  worked,
  taxMode,
}: {
  worked: Record<keyof Printed, number>;
  taxMode: TaxMode;
}): ReactElement {
  const { t } = useTranslation(['purchases', 'common']);
  const { stateCode } = useMember().business;
  const box = (name: keyof Printed, label: string): ReactElement => (
    <MoneyField grow name={`printed.${name}`} label={label} placeholder={(worked[name] / 100).toFixed(2)} />
  );
  return (
    <Section title={t('asPrinted')}>
      <Card>
        <Text type="caption" ink="secondary">
          {t(taxMode === 'none' ? 'asPrintedUntaxed' : 'asPrintedHint')}
        </Text>
        {taxMode === 'intra_equal' && (
          <Row wrap gap="md" align="flex-start">
            {box('cgst', 'CGST')}
            {box('sgst', stateTaxName(stateCode))}
          </Row>
        )}
        <Row wrap gap="md" align="flex-start">
          {taxMode === 'inter' && box('igst', 'IGST')}
          {box('total', t('common:total'))}
        </Row>
      </Card>
    </Section>
  );
}
