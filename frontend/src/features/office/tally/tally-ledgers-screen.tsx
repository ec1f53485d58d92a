// The names that the ledgers have in Tally.
import { tallyApi, type TallyLedger } from '@pedhi/core/api/office/tally';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useList } from '@/src/api/use-read';
import { useWrite } from '@/src/api/use-write';
import { FormDialog } from '@/src/components/form/form-dialog';
import { TextField } from '@/src/components/form/text-field';
import { useSchemaForm } from '@/src/components/form/use-schema-form';
import { ListRow } from '@/src/components/list-row';
import { PagedList } from '@/src/components/paged-list';
import { Screen } from '@/src/components/screen';
import { SearchBox, useSearch } from '@/src/components/search-box';

function NameDialog({ ledger, onClose }: { ledger: TallyLedger; onClose: () => void }): ReactElement {
  const { t } = useTranslation(['tally', 'common']);
  const write = useWrite();
  const form = useSchemaForm(tallyApi.nameTallyLedger.input, ledger);
  return (
    <FormDialog
      title={ledger.name}
      confirmLabel={t('common:save')}
      form={form}
      onSubmit={(named) => write(tallyApi.nameTallyLedger, named)}
      onClose={onClose}
    >
      <TextField name="name" label={t('nameInTally')} hint={t('renameHint')} />
    </FormDialog>
  );
}

export function TallyLedgersScreen(): ReactElement {
  const { t } = useTranslation('tally');
  const search = useSearch();
  const [chosen, setChosen] = useState<TallyLedger>();
  return (
    <Screen title={t('names')} scroll={false}>
      <SearchBox search={search} placeholder={t('search')} />
      <PagedList
        typedInto
        list={useList(tallyApi.listTallyLedgers, { q: search.q })}
        keyOf={({ account }) => account}
        empty={{ icon: 'search', title: t('noLedger') }}
        renderRow={(ledger) => (
          <ListRow title={ledger.name} subtitle={ledger.group} onPress={() => setChosen(ledger)} />
        )}
      />
      {chosen && <NameDialog ledger={chosen} onClose={() => setChosen(undefined)} />}
    </Screen>
  );
}
