// Where an outlet is, for routes and deliveries.
import type { Point } from '@pedhi/core/rules/tracking';
import { latinDigits } from '@pedhi/core/rules/typed-number';
import type { ReactElement } from 'react';
import { useFormContext } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Card, Section } from '@/src/components/card';
import { NumberField } from '@/src/components/form/number-fields';
import { Row } from '@/src/components/layout';
import { LocateButton } from './locate-button';

const parseDegrees = (text: string): number => Number(latinDigits(text));

export function PinFields(): ReactElement {
  const { t } = useTranslation(['customers', 'common']);
  const form = useFormContext<Point>();

  function setPin({ lat, lng }: Point): void {
    form.setValue('lat', lat, { shouldDirty: true });
    form.setValue('lng', lng, { shouldDirty: true });
    form.clearErrors(['lat', 'lng']);
  }

  return (
    <Section title={`${t('pin')} (${t('common:optional')})`}>
      <Card>
        <LocateButton label={t('pinHere')} onFound={setPin} />
        <Row gap="md" align="flex-start">
          <NumberField grow name="lat" label={t('latitude')} parse={parseDegrees} />
          <NumberField grow name="lng" label={t('longitude')} parse={parseDegrees} />
        </Row>
      </Card>
    </Section>
  );
}
