// Leads a new business, a step at a time, from its first app to its first invoice.
import { FIRST_STEPS, type Home } from '@pedhi/core/api/home';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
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

export function NextStep({ firstSteps }: Pick<Home, 'firstSteps'>): ReactElement | null {
  const { t } = useTranslation('home');
  const steps = FIRST_STEPS.filter((step) => step in firstSteps);
  const next = steps.find((step) => !firstSteps[step]);
  if (!next || firstSteps.invoice) return null;
  const fromOrder = next === 'invoice' && firstSteps.order;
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
      <Text type="input">{t(fromOrder ? 'step.invoice.fromOrder' : `step.${next}.hint`)}</Text>
      <Button label={t(`step.${next}`)} onPress={() => router.push(fromOrder ? '/orders' : `/${next}/new`)} />
    </Card>
  );
}
