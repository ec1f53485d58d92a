// What Pedhi keeps about people, who sees it and for how long. It can be read before signing in.
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Card } from '@/src/components/card';
import { IconDisc } from '@/src/components/icon';
import { Column, Row } from '@/src/components/layout';
import { Screen } from '@/src/components/screen';
import { Text } from '@/src/components/text';

const TOPICS = [
  { name: 'location', icon: 'navigate', tone: 'accent' },
  { name: 'contact', icon: 'person', tone: 'info' },
  { name: 'customers', icon: 'people', tone: 'warning' },
  { name: 'work', icon: 'receipt', tone: 'violet' },
  { name: 'phone', icon: 'phone-portrait', tone: 'info' },
  { name: 'crashes', icon: 'construct', tone: 'neutral' },
] as const;

export function PrivacyScreen(): ReactElement {
  const { t } = useTranslation('accounts');
  return (
    <Screen title={t('privacy')} subtitle={t('privacy.hint')}>
      {TOPICS.map(({ name, icon, tone }) => (
        <Card key={name} gap="sm">
          <Row gap="md">
            <IconDisc name={icon} tone={tone} />
            <Column gap="none" grow>
              <Text type="strong" role="heading" aria-level={2}>
                {t(`privacy.${name}`)}
              </Text>
              <Text type="caption" ink={tone}>
                {t(`privacy.${name}.kept`)}
              </Text>
            </Column>
          </Row>
          <Text ink="secondary">{t(`privacy.${name}.use`)}</Text>
        </Card>
      ))}
    </Screen>
  );
}
