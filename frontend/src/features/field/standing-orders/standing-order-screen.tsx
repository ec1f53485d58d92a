// One standing order, and what can be done to it.
import { standingOrderApi } from '@pedhi/core/api/field/standing-orders';
import type { Day } from '@pedhi/core/rules/calendar';
import { nextPause } from '@pedhi/core/rules/standing-orders';
import { router } from 'expo-router';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useRead } from '@/src/api/use-read';
import { useWrite } from '@/src/api/use-write';
import { Button } from '@/src/components/button';
import { ConfirmButton } from '@/src/components/confirm-dialog';
import { Row } from '@/src/components/layout';
import { ReadScreen } from '@/src/components/read-states';
import { today } from '@/src/i18n/use-format';
import { ChangeDayDialog, PauseDialog } from './change-dialogs';
import { canChange, Changes, ComingWeek, Usual } from './plan-sections';
import { tomorrow } from './use-plan-words';

export function StandingOrderScreen({ id }: { id: string }): ReactElement {
  const { t } = useTranslation('standingOrders');
  const write = useWrite();
  const read = useRead(standingOrderApi.getStandingOrder, { id });
  const [pausing, setPausing] = useState(false);
  const [changing, setChanging] = useState<Day>();
  const nextOpenDay =
    read.data?.days.find((each) => each.day > today() && canChange(each))?.day ?? tomorrow();
  const coming = read.data && nextPause(read.data.changes, nextOpenDay);
  const pause = coming?.from === nextOpenDay ? coming.pause : undefined;
  const setEnded = (ended: boolean): Promise<unknown> =>
    write(standingOrderApi.updateStandingOrder, { id, ended });

  const actions = read.data?.ended ? (
    <Button label={t('restart')} onPress={() => setEnded(false)} />
  ) : (
    <Row wrap>
      {pause ? (
        <Button
          grow
          kind="second"
          icon="play"
          label={t('resume')}
          onPress={() => write(standingOrderApi.removeStandingChange, { id, changeId: pause.id })}
        />
      ) : (
        <Button grow kind="second" icon="pause" label={t('pause')} onPress={() => setPausing(true)} />
      )}
      <Button grow label={t('changeDay')} onPress={() => setChanging(nextOpenDay)} />
    </Row>
  );

  return (
    <ReadScreen
      title={t('one')}
      read={read}
      action={
        read.data && (
          <Button
            compact
            kind="second"
            icon="create-outline"
            label={t('edit', { ns: 'common' })}
            spokenLabel={t('edit')}
            onPress={() => router.push(`/standing-order/${id}/edit`)}
          />
        )
      }
      footer={read.data && actions}
    >
      {(plan) => (
        <>
          <Usual plan={plan} />
          {!plan.ended && <Changes plan={plan} />}
          <ComingWeek plan={plan} onChange={setChanging} />
          <Button
            kind="quiet"
            icon="person-outline"
            label={t('openCustomer')}
            onPress={() => router.push(`/customer/${plan.customerId}`)}
          />
          {!plan.ended && (
            <ConfirmButton
              kind="danger"
              label={t('end')}
              title={t('endTitle')}
              message={t('endMessage')}
              onPress={() => setEnded(true)}
            />
          )}
          {pausing && <PauseDialog id={id} from={nextOpenDay} onClose={() => setPausing(false)} />}
          {!!changing && (
            <ChangeDayDialog plan={plan} day={changing} onClose={() => setChanging(undefined)} />
          )}
        </>
      )}
    </ReadScreen>
  );
}
