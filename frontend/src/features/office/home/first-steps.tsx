// Leads a new business, a step at a time, from its first app to its first invoice.
import { FIRST_STEPS, type FirstStep, type Home } from '@pedhi/core/api/office/home';
import { orderApi } from '@pedhi/core/api/selling/orders';
import { storeApi } from '@pedhi/core/api/store/store';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useList } from '@/src/api/use-read';
import { useCan } from '@/src/auth/use-session';
import { Button } from '@/src/components/button';
import { Card } from '@/src/components/card';
import { Row } from '@/src/components/layout';
import { Empty } from '@/src/components/read-states';
import { Steps } from '@/src/components/steps';
import { Text } from '@/src/components/text';
import { ShareBar } from './share-bar';

export function NoApps(): ReactElement {
  const { t } = useTranslation('home');
  const mayInstall = useCan()('business.manage');
  const road = (['business', 'apps', 'customer', 'invoice'] as const).map((step) => ({
    label: t(`step.${step}`),
    done: step === 'business',
  }));
  return (
    <>
      <Card lead>
        <Empty
          icon="apps"
          title={t('noApps')}
          hint={t(mayInstall ? 'noAppsHint' : 'askOwner')}
          action={<Button label={t('browseApps')} onPress={() => router.push('/app-shop')} />}
        />
      </Card>
      {mayInstall && <Steps steps={road} />}
    </>
  );
}

function Step({ step }: { step: FirstStep }): ReactElement {
  const { t } = useTranslation('home');
  const hasStore = useCan()(storeApi.getStoreSettings);
  return (
    <>
      <Text type="input">{t(`step.${step}.hint`)}</Text>
      <Button label={t(`step.${step}`)} onPress={() => router.push(`/${step}/new`)} />
      {(step === 'product' || step === 'customer') && (
        <Button kind="quiet" label={t('orImport')} onPress={() => router.push(`/import-file/${step}s`)} />
      )}
      {(step === 'customer' || step === 'order') && hasStore && (
        <Button kind="quiet" label={t('orOpenStore')} onPress={() => router.push('/storefront')} />
      )}
    </>
  );
}

/** Goes straight to the invoice of an order that is ready for one, or else to the draft that is to be confirmed. */
function InvoiceFromOrder(): ReactElement | null {
  const { t } = useTranslation('home');
  const toInvoice = useList(orderApi.listOrders, { uninvoiced: true, limit: 1 }).data;
  const drafts = useList(orderApi.listOrders, { status: 'draft', limit: 1 }).data;
  if (!toInvoice || !drafts) return null;
  const [ready, draft] = [toInvoice[0], drafts[0]];
  const href = ready ? `/invoice/new?orderId=${ready.id}` : draft && `/order/${draft.id}`;
  if (!href) return <Step step="invoice" />;
  return (
    <>
      <Text type="input">{t(draft && !ready ? 'step.invoice.fromDraft' : 'step.invoice.fromOrder')}</Text>
      <Button label={t('step.invoice')} onPress={() => router.push(href)} />
    </>
  );
}

export function NextStep({ firstSteps }: Pick<Home, 'firstSteps'>): ReactElement | null {
  const { t } = useTranslation('home');
  const steps = FIRST_STEPS.filter((step) => step in firstSteps);
  const next = steps.find((step) => !firstSteps[step]);
  if (!next || firstSteps.invoice) return null;
  return (
    <Card lead>
      <Row spread>
        <Text type="label" ink="accent">
          {t('gettingStarted')}
        </Text>
        <Text type="caption" ink="secondary">
          {t('stepOf', { step: steps.indexOf(next) + 1, steps: steps.length })}
        </Text>
      </Row>
      <ShareBar
        shares={steps.map((step) => ({
          size: 1,
          tone: firstSteps[step] ? 'accent' : step === next ? 'warning' : undefined,
        }))}
      />
      {next === 'invoice' && firstSteps.order ? <InvoiceFromOrder /> : <Step step={next} />}
    </Card>
  );
}
