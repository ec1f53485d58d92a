// Plans a route, copies one to another day, or changes one.
import {
  routeApi,
  type RouteDetail,
  type RoutePlan,
  routePlan,
  type Stop,
} from '@pedhi/core/api/field/routes';
import { addDays, type Day } from '@pedhi/core/rules/calendar';
import { mergeEdits } from '@pedhi/core/rules/merge-edits';
import { router } from 'expo-router';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useRead } from '@/src/api/use-read';
import { useWrite } from '@/src/api/use-write';
import { Card } from '@/src/components/card';
import { ManyChoicesField } from '@/src/components/form/choice-fields';
import { FormScreen } from '@/src/components/form/form-screen';
import { DayField } from '@/src/components/form/picker-fields';
import { TextField } from '@/src/components/form/text-field';
import { useSchemaForm } from '@/src/components/form/use-schema-form';
import { ReadScreen } from '@/src/components/read-states';
import { goBack } from '@/src/components/screen';
import { useToast } from '@/src/components/toast';
import { StaffField } from '@/src/features/team/members/staff-field';
import { today } from '@/src/i18n/use-format';
import { MoveButtons } from './move-buttons';
import { WEEK } from './repeat-badge';
import { SecondRouteNotice } from './second-route-notice';
import { StopsField } from './stops-field';
import { WhichDays } from './which-days';

interface RouteFormProps {
  title: string;
  start: Partial<RouteDetail>;
  editing?: RouteDetail;
  onSave: (plan: RoutePlan, version?: number) => Promise<void>;
}

function RouteForm({
  title,
  start: { name, assignedTo, date, customerIds = [], weekdays = [], stops = [] },
  editing,
  onSave,
}: RouteFormProps): ReactElement {
  const { t } = useTranslation(['routes', 'common']);
  const toast = useToast();
  const form = useSchemaForm(routePlan, { name, assignedTo, date, customerIds, weekdays });
  const repeats = weekdays.length > 0;
  const [later, setLater] = useState(!repeats);
  const [known, setKnown] = useState(stops);
  const [moving, setMoving] = useState<Stop>();

  function takeOutlets(now: RouteDetail, before: RouteDetail): string[] {
    const lists = {
      before: before.customerIds,
      mine: form.getValues('customerIds'),
      theirs: now.customerIds,
    };
    form.setValue('customerIds', mergeEdits(lists, String));
    setKnown([...known, ...now.stops]);
    const onlyIn = (one: RouteDetail, other: RouteDetail): string =>
      one.stops.flatMap(({ id, name }) => (other.customerIds.includes(id) ? [] : name)).join(', ');
    const [added, removed] = [onlyIn(now, before), onlyIn(before, now)];
    return [
      ...(added ? [t('outletsAdded', { names: added })] : []),
      ...(removed ? [t('outletsRemoved', { names: removed })] : []),
    ];
  }

  async function save(plan: RoutePlan, version?: number): Promise<void> {
    await onSave({ ...plan, weekdays: later ? plan.weekdays : undefined }, version);
    toast(t('saved'));
  }

  return (
    <FormScreen
      title={title}
      form={form}
      editing={editing}
      onChangedMeanwhile={takeOutlets}
      onSubmit={save}
      scroll={false}
      footer={moving && <MoveButtons stop={moving} />}
    >
      <StopsField known={known} movingId={moving?.id} onChoose={setMoving}>
        <Card>
          {repeats && <WhichDays later={later} onChange={setLater} />}
          <TextField name="name" label={t('name')} placeholder={t('nameExample')} autoCapitalize="words" />
          <StaffField name="assignedTo" label={t('common:role.salesperson')} work="duty.work" />
          <DayField name="date" label={t('common:date')} />
          <SecondRouteNotice ownId={editing?.id} />
          {later && (
            <ManyChoicesField
              optional
              name="weekdays"
              label={t('repeatOn')}
              hint={repeats ? t('repeatHint') : undefined}
              options={WEEK.map((value) => ({ value, label: t(`weekday.${value}`) }))}
            />
          )}
        </Card>
      </StopsField>
    </FormScreen>
  );
}

const notBeforeToday = (day: Day = today()): Day => (day < today() ? today() : day);

/** `from` is the id of a route to copy. */
export function NewRouteScreen({ date, from }: { date?: Day; from?: string }): ReactElement {
  const { t } = useTranslation('routes');
  const write = useWrite();
  const original = useRead(routeApi.getRoute, { id: from ?? '' }, { enabled: !!from });
  if (from && !original.data) return <ReadScreen title={t('new')} read={original} />;
  return (
    <RouteForm
      title={t('new')}
      start={{
        ...original.data,
        weekdays: [],
        date: notBeforeToday(original.data ? addDays(original.data.date, 1) : date),
      }}
      onSave={async (plan) => router.replace(`/route/${(await write(routeApi.createRoute, plan)).id}`)}
    />
  );
}

export function EditRouteScreen({ id }: { id: string }): ReactElement {
  const { t } = useTranslation('routes');
  const write = useWrite();
  const read = useRead(routeApi.getRoute, { id }, { current: true });
  if (!read.data) return <ReadScreen title={t('edit')} read={read} />;
  return (
    <RouteForm
      title={t('edit')}
      start={read.data}
      editing={read.data}
      onSave={(plan, version) => write(routeApi.updateRoute, { ...plan, id, version }).then(goBack)}
    />
  );
}
