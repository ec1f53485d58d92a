// A searchable list. On a phone a row opens its detail; on a tablet the detail shows beside the list.
import { type Href, router } from 'expo-router';
import { type ReactElement, type ReactNode, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { size, space } from '@/src/theme/tokens';
import { useTheme } from '@/src/theme/use-theme';
import { Column, useWide } from './layout';
import { PagedList, type PagedListProps } from './paged-list';
import { PlacementContext, Screen, type ScreenProps } from './screen';
import { type Search, SearchBox } from './search-box';

/** Spread these onto the row's `ListRow`. */
export interface RowLink {
  selected?: boolean;
  onPress?: () => void;
}

interface ListScreenProps<Item>
  extends
    Pick<ScreenProps, 'title' | 'subtitle' | 'action' | 'footer' | 'onBack'>,
    Pick<PagedListProps<Item>, 'list' | 'empty' | 'narrowed' | 'header'> {
  search: Search;
  searchPlaceholder?: string;
  /** Chips and steppers, fixed under the search box. */
  filters?: ReactNode;
  renderRow: (item: Item, link: RowLink) => ReactElement;
  /** The detail's route, and the screen that the route mounts. */
  detail?: { href: (id: string) => Href; Screen: (props: { id: string }) => ReactNode };
}

export function ListScreen<Item extends { id: string }>({
  list,
  empty,
  narrowed,
  header,
  search,
  searchPlaceholder,
  filters,
  renderRow,
  detail,
  ...screen
}: ListScreenProps<Item>): ReactElement {
  const { hairline } = useTheme();
  const twoPanes = useWide() && detail !== undefined;
  // The open record stays open when acting on it takes it out of the filtered list.
  const [openId, setOpenId] = useState<string>();
  const firstId = list.data?.[0]?.id;
  if (twoPanes && !openId && firstId) setOpenId(firstId);

  function linkTo({ id }: Item): RowLink {
    if (!detail) return {};
    return twoPanes
      ? { selected: id === openId, onPress: () => setOpenId(id) }
      : { onPress: () => router.push(detail.href(id)) };
  }

  return (
    <View style={styles.panes}>
      <View style={twoPanes ? [styles.listPane, { borderColor: hairline }] : styles.fill}>
        <Screen {...screen} scroll={false}>
          <Column gap="none" style={styles.controls}>
            <SearchBox search={search} placeholder={searchPlaceholder} />
          </Column>
          {filters}
          <PagedList
            list={list}
            keyOf={({ id }) => id}
            renderRow={(item) => renderRow(item, linkTo(item))}
            empty={empty}
            narrowed={narrowed || !!search.q}
            header={header}
          />
        </Screen>
      </View>
      {twoPanes && (
        <View style={styles.fill}>
          <PlacementContext value="pane">
            {openId ? <detail.Screen key={openId} id={openId} /> : <Screen scroll={false} />}
          </PlacementContext>
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  panes: { flex: 1, flexDirection: 'row' },
  fill: { flex: 1, minWidth: 0 },
  listPane: { width: size.listPane, maxWidth: '50%', borderRightWidth: 1 },
  controls: { paddingBottom: space.xs },
});
