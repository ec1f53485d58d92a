// Approves every delivery on show, or those that are ticked.
import { type BulkResult, MAX_AT_ONCE } from '@pedhi/core/api/bulk';
import { deliveryApi } from '@pedhi/core/api/field/deliveries';
import type { Delivery } from '@pedhi/core/api/field/delivery-records';
import { sumBy } from '@pedhi/core/rules/exact';
import { formatRupees } from '@pedhi/core/rules/money';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useWrite } from '@/src/api/use-write';
import { Button, type ButtonProps } from '@/src/components/button';
import { ConfirmButton } from '@/src/components/confirm-dialog';
import { Row } from '@/src/components/layout';
import { RefusedNotice } from '@/src/components/refused-notice';
import { useToast } from '@/src/components/toast';
import { type Choice, useChoice } from '@/src/components/use-choice';

interface ApproveMany {
  header: ReactElement | false;
  footer: ReactElement | false;
  /** For the rows that are ticked in a table. */
  tickedButton: (ticked: Delivery[]) => ReactElement | false;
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

  function tick(on: boolean): void {
    choice.set([]);
    setTicking(on);
  }

  async function approve(stops: Delivery[]): Promise<void> {
    const result = await write(deliveryApi.approveMany, { ids: stops.map(({ id }) => id) });
    tick(false);
    setRefused(result.refused);
    if (result.done.length > 0) toast(t('approved', { count: result.done.length }));
  }

  const buttonFor = (stops: Delivery[], look: Pick<ButtonProps, 'grow' | 'compact'>): ReactElement => (
    <ConfirmButton
      {...look}
      disabled={stops.length === 0}
      label={t('approveMany', { count: stops.length })}
      title={t('approveTitle', { count: stops.length })}
      message={t('approveHint', { amount: formatRupees(sumBy(stops, ({ collected }) => collected)) })}
      onPress={() => approve(stops)}
    />
  );

  return {
    tickedButton(ticked) {
      const stops = ticked.filter(({ status }) => status === 'delivered');
      return stops.length > 0 && buttonFor(stops, { compact: true });
    },
    checkbox: ticking ? choice.checkbox : undefined,
    header: refused.length > 0 && <RefusedNotice title={t('notApproved')} refused={refused} />,
    footer: (ticking || delivered.length > 1) && (
      <Row wrap>
        <Button kind="quiet" label={t(ticking ? 'common:notNow' : 'select')} onPress={() => tick(!ticking)} />
        {buttonFor(chosen, { grow: true })}
      </Row>
    ),
  };
}
