// The Owner's settings for the business.
import { businessApi } from '@pedhi/core/api/team/businesses';
import type { OutputOf } from '@pedhi/core/api/endpoint';
import { router } from 'expo-router';
import { type ReactElement, useState } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { useRead } from '@/src/api/use-read';
import { useWrite } from '@/src/api/use-write';
import { useCan, useMember, useSession } from '@/src/auth/use-session';
import { Card, Section } from '@/src/components/card';
import { SwitchField } from '@/src/components/form/choice-fields';
import { FormScreen } from '@/src/components/form/form-screen';
import { TextField } from '@/src/components/form/text-field';
import { useSchemaForm } from '@/src/components/form/use-schema-form';
import { Column } from '@/src/components/layout';
import { ListRow } from '@/src/components/list-row';
import { ReadScreen } from '@/src/components/read-states';
import { useToast } from '@/src/components/toast';
import { LostScreen } from '@/src/navigation/lost-screen';
import { DaySummarySwitch } from '@/src/features/office/home/day-summary-switch';
import { BusinessFields } from './business-fields';
import { GstRatesField } from './gst-rates-field';
import { TradeFeaturesField } from './trade-features-field';

type Settings = OutputOf<typeof businessApi.updateBusiness>;

export function SettingsScreen(): ReactElement {
  const { t } = useTranslation('navigation');
  const enabled = useCan()(businessApi.updateBusiness);
  const read = useRead(businessApi.getBusiness, {}, { enabled, current: true });
  const [saved, setSaved] = useState<Settings>();
  if (!enabled) return <LostScreen />;
  if (!read.data) return <ReadScreen title={t('settings')} read={read} />;
  // The screen stays after a save, and the form starts afresh from it.
  return <SettingsForm key={saved?.version} business={saved ?? read.data} onSaved={setSaved} />;
}

function SettingsForm({
  business,
  onSaved,
}: {
  business: Settings;
  onSaved: (saved: Settings) => void;
}): ReactElement {
  const { t } = useTranslation(['businesses', 'navigation']);
  const write = useWrite();
  const toast = useToast();
  const { role } = useMember().business;
  const remember = useSession((session) => session.remember);
  const form = useSchemaForm(businessApi.updateBusiness.input, business);
  const registered = !!useWatch({ control: form.control, name: 'gstin' });
  return (
    <FormScreen
      title={t('navigation:settings')}
      form={form}
      editing={business}
      onSubmit={async (settings, version) => {
        const saved = await write(businessApi.updateBusiness, { ...settings, version });
        await remember({ business: { ...saved, role } });
        onSaved(saved);
        toast(t('saved'));
      }}
    >
      {business.apps.length > 0 && (
        <Column gap="sm">
          <ListRow
            icon="receipt"
            tone="info"
            title={t('invoiceSettings')}
            subtitle={t('invoiceSettingsHint')}
            onPress={() => router.push('/invoice-settings')}
          />
          <ListRow
            icon="card"
            tone="violet"
            title={t('cardSettings')}
            subtitle={t('cardSettingsHint')}
            onPress={() => router.push('/card-settings')}
          />
          <DaySummarySwitch />
        </Column>
      )}
      <Section title={t('identity')}>
        <BusinessFields>
          <TextField name="fssai" label={t('fssai')} hint={t('fssaiHint')} optional inputMode="numeric" />
        </BusinessFields>
      </Section>
      <Section title={t('tax')}>
        <Card>
          {registered && (
            <SwitchField name="composition" label={t('composition')} hint={t('compositionHint')} />
          )}
          {registered && (
            <SwitchField name="equalHalves" label={t('equalHalves')} hint={t('equalHalvesHint')} />
          )}
          <GstRatesField saved={business.gstRates} />
        </Card>
      </Section>
      <TradeFeaturesField />
      <ListRow icon="trash" tone="danger" title={t('close')} onPress={() => router.push('/close-business')} />
    </FormScreen>
  );
}
