// Approves every delivery on show, or those that are ticked.
import { type BulkResult, MAX_AT_ONCE } from '@pedhi/core/api/bulk';
import { deliveryApi } from '@pedhi/core/api/field/deliveries';
import type { Delivery } from '@pedhi/core/api/field/delivery-records';
import { sumBy } from '@pedhi/core/rules/exact';
import { formatRupees } from '@pedhi/core/rules/money';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useWrite } from '@/src/api/use-write';
import { Button } from '@/src/components/button';
import { ConfirmButton } from '@/src/components/confirm-dialog';
import { Row } from '@/src/components/layout';
import { RefusedNotice } from '@/src/components/refused-notice';
import { useToast } from '@/src/components/toast';
import { type Choice, useChoice } from '@/src/components/use-choice';

interface ApproveMany {
  header: ReactElement | false;
  footer: ReactElement | false;
  /** Given while rows are being ticked. */
  checkbox?: Choice['checkbox'];
}

export function useApproveMany(delivered: Delivery[]): ApproveMany {
  const { t } = useTranslation(['deliveries', 'common']);
  const write = useWrite();
  const toast = useToast();
  const choice = useChoice();
  const [ticking, setTicking] = useState(false);
  const [refused, setRefused] = useState<BulkResult['refused']>([]);
  const chosen = delivered.filter(({ id }) => !ticking || choice.ids.includes(id)).slice(0, MAX_AT_ONCE);
  const count = chosen.length;

  function tick(on: boolean): void {
    choice.set([]);
    setTicking(on);
  }

  async function approve(): Promise<void> {
    const result = await write(deliveryApi.approveMany, { ids: chosen.map(({ id }) => id) });
    tick(false);
    setRefused(result.refused);
    if (result.done.length > 0) toast(t('approved', { count: result.done.length }));
  }

  return {
    checkbox: ticking ? choice.checkbox : undefined,
    header: refused.length > 0 && <RefusedNotice title={t('notApproved')} refused={refused} />,
    footer: (ticking || delivered.length > 1) && (
      <Row wrap>
        <Button kind="quiet" label={t(ticking ? 'common:notNow' : 'select')} onPress={() => tick(!ticking)} />
        <ConfirmButton
          grow
          disabled={count === 0}
          label={t('approveMany', { count })}
          title={t('approveTitle', { count })}
          message={t('approveHint', { amount: formatRupees(sumBy(chosen, ({ collected }) => collected)) })}
          onPress={approve}
        />
      </Row>
    ),
  };
}
