// Where an outlet is, for routes and deliveries.
import { latinDigits } from '@pedhi/core/rules/typed-number';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Card, Section } from '@/src/components/card';
import { NumberField } from '@/src/components/form/number-fields';
import { Row } from '@/src/components/layout';

const parseDegrees = (text: string): number => Number(latinDigits(text));

export function PinFields(): ReactElement {
  const { t } = useTranslation(['customers', 'common']);
  return (
    <Section title={`${t('pin')} (${t('common:optional')})`}>
      <Card>
        <Row gap="md" align="flex-start">
          <NumberField grow name="lat" label={t('latitude')} parse={parseDegrees} />
          <NumberField grow name="lng" label={t('longitude')} parse={parseDegrees} />
        </Row>
      </Card>
    </Section>
  );
}
