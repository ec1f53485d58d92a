// The list of credit notes.
import { creditNoteApi } from '@pedhi/core/api/billing/credit-notes';
import { formatRupees } from '@pedhi/core/rules/money';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useList } from '@/src/api/use-read';
import { ListRow } from '@/src/components/list-row';
import { ListScreen } from '@/src/components/list-screen';
import { useSearch } from '@/src/components/search-box';
import { useFormat } from '@/src/i18n/use-format';
import { CreditNoteScreen } from './credit-note-screen';

export function CreditNotesScreen(): ReactElement {
  const { t } = useTranslation(['creditNotes', 'invoices']);
  const format = useFormat();
  const search = useSearch();
  return (
    <ListScreen
      title={t('title')}
      search={search}
      searchPlaceholder={t('invoices:search')}
      list={useList(creditNoteApi.listCreditNotes, { q: search.q })}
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
