// Chooses one record from a searchable list.
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { ListRead } from '@/src/api/use-read';
import { Dialog } from './dialog';
import { ListRow, type ListRowProps } from './list-row';
import { PagedList } from './paged-list';
import type { EmptyProps } from './read-states';
import { type Search, SearchBox } from './search-box';

interface PickerDialogProps<Item> {
  title: string;
  search: Search;
  list: ListRead<Item>;
  keyOf: (item: Item) => string;
  rowOf: (item: Item) => ListRowProps;
  empty?: EmptyProps;
  footer?: ReactNode;
  onPick: (item: Item) => void;
  onClose: () => void;
}

export function PickerDialog<Item>({
  title,
  search,
  list,
  keyOf,
  rowOf,
  empty,
  footer,
  onPick,
  onClose,
}: PickerDialogProps<Item>): ReactElement {
  const { t } = useTranslation();
  function pick(item: Item): void {
    onClose();
    onPick(item);
  }
  return (
    <Dialog title={title} onClose={onClose} footer={footer} scroll={false}>
      <SearchBox search={search} />
      <PagedList
        list={list}
        keyOf={keyOf}
        renderRow={(item) => <ListRow trailing={false} {...rowOf(item)} onPress={() => pick(item)} />}
        empty={empty ?? { icon: 'file-tray', title: t('nothingYet') }}
        search={search}
      />
    </Dialog>
  );
}
