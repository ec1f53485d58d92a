// Passes unsent entries, as text, to someone who can enter them.
import { formatRupees } from '@pedhi/core/rules/money';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, type ButtonProps } from '@/src/components/button';
import { useDevice } from '@/src/device/device';
import { useFormat } from '@/src/i18n/use-format';
import type { Entry } from '@/src/sync/entries';

export function ShareEntriesButton({
  entries,
  ...look
}: { entries: Entry[] } & Pick<ButtonProps, 'kind' | 'compact' | 'grow'>): ReactElement {
  const { t } = useTranslation('sync');
  const format = useFormat();
  const { files } = useDevice();
  const textOf = ({ title, subtitle, details, amount, queuedAt, problem }: Entry): string =>
    [title, subtitle, details, amount && formatRupees(amount), format.moment(queuedAt), problem?.message]
      .filter(Boolean)
      .join('\n');
  return (
    <Button
      {...look}
      icon="share-social-outline"
      label={t('shareText')}
      onPress={() => files.shareText(entries.map(textOf).join('\n\n'))}
    />
  );
}
