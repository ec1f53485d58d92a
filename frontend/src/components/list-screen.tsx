// A searchable list. On a phone a row opens its detail. On a wide screen it is a table, if given one, or stands beside its detail.
import { type Href, router, useLocalSearchParams } from 'expo-router';
import { type ReactElement, type ReactNode, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { space } from '@/src/theme/tokens';
import { useWide } from './layout';
import { PagedList, type PagedListProps } from './paged-list';
import { Panes } from './panes';
import { Screen, type ScreenProps } from './screen';
import { type Search, SearchBox } from './search-box';
import { type TableProps, TableScreen } from './table/table-screen';

/** Spread these onto the row's `ListRow`. */
export interface RowLink {
  selected?: boolean;
  onPress?: () => void;
}

export interface ListScreenProps<Item>
  extends
    Pick<ScreenProps, 'title' | 'subtitle' | 'action' | 'footer' | 'onBack'>,
    Pick<PagedListProps<Item>, 'list' | 'empty' | 'filtered' | 'header'> {
  search: Search;
  searchPlaceholder?: string;
  /** Chips and steppers, fixed under the search box. */
  filters?: ReactNode;
  renderRow: (item: Item, link: RowLink) => ReactElement;
  /** The detail's route, and the screen that the route mounts. */
  detail?: { href: (id: string) => Href; Screen: (props: { id: string }) => ReactNode };
}

/** `useTable` gives a `table` only on a wide screen. */
export function ListScreen<Item extends { id: string }, Row extends { id: string } = Item>({
  table,
  ...screen
}: ListScreenProps<Item> & { table?: TableProps<Row> | false }): ReactElement {
  return table ? <TableScreen {...screen} table={table} /> : <CardsScreen {...screen} />;
}

function CardsScreen<Item extends { id: string }>({
  list,
  empty,
  filtered,
  header,
  search,
  searchPlaceholder,
  filters,
  renderRow,
  detail,
  ...screen
}: ListScreenProps<Item>): ReactElement {
  'use memo';
  const twoPanes = useWide() && detail !== undefined;
  // The open record stays open when acting on it takes it out of the filtered list.
  const { openRecord } = useLocalSearchParams<{ openRecord?: string }>();
  const [openId, setOpenId] = useState(openRecord);
  const firstId = list.data?.[0]?.id;
  if (twoPanes && !openId && firstId) setOpenId(firstId);

  function open(id: string): void {
    setOpenId(id);
    // In the address too, so that a reload or a copied link shows the same record.
    router.setParams({ openRecord: id });
  }

  function linkTo({ id }: Item): RowLink {
    if (!detail) return {};
    return twoPanes
      ? { selected: id === openId, onPress: () => open(id) }
      : { onPress: () => router.push(detail.href(id)) };
  }

  return (
    <Panes
      detail={twoPanes && (openId ? <detail.Screen key={openId} id={openId} /> : <Screen scroll={false} />)}
    >
      <Screen {...screen} scroll={false}>
        <View style={styles.search}>
          <SearchBox search={search} placeholder={searchPlaceholder} />
        </View>
        {filters}
        <PagedList
          typedInto
          list={list}
          keyOf={({ id }) => id}
          renderRow={(item) => renderRow(item, linkTo(item))}
          empty={empty}
          search={search}
          filtered={filtered}
          header={header}
        />
      </Screen>
    </Panes>
  );
}

const styles = StyleSheet.create({ search: { paddingBottom: space.xs } });
