// The businesses a user belongs to. Someone who has just signed in and has only one goes straight in.
import { memberApi } from '@pedhi/core/api/team/members';
import { router } from 'expo-router';
import { type ReactElement, useEffect, useEffectEvent } from 'react';
import { useTranslation } from 'react-i18next';
import { useList } from '@/src/api/use-read';
import { useSession } from '@/src/auth/use-session';
import { Button, IconButton } from '@/src/components/button';
import { ListRow } from '@/src/components/list-row';
import { ListScreen } from '@/src/components/list-screen';
import { Notice } from '@/src/components/notice';
import { Loading } from '@/src/components/read-states';
import { Screen } from '@/src/components/screen';
import { useSearch } from '@/src/components/search-box';
import { SignOutButton } from '@/src/features/team/accounts/sign-out-button';
import { UnsentElsewhere } from '@/src/features/field/sync/unsent-elsewhere';
import { useEnterBusiness } from './use-enter-business';

export function BusinessPickerScreen(): ReactElement {
  const { t } = useTranslation(['businesses', 'accounts', 'common']);
  const enter = useEnterBusiness();
  const { user, intent, setIntent, removedFrom } = useSession((session) => session);
  const search = useSearch();
  const list = useList(memberApi.listMemberships, { q: search.q });

  const settled = list.data !== undefined || list.failure !== null;
  const followIntent = useEffectEvent(async () => {
    const [only, another] = list.data ?? [];
    if (intent === 'create') router.push('/business/new');
    if (intent === 'enter' && only && !another) await enter(only.businessId);
    setIntent('pick');
  });
  useEffect(() => {
    if (settled) void followIntent();
  }, [settled]);

  if (intent !== 'pick') {
    return (
      <Screen>
        <Loading />
      </Screen>
    );
  }
  return (
    <ListScreen
      title={t('pickerTitle')}
      subtitle={user?.email}
      onBack={null}
      action={
        <IconButton icon="person" label={t('accounts:account')} onPress={() => router.push('/my-account')} />
      }
      search={search}
      header={
        <>
          {removedFrom && (
            <Notice tone="warning" message={t('removedFrom', { name: removedFrom.legalName })} />
          )}
          <UnsentElsewhere />
        </>
      }
      list={list}
      empty={{ icon: 'business', title: t('noBusiness'), hint: t('noBusinessHint', { email: user?.email }) }}
      renderRow={({ businessId, legalName, role }) => (
        <ListRow
          avatar
          title={legalName}
          subtitle={t(`common:role.${role}`)}
          onPress={() => void enter(businessId)}
        />
      )}
      footer={
        <>
          <Button icon="add" label={t('create')} onPress={() => router.push('/business/new')} />
          <SignOutButton />
        </>
      }
    />
  );
}
