// The outlets of a route form: adding them, and putting them in the order of visiting.
import type { RoutePlan, Stop } from '@pedhi/core/api/routes';
import { type ReactElement, useState } from 'react';
import { useFormContext, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Button, type ButtonProps, IconButton } from '@/src/components/button';
import { Section } from '@/src/components/card';
import { Dialog } from '@/src/components/dialog';
import { useField } from '@/src/components/form/field';
import { Icon } from '@/src/components/icon';
import { Row } from '@/src/components/layout';
import { ListRow } from '@/src/components/list-row';
import { PagedList } from '@/src/components/paged-list';
import { SearchBox, useSearch } from '@/src/components/search-box';
import { Text } from '@/src/components/text';
import { useCustomers } from '@/src/features/customers/use-customers';
import { stopRow, StopsMap } from './visit-parts';

interface OutletsPickerProps {
  chosenIds: string[];
  onToggle: (stop: Stop) => void;
  onClose: () => void;
}

function OutletsPicker({ chosenIds, onToggle, onClose }: OutletsPickerProps): ReactElement {
  const { t } = useTranslation(['routes', 'common']);
  const search = useSearch();
  const list = useCustomers({ q: search.q });
  const footer = (
    <Button
      spokenLabel={t('common:done')}
      label={`${t('common:done')} · ${t('outletCount', { count: chosenIds.length })}`}
      onPress={onClose}
    />
  );
  return (
    <Dialog title={t('addOutlets')} scroll={false} footer={footer} onClose={onClose}>
      <SearchBox search={search} />
      <PagedList
        list={list}
        keyOf={({ id }) => id}
        narrowed={!!search.q}
        empty={{ icon: 'people', title: t('noCustomers'), hint: t('noCustomersHint') }}
        renderRow={(outlet) => (
          <ListRow
            title={outlet.name}
            subtitle={outlet.address}
            checked={chosenIds.includes(outlet.id)}
            onPress={() => onToggle(outlet)}
          />
        )}
      />
    </Dialog>
  );
}

/** Pinned under the form, so that the buttons stay under the thumb while the outlet moves. */
export function MoveButtons({ id }: { id: string }): ReactElement | null {
  const { t } = useTranslation('routes');
  const { setValue } = useFormContext<RoutePlan>();
  const ids = useWatch<RoutePlan, 'customerIds'>({ name: 'customerIds' });
  const index = ids.indexOf(id);
  if (index < 0) return null;
  const others = ids.filter((other) => other !== id);
  const change = (next: string[]): void => setValue('customerIds', next, { shouldDirty: true });
  const moveTo = (to: number): Pick<ButtonProps, 'disabled' | 'onPress'> => ({
    disabled: to === index || to < 0 || to > others.length,
    onPress: () => change([...others.slice(0, to), id, ...others.slice(to)]),
  });
  return (
    <Row>
      <IconButton icon="arrow-up" label={t('moveUp')} {...moveTo(index - 1)} />
      <IconButton icon="arrow-down" label={t('moveDown')} {...moveTo(index + 1)} />
      <Button grow compact kind="quiet" label={t('moveFirst')} {...moveTo(0)} />
      <Button grow compact kind="quiet" label={t('moveLast')} {...moveTo(others.length)} />
      <IconButton kind="danger" icon="trash-outline" label={t('takeOff')} onPress={() => change(others)} />
    </Row>
  );
}

interface StopsFieldProps {
  /** The form holds ids. These are the outlets that it starts with. */
  known: Stop[];
  movingId: string | undefined;
  onChoose: (id: string | undefined) => void;
}

export function StopsField({ known, movingId, onChoose }: StopsFieldProps): ReactElement {
  const { t } = useTranslation('routes');
  const { value, setValue, error } = useField<string[]>('customerIds');
  const [outlets, setOutlets] = useState(() => new Map(known.map((stop) => [stop.id, stop])));
  const [picking, setPicking] = useState(false);
  const ids = value ?? [];
  const stops = ids
    .flatMap((id) => outlets.get(id) ?? [])
    .map((stop, index) => ({ ...stop, number: index + 1, visits: [] }));

  function toggle(stop: Stop): void {
    setOutlets(new Map(outlets).set(stop.id, stop));
    setValue(ids.includes(stop.id) ? ids.filter((id) => id !== stop.id) : [...ids, stop.id]);
  }

  return (
    <Section
      title={t('outlets')}
      action={
        <Button compact kind="second" icon="add" label={t('addOutlets')} onPress={() => setPicking(true)} />
      }
    >
      <StopsMap stops={stops} />
      <Text type="caption" role={error ? 'alert' : undefined} ink={error ? 'danger' : 'secondary'}>
        {error ?? t(stops.length === 0 ? 'addHint' : 'moveHint')}
      </Text>
      {stops.map((stop) => (
        <ListRow
          key={stop.id}
          {...stopRow(stop)}
          icon={undefined}
          selected={stop.id === movingId}
          trailing={<Icon name="swap-vertical" />}
          onPress={() => onChoose(stop.id === movingId ? undefined : stop.id)}
        />
      ))}
      {picking && <OutletsPicker chosenIds={ids} onToggle={toggle} onClose={() => setPicking(false)} />}
    </Section>
  );
}
