// Makes listings of imported products whose names end in a size or a colour, after saying which.
import type { OutputOf } from '@pedhi/core/api/endpoint';
import { choiceApi } from '@pedhi/core/api/store/choices';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useWrite } from '@/src/api/use-write';
import { Button } from '@/src/components/button';
import { ConfirmDialog } from '@/src/components/confirm-dialog';
import { useToast } from '@/src/components/toast';

export function GroupByNameButton(): ReactElement {
  const { t } = useTranslation('choices');
  const write = useWrite();
  const toast = useToast();
  const [plan, setPlan] = useState<OutputOf<typeof choiceApi.groupByName>>();

  async function look(): Promise<void> {
    const found = await write(choiceApi.groupByName, { dryRun: true });
    if (found.listings > 0) setPlan(found);
    else toast(t('group.none'));
  }

  return (
    <>
      <Button compact kind="quiet" icon="albums-outline" label={t('group')} onPress={look} />
      {plan && (
        <ConfirmDialog
          title={t('group.title', { products: plan.products })}
          message={t('group.message', { listings: plan.listings, examples: plan.examples.join('; ') })}
          confirmLabel={t('group.confirm')}
          onConfirm={async () =>
            toast(t('group.done', { listings: (await write(choiceApi.groupByName, {})).listings }))
          }
          onClose={() => setPlan(undefined)}
        />
      )}
    </>
  );
}
