// The list of credit notes.
import { creditNoteApi } from '@pedhi/core/api/billing/credit-notes';
import { formatRupees } from '@pedhi/core/rules/money';
import { CREDIT_NOTES_TABLE } from '@pedhi/core/api/office/tables/billing';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useList } from '@/src/api/use-read';
import { ListRow } from '@/src/components/list-row';
import { ListScreen } from '@/src/components/list-screen';
import { useTable } from '@/src/components/table/use-table';
import { useSearchParam } from '@/src/components/use-address';
import { useFormat } from '@/src/i18n/use-format';
import { CreditNoteScreen } from './credit-note-screen';

export function CreditNotesScreen(): ReactElement {
  const { t } = useTranslation(['creditNotes', 'invoices']);
  const format = useFormat();
  const search = useSearchParam();
  const { query, view } = useTable(CREDIT_NOTES_TABLE, { q: search.q });
  const list = useList(creditNoteApi.listCreditNotes, query);
  return (
    <ListScreen
      title={t('title')}
      search={search}
      searchPlaceholder={t('invoices:search')}
      list={list}
      table={view && { ...view, list }}
      empty={{ icon: 'arrow-undo', title: t('none'), hint: t('noneHint') }}
      detail={{ href: (id) => `/credit-note/${id}`, Screen: CreditNoteScreen }}
      renderRow={(note, link) => (
        <ListRow
          {...link}
          icon="arrow-undo"
          tone="warning"
          title={note.buyer.name}
          subtitle={note.number}
          amount={formatRupees(note.total)}
          amountCaption={format.day(note.issuedOn)}
        />
      )}
    />
  );
}
