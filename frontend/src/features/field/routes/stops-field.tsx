// The outlets of a route form, as a list of any length that the rest of the form scrolls with.
import type { Stop } from '@pedhi/core/api/field/routes';
import { type ReactElement, type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '@/src/components/button';
import { Section } from '@/src/components/card';
import { useField } from '@/src/components/form/field';
import { Icon } from '@/src/components/icon';
import { Column } from '@/src/components/layout';
import { ListRow } from '@/src/components/list-row';
import { localList, PagedList } from '@/src/components/paged-list';
import { Text } from '@/src/components/text';
import { OutletsPicker } from './outlets-picker';
import { stopRow, StopsMap } from './visit-parts';

interface StopsFieldProps {
  /** The form holds ids. These are the outlets that it starts with. */
  known: Stop[];
  movingId: string | undefined;
  onChoose: (stop: Stop | undefined) => void;
  /** The fields above the list. */
  children: ReactNode;
}

export function StopsField({ known, movingId, onChoose, children }: StopsFieldProps): ReactElement {
  const { t } = useTranslation('routes');
  const { value, setValue, error } = useField<string[]>('customerIds');
  const [picked, setPicked] = useState<Stop[]>([]);
  const outlets = new Map([...known, ...picked].map((stop) => [stop.id, stop]));
  const [picking, setPicking] = useState(false);
  const ids = value ?? [];
  const stops = ids
    .flatMap((id) => outlets.get(id) ?? [])
    .map((stop, index) => ({ ...stop, number: index + 1, visits: [] }));

  function toggle(stop: Stop): void {
    setPicked([...picked, stop]);
    setValue(ids.includes(stop.id) ? ids.filter((id) => id !== stop.id) : [...ids, stop.id]);
  }

  const header = (
    <Column gap="lg">
      {children}
      <Section
        title={t('outlets')}
        action={
          <Button compact kind="second" icon="add" label={t('addOutlets')} onPress={() => setPicking(true)} />
        }
      >
        <StopsMap stops={stops} />
        {(!!error || stops.length > 0) && (
          <Text type="caption" role={error ? 'alert' : undefined} ink={error ? 'danger' : 'secondary'}>
            {error ?? t('moveHint')}
          </Text>
        )}
      </Section>
    </Column>
  );
  return (
    <>
      <PagedList
        typedInto
        list={localList(stops)}
        keyOf={({ id }) => id}
        header={header}
        empty={{ icon: 'storefront', title: t('noOutletsYet'), hint: t('addHint') }}
        renderRow={(stop) => (
          <ListRow
            {...stopRow(stop)}
            icon={undefined}
            selected={stop.id === movingId}
            trailing={<Icon name="swap-vertical" />}
            onPress={() => onChoose(stop.id === movingId ? undefined : stop)}
          />
        )}
      />
      {picking && <OutletsPicker chosenIds={ids} onToggle={toggle} onClose={() => setPicking(false)} />}
    </>
  );
}
