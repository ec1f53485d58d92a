// One customer's cylinders and crates, and the deposits against them.
import { containerApi } from '@pedhi/core/api/field/containers';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useRead } from '@/src/api/use-read';
import { Button } from '@/src/components/button';
import { Chips } from '@/src/components/chips';
import { Row } from '@/src/components/layout';
import { Screen } from '@/src/components/screen';
import { ContainerDialog } from './container-dialog';
import { type CountAction, CountDialog, type DepositAction, DepositDialog } from './holding-dialogs';
import { DepositLedger, MovementLedger } from './holding-ledgers';
import { HoldingTiles } from './holdings-card';
import { useContainers } from './use-containers';

const TABS = ['movements', 'deposits'] as const;

export function HoldingScreen({ id }: { id: string }): ReactElement {
  const { t } = useTranslation('containers');
  const holder = useRead(containerApi.getHolder, { id }).data;
  const kinds = useContainers().data;
  const [tab, setTab] = useState<(typeof TABS)[number]>('movements');
  const [action, setAction] = useState<CountAction | DepositAction | 'newKind'>();
  const onClose = (): void => setAction(undefined);
  const entry = holder && kinds && { holder, kinds, onClose };
  const Ledger = tab === 'movements' ? MovementLedger : DepositLedger;

  const header = (
    <>
      {holder && <HoldingTiles holdings={holder.holdings} />}
      <Chips
        label={t('title')}
        options={TABS.map((value) => ({ value, label: t(value) }))}
        value={tab}
        onChange={setTab}
      />
    </>
  );
  const actions =
    tab === 'movements' ? (
      <Row wrap>
        <Button grow kind="quiet" label={t('setHolding')} onPress={() => setAction('setHolding')} />
        <Button grow label={t('takeEmpties')} onPress={() => setAction('takeEmpties')} />
      </Row>
    ) : (
      <Row wrap>
        <Button grow kind="quiet" label={t('deposit.returned')} onPress={() => setAction('returned')} />
        <Button grow label={t('deposit.taken')} onPress={() => setAction('taken')} />
      </Row>
    );
  const footer = kinds?.length ? (
    actions
  ) : (
    <Button icon="add" label={t('newKind')} onPress={() => setAction('newKind')} />
  );

  return (
    <Screen title={t('title')} subtitle={holder?.name} scroll={false} footer={entry && footer}>
      <Ledger id={id} header={header} />
      {action === 'newKind' && <ContainerDialog onClose={onClose} />}
      {entry && (action === 'setHolding' || action === 'takeEmpties') && (
        <CountDialog {...entry} action={action} />
      )}
      {entry && (action === 'taken' || action === 'returned') && <DepositDialog {...entry} action={action} />}
    </Screen>
  );
}
