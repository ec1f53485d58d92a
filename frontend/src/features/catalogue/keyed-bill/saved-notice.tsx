// The bill that was saved last, and the key that prints it.
import { formatRupees } from '@pedhi/core/rules/money';
import { type Href, router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '@/src/components/button';
import { Icon } from '@/src/components/icon';
import { Column, Row } from '@/src/components/layout';
import { Text } from '@/src/components/text';

export interface Saved {
  /** Such as "INV/26-27/0042 issued to Lakshmi Stores". */
  words: string;
  /** It was saved, but someone must look at it. */
  isHeld?: boolean;
  partyId: string;
  total: number;
  href: Href;
  print?: () => Promise<void>;
}

export const PRINT_KEY = 'Ctrl+P';

export function SavedNotice({ saved, onPrint }: { saved: Saved; onPrint: () => void }): ReactElement {
  const { t } = useTranslation(['keyedBill', 'common']);
  const ink = saved.isHeld ? 'warning' : 'accent';
  return (
    <Row role="status">
      <Icon name={saved.isHeld ? 'warning' : 'checkmark-circle'} size={20} ink={ink} />
      <Column grow>
        <Text type="strong" ink={ink}>{`${saved.words} · ${formatRupees(saved.total)}`}</Text>
      </Column>
      {saved.print && (
        <Button
          compact
          kind="second"
          icon="print-outline"
          label={`${t('common:print')} (${PRINT_KEY})`}
          onPress={onPrint}
        />
      )}
      <Button compact kind="quiet" label={t('open')} onPress={() => router.push(saved.href)} />
    </Row>
  );
}
