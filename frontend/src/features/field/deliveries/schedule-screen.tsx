// The manager's schedule, by day and person, or across all days by what needs doing.
import { MAX_AT_ONCE } from '@pedhi/core/api/bulk';
import { allows } from '@pedhi/core/rules/delivery-states';
import { DELIVERIES_TABLE } from '@pedhi/core/api/office/tables/selling';
import * as field from '@pedhi/core/api/fields';
import { router } from 'expo-router';
import { type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Button } from '@/src/components/button';
import { Chips } from '@/src/components/chips';
import { DayStepper } from '@/src/components/day-picker';
import { ListScreen } from '@/src/components/list-screen';
import { useTable } from '@/src/components/table/use-table';
import { useParam, useSearchParam } from '@/src/components/use-address';
import { useLeftWorkNotice } from '@/src/features/team/members/left-work-notice';
import { today } from '@/src/i18n/use-format';
import { DeliveryRow } from './delivery-row';
import { DeliveryScreen } from './delivery-screen';
import { LoadSheetButton } from './load-sheet-button';
import { PersonChips } from './person-chips';
import { StartTripButton } from './start-trip-button';
import { useApproveMany } from './use-approve-many';
import { useDeliveries } from './use-round';

const VIEWS = ['day', 'late', 'delivered', 'failed', 'scheduled', 'approved'] as const;

export function ScheduleScreen(): ReactElement {
  const { t } = useTranslation('deliveries');
  const search = useSearchParam();
  const [view = 'day', setView] = useParam('status', VIEWS);
  const [date = today(), setDate] = useParam('date', field.day);
  const [assignedTo, setAssignedTo] = useParam('assignedTo', field.id);
  const { query, view: table } = useTable(
    DELIVERIES_TABLE,
    {
      ...(view === 'day' ? { date } : { status: view }),
      assignedTo,
      q: search.q,
      // The buttons below act on the rows in hand.
      limit: view === 'delivered' || (view === 'day' && assignedTo) ? MAX_AT_ONCE : undefined,
    },
    { dated: view !== 'day' },
  );
  const list = useDeliveries(query);
  const leftWork = useLeftWorkNotice();
  const hasLate = !!useDeliveries({ status: 'late', limit: 1 }).data?.length;
  const views = VIEWS.filter((each) => each !== 'late' || hasLate || each === view);
  const approving = useApproveMany(list.data ?? []);
  const approval = view === 'delivered' ? approving : undefined;
  const unstarted =
    (view === 'day' && assignedTo && list.data?.filter((each) => allows(each, 'start'))) || [];

  const filters = (
    <>
      <Chips
        scroll
        label={t('view')}
        options={views.map((value) => ({ value, label: t(`view.${value}`) }))}
        value={view}
        onChange={setView}
      />
      <PersonChips value={assignedTo} onChange={setAssignedTo} />
    </>
  );
  return (
    <ListScreen
      title={t('title')}
      action={
        <>
          <LoadSheetButton iconOnly date={date} assignedTo={assignedTo} />
          <Button compact icon="add" label={t('schedule')} onPress={() => router.push('/delivery/new')} />
        </>
      }
      search={search}
      searchPlaceholder={t('search')}
      filters={filters}
      header={
        view === 'day' ? (
          <>
            {leftWork}
            <DayStepper value={date} onChange={setDate} />
          </>
        ) : (
          (approval?.header ?? leftWork)
        )
      }
      list={list}
      table={
        table && {
          ...table,
          list,
          tools: (
            <>
              {view === 'day' && (
                <View style={styles.day}>
                  <DayStepper value={date} onChange={setDate} />
                </View>
              )}
              {unstarted.length > 0 && <StartTripButton compact unstarted={unstarted} />}
            </>
          ),
          notice: (
            <>
              {approving.header}
              {leftWork}
            </>
          ),
          actions: approving.tickedButton,
        }
      }
      empty={{ icon: 'car', title: t('none'), hint: t('noneHint') }}
      detail={{ href: (id) => `/delivery/${id}`, Screen: DeliveryScreen }}
      renderRow={(delivery, link) => (
        <DeliveryRow {...(approval?.checkbox?.(delivery.id) ?? link)} delivery={delivery} />
      )}
      footer={unstarted.length > 0 ? <StartTripButton unstarted={unstarted} /> : approval?.footer}
    />
  );
}

const styles = StyleSheet.create({ day: { width: 250 } });
