// Opens the search box where there is no sidebar to hold it.
import { searchApi } from '@pedhi/core/api/office/search';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useCan } from '@/src/auth/use-session';
import { IconButton } from '@/src/components/button';
import { SearchDialog } from './search-dialog';

export function SearchButton(): ReactElement | null {
  const { t } = useTranslation('search');
  const [open, setOpen] = useState(false);
  if (!useCan()(searchApi.searchEverything)) return null;
  return (
    <>
      <IconButton icon="search" label={t('title')} onPress={() => setOpen(true)} />
      {open && <SearchDialog onClose={() => setOpen(false)} />}
    </>
  );
}
