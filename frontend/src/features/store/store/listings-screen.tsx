// Which products the store shows.
import { storeApi } from '@pedhi/core/api/store/store';
import { formatRupees } from '@pedhi/core/rules/money';
import { router } from 'expo-router';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { type ItemOf, useList } from '@/src/api/use-read';
import { useWrite } from '@/src/api/use-write';
import { Button, IconButton } from '@/src/components/button';
import { Card } from '@/src/components/card';
import { Chips } from '@/src/components/chips';
import { ConfirmButton } from '@/src/components/confirm-dialog';
import { Column, Row } from '@/src/components/layout';
import { ListScreen, type RowLink } from '@/src/components/list-screen';
import { useSearch } from '@/src/components/search-box';
import { Text } from '@/src/components/text';
import { Touchable } from '@/src/components/touchable';
import { space } from '@/src/theme/tokens';
import { GroupByNameButton } from '../choices/group-by-name';
import { ListingBadge, ListingScreen } from './listing-screen';
import { Picture } from './picture';

function ListingRow({
  listing,
  selected,
  onPress,
}: RowLink & { listing: ItemOf<typeof storeApi.listListings> }): ReactElement {
  const { t } = useTranslation('store');
  const write = useWrite();
  const { id, name, listedInStore } = listing;
  return (
    <Card lead={selected}>
      <Row>
        <Touchable onPress={onPress} style={styles.product}>
          <Picture url={listing.photoUrl} size={44} />
          <Column gap="xs" grow>
            <Text type="strong" numberOfLines={3}>
              {name}
            </Text>
            <Row wrap>
              <Text type="value">{formatRupees(listing.shelfPrice)}</Text>
              <ListingBadge {...listing} />
            </Row>
          </Column>
        </Touchable>
        <IconButton
          kind={listedInStore ? 'second' : 'quiet'}
          icon={listedInStore ? 'eye' : 'eye-off-outline'}
          label={t(listedInStore ? 'hideNamed' : 'listNamed', { name })}
          onPress={() => write(storeApi.setListed, { listed: !listedInStore, productIds: [id] })}
        />
      </Row>
    </Card>
  );
}

export function ListingsScreen(): ReactElement {
  const { t } = useTranslation(['store', 'common']);
  const write = useWrite();
  const search = useSearch();
  const [listed, setListed] = useState<boolean>();
  const list = useList(storeApi.listListings, { q: search.q, listed });
  const forAll = listed ? 'hideAll' : 'listAll';
  return (
    <ListScreen
      title={t('listings')}
      action={
        !!list.data?.length && (
          <ConfirmButton
            compact
            kind={listed ? 'danger' : 'main'}
            label={t(forAll)}
            title={t(`${forAll}.title`)}
            message={t(`${forAll}.message`)}
            onPress={() => write(storeApi.setListed, { listed: !listed, productIds: 'all' })}
          />
        )
      }
      search={search}
      filters={
        <Chips
          scroll
          label={t('listings')}
          value={listed}
          onChange={setListed}
          options={[
            { value: undefined, label: t('common:all') },
            { value: true, label: t('listed') },
            { value: false, label: t('hidden') },
          ]}
        />
      }
      header={!search.q && (list.data?.length ?? 0) > 1 && <GroupByNameButton />}
      list={list}
      filtered={listed !== undefined}
      empty={{
        icon: 'cube',
        title: t('noProducts'),
        hint: t('noProductsHint'),
        action: <Button icon="add" label={t('addProduct')} onPress={() => router.push('/product/new')} />,
      }}
      detail={{ href: (id) => `/listing/${id}`, Screen: ListingScreen }}
      renderRow={(listing, link) => <ListingRow listing={listing} {...link} />}
    />
  );
}

const styles = StyleSheet.create({
  product: { flex: 1, flexDirection: 'row', alignItems: 'center', gap: space.md },
});
