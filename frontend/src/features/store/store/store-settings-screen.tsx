// The store's name, look, charges, returns and contact details.
import { storeApi, type StoreSettings } from '@pedhi/core/api/store/store';
import { sumBy } from '@pedhi/core/rules/exact';
import { readPinCodes } from '@pedhi/core/rules/pin-codes';
import { chargesGst } from '@pedhi/core/rules/pricing';
import { formatQuantity } from '@pedhi/core/rules/quantity';
import { type ReactElement } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { useRead } from '@/src/api/use-read';
import { useWrite } from '@/src/api/use-write';
import { useMember } from '@/src/auth/use-session';
import { Card, Section } from '@/src/components/card';
import { SwitchField } from '@/src/components/form/choice-fields';
import { FormScreen } from '@/src/components/form/form-screen';
import { MoneyField, NumberField } from '@/src/components/form/number-fields';
import { PhoneField } from '@/src/components/form/party-fields';
import { TextField } from '@/src/components/form/text-field';
import type { Versioned } from '@/src/components/form/use-editing';
import { useSchemaForm } from '@/src/components/form/use-schema-form';
import { ReadScreen } from '@/src/components/read-states';
import { goBack } from '@/src/components/screen';
import { useToast } from '@/src/components/toast';
import { ColourField } from './colour-field';
import { StoreBanner } from './store-banner';

const { input: settingsChange } = storeApi.updateStoreSettings;

function LookFields({ store }: { store: StoreSettings }): ReactElement {
  const { t } = useTranslation('store');
  const { storeName, tagline, bannerColour, slug = '' } = useWatch<StoreSettings>();
  const colour = settingsChange.shape.bannerColour.safeParse(bannerColour).data ?? store.bannerColour;
  const url = store.url.slice(0, -store.slug.length) + slug;
  return (
    <Card>
      <StoreBanner storeName={storeName} tagline={tagline} bannerColour={colour} logoUrl={store.logoUrl} />
      <TextField name="storeName" label={t('storeName')} />
      <TextField name="tagline" label={t('tagline')} optional />
      <ColourField name="bannerColour" />
      <TextField
        name="slug"
        label={t('slug')}
        hint={slug === store.slug ? url : t('slugChanged', { url })}
        autoCapitalize="none"
        autoCorrect={false}
      />
    </Card>
  );
}

function PinCodesField(): ReactElement {
  const { t } = useTranslation('store');
  const read = readPinCodes(useWatch<StoreSettings, 'pinCodes'>({ name: 'pinCodes' }) ?? '');
  const total = 'ranges' in read ? sumBy(read.ranges, ({ first, last }) => last - first + 1) : 0;
  return (
    <TextField
      name="pinCodes"
      label={t('pinCodes')}
      hint={total > 0 ? t('pinCodesCover', { total: formatQuantity(total) }) : t('pinCodesHint')}
      optional
      multiline
      autoCorrect={false}
    />
  );
}

function SettingsForm({ store }: { store: StoreSettings & Versioned }): ReactElement {
  const { t } = useTranslation(['store', 'common']);
  const { business } = useMember();
  const write = useWrite();
  const toast = useToast();
  const form = useSchemaForm(settingsChange, store);
  return (
    <FormScreen
      title={t('settings')}
      form={form}
      editing={store}
      onSubmit={async (values, version) => {
        await write(storeApi.updateStoreSettings, { ...values, version });
        toast(t('saved'));
        goBack();
      }}
    >
      <LookFields store={store} />
      <Section title={t('checkout')}>
        <Card>
          <MoneyField
            name="shippingCharge"
            label={t('shippingCharge')}
            hint={chargesGst(business) ? t('shippingChargeHint') : undefined}
            blank={0}
          />
          <MoneyField
            name="freeShippingAbove"
            label={t('freeShippingAbove')}
            hint={t('freeShippingAboveHint')}
            optional
          />
          <NumberField name="maxQtyPerItem" label={t('maxQty')} hint={t('maxQtyHint')} inputMode="numeric" />
          <SwitchField name="cashOnDelivery" label={t('pay.cod')} />
        </Card>
      </Section>
      <Section title={t('deliveryArea')}>
        <Card>
          <PinCodesField />
        </Card>
      </Section>
      <Section title={t('returns')}>
        <Card>
          <NumberField
            name="returnWindowDays"
            label={t('returnWindow')}
            hint={t('returnWindowHint')}
            inputMode="numeric"
          />
          <TextField name="returnPolicy" label={t('returnPolicy')} optional multiline />
        </Card>
      </Section>
      <Section title={t('contact')}>
        <Card>
          <PhoneField name="contactPhone" optional />
          <TextField
            name="contactEmail"
            label={t('common:email')}
            hint={t('contactHint')}
            optional
            inputMode="email"
            autoCapitalize="none"
          />
        </Card>
      </Section>
    </FormScreen>
  );
}

export function StoreSettingsScreen(): ReactElement {
  const { t } = useTranslation('store');
  const read = useRead(storeApi.getStoreSettings, {}, { current: true });
  return read.data ? <SettingsForm store={read.data} /> : <ReadScreen title={t('settings')} read={read} />;
}
