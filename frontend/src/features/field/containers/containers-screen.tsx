// The report of empties: how many of each kind are out, and who holds most.
import { type Container, containerApi } from '@pedhi/core/api/field/containers';
import { sumBy } from '@pedhi/core/rules/exact';
import { formatQuantity } from '@pedhi/core/rules/quantity';
import { router } from 'expo-router';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useApi } from '@/src/api/use-api';
import { useList } from '@/src/api/use-read';
import { Badge } from '@/src/components/badge';
import { Button, IconButton } from '@/src/components/button';
import { Chips } from '@/src/components/chips';
import { ListRow } from '@/src/components/list-row';
import { ListScreen } from '@/src/components/list-screen';
import { useSearch } from '@/src/components/search-box';
import { Tile, Tiles } from '@/src/components/tile';
import { useDevice } from '@/src/device/device';
import { CustomerPicker } from '@/src/features/catalogue/customers/customer-field';
import { ContainerDialog } from './container-dialog';
import { HoldingScreen } from './holding-screen';
import { useContainers, useDepositText } from './use-containers';

export function ContainersScreen(): ReactElement {
  const { t } = useTranslation(['containers', 'common']);
  const depositText = useDepositText();
  const api = useApi();
  const { files } = useDevice();
  const search = useSearch();
  const [containerId, setContainerId] = useState<string>();
  const [editing, setEditing] = useState<{ container?: Container }>();
  const [picking, setPicking] = useState(false);
  const kinds = useContainers().data ?? [];
  const list = useList(containerApi.listHolders, { containerId, q: search.q });

  const actions = (
    <>
      {!!list.data?.length && (
        <IconButton
          icon="download-outline"
          label={t('export')}
          onPress={async () => files.share(await api.call(containerApi.exportHoldings, {}))}
        />
      )}
      <Button
        compact
        icon="add"
        label={t('common:new')}
        spokenLabel={t('newKind')}
        onPress={() => setEditing({})}
      />
    </>
  );
  const totals = (
    <Tiles>
      {kinds.map((container) => (
        <Tile
          key={container.id}
          icon="create-outline"
          label={container.name}
          value={t('out', { out: formatQuantity(container.out) })}
          caption={depositText(container.depositsHeld)}
          onPress={() => setEditing({ container })}
        />
      ))}
    </Tiles>
  );
  const options = [
    { value: undefined, label: t('common:all') },
    ...kinds.map(({ id, name }) => ({ value: id, label: name })),
  ];

  return (
    <>
      <ListScreen
        title={t('title')}
        action={actions}
        search={search}
        searchPlaceholder={t('search')}
        filters={
          kinds.length > 1 && (
            <Chips
              scroll
              label={t('container')}
              options={options}
              value={containerId}
              onChange={setContainerId}
            />
          )
        }
        header={!search.text && totals}
        list={list}
        empty={
          kinds.length > 0
            ? { icon: 'people', title: t('noHolders'), hint: t('noHoldersHint') }
            : { icon: 'swap-horizontal', title: t('noKinds'), hint: t('noKindsHint') }
        }
        detail={{ href: (id) => `/holding/${id}`, Screen: HoldingScreen }}
        renderRow={(holder, link) => {
          const holdings = holder.holdings.filter(
            (holding) => !containerId || holding.containerId === containerId,
          );
          return (
            <ListRow
              {...link}
              avatar
              title={holder.name}
              subtitle={depositText(sumBy(holdings, ({ deposit }) => deposit))}
              amount={formatQuantity(sumBy(holdings, ({ held }) => held))}
              badges={
                kinds.length > 1 &&
                holdings.map(({ name, held }) => (
                  <Badge key={name} label={`${formatQuantity(held)} × ${name}`} />
                ))
              }
            />
          );
        }}
        footer={
          kinds.length > 0 && (
            <Button
              kind="second"
              icon="person-outline"
              label={t('openCustomer')}
              onPress={() => setPicking(true)}
            />
          )
        }
      />
      {editing && <ContainerDialog {...editing} onClose={() => setEditing(undefined)} />}
      {picking && (
        <CustomerPicker
          onPick={({ id }) => router.push(`/holding/${id}`)}
          onClose={() => setPicking(false)}
        />
      )}
    </>
  );
}
