// Says that a figure lacks some costs, and leads to where they are given.
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '@/src/components/button';
import { Row } from '@/src/components/layout';
import { Notice } from '@/src/components/notice';

export function NoCostNotice({ message }: { message: string }): ReactElement {
  const { t } = useTranslation('profit');
  return (
    <Notice tone="warning" message={message}>
      <Row>
        <Button compact kind="second" label={t('giveCosts')} onPress={() => router.push('/costs')} />
      </Row>
    </Notice>
  );
}
