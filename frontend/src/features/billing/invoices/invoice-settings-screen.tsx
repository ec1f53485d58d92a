// The Owner's settings for invoices.
import { type InvoiceSettings, invoiceSettingsApi } from '@pedhi/core/api/billing/invoice-settings';
import { orderApi } from '@pedhi/core/api/selling/orders';
import { documentNumber, isPrefix } from '@pedhi/core/rules/numbering';
import { chargesGst } from '@pedhi/core/rules/pricing';
import type { ReactElement } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { useRead } from '@/src/api/use-read';
import { useWrite } from '@/src/api/use-write';
import { useCan, useMember } from '@/src/auth/use-session';
import { Card, Section } from '@/src/components/card';
import { Fact } from '@/src/components/fact';
import { SwitchField } from '@/src/components/form/choice-fields';
import { FormScreen } from '@/src/components/form/form-screen';
import { NumberField } from '@/src/components/form/number-fields';
import { TextField } from '@/src/components/form/text-field';
import type { Versioned } from '@/src/components/form/use-editing';
import { useSchemaForm } from '@/src/components/form/use-schema-form';
import { Row } from '@/src/components/layout';
import { ReadScreen } from '@/src/components/read-states';
import { goBack } from '@/src/components/screen';
import { Text } from '@/src/components/text';
import { useToast } from '@/src/components/toast';
import { LetterheadSection } from '@/src/features/office/documents/letterhead-section';

function Numbering({ settings }: { settings: InvoiceSettings }): ReactElement {
  const { t } = useTranslation('invoices');
  const { financialYear, numberingFixed } = settings;
  const typed = useWatch<{ prefix: string; firstNumber: number }>();
  const prefix = typed.prefix?.trim().toUpperCase() ?? '';
  const sequence = typed.firstNumber ?? 0;
  const readable = isPrefix(prefix) && Number.isInteger(sequence) && sequence > 0;
  return (
    <Section title={t('numbering')}>
      <Card>
        {!numberingFixed && (
          <Row wrap gap="md" align="flex-start">
            <TextField
              grow
              name="prefix"
              label={t('prefix')}
              autoCapitalize="characters"
              autoCorrect={false}
            />
            <NumberField grow name="firstNumber" label={t('firstNumber')} inputMode="numeric" />
          </Row>
        )}
        <Fact
          label={t('nextNumber')}
          value={readable ? documentNumber(prefix, financialYear, sequence) : null}
          ink="accent"
        />
        <Text type="caption" ink="secondary">
          {t(numberingFixed ? 'numberingFixed' : 'numberingOpen', { year: financialYear })}
        </Text>
      </Card>
    </Section>
  );
}

function Printed(): ReactElement {
  const { t } = useTranslation('invoices');
  return (
    <Section title={t('printed')}>
      <Card>
        <TextField
          name="upiId"
          label={t('upiId')}
          hint={t('upiIdHint')}
          optional
          inputMode="email"
          autoCapitalize="none"
          autoCorrect={false}
        />
      </Card>
      <Card>
        <TextField name="accountNumber" label={t('accountNumber')} optional inputMode="numeric" />
        <TextField name="ifsc" label={t('ifsc')} optional autoCapitalize="characters" autoCorrect={false} />
        <TextField name="accountName" label={t('accountName')} optional />
        <TextField name="bankName" label={t('bankName')} optional />
      </Card>
      <Card>
        <TextField name="terms" label={t('terms')} optional multiline />
      </Card>
    </Section>
  );
}

function SettingsForm({ settings }: { settings: InvoiceSettings & Versioned }): ReactElement {
  const { t } = useTranslation(['invoices', 'portalFiles']);
  const taxed = chargesGst(useMember().business) || settings.eInvoicing;
  const write = useWrite();
  const toast = useToast();
  const hasOrders = useCan()(orderApi.listOrders);
  const { updateInvoiceSettings } = invoiceSettingsApi;
  const form = useSchemaForm(updateInvoiceSettings.input, {
    ...settings,
    firstNumber: settings.nextSequence,
  });
  return (
    <FormScreen
      title={t('settings')}
      form={form}
      editing={settings}
      onChangedMeanwhile={(now, before) => {
        if (form.getValues('firstNumber') === before.nextSequence)
          form.setValue('firstNumber', now.nextSequence);
        return [];
      }}
      onSubmit={async ({ prefix, firstNumber, ...others }, version) => {
        await write(updateInvoiceSettings, {
          ...others,
          ...(!settings.numberingFixed && { prefix, firstNumber }),
          version,
        });
        toast(t('settingsSaved'));
        goBack();
      }}
    >
      <Numbering settings={settings} />
      <Section title={t('issuing')}>
        <Card>
          <NumberField
            name="dueDays"
            label={t('dueDays')}
            hint={t('dueDaysHint')}
            inputMode="numeric"
            blank={0}
          />
          {hasOrders && (
            <SwitchField name="invoiceOnDispatch" label={t('onDispatch')} hint={t('onDispatchHint')} />
          )}
          {taxed && (
            <SwitchField
              name="eInvoicing"
              label={t('portalFiles:eInvoicing')}
              hint={t('portalFiles:eInvoicingHint')}
            />
          )}
        </Card>
      </Section>
      <Printed />
      <LetterheadSection />
    </FormScreen>
  );
}

export function InvoiceSettingsScreen(): ReactElement {
  const { t } = useTranslation('invoices');
  const read = useRead(invoiceSettingsApi.getInvoiceSettings, {}, { current: true });
  if (!read.data) return <ReadScreen title={t('settings')} read={read} />;
  return <SettingsForm settings={read.data} />;
}
