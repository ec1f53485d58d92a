// The list of purchase returns and suppliers' credit notes.
import { supplierNoteApi } from '@pedhi/core/api/buying/supplier-notes';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useList } from '@/src/api/use-read';
import { Chips } from '@/src/components/chips';
import { ListRow } from '@/src/components/list-row';
import { ListScreen } from '@/src/components/list-screen';
import { useSearch } from '@/src/components/search-box';
import { forSupplier, NewButton } from '@/src/features/buying/suppliers/document-parts';
import { useSupplier } from '@/src/features/buying/suppliers/supplier-field';
import { NoteScreen, useNoteRow } from './note-screen';

export function NotesScreen({ supplierId }: { supplierId?: string }): ReactElement {
  const { t } = useTranslation(['purchases', 'common']);
  const search = useSearch();
  const rowOf = useNoteRow();
  const [awaitingNote, setAwaitingNote] = useState(false);
  const filters = [
    { value: false, label: t('common:all') },
    { value: true, label: t('awaitsNote') },
  ];
  return (
    <ListScreen
      title={t('notes')}
      subtitle={useSupplier(supplierId).data?.name}
      action={<NewButton label={t('newCreditNote')} href={forSupplier('/supplier-note/new', supplierId)} />}
      search={search}
      searchPlaceholder={t('search')}
      filters={
        <Chips scroll label={t('show')} options={filters} value={awaitingNote} onChange={setAwaitingNote} />
      }
      list={useList(supplierNoteApi.listSupplierNotes, { q: search.q, supplierId, awaitingNote })}
      filtered={awaitingNote}
      empty={{ icon: 'arrow-undo', title: t('noNotes'), hint: t('noNotesHint') }}
      detail={{ href: (id) => `/supplier-note/${id}`, Screen: NoteScreen }}
      renderRow={(note, link) => <ListRow {...rowOf(note)} {...link} />}
    />
  );
}
