// Deposits or clears every cheque on show that is ready for it, or those that are ticked.
import { chequeApi } from '@pedhi/core/api/billing/cheques';
import type { ListedPayment } from '@pedhi/core/api/billing/payments';
import { type BulkResult, MAX_AT_ONCE } from '@pedhi/core/api/bulk';
import { totalOf } from '@pedhi/core/rules/allocation';
import { type ChequeStage, chequeStage, isStaleInHand } from '@pedhi/core/rules/cheques';
import { formatRupees } from '@pedhi/core/rules/money';
import { router } from 'expo-router';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useWrite } from '@/src/api/use-write';
import { Button } from '@/src/components/button';
import { ConfirmButton } from '@/src/components/confirm-dialog';
import { FormDialog } from '@/src/components/form/form-dialog';
import { useSchemaForm } from '@/src/components/form/use-schema-form';
import { Row } from '@/src/components/layout';
import { RefusedNotice } from '@/src/components/refused-notice';
import { Tile, Tiles } from '@/src/components/tile';
import { useToast } from '@/src/components/toast';
import { type Choice, useChoice } from '@/src/components/use-choice';
import { BankAccountField } from '@/src/features/billing/payments/bank-account-field';
import { today } from '@/src/i18n/use-format';

const idsOf = (cheques: ListedPayment[]): string[] => cheques.map(({ id }) => id);

function inStage(cheques: ListedPayment[], ...stages: ChequeStage[]): ListedPayment[] {
  const day = today();
  return cheques.filter((cheque) => stages.includes(chequeStage(cheque, day))).slice(0, MAX_AT_ONCE);
}

const inDate = (cheques: ListedPayment[]): ListedPayment[] =>
  cheques.filter((cheque) => !isStaleInHand(cheque, today()));

function DepositDialog({
  cheques,
  onClose,
}: {
  cheques: ListedPayment[];
  onClose: () => void;
}): ReactElement {
  const { t } = useTranslation('collecting');
  const write = useWrite();
  const form = useSchemaForm(chequeApi.createDepositSlip.input, { ids: idsOf(cheques) });
  return (
    <FormDialog
      title={t('deposit.title', { count: cheques.length })}
      message={t('deposit.message', { amount: formatRupees(totalOf(cheques)) })}
      confirmLabel={t('deposit.confirm')}
      form={form}
      onSubmit={async (slip) => {
        await write(chequeApi.createDepositSlip, slip);
        router.push('/deposit-slips');
      }}
      onClose={onClose}
    >
      <BankAccountField />
    </FormDialog>
  );
}

function StageTiles({ cheques }: { cheques: ListedPayment[] }): ReactElement {
  const { t } = useTranslation('collecting');
  return (
    <Tiles>
      {(['to_deposit', 'deposited'] as const).map((stage) => {
        const these = inStage(inDate(cheques), stage);
        return (
          these.length > 0 && (
            <Tile
              key={stage}
              tone={stage === 'to_deposit' ? 'warning' : 'info'}
              label={t(`stage.${stage}`)}
              value={formatRupees(totalOf(these))}
              caption={t('chequeCount', { count: these.length })}
            />
          )
        );
      })}
    </Tiles>
  );
}

interface ChequeWork {
  header: ReactElement;
  footer: ReactElement | false;
  /** Given while rows are being ticked. A cheque that cannot be banked yet has no box and does nothing. */
  checkbox?: (cheque: ListedPayment) => Partial<ReturnType<Choice['checkbox']>>;
}

export function useChequeWork(listed: ListedPayment[]): ChequeWork {
  const { t } = useTranslation(['collecting', 'common']);
  const write = useWrite();
  const toast = useToast();
  const choice = useChoice();
  const [ticking, setTicking] = useState(false);
  const [depositing, setDepositing] = useState<ListedPayment[]>();
  const [refused, setRefused] = useState<BulkResult['refused']>([]);
  const ready = inStage(listed, 'to_deposit', 'deposited');
  const chosen = ticking ? ready.filter(({ id }) => choice.ids.includes(id)) : ready;
  const toDeposit = inStage(inDate(chosen), 'to_deposit');
  // A cheque that went to the bank with no slip is cleared only by ticking it.
  const toClear = ticking ? chosen : inStage(chosen, 'deposited');

  function tick(on: boolean): void {
    choice.set([]);
    setTicking(on);
  }

  async function clear(): Promise<void> {
    const result = await write(chequeApi.clearCheques, { ids: idsOf(toClear) });
    tick(false);
    setRefused(result.refused);
    if (result.done.length > 0) toast(t('cleared', { count: result.done.length }));
  }

  function closeDeposit(): void {
    setDepositing(undefined);
    tick(false);
  }

  return {
    checkbox: ticking ? (cheque) => (ready.includes(cheque) ? choice.checkbox(cheque.id) : {}) : undefined,
    header: (
      <>
        {refused.length > 0 && <RefusedNotice title={t('notClearedTitle')} refused={refused} />}
        {ready.length > 0 && <StageTiles cheques={ready} />}
      </>
    ),
    footer: (ready.length > 0 || !!depositing) && (
      <Row wrap>
        <Button
          compact
          kind="quiet"
          label={t(ticking ? 'common:notNow' : 'select')}
          onPress={() => tick(!ticking)}
        />
        {toDeposit.length > 0 && (
          <Button
            compact
            grow
            kind={toClear.length > 0 ? 'second' : 'main'}
            label={t('deposit', { count: toDeposit.length })}
            onPress={() => setDepositing(toDeposit)}
          />
        )}
        {toClear.length > 0 && (
          <ConfirmButton
            compact
            grow
            label={t('clear', { count: toClear.length })}
            title={t('clear.title', { count: toClear.length })}
            message={t('clear.message', { amount: formatRupees(totalOf(toClear)) })}
            onPress={clear}
          />
        )}
        {depositing && <DepositDialog cheques={depositing} onClose={closeDeposit} />}
      </Row>
    ),
  };
}
