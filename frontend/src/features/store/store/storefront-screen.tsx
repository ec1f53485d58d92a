// The store at a glance: its look, its link, and the ways to what it sells and how.
import { invoiceSettingsApi } from '@pedhi/core/api/billing/invoice-settings';
import { storeApi, type StoreSettings } from '@pedhi/core/api/store/store';
import { formatRupees } from '@pedhi/core/rules/money';
import { WAYS_TO_PAY, type WayToPay } from '@pedhi/core/rules/store';
import { type Href, router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useRead } from '@/src/api/use-read';
import { useWrite } from '@/src/api/use-write';
import { useCan } from '@/src/auth/use-session';
import { Badge } from '@/src/components/badge';
import { Button } from '@/src/components/button';
import { Card, Section } from '@/src/components/card';
import { Switch } from '@/src/components/form/choice-fields';
import type { IconName } from '@/src/components/icon';
import { Row } from '@/src/components/layout';
import { ListRow } from '@/src/components/list-row';
import { Notice } from '@/src/components/notice';
import { ReadScreen } from '@/src/components/read-states';
import { Text } from '@/src/components/text';
import { useAction } from '@/src/components/use-action';
import { useDevice } from '@/src/device/device';
import { LogoButtons } from './logo';
import { StoreBanner } from './store-banner';

const SET_UP_AT: Record<WayToPay, { icon: IconName; href: Href }> = {
  cod: { icon: 'cash', href: '/store-settings' },
  upi: { icon: 'qr-code', href: '/invoice-settings' },
  card: { icon: 'card', href: '/card-settings' },
};

function OnOrOff({ on }: { on: boolean }): ReactElement {
  const { t } = useTranslation('store');
  return <Badge label={t(on ? 'on' : 'off')} tone={on ? 'accent' : 'neutral'} />;
}

function InvoicingRow(): ReactElement | null {
  const { t } = useTranslation(['store', 'invoices']);
  const enabled = useCan()(invoiceSettingsApi.updateInvoiceSettings);
  const on = useRead(invoiceSettingsApi.getInvoiceSettings, {}, { enabled }).data?.invoiceOnDispatch;
  if (!enabled) return null;
  return (
    <ListRow
      icon="receipt"
      title={t('invoices:onDispatch')}
      subtitle={t('invoicingHint')}
      trailing={on !== undefined && <OnOrOff on={on} />}
      onPress={() => router.push('/invoice-settings')}
    />
  );
}

function WaysToPay({ offered }: { offered: WayToPay[] }): ReactElement {
  const { t } = useTranslation('store');
  const isOwner = useCan()('business.manage');
  return (
    <Section title={t('waysToPay')}>
      {offered.length === 0 && <Notice tone="warning" message={t('noWayToPay')} />}
      {WAYS_TO_PAY.map((way) => {
        const { icon, href } = SET_UP_AT[way];
        const on = offered.includes(way);
        return (
          <ListRow
            key={way}
            icon={icon}
            tone={on ? 'accent' : 'neutral'}
            title={t(`pay.${way}`)}
            subtitle={on ? undefined : t(`pay.${way}.off`)}
            trailing={<OnOrOff on={on} />}
            onPress={isOwner || way === 'cod' ? () => router.push(href) : undefined}
          />
        );
      })}
    </Section>
  );
}

function Overview({ store }: { store: StoreSettings }): ReactElement {
  const { t } = useTranslation(['store', 'coupons']);
  const { files } = useDevice();
  const write = useWrite();
  const toggleOpen = useAction(() => write(storeApi.updateStoreSettings, { open: !store.open }));
  const terms = [
    store.shippingCharge > 0
      ? t('shippingOf', { amount: formatRupees(store.shippingCharge) })
      : t('freeShipping'),
    store.returnWindowDays > 0 ? t('returnsWithin', { days: store.returnWindowDays }) : t('noReturns'),
    ...(store.pinCodes ? [t('somePinCodes')] : []),
  ];
  return (
    <>
      <Card lead>
        <StoreBanner {...store} />
        <LogoButtons logoUrl={store.logoUrl} />
        <Text ink="secondary" selectable>
          {store.url}
        </Text>
        <Row wrap>
          <Button
            grow
            kind="second"
            icon="eye-outline"
            label={t('preview')}
            onPress={() => router.push('/store-preview')}
          />
          <Button
            grow
            icon="share-social"
            label={t('shareLink')}
            onPress={() => files.shareText(t('invitation', { name: store.storeName, url: store.url }))}
          />
        </Row>
        <Switch
          label={t('open')}
          hint={t(store.open ? 'openHint' : 'pausedHint')}
          value={store.open}
          onChange={toggleOpen.run}
        />
      </Card>
      <Section title={t('manage')}>
        {!store.hasListings && <Notice tone="warning" message={t('nothingListed')} />}
        <ListRow
          icon="pricetags"
          title={t('listings')}
          subtitle={t('listingsHint')}
          onPress={() => router.push('/listings')}
        />
        <ListRow
          icon="ticket"
          title={t('coupons:title')}
          subtitle={t('coupons:hint')}
          onPress={() => router.push('/coupons')}
        />
        <ListRow
          icon="color-palette"
          title={t('settings')}
          subtitle={[t('look'), ...terms].join(' · ')}
          onPress={() => router.push('/store-settings')}
        />
        <InvoicingRow />
      </Section>
      <WaysToPay offered={store.waysToPay} />
    </>
  );
}

export function StorefrontScreen(): ReactElement {
  const { t } = useTranslation('navigation');
  return (
    <ReadScreen title={t('storefront')} read={useRead(storeApi.getStoreSettings, {})}>
      {(store) => <Overview store={store} />}
    </ReadScreen>
  );
}
