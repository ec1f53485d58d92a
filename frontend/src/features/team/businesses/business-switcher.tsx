// Moves to another business from inside one. Nothing is left until the other opens, so a tap with no signal strands no one.
import { memberApi } from '@pedhi/core/api/team/members';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useOnline } from '@/src/api/use-api';
import { useList } from '@/src/api/use-read';
import { useSession } from '@/src/auth/use-session';
import { Button } from '@/src/components/button';
import { PickerDialog } from '@/src/components/picker-dialog';
import { useSearch } from '@/src/components/search-box';
import { useEnterBusiness } from './use-enter-business';

export function BusinessSwitcher({ onClose }: { onClose: () => void }): ReactElement {
  const { t } = useTranslation(['businesses', 'common']);
  const { business, setIntent, remember } = useSession((session) => session);
  const online = useOnline();
  const enter = useEnterBusiness();
  const search = useSearch();

  function createAnother(): Promise<void> {
    setIntent('create');
    return remember({ business: null });
  }

  return (
    <PickerDialog
      title={t('pickerTitle')}
      search={search}
      list={useList(memberApi.listMemberships, { q: search.q })}
      keyOf={({ id }) => id}
      rowOf={({ businessId, legalName, role }) => ({
        avatar: true,
        title: legalName,
        subtitle: t(`common:role.${role}`),
        selected: businessId === business?.id,
      })}
      footer={
        <Button kind="second" icon="add" label={t('create')} disabled={!online} onPress={createAnother} />
      }
      onPick={({ businessId }) => void (businessId !== business?.id && enter(businessId))}
      onClose={onClose}
    />
  );
}
