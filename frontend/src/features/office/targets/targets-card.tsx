// This month's targets on Home, and the bars that show how far one is met.
import { type Target, targetApi } from '@pedhi/core/api/office/targets';
import { formatRupees } from '@pedhi/core/rules/money';
import { router } from 'expo-router';
import { Fragment, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useRead } from '@/src/api/use-read';
import { useCan } from '@/src/auth/use-session';
import { Button } from '@/src/components/button';
import { Card, Section } from '@/src/components/card';
import { Column, Divider, Row } from '@/src/components/layout';
import { SavedCopyNotice } from '@/src/components/read-states';
import { Text } from '@/src/components/text';
import { ShareBar } from '@/src/features/office/home/share-bar';
import { useFormat } from '@/src/i18n/use-format';

function Progress({ label, done, goal }: { label: string; done: number; goal: number }): ReactElement {
  const { t } = useTranslation('targets');
  const reached = Math.max(done, 0);
  const figures = {
    done: formatRupees(done),
    goal: formatRupees(goal),
    percent: Math.floor((100 * reached) / goal),
  };
  return (
    <Column gap="xs">
      <Row spread wrap>
        <Text ink="secondary">{label}</Text>
        <Text type="value">{t(goal > 0 ? 'progress' : 'noTarget', figures)}</Text>
      </Row>
      {goal > 0 && (
        <ShareBar
          shares={[{ size: reached, tone: done >= goal ? 'accent' : 'info' }, { size: goal - reached }]}
        />
      )}
    </Column>
  );
}

export function TargetBars({ target }: { target: Target }): ReactElement {
  const { t } = useTranslation('targets');
  return (
    <>
      <Progress label={t('sales')} done={target.sold} goal={target.sales} />
      <Progress label={t('collections')} done={target.collected} goal={target.collections} />
    </>
  );
}

/** Nothing shows until a target is set. */
export function TargetsCard(): ReactElement | null {
  const { t } = useTranslation('targets');
  const format = useFormat();
  const manages = useCan()(targetApi.setTarget);
  const read = useRead(targetApi.listTargets, {});
  if (!read.data?.items.length) return null;
  return (
    <Section
      title={t('forMonth', { month: format.month(read.data.month) })}
      action={
        manages && (
          <Button
            compact
            kind="quiet"
            label={t('set')}
            spokenLabel={t('title')}
            onPress={() => router.push('/targets')}
          />
        )
      }
    >
      <SavedCopyNotice read={read} />
      <Card gap="sm">
        {read.data.items.map((target, index) => (
          <Fragment key={target.userId}>
            {index > 0 && <Divider />}
            {manages && <Text type="strong">{target.name}</Text>}
            <TargetBars target={target} />
          </Fragment>
        ))}
      </Card>
    </Section>
  );
}
