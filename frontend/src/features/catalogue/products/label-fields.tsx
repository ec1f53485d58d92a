// What is printed on a product's packet: its company, MRP and barcode. They stay folded until someone wants them.
import { type Product, productApi } from '@pedhi/core/api/catalogue/products';
import { type ReactElement, useState } from 'react';
import { useFormContext, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { useRead } from '@/src/api/use-read';
import { Button } from '@/src/components/button';
import { Card, Section } from '@/src/components/card';
import { Chips } from '@/src/components/chips';
import { MoneyField } from '@/src/components/form/number-fields';
import { TextField } from '@/src/components/form/text-field';
import { Row } from '@/src/components/layout';

const MOST_SUGGESTIONS = 6;

function CompanyField({ known }: { known: string[] }): ReactElement {
  const { t } = useTranslation('products');
  const { setValue } = useFormContext();
  const typed = useWatch<{ company?: string | null }>({ name: 'company' }) ?? '';
  const suggested = known
    .filter((name) => name !== typed && name.toLowerCase().includes(typed.trim().toLowerCase()))
    .slice(0, MOST_SUGGESTIONS);
  return (
    <>
      <TextField name="company" label={t('company')} optional autoCapitalize="words" />
      {suggested.length > 0 && (
        <Chips
          label={t('companies')}
          options={suggested.map((name) => ({ value: name, label: name }))}
          value={typed}
          onChange={(name) => setValue('company', name, { shouldDirty: true })}
        />
      )}
    </>
  );
}

export function LabelFields({ product }: { product?: Product }): ReactElement {
  const { t } = useTranslation('products');
  const [opened, setOpened] = useState(false);
  const companies = useRead(productApi.listCompanies, {}).data?.items.map(({ name }) => name) ?? [];
  if (!opened && !product?.company && !product?.mrp && !product?.barcode)
    return <Button kind="quiet" icon="add" label={t('addLabel')} onPress={() => setOpened(true)} />;
  return (
    <Section title={t('onThePacket')}>
      <Card>
        <CompanyField known={companies} />
        <Row wrap gap="md" align="flex-start">
          <MoneyField grow name="mrp" label={t('mrp')} hint={t('mrpHint')} optional />
          <TextField
            grow
            name="barcode"
            label={t('barcode')}
            optional
            autoCapitalize="none"
            autoCorrect={false}
          />
        </Row>
      </Card>
    </Section>
  );
}
